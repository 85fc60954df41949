import { useSpring } from '@/hooks/useSpring';
import { useSelect } from '@/hooks/useStore';
import type { ChosenPlan } from '@/redux/selectors/chosenPlan';
import { findSpecies } from '@/redux/selectors/guide';
import { selectToday } from '@/redux/selectors/records';
import { growthStartText } from '@/rules/crops/growthStart';
import { planStartOn, seasonOf, weekOn } from '@/rules/crops/phases';
import { weekOneChoices } from '@/rules/plans/weekOne';
import { ask } from '@/utils/dialog';
import { askForPhases, type CropCalendar } from './phaseQuestions';

function yearText({ name, startDate, growthStart }: CropCalendar, today: string) {
  const week = weekOn(planStartOn(seasonOf(startDate, [], growthStart), today), today);
  const now = week >= 1 ? `, so this is its week ${week}` : '';
  return `The year of ${name.trim() || 'this crop'} starts each ${growthStartText(growthStart!)}${now}.`;
}

/** Asks what a crop's calendar needs in order to take a plan. Undefined if the grower cancels. */
export function useCalendarQuestion() {
  const spring = useSpring();
  const today = useSelect(selectToday);
  return async (crop: CropCalendar, plan: ChosenPlan, wantedPhases?: string[]) => {
    const growth = findSpecies(plan.sourceSpeciesKey)?.growth;
    const taken = { ...plan, growth, hasRows: plan.rows.length > 0 };
    const choices = weekOneChoices(crop, taken, spring, today);
    const once = plan.rows.some(({ phaseName }) => phaseName)
      ? ' Phases do not repeat, so their doses are given only once.'
      : '';
    const answer =
      choices.length > 1
        ? await ask({
            title: 'When does week 1 start?',
            message: yearText(crop, today) + once,
            choices,
          })
        : choices[0];
    if (!answer) return undefined;
    const { growthStart } = answer;
    const { phases } = await askForPhases({ ...crop, growthStart }, plan, today, wantedPhases);
    return { growthStart, phases };
  };
}
