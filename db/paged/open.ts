import { withChanges, type Change } from '../garden';
import { FORMAT_VERSION } from '../migrations';
import type { Finding, Opened } from '../repository';
import { isStandIn, standInChanges } from '../standIns';
import { commit } from './commit';
import { HEAD_KEY } from './format';
import { parseHead } from './head';
import { createLedger, type Disk } from './ledger';
import type { Stored } from './read';

function findingOf({ damage, isRestored }: Stored, standIns: Change[]): Finding | null {
  if (standIns.some(isStandIn)) return 'ownersLost';
  if (damage.length + standIns.length > 0) return 'damaged';
  return isRestored ? 'restored' : null;
}

/** What had to be migrated or mended is stored as one commit: now, or else with the first save. */
export async function openPages(disk: Disk, stored: Stored): Promise<Opened> {
  const { store, copy } = disk;
  const ledger = createLedger(disk, stored);
  const asRead = ledger.shelves.toGarden();
  const standIns = standInChanges(asRead, Date.now());
  ledger.unsaved = ledger.unsaved.concat(standIns);
  const garden = withChanges(asRead, ledger.unsaved);
  copy?.expectPages(stored.pages);
  await copy?.checkSome(stored.pages, stored.head.commit);

  let finding = findingOf(stored, standIns);
  if (finding || stored.head.version < FORMAT_VERSION) {
    await commit(ledger, []).catch(() => (finding ??= 'full'));
  } else await copy?.catchUp(ledger.head).catch(() => {});

  return {
    garden,
    finding,
    write: (changes, isDeletion) => commit(ledger, changes, isDeletion),
    async isOvertaken() {
      const text = await store.getItem(HEAD_KEY);
      // A phone that has emptied its store gets this run's garden back with the next commit.
      if (copy && text === null) return false;
      if (text === stored.headText && !ledger.isHeadSure) return false;
      return parseHead(text)?.writer !== ledger.writer;
    },
  };
}
