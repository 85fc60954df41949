import { nameKey, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { Refusal } from '@/utils/refusal';
import { faultAt } from './cells';
import { decimalMarksIn, readDoseCell, type ChartDose } from './doseCell';
import type { ChartWeek, ProductLine, SortedTable } from './tableLines';
import type { unitFinder } from './unitSources';
import { readUnit } from './unitText';
import { isWaterLabel, startsAsNumber } from './words';

export interface ChartProduct {
  name: string;
  doses: Map<ChartWeek, ChartDose>;
}

export const dosesOf = (products: readonly ChartProduct[]) =>
  products.flatMap(({ doses }) => [...doses.values()]);

const nameOn = ({ label }: ProductLine) => readUnit(label.text).rest.replace(/ ?[*†‡:]{1,3}$/, '');

export function refuseTooMany(lines: readonly ProductLine[]) {
  const { size } = new Set(lines.map((line) => nameKey(nameOn(line))));
  if (size > LIMITS.chartProducts) {
    throw new Refusal(`A chart can have ${LIMITS.chartProducts} products, and this has ${size}.`);
  }
}

/** A product may come up again, as in the next phase's table, but not in the same week. */
export function readProducts(lines: readonly ProductLine[], unitOf: ReturnType<typeof unitFinder>) {
  const marks = decimalMarksIn(lines.flatMap(({ byWeek }) => [...byWeek.values()]));
  const products = new Map<string, ChartProduct>();
  for (const line of lines) {
    const { value: name, error } = readName(nameOn(line));
    if (name === undefined) throw faultAt(line.label, `cannot be a product’s name. ${error}`);
    const product = products.get(nameKey(name)) ?? { name, doses: new Map() };
    products.set(nameKey(name), product);
    const complete = unitOf(line);
    for (const [week, cell] of line.byWeek) {
      const dose = readDoseCell(cell, marks, complete);
      if (dose && product.doses.has(week)) {
        throw faultAt(line.label, 'is listed twice for one week. Remove or rename one of them.');
      }
      if (dose) product.doses.set(week, dose);
    }
  }
  return [...products.values()];
}

/** With a line for the water, plain millilitres are likely meant for that much, not for a litre. */
export function refuseAmountsForWater(
  tables: readonly SortedTable[],
  products: readonly ChartProduct[],
) {
  const water = tables
    .flatMap(({ others }) => others)
    .find(
      ({ label, byWeek }) =>
        label &&
        isWaterLabel(label.text) &&
        [...byWeek.values()].some(({ text }) => startsAsNumber(text)),
    );
  if (water && dosesOf(products).some((dose) => !dose.water)) {
    throw faultAt(
      water.label!,
      'may be the water that the amounts are for. Add their unit as a title, such as ml/L or ml/10 L.',
    );
  }
}
