import { WEEKS } from './calendarLimits';

type Guard<Value> = (value: unknown) => value is Value;

/** A record's fields, each with its check. It is the one source of the record's type too. */
export type Shape = Record<string, Guard<unknown>>;

export type Infer<S extends Shape> = {
  readonly [Field in keyof S]: S[Field] extends Guard<infer Value> ? Value : never;
};

type Defaulted<S extends Shape> = {
  [Field in keyof S]: S[Field] extends { byDefault: unknown } ? Field : never;
}[keyof S];

/** A record that may leave out the fields that have a default. */
export type InferNew<S extends Shape> = Omit<Infer<S>, Defaulted<S>> & Partial<Infer<S>>;

export const text = (value: unknown) => typeof value === 'string';
export const flag = (value: unknown) => typeof value === 'boolean';
export const textOrNull = (value: unknown) => value === null || typeof value === 'string';

export const orNull =
  <Value>(check: Guard<Value>) =>
  (value: unknown): value is Value | null =>
    value === null || check(value);

export const oneOf =
  <const Choice>(...choices: Choice[]) =>
  (value: unknown): value is Choice =>
    choices.includes(value as Choice);

export const number = (value: unknown): value is number => Number.isFinite(value);

/** From 1 up. Screens walk through days and weeks one by one, so each count needs an end. */
export const countUpTo =
  (most: number) =>
  (value: unknown): value is number =>
    typeof value === 'number' && value >= 1 && value <= most && value % 1 === 0;

export const week = countUpTo(WEEKS);

const upTo =
  (most: number) =>
  (value: unknown): value is number =>
    typeof value === 'number' && value >= 0 && value <= most;

/** More grams or millilitres than any form takes. */
const MOST_AMOUNT = 1e7;
export const amount = upTo(MOST_AMOUNT);
export const amountOrNull = orNull(amount);

export const instant = upTo(Date.UTC(2201, 0));

/** YYYY-MM-DD. `Date.parse` is no judge: Hermes takes a 13th month, and V8 31 February. */
export function day(value: unknown): value is string {
  if (!text(value) || !/^\d{4}-\d\d-\d\d$/.test(value)) return false;
  const [year, month, date] = value.split('-').map(Number);
  const midnight = Date.UTC(year!, month! - 1, date);
  return instant(midnight) && new Date(midnight).toISOString().startsWith(value);
}

/** A day that every year has, as MM-DD. */
export const monthDay = (value: unknown): value is string => text(value) && day(`2001-${value}`);

/** HH:MM. */
export const isTime = (value: unknown): value is string =>
  text(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** A field that stored records may lack, so that adding it needs no migration. */
export const optional = <Value>(check: Guard<Value>, byDefault: NoInfer<Value>) =>
  Object.assign((value: unknown): value is Value => check(value), { byDefault });

/** For a rare field of a common record: left out, it costs no space and no copying at a start. */
export const seldom = <Value>(check: Guard<Value>) =>
  optional((value): value is Value | undefined => value === undefined || check(value), undefined);

export const defaultsOf = (shape: Shape) =>
  Object.fromEntries(
    Object.entries(shape).flatMap(([field, check]) =>
      'byDefault' in check ? [[field, check.byDefault]] : [],
    ),
  );

/**
 * The candidates that fit the shape, with defaults for the fields that they lack. It goes field by
 * field in plain loops, since it runs on every stored record at each start.
 */
export function keepWellFormed(shape: Shape, candidates: readonly unknown[]): readonly unknown[] {
  if (candidates.includes(null)) candidates = candidates.filter((record) => record !== null);
  let records = candidates as Record<string, unknown>[];
  for (const field in shape) {
    const check = shape[field]!;
    let index = records.length;
    while (--index >= 0) if (!check(records[index]![field])) break;
    if (index >= 0) records = mendField(records, field, check);
  }
  return records;
}

function mendField(records: Record<string, unknown>[], field: string, check: Guard<unknown>) {
  const { byDefault } = check as { byDefault?: unknown };
  return records
    .map((record) => (record[field] === undefined ? { ...record, [field]: byDefault } : record))
    .filter((record) => check(record[field]));
}
