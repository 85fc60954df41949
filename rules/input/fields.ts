// Each kind of input and its limits, declared once for every form.
import { isTime } from '@/types/shape';
import { dayOf, instantOf, isDay, timeOf } from '@/utils/days';
import type { Checked } from './checked';
import { LIMITS } from './limits';
import { numberText, withoutFloatNoise, type NumberMarks } from './numberText';
import { parseNumber } from './parseNumber';
import {
  isBlank,
  quantityDraft,
  unitOf,
  type Notation,
  type NumberDraft,
  type Quantity,
} from './units';

/** `size` is one typed unit in stored ones. */
function readNumber(
  draft: NumberDraft,
  marks: NumberMarks,
  unit?: string,
  size = 1,
): Checked<number> {
  if (draft.stored !== undefined) return { value: draft.stored };
  const typed = parseNumber(draft.text, marks, unit);
  return typed.error === undefined ? { value: withoutFloatNoise(typed.value * size) } : typed;
}

const requiring = (
  read: Checked<number>,
  holds: (value: number) => boolean,
  error: () => string,
): Checked<number> => (read.value === undefined || holds(read.value) ? read : { error: error() });

const optionalQuantity =
  (quantity: Quantity, most: number) =>
  (draft: NumberDraft, notation: Notation): Checked<number | null> => {
    if (isBlank(draft)) return { value: null };
    const { size, decimals, label } = unitOf(quantity, notation);
    const read = (field: NumberDraft) => readNumber(field, notation, label, size);
    const typed = read(draft);
    const { was } = draft;
    const isRetyped =
      was !== undefined &&
      read({ text: quantityDraft(was, quantity, notation).text }).value === typed.value;
    return requiring(
      isRetyped ? { value: was } : typed,
      (value) => value >= 1 && value <= most,
      () => {
        // Rounded inwards, so that both numbers in the message are accepted.
        const step = 10 ** decimals;
        const low = numberText(Math.ceil(step / size) / step, notation);
        const high = numberText(Math.floor((most * step) / size) / step, notation);
        return `Enter ${low} to ${high} ${label}.`;
      },
    );
  };

export const readWeight = optionalQuantity('weight', LIMITS.weightG);
export const readWater = optionalQuantity('water', LIMITS.waterMl);
export const readCanIn = (quantity: Quantity) => optionalQuantity(quantity, LIMITS.mixMl);

const aboveZero =
  (most: number, usualUnit?: string) =>
  (draft: NumberDraft, marks: NumberMarks, unit = usualUnit, size = 1) =>
    requiring(
      readNumber(draft, marks, unit, size),
      (value) => value > 0 && value <= most,
      () => `Enter more than 0 and at most ${numberText(Math.floor(most / size), marks)}.`,
    );

export const readDose = aboveZero(LIMITS.dosePerL);
export const readNutrientAmount = aboveZero(LIMITS.nutrientAmount);
export const readPercent = aboveZero(LIMITS.scalePercent, '%');

const wholeNumber = (most: number, unit?: string) => (draft: NumberDraft, marks: NumberMarks) =>
  requiring(
    readNumber(draft, marks, unit),
    (value) => Number.isInteger(value) && value >= 1 && value <= most,
    () => `Enter a whole number from 1 to ${numberText(most, marks)}.`,
  );

export const readWeek = wholeNumber(LIMITS.weeks);
export const readPhaseDays = wholeNumber(LIMITS.phaseDays, 'days');
export const readPhaseWeeks = wholeNumber(Math.floor(LIMITS.phaseDays / 7), 'weeks');
export const readRhythmDays = wholeNumber(LIMITS.rhythmDays, 'days');

function readText(typed: string, most: number): Checked<string> {
  const value = typed.trim();
  // An emoji is one character in two code units.
  const fits = value.length <= 2 * most && [...value].length <= most;
  return fits ? { value } : { error: `Use at most ${most} characters.` };
}

export const readNote = (typed: string) => readText(typed, LIMITS.noteLength);

// Pasted text can hold nothing but zero-width and direction marks.
const VISIBLE = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export const isNamed = (typed: string) => VISIBLE.test(typed);

const singleSpaced = (name: string) => name.trim().replace(/\s+/g, ' ');

export const readName = (typed: string): Checked<string> =>
  isNamed(typed) ? readText(singleSpaced(typed), LIMITS.nameLength) : { error: 'Enter a name.' };

export const nameKey = (name: string) => singleSpaced(name).normalize('NFC').toLowerCase();

export const sameName = (a: string, b: string) => nameKey(a) === nameKey(b);

export const findByName = <Named extends { name: string }>(
  records: readonly Named[],
  name: string,
) => records.find((record) => sameName(record.name, name));

/** The name with the first of its endings that is free, cut to fit. */
export function numberedName(
  name: string,
  taken: readonly { name: string }[],
  ending: (number: number) => string,
) {
  for (let number = 1; ; number++) {
    const suffix = ending(number);
    const candidate =
      [...name]
        .slice(0, LIMITS.nameLength - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!findByName(taken, candidate)) return candidate;
  }
}

export function readUniqueName(
  typed: string,
  others: readonly { name: string }[],
): Checked<string> {
  const name = readName(typed);
  return name.value && findByName(others, name.value) ? { error: 'That name is taken.' } : name;
}

export const readDay = (day: string): Checked<string> =>
  isDay(day) && day >= LIMITS.firstDay && day <= LIMITS.lastDay
    ? { value: day }
    : { error: 'Enter a full date from 1970 to 2199.' };

/** A log's date and time as picked. Forms hold null until then. */
export interface Moment {
  day: string;
  time: string;
}

export const momentOf = (instant: number): Moment => ({
  day: dayOf(instant),
  time: timeOf(instant),
});

export function readMoment(moment: Moment | null, now: number): Checked<number | null> {
  if (!moment) return { value: null };
  const day = readDay(moment.day);
  if (day.error !== undefined) return day;
  if (!isTime(moment.time)) return { error: 'Enter a time.' };
  const value = instantOf(day.value, moment.time);
  return value > now ? { error: 'A log cannot be in the future.' } : { value };
}
