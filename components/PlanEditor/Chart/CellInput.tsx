import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { cellFrame } from '@/components/shared/feedChart/ChartCell';
import type { ChartSizes } from '@/components/shared/feedChart/useChartViewport';
import { focusInput } from '@/components/ui/keyboard';
import { colors, fontSize, radius } from '@/components/ui/theme';
import { LIMITS } from '@/rules/input/limits';
import { periodText } from '@/rules/plans/dosing';
import type { OpenCell } from './useChartCursor';

interface CellInputProps {
  open: OpenCell;
  /** The cell's dose. */
  shown: string;
  sizes: ChartSizes;
}

/**
 * The chart's only input. It moves from cell to cell, so the keyboard stays up. It starts empty
 * over the cell's dose, which typing then replaces with no selection to keep in step.
 */
export function CellInput({ open, shown, sizes }: CellInputProps) {
  const { cell, line, column, typing } = open;
  const input = useRef<TextInput>(null);
  useEffect(() => focusInput(input.current), [cell]);
  return (
    <TextInput
      ref={input}
      aria-label={`${line.product}, ${periodText(column)}`}
      inputMode="decimal"
      // On iOS a named key would add a second bar above the keyboard, beside the chart's own Next.
      enterKeyHint={Platform.OS === 'ios' ? undefined : 'next'}
      submitBehavior="submit"
      blurOnSubmit={false}
      autoComplete="off"
      maxLength={LIMITS.nameLength}
      value={typing?.text ?? ''}
      placeholder={shown}
      placeholderTextColor={colors.muted}
      onChangeText={open.type}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && !typing && open.type('')}
      onSubmitEditing={open.next}
      style={[
        styles.input,
        cellFrame(open.lineIndex, open.columnIndex, sizes),
        Boolean(typing?.error) && styles.wrong,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.leafDark,
    borderRadius: radius.small,
    backgroundColor: colors.white,
    color: colors.ink,
    fontSize: fontSize.body,
    fontWeight: '600',
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  wrong: { borderColor: colors.coralDark, backgroundColor: colors.coralPale },
});
