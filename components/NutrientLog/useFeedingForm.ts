import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState, useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectCropDay, selectFeedState } from '@/redux/selectors/feeding';
import { selectNow, selectPlantsOfCrop, selectWaterings } from '@/redux/selectors/records';
import { selectLastAmount } from '@/redux/selectors/status';
import { saveFeeding } from '@/redux/thunks/feedings';
import { readMoment } from '@/rules/input/fields';
import {
  blankFeeding,
  checkFeeding,
  feedWater,
  getsLine,
  leftOutOf,
  wateredAt,
  type PlantWater,
} from '@/rules/plans/feedForm';
import { feedLines } from '@/rules/plans/feedLines';
import { isSecondFeed } from '@/rules/plans/weekFeed';
import type { Crop } from '@/types/records';
import { dayOf } from '@/utils/days';

export function useFeedingForm(crop: Crop, firstPlantId: string | null) {
  const notation = useNotation();
  const now = useSelect(selectNow);
  const undoable = useUndoable();
  const cropPlants = useOpeningState((state) =>
    selectPlantsOfCrop(state, crop.id)
      .filter(({ id, archived }) => !archived || id === firstPlantId)
      .map((plant) => ({
        plant,
        entries: selectWaterings(state, plant.id),
        lastMl: selectLastAmount(state, plant),
      })),
  );
  const { draft, edit, isDirty } = useDraft(() => blankFeeding(firstPlantId));
  const finish = useFormExit(isDirty);

  const at = readMoment(draft.moment, now);
  const plants = cropPlants.filter(({ plant }) =>
    draft.plantId ? plant.id === draft.plantId : !plant.archived,
  );
  const water = feedWater(draft, plants, at.value ?? now, notation);
  const day = dayOf(wateredAt(water) ?? at.value ?? now);
  const cropDay = useSelect(selectCropDay, crop, day);
  const cropFeed = useSelect(
    selectFeedState,
    crop,
    plants.map(({ plant }) => plant),
    day,
  );
  const leftOut = cropFeed ? leftOutOf(cropFeed, water) : undefined;
  const lines = feedLines(cropDay?.doses ?? [], draft).filter((line) =>
    water.some(({ plant }) => getsLine(plant, line, leftOut)),
  );
  const isFed = ({ plant }: PlantWater) =>
    lines.length === 0 || lines.some((line) => getsLine(plant, line, leftOut));
  const fedWater = water.filter(isFed);
  const { logsWater, productEdits } = draft;
  const { feedings, done, ...saveBar } = checkFeeding(
    lines,
    fedWater,
    logsWater,
    notation,
    leftOut,
  );
  const onSave =
    feedings && at.error === undefined
      ? () =>
          finish(() =>
            undoable(saveFeeding({ feedings, logsWater, at: at.value, productEdits }), done),
          )
      : undefined;

  return {
    draft,
    edit,
    at,
    day,
    cropDay,
    cropPlants,
    plants,
    water,
    fedWater,
    lines,
    leftOut,
    isSecondFeed:
      Boolean(cropFeed && isSecondFeed(cropFeed)) && lines.some(({ dosePerL }) => dosePerL),
    saveBar: { ...saveBar, onSave },
  };
}
