import firstCheckList from '@/assets/guide/first-checks.json';
import type { GuideSpecies } from '@/types/guide';

/** Required on first use, so that the guide is not parsed before the first screen shows. */
export const allSpecies = (): readonly GuideSpecies[] => require('@/assets/guide/species.json');

export const findSpecies = (key: string | null | undefined) =>
  key ? allSpecies().find((species) => species.key === key) : undefined;

const firstChecks = new Map(firstCheckList as [string, number][]);

/** The days between a species' waterings, which the overview needs without the rest of the guide. */
export const firstCheckDays = (key: string | null) => firstChecks.get(key ?? '');
