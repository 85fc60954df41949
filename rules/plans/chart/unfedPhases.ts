// Rows hold only doses, so a phase of plain water is kept beside them. Without it, a crop that
// takes the plan's phases would start on the first fed one.
import { sameName } from '@/rules/input/fields';
import type { UnfedPhase } from '@/types/planRecords';
import { isPhaseRow, phaseNamesIn } from '../dosing';
import type { RowDraft } from '../planForm';
import { sectionKey, tableOf, type Table } from './layout';

export function amongFed<Phase extends { name: string }>(
  fed: readonly Phase[],
  unfed: readonly UnfedPhase[],
  phaseOf: (phase: UnfedPhase) => Phase,
) {
  const all = [...fed];
  for (const phase of unfed) {
    if (!fed.some(({ name }) => sameName(name, phase.name)))
      all.splice(phase.place, 0, phaseOf(phase));
  }
  return all;
}

export const unfedPhasesOf = ({ rows, sections }: Table) =>
  sections
    .filter((section) => section.period === 'phaseWeeks')
    .flatMap((section, place): UnfedPhase[] =>
      !section.phaseName || rows.some((row) => sectionKey(row) === sectionKey(section))
        ? []
        : [{ name: section.phaseName, weeks: Math.max(1, ...section.edges), place }],
    );

export function tableWith(rows: readonly RowDraft[], unfed: readonly UnfedPhase[]): Table {
  if (unfed.length === 0) return tableOf(rows);
  const named = rows.filter((row) => isPhaseRow(row) && !row.errors);
  const fed = phaseNamesIn(named).map((name) => ({ name, weeks: 1 }));
  return {
    ...tableOf(rows),
    sections: amongFed(fed, unfed, (phase) => phase).map(({ name, weeks }) => ({
      period: 'phaseWeeks',
      phaseName: name,
      edges: [weeks],
    })),
  };
}

/** The table laid out anew for these rows. */
export const withRows = (table: Table, rows: readonly RowDraft[]) =>
  tableWith(rows, unfedPhasesOf(table));
