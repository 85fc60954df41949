import type { DoseRow } from './records';

export interface GuideSpecies {
  key: string;
  commonName: string;
  scientificName: string;
  wikipediaTitle: string;
  soilText: string;
  /** How dry to let the pot get. */
  dryText: string;
  deficiencies: { nutrient: string; symptom: string; remedy: string }[];
  /** The season whose new growth is the plan's week 1. Null counts from sowing or planting. */
  growth: 'spring' | 'autumn' | null;
  standardPlan: DoseRow[];
}
