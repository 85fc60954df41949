import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Label } from '@/components/ui/Label';
import { layout, Stack, Wrap } from '@/components/ui/layout';
import type { Checked } from '@/rules/input/checked';
import { readPercent, readWeek } from '@/rules/input/fields';
import type { NumberDraft } from '@/rules/input/units';
import { withRows } from '@/rules/plans/chart/storedPhases';
import { isPhaseRow, phaseNamesIn } from '@/rules/plans/dosing';
import { scaleDoses, shiftWeeks, type Adaptation } from '@/rules/plans/planAdapt';
import type { RowDraft } from '@/rules/plans/planForm';
import { textList } from '@/utils/wording';
import type { PlanDraft } from './usePlanDraft';

/** A number to adapt the plan by, and why the last try was refused. */
function useTool(initial: string, { doses, change }: PlanDraft) {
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
    apply(adaptation: Adaptation, result: Checked<readonly RowDraft[]>) {
      setRefusal(result.error);
      if (result.value) change(withRows(doses, result.value), { adaptation });
    },
  };
}

export function ScaleTool({ draft }: { draft: PlanDraft }) {
  const { doses, notation } = draft;
  const { field, refusal, apply } = useTool('75', draft);
  const { value: typed, error } = readPercent(field.value, notation);
  const scale = (percent: number) => apply({ percent }, scaleDoses(doses.rows, percent, notation));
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

export function ShiftTool({ draft }: { draft: PlanDraft }) {
  const { doses, notation } = draft;
  const { field, refusal, apply } = useTool('1', draft);
  const { value: weeks, error } = readWeek(field.value, notation);
  const button = (label: string, sign: number) => (
    <Button
      label={label}
      repeats
      disabled={!weeks}
      onPress={() =>
        weeks && apply({ weeks: sign * weeks }, shiftWeeks(doses.rows, sign * weeks, notation))
      }
    />
  );
  if (doses.rows.every(isPhaseRow)) return null;
  const phases = phaseNamesIn(draft.rows.filter(isPhaseRow));
  return (
    <Stack style={layout.divided}>
      <Wrap style={styles.tool}>
        <NumberField {...field} label="Shift all weeks by" inputMode="numeric" isWrong={!weeks} />
        {button('Earlier', -1)}
        {button('Later', 1)}
      </Wrap>
      {phases.length > 0 && (
        <Label kind="small">
          Only crop weeks shift. The weeks of {textList(phases)} stay, and move with their phase.
        </Label>
      )}
      <ErrorText>{error ?? refusal}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 112 },
});
