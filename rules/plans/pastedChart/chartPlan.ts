// Turns a settled chart into a plan's rows, or says what stands in the way.
import { nameKey, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { isStrong, measureSize, type DosesPer } from '@/rules/plans/doseUnits';
import type { PlanPhase } from '@/types/planRecords';
import type { DoseRow } from '@/types/records';
import { groupBy, sum } from '@/utils/lists';
import { attempt, Refusal } from '@/utils/refusal';
import { nameList } from '@/utils/wording';
import { faultAt } from './cells';
import type { ChartLine } from './chartLines';
import { dosesOf, lacksUnit, type SettledChart } from './choices';
import type { ChartDose } from './doseCell';
import type { ChartPart } from './parts';
import { NO_DOSES } from './readChart';
import { isWaterLabel } from './words';

export interface PastedPlan {
  rows: DoseRow[];
  phases: PlanPhase[];
  dosesPer: DosesPer;
  title?: string;
}

const TWICE = 'is listed twice for one week. Untick one, or leave out a table.';
const MAY_BE_WATER = 'changes, and the amounts may be for it. If not, add a title such as ml/L.';

const perLitre = ({ amount, measure, water }: ChartDose) =>
  withoutFloatNoise((amount * measure!.times * measureSize(measure!)) / water!.litres);

const lastWeekIn = (weeks: ChartPart['weeks']) => Math.max(...weeks.map((w) => w.to ?? w.from));

/** Parts of one name are one phase. One whose weeks ran on from the part before counts from 1. */
function periodOf([first, ...others]: readonly ChartPart[], all: readonly ChartPart[]) {
  const { value: name = null, error } = first!.counts === 'phase' ? readName(first!.name) : {};
  if (error) throw new Refusal(first!.name.trim() ? error : 'Name each phase.');
  const weeks = [first!, ...others].flatMap((part) => part.weeks).sort((a, b) => a.from - b.from);
  const before = all[all.indexOf(first!) - 1]?.weeks.at(-1);
  const runsOn = name && before && weeks[0]!.from > (before.to ?? before.from);
  const end = Math.max(...weeks.map(({ to }) => to ?? Infinity));
  return { name, weeks, skipped: runsOn ? weeks[0]!.from - 1 : 0, end };
}

function rowsOf(lines: readonly ChartLine[], period: ReturnType<typeof periodOf>) {
  const [{ name: product }, { name: phaseName, weeks, skipped, end }] = [lines[0]!, period];
  const inTeaspoons = dosesOf(lines).every(({ measure }) => measure!.inTeaspoons);
  const same = {
    product,
    phaseName,
    inTeaspoons,
    period: phaseName ? 'phaseWeeks' : 'cropWeeks',
  } as const;
  const rows: DoseRow[] = [];
  for (const week of weeks) {
    // A phase that runs long stays on its last week. Crop weeks need an end.
    const isOpen = phaseName && (week.to ?? end) === end;
    const weekTo = isOpen ? null : (week.to ?? LIMITS.chartWeeks) - skipped;
    for (const dose of lines.flatMap(({ doses }) => doses.get(week) ?? [])) {
      const [dosePerL, weekFrom, last] = [perLitre(dose), week.from - skipped, rows.at(-1)];
      if (last && weekFrom <= (last.weekTo ?? Infinity)) throw new Refusal(`“${product}” ${TWICE}`);
      const goesOn = last?.dosePerL === dosePerL && last.weekTo === weekFrom - 1;
      const row = goesOn ? rows.pop()! : { ...same, weekFrom, dosePerL, unit: dose.measure!.unit };
      if (dosePerL > 0) rows.push({ ...row, weekTo });
    }
  }
  return rows;
}

function checkDose(dose: ChartDose, _at: number, [first]: ChartDose[]) {
  const [{ cell, amount }, { unit }, dosePerL] = [dose, dose.measure!, perLitre(dose)];
  if (unit !== first!.measure!.unit) throw faultAt(cell, 'mixes weight and volume in one product.');
  // The chart was not typed on this device, and may have the other decimal mark.
  if (/^\d+[.,]\d{3}\b/.test(cell.text) && amount >= 1000 && isStrong({ dosePerL, unit })) {
    throw faultAt(cell, `reads as ${amount} on this device. If less is meant, add a 0 to it.`);
  }
  if (dosePerL > LIMITS.dosePerL) throw faultAt(cell, 'is more feed than water. Check its unit.');
}

function planOf(chart: SettledChart): PastedPlan {
  const { lines: all, parts, question, stages, unsureParts, title } = chart;
  const lines = all.filter(({ isTicked }) => isTicked);
  const varies = (line: ChartLine) => new Set(dosesOf([line]).map(({ amount }) => amount)).size > 1;
  const water = question?.waters[0] && all.find((line) => isWaterLabel(line.name) && varies(line));
  const open = lines.filter((line) => lacksUnit(line));
  const faulty = lines.find(({ fault }) => fault);
  const blocker =
    (stages?.way === null && 'Say which way the stages run.') ||
    (unsureParts.length > 0 && 'Say what the weeks count.') ||
    (faulty && `${faulty.fault} Or untick “${faulty.name}”.`) ||
    (water && `“${water.name}” ${MAY_BE_WATER}`) ||
    (open[0] && `Choose the unit of ${nameList(open, 3)}.`);
  if (blocker) throw new Refusal(blocker);

  const products = [...groupBy(lines, ({ name }) => nameKey(name)).values()];
  for (const product of products) dosesOf(product).forEach(checkDose);
  const used = parts.filter(({ counts }) => counts !== 'nothing');
  const joined = groupBy(used, ({ counts, name }) => counts === 'phase' && nameKey(name));
  const periods = [...joined.values()].map((each) => periodOf(each, parts));
  const weeks = sum(periods.map(({ weeks: own, skipped }) => lastWeekIn(own) - skipped));
  if (weeks > LIMITS.chartWeeks) throw new Refusal(`A chart can have ${LIMITS.chartWeeks} weeks.`);
  const phases = periods.flatMap(({ name, end, skipped }) =>
    name ? { name, weeks: end === Infinity ? null : end - skipped } : [],
  );
  if (phases.length > LIMITS.phases) throw new Refusal(`A plan can have ${LIMITS.phases} phases.`);
  const rows = products.flatMap((product) => periods.flatMap((period) => rowsOf(product, period)));
  if (rows.length === 0) throw new Refusal(NO_DOSES);
  const gallons = sum(dosesOf(lines).map((dose) => (dose.water!.per === 'gallon' ? 1 : -1)));
  return { rows, phases, dosesPer: gallons > 0 ? 'gallon' : 'litre', title };
}

export const chartPlan = (chart: SettledChart) => attempt(() => planOf(chart));
