import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState } from '@/hooks/useStore';
import { selectCropsOnPlan, selectPlanRows } from '@/redux/selectors/records';
import { checkRow, rowDraft, type RowDraft } from '@/rules/plans/planForm';
import { withProductRenamed } from '@/rules/plans/products';
import type { FertPlan } from '@/types/records';
import { newId } from '@/utils/newId';

type Rows = readonly RowDraft[];

// A keystroke then checks its own row and no other.
export const checkRowOnce = weakMapMemoize(checkRow);

export function usePlanDraft(plan: FertPlan | undefined) {
  const notation = useNotation();
  const opening = useOpeningState((state) => ({
    id: plan?.id ?? newId(),
    name: plan?.name ?? '',
    rows: selectPlanRows(state, plan?.id).map((row) => rowDraft(row, row.id, notation)) as Rows,
    cropIds: selectCropsOnPlan(state, plan?.id).map((crop) => crop.id),
  }));
  const { draft, edit, isDirty } = useDraft(() => opening);
  const [steps, setSteps] = useState<{ label: string; before: Rows }[]>([]);

  /** An edit by hand ends the run of steps that can be undone, since undoing would drop it. */
  const editRows = useCallback(
    (change: (rows: Rows) => Rows) => {
      setSteps((current) => (current.length > 0 ? [] : current));
      edit(({ rows }) => ({ rows: change(rows) }));
    },
    [edit],
  );
  const readRows = useMemo(
    () => draft.rows.flatMap((row) => checkRowOnce(row, notation).row ?? []),
    [draft.rows, notation],
  );
  const lastStep = steps.at(-1);

  return {
    draft,
    edit,
    isDirty,
    editRows,
    /** The rows that have no error. */
    readRows,
    renameProduct: (from: string, to: string) =>
      editRows((rows) => withProductRenamed(rows, from, to)),
    /** Replaces all rows in one step that can be undone. */
    adapt(label: string, rows: Rows) {
      setSteps([...steps, { label, before: draft.rows }]);
      edit({ rows });
    },
    undoable: lastStep && {
      label: lastStep.label,
      undo() {
        setSteps(steps.slice(0, -1));
        edit({ rows: lastStep.before });
      },
    },
  };
}
