import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartHead } from '@/components/shared/feedChart/ChartHead';
import { useChartViewport } from '@/components/shared/feedChart/useChartViewport';
import { Button } from '@/components/ui/Button';
import type { Focusable } from '@/components/ui/Field';
import { Card, layout, Stack, Wrap } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { space } from '@/components/ui/theme';
import { useLatest } from '@/hooks/useLatest';
import { cellIn, columnFor, sectionTitle, type Column } from '@/rules/plans/chart/columns';
import { lineKey, type Line } from '@/rules/plans/chart/layout';
import { addLine } from '@/rules/plans/chart/lineEdits';
import { isActive } from '@/rules/plans/dosing';
import type { PlanCrops } from '../usePlanCrops';
import type { PlanDraft } from '../usePlanDraft';
import { ChartBody } from './ChartBody';
import { ChartNotes } from './ChartNotes';
import { NewLine } from './NewLine';
import { PhaseSheet } from './PhaseSheet';
import type { ChartCursor } from './useChartCursor';
import { useLineActions } from './useLineActions';

interface ChartViewProps {
  draft: PlanDraft;
  cursor: ChartCursor;
  crops: PlanCrops;
  newLineRef: Ref<Focusable>;
  top: ReactNode;
  paste: ReactNode;
  children: ReactNode;
}

export function ChartView(props: ChartViewProps) {
  const { draft, cursor, crops, newLineRef, top, paste, children } = props;
  const { chart, columns, moveTo, closeCell } = cursor;
  const { positions, phaseNames } = crops;
  const isCurrent = (column: Column) =>
    !column.isSpare && positions.some((one) => isActive(column, one));
  const { pageProps, onTopLayout, ...viewport } = useChartViewport(
    { lines: chart.lines.length, columns: columns.length },
    () => (positions[0] ? columnFor(chart, columns, positions[0]) : 0),
    cursor.open,
  );
  const sections = chart.sections.map((section) => ({
    key: section.key,
    title: sectionTitle(section),
    length: section.period === 'phaseWeeks' ? `${section.weeks ?? '?'} wk` : undefined,
  }));
  const { offerFor, picker } = useLineActions(draft, cursor);
  const [phaseSheet, setPhaseSheet] = useState<{ key?: string }>();

  const add = useLatest((line: Line) => {
    draft.change(addLine(chart, line));
    moveTo(cellIn(lineKey(line), columns[0]!));
  });

  function openPhase(section: { key?: string }) {
    closeCell();
    setPhaseSheet(section);
  }

  return (
    <>
      <Page {...pageProps}>
        <Stack onLayout={onTopLayout}>{top}</Stack>
        <ChartHead
          sections={sections}
          columns={columns}
          viewport={viewport}
          isCurrent={isCurrent}
          onPress={openPhase}
        />
        <View style={styles.underHead}>
          <ChartBody
            cursor={cursor}
            viewport={viewport}
            notation={draft.notation}
            onPressLine={offerFor}
          />
          <Card style={styles.underBody}>
            <ChartNotes chart={chart} rows={draft.rows} crops={crops} />
            <NewLine
              ref={newLineRef}
              present={chart.lines.map(({ key }) => key).join('\n')}
              edits={draft.doses.productEdits}
              per={draft.notation.per}
              onAdd={add}
              onFocus={closeCell}
            />
            <Wrap>
              <Button label="Add phase" onPress={() => openPhase({})} style={layout.grow} />
              {paste}
            </Wrap>
          </Card>
        </View>
        {children}
      </Page>
      {picker}
      {phaseSheet && (
        <PhaseSheet
          chart={chart}
          section={chart.sections.find(({ key }) => key === phaseSheet.key)}
          phaseNames={phaseNames}
          onChange={draft.change}
          onClose={() => setPhaseSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  underHead: { marginTop: -space.s },
  underBody: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
