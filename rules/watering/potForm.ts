// A threshold, and whether it is a new pot's, as every form holds them.
import { quantityDraft, weightText, type Notation, type NumberDraft } from '@/rules/input/units';
import type { WateringEvent } from '@/types/records';
import { potAt, type Pot } from './pots';

export interface PotDraft {
  /** Null until it is typed in, so that it follows the pot of the form's date. */
  threshold: NumberDraft | null;
  isNewPot: boolean;
}

export const SAME_POT: PotDraft = { threshold: null, isNewPot: false };

/** Corrects the threshold of a whole pot, or starts a new pot with it. */
export interface PotChange {
  thresholdG: number | null;
  isNewPot?: boolean;
  /** Given when the new pot starts with an earlier reading. */
  newPotFrom?: Pick<WateringEvent, 'id' | 'at'>;
}

/** A new pot starts with no threshold: the old one would call a heavier pot wet for ever. */
export const thresholdDraft = ({ threshold, isNewPot }: PotDraft, pot: Pot, notation: Notation) =>
  threshold ?? quantityDraft(isNewPot ? null : pot.thresholdG, 'weight', notation);

export const changesPot = ({ thresholdG, isNewPot }: PotChange, oldG: number | null) =>
  isNewPot || thresholdG !== oldG;

/** The pots as they will be once the change, made at `at`, is saved. */
export function withPotChange(pots: readonly Pot[], at: number, change: PotChange) {
  const old = potAt(pots, at);
  if (!changesPot(change, old.thresholdG)) return pots;
  const changed = { ...old, thresholdG: change.thresholdG };
  const parts = change.isNewPot
    ? [
        { ...old, until: at },
        { ...changed, from: at },
      ]
    : [changed];
  return pots.flatMap((pot) => (pot === old ? parts : pot));
}

/** For a toast. Null if nothing changes. */
export function potChangeText(change: PotChange, pot: Pot, notation: Notation) {
  if (!changesPot(change, pot.thresholdG)) return null;
  const [old, next] = [pot.thresholdG, change.thresholdG].map((g) => g && weightText(g, notation));
  if (change.isNewPot)
    return next
      ? `new pot, dry threshold ${next}`
      : `new pot${old ? ', no dry threshold yet' : ''}`;
  const name = pot.until === Infinity ? 'dry threshold' : 'an earlier pot’s dry threshold';
  if (!next) return `${name} of ${old} removed`;
  return old ? `${name} changed from ${old} to ${next}` : `${name} set to ${next}`;
}
