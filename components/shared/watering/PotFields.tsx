import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { PlantEntryDraft } from '@/rules/watering/entryForm';
import { SAME_POT, thresholdDraft } from '@/rules/watering/potForm';
import type { Pot } from '@/rules/watering/pots';
import { MISSING_ACTIONS } from '@/rules/watering/statusText';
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
  draft: PlantEntryDraft;
  pot: Pot;
  advice: EntryAdvice;
  /** Shows the threshold's field without being asked. */
  isOpen: boolean;
  /** A plant with nothing logged has no pot to leave, and its first watering stays plain. */
  hasEntries?: boolean;
  onChange(patch: Partial<PlantEntryDraft>): void;
}

/** The threshold, "Repotted" and "Flush", as part of an entry's form. */
export function PotFields({
  draft,
  pot,
  advice,
  isOpen,
  hasEntries = true,
  onChange,
}: PotFieldsProps) {
  const notation = useNotation();
  const [wasAsked, setWasAsked] = useState(false);
  const { plant, threshold, isNewPot } = draft;
  const showsField = isOpen || wasAsked || isNewPot || threshold !== null;
  const showsAnswers = draft.isFlush !== undefined || advice.flush !== null || advice.doubtsWater;
  const whose = isNewPot ? 'the new pot' : pot.until < Infinity && 'the pot of that time';
  return (
    <>
      {showsField && (
        <ThresholdField
          caption={whose ? `Dry threshold of ${whose}` : undefined}
          value={thresholdDraft(draft, pot, notation)}
          autoFocus={wasAsked}
          speciesKey={plant.speciesKey}
          readingG={advice.readingG}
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
          hasEntries && (
            <Button
              label="Repotted"
              icon="shovel"
              tone="quiet"
              onPress={() => onChange({ isNewPot: true })}
            />
          )
        )}
        {!showsAnswers && (hasEntries || advice.entry?.weightAfterG) && (
          <Button label="Flush" tone="quiet" onPress={() => onChange({ isFlush: true })} />
        )}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', gap: 0 },
});
