import { valuesOf } from '@/rules/input/checked';
import { readMoment, readNote, readWeight, type Moment } from '@/rules/input/fields';
import { quantityDraft, type Notation } from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';
import { checkAmounts, type AmountsDraft } from './entries';
import { changesPot, SAME_POT, thresholdDraft, type PotDraft } from './potForm';
import { potAt, potsWithout, type Pot } from './pots';

/** What the log, or one row of a round, holds for a plant. */
export interface PlantEntryDraft extends AmountsDraft, PotDraft {
  plant: Plant;
}

interface EntryDraft extends PlantEntryDraft {
  moment: Moment | null;
  note: string;
}

/** `newPot` is the one that the entry starts. */
export const entryDraft = (
  plant: Plant,
  entry: WateringEvent | undefined,
  notation: Notation,
  newPot?: Pick<Pot, 'thresholdG'>,
): EntryDraft => ({
  plant,
  ...(newPot
    ? { isNewPot: true, threshold: quantityDraft(newPot.thresholdG, 'weight', notation) }
    : SAME_POT),
  weight: quantityDraft(entry?.weightBeforeG ?? null, 'weight', notation),
  water: quantityDraft(entry?.waterMl ?? null, 'water', notation),
  isFlush: entry?.isFlush,
  moment: null,
  note: entry?.note ?? '',
});

/** `pot` is the one of the entry's time. A change of pot can be saved with no amounts. */
export function checkPlantEntry(draft: PlantEntryDraft, pot: Pot, notation: Notation) {
  const { plant, isNewPot } = draft;
  const threshold = readWeight(thresholdDraft(draft, pot, notation), notation);
  const { fields, isEmpty, amounts } = checkAmounts(draft, notation, threshold.value);
  const change = { thresholdG: threshold.value ?? null, isNewPot };
  const potChange = threshold.error || changesPot(change, pot.thresholdG) ? change : undefined;
  const isSound = !threshold.error && (amounts || (isEmpty && potChange));
  return {
    fields: { ...fields, thresholdG: threshold },
    isEmpty,
    amounts,
    pot,
    potChange,
    input: isSound ? { plant, amounts, ...potChange } : undefined,
  };
}

export type CheckedEntry = ReturnType<typeof checkPlantEntry>;

export function checkEntry(
  draft: EntryDraft,
  pots: readonly Pot[],
  notation: Notation,
  now: number,
  replaces?: WateringEvent,
) {
  const details = { at: readMoment(draft.moment, now), note: readNote(draft.note) };
  const at = details.at.value ?? replaces?.at ?? now;
  const checked = checkPlantEntry(draft, potAt(potsWithout(pots, replaces), at), notation);
  const values = valuesOf(details);
  // With no amounts there would be no entry to hold a note, or to correct one.
  const losesInput = checked.isEmpty && Boolean(replaces || values?.note);
  return {
    ...checked,
    at,
    fields: { ...checked.fields, ...details },
    input:
      checked.input && values && !losesInput
        ? { ...checked.input, ...values, replaces, isNewPot: draft.isNewPot }
        : undefined,
  };
}
