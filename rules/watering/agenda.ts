import { groupBy } from '@/utils/lists';
import { compareStatuses, isDue, nextInDays, type PlantStatus } from './plantStatus';

export const isDueWithin = (status: PlantStatus, days: number) =>
  isDue(status.need) || nextInDays(status) <= days;

/** The plants that are due, by their need, and then the others, by the days until they will be. */
export function agendaOf(plants: readonly PlantStatus[]) {
  const due = plants.filter((status) => isDue(status.need)).sort(compareStatuses);
  const coming = plants
    .filter((status) => !isDue(status.need) && nextInDays(status) < Infinity)
    .sort((a, b) => nextInDays(a) - nextInDays(b));
  return [...groupBy(due, (status) => status.need), ...groupBy(coming, nextInDays)];
}
