import { useState } from 'react';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { ProductPicker } from '@/components/shared/products/ProductPicker';
import { Button, IconButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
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
import { selectDosesPer } from '@/redux/selectors/feeding';
import { selectNow, selectPastPots, selectProducts } from '@/redux/selectors/records';
import { correctFeeding } from '@/redux/thunks/feedings';
import { checkCorrection, correctionOf } from '@/rules/plans/feedCorrection';
import { addedLine, withProduct, type PickedProduct } from '@/rules/plans/feedLines';
import { afterProductEdit } from '@/rules/plans/products';
import type { Feeding, Plant } from '@/types/records';
import { patchById, withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { FeedLineFields } from './FeedLineFields';

export function FeedingEditor({ plant, feeding }: { plant: Plant; feeding: Feeding }) {
  const notation = useNotation();
  const undoable = useUndoable();
  const products = useSelect(selectProducts);
  const dosesPer = useSelect(selectDosesPer, plant.cropId);
  const hasRepot = useSelect(selectPastPots, plant.id).some(
    ({ entryId }) => entryId === feeding.wateringId,
  );
  const { draft, edit, isDirty } = useDraft(() => correctionOf(feeding, products, notation));
  const { lines, productEdits } = draft;
  const [picking, setPicking] = useState<{ lineId?: string }>();
  const finish = useFormExit(isDirty);
  const askToDelete = useLogDeletion(finish);
  const { fields, input } = checkCorrection(draft, feeding, notation, useSelect(selectNow));

  function pick(product: PickedProduct) {
    const added = addedLine(product, newId());
    edit((latest) => ({
      lines: picking?.lineId
        ? latest.lines.map((line) =>
            line.id === picking.lineId ? withProduct(line, product) : line,
          )
        : [...latest.lines, added],
    }));
  }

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
      footer={
        <SaveBar
          onSave={
            input && (() => finish(() => undoable(correctFeeding(feeding, input), 'Feeding saved')))
          }
          blocker="Enter each amount, and fix any marked field."
        />
      }
    >
      <Page>
        {lines.map((line) => (
          <Card key={line.id}>
            <FeedLineFields
              line={line}
              waters={fields.waterMl.value ? [fields.waterMl.value] : []}
              dosesPer={dosesPer}
              onChange={(changed) => edit({ lines: patchById(lines, line.id, changed) })}
              onPickProduct={() => setPicking({ lineId: line.id })}
              onRemove={
                lines.length > 1 ? () => edit({ lines: withoutId(lines, line.id) }) : undefined
              }
            />
          </Card>
        ))}
        <Button label="Add product" icon="plus" onPress={() => setPicking({})} />
        <Card>
          <QuantityField
            label="Water that it went in"
            quantity="water"
            value={draft.water}
            onChange={(water) => edit({ water })}
            error={fields.waterMl.error}
          />
          <MomentFields
            value={draft.moment}
            loggedAt={feeding.at}
            error={fields.at.error}
            onChange={(moment) => edit({ moment })}
          />
          {feeding.wateringId && (
            <Label kind="small">
              The watering that it went in with gets this water and time too
              {hasRepot && ', and its repot moves with it'}. The amounts above stay as they are.
            </Label>
          )}
        </Card>
      </Page>
      {picking && (
        <ProductPicker
          selected={lines.find(({ id }) => id === picking.lineId)?.product}
          lines={lines}
          edits={productEdits}
          onPick={pick}
          onEdit={(change) =>
            edit({
              productEdits: [...productEdits, change],
              lines: afterProductEdit(lines, change),
            })
          }
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
