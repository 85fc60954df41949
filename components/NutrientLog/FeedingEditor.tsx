import { useState } from 'react';
import { ProductPicker } from '@/components/Products/ProductPicker';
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
import { amountDraft, checkLine, withProduct, type FeedLine } from '@/rules/plans/feedLines';
import { afterProductEdit, type ProductEdit } from '@/rules/plans/products';
import type { NutrientEvent, Plant } from '@/types/records';
import { FeedLineFields } from './FeedLineFields';

interface Correction {
  line: FeedLine;
  moment: Moment | null;
  productEdits: readonly ProductEdit[];
}

export function FeedingEditor({ plant, feeding }: { plant: Plant; feeding: NutrientEvent }) {
  const notation = useNotation();
  const undoable = useUndoable();
  const product = useSelect(selectProduct, feeding.productId);
  const { draft, edit, isDirty } = useDraft<Correction>(() => ({
    line: {
      id: feeding.id,
      product: product?.name ?? 'Unknown product',
      unit: feeding.unit,
      inTeaspoons: feeding.inTeaspoons,
      typed: amountDraft(feeding.amount, feeding, notation),
    },
    moment: null,
    productEdits: [],
  }));
  const { line, productEdits } = draft;
  const [isPicking, setIsPicking] = useState(false);
  const finish = useFormExit(isDirty);
  const askToDelete = useLogDeletion(finish);
  const at = readMoment(draft.moment, useSelect(selectNow));
  const { feed } = checkLine(line, null, notation);
  const save =
    feed && at.error === undefined
      ? () =>
          finish(() =>
            undoable(correctFeeding(feeding, feed, at.value, productEdits), 'Feeding saved'),
          )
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
            line={line}
            onChange={(changed) => edit({ line: changed })}
            onPickProduct={() => setIsPicking(true)}
          />
        </Card>
      </Page>
      {isPicking && (
        <ProductPicker
          selected={line.product}
          lines={[line]}
          edits={productEdits}
          onPick={(picked) => edit((latest) => ({ line: withProduct(latest.line, picked) }))}
          onEdit={(change) =>
            edit({
              productEdits: [...productEdits, change],
              line: afterProductEdit([line], change)[0],
            })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
