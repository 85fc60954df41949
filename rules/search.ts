const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();

export type Search<Item> = (query: string) => readonly Item[];

/**
 * Finds items that hold every word, blind to case and accents. An exact title comes first, then
 * titles that start with the query. The query is only ever compared as text.
 */
export function createSearch<Item>(items: readonly Item[], textsOf: (item: Item) => string[]) {
  const index = items.map((item) => {
    const texts = textsOf(item).map(fold);
    return { item, title: texts[0] ?? '', text: texts.join(' ') };
  });
  return (query: string): readonly Item[] => {
    const phrase = fold(query).trim();
    if (phrase === '') return items;
    const words = phrase.split(/\s+/);
    const rank = (title: string) => (title === phrase ? 0 : title.startsWith(phrase) ? 1 : 2);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((a, b) => rank(a.title) - rank(b.title))
      .map(({ item }) => item);
  };
}
