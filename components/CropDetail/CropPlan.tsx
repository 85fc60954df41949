import { useStore } from 'react-redux';
import { DayDoses } from '@/components/shared/feeding/DoseList';
import { MixButton } from '@/components/shared/feeding/MixButton';
import { useCalendarQuestion } from '@/components/shared/feeding/useCalendarQuestion';
import { useRepeatEachYear } from '@/components/shared/feeding/useRepeatEachYear';
import { PlanChooser } from '@/components/shared/plans/PlanChooser';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { chosenPlan } from '@/redux/selectors/chosenPlan';
import { selectCropDay } from '@/redux/selectors/feeding';
import { selectWasFed } from '@/redux/selectors/given';
import { selectIsPutAway } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { choosePlan } from '@/redux/thunks/cropPlans';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { routineText, weekText } from '@/rules/plans/planWeek';
import type { Crop, Plant } from '@/types/records';
import { openFedChart, openPlanEditor } from '@/utils/planRoutes';
import { PlanLengths } from './PlanLengths';
import { UnusedRows } from './UnusedRows';

export function CropPlan({ crop, plants }: { crop: Crop; plants: readonly Plant[] }) {
  const run = useSingleRun();
  const undoable = useUndoable();
  const askForCalendar = useCalendarQuestion();
  const store = useStore<RootState>();
  const { rows, season } = useCropPlan(crop);
  const day = useSelect(selectCropDay, crop);
  const repeat = useRepeatEachYear(crop);
  const isPutAway = useSelect(selectIsPutAway, crop);
  const wasFed = useSelect(selectWasFed, crop);

  async function attach(choice: PlanChoice) {
    if (!choice.standard && choice.planId === crop.planId) return;
    const chosen = chosenPlan(store.getState().garden, choice);
    const calendar = await askForCalendar({ ...crop, ...season }, chosen);
    if (!calendar) return;
    const fate = choice.standard || choice.planId ? 'replaced' : 'taken off';
    const message = day ? `${day.plan.name} is ${fate}. It stays in your plans` : 'Plan attached';
    await undoable(choosePlan({ cropId: crop.id, ...calendar }, choice), message);
  }

  return (
    <Card>
      <Heading>Fertilizer plan</Heading>
      <PlanChooser choice={crop} plants={plants} onChoose={(choice) => run(() => attach(choice))} />
      {day && !isPutAway && (
        <>
          <Label kind="caption" style={layout.divided}>
            {day.week ? `This week (${weekText(day.week)})` : 'This week'}
          </Label>
          <DayDoses day={day} />
          {day.doses.length > 0 && (
            <Label kind="small">{routineText(day.plan, rows, season)}</Label>
          )}
          {day.canRepeat && (
            <Button label="Repeat it each year" icon="repeat" onPress={() => run(repeat)} />
          )}
          <UnusedRows crop={crop} />
          <PlanLengths crop={crop} />
          <Wrap>
            <MixButton
              rows={rows}
              phases={day.plan.phases}
              dosesPer={day.plan.dosesPer}
              crops={[{ ...crop, season }]}
            />
            <Button
              label="Edit plan"
              icon="pencil-outline"
              onPress={() => openPlanEditor(day.plan.id, crop.id)}
              style={layout.grow}
            />
          </Wrap>
        </>
      )}
      {(day || wasFed) && (
        <Button label="What was fed" icon="table-check" onPress={() => openFedChart(crop.id)} />
      )}
    </Card>
  );
}
