// What a crop was fed in a week, from its feedings alone.
import { withoutFloatNoise, type NumberMarks } from '@/rules/input/numberText';
import type { Feeding, Plant, Product } from '@/types/records';
import { instantOf } from '@/utils/days';
import { groupBy, sum } from '@/utils/lists';
import { daysUpTo, within } from '@/utils/timeRange';
import { dotted } from '@/utils/wording';
import { doseText, type DosesPer } from './doseUnits';
import { byProduct, productName } from './feed';
import type { PlanWeek } from './planWeek';

export interface FedPlant {
  plant: Plant;
  feedings: readonly Feeding[];
}

type Days = Pick<PlanWeek, 'start' | 'next'>;
export type Given = ReturnType<typeof givenIn>[number];

export const wasGrowing = ({ archived, archivedAt, createdAt }: Plant, { next }: Days) =>
  createdAt < instantOf(next) && (!archived || (archivedAt ?? 0) >= instantOf(next));

export function givenIn(all: readonly FedPlant[], week: Days, products: readonly Product[]) {
  const range = daysUpTo(week.start, week.next);
  const plants = all
    .map(({ plant, feedings }) => ({ plant, feedings: within(feedings, range) }))
    .filter(({ plant, feedings }) => feedings.length > 0 || wasGrowing(plant, week));
  const pours = plants.flatMap(({ plant, feedings }) =>
    feedings.flatMap((feeding) => feeding.products.map((fed) => ({ ...fed, plant, feeding }))),
  );
  return byProduct(pours).map((same) => {
    const known = same.filter(({ feeding }) => feeding.waterMl);
    // One feeding may list a product twice, in the same water.
    const waterMl = sum(
      [...new Set(known.map(({ feeding }) => feeding))].map((one) => one.waterMl!),
    );
    const amount = sum(known.map((pour) => pour.amount));
    const byPlant = [...groupBy(same, ({ plant }) => plant).values()];
    return {
      product: productName(products, same[0]!),
      unit: same[0]!.unit,
      inTeaspoons: same.every((pour) => pour.inTeaspoons),
      /** Null where no feeding's water is known. */
      dosePerL: waterMl > 0 ? withoutFloatNoise((1000 * amount) / waterMl) : null,
      times: Math.max(...byPlant.map((own) => new Set(own.map(({ feeding }) => feeding)).size)),
      fedPlants: byPlant.length,
      plants: plants.length,
    };
  });
}

/** "×2 · 1 of 6", or nothing where each plant had it once. */
export const sharingText = ({ times, fedPlants, plants }: Given) =>
  dotted(times > 1 && `×${times}`, fedPlants < plants && `${fedPlants} of ${plants}`);

export function givenText(given: Given, marks: NumberMarks, per: DosesPer) {
  const { dosePerL } = given;
  const strength =
    dosePerL === null ? 'water not logged' : doseText({ ...given, dosePerL }, marks, per);
  return dotted(strength, sharingText(given));
}
