import { useCropPlan } from '@/hooks/useCropPlan';
import { useSpring } from '@/hooks/useSpring';
import { useUndoable } from '@/hooks/useUndoable';
import { findSpecies } from '@/redux/selectors/guide';
import { repeatEachYear } from '@/redux/thunks/cropPlans';
import { growthStartText, likelyGrowthStarts } from '@/rules/crops/growthStart';
import { weekSpan } from '@/rules/plans/dosing';
import type { Crop } from '@/types/records';
import { ask } from '@/utils/dialog';

/** Makes a perennial of a crop. Its day of growth is asked for where doses depend on it. */
export function useRepeatEachYear(crop: Crop) {
  const undoable = useUndoable();
  const spring = useSpring();
  const { plan, rows } = useCropPlan(crop);

  return async () => {
    if (!plan || !weekSpan(rows)) {
      return undoable(repeatEachYear(crop.id, spring), `${crop.name} is a perennial`);
    }
    const growth = findSpecies(plan.sourceSpeciesKey)?.growth ?? null;
    const choice = await ask({
      title: 'When does growth start?',
      message: `Week 1 of ${plan.name} begins on that day of every year.`,
      choices: likelyGrowthStarts(growth, spring, crop.startDate).map((day) => ({
        day,
        label: growthStartText(day),
      })),
    });
    if (!choice) return;
    await undoable(
      repeatEachYear(crop.id, choice.day),
      `The plan repeats from every ${choice.label}`,
    );
  };
}
