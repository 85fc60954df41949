// What the preview says of a chart.
import { LIMITS } from '@/rules/input/limits';
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { doseLabel } from '@/rules/plans/doseUnits';
import { groupBy } from '@/utils/lists';
import { textList } from '@/utils/wording';
import type { PastedPlan } from './chartPlan';
import { dosesOf, type ChartProduct } from './chartProducts';
import { unitLabel } from './chartUnits';
import type { ChartPeriod } from './periods';
import type { Chart } from './readChart';

const listText = (texts: readonly string[], most?: number) => textList([...new Set(texts)], most);

export const quotedList = (texts: readonly string[], most: number) =>
  listText(
    texts.map((text) => `“${text}”`),
    most,
  );

export function weeksText({ weeks }: ChartPeriod) {
  const [first, last] = [weeks[0]!, weeks.at(-1)!];
  const end = last.to ?? last.from;
  const span = first.from === end ? `Week ${end}` : `Weeks ${first.from}–${end}`;
  return last.to === null ? `${span}+` : span;
}

/** "2–7 ml/gal", in the chart's own units, so that it can be held against the chart. */
export const doseSpanText = (product: ChartProduct, marks: NumberMarks) =>
  [...groupBy(dosesOf([product]), unitLabel)]
    .map(([unit, doses]) => {
      const amounts = doses.map(({ amount }) => amount);
      const ends = new Set([Math.min(...amounts), Math.max(...amounts)]);
      return `${[...ends].map((end) => numberText(end, marks)).join('–')} ${unit}`.trim();
    })
    .join(', ');

function conversionsOf(product: ChartProduct, { rows, dosesPer }: PastedPlan) {
  const row = rows.find((each) => each.product === product.name);
  const planned = row && doseLabel(row, dosesPer);
  return dosesOf([product])
    .map(unitLabel)
    .filter((printed) => planned && printed !== planned)
    .map((printed) => `${printed} to ${planned}`);
}

/** Each way in which the plan will differ from what is printed. */
export function chartRemarks(chart: Chart, plan: PastedPlan | undefined) {
  const doses = dosesOf(chart.products);
  const ranges = doses.filter(({ isRange }) => isRange).map(({ cell }) => cell.text);
  const converted = plan ? chart.products.flatMap((product) => conversionsOf(product, plan)) : [];
  const skippedAfter = chart.periods.flatMap(({ weeks }) =>
    weeks
      .slice(0, -1)
      .flatMap(({ to, cell }, at) => (weeks[at + 1]!.from - 1 === to ? [] : cell.text)),
  );
  const endless = chart.periods.find(({ phaseName }) => !phaseName)?.weeks.find(({ to }) => !to);
  return [
    ranges.length > 0 && `A range takes its lower end: ${listText(ranges, 4)}.`,
    converted.length > 0 && `The plan converts ${listText(converted)}.`,
    skippedAfter.length > 0 &&
      `Weeks that are skipped, after ${quotedList(skippedAfter, 3)}, get no feed.`,
    endless && `“${endless.cell.text}” has no end, so it runs to week ${LIMITS.chartWeeks}.`,
  ].filter((remark) => typeof remark === 'string');
}
