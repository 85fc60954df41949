import { PHASE_DAYS } from './calendarLimits';
import { fedProducts, planShapes } from './planRecords';
import {
  amountOrNull,
  countUpTo,
  day,
  defaultsOf,
  flag,
  instant,
  isTime,
  monthDay,
  number,
  oneOf,
  optional,
  orNull,
  seldom,
  text,
  textOrNull,
  type Infer,
  type InferNew,
} from './shape';

const days = countUpTo(PHASE_DAYS);
const rhythm = (value: unknown): value is number | 'never' | null =>
  value === null || value === 'never' || days(value);

/** Every stored record. Instants are milliseconds since 1970; days are YYYY-MM-DD. */
export const shapes = {
  locations: { id: text, name: text, createdAt: instant },
  crops: {
    id: text,
    name: text,
    locationId: text,
    startDate: day,
    planId: textOrNull,
    archived: flag,
    // Set on a perennial: its plan starts anew on this day of each year.
    growthStart: optional(orNull(monthDay), null),
    createdAt: instant,
  },
  phases: {
    id: text,
    cropId: text,
    order: number,
    name: text,
    durationDays: days,
    // Its length before it was cut short or drawn out, which it gets back if it starts again.
    ownDays: optional(orNull(days), null),
  },
  plants: {
    id: text,
    cropId: text,
    name: text,
    speciesKey: textOrNull,
    // Of the present pot.
    dryThresholdG: amountOrNull,
    // Days between checks. Null follows the waterings.
    rhythm: optional(rhythm, null),
    stillMoistAt: optional(orNull(instant), null),
    archived: optional(flag, false),
    // Null for one that was archived before this was kept.
    archivedAt: optional(orNull(instant), null),
    createdAt: instant,
  },
  // A pot that its plant has left. An entry at `until` is already in the next one.
  pastPots: {
    id: text,
    plantId: text,
    until: instant,
    dryThresholdG: amountOrNull,
    // The entry that the repot was logged with.
    entryId: optional(textOrNull, null),
  },
  waterings: {
    id: text,
    plantId: text,
    at: instant,
    weightBeforeG: amountOrNull,
    waterMl: amountOrNull,
    weightAfterG: amountOrNull,
    // The grower's answer: Flush, or It stayed in.
    isFlush: seldom(flag),
    note: text,
  },
  feedings: {
    id: text,
    plantId: text,
    at: instant,
    products: fedProducts,
    // The water that they went in, where it is known.
    waterMl: optional(amountOrNull, null),
    // The watering that it went in with, whose plant, time and water it then has.
    wateringId: optional(textOrNull, null),
  },
  ...planShapes,
  photos: { id: text, plantId: text, uri: text, takenAt: instant },
  // Photo files that no record needs. The id is the file's uri.
  looseFiles: { id: text },
  settings: {
    id: text,
    units: optional(oneOf('metric', 'imperial'), 'metric'),
    noticeSeen: optional(flag, false),
    cameraPlantId: optional(textOrNull, null),
    sortOrder: optional(oneOf('oldest', 'newest'), 'oldest'),
    lastCopyAt: optional(orNull(instant), null),
    // Remembered for the next mix and the next standard plan.
    canMl: optional(amountOrNull, null),
    // Null follows the plan.
    canIn: optional(orNull(oneOf('litres', 'gallons')), null),
    ownFeedId: optional(textOrNull, null),
    // The grower's day for new growth. Null follows the device's region.
    spring: optional(orNull(monthDay), null),
    // Null until the grower has answered the offer, or used the switch.
    wantsReminder: optional(orNull(flag), null),
    reminderTime: optional(isTime, '08:00'),
  },
};

export type Collection = keyof typeof shapes;
export type RecordOf<C extends Collection> = Infer<(typeof shapes)[C]>;
export type NewRecord<C extends Collection> = InferNew<(typeof shapes)[C]>;

const defaults = new Map(Object.entries(shapes).map(([name, shape]) => [name, defaultsOf(shape)]));

export const newRecord = <C extends Collection>(collection: C, fields: NewRecord<C>) =>
  ({ ...defaults.get(collection), ...fields }) as RecordOf<C>;

export type Location = RecordOf<'locations'>;
export type Crop = RecordOf<'crops'>;
export type Phase = RecordOf<'phases'>;
export type Plant = RecordOf<'plants'>;
export type PastPot = RecordOf<'pastPots'>;
export type WateringEvent = RecordOf<'waterings'>;
export type Feeding = RecordOf<'feedings'>;
export type Product = RecordOf<'products'>;
export type FertPlan = RecordOf<'plans'>;
export type PlanRow = RecordOf<'planRows'>;
export type Photo = RecordOf<'photos'>;
export type Settings = RecordOf<'settings'>;

export type Units = Settings['units'];
export type DoseUnit = PlanRow['unit'];

/** What a plan row says, without its place in a stored plan. */
export type DoseRow = Omit<PlanRow, 'id' | 'planId' | 'order' | 'standsFor'> &
  Partial<Pick<PlanRow, 'standsFor'>>;
