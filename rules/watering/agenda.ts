import { groupBy } from '@/utils/lists';
import type { PlantOutlook } from './cropStatus';
import { compareOutlooks, isDue, nextInDays, type Outlook } from './outlook';

export const isDueWithin = (outlook: Outlook, days: number) =>
  isDue(outlook.need) || nextInDays(outlook) <= days;

/** The plants that are due, by their need, and then the others, by the days until they will be. */
export function agendaOf(plants: readonly PlantOutlook[]) {
  const due = plants
    .filter(({ outlook }) => isDue(outlook.need))
    .sort((a, b) => compareOutlooks(a.outlook, b.outlook));
  const coming = plants
    .filter(({ outlook }) => !isDue(outlook.need) && nextInDays(outlook) < Infinity)
    .sort((a, b) => nextInDays(a.outlook) - nextInDays(b.outlook));
  return [
    ...groupBy(due, ({ outlook }) => outlook.need),
    ...groupBy(coming, ({ outlook }) => nextInDays(outlook)),
  ];
}
