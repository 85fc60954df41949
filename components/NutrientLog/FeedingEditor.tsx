import { MomentFields } from '@/components/shared/fields/MomentFields';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useLogDeletion } from '@/hooks/useLogDeletion';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectNow, selectProduct } from '@/redux/selectors/records';
import { correctFeeding } from '@/redux/thunks/feedings';
import { readMoment, type Moment } from '@/rules/input/fields';
import { numberDraft } from '@/rules/input/units';
import { checkLine, type FeedLine } from '@/rules/plans/feedForm';
import type { NutrientEvent, Plant } from '@/types/records';
import { FeedLineFields } from './FeedLineFields';

export function FeedingEditor({ plant, feeding }: { plant: Plant; feeding: NutrientEvent }) {
  const notation = useNotation();
  const undoable = useUndoable();
  const product = useSelect(selectProduct, feeding.productId);
  const { draft, edit, isDirty } = useDraft<FeedLine & { moment: Moment | null }>(() => ({
    id: feeding.id,
    product: product?.name ?? 'Unknown product',
    unit: feeding.unit,
    dosePerL: null,
    typed: numberDraft(feeding.amount, notation),
    moment: null,
  }));
  const finish = useFormExit(isDirty);
  const askToDelete = useLogDeletion(finish);
  const at = readMoment(draft.moment, useSelect(selectNow));
  const { feed } = checkLine(draft, null, notation);
  const save =
    feed && at.error === undefined
      ? () => finish(() => undoable(correctFeeding(feeding, feed, at.value), 'Feeding saved'))
      : undefined;

  return (
    <Screen
      title="Edit feeding"
      context={plant.name}
      actions={
        <IconButton
          label="Delete entry"
          icon="trash-can-outline"
          tone="danger"
          onPress={() => askToDelete(feeding)}
        />
      }
      footer={<SaveBar onSave={save} />}
    >
      <Page>
        <Card>
          <MomentFields
            value={draft.moment}
            loggedAt={feeding.at}
            error={at.error}
            onChange={(moment) => edit({ moment })}
          />
          <FeedLineFields
            line={draft}
            waterMl={null}
            onChange={edit}
            onRename={(from, to) => from === draft.product && edit({ product: to })}
          />
        </Card>
      </Page>
    </Screen>
  );
}
