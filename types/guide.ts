import type { DoseRow } from './records';

export interface Poison {
  severity: 'deadly' | 'harmful' | 'mild';
  text: string;
}

export interface GuideSpecies {
  key: string;
  commonName: string;
  scientificName: string;
  /** Regional, shop and former scientific names, and close kinds that are grown the same way. */
  otherNames: string[];
  group: string;
  wikipediaTitle: string;
  soilText: string;
  /** How dry to let the pot get. */
  dryText: string;
  /** Null where the guide knows of no harm, which is not the same as safe. */
  poison: Poison | null;
  deficiencies: { nutrient: string; symptom: string; remedy: string }[];
  /** The season whose new growth is the plan's week 1. Null counts from sowing or planting. */
  growth: 'spring' | 'autumn' | null;
  standardPlan: DoseRow[];
}

export interface SpeciesMatch {
  species: GuideSpecies;
  /** The name or group that was searched for, where the plant's own two names don't show it. */
  matchedName?: string;
  /** It is listed under an exact match, and is not one. */
  isOther?: boolean;
}

export interface SpeciesFound {
  found: SpeciesMatch[];
  /** None of them has the name that was typed. */
  isGuess: boolean;
}
