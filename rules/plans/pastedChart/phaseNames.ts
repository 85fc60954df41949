// A phase's heading can stand in several places. The one that names the most phases is taken.
import { nameKey } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import type { Cell } from './cells';
import type { Run } from './parts';
import type { ChartWeek } from './tableLines';
import { withoutUnits } from './unitText';
import { canHead, isNoDose, isStageName } from './words';

/** "Bloom phase (12 h)" is "Bloom". */
export const phaseNameIn = ({ text }: Cell) =>
  withoutUnits(text)
    .replace(/ ?\([^()]*\)|[:*]+$/g, '')
    .replace(/ (?:phase|stage|period|weeks?)$/i, '');

const isHeading = (cell?: Cell) => Boolean(cell && canHead(cell.text) && !isNoDose(cell.text));

export function findHeadings(runs: readonly Run[], captions: readonly Cell[]) {
  /** A heading spans the weeks up to the next. It must span most of a phase, or all of a chart. */
  function spanning({ weeks }: Run, cellAt: (week: ChartWeek) => Cell | undefined) {
    const cells = weeks.map(cellAt).map((cell) => (isHeading(cell) ? cell : undefined));
    let current = cells.find(Boolean);
    const spread = current ? cells.map((cell) => (current = cell ?? current)!) : [];
    const spans = [...groupBy(spread, (cell) => nameKey(phaseNameIn(cell))).values()];
    return spans.find((span) =>
      runs.length > 1 ? 2 * span.length > weeks.length : !spans[1],
    )?.[0];
  }

  function captionAbove({ weeks, table }: Run, at: number) {
    const last = runs[at - 1]?.weeks.at(-1);
    const rows = runs[at - 1]?.table.figureLines.map(({ byWeek }) => byWeek.get(last!)?.row ?? 0);
    const from = Math.max(last?.cell.row ?? 0, ...(rows ?? []));
    const above = captions.filter(({ row }) => row > from && row < weeks[0]!.cell.row);
    // Above a chart's only table stands its title.
    const top = runs.some((run) => run.table !== table) ? 0 : table.corners[0]?.row;
    return (
      above.findLast(({ text }) => isStageName(text)) ??
      above.findLast(
        (cell) => (runs.length === 1 || cell.row > (top ?? Infinity)) && isHeading(cell),
      )
    );
  }

  const inWeeks = (part: 'phase' | 'remark') =>
    runs.map((run) => spanning(run, (week) => ({ ...week.cell, text: week[part] })));
  const lines = runs[0]!.table.others;
  // A product with only dashes heads nothing.
  const worded = lines.filter(({ byWeek }) => ![...byWeek.values()].some((c) => isNoDose(c.text)));

  const sources = [
    inWeeks('phase'),
    runs.map(({ table }) => table.corners.find(({ text }) => isStageName(text))),
    runs.map(captionAbove),
    ...lines.map((_, at) =>
      runs.map((run) => spanning(run, (week) => run.table.others[at]?.byWeek.get(week))),
    ),
    inWeeks('remark'),
    // A web page's merged cells are copied as one cell each, so only their order is left.
    ...worded.map(({ cells }) => cells.filter(isHeading)).filter((c) => c.length === runs.length),
    runs.map(({ table }) => table.corners.find(isHeading)),
  ].map((cells) =>
    cells.map((cell, at) => (runs[at]!.weeks[0]!.isStage ? runs[at]!.weeks[0]!.cell : cell)),
  );
  const named = (cells: (Cell | undefined)[]) =>
    new Set(cells.flatMap((cell) => (cell ? nameKey(phaseNameIn(cell)) : []))).size;
  return sources.reduce((best, next) => (named(next) > named(best) ? next : best));
}
