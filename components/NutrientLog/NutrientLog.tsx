import { useState } from 'react';
import { ProductSheet } from '@/components/Products/ProductSheet';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { WaterChips } from '@/components/shared/watering/WaterChips';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState, useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectNow, selectPlantsOfCrop, selectWaterings } from '@/redux/selectors/records';
import { saveFeeding } from '@/redux/thunks/feedings';
import { weekOn } from '@/rules/crops/phases';
import { allPresent } from '@/rules/input/checked';
import { readMoment, readWater } from '@/rules/input/fields';
import { dosesOn } from '@/rules/plans/dosing';
import {
  blankFeeding,
  checkLine,
  plannedLine,
  wasJustWatered,
  type FeedLine,
} from '@/rules/plans/feedForm';
import { withProductRenamed } from '@/rules/plans/products';
import type { Crop } from '@/types/records';
import { dayOf } from '@/utils/days';
import { patchById, withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { count, nameList } from '@/utils/wording';
import { FeedLineFields } from './FeedLineFields';
import { FeedTarget } from './FeedTarget';

export function NutrientLog({ crop, firstPlantId }: { crop: Crop; firstPlantId: string | null }) {
  const notation = useNotation();
  const now = useSelect(selectNow);
  const undoable = useUndoable();
  const { plan, rows, season } = useCropPlan(crop);
  const cropPlants = useOpeningState((state) =>
    selectPlantsOfCrop(state, crop.id).map((plant) => ({
      ...plant,
      entries: selectWaterings(state, plant.id),
    })),
  );
  const { draft, edit, isDirty } = useDraft(() => blankFeeding(firstPlantId));
  const finish = useFormExit(isDirty);
  const [isAdding, setIsAdding] = useState(false);

  const at = readMoment(draft.moment, now);
  const time = at.value ?? now;
  const water = readWater(draft.water, notation);
  const waterMl = water.value ?? null;
  const plants = cropPlants.filter(({ id }) => draft.plantId === null || id === draft.plantId);
  const justWatered = plants.filter(({ entries }) => wasJustWatered(entries, time));
  const notWatered = plants.filter((plant) => !justWatered.includes(plant));
  const logsWater = draft.logsWater ?? notWatered.length > 0;
  const lines = draft.lines ?? dosesOn(rows, season, dayOf(time)).map(plannedLine);
  const feeds = allPresent(lines.map((line) => checkLine(line, waterMl, notation).feed));

  const setLines = (changed: readonly FeedLine[]) => edit({ lines: changed });
  const rename = (from: string, to: string) =>
    draft.lines && setLines(withProductRenamed(draft.lines, from, to));

  const watering =
    logsWater && waterMl ? { plants: notWatered.length > 0 ? notWatered : plants, waterMl } : null;
  const save =
    feeds?.length && plants.length > 0 && at.error === undefined && !water.error
      ? () =>
          finish(() =>
            undoable(
              saveFeeding({ plants, feeds, at: at.value, watering }),
              `${count(plants.length, 'plant')} fed`,
            ),
          )
      : undefined;

  return (
    <Screen
      title="Nutrient log"
      context={crop.name}
      footer={
        <SaveBar
          onSave={save}
          blocker={
            lines.length === 0
              ? 'Add a product to save.'
              : 'Enter the water or each amount, and fix any marked field.'
          }
        />
      }
    >
      <Page>
        <Card>
          <FeedTarget
            plants={cropPlants}
            plantId={draft.plantId}
            onChange={(plantId) => edit({ plantId })}
          />
          <QuantityField
            label="Water per plant"
            quantity="water"
            autoFocus={lines.length > 0}
            value={draft.water}
            onChange={(typed) => edit({ water: typed })}
            error={water.error}
          />
          <WaterChips
            earlier={plants[0]?.entries ?? []}
            onPick={(picked) => edit({ water: picked })}
          />
          <SwitchRow
            label="Log this water as a watering too"
            isOn={logsWater}
            onChange={(isOn) => edit({ logsWater: isOn })}
          />
          {justWatered.length > 0 && (
            <Label kind="small">
              Watered within the hour
              {logsWater && notWatered.length > 0 ? ', so given no second watering' : ''}:{' '}
              {nameList(justWatered)}.
            </Label>
          )}
        </Card>
        <Card>
          <Heading>For each plant</Heading>
          {plan && (
            <Label kind="small">
              {lines.length > 0 || draft.lines ? 'From' : 'No feed in'} week{' '}
              {Math.max(weekOn(crop.startDate, dayOf(time)), 0)} of {plan.name}.
            </Label>
          )}
          {lines.map((line) => (
            <FeedLineFields
              key={line.id}
              line={line}
              waterMl={waterMl}
              onChange={(patch) => setLines(patchById(lines, line.id, patch))}
              onRename={rename}
              onRemove={() => setLines(withoutId(lines, line.id))}
            />
          ))}
          <Button label="Add product" icon="plus" onPress={() => setIsAdding(true)} />
        </Card>
        <Card>
          <MomentFields
            value={draft.moment}
            error={at.error}
            onChange={(moment) => edit({ moment })}
          />
        </Card>
      </Page>
      {isAdding && (
        <ProductSheet
          selected=""
          onPick={(product) =>
            setLines([...lines, { id: newId(), product, unit: 'ml', dosePerL: null, typed: null }])
          }
          onRename={rename}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
