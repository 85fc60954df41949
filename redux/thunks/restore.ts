import type { Backup } from '@/db/backup/read';
import { everyRecordIn, put, withChanges } from '@/db/garden';
import { isPhotoUri, isPng, newPhotoUri } from '@/db/photoUri';
import { replacementChanges } from '@/db/wholeGarden';
import type { Report } from '@/types/backup';
import type { PhotoFiles } from '@/types/photoFiles';
import type { AppThunk } from '../store';
import { commitWithFiles } from './photos';

/**
 * Where a photo of the copy goes. No file is written over, since the present garden has to stay
 * whole until the commit. A photo keeps its name if the app could have chosen that name itself.
 */
async function placeOf(uri: string, backup: Backup, photoFiles: PhotoFiles, held: Set<string>) {
  const hasBytes = backup.hasPhoto(uri);
  if (isPhotoUri(uri)) {
    // The phone may still have a photo that the copy has lost.
    if (!hasBytes) return { uri, needsWriting: false };
    const present = await photoFiles.read(uri).catch(() => undefined);
    if (present && backup.isSamePhoto(uri, present)) return { uri, needsWriting: false };
    if (present === null && !held.has(uri)) return { uri, needsWriting: true };
  }
  return { uri: newPhotoUri(isPng(uri)), needsWriting: hasBytes };
}

export const restoreGarden =
  (backup: Backup, report: Report): AppThunk =>
  async (dispatch, _, { repository, photoFiles }) => {
    const photos = everyRecordIn(backup.garden, 'photos');
    const held = new Set(repository.list('photos').map((photo) => photo.uri));
    const places = new Map<string, string>();
    const toWrite: string[] = [];
    let done = 0;

    for (const uri of new Set(photos.map((photo) => photo.uri))) {
      await report(done, photos.length);
      const place = await placeOf(uri, backup, photoFiles, held);
      places.set(uri, place.uri);
      if (place.needsWriting) toWrite.push(uri);
      else done++;
    }

    async function writeFiles() {
      for (const uri of toWrite) {
        await report(done++, photos.length);
        await photoFiles.write(places.get(uri)!, await backup.readPhoto(uri));
      }
      await report(1, 1);
    }

    const placed = photos.map((photo) => put('photos', { ...photo, uri: places.get(photo.uri)! }));
    const next = withChanges(backup.garden, placed);
    const needed = new Set(places.values());
    const newUris = toWrite.map((uri) => places.get(uri)!);
    await dispatch(
      commitWithFiles(newUris, writeFiles, (garden) => [
        ...replacementChanges(garden, next),
        ...everyRecordIn(garden, 'photos')
          .filter(({ uri }) => !needed.has(uri))
          .map(({ uri }) => put('looseFiles', { id: uri })),
      ]),
    );
  };
