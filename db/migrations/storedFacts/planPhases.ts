import { text } from '@/types/shape';
import { fieldsOf, keyOfName, rowsByPlan, type Fields, type PlainRecords } from '../migration';

/**
 * Only a phase of plain water had its length stored. Any other may have lost weeks from its end,
 * and its crops with it, so it gets none.
 */
function phasesOf(rows: Fields[], unfedPhases: unknown) {
  const phases: { name: unknown; weeks: unknown }[] = [];
  const isNew = (name: unknown) =>
    text(name) && !phases.some((phase) => keyOfName(phase.name) === keyOfName(name));
  for (const { period, phaseName: name } of rows) {
    if (period === 'phaseWeeks' && isNew(name)) phases.push({ name, weeks: null });
  }
  for (const { name, weeks, place } of Array.isArray(unfedPhases)
    ? unfedPhases.map(fieldsOf)
    : []) {
    if (isNew(name)) phases.splice(Number(place), 0, { name, weeks });
  }
  return phases;
}

export function withPhases(records: PlainRecords) {
  const rows = rowsByPlan(records);
  return records.plans?.map((record) => {
    const { unfedPhases, ...plan } = fieldsOf(record);
    return plan.phases
      ? record
      : { ...plan, phases: phasesOf(rows.get(plan.id) ?? [], unfedPhases) };
  });
}
