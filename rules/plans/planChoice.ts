import { growthStartFor } from '@/rules/crops/growthStart';
import type { GuideSpecies } from '@/types/guide';
import type { Bottle } from './ownFeed';

/** A species' standard plan, as the grower set it up in the preview. */
export interface StandardChoice extends GuideSpecies {
  ownFeed: Bottle | null;
  /** The day on which a perennial's plan starts each year. */
  growthStart: string | null;
  /** The grower's spring, if that day moves it. */
  spring?: string;
}

/** A standard plan is copied only when the crop is saved. */
export type PlanChoice = { planId: string | null; standard?: StandardChoice };

/** The grower's spring, if picking this day moves it. Half a year back is also half a year on. */
export const movedSpring = (
  growth: GuideSpecies['growth'],
  growthStart: string | null,
  spring: string,
) =>
  growthStart && growthStart !== growthStartFor(growth, spring)
    ? growthStartFor(growth, growthStart)
    : undefined;
