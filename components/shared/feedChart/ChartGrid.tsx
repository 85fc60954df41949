import { memo, useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { cellIn, type Cell, type Column } from '@/rules/plans/chart/columns';
import { doseLabel, type DosesPer, type Measure } from '@/rules/plans/doseUnits';
import { splitAtDifference } from '@/utils/wording';
import { ChartCell, type CellContent } from './ChartCell';
import { PEEK, type ChartViewport } from './useChartViewport';

interface LineNameProps {
  line: string;
  product: string;
  products: readonly string[];
  unit: string;
  top: number;
  height: number;
  onPress?(line: string): void;
}

const LineName = memo(function LineName(props: LineNameProps) {
  const { line, product, products, unit, onPress, ...frame } = props;
  const parts = splitAtDifference(product, products);
  const content = (
    <>
      {parts.map((part, index) => (
        <Label key={index} kind="caption" numberOfLines={2 / parts.length} style={styles.product}>
          {part}
        </Label>
      ))}
      <Label kind="caption">{onPress ? `${unit} ▾` : unit}</Label>
    </>
  );
  return onPress ? (
    <Tap
      aria-label={`Line of ${product}, in ${unit}`}
      onPress={() => onPress(line)}
      style={[styles.name, frame]}
    >
      {content}
    </Tap>
  ) : (
    <View style={[styles.name, frame]}>{content}</View>
  );
});

interface ChartGridProps<Line, Week> {
  lines: readonly Line[];
  columns: readonly Week[];
  per: DosesPer;
  viewport: Pick<ChartViewport, 'sizes' | 'lines' | 'columns' | 'acrossProps'>;
  describe(line: Line, column: Week): CellContent;
  onPressCell(cell: Cell): void;
  onPressLine?(line: string): void;
  /** Drawn over the cells. */
  children?: ReactNode;
}

/** Products down and weeks across. It draws only the cells that are near. */
export function ChartGrid<
  Line extends Measure & { key: string; product: string },
  Week extends Column,
>(props: ChartGridProps<Line, Week>) {
  const { lines, columns, per, viewport, describe, onPressCell, onPressLine, children } = props;
  const { sizes, lines: down, columns: along, acrossProps } = viewport;
  const drawnLines = lines.slice(down.from, down.to);
  const drawnColumns = columns.slice(along.from, along.to);
  const names = lines.map(({ product }) => product).join('\n');
  // The same list while only doses change, so that no name is drawn again.
  const products = useMemo(() => names.split('\n'), [names]);
  const height = lines.length * sizes.line;
  return (
    <View role="group" aria-label="Feed chart" style={[styles.body, { height }]}>
      <View style={{ width: sizes.names }}>
        {drawnLines.map((line, index) => (
          <LineName
            key={line.key}
            line={line.key}
            product={line.product}
            products={products}
            unit={doseLabel(line, per)}
            top={(down.from + index) * sizes.line}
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
        contentContainerStyle={{ width: columns.length * sizes.column + PEEK, height }}
      >
        {drawnLines.flatMap((line, lineIndex) =>
          drawnColumns.map((column, columnIndex) => (
            <ChartCell
              key={`${column.key}\n${line.key}`}
              {...cellIn(line.key, column)}
              {...describe(line, column)}
              lineIndex={down.from + lineIndex}
              columnIndex={along.from + columnIndex}
              sizes={sizes}
              onPress={onPressCell}
            />
          )),
        )}
        {children}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', backgroundColor: colors.white },
  name: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: space.s,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  product: { color: colors.ink, fontWeight: '600' },
});
