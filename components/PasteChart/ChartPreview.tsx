import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { SheetScroller } from '@/components/ui/keyboard';
import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { sheetScrolling } from '@/components/ui/Sheet';
import { quotedList } from '@/rules/plans/pastedChart/chartSummary';
import type { SettledChart } from '@/rules/plans/pastedChart/choices';
import { groupBy } from '@/utils/lists';
import { ChartQuestions, type Settling } from './ChartQuestions';
import { LineChoice } from './LineChoice';
import { PartChoice } from './PartChoice';

const MOST_LEFT_OUT = 20;

const renderScroller = (props: ScrollViewProps) => <SheetScroller {...props} />;

/** Each table's parts, and then its lines. */
function rowsOf({ chart: { parts, lines, offer }, choices, onChoose }: Settling) {
  const choose = (kind: 'parts' | 'lines', at: number) => (choice: object) =>
    onChoose({ [kind]: { ...choices[kind], [at]: { ...choices[kind][at], ...choice } } });
  return [...groupBy([...parts.entries()], ([, part]) => part.table)].flatMap(([table, own]) => [
    ...own.map(([at, part]) => (
      <PartChoice key={`part ${at}`} part={part} onChoose={choose('parts', at)} />
    )),
    ...lines
      .filter((line) => line.table === table)
      .map((line) => (
        <LineChoice
          key={`line ${line.at}`}
          line={line}
          offer={offer}
          onChoose={choose('lines', line.at)}
        />
      )),
  ]);
}

interface ChartPreviewProps extends Omit<Settling, 'chart'> {
  chart: SettledChart | undefined;
  children: ReactElement;
}

export function ChartPreview({ chart, children, ...settling }: ChartPreviewProps) {
  return (
    <BottomSheetFlatList
      {...sheetScrolling}
      renderScrollComponent={renderScroller}
      data={chart ? rowsOf({ chart, ...settling }) : []}
      keyExtractor={(row: ReactElement) => row.key!}
      renderItem={({ item }: { item: ReactElement }) => item}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={
        <Stack>
          {children}
          {chart && <ChartQuestions chart={chart} {...settling} />}
        </Stack>
      }
      ListFooterComponent={
        chart?.leftOut[0] ? (
          <Label kind="small" style={layout.divided}>
            Not used: {quotedList(chart.leftOut, MOST_LEFT_OUT)}.
          </Label>
        ) : null
      }
    />
  );
}
