// Which of the week's products a plant has yet to get.
import { format } from 'date-fns/format';
import { nameKey } from '@/rules/input/fields';
import type { DoseRow, Feeding, FertPlan, Plant, Product } from '@/types/records';
import { addDays, dayOf, daysBetween, instantOf } from '@/utils/days';
import { groupBy, NONE } from '@/utils/lists';
import { daysUpTo, within } from '@/utils/timeRange';
import { dayText, nameList, textList } from '@/utils/wording';
import { distinctNames, type Dose } from './dosing';
import type { PlanWeek } from './planWeek';

// A new week, or a new phase, asks for nothing this soon after the last feed.
export const DAYS_OF_REST = 2;

/** A day on which a plan has doses. */
export interface FeedDay {
  day: string;
  week: PlanWeek;
  doses: readonly Dose[];
  plan: Pick<FertPlan, 'feeds'>;
  rows: readonly DoseRow[];
}

/** A plan knows its products by name, and a feeding by id. */
export function productIds({ doses, rows }: FeedDay, products: readonly Product[]) {
  const ids = new Map(products.map(({ id, name }) => [nameKey(name), id]));
  const idOf = (name: string) => ids.get(nameKey(name));
  return {
    ofDoses: doses.map(({ product }) => idOf(product)),
    ofPlan: new Set([...new Set(rows.map(({ product }) => product))].map(idOf)),
  };
}

export interface PlantFeed {
  plant: Plant;
  /** The week's doses that it has not had, and of those the ones to give on this day. */
  owed: readonly Dose[];
  due: readonly Dose[];
  /** By watering id: the doses that went in with it. */
  dosesIn: ReadonlyMap<string | null, readonly Dose[]>;
  /** Its last feeding from the plan, in this week or in the days of rest before it. */
  fedAt: number | undefined;
  /** Set while it rests: the day from which it is fed again. */
  nextDay?: string;
}

export function plantFeed(
  plant: Plant,
  { day, week, doses, plan }: FeedDay,
  { ofDoses, ofPlan }: ReturnType<typeof productIds>,
  feedings: readonly Feeding[],
  today: string,
): PlantFeed {
  const between = (first: string, next: string) => within(feedings, daysUpTo(first, next));
  const isPlanned = ({ products }: Feeding) => products.some((fed) => ofPlan.has(fed.productId));
  function givenBy(some: readonly Feeding[]) {
    const ids = new Set(some.flatMap(({ products }) => products.map((fed) => fed.productId)));
    return doses.filter((_, index) => ids.has(ofDoses[index] ?? ''));
  }

  // The whole week counts, also for a log that is dated earlier in it.
  const inWeek = between(week.start, today < week.next ? addDays(today, 1) : week.next);
  const given = givenBy(inWeek);
  const owed = doses.filter((dose) => !given.includes(dose));
  const byWatering = [...groupBy(inWeek, ({ wateringId }) => wateringId)];
  const restsAfter =
    owed.length > 0 && plan.feeds === 'weekly'
      ? between(addDays(day, -DAYS_OF_REST), week.start).findLast(isPlanned)
      : undefined;
  return {
    plant,
    owed,
    due: restsAfter ? NONE : owed,
    dosesIn: new Map(byWatering.map(([id, own]) => [id, givenBy(own)])),
    fedAt: (inWeek.findLast(isPlanned) ?? restsAfter)?.at,
    nextDay: restsAfter && addDays(dayOf(restsAfter.at), DAYS_OF_REST + 1),
  };
}

const nearDayText = (day: string, today: string) =>
  Math.abs(daysBetween(today, day)) < 7 ? format(instantOf(day), 'EEEE') : dayText(day, today);

const forWhom = (some: readonly Plant[], all: readonly PlantFeed[]) =>
  some.length < all.length ? ` for ${nameList(some, 3)}` : '';

function fedText(plants: readonly PlantFeed[], today: string) {
  const day = dayOf(Math.max(...plants.map(({ fedAt }) => fedAt!)));
  const fed = day === today ? 'Fed today' : `Fed on ${nearDayText(day, today)}`;
  const [next] = plants.flatMap(({ nextDay }) => nextDay ?? []).sort();
  if (!next) return fed;
  const resting = plants.flatMap(({ plant, nextDay }) => (nextDay ? plant : []));
  return `${fed}. Next from ${nearDayText(next, today)}${forWhom(resting, plants)}`;
}

/** It names the products and the plants that are due, unless all are. */
export function feedState(plants: readonly PlantFeed[], { doses }: FeedDay, today: string) {
  const wanting = plants.filter(({ due }) => due.length > 0);
  if (wanting.length === 0) return { isDue: false, text: fedText(plants, today) };
  const due = doses.filter((dose) => wanting.some((one) => one.due.includes(dose)));
  const what =
    due.length < doses.length
      ? textList(distinctNames(due.map(({ product }) => product)), 3)
      : 'Feed';
  const whose = wanting.map(({ plant }) => plant);
  return { isDue: true, text: `${what} due${forWhom(whose, plants)}` };
}
