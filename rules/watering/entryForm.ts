import { valuesOf } from '@/rules/input/checked';
import { readMoment, readNote, readWeight, type Moment } from '@/rules/input/fields';
import { quantityDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';
import { checkAmounts, type AmountsDraft } from './entries';

interface EntryDraft extends AmountsDraft {
  plant: Plant;
  moment: Moment | null;
  note: string;
  threshold: NumberDraft;
}

export const forPlant = (plant: Plant, notation: Notation) => ({
  plant,
  threshold: quantityDraft(plant.dryThresholdG, 'weight', notation),
});

export const entryDraft = (
  plant: Plant,
  entry: WateringEvent | undefined,
  notation: Notation,
): EntryDraft => ({
  ...forPlant(plant, notation),
  weight: quantityDraft(entry?.weightBeforeG ?? null, 'weight', notation),
  water: quantityDraft(entry?.waterMl ?? null, 'water', notation),
  moment: null,
  note: entry?.note ?? '',
});

export function checkEntry(draft: EntryDraft, notation: Notation, now: number) {
  const { amounts, isEmpty, fields: amountFields } = checkAmounts(draft, notation);
  const details = {
    at: readMoment(draft.moment, now),
    note: readNote(draft.note),
    thresholdG: readWeight(draft.threshold, notation),
  };
  const values = valuesOf(details);
  return {
    fields: { ...amountFields, ...details },
    isEmpty,
    amounts,
    input: amounts && values && { ...values, amounts, plant: draft.plant },
  };
}
