// Finds a dose's unit in a cell, a heading or a sentence.
import { FLUID_OUNCE_ML, OUNCE_G } from '@/rules/input/units';
import {
  disagree,
  GALLON,
  GRAM,
  LITRE,
  ML,
  TEASPOON,
  type ChartMeasure,
  type ChartUnit,
  type ChartWater,
} from './chartUnits';

const IMPERIAL_GALLON: ChartWater = { label: 'imp gal', litres: 4.54609, per: 'litre' };

const MEASURES: Record<string, ChartMeasure> = {
  'mls?|millilit(?:re|er)s?|cc': ML,
  'g|gr|gm|gram(?:me?)?s?': GRAM,
  'tsps?|teaspoons?': TEASPOON,
  'tbsps?|tbs|tablespoons?': { ...TEASPOON, label: 'tbsp', times: 3 },
  'fl\\.? ?oz|fluid ounces?': { ...ML, label: 'fl oz', times: FLUID_OUNCE_ML },
  'dry oz|oz\\.? wt': { ...GRAM, label: 'dry oz', times: OUNCE_G },
};
const INEXACT =
  'oz|ounces?|lbs?|[mk]g|cups?|drops?|caps?|capfuls?|scoops?|spoons?|pumps?|squirts?|pinch(?:es)?|tablets?|parts?';
const WATERS: Record<string, ChartWater> = {
  'l|ltrs?|lt|lit(?:re|er|ro)s?': LITRE,
  'gal(?:lon)?s?': GALLON,
  'qts?|quarts?': { ...GALLON, label: 'qt', litres: GALLON.litres / 4 },
  ml: { ...LITRE, label: 'ml', litres: 0.001 },
};

function lookUp<Value>(table: Record<string, Value>) {
  const entries = Object.entries(table).map(
    ([names, value]) => [new RegExp(`^(?:${names})$`, 'i'), value] as const,
  );
  return (name: string) => entries.find(([names]) => names.test(name))?.[1];
}

const [measureNamed, waterNamed] = [lookUp(MEASURES), lookUp(WATERS)];
const word = (names: string[]) => `(?<![a-zµμà-ÿ])(${names.join('|')})(?![a-zà-ÿ])\\.?`;

const MEASURE = word([...Object.keys(MEASURES), INEXACT]);
const SYSTEM = '(?:u\\.?[sk]|imp|imperial)\\.?';
const WATER =
  `(?:(\\d[\\d.,]{0,6})[ -]?)?(?:${SYSTEM} ?)?${word(Object.keys(WATERS))}` +
  `(?: \\(${SYSTEM}\\)| ${SYSTEM}(?![a-z]))?((?: of)? (?:water(?:ing can)?|can|bucket|tank|reservoir))?`;
const LINK =
  '((?<!\\d)/|\\b(?:per|pro|par|por|in|for|to)\\b) ?(?:(?:an?|one|my|each|every) )?(?! ?ml)';
const UNIT = new RegExp(`(?:${MEASURE} ?)?${LINK}${WATER}|${MEASURE}`, 'gi');

export const UNKNOWN_UNIT =
  'has a unit that cannot be converted. Use ml, g or tsp, per litre or per gallon.';
const PER_OTHER = /^ ?(?:\/|per\b)|^\W*\d+ ?(?:l|lit\w+|gal\w*)\b/i;
const ENDS_IN_AMOUNT = /(?:\b(?:\d{1,3}|an?|one|two|three|half)|[¼-¾⅐-⅞]) ?$/i;
const OF_SOIL = /^(?: of)? (?:soil|compost|substrate|medi(?:um|a)|pot|container)/i;

function waterOf(phrase: string, name: string, amount = '1') {
  const isImperial = /\b(?:u\.?k|imp)/i.test(phrase);
  const named = waterNamed(name)!;
  const times = Number(amount.replace(/[.,]000$/, '000').replace(',', '.'));
  // Imperial quarts and fluid ounces differ from the US ones too.
  if (!(times > 0) || (isImperial && (named !== GALLON || /oz|ounce/i.test(phrase)))) return;
  const one = isImperial ? IMPERIAL_GALLON : named;
  return times === 1
    ? one
    : { ...one, label: `${amount} ${one.label}`, litres: times * one.litres };
}

/** Undefined where the words only look like a unit, as in "Grow 500 ml" or "Sugar Drops". */
function readPhrase(match: RegExpExecArray): (ChartUnit & { problem?: string }) | undefined {
  const [phrase, first, link, amount, waterName, vessel, alone] = match;
  const before = match.input.slice(Math.max(match.index - 12, 0), match.index);
  const after = match.input.slice(match.index + phrase.length);
  const name = first ?? alone;
  const measure = name ? measureNamed(name) : undefined;
  if (alone) {
    const isSetApart = /(?:^|[([]|\bin )$/i.test(before) && /^(?:$|[)\]/]| per\b)/i.test(after);
    if (!isSetApart && (!measure || alone === 'G' || /(?:\d ?|[.'’-])$/.test(before))) return;
    if (PER_OTHER.test(after)) return { problem: UNKNOWN_UNIT };
  } else if (!first) {
    if (/^(?:in|to)$/i.test(link!) ? !vessel : /^for$/i.test(link!) && OF_SOIL.test(after)) return;
    if (link === '/' && !/(?:^|[([]|dose|dosage|amount|rate)s? ?$/i.test(before)) {
      return { problem: UNKNOWN_UNIT };
    }
  }
  if (name && !measure) {
    const isOunce = /^o/i.test(name);
    return {
      problem: isOunce ? 'does not say which ounce. Write “fl oz” or “dry oz”.' : UNKNOWN_UNIT,
    };
  }
  if (!waterName) return { measure };
  const water = waterOf(phrase, waterName, amount);
  return water && !OF_SOIL.test(after) ? { measure, water } : { problem: UNKNOWN_UNIT };
}

export interface UnitInText extends ChartUnit {
  problem?: string;
  /** The text without its unit. */
  rest: string;
  /** "Add 2 ml/L" gives one dose, and says nothing of the others' unit. */
  followsNumber?: boolean;
}

export function readUnit(typed: string): UnitInText {
  if (!/[a-z]/i.test(typed)) return { rest: typed };
  const text = typed.replace(/[ ·]l(?:-1|⁻¹)/gi, '/L');
  const found: UnitInText = { rest: '' };
  let end = 0;
  for (const match of text.matchAll(UNIT)) {
    const unit = readPhrase(match);
    if (!unit) continue;
    found.problem ??= disagree(found, unit) ? 'names two units. Keep only one.' : unit.problem;
    found.measure ??= unit.measure;
    found.water ??= unit.water;
    found.rest += text.slice(end, match.index);
    found.followsNumber ??= ENDS_IN_AMOUNT.test(found.rest.slice(-8));
    end = match.index + match[0].length;
  }
  if (end === 0) return { rest: typed };
  const rest = (found.rest + text.slice(end))
    .replace(/[([](?:in)? ?[)\]]/gi, '')
    .replace(/ +/g, ' ')
    .replace(/(?:[ ,:–—-]|\bin\b){1,6}$/i, '');
  return { ...found, rest: rest.trim() };
}
