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
export const number = (value: unknown) => typeof value === 'number';
export const flag = (value: unknown) => typeof value === 'boolean';
export const textOrNull = (value: unknown) => value === null || typeof value === 'string';
export const numberOrNull = (value: unknown) => value === null || typeof value === 'number';

export const day = (value: unknown): value is string =>
  text(value) && /^\d{4}-\d\d-\d\d$/.test(value) && !Number.isNaN(Date.parse(value));

/** A day of the year, as MM-DD. */
export const monthDay = (value: unknown): value is string => text(value) && day(`2001-${value}`);

export const orNull =
  <Value>(check: Guard<Value>) =>
  (value: unknown): value is Value | null =>
    value === null || check(value);

/** A field that stored records may lack, so that adding it needs no migration. */
export const optional = <Value>(check: Guard<Value>, byDefault: NoInfer<Value>) =>
  Object.assign((value: unknown): value is Value => check(value), { byDefault });

export const defaultsOf = (shape: Shape) =>
  Object.fromEntries(
    Object.entries(shape).flatMap(([field, check]) =>
      'byDefault' in check ? [[field, check.byDefault]] : [],
    ),
  );

export const oneOf =
  <const Choice>(...choices: Choice[]) =>
  (value: unknown): value is Choice =>
    choices.includes(value as Choice);

/** Checks field by field in plain loops, since it runs on every stored record at each start. */
export function keepWellFormed(shape: Shape, candidates: unknown[]): unknown[] {
  if (candidates.includes(null)) candidates = candidates.filter((record) => record !== null);
  let records = candidates as Record<string, unknown>[];
  for (const [field, value] of Object.entries(defaultsOf(shape))) {
    records = records.map((record) =>
      record[field] === undefined ? { ...record, [field]: value } : record,
    );
  }
  for (const [field, check] of Object.entries(shape)) {
    const count = records.length;
    let passed = 0;
    while (passed < count && check(records[passed]![field])) passed++;
    if (passed < count) records = records.filter((record) => check(record[field]));
  }
  return records;
}
