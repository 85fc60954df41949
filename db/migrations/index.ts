import type { Migration, PlainRecords } from './migration';
import { potsAndPeriods } from './potsAndPeriods';
import { storedFacts } from './storedFacts';

/** In order: the first takes version 1 to version 2. */
const MIGRATIONS: Migration[] = [potsAndPeriods, storedFacts];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const migrate = (version: number, records: PlainRecords) =>
  MIGRATIONS.slice(version - 1).reduce((older, migration) => migration(older), records);
