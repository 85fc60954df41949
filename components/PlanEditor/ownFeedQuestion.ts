import type { DoseNotation } from '@/rules/plans/doseField';
import { doseText } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import { inOwnFeed, type Bottle } from '@/rules/plans/ownFeed';
import type { DoseRow } from '@/types/records';
import { ask } from '@/utils/dialog';

/** About rows that are in this bottle already. Undefined if the grower cancels. */
export function askAboutDoses(rows: readonly DoseRow[], bottle: Bottle, notation: DoseNotation) {
  const text = (row: DoseRow) =>
    doseText({ ...row, inTeaspoons: bottle.inTeaspoons }, notation, bottle.dosesPer);
  const title = `${bottle.name} is in the plan already`;
  const changed = rows.find((row) => text(inOwnFeed(row, bottle)) !== text(row));
  if (changed) {
    return ask({
      title,
      message: `If converted, ${text(changed)} (${periodText(changed)}) becomes ${text(inOwnFeed(changed, bottle))}.`,
      choices: [
        { label: 'Keep its doses', keeps: true },
        { label: 'Convert them', keeps: false },
      ],
    });
  }
  const added = rows.find(({ standsFor }) => !standsFor);
  if (!added) return { keeps: false };
  return ask({
    title,
    message: `Your ${text(added)} (${periodText(added)}) comes on top of any converted dose in those weeks.`,
    choices: [{ label: 'Convert all the same', keeps: false }],
  });
}
