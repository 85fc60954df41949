import { useRef, useState } from 'react';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { PlantField } from '@/components/shared/plants/PlantField';
import { ThresholdField } from '@/components/shared/watering/ThresholdField';
import { WaterChips } from '@/components/shared/watering/WaterChips';
import { WeightDoubt } from '@/components/shared/watering/WeightDoubt';
import { Button, IconButton } from '@/components/ui/Button';
import { Field, type Focusable } from '@/components/ui/Field';
import { Card, Fields, layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useLogDeletion } from '@/hooks/useLogDeletion';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { useWaterNowHaptic } from '@/hooks/useWaterNowHaptic';
import { selectNow, selectWaterings } from '@/redux/selectors/records';
import { saveEntries } from '@/redux/thunks/waterings';
import { weightText } from '@/rules/input/units';
import { amountsText, buildEntry } from '@/rules/watering/entries';
import { doubtAbout, entriesBefore, outlookAfter } from '@/rules/watering/entryAdvice';
import { checkEntry, entryDraft, forPlant } from '@/rules/watering/entryForm';
import { statusOfWeight } from '@/rules/watering/status';
import type { Plant, WateringEvent } from '@/types/records';
import { EntryPreview } from './EntryPreview';

export function WateringLog({ firstPlant, entry }: { firstPlant: Plant; entry?: WateringEvent }) {
  const notation = useNotation();
  const now = useSelect(selectNow);
  const undoable = useUndoable();
  const { draft, edit, isDirty } = useDraft(() => entryDraft(firstPlant, entry, notation));
  const finish = useFormExit(isDirty);
  const askToDelete = useLogDeletion(finish);
  const waterField = useRef<Focusable>(null);
  const [isThresholdOpen, setIsThresholdOpen] = useState(false);

  const { plant } = draft;
  const { fields, isEmpty, amounts, input } = checkEntry(draft, notation, now);
  const weightG = fields.weightBeforeG.value;
  const at = fields.at.value ?? entry?.at;
  const earlier = entriesBefore(useSelect(selectWaterings, plant.id), at, entry?.id);
  const typedThresholdG = fields.thresholdG.value ?? null;
  // An old entry is judged by the threshold of its day, as in the history.
  const keepsOwn = entry?.plantId === plant.id && typedThresholdG === plant.dryThresholdG;
  const thresholdG = (keepsOwn ? entry.thresholdG : null) ?? typedThresholdG;
  const status = statusOfWeight(weightG ?? null, thresholdG);
  const doubt = weightG ? doubtAbout(earlier, weightG) : null;
  const preview =
    amounts && buildEntry('', plant, at ?? Math.max(now, (earlier.at(-1)?.at ?? 0) + 1), amounts);
  const startsOnWeight =
    firstPlant.dryThresholdG !== null || earlier.some((other) => other.weightBeforeG);
  const showsThreshold = isThresholdOpen || plant.dryThresholdG === null || doubt?.kind === 'heavy';
  useWaterNowHaptic(status, weightG);

  const save =
    input &&
    (() =>
      finish(() =>
        undoable(
          saveEntries([{ ...input, replaces: entry }], input.at),
          `${plant.name}: ${amountsText(input.amounts, notation)} ${entry ? 'saved' : 'logged'}`,
        ),
      ));

  return (
    <Screen
      title={entry ? 'Edit entry' : 'Watering log'}
      context={plant.name}
      actions={
        entry && (
          <IconButton
            label="Delete entry"
            icon="trash-can-outline"
            tone="danger"
            onPress={() => askToDelete(entry)}
          />
        )
      }
      footer={
        <SaveBar onSave={save} blocker={isEmpty ? 'Enter a weight, water or both.' : undefined} />
      }
    >
      <Page>
        <Card>
          <Fields>
            <QuantityField
              label="Weight before"
              quantity="weight"
              look="large"
              autoFocus={!entry && startsOnWeight}
              value={draft.weight}
              onChange={(weight) => edit({ weight })}
              onNext={() => waterField.current?.focus()}
              error={fields.weightBeforeG.error}
              style={layout.fill}
            />
            <QuantityField
              ref={waterField}
              label="Water amount"
              quantity="water"
              look="large"
              autoFocus={!entry && !startsOnWeight}
              value={draft.water}
              onChange={(water) => edit({ water })}
              error={fields.waterMl.error}
              style={layout.fill}
            />
          </Fields>
          <WaterChips earlier={earlier} weightG={weightG} onPick={(water) => edit({ water })} />
          {preview && (
            <EntryPreview
              entry={preview}
              status={status}
              after={outlookAfter(earlier, preview, thresholdG)}
            />
          )}
          {doubt && <WeightDoubt doubt={doubt} />}
          {showsThreshold ? (
            <ThresholdField
              value={draft.threshold}
              weightG={weightG}
              onChange={(threshold) => {
                setIsThresholdOpen(true);
                edit({ threshold });
              }}
            />
          ) : (
            <Button
              label={`Dry threshold: ${weightText(plant.dryThresholdG, notation)}`}
              icon="pencil-outline"
              onPress={() => setIsThresholdOpen(true)}
            />
          )}
        </Card>
        <Card>
          <MomentFields
            value={draft.moment}
            loggedAt={entry?.at}
            error={fields.at.error}
            onChange={(moment) => edit({ moment })}
          />
          <PlantField
            plant={plant}
            onChange={(other) => other.id !== plant.id && edit(forPlant(other, notation))}
          />
          <Field
            label="Note"
            multiline
            value={draft.note}
            onChange={(note) => edit({ note })}
            error={fields.note.error}
          />
        </Card>
      </Page>
    </Screen>
  );
}
