// The form that corrects a logged feeding as a whole.
import { allPresent, valuesOf, type Checked } from '@/rules/input/checked';
import { readMoment, readWater, type Moment } from '@/rules/input/fields';
import { fieldText } from '@/rules/input/numberText';
import { isBlank, quantityDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { Feeding, Product } from '@/types/records';
import { asLogged } from './amounts';
import { measureOf } from './doseUnits';
import { productName } from './feed';
import { checkLine, type FeedLine } from './feedLines';
import type { ProductEdit } from './products';

interface Correction {
  lines: readonly FeedLine[];
  water: NumberDraft;
  moment: Moment | null;
  productEdits: readonly ProductEdit[];
}

export const correctionOf = (
  feeding: Feeding,
  products: readonly Product[],
  notation: Notation,
): Correction => ({
  lines: feeding.products.map((fed, index) => ({
    id: String(index),
    product: productName(products, fed),
    ...measureOf(fed),
    typed: { text: fieldText(asLogged(fed.amount, fed), notation), stored: fed.amount },
  })),
  water: quantityDraft(feeding.waterMl, 'water', notation),
  moment: null,
  productEdits: [],
});

export function checkCorrection(
  { lines, water, moment, productEdits }: Correction,
  { wateringId }: Feeding,
  notation: Notation,
  now: number,
) {
  const waterMl: Checked<number | null> =
    wateringId && isBlank(water)
      ? { error: 'Enter the water of its watering.' }
      : readWater(water, notation);
  const fields = { waterMl, at: readMoment(moment, now) };
  const values = valuesOf(fields);
  const feed = allPresent(
    lines.map((line) => checkLine(line, waterMl.value ?? null, notation).feed),
  );
  return { fields, input: values && feed && { ...values, feed, productEdits } };
}
