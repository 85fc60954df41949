import { dosesOf } from './chartProducts';
import { GALLON, GRAM, LITRE, ML, TEASPOON, type ChartUnit } from './chartUnits';
import type { Chart } from './readChart';

/** Asks only for what the text leaves open. Undefined where it leaves nothing. */
export function unitQuestion(chart: Chart) {
  const lacks = (half: keyof ChartUnit, products = chart.products) =>
    dosesOf(products).some((dose) => !dose[half]);
  const products = chart.products.filter((one) => lacks('measure', [one]) || lacks('water', [one]));
  if (products.length === 0) return undefined;
  const measures = lacks('measure') ? [ML, GRAM, TEASPOON] : [undefined];
  const waters = lacks('water') ? [LITRE, GALLON] : [undefined];
  const answers = waters.flatMap((water) =>
    measures.map((measure): ChartUnit => ({ measure, water })),
  );
  return { products, answers };
}

export const withAnswer = (chart: Chart, answer: ChartUnit): Chart => ({
  ...chart,
  products: chart.products.map(({ name, doses }) => ({
    name,
    doses: new Map(
      [...doses].map(([week, dose]) => [
        week,
        { ...dose, measure: dose.measure ?? answer.measure, water: dose.water ?? answer.water },
      ]),
    ),
  })),
});
