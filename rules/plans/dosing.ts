import { positionOn, type CropPosition, type Season } from '@/rules/crops/phases';
import { nameKey, sameName } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { DoseRow } from '@/types/records';
import { groupBy, sum } from '@/utils/lists';
import { weekSpanText } from '@/utils/wording';

export type Dose = Pick<DoseRow, 'product' | 'dosePerL' | 'unit' | 'inTeaspoons'>;

export type Period = Pick<DoseRow, 'period' | 'phaseName' | 'weekFrom' | 'weekTo'>;

/** Whether its weeks count from the first day of its phase. */
export const isPhaseRow = (row: Period) => row.period === 'phaseWeeks';

export const lastWeekOf = (row: Period) => row.weekTo ?? Infinity;

export function periodText(row: Period) {
  const { phaseName, weekFrom, weekTo } = row;
  const weeks = weekTo === null ? `Weeks ${weekFrom}+` : weekSpanText(weekFrom, weekTo);
  if (phaseName === null) return weeks;
  return isPhaseRow(row) ? `${phaseName}, ${weeks.toLowerCase()}` : `${weeks}, ${phaseName} phase`;
}

/** Of the rows that count crop weeks. */
export function weekSpan(rows: readonly Period[]) {
  const weekly = rows.filter((row) => !isPhaseRow(row));
  if (weekly.length === 0) return null;
  return {
    from: Math.min(...weekly.map((row) => row.weekFrom)),
    to: Math.max(...weekly.map((row) => row.weekTo ?? row.weekFrom)),
  };
}

export const distinctNames = (names: readonly (string | null)[]) => {
  const given = names.filter((name) => name !== null);
  return [...groupBy(given, nameKey).values()].map(([first]) => first!);
};

export const phaseNamesIn = (rows: readonly Period[]) =>
  distinctNames(rows.map((row) => row.phaseName));

export function isActive(row: Period, { week, phaseName, phaseWeek = 0 }: CropPosition) {
  const counted = isPhaseRow(row) ? phaseWeek : week;
  return (
    row.weekFrom <= counted &&
    counted <= lastWeekOf(row) &&
    (row.phaseName === null || (phaseName !== undefined && sameName(row.phaseName, phaseName)))
  );
}

/** Doses with one key add up, so millilitres never add to grams. */
export const doseKey = ({ unit, product }: Pick<Dose, 'unit' | 'product'>) =>
  `${unit} ${nameKey(product)}`;

/** In the order in which the plan first names each product. */
export function dosesIn(rows: readonly DoseRow[], position: CropPosition): Dose[] {
  const order = [...new Set(rows.map((row) => row.product))];
  const active = rows
    .filter((row) => isActive(row, position))
    .sort((a, b) => order.indexOf(a.product) - order.indexOf(b.product));
  return [...groupBy(active, doseKey).values()].map((same) => ({
    product: same[0]!.product,
    unit: same[0]!.unit,
    inTeaspoons: same.every((row) => row.inTeaspoons),
    dosePerL: withoutFloatNoise(sum(same.map((row) => row.dosePerL))),
  }));
}

export const dosesOn = (rows: readonly DoseRow[], season: Season, day: string) =>
  dosesIn(rows, positionOn(season, day));

export const amountFor = (dosePerL: number, waterMl: number) =>
  withoutFloatNoise((dosePerL * waterMl) / 1000);
