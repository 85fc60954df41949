import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tap } from '@/components/ui/Tap';
import { colors, fontSize } from '@/components/ui/theme';
import type { Cell } from '@/rules/plans/chart/columns';
import type { ChartSizes } from './useChartViewport';

const MOST_AT_FULL_SIZE = 5;

export interface CellContent {
  label: string;
  text: string;
  /** In small print under it. */
  note?: string;
  look: keyof typeof looks;
}

interface ChartCellProps extends Cell, CellContent {
  lineIndex: number;
  columnIndex: number;
  sizes: ChartSizes;
  onPress(cell: Cell): void;
}

export const cellFrame = (lineIndex: number, columnIndex: number, sizes: ChartSizes) =>
  ({
    position: 'absolute',
    top: lineIndex * sizes.line,
    left: columnIndex * sizes.column,
    width: sizes.column,
    height: sizes.line,
  }) as const;

/** It takes only plain values, so that a keystroke draws just the cells that it changes. */
export const ChartCell = memo(function ChartCell(props: ChartCellProps) {
  const { label, text, note, look, lineIndex, columnIndex, sizes, onPress, ...cell } = props;
  const isFaint = look !== 'dose' && look !== 'doubtful';
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress(cell)}
      style={[styles.cell, looks[look], cellFrame(lineIndex, columnIndex, sizes)]}
    >
      {text !== '' && (
        <Label
          kind={isFaint ? 'body' : 'name'}
          color={isFaint ? colors.muted : undefined}
          style={[styles.text, text.length > MOST_AT_FULL_SIZE && styles.long]}
        >
          {text}
        </Label>
      )}
      {note ? (
        <Label kind="caption" color={colors.ink} numberOfLines={2} style={styles.text}>
          {note}
        </Label>
      ) : null}
    </Tap>
  );
});

const looks = StyleSheet.create({
  empty: { backgroundColor: colors.white },
  spare: { backgroundColor: colors.field },
  dose: { backgroundColor: colors.leafPale },
  carried: { backgroundColor: colors.leafPale },
  planned: { backgroundColor: colors.white },
  doubtful: { backgroundColor: colors.amberPale },
  missed: { backgroundColor: colors.coralPale },
});

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  text: { textAlign: 'center' },
  long: { fontSize: fontSize.caption },
});
