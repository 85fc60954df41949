import type { Checked } from './checked';

/** How the device writes numbers. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

const MOST_CHARACTERS = 24;
const SPACES_AND_DIRECTION_MARKS = /[\s\u061c\u200e\u200f]+/g;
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

/** Drops the noise that binary fractions leave: 3.3000000000000003 becomes 3.3. */
export const withoutFloatNoise = (value: number) => Number(value.toPrecision(14));

/** The one parser behind every number field. */
export function parseNumber(typed: string, marks: NumberMarks): Checked<number> {
  const bare = typed.replace(SPACES_AND_DIRECTION_MARKS, '');
  if (bare.length > MOST_CHARACTERS) return { error: 'That is too long for a number.' };
  const text = toPlainDigits(bare);
  if (/^[-−]/.test(text)) return { error: 'The number cannot be negative.' };
  if (/[^\d.,]/.test(text)) return { error: 'Use digits only, with no letters or signs.' };
  if (!/\d/.test(text)) return { error: 'Enter a number.' };

  const [start = '', ...rest] = text.split(/([.,])/);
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

/** Ungrouped, for a field. Small values keep three digits, so that they never show as 0. */
export function fieldText(value: number, marks: NumberMarks, decimals = 6) {
  const needed = value > 0 && value < 1 ? 2 - Math.floor(Math.log10(value)) : 0;
  return value
    .toFixed(Math.min(Math.max(decimals, needed), 100))
    .replace(/\.0*$|(\.\d*?[1-9])0+$/, '$1')
    .replace('.', marks.decimal);
}

export const numberText = (value: number, marks: NumberMarks, decimals = 3) =>
  fieldText(value, marks, decimals).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, marks.group),
  );
