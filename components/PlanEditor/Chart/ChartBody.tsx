import { memo, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { useLatest } from '@/hooks/useLatest';
import { numberText } from '@/rules/input/numberText';
import { cellIn, type Cell, type Column } from '@/rules/plans/chart/columns';
import { cellOf, type ChartLine } from '@/rules/plans/chart/layout';
import type { DoseNotation } from '@/rules/plans/doseField';
import { doseLabel, doseSize } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import { splitAtDifference } from '@/utils/wording';
import { CellInput } from './CellInput';
import { ChartCell } from './ChartCell';
import type { ChartCursor } from './useChartCursor';
import { PEEK, type ChartViewport } from './useChartViewport';

function describe(line: ChartLine, column: Column, notation: DoseNotation) {
  const name = `${line.product}, ${periodText(column)}`;
  if (column.isSpare) return { label: `${name}: add`, text: '', look: 'spare' } as const;
  const { dosePerL, isOverlap } = cellOf(line, column.section, column.weekFrom);
  if (dosePerL === 0) return { label: `${name}: none`, text: '', look: 'empty' } as const;
  const text = numberText(dosePerL / doseSize(line, notation.per), notation);
  const isCarried = line.typedIn && !line.typedIn.includes(column.key);
  const look = isOverlap ? 'overlap' : isCarried ? 'carried' : 'dose';
  return { label: `${name}: ${text} ${doseLabel(line, notation.per)}`, text, look } as const;
}

interface LineNameProps {
  line: string;
  product: string;
  products: readonly string[];
  unit: string;
  top: number;
  height: number;
  onPress(line: string): void;
}

const LineName = memo(function LineName(props: LineNameProps) {
  const { line, product, products, unit, onPress, ...frame } = props;
  const parts = splitAtDifference(product, products);
  return (
    <Tap
      aria-label={`Line of ${product}, in ${unit}`}
      onPress={() => onPress(line)}
      style={[styles.name, frame]}
    >
      {parts.map((part, index) => (
        <Label key={index} kind="caption" numberOfLines={2 / parts.length} style={styles.product}>
          {part}
        </Label>
      ))}
      <Label kind="caption">{unit} ▾</Label>
    </Tap>
  );
});

interface ChartBodyProps {
  cursor: ChartCursor;
  viewport: Pick<ChartViewport, 'sizes' | 'lines' | 'columns' | 'acrossProps'>;
  notation: DoseNotation;
  onPressLine(line: string): void;
}

export function ChartBody({ cursor, viewport, notation, onPressLine }: ChartBodyProps) {
  const { chart, open, moveTo } = cursor;
  const { sizes, lines, columns, acrossProps } = viewport;
  // Leaving a mistyped cell would bring its old dose back unnoticed.
  const tapCell = useLatest((cell: Cell) => void (open?.typing?.error || moveTo(cell)));
  const drawnLines = chart.lines.slice(lines.from, lines.to);
  const drawnColumns = cursor.columns.slice(columns.from, columns.to);
  const names = chart.lines.map(({ product }) => product).join('\n');
  // The same list while only doses change, so that no name is drawn again.
  const products = useMemo(() => names.split('\n'), [names]);
  const height = chart.lines.length * sizes.line;
  return (
    <View role="group" aria-label="Feed chart" style={[styles.body, { height }]}>
      <View style={{ width: sizes.names }}>
        {drawnLines.map((line, index) => (
          <LineName
            key={line.key}
            line={line.key}
            product={line.product}
            products={products}
            unit={doseLabel(line, notation.per)}
            top={(lines.from + index) * sizes.line}
            height={sizes.line}
            onPress={onPressLine}
          />
        ))}
      </View>
      <Animated.ScrollView
        {...acrossProps}
        horizontal
        persistentScrollbar
        snapToInterval={sizes.column}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width: cursor.columns.length * sizes.column + PEEK, height }}
      >
        {drawnLines.flatMap((line, down) =>
          drawnColumns.map((column, along) => (
            <ChartCell
              key={`${column.key}\n${line.key}`}
              {...cellIn(line.key, column)}
              {...describe(line, column, notation)}
              lineIndex={lines.from + down}
              columnIndex={columns.from + along}
              sizes={sizes}
              onPress={tapCell}
            />
          )),
        )}
        {open && (
          <CellInput
            open={open}
            shown={describe(open.line, open.column, notation).text}
            sizes={sizes}
          />
        )}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', backgroundColor: colors.white },
  name: {
    position: 'absolute',
    width: '100%',
    paddingLeft: space.s,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  product: { color: colors.ink, fontWeight: '600' },
});
