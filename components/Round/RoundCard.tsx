import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DryHint } from '@/components/shared/guide/DryHint';
import { EntryHints } from '@/components/shared/watering/EntryHints';
import { PotFields } from '@/components/shared/watering/PotFields';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Heading } from '@/components/ui/Label';
import { Card, Fields, Fill, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { space } from '@/components/ui/theme';
import { useEntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';
import { BLANK, isBlank, quantityDraft } from '@/rules/input/units';
import { checkPlantEntry } from '@/rules/watering/entryForm';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import { potAt } from '@/rules/watering/pots';
import type { Column, RoundRow } from '@/rules/watering/roundForm';
import { RoundField, type RoundHandlers } from './RoundField';
import { RoundTitle } from './RoundTitle';

interface RoundCardProps extends RoundHandlers {
  row: RoundRow;
  status: PlantStatus;
  index: number;
  at: number;
  startsCrop: boolean;
  /** Another crop's plant has the same name. */
  hasNamesake: boolean;
  autoFocus: Column | undefined;
  isWeighed: boolean;
  isLast: boolean;
}

export const RoundCard = memo(function RoundCard(props: RoundCardProps) {
  const { row, status, index, at, startsCrop, hasNamesake, ...rest } = props;
  const { autoFocus, isWeighed, isLast, ...handlers } = rest;
  const { id, plant } = row;
  const notation = useNotation();
  const crop = useSelect(selectCrop, plant.cropId);
  const pot = potAt(status.summary.log.pots, at);
  const checked = checkPlantEntry(row, pot, notation);
  const advice = useEntryAdvice(row, checked, status, at);
  const [wasOpened, setWasOpened] = useState(false);
  // A change that will be saved stays in sight.
  const showsPot = wasOpened || checked.potChange !== undefined;
  const name = hasNamesake ? `${plant.name}, ${crop?.name}` : plant.name;
  // Says how much to pour, without filling it in or moving the rows.
  const refill = advice.refillMl && quantityDraft(advice.refillMl, 'water', notation).text;

  const showsWeight =
    isWeighed || showsPot || !isBlank(row.weight) || status.summary.weighing !== null;
  const isToCheck = status.need === 'check' || row.isMoist;

  const field = { ...handlers, id, index, name };
  const change = (patch: Partial<RoundRow>) => handlers.onChange(id, patch);
  const moist = isToCheck && (
    <Chip
      role="checkbox"
      label="Still moist"
      aria-label={`Still moist, ${name}`}
      isSelected={row.isMoist}
      onPress={() => change({ isMoist: !row.isMoist, water: BLANK, isFlush: undefined })}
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
          <RoundTitle status={status} advice={advice} />
          <Tap
            aria-label={`More, ${name}`}
            aria-expanded={showsPot}
            onPress={() => setWasOpened(!showsPot)}
            style={styles.more}
          >
            <Icon name={showsPot ? 'chevron-up' : 'dots-horizontal'} />
          </Tap>
        </Row>
        {isToCheck && <DryHint speciesKey={plant.speciesKey} kind="caption" />}
        <Fields>
          {showsWeight ? (
            <RoundField
              {...field}
              column="weight"
              placeholder="Weight"
              autoFocus={autoFocus === 'weight'}
              value={row.weight}
              error={checked.fields.weightBeforeG.error}
            />
          ) : (
            <Fill>{moist}</Fill>
          )}
          <RoundField
            {...field}
            column="water"
            isLast={isLast}
            autoFocus={autoFocus === 'water'}
            placeholder={refill ? `Refill ${refill}` : 'Water'}
            value={row.water}
            error={checked.fields.waterMl.error}
          />
        </Fields>
        {showsWeight && moist}
        <EntryHints advice={advice} isFlush={row.isFlush} onChange={change} />
        {showsPot && (
          <PotFields
            isOpen={isWeighed || !isBlank(row.weight)}
            draft={row}
            pot={pot}
            advice={advice}
            onChange={change}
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
