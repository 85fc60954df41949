import { groupBy } from '@/utils/lists';

/** Records as they were parsed, by collection. Nothing has checked them yet. */
export type PlainRecords = Readonly<Record<string, readonly unknown[] | undefined>>;

/**
 * Takes records one version on. Each keeps its place in its list and new ones go last, so that only
 * pages with a changed record are written again. Where damage hides the version, every migration
 * runs, so one must leave newer records as they are.
 */
export type Migration = (records: PlainRecords) => PlainRecords;

/** Damaged text can hold anything in a record's place. */
export const fieldsOf = (record: unknown) => (record ?? {}) as Record<string, unknown>;

export const keyOfName = (name: unknown) => String(name).trim().normalize('NFC').toLowerCase();

/** Each plan's rows, in their order. */
export const rowsByPlan = ({ planRows = [] }: PlainRecords) =>
  groupBy(
    planRows.map(fieldsOf).sort((a, b) => Number(a.order) - Number(b.order)),
    (row) => row.planId,
  );
