import type { DoseRow } from './records';

export interface GuideSpecies {
  key: string;
  commonName: string;
  scientificName: string;
  wikipediaTitle: string;
  soilText: string;
  deficiencies: { nutrient: string; symptom: string; remedy: string }[];
  standardPlan: DoseRow[];
}
