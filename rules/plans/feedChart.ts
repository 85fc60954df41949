// The chart is laid out like the one on a bottle: a column for each run of weeks in which
// nothing changes. That keeps a year as readable as a month.
import type { CropPosition } from '@/rules/crops/phases';
import { nameKey, sameName } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import { isPhaseRow, lastWeekOf, phaseNamesIn, weekSpan } from './dosing';
import type { ValidPlanRow } from './planForm';

const MOST_SINGLE_WEEKS = 4;

interface Bar {
  row: ValidPlanRow;
  column: number;
  span: number;
}

/** The first week of each column, and then the week after the last. */
function weekEdges(rows: readonly ValidPlanRow[], currentWeeks: number[]) {
  const last = weekSpan(rows)?.to;
  if (last === undefined) return [];
  const edges =
    last <= MOST_SINGLE_WEEKS
      ? Array.from({ length: last + 1 }, (_, index) => index + 1)
      : [
          1,
          ...rows.flatMap((row) => (isPhaseRow(row) ? [] : [row.weekFrom, lastWeekOf(row) + 1])),
          ...currentWeeks.flatMap((week) => (week >= 1 && week <= last ? [week, week + 1] : [])),
        ];
  return [...new Set(edges)].sort((a, b) => a - b);
}

function stackBars(bars: Bar[]) {
  const lanes: Bar[][] = [];
  for (const bar of bars.sort((a, b) => a.column - b.column)) {
    const lane = lanes.find((placed) => placed.at(-1)!.column + placed.at(-1)!.span <= bar.column);
    if (lane) lane.push(bar);
    else lanes.push([bar]);
  }
  return lanes;
}

export function layOutFeedChart(rows: readonly ValidPlanRow[], crops: readonly CropPosition[]) {
  const currentWeeks = crops.map((crop) => crop.week);
  const edges = weekEdges(rows, currentWeeks);
  const weekColumns = edges.slice(0, -1).map((from, index) => {
    const to = edges[index + 1]! - 1;
    const label = from === to ? `Wk ${from}` : `Wk ${from}–${to}`;
    return { label, isCurrent: currentWeeks.includes(from) };
  });
  const phases = phaseNamesIn(rows.filter(isPhaseRow));
  const phaseColumns = phases.map((label) => ({
    label,
    isCurrent: crops.some(({ phaseName }) => phaseName !== undefined && sameName(phaseName, label)),
  }));

  function toBar(row: ValidPlanRow): Bar {
    if (isPhaseRow(row)) {
      const phase = phases.findIndex((name) => sameName(name, row.phaseName!));
      return { row, column: weekColumns.length + phase, span: 1 };
    }
    const column = edges.indexOf(row.weekFrom);
    return { row, column, span: edges.indexOf(lastWeekOf(row) + 1) - column };
  }

  return {
    columns: [...weekColumns, ...phaseColumns],
    products: [...groupBy(rows, (row) => nameKey(row.product)).values()].map((same) => ({
      name: same[0]!.product,
      lanes: stackBars(same.map(toBar)),
    })),
  };
}
