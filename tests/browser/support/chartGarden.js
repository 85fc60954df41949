import { samplePlan } from '../../rules/samplePlan';

const { rows, phases } = samplePlan('gallons.md');

const threePart = {
  name: 'Three-part',
  fields: { dosesPer: 'gallon', phases },
  rows: rows.map((row) => [row.product, 1, null, 1, 'ml', null, row]),
};

/** On the chart in gallons, in week 3 of Grow. Bloom is due on 1 June. */
export const chillies = (crop = {}) => ({
  name: 'Chillies',
  plan: 'Three-part',
  phases: [
    ['Grow', 28],
    ['Bloom', 63],
  ],
  plants: [{ name: 'Padron' }],
  ...crop,
});

export const chartGarden = (...crops) => ({ plans: [threePart], crops });
