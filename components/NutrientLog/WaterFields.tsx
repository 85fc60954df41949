import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/components/ui/theme';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { readWater } from '@/rules/input/fields';
import { quantityDraft, waterText, type NumberDraft } from '@/rules/input/units';
import type { FedPlant, FeedingDraft, FeedWater } from '@/rules/plans/feedForm';
import type { Plant } from '@/types/records';
import { nameList } from '@/utils/wording';

interface WaterFieldsProps {
  plants: readonly FedPlant[];
  water: FeedWater;
  autoFocus: boolean;
  edit: EditDraft<FeedingDraft>;
  /** Given while the plants' own fields are hidden. */
  onShowEach?(): void;
}

export function WaterFields({ plants, water, autoFocus, edit, onShowEach }: WaterFieldsProps) {
  const notation = useNotation();
  const { rows, shared, logsWater } = water;
  const [lastMl, otherLastMl] = new Set(plants.flatMap((plant) => plant.lastMl ?? []));
  const watered = rows.flatMap((row) => (row.wasWatered ? row.plant : []));
  const isMixed = watered.length > 0 && watered.length < rows.length;
  const setShared = (typed: NumberDraft) => edit({ water: typed, usesLastAmounts: false });

  return (
    <>
      {shared && (
        <QuantityField
          label="Water per plant"
          caption={isMixed ? 'Water per plant not yet watered' : undefined}
          quantity="water"
          autoFocus={autoFocus && watered.length === 0}
          value={shared}
          onChange={setShared}
          error={readWater(shared, notation).error}
        />
      )}
      {shared && (lastMl || onShowEach) && (
        <Wrap style={styles.chips}>
          {onShowEach && <Chip label="Different amounts" onPress={onShowEach} />}
          {otherLastMl && (
            <Chip
              label="Last amounts"
              onPress={() => edit({ usesLastAmounts: true, water: null })}
            />
          )}
          {lastMl && !otherLastMl && (
            <Chip
              label={`Last: ${waterText(lastMl, notation)}`}
              onPress={() => setShared(quantityDraft(lastMl, 'water', notation))}
            />
          )}
        </Wrap>
      )}
      <SwitchRow
        label="Log this water as a watering too"
        isOn={logsWater}
        onChange={(isOn) => edit({ logsWater: isOn })}
      />
      {watered.length > 0 && (
        <Label kind="small">
          Watered within the hour{logsWater && isMixed ? ', so given no second watering' : ''}:{' '}
          {nameList(watered)}.
        </Label>
      )}
    </>
  );
}

interface OwnWaterProps {
  plant: Plant;
  text: string;
  error?: string;
  edit: EditDraft<FeedingDraft>;
}

export const OwnWater = memo(function OwnWater({ plant, text, error, edit }: OwnWaterProps) {
  return (
    <Card style={[layout.row, styles.own]}>
      <Label kind="strong" style={layout.fill}>
        {plant.name}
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
    </Card>
  );
});

const styles = StyleSheet.create({
  chips: { justifyContent: 'flex-end' },
  own: { paddingVertical: space.xs },
});
