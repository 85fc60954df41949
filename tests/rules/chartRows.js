import { readFileSync } from 'node:fs';
import { chartPlan } from '@/rules/plans/pastedChart/chartPlan';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { ENGLISH } from './fixtures';

/** The plan rows of a chart among the fixtures. */
export const chartRows = (file) =>
  chartPlan(readChart(readFileSync(`tests/fixtures/charts/${file}`, 'utf8'), ENGLISH).value).value
    .rows;
