import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Focusable } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Card, layout, Stack, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { colors, space } from '@/components/ui/theme';
import { useLatest } from '@/hooks/useLatest';
import type { CropPosition } from '@/rules/crops/phases';
import { cellIn, type Column } from '@/rules/plans/chart/columns';
import { lineKey, type Chart, type Line } from '@/rules/plans/chart/layout';
import { addLine } from '@/rules/plans/chart/lineEdits';
import { isActive, isPhaseRow } from '@/rules/plans/dosing';
import type { PlanDraft } from '../usePlanDraft';
import { ChartBody } from './ChartBody';
import { ChartHead } from './ChartHead';
import { NewLine } from './NewLine';
import { PhaseSheet } from './PhaseSheet';
import type { ChartCursor } from './useChartCursor';
import { useChartViewport } from './useChartViewport';
import { useLineActions } from './useLineActions';

const MOST_NAMED = 3;

type Position = CropPosition & { name: string };

interface ChartViewProps {
  draft: PlanDraft;
  cursor: ChartCursor;
  positions: readonly Position[];
  warnings: readonly string[];
  phaseNames: readonly string[];
  newLineRef: Ref<Focusable>;
  top: ReactNode;
  paste: ReactNode;
  children: ReactNode;
}

function helpFor({ lines }: Chart) {
  if (lines.length === 0) return 'Add each product on your bottle’s chart, and type its doses.';
  return lines.some((line) => line.typedIn)
    ? 'In a new line, a dose carries on until you type another, or 0.'
    : 'Tap a dose to change it. Swipe sideways for more weeks.';
}

function placeText(position: Position, columns: readonly Column[]) {
  const { name, week, phaseName, phaseWeek } = position;
  const isByPhase = columns.some((column) => isPhaseRow(column) && isActive(column, position));
  return `${name} in ${isByPhase ? `${phaseName} week ${phaseWeek}` : `week ${week}`}`;
}

export function ChartView(props: ChartViewProps) {
  const { draft, cursor, positions, warnings, phaseNames, newLineRef, top, paste, children } =
    props;
  const { chart, columns, moveTo } = cursor;
  const isCurrent = (column: Column) =>
    !column.isSpare && positions.some((one) => isActive(column, one));
  const [first] = positions;
  const { pageProps, onTopLayout, ...viewport } = useChartViewport(cursor, () =>
    columns.findIndex((column) => first && !column.isSpare && isActive(column, first)),
  );
  const { offerFor, picker } = useLineActions(draft, cursor);
  const [phaseSheet, setPhaseSheet] = useState<{ key?: string }>();
  const closeCell = useCallback(() => moveTo(), [moveTo]);

  const add = useLatest((line: Line) => {
    draft.change(addLine(chart, line));
    moveTo(cellIn(lineKey(line), columns[0]!));
  });

  function openPhase(section: { key?: string }) {
    closeCell();
    setPhaseSheet(section);
  }

  const places = positions.slice(0, MOST_NAMED).map((one) => placeText(one, columns));

  return (
    <>
      <Page
        {...pageProps}
        stickyHeaderIndices={viewport.linesPassed < chart.lines.length ? [1] : []}
      >
        <Stack onLayout={onTopLayout}>{top}</Stack>
        <ChartHead
          sections={chart.sections}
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
            <Label kind="caption">{helpFor(chart)}</Label>
            {places.length > 0 && (
              <Label kind="caption" color={colors.coralInk}>
                Now: {places.join(', ')}
                {positions.length > MOST_NAMED && ` and ${positions.length - MOST_NAMED} more`}
              </Label>
            )}
            {warnings.length > 0 && <Hint text={warnings.slice(0, MOST_NAMED).join('\n')} />}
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
