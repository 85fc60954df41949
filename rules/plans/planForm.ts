import { valuesOf, type Checked } from '@/rules/input/checked';
import { findByName, readDose, readName, readWeek } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import type { NumberMarks } from '@/rules/input/numberText';
import { BLANK, numberDraft, type NumberDraft } from '@/rules/input/units';
import type { DoseRow, DoseUnit } from '@/types/records';

export interface RowDraft {
  id: string;
  product: string;
  /** Null on a weekly row. */
  phaseName: string | null;
  /** Null on a phase row, whose weeks stay hidden. */
  weeks: { from: NumberDraft; to: NumberDraft } | null;
  dose: NumberDraft;
  unit: DoseUnit;
}

export type ValidPlanRow = DoseRow & { id: string };

export const weeksDraft = (from: number, to: number) => ({
  from: { text: String(from) },
  to: { text: String(to) },
});

export const rowDraft = (row: DoseRow, id: string, marks: NumberMarks): RowDraft => ({
  id,
  product: row.product,
  phaseName: row.phaseName,
  weeks: row.weekTo === null ? null : weeksDraft(row.weekFrom, row.weekTo),
  dose: numberDraft(row.dosePerL, marks),
  unit: row.unit,
});

function readWeeks(
  { weeks }: RowDraft,
  marks: NumberMarks,
): Record<'weekFrom' | 'weekTo', Checked<number>> {
  if (!weeks) return { weekFrom: { value: 1 }, weekTo: { value: LIMITS.weeks } };
  const weekFrom = readWeek(weeks.from, marks);
  const weekTo = readWeek(weeks.to, marks);
  const isBackwards = (weekFrom.value ?? 0) > (weekTo.value ?? Infinity);
  return {
    weekFrom,
    weekTo: isBackwards ? { error: 'The last week is before the first.' } : weekTo,
  };
}

export function checkRow(draft: RowDraft, marks: NumberMarks) {
  const phaseName: Checked<string | null> =
    draft.phaseName === null ? { value: null } : readName(draft.phaseName);
  const product: Checked<string> =
    draft.product.trim() === '' ? { error: 'Choose a product.' } : readName(draft.product);
  const fields = {
    product,
    phaseName,
    dosePerL: readDose(draft.dose, marks),
    ...readWeeks(draft, marks),
  };
  const values = valuesOf(fields);
  const row: ValidPlanRow | undefined = values && {
    ...values,
    id: draft.id,
    unit: draft.unit,
    inTeaspoons: false,
    ...(draft.weeks ? { period: 'cropWeeks' } : { period: 'phaseWeeks', weekTo: null }),
  };
  return { fields, row };
}

/** Starts the week after the last weekly row ends, and lasts as long. */
export function nextWeeklyRow(rows: readonly RowDraft[], id: string, marks: NumberMarks): RowDraft {
  const last = rows.findLast((row) => row.weeks);
  const weeks = last && valuesOf(readWeeks(last, marks));
  const from = Math.min((weeks?.weekTo ?? 0) + 1, LIMITS.weeks);
  const to = Math.min(from + (weeks ? weeks.weekTo - weeks.weekFrom : 3), LIMITS.weeks);
  return { ...nextPhaseRow(rows, id), phaseName: null, weeks: weeksDraft(from, to) };
}

export function nextPhaseRow(rows: readonly RowDraft[], id: string): RowDraft {
  const { product = '', unit = 'ml' } = rows.at(-1) ?? {};
  return { id, product, phaseName: '', weeks: null, dose: BLANK, unit };
}

export function copyName(name: string, taken: readonly { name: string }[]) {
  const base = [...name.replace(/ \(copy(?: \d+)?\)$/i, '')];
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const candidate =
      base
        .slice(0, LIMITS.nameLength - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!findByName(taken, candidate)) return candidate;
  }
}
