import { useStore } from 'react-redux';
import { repotLoggedWith, selectPlant } from '@/redux/selectors/records';
import { selectLogSummary } from '@/redux/selectors/status';
import type { RootState } from '@/redux/store';
import { weightText } from '@/rules/input/units';
import type { Amounts } from '@/rules/watering/entries';
import { potChangeText, type PotChange } from '@/rules/watering/potForm';
import { logWithout, mayBeNewPot, potAt, readingJustBefore } from '@/rules/watering/pots';
import type { WateringEvent } from '@/types/records';
import { ask } from '@/utils/dialog';
import { useNotation } from './useNotation';

const askAbout = (change: string) =>
  ask({
    title: 'New pot, or a correction?',
    message: `${change}.\n\nA new pot leaves earlier entries as they were. A correction applies to all of this pot’s entries.`,
    choices: [
      { label: 'New pot', isNewPot: true },
      { label: 'A correction', isNewPot: false },
    ],
  });

const askWhere = (reading: string) =>
  ask({
    title: 'In which pot was it weighed?',
    message: reading,
    choices: [
      { label: 'In the new pot', isInNewPot: true },
      { label: 'In the old pot', isInNewPot: false },
    ],
  });

/**
 * Asks about each threshold that has changed a lot, in the pot of `at`. Gives the inputs with the
 * answers, and each change in words; or undefined if the grower cancels.
 */
export function usePotQuestion() {
  const store = useStore<RootState>();
  const notation = useNotation();
  return async <Input extends object>(
    typed: readonly Input[],
    changeOf: (
      input: Input,
    ) => Partial<PotChange> & { id: string; amounts?: Amounts; replaces?: WateringEvent },
    at = Date.now(),
  ) => {
    const state = store.getState();
    const inputs = [...typed];
    const changes = [];
    for (const [index, input] of typed.entries()) {
      const { id, amounts, replaces, thresholdG, isNewPot = false } = changeOf(input);
      const plant = selectPlant(state, id);
      if (!plant || thresholdG === undefined) continue;
      const log = logWithout(selectLogSummary(state, plant).log, replaces);
      const hadRepot = replaces && repotLoggedWith(state.garden, replaces);
      const change: PotChange = { thresholdG, isNewPot };
      const wording = () => potChangeText(change, potAt(log.pots, at), notation);
      if (!isNewPot && mayBeNewPot(log, at, thresholdG)) {
        const answer = await askAbout(`${plant.name}: ${wording()}`);
        if (!answer) return undefined;
        change.isNewPot = answer.isNewPot;
      }
      const reading =
        change.isNewPot &&
        !hadRepot &&
        !amounts?.weightBeforeG &&
        readingJustBefore(log, Math.min(at, Date.now()), thresholdG);
      if (reading) {
        const answer = await askWhere(
          `${plant.name} has just weighed ${weightText(reading.weightBeforeG!, notation)}.`,
        );
        if (!answer) return undefined;
        if (answer.isInNewPot) change.newPotFrom = reading;
      }
      if (change.isNewPot)
        inputs[index] = { ...input, isNewPot: true, newPotFrom: change.newPotFrom };
      const text = wording();
      if (text) changes.push({ plant, text });
    }
    const sentences = changes.map(({ plant, text }) => `${plant.name}: ${text}`);
    return { inputs, changes, sentences };
  };
}
