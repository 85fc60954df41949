import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { StatusIcon, StatusWord } from '@/components/shared/plants/StatusIcon';
import { ThresholdField } from '@/components/shared/watering/ThresholdField';
import { WeightDoubt } from '@/components/shared/watering/WeightDoubt';
import type { Focusable } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Card, Fields, layout, Wrap } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { useWaterNowHaptic } from '@/hooks/useWaterNowHaptic';
import { selectWaterings } from '@/redux/selectors/records';
import { selectOutlook } from '@/redux/selectors/status';
import { readWeight } from '@/rules/input/fields';
import { quantityDraft, weightText } from '@/rules/input/units';
import { checkAmounts, weightAfter } from '@/rules/watering/entries';
import { doubtAbout, entriesBefore, refillAmount } from '@/rules/watering/entryAdvice';
import type { RoundRow } from '@/rules/watering/roundForm';
import { statusOfWeight } from '@/rules/watering/status';
import { estimateText } from '@/rules/watering/statusText';

export type Column = 'weight' | 'water';

interface RoundCardProps {
  row: RoundRow;
  index: number;
  /** Set when the round is back-dated. */
  at: number | undefined;
  autoFocus: Column | undefined;
  isLast: boolean;
  onChange(id: string, patch: Partial<RoundRow>): void;
  onNext(column: Column, index: number): void;
  register(column: Column, index: number, field: Focusable | null): void;
}

export const RoundCard = memo(function RoundCard(props: RoundCardProps) {
  const { row, index, at, autoFocus, isLast, onChange, onNext, register } = props;
  const { plant } = row;
  const notation = useNotation();
  const outlook = useSelect(selectOutlook, plant);
  const entries = useSelect(selectWaterings, plant.id);
  const { fields, amounts } = checkAmounts(row, notation);
  const weightG = fields.weightBeforeG.value;
  const readStatus = statusOfWeight(
    weightG ?? null,
    readWeight(row.threshold, notation).value ?? null,
  );
  const status = weightG ? readStatus : outlook.status;
  const afterG = amounts && weightAfter(amounts);
  const earlier = entriesBefore(entries, at);
  const doubt = weightG ? doubtAbout(earlier, weightG) : null;
  const refillMl = weightG ? refillAmount(earlier, weightG) : null;
  // Says how much to pour, without filling it in or moving the rows.
  const refillHint = refillMl
    ? `Refill ${quantityDraft(refillMl, 'water', notation).text}`
    : undefined;
  const hasNewThreshold =
    (row.threshold.stored ?? row.threshold.text) !== (plant.dryThresholdG ?? '');
  useWaterNowHaptic(readStatus, weightG);

  const field = (column: Column, name: string, error?: string) => (
    <QuantityField
      ref={(input) => register(column, index, input)}
      label={`${name}, ${plant.name}`}
      caption={index === 0 ? name : null}
      quantity={column}
      placeholder={column === 'water' ? refillHint : undefined}
      autoFocus={autoFocus === column}
      value={row[column]}
      onChange={(draft) => onChange(row.id, { [column]: draft })}
      onNext={isLast && column === 'water' ? undefined : () => onNext(column, index)}
      error={error}
      style={layout.fill}
    />
  );

  return (
    <Card style={styles.card}>
      <Wrap style={styles.title}>
        <StatusIcon status={status} size={22} />
        <Label kind="name">{plant.name}</Label>
        {status !== 'unknown' && <StatusWord status={status} />}
        <Label kind="small" style={styles.weight}>
          {afterG
            ? `${weightText(afterG, notation)} after`
            : weightG
              ? ''
              : estimateText(outlook, notation)}
        </Label>
      </Wrap>
      <Fields>
        {field('weight', 'Weight before', fields.weightBeforeG.error)}
        {field('water', 'Water amount', fields.waterMl.error)}
      </Fields>
      {doubt && <WeightDoubt doubt={doubt} />}
      {(doubt?.kind === 'heavy' || hasNewThreshold) && (
        <ThresholdField
          value={row.threshold}
          weightG={weightG}
          onChange={(threshold) => onChange(row.id, { threshold })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.s, gap: space.xs },
  title: { rowGap: 0 },
  weight: { marginLeft: 'auto' },
});
