import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartGrid } from '@/components/shared/feedChart/ChartGrid';
import { ChartHead } from '@/components/shared/feedChart/ChartHead';
import { useChartViewport } from '@/components/shared/feedChart/useChartViewport';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectDosesPer } from '@/redux/selectors/feeding';
import { selectFedCrop } from '@/redux/selectors/given';
import { selectToday } from '@/redux/selectors/records';
import { columnKey, type Cell } from '@/rules/plans/chart/columns';
import { fedColumn, fedLayout, fedLines, type FedWeek } from '@/rules/plans/fedChart';
import { weekDaysText, weekText } from '@/rules/plans/planWeek';
import type { Crop } from '@/types/records';
import { capitalise } from '@/utils/wording';
import { cellWords } from './cellWords';

export function FedChart({ crop }: { crop: Crop }) {
  const notation = { ...useNotation(), per: useSelect(selectDosesPer, crop.id) };
  const today = useSelect(selectToday);
  const fed = useSelect(selectFedCrop, crop);
  const { lines, sections, columns, cellsIn } = useMemo(
    () => ({
      ...fedLayout(fed, today),
      lines: fedLines(fed),
      cellsIn: weakMapMemoize(({ week }: FedWeek) => fedColumn(fed, week, today)),
    }),
    [fed, today],
  );
  const current = columns.findLastIndex(({ week }) => week.start <= today);
  const { pageProps, onTopLayout, ...viewport } = useChartViewport(
    { lines: lines.length, columns: columns.length },
    // This week comes last, so that the weeks before it show.
    () => current - 1,
  );
  const [tapped, setTapped] = useState<Cell>();
  const line = lines.find(({ key }) => key === tapped?.line);
  const column = tapped && columns.find(({ key }) => key === columnKey(tapped));

  function describe(one: (typeof lines)[number], at: FedWeek) {
    const { sentence, ...content } = cellWords(cellsIn(at)(one.key), one, notation);
    return { ...content, label: `${one.product}, ${weekText(at.week)}: ${sentence}` };
  }

  const detail = line && column && (
    <Stack aria-live="polite">
      <Label kind="strong">
        {line.product}, {weekText(column.week)} ({weekDaysText(column.week, today)})
      </Label>
      <Label kind="small">
        {capitalise(cellWords(cellsIn(column)(line.key), line, notation).sentence)}
      </Label>
    </Stack>
  );

  return (
    <Screen title="What was fed" context={crop.name} footer={detail}>
      <Page {...pageProps}>
        <Label kind="small" onLayout={onTopLayout}>
          {lines.length === 0
            ? 'Nothing was fed yet. Log a feeding, and it shows here.'
            : 'Bold is what was given, and grey is the plan as it is now. ↑ and ↓ mark a dose over a fifth off. Tap a cell for more.'}
        </Label>
        <ChartHead
          sections={sections}
          columns={columns}
          viewport={viewport}
          isCurrent={(one) => one === columns[current] && today < columns[current].week.next}
        />
        <View style={styles.underHead}>
          <ChartGrid
            lines={lines}
            columns={columns}
            per={notation.per}
            viewport={viewport}
            describe={describe}
            onPressCell={setTapped}
          />
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ underHead: { marginTop: -space.s } });
