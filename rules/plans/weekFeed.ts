// Feed that goes in with a watering: each plant gets its crop's doses in its own water.
import type { Crop, FertPlan, Plant } from '@/types/records';
import { groupBy, sum } from '@/utils/lists';
import { count, textList } from '@/utils/wording';
import type { Dose } from './dosing';
import { feedFor, tooMuchText } from './feed';
import type { PlantFeed } from './feedDue';

export interface Pour {
  plant: Plant;
  waterMl: number | null;
}

export interface CropFeed {
  crop: Crop;
  plan: FertPlan;
  doses: readonly Dose[];
  /** Those of its plants that the form holds. */
  plants: readonly PlantFeed[];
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

/** A weekly plan gives each plant only what is due. If none is due anything, all get all of it. */
export const dosesFor = (cropFeed: CropFeed, { due }: PlantFeed) =>
  feedsAlways(cropFeed) || !cropFeed.isDue ? cropFeed.doses : due;

export const isSecondFeed = (cropFeed: CropFeed) => !cropFeed.isDue && !feedsAlways(cropFeed);

function switchedCrop<Fed extends CropFeed>(
  cropFeed: Fed,
  waters: ReadonlyMap<string, number | null>,
  isOn = feedsAlways(cropFeed),
) {
  const pours = cropFeed.plants.flatMap((fed) => {
    const waterMl = waters.get(fed.plant.id);
    return waterMl ? { plant: fed.plant, waterMl, doses: dosesFor(cropFeed, fed) } : [];
  });
  const isAsked = (dose: Dose) =>
    cropFeed.plants.some((fed) => dosesFor(cropFeed, fed).includes(dose));
  return {
    ...cropFeed,
    isOn,
    isWatered: pours.length > 0,
    isSecondFeed: isOn && isSecondFeed(cropFeed),
    asked: cropFeed.doses.filter(isAsked),
    fed: isOn ? pours.filter(({ doses }) => doses.length > 0) : [],
    leftOut: isOn ? pours.flatMap(({ plant, doses }) => (doses.length > 0 ? [] : plant)) : [],
  };
}

type SwitchedCrop = ReturnType<typeof switchedCrop<CropFeed>>;

function noteOn(crops: readonly SwitchedCrop[]) {
  const fed = crops.filter((crop) => crop.fed.length > 0);
  if (fed.length > 0) {
    const feed = fed.every((crop) => crop.isSecondFeed) ? 'a second feed' : 'feed';
    return `With ${feed} for ${count(sum(fed.map((crop) => crop.fed.length)), 'plant')}.`;
  }
  if (crops.some(({ leftOut }) => leftOut.length > 0)) return 'No feed is due for these plants.';
  if (crops.some(({ isDue, isWatered }) => isDue && isWatered))
    return 'Feed is due, but switched off.';
  return crops.some(({ isOn }) => isOn) ? 'Feed is logged only with water.' : undefined;
}

/** Plants with the same doses share a can. It names a crop for all of its watered plants. */
export function cansFor(crops: readonly SwitchedCrop[]) {
  const pours = crops.flatMap((crop) => crop.fed.map((pour) => ({ ...pour, crop })));
  return [...groupBy(pours, ({ doses }) => JSON.stringify(doses))].map(([key, sharing]) => {
    const names = [...groupBy(sharing, ({ crop }) => crop)].flatMap(
      ([{ crop, fed, leftOut }, own]) =>
        own.length === fed.length + leftOut.length ? crop.name : own.map(({ plant }) => plant.name),
    );
    const { crop, doses } = sharing[0]!;
    const waterMl = sum(sharing.map((pour) => pour.waterMl));
    return { key, names: textList(names), plan: crop.plan, doses, waterMl };
  });
}

export function weekFeed<Fed extends CropFeed>(
  cropFeeds: readonly Fed[],
  pours: readonly Pour[],
  switches: FeedSwitches,
) {
  const waters = new Map(pours.map(({ plant, waterMl }) => [plant.id, waterMl]));
  const crops = cropFeeds.map((one) => switchedCrop(one, waters, switches[one.crop.id]));
  const feeds = new Map(
    crops.flatMap(({ fed }) =>
      fed.map(({ plant, doses, waterMl }) => [plant.id, feedFor(doses, waterMl)] as const),
    ),
  );
  return { crops, feeds, note: noteOn(crops), error: tooMuchText([...feeds.values()].flat()) };
}
