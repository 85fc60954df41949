import { readFileSync } from 'node:fs';
import { doseText } from '@/rules/plans/doseUnits';
import { chartPlan } from '@/rules/plans/pastedChart/chartPlan';
import { chartRemarks } from '@/rules/plans/pastedChart/chartSummary';
import { unitLabel } from '@/rules/plans/pastedChart/chartUnits';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { unitQuestion, withAnswer } from '@/rules/plans/pastedChart/unitQuestion';
import { groupBy } from '@/utils/lists';
import { ENGLISH } from '../fixtures';

export const sampleChart = (name) => readFileSync(`tests/fixtures/charts/${name}`, 'utf8');

/** Goes the sheet's way: read the text, answer the question if there is one, make the plan. */
export function paste(text, { answer, marks = ENGLISH } = {}) {
  const read = readChart(text, marks);
  if (read.error) return read;
  const question = unitQuestion(read.value);
  const asked = question && {
    products: question.products.map(({ name }) => name),
    answers: question.answers.map(unitLabel),
  };
  if (asked && !answer) return { asked };
  const chart = asked
    ? withAnswer(read.value, question.answers[asked.answers.indexOf(answer)])
    : read.value;
  const { value: plan, error } = chartPlan(chart);
  return { ...plan, error, asked, leftOut: chart.leftOut, remarks: chartRemarks(chart, plan) };
}

function weeksOf({ phaseName, weekFrom, weekTo }) {
  const end = weekTo === null ? '+' : weekTo === weekFrom ? '' : `-${weekTo}`;
  return `${phaseName ?? ''} ${weekFrom}${end}`.trim();
}

/** Each product's rows in brief, as "Bloom 1-2: 6 ml/gal". A refusal or a question comes instead. */
export function brief(text, options) {
  const { rows, dosesPer, error, asked } = paste(text, options);
  if (!rows) return error ?? asked;
  return Object.fromEntries(
    [...groupBy(rows, (row) => row.product)].map(([product, own]) => [
      product,
      own.map((row) => `${weeksOf(row)}: ${doseText(row, ENGLISH, dosesPer)}`).join(', '),
    ]),
  );
}

export const lines = (...all) => all.join('\n');
