import type { Checked } from './checked';
import type { NumberMarks } from './numberText';

const MOST_CHARACTERS = 24;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
// Where the digit 0 stands in the Arabic, Persian, Devanagari, Bengali and full-width sets.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const toPlainDigits = (text: string) =>
  text.replace(/[^ -~]/g, (character) => {
    if (character === '٫' || character === '．') return '.';
    if (character === '，') return ',';
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });

/** "1½" becomes "1 1/2". */
const spellOutFractions = (text: string) =>
  text.replace(/[¼-¾⅐-⅞]/g, (sign) => ` ${sign.normalize('NFKC')}`).replace(/⁄/g, '/');

const unitKey = (unit: string) => unit.replace(/[\s.]/g, '').toLowerCase();

function parseDecimal(text: string, marks: NumberMarks): Checked<number> {
  if (text.includes(' ') && !/^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/.test(text)) {
    return { error: 'A space can only stand between groups of three digits.' };
  }
  const [start = '', ...rest] = text.replace(/ /g, '').split(/([.,])/);
  let plain = start;
  for (let index = 0; index < rest.length; index += 2) {
    const [mark, digits = ''] = rest.slice(index);
    if (plain.includes('.')) return { error: 'Use one decimal mark at most.' };
    const mayGroup = digits.length === 3 && Number(plain) > 0 && mark !== marks.decimal;
    if (mayGroup && mark !== marks.group) {
      return {
        error: `Type ${plain}${digits} or ${plain}${marks.decimal}${digits}, whichever you mean.`,
      };
    }
    plain += mayGroup ? digits : `.${digits}`;
  }
  return { value: Number(plain) };
}

function parseFraction(text: string): Checked<number> {
  const [, whole = '0', top, bottom] = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/.exec(text) ?? [];
  // "11/2" is more likely 1 1/2 without its space than 5.5.
  return Number(top) < Number(bottom)
    ? { value: Number(whole) + Number(top) / Number(bottom) }
    : { error: 'Write a fraction as 1/2 or 1 1/2.' };
}

/** The one parser behind every number field. `unit` is the field's own, which may follow. */
export function parseNumber(typed: string, marks: NumberMarks, unit = ''): Checked<number> {
  const bare = spellOutFractions(typed.replace(DIRECTION_MARKS, '')).replace(/\s+/g, ' ').trim();
  if (bare.length > MOST_CHARACTERS) return { error: 'That is too long for a number.' };
  if (/^[-−]/.test(bare)) return { error: 'The number cannot be negative.' };

  const [, digits = '', ending = ''] = /^([\d.,/ ]*)(.*)$/.exec(toPlainDigits(bare))!;
  // Of "ml/L", "ml" will do.
  const endings = ['', unit, unit.split('/')[0]!].map(unitKey);
  if (!endings.includes(unitKey(ending))) {
    return {
      error: unit
        ? `Enter a number in ${unit}, with no other letters or signs.`
        : 'Use digits only, with no letters or signs.',
    };
  }
  if (!/\d/.test(digits)) return { error: 'Enter a number.' };
  return digits.includes('/') ? parseFraction(digits.trim()) : parseDecimal(digits.trim(), marks);
}
