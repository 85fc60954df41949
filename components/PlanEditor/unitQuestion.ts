import { numberText } from '@/rules/input/numberText';
import type { DoseNotation } from '@/rules/plans/doseField';
import { doseLabel, doseSize, doseText, type Measure } from '@/rules/plans/doseUnits';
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
  if (factor === 1) return change(scaledBy(1));

  const kept = { ...converted, dosePerL: example.dosePerL * factor };
  const times = numberText(Math.max(factor, 1 / factor), notation, 1);
  const effect = `${times} times ${factor > 1 ? 'stronger' : 'weaker'}`;
  const answer = await ask({
    title: `Change to ${doseLabel(converted, per)}?`,
    message: `${example.product} now has ${doseText(example, notation, notation.per)}. Converting keeps the feed as strong as it is. Keep the numbers if they were meant as ${doseLabel(converted, per)}: the feed becomes ${effect}.`,
    choices: [
      {
        label: `Convert: ${doseText(converted, notation, per)}`,
        by: 1,
        said: 'Converted: same strength',
      },
      {
        label: `Keep the numbers: ${doseText(kept, notation, per)}`,
        by: factor,
        said: `Numbers kept: ${effect}`,
      },
    ],
  });
  if (!answer) return;
  const changed = scaledBy(answer.by);
  const error = doseLimitError(changed.rows, { ...notation, per });
  if (error) showFailure(new Refusal(error));
  else change(changed, { label: answer.said });
}
