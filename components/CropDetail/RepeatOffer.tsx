import { Button } from '@/components/ui/Button';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSpring } from '@/hooks/useSpring';
import { useUndoable } from '@/hooks/useUndoable';
import { findSpecies } from '@/redux/selectors/guide';
import { repeatEachYear } from '@/redux/thunks/cropPlans';
import { growthStartText, likelyGrowthStarts } from '@/rules/crops/growthStart';
import type { Crop, FertPlan } from '@/types/records';
import { ask } from '@/utils/dialog';

/** Makes a perennial of a crop whose plan has run out. */
export function RepeatOffer({ crop, plan }: { crop: Crop; plan: FertPlan }) {
  const run = useSingleRun();
  const undoable = useUndoable();
  const spring = useSpring();

  async function offer() {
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
  }

  return <Button label="Repeat it each year" icon="repeat" onPress={() => run(offer)} />;
}
