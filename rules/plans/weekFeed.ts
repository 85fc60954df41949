// Feed that goes in with a watering: each plant gets its crop's doses in its own water.
import { LIMITS } from '@/rules/input/limits';
import type { Crop, FertPlan, NutrientEvent, Plant } from '@/types/records';
import { groupBy, sum } from '@/utils/lists';
import { count, nameList } from '@/utils/wording';
import { amountFor, type Dose } from './dosing';

export interface Pour {
  plant: Plant;
  waterMl: number | null;
}

export type Feed = Pick<NutrientEvent, 'amount' | 'unit' | 'inTeaspoons'> & { product: string };
export type PlantFeed = Feed & { plantId: string };

export interface CropFeed {
  crop: Crop;
  plan: FertPlan;
  doses: readonly Dose[];
  isDue: boolean;
}

/** The switches that the grower has touched, by crop id. */
export type FeedSwitches = Readonly<Record<string, boolean>>;

const feedsAlways = ({ plan }: CropFeed) => plan.feeds === 'everyWatering';

/** Switching on leaves out the crops that have had their weekly feed, unless all of them have. */
export function switchedAll(crops: readonly CropFeed[], isOn: boolean): FeedSwitches {
  const wanting = crops.filter((cropFeed) => cropFeed.isDue || feedsAlways(cropFeed));
  const chosen = new Set(wanting.length > 0 ? wanting : crops);
  return Object.fromEntries(
    crops.map((cropFeed) => [cropFeed.crop.id, isOn && chosen.has(cropFeed)]),
  );
}

type SwitchedCrop = CropFeed & { isOn: boolean; waterMl: number };

function whyUnfed(crops: readonly SwitchedCrop[]) {
  if (crops.some(({ isDue, waterMl }) => isDue && waterMl > 0))
    return 'Feed is due, but switched off.';
  return crops.some(({ isOn }) => isOn) ? 'Feed is logged only with water.' : undefined;
}

/** Crops with the same doses share a can. */
export function cansFor<Fed extends SwitchedCrop>(crops: readonly Fed[]) {
  const fed = crops.filter(({ isOn, waterMl }) => isOn && waterMl > 0);
  return [...groupBy(fed, ({ doses }) => JSON.stringify(doses)).values()].map((sharing) => ({
    ...sharing[0]!,
    names: nameList(sharing.map(({ crop }) => crop)),
    waterMl: sum(sharing.map(({ waterMl }) => waterMl)),
  }));
}

export function weekFeed<Fed extends CropFeed>(
  cropFeeds: readonly Fed[],
  pours: readonly Pour[],
  switches: FeedSwitches,
) {
  const watered = groupBy(
    pours.flatMap(({ plant, waterMl }) => (waterMl && !plant.archived ? { plant, waterMl } : [])),
    ({ plant }) => plant.cropId,
  );
  const crops = cropFeeds.map((cropFeed) => {
    const own = watered.get(cropFeed.crop.id) ?? [];
    const isOn = switches[cropFeed.crop.id] ?? feedsAlways(cropFeed);
    return { ...cropFeed, isOn, pours: own, waterMl: sum(own.map((pour) => pour.waterMl)) };
  });
  const fed = crops.flatMap(({ isOn, pours: own, doses }) =>
    isOn ? own.map((pour) => ({ ...pour, doses })) : [],
  );
  const feedings: PlantFeed[] = fed.flatMap(({ plant, waterMl, doses }) =>
    doses.map(({ dosePerL, ...dose }) => ({
      ...dose,
      plantId: plant.id,
      amount: amountFor(dosePerL, waterMl),
    })),
  );
  const tooMuch = feedings.find(({ amount }) => amount > LIMITS.nutrientAmount);
  return {
    crops,
    feedings,
    note: fed.length > 0 ? `With feed for ${count(fed.length, 'plant')}.` : whyUnfed(crops),
    error:
      tooMuch && `That is too much ${tooMuch.product} for one plant. Check its dose and the water.`,
  };
}
