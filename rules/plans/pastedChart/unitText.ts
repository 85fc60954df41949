// Finds the words for a unit in a cell, a heading or a sentence.
import type { NumberMarks } from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import * as units from './chartUnits';

const { GALLON, LITRE, TEASPOON } = units;
const IMPERIAL_GALLON = { ...LITRE, label: 'imp gal', litres: 4.54609 };
const MEASURES = {
  'mls?|millilit(?:re|er)s?|cc': units.ML,
  'g|gr|gm|gram(?:me?)?s?': units.GRAM,
  'tsps?|teaspoons?': TEASPOON,
  'tbsps?|tbs|tablespoons?': { ...TEASPOON, label: 'tbsp', times: 3 },
  'fl\\.? ?oz|fluid ounces?': units.FLUID_OUNCE,
  'dry oz|oz\\.? wt': units.DRY_OUNCE,
};
const INEXACT = 'oz|ounces?|lbs?|[mk]g|cups?|drops?|caps?|capfuls?|scoops?|spoons?|pumps?|tablets?';
const WATERS = {
  'l|ltrs?|lt|lit(?:re|er|ro)s?|litri': LITRE,
  'gal(?:lon)?s?': GALLON,
  'qts?|quarts?': { ...GALLON, label: 'qt', litres: GALLON.litres / 4 },
  ml: { ...LITRE, label: 'ml', litres: 0.001 },
};

function lookUp<Value>(table: Record<string, Value>) {
  const patterns = Object.keys(table).map((names) => new RegExp(`^(?:${names})$`, 'i'));
  return (name = '') => Object.values(table).find((_, at) => patterns[at]!.test(name));
}

const [measureNamed, waterNamed] = [lookUp(MEASURES), lookUp(WATERS)];
const word = (names: string[]) => `(?<![a-zµμà-ÿ])(${names.join('|')})(?![a-zà-ÿ])\\.?`;

const MEASURE = word([...Object.keys(MEASURES), INEXACT]);
const SYSTEM = '(?:u\\.?[sk]|imp|imperial)\\.?';
const LINK = '((?<!\\d)/|\\b(?:per|pro|par|por|in|for|to)\\b) ?(?:(?:an?|one|my|each|every) )?';
const WATER =
  `(?:((?<![\\d.,])\\d[\\d.,]{0,8}(?: \\d{3})?|\\d/\\d|[¼-¾])[ -]?)?(?:${SYSTEM} ?)?${word(Object.keys(WATERS))}` +
  `(?: \\(${SYSTEM}\\)| ${SYSTEM}(?![a-z]))?(?:(?: of)? (?:water(?:ing can)?|can|bucket|tank|reservoir))?`;
const UNIT = new RegExp(
  `(?:${MEASURE} ?)?(?:${LINK}(?! ?ml)|(?=[\\d.,]+[ -]?[lg][a-z]*\\b|${SYSTEM} ?g|lit[er]|gallon))${WATER}|${MEASURE}`,
  'gi',
);

export const UNKNOWN_UNIT =
  'has a unit that cannot be converted. Use ml, g or tsp, per litre or per gallon.';
const OF_SOIL = /^(?: of)? (?:soil|compost|substrate|medi(?:um|a))/i;

export interface UnitWords extends units.ChartUnit {
  /** "oz" may be fluid or dry, and "a ten litre can" has no figure. */
  problem?: 'open' | 'unknown';
  /** "10 L" may be a pot or a bottle. */
  isVolume?: boolean;
  /** "Add 2 ml/L" gives one dose. */
  hasAmount?: boolean;
}

/** Leaves out what only looks like a unit, as in "Grow 500 ml" or "Sugar Drops". */
function phrasesIn(typed: string) {
  const text = typed.replace(/[ ·]l(?:-1|⁻¹)/gi, '/L');
  const matches = /[a-z]/i.test(text) ? [...text.matchAll(UNIT)] : [];
  const phrases = matches.flatMap(({ 0: phrase, 1: first, 2: link, 5: alone, index, ...match }) => {
    const [before, after] = [text.slice(0, index).slice(-12), text.slice(index + phrase.length)];
    const isApart = /(?:^|[([]|\bin )$/i.test(before) && /^(?:$|[)\]/]| per\b)/i.test(after);
    const isWord = !measureNamed(alone) || alone === 'G' || /(?:\d ?|[.'’-])$/.test(before);
    if (alone && isWord && !isApart && !/^ ?\//.test(after)) return [];
    const isVolume = !first && !alone && !/^(?:\/|p..)$/i.test(link ?? '') && !isApart;
    const hasAmount = /(?:\b(?:\d{1,3}|an?|[Oo]ne|[Tt]wo|[Hh]alf)|[¼-¾]) ?$/.test(before);
    const isPerCan = /^ per (?:watering )?(?:can|bucket|tank|reservoir)/i.test(after);
    const isUnknown = alone
      ? /^ ?(?:\/|per\b)/i.test(after) && !isPerCan
      : OF_SOIL.test(after) || (!first && link === '/' && /\b[a-z]{1,3} ?$/i.test(before));
    const [name, amount, waterName] = [first ?? alone, match[3], match[4]];
    const isOpen = isPerCan || (isVolume && !amount);
    return { phrase, index, name, amount, waterName, isUnknown, isOpen, isVolume, hasAmount };
  });
  return { text, phrases };
}

function waterOf(phrase: string, name: string, times: number | undefined, marks: NumberMarks) {
  const isImperial = /\b(?:u\.?k|imp)/i.test(phrase);
  const usual = waterNamed(name)!;
  // Imperial quarts and fluid ounces differ from the US ones too.
  if (!times || (isImperial && (usual !== GALLON || /oz|ounce/i.test(phrase)))) return;
  return units.waterTimes(isImperial ? IMPERIAL_GALLON : usual, times, marks);
}

export const unitsIn = (text: string, marks: NumberMarks) =>
  phrasesIn(text).phrases.map(({ phrase, name, amount, waterName, ...place }): UnitWords => {
    const measure = measureNamed(name);
    const times = parseNumber(amount ?? '1', marks).value;
    const water = waterName ? waterOf(phrase, waterName, times, marks) : undefined;
    const isOunce = /^o/i.test(name ?? '') && !measure;
    const isUnknown = place.isUnknown || (name && !measure && !isOunce) || (waterName && !water);
    const problem = isUnknown ? 'unknown' : isOunce || place.isOpen ? 'open' : undefined;
    return { measure, water, problem, isVolume: place.isVolume, hasAmount: place.hasAmount };
  });

export function withoutUnits(typed: string) {
  const { text, phrases } = phrasesIn(typed);
  const cuts = phrases.filter(({ isVolume }) => !isVolume);
  if (cuts.length === 0) return typed;
  return cuts
    .reduceRight(
      (rest, cut) => rest.slice(0, cut.index) + rest.slice(cut.index + cut.phrase.length),
      text,
    )
    .replace(/[([](?:in)? ?[)\]]/gi, '')
    .replace(/ +/g, ' ')
    .replace(/(?:[ ,:–—-]|\bin\b){1,6}$/i, '')
    .trim();
}
