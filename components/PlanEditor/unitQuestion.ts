import { numberText } from '@/rules/input/numberText';
import type { DoseNotation } from '@/rules/plans/doseField';
import {
  doseLabel,
  doseSize,
  doseText,
  measureLabel,
  MEASURES,
  type Measure,
} from '@/rules/plans/doseUnits';
import { doseLimitError } from '@/rules/plans/planAdapt';
import type { Doses } from '@/rules/plans/planDraft';
import type { DoseRow } from '@/types/records';
import { ask } from '@/utils/dialog';
import { Refusal } from '@/utils/refusal';
import { showFailure } from '@/utils/toast';
import type { PlanDraft } from './usePlanDraft';

/**
 * Changes the unit of doses that are already there. They may have been typed in the wrong unit,
 * or be right and wanted in another. A guess would be several times off, so the grower is asked.
 */
export async function changeUnit(
  { notation, change }: PlanDraft,
  example: DoseRow | undefined,
  to: Partial<Measure & Pick<DoseNotation, 'per'>>,
  scaledBy: (factor: number) => Pick<Doses, 'rows'> & Partial<Doses>,
) {
  if (!example) return change(scaledBy(1));
  const { per = notation.per } = to;
  const converted = { ...example, ...to };
  const factor = doseSize(converted, per) / doseSize(example, notation.per);
  const label = doseLabel(converted, per);
  const times = numberText(Math.max(factor, 1 / factor), notation, 1);
  const canConvert = converted.unit === example.unit;
  const effect = canConvert
    ? `${times} times ${factor > 1 ? 'stronger' : 'weaker'}`
    : `now in ${label}`;
  const convert = {
    label: `Convert: ${doseText(converted, notation, per)}`,
    by: 1,
    said: 'Converted: same strength',
  };
  const keep = {
    label: `Keep the numbers: ${doseText({ ...converted, dosePerL: example.dosePerL * factor }, notation, per)}`,
    by: factor,
    said: `Numbers kept: ${effect}`,
  };
  const advice = canConvert
    ? `Converting keeps the feed as strong as it is. Keep the numbers if they were meant as ${label}: the feed becomes ${effect}.`
    : `Weight and volume do not convert, so the numbers stay. Go on only if they were meant as ${label}.`;
  const answer = await ask({
    title: `Change to ${label}?`,
    message: `${example.product || 'This row'} now has ${doseText(example, notation, notation.per)}. ${advice}`,
    choices: canConvert ? [convert, keep] : [keep],
  });
  if (!answer) return;
  const changed = scaledBy(answer.by);
  const error = doseLimitError(changed.rows, { ...notation, per });
  if (error) showFailure(new Refusal(error));
  else change(changed, { label: answer.said });
}

/** An action for each unit but the present one. */
export const unitActions = (
  draft: PlanDraft,
  present: Measure,
  example: DoseRow | undefined,
  changed: (measure: Required<Measure>, factor: number) => Pick<Doses, 'rows'>,
) =>
  MEASURES.filter((one) => measureLabel(one) !== measureLabel(present)).map((measure) => ({
    label: `Change to ${doseLabel(measure, draft.notation.per)}`,
    run: () => changeUnit(draft, example, measure, (factor) => changed(measure, factor)),
  }));
