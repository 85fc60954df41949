import { useState } from 'react';
import { useLatest } from '@/hooks/useLatest';
import type { ChartLine } from '@/rules/plans/chart/layout';
import { changeLine, copyLine, lineOfProduct, removeLine } from '@/rules/plans/chart/lineEdits';
import { productPatch } from '@/rules/plans/planForm';
import { confirm, offerActions } from '@/utils/dialog';
import { DraftProducts } from '../DraftProducts';
import { unitActions } from '../unitQuestion';
import type { PlanDraft } from '../usePlanDraft';
import type { ChartCursor } from './useChartCursor';

/** What a tap on a line's name offers, and the picker that some of it needs. */
export function useLineActions(draft: PlanDraft, { chart, closeCell }: ChartCursor) {
  const { change } = draft;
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
      ...unitActions(draft, line, example, (measure, by) => changeLine(chart, line, measure, by)),
      {
        label: 'Remove line',
        isDestructive: true,
        run: () => change(removeLine(chart, line), { label: `${line.product} removed` }),
      },
    ]);
  });

  async function copyTo(line: ChartLine, product: string) {
    const other = lineOfProduct(chart, line, product);
    const question = {
      title: `Replace the doses of ${product}?`,
      message: `It has a line already. Those doses go, and it gets the ones of ${line.product}.`,
    };
    if (other === line || (other?.rows.size && !(await confirm('Replace', question)))) return;
    change(copyLine(chart, line, product), { label: `Copied to ${product}` });
  }

  async function moveTo(line: ChartLine, product: string) {
    const other = lineOfProduct(chart, line, product);
    const question = {
      title: `Join this line to ${product}?`,
      message: `${product} has a line already. In weeks where both have a dose, the two add up.`,
    };
    const joins = other?.rows.size && line.rows.size;
    if (other === line || (joins && !(await confirm('Join the lines', question)))) return;
    change(changeLine(chart, line, productPatch(chart.rows, product)), {
      label: `${line.product} changed to ${product}`,
    });
  }

  // A merge in the picker can make two lines one, and then there is nothing left to pick for.
  if (picking && picking.lines !== chart.lines.length) setPicking(undefined);
  const line = picking && chart.lines[picking.index];
  const picker = line && (
    <DraftProducts
      draft={draft}
      {...(picking.isCopy ? { title: 'Copy the doses to' } : { selected: line.product })}
      onPick={({ name }) => (picking.isCopy ? copyTo : moveTo)(line, name)}
      onClose={() => setPicking(undefined)}
    />
  );
  return { offerFor, picker };
}
