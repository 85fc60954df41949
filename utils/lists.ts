/** One shared empty list, so that memoised results stay equal. */
export const NONE: readonly never[] = [];

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sum = (numbers: readonly number[]) => numbers.reduce((total, n) => total + n, 0);

export const patchById = <Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  patch: Partial<Item>,
) => items.map((item) => (item.id === id ? { ...item, ...patch } : item));

export const withoutId = <Item extends { id: string }>(items: readonly Item[], id: string) =>
  items.filter((item) => item.id !== id);
