import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { useListFocus } from '@/components/ui/useListFocus';
import { useLatest } from '@/hooks/useLatest';
import { sameName } from '@/rules/input/fields';
import { withRowEdited, withRows } from '@/rules/plans/chart/storedPhases';
import { measureOf } from '@/rules/plans/doseUnits';
import { scaledRow } from '@/rules/plans/planAdapt';
import { editRow, nextRow, productPatch, type RowDraft } from '@/rules/plans/planForm';
import { offerActions } from '@/utils/dialog';
import { withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { DraftProducts } from './DraftProducts';
import { PlanRowCard } from './PlanRowCard';
import { unitActions } from './unitQuestion';
import type { PlanCrops } from './usePlanCrops';
import type { PlanDraft } from './usePlanDraft';
import { usePlanWarnings } from './usePlanWarnings';

const USUAL_ROW_HEIGHT = 150;

interface RowsViewProps {
  draft: PlanDraft;
  crops: PlanCrops;
  top: ReactElement;
  children: ReactNode;
}

export function RowsView({ draft, crops, top, children }: RowsViewProps) {
  const { change, notation } = draft;
  const { rows } = draft.doses;
  const warnings = usePlanWarnings(draft.rows, crops).byRow;
  const { listProps, focus } = useListFocus(rows, USUAL_ROW_HEIGHT);
  const [pickingFor, setPickingFor] = useState<string>();
  const picked = rows.find(({ id }) => id === pickingFor);

  const changeRow = useCallback(
    (id: string, patch: Partial<RowDraft>) =>
      change(
        (doses) => {
          const row = doses.rows.find((one) => one.id === id)!;
          return withRowEdited(doses, row, editRow(row, patch, notation));
        },
        { key: `${id} ${Object.keys(patch.typed ?? patch)}` },
      ),
    [change, notation],
  );
  const removeRow = useLatest((id: string) =>
    change(withRows(draft.doses, withoutId(rows, id)), { label: 'Row removed' }),
  );
  const askUnit = useLatest((id: string) => {
    const row = rows.find((one) => one.id === id)!;
    const actions = unitActions(draft, row, row, (measure, factor) =>
      withRowEdited(draft.doses, row, scaledRow({ ...row, ...measure }, factor)),
    );
    void offerActions(row.product || 'Unit', actions);
  });
  const duplicateRow = useLatest((id: string) => {
    const copyId = newId();
    change(
      withRows(
        draft.doses,
        rows.flatMap((row) => (row.id === id ? [row, { ...row, id: copyId }] : row)),
      ),
    );
    focus(copyId);
  });

  function addButton(label: string, period: RowDraft['period']) {
    function add() {
      const row = nextRow(rows, { id: newId(), period }, notation);
      change({ rows: [...rows, row] });
      focus(row.id);
      if (!row.product) setPickingFor(row.id);
    }
    return <Button label={label} icon="plus" onPress={add} style={layout.grow} />;
  }

  return (
    <>
      <ListPage
        {...listProps}
        data={rows}
        renderItem={({ item, index }) => (
          <PlanRowCard
            row={item}
            number={index + 1}
            notation={notation}
            warning={warnings.get(item.id)}
            phaseNames={crops.phaseNames}
            onChange={changeRow}
            onPickProduct={setPickingFor}
            onAskUnit={askUnit}
            onDuplicate={duplicateRow}
            onRemove={removeRow}
          />
        )}
        ListHeaderComponent={top}
        ListFooterComponent={
          <>
            <Wrap>
              {addButton('Add weekly row', 'cropWeeks')}
              {addButton('Add phase row', 'phaseWeeks')}
            </Wrap>
            {children}
          </>
        }
      />
      {picked && (
        <DraftProducts
          draft={draft}
          selected={picked.product}
          // A dose that is already there keeps its unit.
          onPick={(product) =>
            changeRow(picked.id, {
              ...(!sameName(product.name, picked.product) && productPatch(rows, product.name)),
              ...(picked.errors?.dosePerL && measureOf(product)),
            })
          }
          onClose={() => setPickingFor(undefined)}
        />
      )}
    </>
  );
}
