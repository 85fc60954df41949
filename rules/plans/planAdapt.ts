import type { Checked } from '@/rules/input/checked';
import { LIMITS } from '@/rules/input/limits';
import { numberText, withoutFloatNoise, type NumberMarks } from '@/rules/input/numberText';
import { sum } from '@/utils/lists';
import { capitalise, count } from '@/utils/wording';
import type { DoseNotation } from './doseField';
import { doseText } from './doseUnits';
import { isPhaseRow, weekSpan, type Period } from './dosing';
import type { RowDraft } from './planForm';

type Rows = readonly RowDraft[];

/** What one step did to a plan. */
export interface Adaptation {
  label?: string;
  /** It replaced every row, so that earlier steps no longer count. */
  startsAnew?: boolean;
  percent?: number;
  weeks?: number;
}

const FIX_FIRST = { error: 'Fix the marked rows first.' };

export const scaledRow = (row: RowDraft, factor: number): RowDraft =>
  row.errors?.dosePerL
    ? row
    : {
        ...row,
        dosePerL: factor === 1 ? row.dosePerL : withoutFloatNoise(row.dosePerL * factor),
        typed: { ...row.typed, dosePerL: undefined },
      };

export function doseLimitError(rows: Rows, notation: DoseNotation) {
  const strong = rows.find((row) => row.dosePerL > LIMITS.dosePerL);
  const most = strong && doseText({ ...strong, dosePerL: LIMITS.dosePerL }, notation, notation.per);
  return most && `That would take a dose above ${most}.`;
}

export function scaleDoses(rows: Rows, percent: number, notation: DoseNotation): Checked<Rows> {
  if (rows.some((row) => row.errors)) return FIX_FIRST;
  const value = rows.map((row) => scaledRow(row, percent / 100));
  const error = doseLimitError(value, notation);
  return error ? { error } : { value };
}

/** Weeks of a phase move with their phase, so they stay. */
export const shiftedRows = <Row extends Period>(rows: readonly Row[], weeks: number) =>
  rows.map((row) =>
    isPhaseRow(row)
      ? row
      : { ...row, weekFrom: row.weekFrom + weeks, weekTo: row.weekTo && row.weekTo + weeks },
  );

export function shiftWeeks(rows: Rows, weeks: number, marks: NumberMarks): Checked<Rows> {
  if (rows.some((row) => row.errors)) return FIX_FIRST;
  const { from, to } = weekSpan(rows) ?? {};
  if (from && from + weeks < 1) return { error: 'That would start a row before week 1.' };
  if (to && to + weeks > LIMITS.weeks) {
    return { error: `That would end a row after week ${numberText(LIMITS.weeks, marks)}.` };
  }
  return { value: shiftedRows(rows, weeks).map((row) => ({ ...row, typed: undefined })) };
}

/** What the steps come to together: half strength twice is 25%. */
export function adaptationText(all: readonly Adaptation[], marks: NumberMarks) {
  const steps = all.slice(
    Math.max(
      all.findLastIndex((step) => step.startsAnew),
      0,
    ),
  );
  const percent = steps.reduce((total, step) => (total * (step.percent ?? 100)) / 100, 100);
  const weeks = sum(steps.map((step) => step.weeks ?? 0));
  const parts = [
    steps[0]?.label,
    steps.findLast((step) => step.label)?.label,
    withoutFloatNoise(percent) !== 100 && `doses scaled to ${numberText(percent, marks)}%`,
    weeks !== 0 && `shifted ${count(Math.abs(weeks), 'week')} ${weeks > 0 ? 'later' : 'earlier'}`,
  ];
  return capitalise(
    [...new Set(parts)].filter(Boolean).join(', ') || 'strength and weeks as before',
  );
}
