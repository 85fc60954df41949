import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { allSpecies, findSpecies, wikipediaUrl } from '@/db/guide';
import { createSearch, type Search } from '@/rules/search';
import type { GuideSpecies } from '@/types/records';
import { Refusal } from '@/utils/refusal';

let search: Search<GuideSpecies> | undefined;

export { findSpecies };

/** With no query, the `preferred` species come first. */
export function searchGuide(query: string, preferred: readonly (string | null)[] = []) {
  search ??= createSearch(allSpecies(), (species) => [species.commonName, species.scientificName]);
  const rank = ({ key }: GuideSpecies) => (preferred.includes(key) ? 0 : 1);
  return query.trim() ? search(query) : [...allSpecies()].sort((a, b) => rank(a) - rank(b));
}

export async function openWikipedia(species: GuideSpecies) {
  try {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    if (!isConnected || isInternetReachable === false) throw new Error('The device is offline.');
    await openBrowserAsync(wikipediaUrl(species));
  } catch (cause) {
    throw new Refusal('Needs connection', { cause });
  }
}
