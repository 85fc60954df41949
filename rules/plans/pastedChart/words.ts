// What charts call the things that are not products. A text counts only if every word of it is
// known, so "Target EC" is a reading and "Tonic EC" a product.
import { readUnit } from './unitText';

export const WEEK = 'weeks?|wks?|w|wochen?|semaines?|semanas?|settiman[ae]';
const PHASE = 'phases?|stages?|period|cycle';
const STAGE =
  'seed(?:ling)?s?|germination|sprouts?|clones?|cuttings?|propagation|rooting|transplant|' +
  'veg(?:etative|etation)?|grow(?:th|ing)?|transition|bloom(?:ing)?|(?:pre)?flower(?:ing)?|' +
  'buds?|budding|fruit(?:ing)?|ripen(?:ing)?|finish|flush(?:ing)?|harvest|wachstum|blüte';
const PRODUCT = 'products?|produkte?|nutrients?|fertili[sz]ers?|additives?|name|item';
const DOSE = 'doses?|dosage|amounts?|rates?|quantity|units?';
const READING =
  'ec|ph|cf|tds|conductivity|temp(?:erature)?|humidity|rh|vpd|dli|lights?|lighting|photoperiod|' +
  'days?|dates?|months?|height|strength|npk|totals?|sum|price|cost|size|notes?|comments?|' +
  `remarks?|tips?|frequency|water|watering|volume|min|max|target|scale|${PHASE}|${WEEK}`;
const QUALIFIER =
  'range|value|wert|level|approx|ideal|optimal|recommended|expected|final|low|high|run|off|' +
  'runoff|drain|input|reservoir|tank|can|solution|mix|feed|feeding|tap|ro|soft|hard|soil|coco|' +
  `hydro|air|night|plant|crop|bottle|growth|of|in|with|per|and|[a-z]|gal|${PRODUCT}`;

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/\([^()]*\)/g, ' ')
    .split(/[\d !-/:-@[-`{-~–—→↓]+/)
    .filter(Boolean);

function phraseOf(needed: string, allowed: string) {
  const [isNeeded, isAllowed] = [new RegExp(`^(?:${needed})$`), new RegExp(`^(?:${allowed})$`)];
  return (text: string) => {
    if (!/[a-z]/i.test(text)) return false;
    const words = wordsOf(readUnit(text).rest);
    return (
      words.some((word) => isNeeded.test(word)) &&
      words.every((word) => isNeeded.test(word) || isAllowed.test(word))
    );
  };
}

const isWeekPhrase = phraseOf(
  WEEK,
  `no|nr|number|of|crop|overall|${PHASE}|${STAGE}|${PRODUCT}|${DOSE}`,
);
export const isWeekLabel = (text: string) => isWeekPhrase(text) && !/\d/.test(readUnit(text).rest);
export const isStageName = phraseOf(STAGE, `early|mid|late|pre|peak|and|${PHASE}|${WEEK}`);
export const isProductLabel = phraseOf(PRODUCT, `base|${DOSE}|${WEEK}`);
export const isDoseLabel = phraseOf(DOSE, 'in|of');
const isReadingPhrase = phraseOf(READING, QUALIFIER);

const READING_UNIT =
  /\bppm|\bppfd\b|\bmg ?\/ ?l\b|[mµμud]s ?\/ ?c?m\b|\((?:ms|%|h)\)|°[cf]\b|\bh(?:ou)?rs\b/i;
const READING_NAME = /^(?:ph|ec)\b|\bph$|^(?:n.p.k|[npk])$|^[^(]{0,40}\bweek\b/i;
const BOTTLED = /^(?:ph|ec)[ -]?(?:up|down|plus|minus|perfect|buffer|boost|[+−–-]$)/i;

/** EC, pH, light hours, totals, notes and the like. Only a total shares a dose's unit. */
export function isReading(text: string) {
  const { rest, measure, water } = readUnit(text);
  if (BOTTLED.test(rest) || (measure && water && !/total|sum/i.test(rest))) return false;
  return (
    isReadingPhrase(text) || (!measure && (READING_UNIT.test(text) || READING_NAME.test(rest)))
  );
}

export const isPhaseLabel = phraseOf(PHASE, `of|plant|crop|${STAGE}`);
export const isWaterLabel = phraseOf('water|volume|can|tank|reservoir', `size|${QUALIFIER}`);

export const isNoDose = (text: string) =>
  /^(?:[-‐-―−./]+|n\/?a|none|nil|no feed|flush|harvest|(?:plain |only )?water(?: only)?)$/i.test(
    text,
  );

export const startsAsNumber = (text: string) => /^[.,]?[\d¼-¾⅐-⅞]/.test(text);

export const isFigure = (text: string) => /^[\d.,]+(?:[-–][\d.,]+)?$/.test(text);

export const isName = (text: string) => !isNoDose(text) && wordsOf(readUnit(text).rest).length > 0;

const MONTH = '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]*';
const DATE = new RegExp(
  `^(?:\\d\\d?[-./ ]+${MONTH}|${MONTH}[-./ ]+\\d|\\d{4}-\\d\\d-\\d\\d|\\d\\d?([-./])\\d\\d?\\1\\d\\d|` +
    '0\\d[-./]\\d\\d\\.?$|4\\d{4}$)',
  'i',
);

/** A spreadsheet turns 1-2 into 1-Feb, 01/02/2026 or the day's serial number, 46054. */
export const isDate = (text: string) => DATE.test(text);

export const DATE_PROBLEM =
  'looks like a date. A spreadsheet may have made it from a range such as 1-2: type that again.';
