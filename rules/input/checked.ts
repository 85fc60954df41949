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
