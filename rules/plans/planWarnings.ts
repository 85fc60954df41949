import type { Season } from '@/rules/crops/phases';
import { findByName, nameKey, sameName } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import { nameList } from '@/utils/wording';
import { lastWeekOf, periodText } from './dosing';
import type { ValidPlanRow } from './planForm';

const canCoincide = (a: ValidPlanRow, b: ValidPlanRow) =>
  a.weekFrom <= lastWeekOf(b) &&
  b.weekFrom <= lastWeekOf(a) &&
  (a.phaseName === null || b.phaseName === null || sameName(a.phaseName, b.phaseName));

/** What is allowed but may be a slip, by row id. */
export function rowWarnings(
  rows: readonly ValidPlanRow[],
  crops: readonly { name: string; season: Season }[],
) {
  const warnings = new Map<string, string>();
  for (const sameProduct of groupBy(rows, (row) => nameKey(row.product)).values()) {
    for (const row of sameProduct) {
      const notes = [];
      const other = sameProduct.find(
        (candidate) => candidate !== row && canCoincide(row, candidate),
      );
      if (other) {
        const result = other.unit === row.unit ? 'the doses add up' : 'both doses are given';
        notes.push(`Overlaps another row of this product (${periodText(other)}): ${result}.`);
      }
      const { phaseName } = row;
      const lacking = phaseName
        ? crops.filter(({ season }) => !findByName(season.phases, phaseName))
        : [];
      if (lacking.length > 0) {
        notes.push(
          `No phase named “${phaseName}” in ${nameList(lacking)}, so this row is not used there.`,
        );
      }
      if (notes.length > 0) warnings.set(row.id, notes.join(' '));
    }
  }
  return warnings;
}
