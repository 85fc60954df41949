import { weakMapMemoize } from '@reduxjs/toolkit';
import { allSpecies, findSpecies, firstCheckDays } from '@/db/guide';
import { createNameLookup } from '@/rules/guide/speciesNames';
import type * as SpeciesSearch from '@/rules/guide/speciesSearch';
import { createSearch } from '@/rules/input/search';
import type { GuideSpecies, SpeciesFound } from '@/types/guide';

export { findSpecies, firstCheckDays };

/** Fewer letters start some name of most plants, so they only narrow the titles. */
const SHORTEST_NAME = 3;

const loadTitleSearch = weakMapMemoize(() =>
  createSearch(allSpecies(), ({ commonName }) => [commonName]),
);

export const loadNameSearch = weakMapMemoize(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps it out of start-up
  const { createSpeciesSearch }: typeof SpeciesSearch = require('@/rules/guide/speciesSearch');
  return createSpeciesSearch(allSpecies());
});

const loadNameLookup = weakMapMemoize(() => createNameLookup(allSpecies()));

export const speciesNamed = (name: string) => (name ? loadNameLookup()(name) : undefined);

/** With no query, the `preferred` species come first. */
export function searchGuide(
  query: string,
  preferred: readonly (string | null)[] = [],
): SpeciesFound {
  const typed = query.trim();
  if (typed.length >= SHORTEST_NAME) return loadNameSearch()(typed);
  const first = new Set(preferred);
  const rank = ({ key }: GuideSpecies) => (first.has(key) ? 0 : 1);
  const found = typed
    ? loadTitleSearch()(typed)
    : [...allSpecies()].sort((a, b) => rank(a) - rank(b));
  return { found: found.map((species) => ({ species })), isGuess: false };
}
