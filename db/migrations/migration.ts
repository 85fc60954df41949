import { groupBy } from '@/utils/lists';

/** Records as they were parsed, by collection. Nothing has checked them yet. */
export type PlainRecords = Readonly<Record<string, readonly unknown[] | undefined>>;

/**
 * Takes records one version on. Each keeps its place in its list and new ones go last, so that only
 * pages with a changed record are written again. Where damage hides the version, every migration
 * runs, so one must leave newer records as they are. A record that has become part of another
 * stays in its place too, well formed and with `isMerged` set, and is then removed.
 */
export type Migration = (records: PlainRecords) => PlainRecords;

export type Fields = Record<string, unknown>;

/** Damaged text can hold anything in a record's place. */
export const fieldsOf = (record: unknown) => (record ?? {}) as Fields;

export const isMerged = (record: unknown) => fieldsOf(record).isMerged === true;

export const keyOfName = (name: unknown) => String(name).trim().normalize('NFC').toLowerCase();

/** Each plan's rows, in their order. */
export const rowsByPlan = ({ planRows = [] }: PlainRecords) =>
  groupBy(
    planRows.map(fieldsOf).sort((a, b) => Number(a.order) - Number(b.order)),
    (row) => row.planId,
  );
