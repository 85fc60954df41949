// The Nutrient Log's products. Only what the grower did is kept: the rest follows the chosen day.
import { readNutrientAmount, sameName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { fieldText, type NumberMarks } from '@/rules/input/numberText';
import { BLANK, isBlank, type NumberDraft } from '@/rules/input/units';
import type { Product } from '@/types/records';
import { patchById, withoutId } from '@/utils/lists';
import { dropsText, pourable } from './amounts';
import { measureLabel, measureSize } from './doseUnits';
import { amountFor, doseKey, type Dose } from './dosing';
import { strengthOf, type Feed } from './feed';
import { afterProductEdit, type ProductEdit } from './products';

export type PickedProduct = Pick<Product, 'name' | 'unit' | 'inTeaspoons'>;

interface OwnLine extends Omit<Feed, 'amount'> {
  id: string;
  typed: NumberDraft | null;
}

export interface FeedLine extends OwnLine {
  /** The plan's dose. It sets the amount while none is typed. */
  dosePerL?: number;
}

export interface LineEdits {
  /** Lines that were added or changed. A changed one keeps the id of the plan's. */
  ownLines: readonly OwnLine[];
  removedIds: readonly string[];
  productEdits: readonly ProductEdit[];
}

export function feedLines(
  doses: readonly Dose[],
  { ownLines, removedIds, productEdits }: LineEdits,
): FeedLine[] {
  const planned = productEdits.reduce(
    afterProductEdit<FeedLine>,
    doses
      .map((dose) => ({ ...dose, id: doseKey(dose), typed: null }))
      .filter(({ id }) => !removedIds.includes(id)),
  );
  const changed = planned.map((line) => {
    const own = ownLines.find(({ id }) => id === line.id) ?? line;
    // The plan's dose holds for its own product and unit only.
    return { ...own, dosePerL: doseKey(own) === doseKey(line) ? line.dosePerL : undefined };
  });
  return [...changed, ...ownLines.filter((own) => !planned.some(({ id }) => id === own.id))];
}

export function withLine({ ownLines }: LineEdits, { dosePerL, ...line }: FeedLine) {
  const isKnown = ownLines.some(({ id }) => id === line.id);
  return {
    ownLines: isKnown ? patchById(ownLines, line.id, line) : [...ownLines, line],
  };
}

/** The line is the plan's again, if the plan has it. */
export const withLineReset = ({ ownLines, removedIds }: LineEdits, lineId: string) => ({
  ownLines: withoutId(ownLines, lineId),
  removedIds: removedIds.filter((id) => id !== lineId),
});

export const withoutLine = ({ ownLines, removedIds }: LineEdits, lineId: string) => ({
  ownLines: withoutId(ownLines, lineId),
  removedIds: [...removedIds, lineId],
});

export const withProductEdit = ({ ownLines, productEdits }: LineEdits, edit: ProductEdit) => ({
  ownLines: afterProductEdit(ownLines, edit),
  productEdits: [...productEdits, edit],
});

/** Another product brings its own unit. A typed number stays, but not the plan's. */
export function withProduct(line: FeedLine, { name, unit, inTeaspoons }: PickedProduct): FeedLine {
  if (name === line.product) return line;
  const keepsMeasure = unit === line.unit && inTeaspoons === line.inTeaspoons;
  const typed = keepsMeasure ? line.typed : line.typed && { text: line.typed.text };
  return { id: line.id, product: name, unit, inTeaspoons, typed };
}

export const addedLine = ({ name, unit, inTeaspoons }: PickedProduct, id: string): FeedLine => ({
  id,
  product: name,
  unit,
  inTeaspoons,
  typed: null,
});

/** A product of the plan that was removed comes back with its dose. */
export function withProductAdded(
  edits: LineEdits,
  doses: readonly Dose[],
  product: PickedProduct,
  id: string,
) {
  const removed = doses.find(
    (dose) => sameName(dose.product, product.name) && edits.removedIds.includes(doseKey(dose)),
  );
  return removed ? withLineReset(edits, doseKey(removed)) : withLine(edits, addedLine(product, id));
}

export const followsWater = ({ dosePerL, typed }: FeedLine) =>
  dosePerL !== undefined && isBlank(typed ?? BLANK);

/** What a line gives to a plant with this much water. */
export function checkLine(line: FeedLine, waterMl: number | null, marks: NumberMarks) {
  const { product, unit, inTeaspoons, dosePerL = 0, typed } = line;
  const stored = followsWater(line) && waterMl ? amountFor(dosePerL, waterMl) : undefined;
  const draft = stored
    ? { text: fieldText(pourable(stored, line), marks), stored }
    : (typed ?? BLANK);
  const { value, error } = readNutrientAmount(draft, marks, measureLabel(line), measureSize(line));
  if (value && waterMl && strengthOf({ amount: value }, waterMl).dosePerL > LIMITS.dosePerL) {
    return { draft, error: 'That is more feed than water.' };
  }
  const feed: Feed | undefined = value ? { product, unit, inTeaspoons, amount: value } : undefined;
  return { draft, error, feed };
}

/** The line's field. Plants with different water get different amounts, which only a hint can show. */
export function amountField(line: FeedLine, waters: readonly number[], marks: NumberMarks) {
  const extremes = waters.length > 0 ? [Math.max(...waters), Math.min(...waters)] : [];
  const most = checkLine(line, extremes[0] ?? null, marks);
  const least = checkLine(line, extremes[1] ?? null, marks);
  const { feed } = most;
  const isAlike = least.draft.text === most.draft.text;
  return {
    value: line.typed ?? (isAlike ? most.draft : BLANK),
    placeholder: isAlike ? most.draft.text : `${least.draft.text} to ${most.draft.text}`,
    unit: isAlike && feed ? dropsText(feed.amount, line) : undefined,
    /** The weakest and the strongest that it makes. */
    dosesPerL: followsWater(line)
      ? [line.dosePerL!]
      : extremes.flatMap((waterMl) => (feed ? strengthOf(feed, waterMl).dosePerL : [])),
    error: followsWater(line) && waters.length === 0 ? undefined : (most.error ?? least.error),
  };
}
