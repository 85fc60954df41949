import type { GuideSpecies } from '@/types/guide';

/** A standard plan is copied only when the crop is saved. */
export type PlanChoice = { planId: string | null; standard?: GuideSpecies };
