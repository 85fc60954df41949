import type { Query } from 'minisearch';
import { fold } from '@/rules/input/search';

// Labels add these to any name, so they alone say nothing of the plant.
const FILLER = new Set(
  `plant tree bush vine leaf seed seedling root bulb pot basket patio the and common garden
  dwarf mini hardy trailing climbing red green white pink purple blue`.split(/\s+/),
);

const SHORT_NAMES = new Set(['zz', 'ti']);

export const isFiller = (word: string) =>
  word.length < 3 ? !SHORT_NAMES.has(word) : FILLER.has(word);

/** Drops sizes and codes, such as "17cm" and "F1", and a last s, so that "ears" is "ear". */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/([a-z]{2}[a-rt-z])s\b/g, '$1')
    .match(/\b[a-z]+\b/g) ?? [];

export function vocabularyOf(words: string[]) {
  const all = new Set(words);
  const text = ['', ...all].join(' ');
  return {
    has: (word: string) => all.has(word),
    hasStart: (start: string) => text.includes(` ${start}`),
  };
}

export type Vocabulary = ReturnType<typeof vocabularyOf>;

const placesIn = (word: string) => Array.from(word, (_, place) => place);

const swapped = (word: string, at: number) =>
  word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);

/** Undoes a plural, two swapped letters or a missing space, where that gives the guide's words. */
function asKnown(word: string, known: Vocabulary) {
  if (word.length < 4 || isFiller(word) || known.hasStart(word)) return [word];
  // What is left of "tomatoes", "berries" and "cacti".
  const forms = [
    word,
    word.replace(/([ohsx])e$/, '$1'),
    word.replace(/ie$/, 'y'),
    word.replace(/i$/, 'u'),
  ];
  const readings = [
    ...forms.map((form) => [form]),
    ...placesIn(word).map((at) => [swapped(word, at)]),
    ...forms.flatMap((form) => placesIn(form).map((at) => [form.slice(0, at), form.slice(at)])),
  ];
  return readings.find((words) => words.every((each) => known.has(each))) ?? [word];
}

export const typedWords = (label: string, known: Vocabulary) =>
  wordsOf(label).flatMap((word) => asKnown(word, known));

const typosIn = (word: string) => (word.length < 4 ? 0 : word.length < 7 ? 1 : 2);

/** A word that the guide has is taken as meant, so "pear" never finds the pea. */
export function queryFor(words: string[], known: Vocabulary): Query {
  const singles = words.map((word, place) => ({
    queries: [word],
    prefix: place === words.length - 1 || (word.length > 3 && !known.has(word)),
    fuzzy: known.has(word) ? 0 : typosIn(word),
    weights: { prefix: known.has(word) ? 0.2 : 0.8, fuzzy: 0.6 },
  }));
  // "egg plant" is the eggplant.
  const joined = words.slice(1).map((word, before) => words[before] + word);
  return { queries: [...singles, ...joined] };
}
