import { allSpecies, findSpecies } from '@/db/guide';
import { createSearch, type Search } from '@/rules/input/search';
import type { GuideSpecies } from '@/types/guide';

let search: Search<GuideSpecies> | undefined;

export { findSpecies };

/** With no query, the `preferred` species come first. */
export function searchGuide(query: string, preferred: readonly (string | null)[] = []) {
  search ??= createSearch(allSpecies(), (species) => [species.commonName, species.scientificName]);
  const rank = ({ key }: GuideSpecies) => (preferred.includes(key) ? 0 : 1);
  return query.trim() ? search(query) : [...allSpecies()].sort((a, b) => rank(a) - rank(b));
}
