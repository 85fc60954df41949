import MiniSearch, { type SearchResult } from 'minisearch';
import { fold } from '@/rules/input/search';
import type { GuideSpecies, SpeciesFound } from '@/types/guide';
import { createExactSearch } from './exactMatch';
import { isFiller, queryFor, typedWords, vocabularyOf, wordsOf } from './searchWords';
import { titlesOf } from './speciesNames';

const LONGEST_LABEL = 100;
const WEIGHTS = { title: 1.5, name: 1, genus: 0.9, group: 0.4 };
/** A plant that only shares a word with what was typed needs this part of the best score. */
const LEAST_SHARE = 0.25;
/** So that "berry" finds the strawberry. */
const ENDINGS = /\B(berry|currant|melon|mint|grass|lily)\b/g;

const weighted = (weight: number) => (text: string) => ({ text, weight, words: wordsOf(text) });

function entryOf(species: GuideSpecies) {
  const { commonName, scientificName, otherNames, group } = species;
  const fullNames = [
    ...titlesOf(species).map(weighted(WEIGHTS.title)),
    ...[scientificName, ...otherNames].map(weighted(WEIGHTS.name)),
  ];
  const latin = wordsOf(scientificName);
  const names = [
    ...fullNames,
    ...scientificName.split(' ', 1).map(weighted(WEIGHTS.genus)),
    ...[group, ...(commonName.match(ENDINGS) ?? [])].map(weighted(WEIGHTS.group)),
  ];
  const words = [...new Set(names.flatMap((name) => name.words))];
  return { species, names, fullNames, latin, words };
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

  const findExact = createExactSearch(entries, known);
  const genera = new Set(entries.map(({ latin }) => latin[0]));

  return (query: string): SpeciesFound => {
    const label = query.slice(0, LONGEST_LABEL);
    const words = typedWords(label, known);
    const exact = findExact(label);
    const rated = index
      .search(queryFor(words, known))
      .filter((hit) => words.every(isFiller) || !hit.queryTerms.every(isFiller))
      .map((hit) => rate(entries[hit.id]!, hit))
      .sort((a, b) => b.score - a.score);
    const hasAll = (answered: string[]) =>
      answered.includes(words.join('')) || words.every((word) => answered.includes(word));
    const likely = rated.filter(
      ({ score, answered, isNamed }) =>
        isNamed || hasAll(answered) || score >= rated[0]!.score * LEAST_SHARE,
    );
    // A genus outweighs the words of its cultivar.
    const rank = ({ species, answered }: (typeof rated)[number]) =>
      exact.has(species) ? 0 : genera.has(words[0]) && answered.includes(words[0]!) ? 1 : 2;
    const unlisted = [...exact].filter((one) => !likely.some(({ species }) => species === one));
    return {
      found: [
        ...unlisted.map((species) => ({ species })),
        ...likely
          .sort((a, b) => rank(a) - rank(b))
          .map((match) => ({ ...match, isOther: exact.size > 0 && !exact.has(match.species) })),
      ],
      isGuess: exact.size === 0,
    };
  };
}
