import { valuesOf, type Checked } from '@/rules/input/checked';
import { readName } from '@/rules/input/fields';
import { fieldText, withoutFloatNoise, type NumberMarks } from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import type { Notation } from '@/rules/input/units';
import { sum } from '@/utils/lists';
import { doseFieldText, readGivenDose } from './doseField';
import { doseLabel, MEASURES } from './doseUnits';
import type { Bottle, Npk } from './ownFeed';

export type BottleDraft = Record<'name' | 'n' | 'p' | 'k' | 'dose' | 'doseUnit', string>;

const [MILLILITRES, GRAMS, TEASPOONS] = MEASURES;

export const LABEL_UNITS = (
  [
    [MILLILITRES, 'litre'],
    [MILLILITRES, 'gallon'],
    [TEASPOONS, 'gallon'],
    [TEASPOONS, 'litre'],
    [GRAMS, 'litre'],
    [GRAMS, 'gallon'],
  ] as const
).map(([measure, per]) => ({ measure, per, label: doseLabel(measure, per) }));

export function bottleDraft(bottle: Bottle | null, notation: Notation): BottleDraft {
  if (!bottle) {
    const doseUnit = notation.units === 'imperial' ? 'tsp/gal' : 'ml/L';
    return { name: '', n: '', p: '', k: '', dose: '', doseUnit };
  }
  const { name, npk, labelDosePerL, dosesPer: per } = bottle;
  const [n = '', p = '', k = ''] = npk.map((share) => fieldText(share, notation));
  const dose = labelDosePerL ? doseFieldText(labelDosePerL, bottle, { ...notation, per }) : '';
  return { name, n, p, k, dose, doseUnit: doseLabel(bottle, per) };
}

export const labelUnitOf = ({ doseUnit }: BottleDraft) =>
  LABEL_UNITS.find(({ label }) => label === doseUnit) ?? LABEL_UNITS[0]!;

function readNpk(npk: Npk): Checked<Npk> {
  const total = withoutFloatNoise(sum(npk));
  if (total === 0) return { error: 'A feed has at least one number above 0.' };
  return total > 100
    ? { error: 'The three numbers are percentages, so they add up to 100 at most.' }
    : { value: npk };
}

export function checkBottle(draft: BottleDraft, marks: NumberMarks) {
  const { measure, per } = labelUnitOf(draft);
  const share = (text: string) => parseNumber(text, marks, '%');
  const shares = { n: share(draft.n), p: share(draft.p), k: share(draft.k) };
  const typed = valuesOf(shares);
  const npk = typed && readNpk([typed.n, typed.p, typed.k]);
  const labelDosePerL: Checked<number | null> = draft.dose.trim()
    ? readGivenDose(draft.dose, measure, { ...marks, per })
    : { value: null };
  const fields = { name: readName(draft.name), labelDosePerL };
  const values = npk && valuesOf({ ...fields, npk });
  const bottle: Bottle | undefined = values && { ...values, ...measure, dosesPer: per };
  return { fields: { ...fields, ...shares, npk }, bottle };
}
