import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ProductSheet } from '@/components/Products/ProductSheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Card, layout, Row, Wrap } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useFormExit } from '@/hooks/useFormExit';
import { useLatest } from '@/hooks/useLatest';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectPlans, selectToday } from '@/redux/selectors/records';
import { selectCropsInSeason } from '@/redux/selectors/seasons';
import { savePlan } from '@/redux/thunks/plans';
import { positionOn } from '@/rules/crops/phases';
import { readUniqueName } from '@/rules/input/fields';
import { distinctNames } from '@/rules/plans/dosing';
import { nextPhaseRow, nextWeeklyRow, type RowDraft } from '@/rules/plans/planForm';
import { rowWarnings } from '@/rules/plans/planWarnings';
import { newRecord, type FertPlan } from '@/types/records';
import { hapticSaved } from '@/utils/haptics';
import { patchById, withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { showDone } from '@/utils/toast';
import { count, nameList } from '@/utils/wording';
import { AttachedCrops } from './AttachedCrops';
import { FeedChart } from './FeedChart';
import { PlanRowCard } from './PlanRowCard';
import { PlanTools } from './PlanTools';
import { usePlanDraft } from './usePlanDraft';
import { useRowFocus } from './useRowFocus';

export function PlanEditor({ plan }: { plan?: FertPlan }) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { draft, edit, isDirty, editRows, readRows, renameProduct, adapt, undoable } =
    usePlanDraft(plan);
  const finish = useFormExit(isDirty);
  const { refFor, focusRow, listProps } = useRowFocus(draft.rows);
  const [pickingFor, setPickingFor] = useState<RowDraft>();

  const crops = useSelect(selectCropsInSeason, draft.cropIds);
  const name = readUniqueName(draft.name, withoutId(useSelect(selectPlans), draft.id));
  const standard = findSpecies(plan?.sourceSpeciesKey);
  const faultyRows = draft.rows.length - readRows.length;
  // Typing comes first: the chart and the warnings catch up when there is time.
  const settledRows = useDeferredValue(readRows);
  const warnings = useMemo(() => rowWarnings(settledRows, crops), [settledRows, crops]);
  const positions = useMemo(
    () =>
      crops
        .filter((crop) => !crop.archived)
        .map((crop) => ({ ...crop, ...positionOn(crop.season, today) })),
    [crops, today],
  );
  const phaseNames = useMemo(
    () => distinctNames(crops.flatMap(({ season }) => season.phases.map((phase) => phase.name))),
    [crops],
  );

  const changeRow = useCallback(
    (id: string, patch: Partial<RowDraft>) => editRows((rows) => patchById(rows, id, patch)),
    [editRows],
  );
  const removeRow = useLatest((row: RowDraft) =>
    adapt('Row removed', withoutId(draft.rows, row.id)),
  );
  const duplicateRow = useLatest((original: RowDraft) => {
    const copy = { ...original, id: newId() };
    editRows((rows) => rows.flatMap((row) => (row === original ? [row, copy] : row)));
    focusRow(copy.id);
  });

  function addRow(row: RowDraft) {
    editRows((rows) => [...rows, row]);
    focusRow(row.id);
    if (!row.product) setPickingFor(row);
  }

  const save = (checkedName: string) =>
    finish(async () => {
      const base =
        plan ??
        newRecord('plans', { id: draft.id, name: '', source: 'custom', sourceSpeciesKey: null });
      await dispatch(savePlan({ ...base, name: checkedName }, readRows, draft.cropIds));
      hapticSaved();
      showDone('Plan saved');
    });

  return (
    <Screen
      title={plan ? 'Edit plan' : 'New plan'}
      context={standard && `From the standard plan for ${standard.commonName}`}
      footer={
        <>
          {undoable && (
            <Row>
              <Label kind="strong" aria-live="polite" style={layout.fill}>
                {undoable.label}
              </Label>
              <Button label="Undo" icon="undo" onPress={undoable.undo} />
            </Row>
          )}
          <SaveBar
            onSave={name.value && faultyRows === 0 ? () => save(name.value) : undefined}
            note={crops.length > 0 ? `Changes affect ${nameList(crops)}.` : undefined}
            blocker={
              name.error
                ? 'Give the plan a name of its own.'
                : `${count(faultyRows, 'row is', 'rows are')} unfinished or marked.`
            }
          />
        </>
      }
    >
      <ListPage
        {...listProps}
        data={draft.rows}
        renderItem={({ item, index }) => (
          <PlanRowCard
            row={item}
            number={index + 1}
            focusRef={refFor(item)}
            warning={warnings.get(item.id)}
            phaseNames={phaseNames}
            onChange={changeRow}
            onPickProduct={setPickingFor}
            onDuplicate={duplicateRow}
            onRemove={removeRow}
          />
        )}
        ListHeaderComponent={
          <>
            <Card>
              <Field
                label="Plan name"
                autoFocus={!plan}
                value={draft.name}
                onChange={(typed) => edit({ name: typed })}
                error={name.error}
              />
              <FeedChart rows={settledRows} crops={positions} onPressRow={focusRow} />
            </Card>
            <PlanTools
              rows={draft.rows}
              readRows={readRows}
              standard={standard}
              position={positions[0]}
              onAdapt={adapt}
            />
          </>
        }
        ListFooterComponent={
          <>
            <Wrap>
              <Button
                label="Add weekly row"
                icon="plus"
                onPress={() => addRow(nextWeeklyRow(draft.rows, newId(), notation))}
                style={layout.grow}
              />
              <Button
                label="Add phase row"
                icon="plus"
                onPress={() => addRow(nextPhaseRow(draft.rows, newId()))}
                style={layout.grow}
              />
            </Wrap>
            <AttachedCrops
              planId={draft.id}
              attached={crops}
              onChange={(cropIds) => edit({ cropIds })}
            />
          </>
        }
      />
      {pickingFor && (
        <ProductSheet
          selected={pickingFor.product}
          onPick={(product) => changeRow(pickingFor.id, { product })}
          onRename={renameProduct}
          onClose={() => setPickingFor(undefined)}
        />
      )}
    </Screen>
  );
}
