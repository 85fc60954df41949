import { withChanges, type Change } from '../garden';
import { FORMAT_VERSION } from '../migrations';
import type { StartupNotice, Opened } from '../repository';
import { isStandIn, standInChanges } from '../standIns';
import { commit } from './commit';
import type { Stored } from './read';
import { createState, type Disk } from './state';

function noticeOf({ damage, isRestored }: Stored, standIns: Change[]): StartupNotice | null {
  if (standIns.some(isStandIn)) return 'ownersLost';
  if (damage.length + standIns.length > 0) return 'damaged';
  return isRestored ? 'restored' : null;
}

/** What had to be migrated or mended is stored as one commit: now, or else with the first save. */
export async function openPages(disk: Disk, stored: Stored): Promise<Opened> {
  const state = createState(disk, stored);
  const asRead = state.byOwner.toGarden();
  const standIns = standInChanges(asRead, Date.now());
  state.unsaved = state.unsaved.concat(standIns);
  const garden = withChanges(asRead, state.unsaved);

  let notice = noticeOf(stored, standIns);
  if (notice || stored.head.version < FORMAT_VERSION) {
    await commit(state, []).catch(() => (notice ??= 'full'));
  } else if (state.isHeadSure) {
    await disk.replica?.follow(state.head, state.byOwner.all).catch(() => {});
  }

  return { garden, notice, write: (changes, isDeletion) => commit(state, changes, isDeletion) };
}
