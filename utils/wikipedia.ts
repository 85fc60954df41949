import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import type { GuideSpecies } from '@/types/guide';
import { Refusal } from './refusal';

const wikipediaUrl = ({ wikipediaTitle }: GuideSpecies) =>
  `https://en.wikipedia.org/wiki/${encodeURIComponent(wikipediaTitle)}`;

export async function openWikipedia(species: GuideSpecies) {
  try {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    if (!isConnected || isInternetReachable === false) throw new Error('The device is offline.');
    await openBrowserAsync(wikipediaUrl(species));
  } catch (cause) {
    throw new Refusal('Needs connection', { cause });
  }
}
