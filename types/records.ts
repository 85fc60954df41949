import { day, flag, number, numberOrNull, oneOf, text, textOrNull, type Infer } from './shape';

const doseUnit = oneOf('ml', 'g');

/** Every stored record. Instants are milliseconds since 1970; days are YYYY-MM-DD. */
export const shapes = {
  locations: { id: text, name: text, createdAt: number },
  crops: {
    id: text,
    name: text,
    locationId: text,
    startDate: day,
    planId: textOrNull,
    archived: flag,
    createdAt: number,
  },
  phases: { id: text, cropId: text, order: number, name: text, durationDays: number },
  plants: {
    id: text,
    cropId: text,
    name: text,
    speciesKey: textOrNull,
    dryThresholdG: numberOrNull,
    createdAt: number,
  },
  waterings: {
    id: text,
    plantId: text,
    at: number,
    weightBeforeG: numberOrNull,
    waterMl: numberOrNull,
    weightAfterG: numberOrNull,
    // The plant's threshold when this was logged, so that repotting does not rewrite history.
    thresholdG: numberOrNull,
    note: text,
  },
  feedings: {
    id: text,
    plantId: text,
    at: number,
    productId: text,
    amount: number,
    unit: doseUnit,
  },
  products: { id: text, name: text, kind: oneOf('fertilizer', 'nutrient', 'additive') },
  plans: {
    id: text,
    name: text,
    source: oneOf('custom', 'standard'),
    sourceSpeciesKey: textOrNull,
  },
  planRows: {
    id: text,
    planId: text,
    order: number,
    product: text,
    phaseName: textOrNull,
    weekFrom: number,
    weekTo: number,
    dosePerL: number,
    unit: doseUnit,
  },
  photos: { id: text, plantId: text, uri: text, takenAt: number },
  // Photo files that no record needs. The id is the file's uri.
  looseFiles: { id: text },
  settings: {
    id: text,
    units: oneOf('metric', 'imperial'),
    noticeSeen: flag,
    cameraPlantId: textOrNull,
  },
};

export type Collection = keyof typeof shapes;
export type RecordOf<C extends Collection> = Infer<(typeof shapes)[C]>;

export type Location = RecordOf<'locations'>;
export type Crop = RecordOf<'crops'>;
export type Phase = RecordOf<'phases'>;
export type Plant = RecordOf<'plants'>;
export type WateringEvent = RecordOf<'waterings'>;
export type NutrientEvent = RecordOf<'feedings'>;
export type Product = RecordOf<'products'>;
export type FertPlan = RecordOf<'plans'>;
export type PlanRow = RecordOf<'planRows'>;
export type Photo = RecordOf<'photos'>;
export type Settings = RecordOf<'settings'>;

export type Units = Settings['units'];
export type DoseUnit = PlanRow['unit'];

/** What a plan row says, without its place in a stored plan. */
export type DoseRow = Omit<PlanRow, 'id' | 'planId' | 'order'>;
