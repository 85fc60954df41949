import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { layout, Stack, Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import type { Checked } from '@/rules/input/checked';
import { readPercent, readWeek } from '@/rules/input/fields';
import { numberText } from '@/rules/input/numberText';
import type { NumberDraft } from '@/rules/input/units';
import { scaleDoses, shiftWeeks } from '@/rules/plans/planAdapt';
import type { RowDraft } from '@/rules/plans/planForm';
import { count } from '@/utils/wording';

type Rows = readonly RowDraft[];

export interface ToolProps {
  rows: Rows;
  onAdapt(label: string, rows: Rows): void;
}

/** A number to adapt the plan by, and why the last try was refused. */
function useTool(initial: string, onAdapt: ToolProps['onAdapt']) {
  const [value, setValue] = useState<NumberDraft>({ text: initial });
  const [refusal, setRefusal] = useState<string>();
  return {
    refusal,
    field: {
      value,
      style: styles.field,
      onChange(draft: NumberDraft) {
        setRefusal(undefined);
        setValue(draft);
      },
    },
    apply(label: string, result: Checked<Rows>) {
      setRefusal(result.error);
      if (result.value) onAdapt(label, result.value);
    },
  };
}

export function ScaleTool({ rows, onAdapt }: ToolProps) {
  const notation = useNotation();
  const { field, refusal, apply } = useTool('75', onAdapt);
  const { value: typed, error } = readPercent(field.value, notation);
  const scale = (percent: number) =>
    apply(`Doses scaled to ${numberText(percent, notation)}%`, scaleDoses(rows, percent, notation));
  return (
    <Stack>
      <Wrap style={styles.tool}>
        <NumberField {...field} label="Scale every dose to" unit="%" isWrong={!typed} />
        <Button label="Scale" disabled={!typed} onPress={() => typed && scale(typed)} />
        <Chip label="Half strength" onPress={() => scale(50)} />
      </Wrap>
      <ErrorText>{error ?? refusal}</ErrorText>
    </Stack>
  );
}

export function ShiftTool({ rows, onAdapt }: ToolProps) {
  const notation = useNotation();
  const { field, refusal, apply } = useTool('1', onAdapt);
  const { value: weeks, error } = readWeek(field.value, notation);
  const button = (label: string, sign: number) => (
    <Button
      label={label}
      disabled={!weeks}
      onPress={() =>
        weeks &&
        apply(
          `Shifted ${count(weeks, 'week')} ${label.toLowerCase()}`,
          shiftWeeks(rows, sign * weeks, notation),
        )
      }
    />
  );
  if (!rows.some((row) => row.weeks)) return null;
  return (
    <Stack style={layout.divided}>
      <Wrap style={styles.tool}>
        <NumberField {...field} label="Shift all weeks by" inputMode="numeric" isWrong={!weeks} />
        {button('Earlier', -1)}
        {button('Later', 1)}
      </Wrap>
      <ErrorText>{error ?? refusal}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 112 },
});
