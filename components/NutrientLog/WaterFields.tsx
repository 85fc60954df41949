import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { Card, layout, Row, Wrap } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/components/ui/theme';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { readWater } from '@/rules/input/fields';
import { BLANK, quantityDraft, waterText, type NumberDraft } from '@/rules/input/units';
import type { FedPlant, FeedingDraft, PlantWater } from '@/rules/plans/feedForm';
import type { Plant, WateringEvent } from '@/types/records';
import { timeText } from '@/utils/timeText';
import { nameList } from '@/utils/wording';

interface InLoggedWaterProps {
  watering: WateringEvent;
  name?: string;
  isOn: boolean;
  edit: EditDraft<FeedingDraft>;
}

function InLoggedWater({
  watering: { plantId, waterMl, at },
  name,
  isOn,
  edit,
}: InLoggedWaterProps) {
  const water = `the ${waterText(waterMl!, useNotation())} logged at ${timeText(at)}`;
  const change = (isIn: boolean) =>
    edit(({ apartIds }) => ({
      apartIds: isIn ? apartIds.filter((id) => id !== plantId) : [...apartIds, plantId],
    }));
  return (
    <SwitchRow
      label={name ? `${name}: in ${water}` : `In ${water}`}
      isOn={isOn}
      onChange={change}
    />
  );
}

interface WaterFieldsProps {
  plants: readonly FedPlant[];
  rows: readonly PlantWater[];
  draft: Pick<FeedingDraft, 'water' | 'logsWater'>;
  autoFocus: boolean;
  edit: EditDraft<FeedingDraft>;
  /** Given while the plants' own fields are hidden. */
  onShowEach?(): void;
}

export function WaterFields({
  plants,
  rows,
  draft,
  autoFocus,
  edit,
  onShowEach,
}: WaterFieldsProps) {
  const notation = useNotation();
  const [lastMl, otherLastMl] = new Set(plants.flatMap((plant) => plant.lastMl ?? []));
  const only = rows.length === 1 ? rows[0] : undefined;
  const watered = rows.flatMap((row) => (row.wateringId ? row.plant : []));
  const hasShared = only ? !only.wateringId : rows.some((row) => !row.recent);
  const setShared = (typed: NumberDraft) => edit({ water: typed, usesLastAmounts: false });

  return (
    <>
      {only?.recent && <InLoggedWater watering={only.recent} isOn={!hasShared} edit={edit} />}
      {!only && watered.length > 0 && (
        <Label kind="small">In the water that was just logged for {nameList(watered)}.</Label>
      )}
      {hasShared && (
        <QuantityField
          label="Water per plant"
          caption={watered.length > 0 ? 'Water per plant not yet watered' : undefined}
          quantity="water"
          autoFocus={autoFocus && watered.length === 0}
          value={draft.water}
          onChange={setShared}
          error={readWater(draft.water, notation).error}
        />
      )}
      {((hasShared && lastMl) || onShowEach) && (
        <Wrap style={styles.chips}>
          {onShowEach && <Chip label="Different amounts" onPress={onShowEach} />}
          {hasShared && otherLastMl && (
            <Chip
              label="Last amounts"
              onPress={() => edit({ usesLastAmounts: true, water: BLANK })}
            />
          )}
          {hasShared && lastMl && !otherLastMl && (
            <Chip
              label={`Last: ${waterText(lastMl, notation)}`}
              onPress={() => setShared(quantityDraft(lastMl, 'water', notation))}
            />
          )}
        </Wrap>
      )}
      {watered.length < rows.length && (
        <SwitchRow
          label={`Log this water as ${only?.recent ? 'another watering' : 'a watering too'}`}
          isOn={draft.logsWater}
          onChange={(logsWater) => edit({ logsWater })}
        />
      )}
    </>
  );
}

interface OwnWaterProps {
  plant: Plant;
  /** Its watering within the hour. */
  recent: WateringEvent | undefined;
  /** Absent while the feed goes in that watering. */
  text: string | undefined;
  error?: string;
  edit: EditDraft<FeedingDraft>;
}

export const OwnWater = memo(function OwnWater({
  plant,
  recent,
  text,
  error,
  edit,
}: OwnWaterProps) {
  return (
    <Card style={styles.own}>
      {recent && (
        <InLoggedWater watering={recent} name={plant.name} isOn={text === undefined} edit={edit} />
      )}
      {text !== undefined && (
        <Row>
          <Label kind="strong" style={layout.fill}>
            {recent ? 'Other water' : plant.name}
          </Label>
          <QuantityField
            label={`Water for ${plant.name}`}
            caption={null}
            quantity="water"
            value={{ text }}
            onChange={(typed) =>
              edit(({ ownWater }) => ({ ownWater: { ...ownWater, [plant.id]: typed } }))
            }
            error={error}
            style={layout.fill}
          />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  chips: { justifyContent: 'flex-end' },
  own: { paddingVertical: space.xs },
});
