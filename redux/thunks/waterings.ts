import { put, remove } from '@/db/garden';
import type { WateringEvent } from '@/types/records';
import { feedProducts, followingFeedChanges } from '../changes/feedings';
import { entryChanges, type EntryInput } from '../changes/waterings';
import { repotLoggedWith } from '../selectors/records';
import { commitWithUndo } from './undo';

/** Stores all of the entries and their feed, or nothing. With no `at`, a new entry is logged now. */
export const saveEntries = (inputs: readonly EntryInput[], at: number | null = null) =>
  commitWithUndo((garden) => {
    const now = Date.now();
    const feeds = inputs.flatMap(({ feed = [] }) => feed);
    const { changes, asStored } = feedProducts(garden, feeds);
    return [
      ...changes,
      ...inputs.flatMap((input) =>
        entryChanges(garden, input, at ?? input.replaces?.at ?? now, input.feed?.map(asStored)),
      ),
    ];
  });

/** Its repot stays, as later entries are in that pot. */
export const deleteEntry = (entry: WateringEvent, withFeed = false) =>
  commitWithUndo((garden) => {
    const repot = repotLoggedWith(garden, entry);
    return [
      remove('waterings', entry),
      ...followingFeedChanges(garden, entry, undefined, withFeed),
      ...(repot ? [put('pastPots', { ...repot, entryId: null })] : []),
    ];
  });
