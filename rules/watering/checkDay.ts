// The net under every plant, weighed or not. Days are local calendar days, counted from 1970:
// as numbers they cost a tenth of what YYYY-MM-DD does, for each plant on the overview.
import type { Crop, Plant } from '@/types/records';
import { DAY_MS, MINUTE_MS } from '@/utils/days';
import { wateringBefore, type LogSummary } from './logSummary';

const FIRST_RHYTHM_DAYS = 7;
const GAPS = 3;

export const dayNumber = (at: number) =>
  Math.floor((at - new Date(at).getTimezoneOffset() * MINUTE_MS) / DAY_MS);

/** The median of the last three gaps between watering days, or the shorter of two. */
export function learnedRhythm({ log: { entries }, count }: LogSummary) {
  const gaps: number[] = [];
  let laterDay;
  for (let index = count; gaps.length < GAPS && (index = wateringBefore(entries, index)) >= 0;) {
    const day = dayNumber(entries[index]!.at);
    if (laterDay !== undefined && day < laterDay) gaps.push(laterDay - day);
    laterDay = day;
  }
  return gaps.sort((a, b) => a - b)[gaps.length === GAPS ? 1 : 0] ?? FIRST_RHYTHM_DAYS;
}

/** Null for a plant that is never to be checked. */
export const rhythmOf = ({ rhythm }: Pick<Plant, 'rhythm'>, summary: LogSummary) =>
  rhythm === 'never' ? null : (rhythm ?? learnedRhythm(summary));

/** How long "Still moist", or a weighing alone, puts a check off. */
export const respiteDays = (rhythmDays: number) => Math.ceil(rhythmDays / 3);

export function checkDay(
  plant: Pick<Plant, 'createdAt' | 'stillMoistAt'>,
  crop: Pick<Crop, 'startDate'> | undefined,
  { log, count, lastWatering }: LogSummary,
  { rhythmDays, hasSuggestion, now }: { rhythmDays: number; hasSuggestion: boolean; now: number },
) {
  const since = lastWatering
    ? dayNumber(lastWatering.at)
    : Math.max(dayNumber(plant.createdAt), crop ? Date.parse(crop.startDate) / DAY_MS : 0);
  let day = since + (hasSuggestion ? Math.ceil(1.5 * rhythmDays) : rhythmDays);

  const putOff = (at: number) => (day = Math.max(day, dayNumber(at) + respiteDays(rhythmDays)));
  const lastEntry = log.entries[count - 1];
  if (lastEntry?.waterMl === null) putOff(lastEntry.at);
  const moistAt = plant.stillMoistAt;
  if (moistAt !== null && moistAt <= now && moistAt > (lastWatering?.at ?? 0)) putOff(moistAt);
  return day;
}
