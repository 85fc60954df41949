import { format } from 'date-fns/format';
import { backupFiles } from '@/db/backup/files';
import { readBackup } from '@/db/backup/read';
import { BadFile, noRoomForBoth, notReadBack } from '@/db/backup/refusals';
import { writeBackup } from '@/db/backup/write';
import { everyRecordIn, put, withChanges, type Garden } from '@/db/garden';
import type { BackupJob, Destination, GardenCounts } from '@/types/backup';
import { NoRoom } from '@/utils/refusal';
import { count } from '@/utils/wording';
import { selectSettings } from './selectors/records';
import type { AppThunk } from './store';
import { restoreGarden } from './thunks/restore';
import { changeSettings } from './thunks/settings';

/** Each of these gives the words for its success, or nothing if the grower backed out. */
type BackupThunk = (job: BackupJob) => AppThunk<string | undefined>;

const copyTo =
  (destination: Destination, job: BackupJob): AppThunk<{ savedAt: number; without: string }> =>
  async (_, getState, { photoFiles }) => {
    const savedAt = Date.now();
    // The copy knows its own date, so that a restored garden does too.
    const settings = { ...selectSettings(getState()), lastCopyAt: savedAt };
    const garden = withChanges(getState().garden, [put('settings', settings)]);
    const [saving, checking] = [job.stage('Saving a copy'), job.stage('Checking the copy')];
    let missing = 0;

    await destination.save({
      name: `home-plant-care-${format(savedAt, 'yyyy-MM-dd-HHmmss')}.zip`,
      async write(append) {
        missing = await writeBackup({ garden, photoFiles, savedAt }, append, saving);
        await checking(0, 1);
      },
      async check(stored) {
        const { damage } = await readBackup(stored, checking).catch((error) => {
          throw error instanceof BadFile ? notReadBack(error) : error;
        });
        if (damage.photos > 0) throw notReadBack();
      },
    });
    return { savedAt, without: missing > 0 ? `, without ${count(missing, 'missing photo')}` : '' };
  };

export const saveBackup: BackupThunk = (job) => async (dispatch) => {
  const folder = await backupFiles.pickFolder();
  if (!folder) return;
  const { savedAt, without } = await dispatch(copyTo(folder, job));
  // On a full disk the copy matters all the more, and it is saved even if its date is not.
  await dispatch(changeSettings({ lastCopyAt: savedAt })).catch(() => {});
  return `Copy saved${without}`;
};

/** The sheet does not say whether anything was sent, so this does not count as the last copy. */
export const shareBackup: BackupThunk = (job) => async (dispatch) => {
  const { without } = await dispatch(copyTo(backupFiles.shareSheet, job));
  return `Copy made${without}. Check that it has arrived`;
};

function countsOf(garden: Garden): GardenCounts {
  const counted = ['crops', 'plants', 'waterings', 'feedings', 'plans', 'photos'] as const;
  const pairs = counted.map((name) => [name, everyRecordIn(garden, name).length]);
  return Object.fromEntries(pairs);
}

export const restoreBackup: BackupThunk = (job) => async (dispatch, getState) => {
  const picked = await backupFiles.pickFile();
  if (!picked) return;
  const checking = job.stage('Checking the copy');
  await checking(0, 1);
  return picked.open(async (file) => {
    const backup = await readBackup(file, checking);
    const { savedAt, damage, garden } = backup;
    const photos = everyRecordIn(garden, 'photos').filter(({ uri }) => backup.hasPhoto(uri));
    const inBackup = { ...countsOf(garden), photos: photos.length };
    const present = countsOf(getState().garden);
    if (!(await job.offer({ savedAt, damage, inBackup, present }))) return;
    await dispatch(restoreGarden(backup, job.stage('Restoring your garden'))).catch((error) => {
      throw error instanceof NoRoom && present.crops > 0 ? noRoomForBoth(error) : error;
    });
    return 'Garden restored';
  });
};
