// A phase's heading can stand in several places. The first that names every phase is taken.
import { nameKey, readName } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import { faultAt, type Cell } from './cells';
import type { ChartWeek, Line, SortedTable } from './tableLines';
import { readUnit } from './unitText';
import { isName, isPhaseLabel, isProductLabel, isReading, isStageName, isWeekLabel } from './words';

type Run = ChartWeek[];
/** A heading for each run of weeks. */
type Headings = (Cell | undefined)[];

/** "Bloom phase (12 h)" is "Bloom". */
const phaseNameIn = ({ text }: Cell) =>
  readUnit(text)
    .rest.replace(/ ?\([^()]*\)|:$/g, '')
    .replace(/ (?:phase|stage|period|weeks?)$/i, '');

const canHead = ({ text }: Cell) =>
  isStageName(text) ||
  (isName(text) && !isProductLabel(text) && (/\d/.test(text) || !isReading(text)));

/** A heading spans the weeks up to the next, and names the phase if that is most of them. */
function spanning(run: Run, cellAt: (week: ChartWeek) => Cell | undefined) {
  const cells = run.map(cellAt).map((cell) => (cell && canHead(cell) ? cell : undefined));
  let current = cells.find(Boolean);
  if (!current) return undefined;
  const spread = cells.map((cell) => (current = cell ?? current)!);
  const spans = groupBy(spread, (cell) => nameKey(phaseNameIn(cell)));
  return [...spans.values()].find((span) => 2 * span.length > run.length)?.[0];
}

/** A web page's merged cells are copied as one cell each, so only their order is left. */
const inOrder = ({ label, byWeek, beside }: Line) =>
  [...(label ? [label] : []), ...beside, ...byWeek.values()].filter(canHead);

function captionsAbove(runs: Run[], tables: readonly SortedTable[], captions: readonly Cell[]) {
  const products = tables.flatMap((table) => table.products);
  const lastRowOf = (week: ChartWeek) =>
    Math.max(week.cell.row, ...products.map(({ byWeek }) => byWeek.get(week)?.row ?? 0));
  // Above a chart's only table stands its title.
  const top = tables.length > 1 ? 0 : products[0]!.label.row;
  return runs.map(([first], index) => {
    const previous = runs[index - 1]?.at(-1);
    const from = previous ? lastRowOf(previous) : 0;
    const above = captions.filter((cell) => cell.row > from && cell.row < first!.cell.row);
    return (
      above.findLast(({ text }) => isStageName(text)) ??
      above.findLast((cell) => cell.row > top && canHead(cell))
    );
  });
}

export function namePhases(runs: Run[], tables: readonly SortedTable[], captions: readonly Cell[]) {
  const tableOf = ([first]: Run) => tables.find(({ weeks }) => weeks.includes(first!))!;
  const inWeeks = (part: 'phase' | 'remark') =>
    runs.map((run) => spanning(run, (week) => ({ ...week.cell, text: week[part] })));
  const lines = tables[0]!.others;
  const mayHead = ({ label }: Line) =>
    !label || !isReading(label.text) || isPhaseLabel(label.text) || isWeekLabel(label.text);

  const sources: Headings[] = [
    inWeeks('phase'),
    runs.map((run) => tableOf(run).corners.find(({ text }) => isStageName(text))),
    captionsAbove(runs, tables, captions),
    ...lines.flatMap((line, index) =>
      mayHead(line)
        ? [runs.map((run) => spanning(run, (week) => tableOf(run).others[index]?.byWeek.get(week)))]
        : [],
    ),
    inWeeks('remark'),
    ...lines
      .filter(mayHead)
      .map(inOrder)
      .filter((cells) => cells.length === runs.length),
    runs.map((run) => tableOf(run).corners.find(canHead)),
  ];

  let mostNamed = 0;
  for (const headings of sources) {
    const names = headings.map((cell) => cell && readName(phaseNameIn(cell)).value);
    const keys = names.map((name) => name && nameKey(name));
    const unnamed = keys.findIndex((key, index) => !key || keys.indexOf(key) < index);
    if (unnamed < 0) {
      return runs.map((weeks, at) => ({ phaseName: names[at]!, heading: headings[at], weeks }));
    }
    mostNamed = Math.max(mostNamed, unnamed);
  }
  throw faultAt(
    runs[mostNamed]![0]!.cell,
    'begins a phase, as the weeks start again at 1. Give each phase a heading of its own, such as Grow or Bloom.',
  );
}
