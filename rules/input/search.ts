/** Text as searches compare it: without case, accents or punctuation. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    // Hybrids are written with ×, which no keyboard has.
    .replace(/×/g, 'x')
    .replace(/[\s.,–-]+/g, ' ')
    .trim()
    .toLowerCase();

const withoutPlural = (word: string) => word.replace(/^(.{3,}?)(ies|es|s)$/, '$1');

/**
 * Finds items that hold every word, blind to case, accents and punctuation. An exact title comes
 * first, then titles that start with the query. If nothing is found, it tries the singular.
 */
export function createSearch<Item>(items: readonly Item[], textsOf: (item: Item) => string[]) {
  const index = items.map((item) => {
    const texts = textsOf(item).map(fold);
    return { item, title: texts[0] ?? '', text: texts.join(' ') };
  });
  function holding(words: string[]) {
    const phrase = words.join(' ');
    const rank = (title: string) => (title === phrase ? 0 : title.startsWith(phrase) ? 1 : 2);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((a, b) => rank(a.title) - rank(b.title))
      .map(({ item }) => item);
  }
  return (query: string): readonly Item[] => {
    const phrase = fold(query);
    if (phrase === '') return items;
    const words = phrase.split(' ');
    const found = holding(words);
    return found.length > 0 ? found : holding(words.map(withoutPlural));
  };
}
