import type { Checked } from '@/rules/input/checked';
import { numberedName, readName, readWeek, sameName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import type { DoseRow } from '@/types/records';
import { newId } from '@/utils/newId';
import { doseFieldText, readGivenDose, type DoseNotation } from './doseField';
import { isPhaseRow } from './dosing';

export type NumberKey = 'weekFrom' | 'weekTo' | 'dosePerL';

/** A stored row is a draft as it is, so a long plan opens with no work for each row. */
export interface RowDraft extends DoseRow {
  id: string;
  /** The number fields that were typed in. The others show, and keep, their stored value. */
  typed?: Partial<Record<NumberKey, string>>;
  /** Absent on a finished row. */
  errors?: Partial<Record<NumberKey | 'product' | 'phaseName', string>>;
}

export const withIds = (rows: readonly DoseRow[]) => rows.map((row) => ({ ...row, id: newId() }));

export const finishedRows = (rows: readonly RowDraft[]) => rows.filter((row) => !row.errors);

export function doseRowOf(row: DoseRow): Required<DoseRow> {
  const { product, period, weekFrom, weekTo, dosePerL, unit, inTeaspoons, standsFor = null } = row;
  const phaseName = row.phaseName?.trim() ?? null;
  return { product, period, phaseName, weekFrom, weekTo, dosePerL, unit, inTeaspoons, standsFor };
}

export const rowFieldText = (row: RowDraft, key: NumberKey, notation: DoseNotation) =>
  row.typed?.[key] ??
  (key === 'dosePerL' ? doseFieldText(row.dosePerL, row, notation) : String(row[key] ?? ''));

function checkRow(row: RowDraft, notation: DoseNotation) {
  const text = (key: NumberKey) => rowFieldText(row, key, notation);
  const weekFrom = readWeek({ text: text('weekFrom') }, notation);
  const weekTo: Checked<number | null> =
    isPhaseRow(row) && !text('weekTo').trim()
      ? { value: null }
      : readWeek({ text: text('weekTo') }, notation);
  const dose: Checked<number> =
    row.typed?.dosePerL === undefined
      ? { value: row.dosePerL }
      : readGivenDose(row.typed.dosePerL, row, notation);
  const isBackwards = (weekFrom.value ?? 0) > (weekTo.value ?? Infinity);
  const errors = {
    product: row.product ? readName(row.product).error : 'Choose a product.',
    phaseName: row.phaseName === null ? undefined : readName(row.phaseName).error,
    weekFrom: weekFrom.error,
    weekTo: isBackwards ? 'The last week is before the first.' : weekTo.error,
    dosePerL: dose.error,
  };
  return {
    ...row,
    weekFrom: weekFrom.value ?? row.weekFrom,
    weekTo: weekTo.value === undefined ? row.weekTo : weekTo.value,
    dosePerL: dose.value ?? row.dosePerL,
    errors: Object.values(errors).some(Boolean) ? errors : undefined,
  };
}

export const editRow = (
  row: RowDraft,
  patch: Partial<RowDraft>,
  notation: DoseNotation,
): RowDraft => checkRow({ ...row, ...patch, typed: { ...row.typed, ...patch.typed } }, notation);

/** A row that is given another product stands for what that one does in the plan, if anything. */
export const productPatch = (rows: readonly DoseRow[], product: string) => ({
  product,
  standsFor: rows.find((row) => sameName(row.product, product))?.standsFor ?? null,
});

/** Starts the week after the last row of its kind ends. A weekly row lasts as long as that one. */
export function nextRow(
  rows: readonly RowDraft[],
  { id, period }: Pick<RowDraft, 'id' | 'period'>,
  notation: DoseNotation,
): RowDraft {
  const { product = '', unit = 'ml', inTeaspoons = false, standsFor } = rows.at(-1) ?? {};
  const last = rows.findLast((row) => row.period === period);
  const weekFrom = Math.min((last?.weekTo ?? 0) + 1, LIMITS.weeks);
  const moreWeeks = last?.weekTo ? Math.max(last.weekTo - last.weekFrom, 0) : 3;
  const end =
    period === 'phaseWeeks'
      ? { phaseName: last?.weekTo ? last.phaseName : '', weekTo: null }
      : { phaseName: null, weekTo: Math.min(weekFrom + moreWeeks, LIMITS.weeks) };
  const dose = { dosePerL: 0, typed: { dosePerL: '' }, unit, inTeaspoons, standsFor };
  return checkRow({ id, product, period, weekFrom, ...end, ...dose }, notation);
}

export const copyName = (name: string, taken: readonly { name: string }[]) =>
  numberedName(name.replace(/ \(copy(?: \d+)?\)$/i, ''), taken, (number) =>
    number === 1 ? ' (copy)' : ` (copy ${number})`,
  );
