import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Chip, Choices } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { sheetScrolling } from '@/components/ui/Sheet';
import { chartRemarks, quotedList } from '@/rules/plans/pastedChart/chartSummary';
import { unitLabel } from '@/rules/plans/pastedChart/chartUnits';
import type { ChartChoices, SettledChart } from '@/rules/plans/pastedChart/choices';
import { ACROSS, DOWN } from '@/rules/plans/pastedChart/orientation';
import { groupBy } from '@/utils/lists';
import { LineChoice } from './LineChoice';
import { PartChoice } from './PartChoice';
import { UnitChoice } from './UnitChoice';

const MOST_LEFT_OUT = 20;
const WAYS = [
  { label: 'Stages run across', value: ACROSS },
  { label: 'Stages run down', value: DOWN },
];

interface Settling {
  chart: SettledChart;
  choices: ChartChoices;
  onChoose(changed: Partial<ChartChoices>): void;
}

function Questions({ chart, choices, onChoose }: Settling) {
  const { stages, question, oddPhases } = chart;
  const says = question?.quotes[0] ? `The chart says ${quotedList(question.quotes, 4)}. ` : '';
  return (
    <>
      {stages && (
        <Choices<(typeof stages)['way']>
          label="Which way the stages run"
          options={WAYS}
          value={stages.way}
          onChange={(way) => onChoose({ stagesRun: way!, lines: {}, parts: {} })}
        />
      )}
      {oddPhases[0] && (
        <Hint
          text={`Are ${quotedList(oddPhases, 4)} phases in a row? If not, tap a table’s heading below to leave it out, or give two one name to join them.`}
        >
          <Chip label="Yes, phases in a row" onPress={() => onChoose({ areInARow: true })} />
        </Hint>
      )}
      {question && (
        <Hint
          text={`${says}Which unit is meant for ${quotedList(question.names, 3)}? Each line’s can be changed below.`}
        >
          <UnitChoice
            {...question}
            label="Unit of the chart"
            chosen={unitLabel(choices.answer ?? {})}
            onChoose={(answer) => onChoose({ answer })}
          />
        </Hint>
      )}
      {chartRemarks(chart).map((remark) => (
        <Hint key={remark} text={remark} />
      ))}
    </>
  );
}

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
      data={chart ? rowsOf({ chart, ...settling }) : []}
      keyExtractor={(row: ReactElement) => row.key!}
      renderItem={({ item }: { item: ReactElement }) => item}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={
        <Stack>
          {children}
          {chart && <Questions chart={chart} {...settling} />}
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
