// The net under every plant, weighed or not. Days are local calendar days, counted from 1970:
// as numbers they cost a tenth of what YYYY-MM-DD does, for each plant on the overview.
import type { Crop, Plant } from '@/types/records';
import { DAY_MS, MINUTE_MS } from '@/utils/days';
import { wateringBefore, type LogSummary } from './logSummary';

const FIRST_CHECK_DAYS = 7;
const GAPS = 3;

export const dayNumber = (at: number) =>
  Math.floor((at - new Date(at).getTimezoneOffset() * MINUTE_MS) / DAY_MS);

/** The median of the last three gaps between watering days. While they are fewer, the species has a say. */
export function learnedRhythm(
  { log: { entries }, count }: LogSummary,
  firstCheckDays = FIRST_CHECK_DAYS,
) {
  const gaps: number[] = [];
  let laterDay;
  for (let index = count; gaps.length < GAPS && (index = wateringBefore(entries, index)) >= 0;) {
    const day = dayNumber(entries[index]!.at);
    if (laterDay !== undefined && day < laterDay) gaps.push(laterDay - day);
    laterDay = day;
  }
  const isUsual = gaps.length >= 2;
  if (gaps.length < GAPS) gaps.push(firstCheckDays);
  gaps.sort((a, b) => a - b);
  const middle = gaps[Math.floor((gaps.length - 1) / 2)]! + gaps[Math.floor(gaps.length / 2)]!;
  return { days: Math.floor(middle / 2), isUsual };
}

/** How long "Still moist", or a weighing alone, puts a check off. */
export const respiteDays = (rhythmDays: number) => Math.ceil(rhythmDays / 3);

export function checkDay(
  plant: Pick<Plant, 'createdAt' | 'stillMoistAt' | 'rhythm'>,
  crop: Pick<Crop, 'startDate'> | undefined,
  { log, count, lastWatering }: LogSummary,
  { rhythmDays, hasSuggestion, now }: { rhythmDays: number; hasSuggestion: boolean; now: number },
) {
  const since = lastWatering
    ? dayNumber(lastWatering.at)
    : Math.max(dayNumber(plant.createdAt), crop ? Date.parse(crop.startDate) / DAY_MS : 0);
  const isNet = hasSuggestion && plant.rhythm === null;
  let day = since + (isNet ? Math.ceil(1.5 * rhythmDays) : rhythmDays);

  const putOff = (at: number) => (day = Math.max(day, dayNumber(at) + respiteDays(rhythmDays)));
  const lastEntry = log.entries[count - 1];
  if (lastEntry?.waterMl === null) putOff(lastEntry.at);
  const moistAt = plant.stillMoistAt;
  if (moistAt !== null && moistAt <= now && moistAt > (lastWatering?.at ?? 0)) putOff(moistAt);
  return day;
}
