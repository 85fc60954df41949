import { useStore } from 'react-redux';
import { selectUsualFeed } from '@/redux/selectors/feeding';
import { selectStatus } from '@/redux/selectors/status';
import type { RootState } from '@/redux/store';
import { changePlant } from '@/redux/thunks/plants';
import { archiving, archivingText } from '@/rules/crops/plantForm';
import { waterText } from '@/rules/input/units';
import { respiteDays } from '@/rules/watering/checkDay';
import { inDaysText } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import { showFailure } from '@/utils/toast';
import { useEntrySaving } from './useEntrySaving';
import { useNotation } from './useNotation';
import { useSingleRun } from './useSingleRun';
import { useUndoable } from './useUndoable';

/** What takes one tap or swipe. Each can be undone. */
export function usePlantActions(plant: Plant) {
  const store = useStore<RootState>();
  const notation = useNotation();
  const run = useSingleRun();
  const undoable = useUndoable();
  const save = useEntrySaving(run);
  const { id, name } = plant;
  return {
    water(waterMl: number) {
      const { feeds, error } = selectUsualFeed(store.getState(), [{ plant, waterMl }]);
      if (error) return showFailure(new Refusal(error));
      const inputs = [{ plant, amounts: { weightBeforeG: null, waterMl } }];
      return save({ inputs, feeds, logged: `${name}: ${waterText(waterMl, notation)} logged` });
    },

    markMoist() {
      const { rhythmDays, checkInDays } = selectStatus(store.getState(), plant);
      const next = inDaysText(Math.max(respiteDays(rhythmDays!), checkInDays!));
      const change = changePlant(id, { stillMoistAt: Date.now() });
      return run(() => undoable(change, `${name}: still moist. Next check ${next}`));
    },

    toggleArchive: () =>
      run(() => undoable(changePlant(id, archiving(plant, Date.now())), archivingText(plant))),
  };
}
