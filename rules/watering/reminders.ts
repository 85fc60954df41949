import type { Crop } from '@/types/records';
import { addDays, dayOf, instantOf } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { nameList } from '@/utils/wording';
import { dayNumber } from './checkDay';
import { compareStatuses, isDue, type PlantStatus } from './plantStatus';

const DAYS_AHEAD = 30;
const REPEAT_DAYS = 3;
const MOST_NAMES = 3;

export interface Reminder {
  at: number;
  text: string;
}

/** A plant, and in how many days a reminder first asks to water it and to check it. */
interface Waiting {
  name: string;
  water: number;
  check: number;
}

function daysToWater(status: PlantStatus, time: string, now: number) {
  const { dueAt, dueInDays, dryness, summary } = status;
  if (dueAt !== null) return dueInDays! - (instantOf(dayOf(dueAt), time) < dueAt ? 0 : 1);
  if (!isDue(dryness)) return Infinity;
  return dayNumber(summary.log.entries[summary.count - 1]!.at) + 1 - dayNumber(now);
}

function reminderText(plants: readonly Waiting[], days: number) {
  const toWater = plants.filter(({ water }) => water <= days);
  const toCheck = plants.filter(({ water }) => water > days).sort((a, b) => a.check - b.check);
  const namesLeft = Math.max(MOST_NAMES - toWater.length, 0);
  return [
    toWater[0] && `Water ${nameList(toWater, MOST_NAMES)}.`,
    toCheck[0] && `Check ${nameList(toCheck, namesLeft)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The reminders to come if nothing is logged. `time` is local, as HH:MM. */
export function remindersFor(
  crops: readonly { crop: Crop; plants: readonly PlantStatus[] }[],
  time: string,
  now: number,
) {
  const all = crops.flatMap(({ crop, plants }) =>
    plants.flatMap((status) => (status.need === 'archived' ? [] : { crop, status })),
  );
  const namesakes = groupBy(all, ({ status }) => status.plant.name);
  all.sort((a, b) => compareStatuses(a.status, b.status));
  const plants = all.map(({ crop, status }) => {
    const own = status.plant.name;
    const name = namesakes.get(own)!.length > 1 ? `${own} (${crop.name})` : own;
    const [water, check] = [daysToWater(status, time, now), status.checkInDays ?? Infinity];
    return { name, water, check, first: Math.min(water, check) };
  });
  const today = dayOf(now);
  const reminders: Reminder[] = [];
  for (let days = 0; days <= DAYS_AHEAD; days++) {
    const waiting = plants.filter(({ first }) => first <= days);
    if (waiting.length === 0) continue;
    // Each newly waiting plant is told twice, and from then on only every third day.
    const waited = days - Math.max(...waiting.map(({ first }) => first));
    const at = instantOf(addDays(today, days), time);
    if (at > now && (waited === 1 || waited % REPEAT_DAYS === 0)) {
      reminders.push({ at, text: reminderText(waiting, days) });
    }
  }
  return reminders;
}
