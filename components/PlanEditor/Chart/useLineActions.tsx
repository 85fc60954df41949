import { useState } from 'react';
import { useLatest } from '@/hooks/useLatest';
import { changeLine, copyLine, removeLine } from '@/rules/plans/chart/lineEdits';
import { doseLabel, measureLabel, MEASURES } from '@/rules/plans/doseUnits';
import { offerActions } from '@/utils/dialog';
import { DraftProducts } from '../DraftProducts';
import { changeUnit } from '../unitQuestion';
import type { PlanDraft } from '../usePlanDraft';
import type { ChartCursor } from './useChartCursor';

/** What a tap on a line's name offers, and the picker that some of it needs. */
export function useLineActions(draft: PlanDraft, { chart, closeCell }: ChartCursor) {
  const { change, notation } = draft;
  // By its place, since the line's product can be renamed in the picker.
  const [picking, setPicking] = useState<{ index: number; isCopy: boolean; lines: number }>();

  const offerFor = useLatest((key: string) => {
    const index = chart.lines.findIndex((one) => one.key === key);
    const line = chart.lines[index]!;
    const [example] = [...line.rows.values()].flat();
    const pick = (isCopy: boolean) => setPicking({ index, isCopy, lines: chart.lines.length });
    closeCell();
    void offerActions(line.product, [
      { label: 'Copy to another product', run: () => pick(true) },
      { label: 'Change or rename product', run: () => pick(false) },
      ...MEASURES.filter((one) => measureLabel(one) !== measureLabel(line)).map((measure) => ({
        label: `Change to ${doseLabel(measure, notation.per)}`,
        run: () =>
          changeUnit(draft, example, measure, (by) => changeLine(chart, line, measure, by)),
      })),
      {
        label: 'Remove line',
        isDestructive: true,
        run: () => change(removeLine(chart, line), { label: `${line.product} removed` }),
      },
    ]);
  });

  // A merge in the picker can make two lines one, and then there is nothing left to pick for.
  if (picking && picking.lines !== chart.lines.length) setPicking(undefined);
  const line = picking && chart.lines[picking.index];
  const picker = line && (
    <DraftProducts
      draft={draft}
      {...(picking.isCopy ? { title: 'Copy the doses to' } : { selected: line.product })}
      onPick={({ name: product }) =>
        picking.isCopy
          ? change(copyLine(chart, line, product), { label: `Copied to ${product}` })
          : change(changeLine(chart, line, { product }))
      }
      onClose={() => setPicking(undefined)}
    />
  );
  return { offerFor, picker };
}
