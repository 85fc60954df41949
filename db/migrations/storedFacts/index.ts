// Version 2 worked these facts out from the shape of other records. Version 3 stores them.
import { fieldsOf, type Migration } from '../migration';
import { asWholeFeedings, withEntryIds } from './entryLinks';
import { withPhases } from './planPhases';
import { withOrigins } from './rowOrigins';

/** Everyone had 1 March stored, so only another day is known to be the grower's. */
function withSpring(record: unknown) {
  const { growthStart, ...settings } = fieldsOf(record);
  if (growthStart === undefined) return record;
  return { ...settings, spring: growthStart === '03-01' ? null : growthStart };
}

export const storedFacts: Migration = (records) => ({
  ...records,
  plans: withPhases(records),
  planRows: withOrigins(records),
  feedings: asWholeFeedings(records),
  pastPots: withEntryIds(records),
  settings: records.settings?.map(withSpring),
});
