// Turns a chart whose units are all known into a plan's rows.
import type { Checked } from '@/rules/input/checked';
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { measureSize, type DosesPer } from '@/rules/plans/doseUnits';
import type { PlanPhase } from '@/types/planRecords';
import type { DoseRow } from '@/types/records';
import { cellName } from './cells';
import { dosesOf, type ChartProduct } from './chartProducts';
import type { ChartDose } from './doseCell';
import type { ChartPeriod } from './periods';
import type { Chart } from './readChart';

export interface PastedPlan {
  rows: DoseRow[];
  phases: PlanPhase[];
  dosesPer: DosesPer;
  title?: string;
}

const perLitre = ({ amount, measure, water }: ChartDose) =>
  withoutFloatNoise((amount * measure!.times * measureSize(measure!)) / water!.litres);

function rowsOf(product: ChartProduct, { phaseName, weeks }: ChartPeriod) {
  const inTeaspoons = dosesOf([product]).every(({ measure }) => measure!.inTeaspoons);
  const rows: DoseRow[] = [];
  for (const week of weeks) {
    const dose = product.doses.get(week);
    if (!dose?.amount) continue;
    const dosePerL = perLitre(dose);
    // A phase that runs long stays on its last week. Crop weeks need an end.
    const weekTo = phaseName && week === weeks.at(-1) ? null : (week.to ?? LIMITS.chartWeeks);
    const previous = rows.at(-1);
    if (previous?.dosePerL === dosePerL && previous.weekTo === week.from - 1) {
      rows[rows.length - 1] = { ...previous, weekTo };
    } else {
      rows.push({
        product: product.name,
        period: phaseName ? 'phaseWeeks' : 'cropWeeks',
        phaseName,
        weekFrom: week.from,
        weekTo,
        dosePerL,
        unit: dose.measure!.unit,
        inTeaspoons,
      });
    }
  }
  return rows;
}

function faultIn(product: ChartProduct) {
  const doses = dosesOf([product]);
  const mixed = doses.find(({ measure }) => measure!.unit !== doses[0]!.measure!.unit);
  if (mixed) {
    return `${cellName(mixed.cell)} mixes weight and volume for ${product.name}. Use one of them.`;
  }
  const strong = doses.find((dose) => perLitre(dose) > LIMITS.dosePerL);
  return strong && `${cellName(strong.cell)} is more feed than water. Check it and its unit.`;
}

export function chartPlan({ products, periods, title }: Chart): Checked<PastedPlan> {
  const error = products.map(faultIn).find(Boolean);
  if (error) return { error };
  const doses = dosesOf(products);
  const perGallon = doses.filter(({ water }) => water!.per === 'gallon');
  return {
    value: {
      rows: periods.flatMap((period) => products.flatMap((product) => rowsOf(product, period))),
      phases: periods.flatMap(({ phaseName: name, weeks }) =>
        name ? { name, weeks: weeks.at(-1)!.to } : [],
      ),
      dosesPer: 2 * perGallon.length > doses.length ? 'gallon' : 'litre',
      title,
    },
  };
}
