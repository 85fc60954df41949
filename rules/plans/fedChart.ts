// What a crop was fed, week by week, beside its plan as that is now.
import { planStartOn, type Season } from '@/rules/crops/phases';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { DoseRow, Product } from '@/types/records';
import { addDays, dayOf, daysBetween } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { dayText } from '@/utils/wording';
import { columnKey } from './chart/columns';
import { doseKey, dosesOn, weekSpan, type Dose } from './dosing';
import { byProduct, productName } from './feed';
import { DAYS_OF_REST } from './feedDue';
import { givenIn, wasGrowing, type FedPlant } from './given';
import type { PlanWeek } from './planWeek';
import { weeksFrom } from './weekRuns';

export interface FedCrop {
  rows: readonly DoseRow[];
  season: Season;
  plants: readonly FedPlant[];
  products: readonly Product[];
  isArchived?: boolean;
}

const MOST_DAYS_AHEAD = 182;
const TOLERANCE = 0.2;

const latest = (days: readonly string[]) => days.reduce((a, b) => (b > a ? b : a));

/** To the crop's or its plan's end, at most half a year ahead. If archived, to its last feeding. */
export function fedWeeks({ rows, season, plants, isArchived }: FedCrop, today: string) {
  const { startDate, phases, growthStart } = season;
  const ahead = addDays(latest([today, startDate]), MOST_DAYS_AHEAD);
  const fed = plants.flatMap(({ feedings }) => feedings.slice(-1).map(({ at }) => dayOf(at)));
  const planEnd = addDays(startDate, 7 * (weekSpan(rows)?.to ?? 0) - 1);
  const ends = growthStart ? [ahead] : [phases.at(-1)?.endDate ?? startDate, planEnd];
  const last = latest([startDate, ...fed, ...(isArchived ? [] : ends)]);
  const end = last > ahead ? ahead : last;
  return weeksFrom(rows, season, startDate, addDays(end, 7)).filter(({ start }) => start <= end);
}

export type FedWeek = ReturnType<typeof fedLayout>['columns'][number];

/** A column for each week, and a section for each run of weeks that are counted alike. */
export function fedLayout(crop: FedCrop, today: string) {
  const sections: { key: string; title: string }[] = [];
  const columns = fedWeeks(crop, today).map((week, at, all) => {
    const { number, phaseName = null, start } = week;
    if (
      phaseName !== (all[at - 1]?.phaseName ?? null) ||
      number !== (all[at - 1]?.number ?? NaN) + 1
    ) {
      const year =
        crop.season.growthStart &&
        `From ${dayText(planStartOn(crop.season, addDays(week.next, -1)), today)}`;
      sections.push({ key: start, title: phaseName ?? year ?? 'Crop weeks' });
    }
    const section = sections.at(-1)!.key;
    const weeks = { period: 'cropWeeks', phaseName, weekFrom: number, weekTo: number } as const;
    return { ...weeks, key: columnKey({ section, week: number }), section, isSpare: false, week };
  });
  return { sections, columns };
}

/** The plan's products, and then all others that were given. */
export function fedLines({ rows, plants, products }: FedCrop) {
  const fed = plants.flatMap(({ feedings }) => feedings.flatMap((feeding) => feeding.products));
  const others = byProduct(fed).map(([first]) => ({
    ...first!,
    product: productName(products, first!),
  }));
  // Rows repeat a few names, and a name's key is slow to make.
  const planned = [...groupBy(rows, ({ unit, product }) => unit + product).values()].map(
    ([first]) => first!,
  );
  return [...groupBy([...planned, ...others], doseKey)].map(([key, [first]]) => {
    const { product, unit, inTeaspoons } = first!;
    return { key, product, unit, inTeaspoons };
  });
}

/** A phase may begin within a crop week, and bring other doses. */
export function plannedIn({ rows, season }: FedCrop, { start, next }: PlanWeek) {
  const first = latest([start, season.startDate]);
  const later = season.phases
    .map(({ startDate }) => startDate)
    .filter((day) => first < day && day < next);
  return [first, ...later].flatMap((day) => dosesOn(rows, season, day));
}

function wayOff(given: number | null | undefined, planned: readonly Dose[]) {
  if (!given || planned.length === 0) return undefined;
  const ratios = planned.map(({ dosePerL }) => withoutFloatNoise(given / dosePerL));
  if (ratios.every((ratio) => ratio > 1 + TOLERANCE)) return 'more' as const;
  return ratios.every((ratio) => ratio < 1 - TOLERANCE) ? ('less' as const) : undefined;
}

export type FedCell = ReturnType<ReturnType<typeof fedColumn>>;

/** Gives each line's cell in this week. */
export function fedColumn(crop: FedCrop, week: PlanWeek, today: string) {
  const [allPlanned, allGiven] = [plannedIn(crop, week), givenIn(crop.plants, week, crop.products)];
  const isPast = week.next <= today;
  // The days of rest can take up a phase's last short week.
  const couldFeed =
    daysBetween(week.start, week.next) > DAYS_OF_REST &&
    crop.plants.some(({ plant }) => wasGrowing(plant, week));

  return (line: string) => {
    const planned = allPlanned.filter((dose) => doseKey(dose) === line);
    const given = allGiven.find((dose) => doseKey(dose) === line);
    const isMissed = planned.length > 0 && !given && isPast && couldFeed;
    const mark = isMissed ? ('missed' as const) : wayOff(given?.dosePerL, planned);
    return { planned: planned[0], given, mark, isPast };
  };
}
