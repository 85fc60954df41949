import { readFileSync } from 'node:fs';
import { doseText } from '@/rules/plans/doseUnits';
import { chartPlan } from '@/rules/plans/pastedChart/chartPlan';
import { chartRemarks } from '@/rules/plans/pastedChart/chartSummary';
import { unitLabel } from '@/rules/plans/pastedChart/chartUnits';
import { withChoices } from '@/rules/plans/pastedChart/choices';
import { readChart } from '@/rules/plans/pastedChart/readChart';
import { groupBy } from '@/utils/lists';
import { ENGLISH } from '../fixtures';

export const sampleChart = (name) => readFileSync(`tests/fixtures/charts/${name}`, 'utf8');

const unitsOf = ({ measures, waters }) =>
  (waters[0] ? waters : [undefined]).flatMap((water) =>
    (measures[0] ? measures : [undefined]).map((measure) => ({ measure, water })),
  );

function pick(offer, label) {
  const unit = unitsOf(offer).find((each) => unitLabel(each) === label);
  if (!unit) throw new Error(`${label} is not offered`);
  return unit;
}

/** Goes the sheet's way: read the text, make the choices that it offers, make the plan. */
export function paste(text, options = {}) {
  const { answer, units = {}, ticks = {}, parts = [], stagesRun, marks = ENGLISH } = options;
  const { value: read, error: refusal } = readChart(text, marks, stagesRun);
  if (!read) return { error: refusal };
  const { offer } = withChoices(read, { lines: {}, parts });
  const chosen = read.lines.map(({ name }) => ({
    isTicked: ticks[name],
    unit: units[name] && pick(offer, units[name]),
  }));
  const { question } = withChoices(read, { lines: chosen, parts });
  const asked = question && {
    products: question.names,
    quotes: question.quotes,
    answers: unitsOf(question).map(unitLabel),
  };
  const chart = withChoices(read, {
    lines: chosen,
    parts,
    answer: question && answer && pick(question, answer),
  });
  const { value: plan, error } = chartPlan(chart);
  if (asked && !answer && error.startsWith('Choose')) return { asked };
  const unticked = chart.lines.filter(({ isTicked }) => !isTicked).map(({ name }) => name);
  return { ...plan, error, asked, unticked, leftOut: chart.leftOut, remarks: chartRemarks(chart) };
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
