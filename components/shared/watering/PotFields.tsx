import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import { SAME_POT, thresholdDraft, type PotDraft } from '@/rules/watering/potForm';
import type { Pot } from '@/rules/watering/pots';
import { MISSING_ACTIONS } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { ThresholdField } from './ThresholdField';

function ThresholdButton({ pot, onPress }: { pot: Pot; onPress(): void }) {
  const notation = useNotation();
  const shown = pot.thresholdG && `Dry threshold: ${weightText(pot.thresholdG, notation)}`;
  return (
    <Button
      label={shown || MISSING_ACTIONS.threshold}
      icon={shown ? 'pencil-outline' : 'scale'}
      tone="quiet"
      onPress={onPress}
    />
  );
}

interface PotFieldsProps {
  draft: PotDraft & { plant: Plant };
  pot: Pot;
  readingG: number | null | undefined;
  /** Shows the threshold's field without being asked. */
  isOpen: boolean;
  /** A plant with nothing logged has no pot to leave. */
  canRepot?: boolean;
  onChange(patch: Partial<PotDraft>): void;
}

/** The threshold and "Repotted", as part of an entry's form. */
export function PotFields({
  draft,
  pot,
  readingG,
  isOpen,
  canRepot = true,
  onChange,
}: PotFieldsProps) {
  const notation = useNotation();
  const [wasAsked, setWasAsked] = useState(false);
  const { plant, threshold, isNewPot } = draft;
  const showsField = isOpen || wasAsked || isNewPot || threshold !== null;
  const whose = isNewPot ? 'the new pot' : pot.until < Infinity && 'the pot of that time';
  return (
    <>
      {showsField && (
        <ThresholdField
          caption={whose ? `Dry threshold of ${whose}` : undefined}
          value={thresholdDraft(draft, pot, notation)}
          autoFocus={wasAsked}
          speciesKey={plant.speciesKey}
          readingG={readingG}
          formerG={isNewPot ? pot.thresholdG : null}
          onChange={(typed) => onChange({ threshold: typed })}
        />
      )}
      {isNewPot && (
        <Label kind="small">
          Weights start afresh from here, and earlier entries stay as they were. This also suits
          heavy pruning or a harvest.
        </Label>
      )}
      <Wrap style={styles.actions}>
        {!showsField && <ThresholdButton pot={pot} onPress={() => setWasAsked(true)} />}
        {isNewPot ? (
          <Button label="Same pot" icon="undo" tone="quiet" onPress={() => onChange(SAME_POT)} />
        ) : (
          canRepot && (
            <Button
              label="Repotted"
              icon="shovel"
              tone="quiet"
              onPress={() => onChange({ isNewPot: true })}
            />
          )
        )}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', rowGap: 0 },
});
