import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { PotFields } from '@/components/shared/watering/PotFields';
import { Icon } from '@/components/ui/Icon';
import { Heading } from '@/components/ui/Label';
import { Card, Fields, layout, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import type { FieldRef } from '@/components/ui/useListFocus';
import { useEntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';
import { selectHistory } from '@/redux/selectors/status';
import { quantityDraft } from '@/rules/input/units';
import { checkPlantEntry } from '@/rules/watering/entryForm';
import { potAt } from '@/rules/watering/pots';
import type { Column, RoundRow } from '@/rules/watering/roundForm';
import { RoundTitle } from './RoundTitle';

interface RoundCardProps {
  row: RoundRow;
  index: number;
  at: number;
  startsCrop: boolean;
  /** Another crop's plant has the same name. */
  hasNamesake: boolean;
  autoFocus: Column | undefined;
  isLast: boolean;
  onChange(id: string, patch: Partial<RoundRow>): void;
  onNext(column: Column, index: number): void;
  fieldRef: FieldRef;
}

export const RoundCard = memo(function RoundCard(props: RoundCardProps) {
  const { row, index, at, startsCrop, hasNamesake, autoFocus, isLast, onChange, onNext } = props;
  const { id, plant } = row;
  const notation = useNotation();
  const crop = useSelect(selectCrop, plant.cropId);
  const pot = potAt(useSelect(selectHistory, plant).log.pots, at);
  const checked = checkPlantEntry(row, pot, notation);
  const advice = useEntryAdvice(row, checked, at);
  const [wasOpened, setWasOpened] = useState(false);
  // A change that will be saved stays in sight.
  const showsPot = wasOpened || checked.potChange !== undefined;
  const name = hasNamesake ? `${plant.name}, ${crop?.name}` : plant.name;
  // Says how much to pour, without filling it in or moving the rows.
  const refill = advice.refillMl && quantityDraft(advice.refillMl, 'water', notation).text;

  const field = (column: Column, caption: string, error?: string) => (
    <QuantityField
      ref={props.fieldRef(id, column)}
      label={`${caption}, ${name}`}
      caption={index === 0 ? caption : null}
      quantity={column}
      placeholder={column === 'water' && refill ? `Refill ${refill}` : undefined}
      autoFocus={autoFocus === column}
      value={row[column]}
      onChange={(draft) => onChange(id, { [column]: draft })}
      onNext={isLast && column === 'water' ? undefined : () => onNext(column, index)}
      error={error}
      style={layout.fill}
    />
  );

  return (
    <>
      {startsCrop && (
        <Heading kind="strong" style={styles.crop}>
          {crop?.name}
        </Heading>
      )}
      <Card style={styles.card}>
        <Row style={styles.top}>
          <RoundTitle plant={plant} advice={advice} />
          <Tap
            aria-label={`Threshold or new pot, ${name}`}
            aria-expanded={showsPot}
            onPress={() => setWasOpened(!showsPot)}
            style={styles.more}
          >
            <Icon name={showsPot ? 'chevron-up' : 'dots-horizontal'} />
          </Tap>
        </Row>
        <Fields>
          {field('weight', 'Weight before', checked.fields.weightBeforeG.error)}
          {field('water', 'Water amount', checked.fields.waterMl.error)}
        </Fields>
        {showsPot && (
          <PotFields
            isOpen
            draft={row}
            pot={pot}
            readingG={advice.readingG}
            onChange={(patch) => onChange(id, patch)}
          />
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  crop: { paddingBottom: space.xs, paddingLeft: space.xs },
  card: { paddingTop: space.xs, paddingBottom: space.s, gap: space.xs },
  top: { gap: 0 },
  more: { alignItems: 'center', marginRight: -space.m },
});
