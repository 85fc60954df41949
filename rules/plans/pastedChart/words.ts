// The few words that place a table's cells. They say where the preview starts, and drop no line.
import { withoutUnits } from './unitText';

export const WEEK = 'weeks?|wks?|w|wochen?|semaines?|semanas?|settiman[ae]';
const PHASE = 'phases?|stages?|period';
const ONE_STAGE =
  '(?:(?:early|mid|late|pre|peak|final)[ -]?)?' +
  '(?:seed(?:ling)?s?|germination|sprouts?|clones?|cuttings?|propagation|rooting|transplant|' +
  'veg(?:etative|etation)?|grow(?:th|ing)?|transition|bloom(?:ing)?|flower(?:ing)?|bud(?:s|ding)?|' +
  'fruit(?:ing)?|ripen(?:ing)?|finish|flush(?:ing)?|harvest|wachstum|blüte)';
export const STAGE = `${ONE_STAGE}(?: ?(?:/|&|and) ?${ONE_STAGE})?(?: ?(?:${PHASE}|growth))?`;

const bare = (text: string) => withoutUnits(text).replace(/ ?\([^()]*\)/g, '');

function hasWord(words: string) {
  const pattern = new RegExp(`(?:^|\\W)(?:${words})(?!\\w)`, 'i');
  return (text: string) => pattern.test(bare(text));
}

const WHOLE_STAGE = new RegExp(`^${STAGE}(?: weeks?)?:?$`, 'i');
export const isStageName = (text: string) => WHOLE_STAGE.test(bare(text));
export const hasStageWord = hasWord(STAGE);
export const hasPhaseWord = hasWord(PHASE);
const hasWeekWord = hasWord(`(?:${WEEK})(?!/)`);

export const isWeekLabel = (text: string) =>
  hasWeekWord(text) && !/\d|\b(?:per|pro|a|every|each|other) |(?: \S+){4}/i.test(bare(text));

export const isProductLabel = (text: string) =>
  /^(?:produ[ck]t|nutrient|fertili[sz]er|additive|name|dose|dosage|amount|rate)[es]?(?:$| ?[/\\]| name)/i.test(
    bare(text),
  );

export const isWaterLabel = (text: string) =>
  /^(?:water|volume|can|tank|reservoir)(?:$|\W+(?:size|volume|amount|per|l)\b)/i.test(bare(text));

const namesReading = hasWord(
  'ec|ph|cf|tds|conductivity|temp\\w*|humidity|rh|vpd|dli|hours|hrs|photoperiod|days|duration|npk|' +
    'leitwert|\\w*feuchte|totals?|price|cost|notes|comments?|remarks?|(?:day|date|month|length|height|size|strength|sum)$',
);
const READING_UNIT =
  /\bppm|\bppfd\b|\bmg ?\/ ?l\b|[mµμud]s ?\/ ?c?m\b|\((?:ms|%|h)\)|°|[^\d ] %|^(?:[npk]|light)(?:$| \()/i;
const BOTTLED = /^(?:ph|ec)[ -]?(?:up|down|plus|minus|perfect|[+−–-]$)/i;

/** EC, pH, light hours, totals, notes and the like. */
export const isReading = (text: string) =>
  !BOTTLED.test(bare(text)) &&
  (namesReading(text) || hasWeekWord(text) || isWaterLabel(text) || READING_UNIT.test(text));

export const NO_DOSE =
  '[-‐-―−./]+|n/?a|none|nil|no feed|flush|harvest|(?:plain |only )?water(?: only)?';
const WHOLE_NO_DOSE = new RegExp(`^(?:${NO_DOSE}|0(?:[.,]0+)?)$`, 'i');
export const isNoDose = (text: string) => WHOLE_NO_DOSE.test(text);

const NPK = /^[\d.]+-[\d.]+-[\d.]+$/;

export const isName = (text: string) =>
  !isNoDose(text) && (/[^\d !-/:-@[-`{-~¼-¾⅐-⅞‐-―→↓]/.test(bare(text)) || NPK.test(bare(text)));

/** It may name a phase or a plan. */
export const canHead = (text: string) =>
  hasStageWord(text) ||
  (isName(text) && !isProductLabel(text) && !isReading(text) && !/^(?:phase|stage)$/i.test(text));

export const isFigure = (text: string) =>
  /^\W?[\d¼-¾⅐-⅞]/.test(text) && !isNoDose(text) && (!NPK.test(bare(text)) || isDate(text));

const MONTH = '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]*';
const DATE = new RegExp(
  `^(?:\\d\\d?[-./ ]+${MONTH}|${MONTH}[-./ ]+\\d|\\d{4}-\\d\\d-\\d\\d|\\d\\d?([./])\\d\\d?\\1\\d\\d|` +
    '0\\d[-./]\\d\\d\\.?$|4\\d{4}$)',
  'i',
);

/** A spreadsheet turns 1-2 into 1-Feb, 01/02/2026 or the day's serial number, 46054. */
export const isDate = (text: string) => DATE.test(text);

export const DATE_PROBLEM =
  'looks like a date. A spreadsheet may have made it from a range such as 1-2: type that again.';
