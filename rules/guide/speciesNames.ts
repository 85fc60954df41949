import { fold } from '@/rules/input/search';
import type { GuideSpecies } from '@/types/guide';

/** "Eggplant (aubergine)" is two titles. */
export const titlesOf = ({ commonName }: GuideSpecies) => commonName.replace(')', '').split(' (');

/**
 * Gives the one plant that has just this name. An other name that is part of a second plant's,
 * as "Lily" is of "Peace lily", names a kind and no species.
 */
export function createNameLookup(guide: readonly GuideSpecies[]) {
  const entries = guide.map((species) => {
    const own = [species.commonName, ...titlesOf(species), species.scientificName].map(fold);
    return { species, own, all: [...own, ...species.otherNames.map(fold)] };
  });
  return (typed: string) => {
    const name = fold(typed);
    const [named, another] = entries.filter(({ all }) => all.includes(name));
    if (!named || another) return undefined;
    const holdsName = ({ all }: typeof named) =>
      all.some((one) => ` ${one} `.includes(` ${name} `));
    const isKind = !named.own.includes(name) && entries.filter(holdsName).length > 1;
    return isKind ? undefined : named.species;
  };
}
