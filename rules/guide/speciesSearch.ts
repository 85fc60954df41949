import MiniSearch, { type SearchResult } from 'minisearch';
import { fold } from '@/rules/input/search';
import type { GuideSpecies, SpeciesMatch } from '@/types/guide';
import { isFiller, queryFor, typedWords, vocabularyOf, wordsOf } from './searchWords';

const WEIGHTS = { title: 1.5, name: 1, genus: 0.9, group: 0.4 };
/** A plant that only shares a word with what was typed needs this part of the best score. */
const LEAST_SHARE = 0.25;
/** So that "berry" finds the strawberry. */
const ENDINGS = /\B(berry|currant|melon|mint|grass|lily)\b/g;

const weighted = (weight: number) => (text: string) => ({ text, weight, words: wordsOf(text) });

function entryOf(species: GuideSpecies) {
  const { commonName, scientificName, otherNames, group } = species;
  const names = [
    // "Eggplant (aubergine)" is two names.
    ...commonName.split(' (').map(weighted(WEIGHTS.title)),
    ...[scientificName, ...otherNames].map(weighted(WEIGHTS.name)),
    ...scientificName.split(' ', 1).map(weighted(WEIGHTS.genus)),
    ...[group, ...(commonName.match(ENDINGS) ?? [])].map(weighted(WEIGHTS.group)),
  ];
  return { species, names, words: [...new Set(names.flatMap(({ words }) => words))] };
}

/** The library scores a plant's words as one heap. A name that was typed whole counts for more. */
function rate({ species, names }: ReturnType<typeof entryOf>, hit: SearchResult) {
  const best = names
    .map(({ text, weight, words }) => {
      const found = words.filter((word) => hit.terms.includes(word));
      return { text, found, fit: (weight * found.length ** 2) / words.length };
    })
    .reduce((a, b) => (b.fit > a.fit ? b : a));
  const shown = fold(`${species.commonName} ${species.scientificName}`);
  return {
    species,
    matchedName: best.found.every((word) => shown.includes(word)) ? undefined : best.text,
    answered: hit.queryTerms,
    isNamed: best.fit >= WEIGHTS.genus,
    // One typed word counts once, however many of the plant's words start with it.
    score: hit.score * best.fit * Math.min(1, hit.queryTerms.length / hit.terms.length),
  };
}

/** Finds plants by any of their names or their group, through extra words and typos. */
export function createSpeciesSearch(guide: readonly GuideSpecies[]) {
  const entries = guide.map(entryOf);
  const known = vocabularyOf(entries.flatMap(({ words }) => words));
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    // With b at 0, having many names costs a plant nothing.
    searchOptions: { bm25: { k: 1.2, b: 0, d: 0 } },
  });
  index.addAll(entries.map(({ words }, id) => ({ id, text: words.join(' ') })));

  return (query: string): SpeciesMatch[] => {
    const words = typedWords(query, known);
    const rated = index
      .search(queryFor(words, known))
      .filter((hit) => words.every(isFiller) || !hit.queryTerms.every(isFiller))
      .map((hit) => rate(entries[hit.id]!, hit))
      .sort((a, b) => b.score - a.score);
    const hasAll = (answered: string[]) =>
      answered.includes(words.join('')) || words.every((word) => answered.includes(word));
    return rated.filter(
      ({ score, answered, isNamed }) =>
        isNamed || hasAll(answered) || score >= rated[0]!.score * LEAST_SHARE,
    );
  };
}
