import { useCallback, useMemo, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { adaptationText, type Adaptation } from '@/rules/plans/planAdapt';
import { hasChanged, type Doses } from '@/rules/plans/planDraft';
import { finishedRows } from '@/rules/plans/planForm';
import type { OpeningPlan } from './openingPlan';

const MOST_STEPS = 200;

interface Step {
  /** Changes that follow one another with the same key, as keystrokes in a field do, are one step. */
  key?: unknown;
  /** Said beside Undo. */
  label?: string;
  adaptation?: Adaptation;
}

export type ChangeDoses = (
  patch: Partial<Doses> | ((doses: Doses) => Partial<Doses>),
  step?: Step,
) => void;

export type PlanDraft = ReturnType<typeof usePlanDraft>;

export function usePlanDraft(opening: OpeningPlan) {
  const marks = useNotation();
  const { draft: fields, edit, isDirty } = useDraft(() => opening.fields);
  const [{ doses, steps }, setHistory] = useState({
    doses: opening.doses,
    steps: [] as (Step & { before: Doses })[],
  });

  const change: ChangeDoses = useCallback(
    (patch, step = {}) =>
      setHistory(({ doses: before, steps: past }) => ({
        doses: { ...before, ...(typeof patch === 'function' ? patch(before) : patch) },
        steps:
          step.key && step.key === past.at(-1)?.key
            ? past
            : [...past.slice(1 - MOST_STEPS), { ...step, before }],
      })),
    [],
  );
  const last = steps.at(-1);
  const adaptations = steps.flatMap((step) => step.adaptation ?? []);

  return {
    id: opening.plan.id,
    fields,
    edit,
    doses,
    change,
    /** The rows that have no error. */
    rows: useMemo(() => finishedRows(doses.rows), [doses.rows]),
    notation: useMemo(() => ({ ...marks, per: doses.dosesPer }), [marks, doses.dosesPer]),
    isDirty: opening.kind === 'copy' || isDirty || hasChanged(doses, opening.doses),
    lastStep: last && {
      label: last.adaptation ? adaptationText(adaptations, marks) : last.label,
      undo: () => setHistory({ doses: last.before, steps: steps.slice(0, -1) }),
    },
  };
}
