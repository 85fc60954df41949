import {
  firstDayOfWeek,
  positionOn,
  weekOn,
  type CropPosition,
  type Season,
} from '@/rules/crops/phases';
import { nameKey, sameName } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { DoseRow, DoseUnit } from '@/types/records';
import { addDays } from '@/utils/days';
import { groupBy, sum } from '@/utils/lists';
import { weekSpanText } from '@/utils/wording';

export interface Dose {
  product: string;
  dosePerL: number;
  unit: DoseUnit;
}

type Period = Pick<DoseRow, 'period' | 'phaseName' | 'weekFrom' | 'weekTo'>;

export const isPhaseRow = (row: Period) => row.period === 'phaseWeeks';

export const lastWeekOf = (row: Period) => row.weekTo ?? Infinity;

export function periodText(row: Period) {
  const weeks = isPhaseRow(row) ? null : weekSpanText(row.weekFrom, lastWeekOf(row));
  return [weeks, row.phaseName && `${row.phaseName} phase`].filter(Boolean).join(', ');
}

export function weekSpan(rows: readonly Period[]) {
  const weekly = rows.filter((row) => !isPhaseRow(row));
  if (weekly.length === 0) return null;
  return {
    from: Math.min(...weekly.map((row) => row.weekFrom)),
    to: Math.max(...weekly.map(lastWeekOf)),
  };
}

export const distinctNames = (names: readonly (string | null)[]) => {
  const given = names.filter((name) => name !== null);
  return [...groupBy(given, nameKey).values()].map(([first]) => first!);
};

export const phaseNamesIn = (rows: readonly Period[]) =>
  distinctNames(rows.map((row) => row.phaseName));

const isActive = (row: Period, { week, phaseName }: CropPosition) =>
  row.weekFrom <= week &&
  week <= lastWeekOf(row) &&
  (row.phaseName === null || (phaseName !== undefined && sameName(row.phaseName, phaseName)));

/** Active rows of one product add up, but millilitres never add to grams. */
export function dosesIn(rows: readonly DoseRow[], position: CropPosition): Dose[] {
  const active = rows.filter((row) => isActive(row, position));
  return [...groupBy(active, (row) => `${row.unit} ${nameKey(row.product)}`).values()].map(
    (same) => ({
      product: same[0]!.product,
      unit: same[0]!.unit,
      dosePerL: withoutFloatNoise(sum(same.map((row) => row.dosePerL))),
    }),
  );
}

export const dosesOn = (rows: readonly DoseRow[], season: Season, day: string) =>
  dosesIn(rows, positionOn(season, day));

export const amountFor = (dosePerL: number, waterMl: number) =>
  withoutFloatNoise((dosePerL * waterMl) / 1000);

/** One feeding for each crop week with active rows, on its first such day from today on. */
export function scheduleFeedings(rows: readonly DoseRow[], season: Season, today: string) {
  const { startDate, phases } = season;
  const lastWeek = Math.max(
    weekSpan(rows)?.to ?? 0,
    weekOn(startDate, phases.at(-1)?.endDate ?? startDate),
  );
  const feedings: { day: string; week: number; doses: Dose[] }[] = [];
  for (let week = Math.max(weekOn(startDate, today), 1); week <= lastWeek; week++) {
    const weekStart = firstDayOfWeek(startDate, week);
    const first = weekStart < today ? today : weekStart;
    const end = addDays(weekStart, 7);
    // Within a week, the active rows change only where a phase starts.
    const phaseStarts = phases.map((phase) => phase.startDate);
    const feeding = [first, ...phaseStarts.filter((day) => day > first && day < end)]
      .map((day) => ({ day, week, doses: dosesOn(rows, season, day) }))
      .find(({ doses }) => doses.length > 0);
    if (feeding) feedings.push(feeding);
  }
  return feedings;
}
