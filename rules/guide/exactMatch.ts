// People look up poisons here, so a match is exact only where it cannot be another plant's name.
// That rules out a cultivar with no quotes: "Cherry Stella" has the shape of "Cherry laurel".
import SearchableMap from 'minisearch/SearchableMap';
import type { GuideSpecies } from '@/types/guide';
import { typedWords, wordsOf, type Vocabulary } from './searchWords';

const UNIT = /["”″]|(cm|in|inch|inches|ft|l|ltr|lit(re|er)s?|qt|gal|gallons?)\b\.?/.source;
const POT = /((grower|nursery|hanging) )?(pot|basket)\b/.source;
// With no size, only at the end: "Pot marigold" is a name.
const POT_SIZE = new RegExp(
  `(\\bin (an? )?)?\\b([a-z]?\\d[\\d.,/]*[ -]?(${UNIT})? ?(${POT})?|${POT}\\W*$)`,
  'gi',
);
const CULTIVAR = /(^|[\s(])(['"‘’‚“”„«].*?['"‘’“”»](?![a-z])|cv\b.*)/gi;
const SOLD_AS = ['plant', 'seed', 'seedling', 'cutting', 'bulb'];

const typosIn = (name: string) => (name.length < 5 ? 0 : name.length < 16 ? 1 : 2);

interface Entry {
  species: GuideSpecies;
  fullNames: { words: string[] }[];
  latin: string[];
  /** Of all its names. */
  words: string[];
}

/** Finds the plants that a label names in full, but for a cultivar, a pot size or a slight typo. */
export function createExactSearch(entries: readonly Entry[], known: Vocabulary) {
  // With no spaces, so that "egg plant" is the eggplant.
  const byName = new SearchableMap<GuideSpecies[]>();
  for (const { species, fullNames } of entries) {
    for (const words of [...fullNames.map((name) => name.words), wordsOf(species.group)]) {
      byName.fetch(words.join(''), () => []).push(species);
    }
  }

  /** A full Latin name and anything after it, or a name among other words of the same plant. */
  const holdingName = (typed: string[]) =>
    entries
      .filter(
        ({ fullNames, latin, words }) =>
          latin.every((word, place) => typed[place] === word) ||
          (typed.every((word) => words.includes(word)) &&
            fullNames.some((name) => name.words.every((word) => typed.includes(word)))),
      )
      .map(({ species }) => species);

  /** The first letter has to be right: tansy is no pansy. */
  function misspelt(words: string[]) {
    if (words.every((word) => known.has(word) || word.length < 4)) return [];
    const typed = words.join('');
    return [...byName.fuzzyGet(typed, typosIn(typed))].flatMap(([name, [plants]]) =>
      name[0] === typed[0] ? plants : [],
    );
  }

  const named = (words: string[]) => byName.get(words.join('')) ?? [];

  return (label: string) => {
    const unsized = label.replace(POT_SIZE, ' ');
    const readings = [unsized, unsized.replace(CULTIVAR, ' ')]
      .map((text) => typedWords(text, known))
      .flatMap((words) =>
        SOLD_AS.includes(words.at(-1)!) ? [words, words.slice(0, -1)] : [words],
      );
    for (const words of readings) {
      for (const find of [named, holdingName, misspelt]) {
        const found = find(words);
        if (found.length > 0) return new Set(found);
      }
    }
    return new Set<GuideSpecies>();
  };
}
