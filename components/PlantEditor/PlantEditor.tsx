import { PlantForm } from '@/components/shared/plants/PlantForm';
import { Button, IconButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch } from '@/hooks/useStore';
import { useThresholdReview } from '@/hooks/useThresholdReview';
import { useUndoable } from '@/hooks/useUndoable';
import { deletePlant, savePlant } from '@/redux/thunks/plants';
import {
  archiving,
  archivingText,
  checkPlant,
  plantDraft,
  type PlantInput,
} from '@/rules/crops/plantForm';
import { valuesOf } from '@/rules/input/checked';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { ask } from '@/utils/dialog';
import { leavePlantFor } from '@/utils/routes';
import { showDone } from '@/utils/toast';

const REMOVAL =
  'Its logs and photos are deleted with it. This cannot be undone. An archived plant keeps them.';

export function PlantEditor({ plant }: { plant: Plant }) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const undoable = useUndoable();
  const review = useThresholdReview();
  const { draft, edit, isDirty } = useDraft(() => plantDraft(plant, notation));
  const finish = useFormExit(isDirty);
  const input = valuesOf(checkPlant(draft, notation));

  async function save(checked: PlantInput, message = 'Plant saved') {
    const reviewed = await review([checked]);
    if (!reviewed) return;
    await finish(() => undoable(savePlant(reviewed.plants[0]!), reviewed.naming(message)));
  }

  // What was typed is saved along with it.
  const toggleArchive = () =>
    save({ ...(input ?? plant), ...archiving(plant, Date.now()) }, archivingText(plant));

  async function remove() {
    const answer = await ask<{ label: string; isDestructive?: boolean }>({
      title: `Remove ${plant.name}?`,
      message: REMOVAL,
      choices: [
        ...(plant.archived ? [] : [{ label: 'Archive instead' }]),
        { label: 'Remove', isDestructive: true },
      ],
    });
    if (!answer) return;
    if (!answer.isDestructive) return toggleArchive();
    await finish(
      () => dispatch(deletePlant(plant.id)).then(() => showDone(`${plant.name} is removed`)),
      () => leavePlantFor(plant.cropId),
    );
  }

  return (
    <Screen
      title="Edit plant"
      context={plant.name}
      actions={
        <IconButton
          label={`Remove ${plant.name}`}
          icon="trash-can-outline"
          tone="danger"
          onPress={remove}
        />
      }
      footer={<SaveBar onSave={input && (() => save(input))} />}
    >
      <Page>
        <Card>
          <PlantForm plant={draft} onChange={edit} />
          <Label kind="small">{THRESHOLD_HELP}</Label>
        </Card>
        <Button
          label={plant.archived ? 'Bring back' : 'Archive'}
          icon="archive-outline"
          disabled={!input}
          onPress={toggleArchive}
        />
      </Page>
    </Screen>
  );
}
