// Between a plan's stored phases and the sections of its chart.
import { findByName, sameName } from '@/rules/input/fields';
import type { PlanPhase } from '@/types/planRecords';
import { isPhaseRow } from '../dosing';
import type { RowDraft } from '../planForm';
import { sectionKey, tableOf, type Table } from './layout';

export const phasesOf = ({ sections }: Table): PlanPhase[] =>
  sections.flatMap(({ period, phaseName, weeks = null }) =>
    period === 'phaseWeeks' && phaseName !== null ? { name: phaseName, weeks } : [],
  );

/** Crop weeks stand before the phases if the first row counts them, and else after. */
export function tableWith(rows: readonly RowDraft[], phases: readonly PlanPhase[]): Table {
  const leading = rows.slice(0, 1).filter((row) => !isPhaseRow(row) && !row.errors);
  return {
    ...tableOf(rows),
    sections: [
      ...leading.map(({ period, phaseName }) => ({ period, phaseName, edges: [] })),
      ...phases.map(({ name, weeks }) => ({
        period: 'phaseWeeks' as const,
        phaseName: name,
        weeks,
        edges: [],
      })),
    ],
  };
}

/** The table laid out anew for these rows. A phase stays when its rows go, as plain water. */
export const withRows = (table: Table, rows: readonly RowDraft[]) =>
  tableWith(
    rows,
    phasesOf(table).filter(({ name }) => name !== ''),
  );

/** A phase's only row takes the phase along to its new name, or into another phase. */
export function withRowEdited(table: Table, row: RowDraft, edited: RowDraft) {
  const rows = table.rows.map((one) => (one === row ? edited : one));
  const phases = phasesOf(table);
  if (!isPhaseRow(row) || rows.some((one) => sectionKey(one) === sectionKey(row))) {
    return tableWith(rows, phases);
  }
  const name = edited.phaseName?.trim() ?? '';
  const isRenamed = isPhaseRow(edited) && !findByName(phases, name);
  return tableWith(
    rows,
    phases.flatMap((phase) =>
      !sameName(phase.name, row.phaseName ?? '') ? phase : isRenamed ? { ...phase, name } : [],
    ),
  );
}
