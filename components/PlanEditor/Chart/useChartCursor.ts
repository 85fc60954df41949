import { useCallback, useMemo, useState } from 'react';
import { useLatest } from '@/hooks/useLatest';
import { carryOnTo, setDose } from '@/rules/plans/chart/cellEdits';
import { columnKey, columnsOf, nextCell, type Cell } from '@/rules/plans/chart/columns';
import { layOutChart, type Chart } from '@/rules/plans/chart/layout';
import { readCellDose } from '@/rules/plans/doseField';
import { Refusal } from '@/utils/refusal';
import { showFailure } from '@/utils/toast';
import type { PlanDraft } from '../usePlanDraft';

interface Typing {
  text: string;
  error?: string;
  /** Each keystroke starts again from here, so "1" on the way to "15" leaves no trace. */
  before: Chart;
  /** What the last keystroke made. Any other change to the rows ends the typing. */
  rows: Chart['rows'];
}

interface Cursor extends Cell {
  /** "Next" has just brought its week into the plan. */
  isAdded?: boolean;
}

const mistyped = ({ text, error }: Typing) =>
  new Refusal(`“${text}” was not taken, so that dose is as it was.`, { advice: error });

export type ChartCursor = ReturnType<typeof useChartCursor>;
export type OpenCell = NonNullable<ChartCursor['open']>;

/** The draft as a chart, and the one cell of it that is open for typing. */
export function useChartCursor({ doses, change, notation, lastStep }: PlanDraft) {
  const [cell, setCell] = useState<Cursor>();
  // A step that has something to say closes the cell, whose bar would hide it.
  const [said, setSaid] = useState(lastStep?.label);
  if (said !== lastStep?.label) {
    setSaid(lastStep?.label);
    if (lastStep?.label) setCell(undefined);
  }
  const [lastTyping, setTyping] = useState<Typing>();
  const chart = useMemo(() => layOutChart(doses), [doses]);
  const columns = useMemo(() => columnsOf(chart.sections, cell), [chart, cell]);

  const typing = lastTyping?.rows === doses.rows ? lastTyping : undefined;
  const moveTo = useLatest((target: Cursor | undefined) => {
    if (typing?.error) showFailure(mistyped(typing));
    setCell(target);
    setTyping(undefined);
  });

  const closeCell = useCallback(() => moveTo(undefined), [moveTo]);
  const always = { chart, columns, moveTo, closeCell };

  const wanted = cell && columnKey(cell);
  const lineIndex = chart.lines.findIndex(({ key }) => key === cell?.line);
  const columnIndex = columns.findIndex(({ key }) => key === wanted);
  const [line, column] = [chart.lines[lineIndex], columns[columnIndex]];
  if (!cell || !line || !column) return { ...always, open: undefined };

  const type = (text: string) => {
    const before = typing?.before ?? chart;
    const { value, error } = readCellDose(text, line, notation);
    const after = value === undefined ? before : setDose(before, cell, text.trim() ? value : null);
    change(after, { key: before });
    setTyping({ text, error, before, rows: after.rows });
  };
  const next = () => {
    if (typing?.error) return;
    const target = nextCell(chart, columns, cell);
    // The "Next" that ends a typed dose adds no week. From an untouched further week, each one does.
    const goesOn = !typing && (column.isSpare || cell.isAdded) && target?.section === cell.section;
    const longer = goesOn ? carryOnTo(chart, target) : chart;
    if (longer !== chart) change(longer);
    moveTo(target && { ...target, isAdded: longer !== chart });
  };
  const open = { cell, line, column, lineIndex, columnIndex, typing, type, next };
  return { ...always, open };
}
