// A plan's rows as the chart on a bottle: a line for each product, and a section for each way
// of counting weeks. The rows stay the only record of the doses.
import { nameKey } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { DoseRow } from '@/types/records';
import { sum } from '@/utils/lists';
import { measureLabel, measureOf } from '../doseUnits';
import { lastWeekOf } from '../dosing';
import type { RowDraft } from '../planForm';

export interface Line extends Pick<DoseRow, 'product' | 'unit' | 'inTeaspoons' | 'standsFor'> {
  /** Only on a newly added line, whose doses carry on from each of these columns to the next. */
  typedIn?: readonly string[];
}

type SectionName = Pick<DoseRow, 'period' | 'phaseName'>;

interface Section extends SectionName {
  /** The weeks in which a column begins. */
  edges: readonly number[];
  /** A phase's length, where it is known. */
  weeks?: number | null;
}

/** Rows, with the lines and columns that must stay in place although no row needs them. */
export interface Table {
  rows: readonly RowDraft[];
  lines: readonly Line[];
  sections: readonly Section[];
}

export interface ChartLine extends Line {
  key: string;
  /** By section. */
  rows: Map<string, RowDraft[]>;
}

export interface ChartSection extends Section {
  key: string;
  /** Its last column has no end. */
  runsOn: boolean;
}

export interface Chart extends Table {
  lines: readonly ChartLine[];
  sections: readonly ChartSection[];
}

export const tableOf = (rows: readonly RowDraft[]): Table => ({ rows, lines: [], sections: [] });

// Every row is keyed at each keystroke, and on a phone normalising a name is a call to the system.
const knownKeys = new Map<string, string>();
const keyOf = (name: string) => knownKeys.get(name) ?? knownKeys.set(name, nameKey(name)).get(name);

export const lineKey = (line: Line) => `${measureLabel(line)} ${keyOf(line.product)}`;

export const sectionKey = ({ period, phaseName }: SectionName) =>
  phaseName === null ? period : `${period} ${keyOf(phaseName)}`;

export function layOutChart(table: Table): Chart {
  const lines = new Map<string, ChartLine>();
  const sections = new Map<string, Omit<ChartSection, 'edges'> & { edges: Set<number> }>();

  function lineFor(line: Line) {
    const key = lineKey(line);
    const { product, standsFor, typedIn } = line;
    if (!lines.has(key))
      lines.set(key, { key, product, ...measureOf(line), standsFor, typedIn, rows: new Map() });
    return lines.get(key)!;
  }

  function sectionFor({ period, phaseName, weeks, edges = [] }: Partial<Section> & SectionName) {
    const key = sectionKey({ period, phaseName });
    if (!sections.has(key)) {
      const runsOn = period === 'phaseWeeks';
      sections.set(key, { key, period, phaseName, weeks, runsOn, edges: new Set([1, ...edges]) });
    }
    return sections.get(key)!;
  }

  for (const line of table.lines) lineFor(line);
  for (const section of table.sections) sectionFor(section);
  for (const row of table.rows) {
    if (row.errors) continue;
    const section = sectionFor(row);
    section.edges.add(row.weekFrom);
    if (row.weekTo === null) section.runsOn = true;
    else section.edges.add(row.weekTo + 1);
    const { rows } = lineFor(row);
    if (!rows.has(section.key)) rows.set(section.key, []);
    rows.get(section.key)!.push(row);
  }
  if (sections.size === 0) sectionFor({ period: 'cropWeeks', phaseName: null });

  return {
    rows: table.rows,
    lines: [...lines.values()],
    sections: [...sections.values()].map((section) => ({
      ...section,
      edges: [...section.edges].sort((a, b) => a - b),
    })),
  };
}

/** What a line's rows add up to in one week of a section. */
export function cellOf(line: ChartLine, section: string, week: number) {
  const rows = line.rows.get(section) ?? [];
  const active = rows.filter((row) => row.weekFrom <= week && week <= lastWeekOf(row));
  const dosePerL = withoutFloatNoise(sum(active.map((row) => row.dosePerL)));
  return { dosePerL, isOverlap: active.length > 1 };
}
