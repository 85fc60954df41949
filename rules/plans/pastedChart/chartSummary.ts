// What the preview says of a chart.
import { LIMITS } from '@/rules/input/limits';
import { textList, weekSpanText } from '@/utils/wording';
import type { ChartLine } from './chartLines';
import { unitLabel } from './chartUnits';
import { dosesOf, type SettledChart } from './choices';
import type { ChartPart } from './parts';
import { hasStageWord, isStageName } from './words';

export const quotedList = (texts: readonly string[], most: number) =>
  textList(
    [...new Set(texts)].map((text) => `“${text}”`),
    most,
  );

export function weeksText({ weeks }: ChartPart) {
  const { from, to, isStage } = weeks.at(-1)!;
  return isStage ? 'No weeks' : `${weekSpanText(weeks[0]!.from, to ?? from)}${to ? '' : '+'}`;
}

/** As printed, so that they can be held against the chart. */
export const printedDoses = ({ table, doses }: SettledChart['lines'][number]) =>
  table.weeks.map((week) => doses.get(week)?.cell.text ?? '–').join(' · ');

export const lineUnitText = (line: ChartLine) =>
  [...new Set(dosesOf([line]).map(unitLabel))].join(', ');

/** What the grower should look at before the chart is used. */
export function chartRemarks({ lines, parts, said, question }: SettledChart) {
  const doses = dosesOf(lines.filter(({ isTicked }) => isTicked));
  const ranges = doses.filter(({ isRange }) => isRange).map(({ cell }) => cell.text);
  const phases = parts.filter(({ counts, name }) => counts === 'phase' && name);
  const ofCrop = parts.filter(({ counts }) => counts === 'cropWeeks');
  const [lone, other] = ofCrop.filter(({ name }) => hasStageWord(name) && !isStageName(name));
  const gaps = [...phases, ...ofCrop].flatMap(({ weeks }) =>
    weeks
      .slice(0, -1)
      .flatMap(({ to, cell }, at) => (weeks[at + 1]!.from - 1 === to ? [] : cell.text)),
  );
  const endless = ofCrop.flatMap(({ weeks }) => weeks).find(({ to }) => !to);
  const used = new Set(doses.map(({ water }) => water?.label));
  const unused = !used.has(undefined) && said.find(({ water }) => water && !used.has(water.label));
  return [
    lone && !other && `If these weeks count from the start of “${lone.name}”, make them a phase.`,
    phases[0] && ofCrop[0] && 'Doses by crop week are added to those of a phase.',
    question && unused && `No line is per ${unused.water!.label} yet. Tap a unit to change it.`,
    ranges[0] && `A range takes its lower end: ${textList([...new Set(ranges)], 4)}.`,
    gaps[0] && `Weeks that are skipped, after ${quotedList(gaps, 3)}, get no feed.`,
    endless && `“${endless.cell.text}” has no end, so it runs to week ${LIMITS.chartWeeks}.`,
  ].filter((remark) => typeof remark === 'string');
}
