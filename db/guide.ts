import type { GuideSpecies } from '@/types/guide';

/** Required on first use, so that the guide is not parsed before the first screen shows. */
export const allSpecies = (): readonly GuideSpecies[] => require('@/assets/guide/species.json');

export const findSpecies = (key: string | null | undefined) =>
  key ? allSpecies().find((species) => species.key === key) : undefined;
