/** What was read from a field, or the message that goes under it. */
export type Checked<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

type Values<Fields extends Record<string, Checked<unknown>>> = {
  [Name in keyof Fields]: Exclude<Fields[Name]['value'], undefined>;
};

/** Every field's value, or undefined while any field has an error. */
export function valuesOf<Fields extends Record<string, Checked<unknown>>>(fields: Fields) {
  const entries = Object.entries(fields);
  if (entries.some(([, field]) => field.error !== undefined)) return undefined;
  return Object.fromEntries(entries.map(([name, field]) => [name, field.value])) as Values<Fields>;
}

export const allPresent = <Value>(values: (Value | undefined)[]) =>
  values.includes(undefined) ? undefined : (values as Value[]);

/** Why a long form cannot be saved, and where in it that is. */
export interface Fault {
  rowId: string;
  field: string;
  text: string;
}

/** The first error among a row's fields, under the row's name. */
export function faultIn(fields: Record<string, Checked<unknown>>, rowId: string, name: string) {
  const [field, checked] = Object.entries(fields).find(([, { error }]) => error) ?? [];
  return field ? ({ rowId, field, text: `${name}: ${checked!.error}` } satisfies Fault) : undefined;
}
