import { useMemo, useRef, useState } from 'react';
import { PasteChart } from '@/components/PasteChart/PasteChart';
import { IconButton } from '@/components/ui/Button';
import type { Focusable } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useLatest } from '@/hooks/useLatest';
import { useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectPlans } from '@/redux/selectors/records';
import { readUniqueName } from '@/rules/input/fields';
import { tableWith } from '@/rules/plans/chart/storedPhases';
import type { DosesPer } from '@/rules/plans/doseUnits';
import type { PastedPlan } from '@/rules/plans/pastedChart/chartPlan';
import { scaledRow } from '@/rules/plans/planAdapt';
import { withIds } from '@/rules/plans/planForm';
import { withoutId } from '@/utils/lists';
import { AttachedCrops } from './AttachedCrops';
import { ChartView } from './Chart/ChartView';
import { useChartCursor } from './Chart/useChartCursor';
import type { OpeningPlan } from './openingPlan';
import { PlanFooter } from './PlanFooter';
import { PlanHeading, type PlanView } from './PlanHeading';
import { PlanTools } from './PlanTools';
import { RowsView } from './RowsView';
import { changeUnit } from './unitQuestion';
import { usePlanCrops } from './usePlanCrops';
import { usePlanDraft } from './usePlanDraft';

export function PlanEditor({ opening, cropId }: { opening: OpeningPlan; cropId?: string }) {
  const draft = usePlanDraft(opening);
  const { fields, edit, doses, rows, lastStep } = draft;
  const cursor = useChartCursor(draft);
  const { closeCell } = cursor;
  const crops = usePlanCrops(opening, draft, cropId);
  const [view, setView] = useState<PlanView>();
  const [isAdapting, setIsAdapting] = useState(false);
  // A pasted chart is drawn anew, from its first product and week.
  const [pastes, setPastes] = useState(0);
  const newLine = useRef<Focusable>(null);
  const name = readUniqueName(fields.name, withoutId(useSelect(selectPlans), opening.plan.id));
  const standard = findSpecies(doses.sourceSpeciesKey);

  const showView = useLatest((chosen: PlanView) => {
    closeCell();
    setView(chosen);
  });
  const setPer = useLatest((per: DosesPer) => {
    if (per === doses.dosesPer) return;
    const example = doses.rows.find((row) => !row.errors?.dosePerL);
    void changeUnit(draft, example, { per }, (factor) => ({
      dosesPer: per,
      rows: doses.rows.map((row) => scaledRow(row, factor)),
    }));
  });
  const takeChart = useLatest(({ rows: pasted, phases, dosesPer, title }: PastedPlan) => {
    const label = rows.length > 0 ? 'replaced by the pasted chart' : 'chart pasted';
    draft.change(
      {
        ...tableWith(withIds(pasted), phases),
        dosesPer,
        sourceSpeciesKey: null,
        ownFeed: null,
        isPasted: true,
      },
      { adaptation: { label, startsAnew: true } },
    );
    setPastes(pastes + 1);
    if (title && !fields.name.trim()) edit({ name: title });
  });
  const paste = useMemo(() => <PasteChart onUse={takeChart} style={layout.grow} />, [takeChart]);

  const heading = (
    <PlanHeading
      name={fields.name}
      nameError={name.error}
      hasDoses={rows.length > 0 && !cursor.open}
      autoFocus={opening.kind === 'new' && !view && !fields.name}
      view={view ?? 'chart'}
      per={doses.dosesPer}
      onEdit={edit}
      onFocus={closeCell}
      onView={showView}
      onPer={setPer}
    />
  );
  const tools = (
    <PlanTools
      draft={draft}
      crops={crops.all}
      standard={standard}
      isAdapting={isAdapting}
      onAdapting={(isOn) => {
        closeCell();
        setIsAdapting(isOn);
      }}
    />
  );
  const use = (
    <AttachedCrops
      planId={opening.plan.id}
      speciesKey={doses.sourceSpeciesKey}
      feeds={doses.feeds}
      attached={crops.all}
      onChange={draft.change}
      onEdit={edit}
    />
  );
  const isUndoInFooter = lastStep?.label && !cursor.open;

  return (
    <Screen
      title={opening.kind === 'stored' ? 'Edit plan' : 'New plan'}
      context={standard && `From the standard plan for ${standard.commonName}`}
      actions={
        lastStep &&
        !isUndoInFooter && <IconButton label="Undo" icon="undo" repeats onPress={lastStep.undo} />
      }
      footer={
        <PlanFooter
          opening={opening}
          draft={draft}
          name={name.value}
          crops={crops.all}
          cursor={cursor}
          onPastLastLine={() => newLine.current?.focus()}
        />
      }
    >
      {view === 'rows' ? (
        <RowsView
          draft={draft}
          crops={crops}
          top={
            <>
              {heading}
              {tools}
            </>
          }
        >
          {use}
        </RowsView>
      ) : (
        <ChartView
          key={pastes}
          draft={draft}
          cursor={cursor}
          crops={crops}
          newLineRef={newLine}
          top={heading}
          paste={paste}
        >
          {tools}
          {use}
        </ChartView>
      )}
    </Screen>
  );
}
