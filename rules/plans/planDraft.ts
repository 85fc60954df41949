import { sameName } from '@/rules/input/fields';
import type { FertPlan } from '@/types/records';
import type { Table } from './chart/layout';
import { phasesOf } from './chart/storedPhases';
import type { DosesPer } from './doseUnits';
import type { Bottle } from './ownFeed';
import { doseRowOf, type RowDraft } from './planForm';
import { afterProductEdit, type ProductEdit } from './products';

/** The part of a plan's draft that Undo steps back through. */
export interface Doses extends Table {
  sourceSpeciesKey: string | null;
  dosesPer: DosesPer;
  feeds: FertPlan['feeds'];
  ownFeed: Bottle | null;
  productEdits: readonly ProductEdit[];
  /** A pasted chart has replaced the doses, so it is another plan to its crops. */
  isPasted: boolean;
}

/** The rest of it. */
export interface PlanFields extends Pick<FertPlan, 'name'> {
  cropIds: readonly string[];
}

export function withProductEdit(doses: Doses, edit: ProductEdit): Doses {
  const { ownFeed } = doses;
  const isOwnFeed = ownFeed && sameName(ownFeed.name, edit.name);
  return {
    ...doses,
    rows: afterProductEdit(doses.rows, edit),
    lines: afterProductEdit(doses.lines, edit),
    ownFeed: isOwnFeed ? edit.to && { ...ownFeed, name: edit.to.name } : ownFeed,
    productEdits: [...doses.productEdits, edit],
  };
}

const sameRow = (a: RowDraft, b: RowDraft) =>
  a === b || (!a.errors && JSON.stringify(doseRowOf(a)) === JSON.stringify(doseRowOf(b)));

/** A dose that was typed and then put back counts as unchanged. */
export const hasChanged = (doses: Doses, opening: Doses) =>
  doses.dosesPer !== opening.dosesPer ||
  doses.feeds !== opening.feeds ||
  doses.ownFeed !== opening.ownFeed ||
  doses.productEdits !== opening.productEdits ||
  JSON.stringify(phasesOf(doses)) !== JSON.stringify(phasesOf(opening)) ||
  doses.lines.some((line) => line.typedIn) ||
  doses.rows.length !== opening.rows.length ||
  doses.rows.some((row, index) => !sameRow(row, opening.rows[index]!));
