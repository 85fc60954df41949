import type { Checked } from '@/rules/input/checked';
import { LIMITS } from '@/rules/input/limits';
import { numberText, withoutFloatNoise, type NumberMarks } from '@/rules/input/numberText';
import { numberDraft } from '@/rules/input/units';
import { checkRow, weeksDraft, type RowDraft } from './planForm';

type Rows = readonly RowDraft[];

const FIX_FIRST = { error: 'Fix the marked rows first.' };

export function scaleDoses(rows: Rows, percent: number, marks: NumberMarks): Checked<Rows> {
  const scaled = [];
  for (const row of rows) {
    const dose = checkRow(row, marks).fields.dosePerL.value;
    if (dose === undefined) return FIX_FIRST;
    const dosePerL = withoutFloatNoise((dose * percent) / 100);
    if (dosePerL > LIMITS.dosePerL) {
      return { error: `That would take a dose above ${numberText(LIMITS.dosePerL, marks)}.` };
    }
    scaled.push({ ...row, dose: numberDraft(dosePerL, marks) });
  }
  return { value: scaled };
}

/** Phase rows have no weeks of their own, so they stay. */
export function shiftWeeks(rows: Rows, weeks: number, marks: NumberMarks): Checked<Rows> {
  const shifted = [];
  for (const row of rows) {
    if (!row.weeks) {
      shifted.push(row);
      continue;
    }
    const { weekFrom, weekTo } = checkRow(row, marks).fields;
    if (weekFrom.value === undefined || weekTo.value === undefined) return FIX_FIRST;
    if (weekFrom.value + weeks < 1) return { error: 'That would start a row before week 1.' };
    if (weekTo.value + weeks > LIMITS.weeks) {
      return { error: `That would end a row after week ${numberText(LIMITS.weeks, marks)}.` };
    }
    shifted.push({ ...row, weeks: weeksDraft(weekFrom.value + weeks, weekTo.value + weeks) });
  }
  return { value: shifted };
}
