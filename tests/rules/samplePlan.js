import { readFileSync } from 'node:fs';
import { chartPlan } from '@/rules/plans/pastedChart/chartPlan';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { ENGLISH } from './fixtures';

/** The plan that a chart among the fixtures gives. */
export const samplePlan = (file) =>
  chartPlan(readChart(readFileSync(`tests/fixtures/charts/${file}`, 'utf8'), ENGLISH).value).value;
