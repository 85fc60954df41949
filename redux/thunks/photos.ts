import { photoRemoval } from '@/db/cascade';
import { put, recordsIn, remove, withId, type Change, type Garden } from '@/db/garden';
import { newPhotoUri } from '@/db/photoUri';
import type { Photo } from '@/types/records';
import { newId } from '@/utils/newId';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import { storedPlant } from '../changes/common';
import type { AppThunk } from '../store';
import { commitWithUndo, type Undo } from './undo';

// Marked as loose, but not to be erased: their records are on the way.
const beingAdded = new Set<string>();

/** Never fails: a file that cannot be erased now stays marked for the next start. */
export const eraseLooseFiles =
  (): AppThunk =>
  async (_, __, { repository, photoFiles }) => {
    const loose = repository.list('looseFiles').filter(({ id }) => !beingAdded.has(id));
    if (loose.length === 0) return;
    // After damage, a mark can be left on a file that a photo still needs.
    const needed = new Set(repository.list('photos').map((photo) => photo.uri));
    const results = await Promise.allSettled(
      loose.map(({ id }) => needed.has(id) || photoFiles.erase(id)),
    );
    const settled = loose.filter((_, index) => results[index]!.status === 'fulfilled');
    await repository
      .commit(() => settled.map((file) => remove('looseFiles', file)))
      .catch(() => {});
  };

/** The files are loose until their records exist, so a kill in between leaves nothing behind. */
export const commitWithFiles =
  (
    uris: string[],
    writeFiles: () => Promise<void>,
    describe: (garden: Garden) => Change[],
  ): AppThunk =>
  async (dispatch, _, { repository }) => {
    uris.forEach((uri) => beingAdded.add(uri));
    try {
      await repository.commit(() => uris.map((id) => put('looseFiles', { id })));
      await writeFiles().catch((cause) => {
        throw cause instanceof Refusal ? cause : notEnoughSpace(cause);
      });
      await repository.commit((garden) => [
        ...describe(garden),
        ...uris.map((id) => remove('looseFiles', { id })),
      ]);
    } finally {
      uris.forEach((uri) => beingAdded.delete(uri));
      await dispatch(eraseLooseFiles());
    }
  };

export const addPhoto =
  (plantId: string, source: string, takenAt: number, asPng = false): AppThunk =>
  (dispatch, _, { photoFiles }) => {
    const uri = newPhotoUri(asPng);
    const describe = (garden: Garden) => [
      put('photos', { id: newId(), plantId: storedPlant(garden, plantId).id, uri, takenAt }),
    ];
    return dispatch(commitWithFiles([uri], () => photoFiles.save(source, uri), describe));
  };

export const redatePhoto = ({ id, plantId }: Photo, takenAt: number): AppThunk<Undo> =>
  commitWithUndo((garden) => {
    const stored = withId(recordsIn(garden, 'photos', plantId), id);
    if (!stored) throw new Refusal('That photo has been deleted.');
    return [put('photos', { ...stored, takenAt })];
  });

export const deletePhoto =
  (photo: Photo): AppThunk =>
  async (dispatch, _, { repository }) => {
    await repository.commit(() => photoRemoval(photo));
    await dispatch(eraseLooseFiles());
  };

export const locatePhoto =
  (photo: Photo): AppThunk<string | null> =>
  (_, __, { photoFiles }) =>
    photoFiles.locate(photo.uri);
