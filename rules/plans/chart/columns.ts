// Weeks in which nothing changes share a column, which keeps a year as readable as a month.
import type { CropPosition } from '@/rules/crops/phases';
import { LIMITS } from '@/rules/input/limits';
import { isActive, type Period } from '../dosing';
import { cellOf, type Chart, type ChartSection } from './layout';

// Between two sections one further week is enough. After the last there is room to skip ahead,
// and more of it while typing, so that a season of one dose takes a swipe.
const SPARE_WEEKS = { between: [1, 1], atEnd: [5, 30] } as const;

/** A place in the chart, by keys and by its column's first week, so that it outlasts an edit. */
export interface Cell {
  line: string;
  section: string;
  week: number;
}

export interface Column extends Period {
  key: string;
  section: string;
  /** A further week, which joins the plan once a dose is typed in it. */
  isSpare: boolean;
}

export const columnKey = ({ section, week }: Omit<Cell, 'line'>) => `${week} ${section}`;

export const cellIn = (line: string, { section, weekFrom }: Column): Cell => ({
  line,
  section,
  week: weekFrom,
});

export const firstSpareWeek = ({ edges, runsOn }: ChartSection) => edges.at(-1)! + Number(runsOn);

export const weeksFrom = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

function sectionColumns(section: ChartSection, lastSpare: number) {
  const { key, period, phaseName, edges, runsOn } = section;
  const column = (week: number, weekTo: number | null, isSpare: boolean): Column => ({
    key: columnKey({ section: key, week }),
    section: key,
    period,
    phaseName,
    weekFrom: week,
    weekTo,
    isSpare,
  });
  return [
    ...edges.slice(1).map((next, index) => column(edges[index]!, next - 1, false)),
    ...(runsOn ? [column(edges.at(-1)!, null, false)] : []),
    ...weeksFrom(firstSpareWeek(section), lastSpare).map((week) =>
      column(week, runsOn ? null : week, true),
    ),
  ].filter(({ weekFrom }) => weekFrom <= LIMITS.weeks);
}

/** There is always a week after the one that the cursor is in. */
export const columnsOf = (sections: readonly ChartSection[], cursor?: Cell) =>
  sections.flatMap((section) => {
    const [usual, whileTyping] = SPARE_WEEKS[section === sections.at(-1) ? 'atEnd' : 'between'];
    const afterCursor = cursor?.section === section.key ? cursor.week + whileTyping : 0;
    return sectionColumns(section, Math.max(firstSpareWeek(section) + usual - 1, afterCursor));
  });

/** Where a crop stands: in a column with doses if there is one, and else at the plan's end. */
export function columnFor({ lines }: Chart, columns: readonly Column[], position: CropPosition) {
  const active = columns.filter((column) => !column.isSpare && isActive(column, position));
  const hasDose = ({ section, weekFrom }: Column) =>
    lines.some((line) => cellOf(line, section, weekFrom).dosePerL);
  const isPastEnd = !position.phaseName || columns.some(({ period }) => period === 'cropWeeks');
  const end = isPastEnd ? columns.findLast(({ isSpare }) => !isSpare) : undefined;
  return columns.indexOf((active.findLast(hasDose) ?? active.at(-1) ?? end)!);
}

export function columnLabel({ weekFrom, weekTo, isSpare }: Column) {
  if (isSpare || weekFrom === weekTo) return String(weekFrom);
  return weekTo === null ? `${weekFrom}+` : `${weekFrom}–${weekTo}`;
}

export function sectionTitle({ period, phaseName }: ChartSection) {
  if (period === 'phaseWeeks') return phaseName ?? 'Any phase';
  return phaseName === null ? 'Crop weeks' : `Crop weeks in ${phaseName}`;
}

/** Along the line. A phase grows under its first line, and later lines pass on to the next phase. */
export function nextCell({ lines, sections }: Chart, columns: readonly Column[], cell: Cell) {
  const at = columns.findIndex(({ key }) => key === columnKey(cell));
  const mayGrow =
    columns[at]!.isSpare ||
    cell.section === sections.at(-1)!.key ||
    lines.every((line) => (line.key === cell.line ? line.typedIn : !line.rows.has(cell.section)));
  const next = columns.slice(at + 1).find(({ isSpare }) => mayGrow || !isSpare);
  return next && cellIn(cell.line, next);
}

/** The start of the line's next section, or else of the next line. */
export function nextStart({ lines, sections }: Chart, cell: Cell): Cell | undefined {
  const section = sections[sections.findIndex(({ key }) => key === cell.section) + 1];
  if (section) return { line: cell.line, section: section.key, week: 1 };
  const line = lines[lines.findIndex(({ key }) => key === cell.line) + 1];
  return line && { line: line.key, section: sections[0]!.key, week: 1 };
}
