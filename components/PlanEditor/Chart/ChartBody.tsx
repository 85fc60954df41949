import { ChartGrid } from '@/components/shared/feedChart/ChartGrid';
import type { ChartViewport } from '@/components/shared/feedChart/useChartViewport';
import { useLatest } from '@/hooks/useLatest';
import { numberText } from '@/rules/input/numberText';
import type { Cell, Column } from '@/rules/plans/chart/columns';
import { cellOf, type ChartLine } from '@/rules/plans/chart/layout';
import type { DoseNotation } from '@/rules/plans/doseField';
import { doseLabel, doseSize } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import { CellInput } from './CellInput';
import type { ChartCursor } from './useChartCursor';

function describe(line: ChartLine, column: Column, notation: DoseNotation) {
  const name = `${line.product}, ${periodText(column)}`;
  const { dosePerL, isOverlap } = cellOf(line, column.section, column.weekFrom);
  const text = dosePerL ? numberText(dosePerL / doseSize(line, notation.per), notation) : '';
  // After "3+", week 4 has that dose too.
  if (column.isSpare) return { label: `${name}: add`, text, look: 'spare' } as const;
  if (!text) return { label: `${name}: none`, text, look: 'empty' } as const;
  const isCarried = line.typedIn && !line.typedIn.includes(column.key);
  const look = isOverlap ? 'doubtful' : isCarried ? 'carried' : 'dose';
  return { label: `${name}: ${text} ${doseLabel(line, notation.per)}`, text, look } as const;
}

interface ChartBodyProps {
  cursor: ChartCursor;
  viewport: Pick<ChartViewport, 'sizes' | 'lines' | 'columns' | 'acrossProps'>;
  notation: DoseNotation;
  onPressLine(line: string): void;
}

export function ChartBody({ cursor, viewport, notation, onPressLine }: ChartBodyProps) {
  const { chart, columns, open, moveTo } = cursor;
  // Leaving a mistyped cell would bring its old dose back unnoticed.
  const tapCell = useLatest((cell: Cell) => void (open?.typing?.error || moveTo(cell)));
  return (
    <ChartGrid
      lines={chart.lines}
      columns={columns}
      per={notation.per}
      viewport={viewport}
      describe={(line, column) => describe(line, column, notation)}
      onPressCell={tapCell}
      onPressLine={onPressLine}
    >
      {open && (
        <CellInput
          open={open}
          shown={describe(open.line, open.column, notation).text}
          sizes={viewport.sizes}
        />
      )}
    </ChartGrid>
  );
}
