import type { Season } from '@/rules/crops/phases';
import { nameKey, sameName } from '@/rules/input/fields';
import type { NumberMarks } from '@/rules/input/numberText';
import { groupBy } from '@/utils/lists';
import { sectionKey } from './chart/layout';
import { doseText, type DosesPer } from './doseUnits';
import { lastWeekOf, periodText, type Dose } from './dosing';
import type { RowDraft } from './planForm';
import { unusedRows } from './rowDays';

type Rows = readonly RowDraft[];

const sharePhase = (a: RowDraft, b: RowDraft) =>
  a.phaseName === null || b.phaseName === null || sameName(a.phaseName, b.phaseName);

// Which crop weeks a phase's weeks fall in depends on the crop, so the two kinds always may.
const mayShareWeeks = (a: RowDraft, b: RowDraft) =>
  a.period !== b.period || (a.weekFrom <= lastWeekOf(b) && b.weekFrom <= lastWeekOf(a));

/** What making two products one would do to a plan's doses. Undefined if they never meet. */
export function mergeWarning(
  { name, rows, dosesPer }: { name: string; rows: Rows; dosesPer: DosesPer },
  products: readonly [string, string],
  marks: NumberMarks,
) {
  const [own, others] = products.map((product) =>
    rows.filter((row) => sameName(row.product, product)),
  );
  for (const row of own!) {
    const other = others!.find((one) => sharePhase(row, one) && mayShareWeeks(row, one));
    if (!other) continue;
    const text = (dose: Dose) => doseText(dose, marks, dosesPer);
    const total = text({ ...other, dosePerL: row.dosePerL + other.dosePerL });
    return row.unit === other.unit
      ? `In ${name} their doses add up where their weeks overlap: ${text(row)} and ${text(other)} become ${total}.`
      : `In ${name} both doses are still given where their weeks overlap: ${text(row)} and ${text(other)}.`;
  }
  return undefined;
}

/** Each of one product's rows that overlaps another, with that other. */
function overlapsIn(rows: Rows) {
  const overlaps = new Map<RowDraft, RowDraft>();
  const sections = [...groupBy(rows, sectionKey).values()];
  for (const section of sections) {
    const others = sections
      .filter((one) => one !== section && sharePhase(one[0]!, section[0]!))
      .flat();
    let longest: RowDraft | undefined;
    for (const row of section.sort((a, b) => a.weekFrom - b.weekFrom)) {
      const other =
        longest && mayShareWeeks(row, longest)
          ? longest
          : others.find((one) => mayShareWeeks(row, one));
      if (other) overlaps.set(row, other).set(other, overlaps.get(other) ?? row);
      if (!longest || lastWeekOf(row) > lastWeekOf(longest)) longest = row;
    }
  }
  return [...overlaps];
}

/** What is allowed but may be a slip: by row id, and in a few words for the whole plan. */
export function planWarnings(rows: Rows, crops: readonly { name: string; season: Season }[]) {
  const byRow = new Map<string, string>();
  const summary = new Set<string>();
  const warn = ({ id }: RowDraft, text: string) =>
    byRow.set(id, byRow.has(id) ? `${byRow.get(id)} ${text}` : text);

  const spellings = [...groupBy(rows, (row) => row.product).values()];
  for (const own of groupBy(spellings, ([row]) => nameKey(row!.product)).values()) {
    for (const [row, other] of overlapsIn(own.flat())) {
      const isSure = row.period === other.period;
      const result = other.unit === row.unit ? 'the doses add up' : 'both doses are given';
      const overlaps = isSure ? 'Overlaps' : 'May overlap';
      warn(row, `${overlaps} another row of this product (${periodText(other)}): ${result}.`);
      summary.add(`Rows of ${own[0]![0]!.product} ${isSure ? '' : 'may '}overlap: ${result}.`);
    }
  }

  // Every crop reaches its own weeks, unless its plan starts anew each year.
  const hasPerennial = crops.some(({ season }) => season.growthStart);
  const doubtful = rows.filter((row) => hasPerennial || row.phaseName !== null);
  const periods = [...groupBy(doubtful, periodText).values()].map((same) => ({
    ...same[0]!,
    same,
  }));
  for (const { name, season } of crops) {
    const unused = groupBy(unusedRows(periods, season, name), ({ reason }) => reason);
    for (const [reason, found] of unused) {
      const rest = found.length > 1 ? ` and ${found.length - 1} more` : '';
      summary.add(`${reason}, so it misses the doses for ${periodText(found[0]!.row)}${rest}.`);
      for (const row of found.flatMap((one) => one.row.same)) {
        warn(row, `${reason}, so this row is not used there.`);
      }
    }
  }
  return { byRow, summary: [...summary] };
}
