import { photoRemoval } from '@/db/cascade';
import { put, remove } from '@/db/garden';
import type { Photo } from '@/types/records';
import { newId } from '@/utils/newId';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import type { AppThunk } from '../store';
import { storedPlant } from './changes';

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

export const addPhoto =
  (plantId: string, source: string, takenAt: number): AppThunk =>
  async (dispatch, _, { repository, photoFiles }) => {
    const id = newId();
    const uri = `photos/${id}.jpg`;
    beingAdded.add(uri);
    try {
      // The file is loose until its record exists, so a kill in between leaves nothing behind.
      await repository.put('looseFiles', { id: uri });
      await photoFiles.save(source, uri);
      await repository.commit((garden) => [
        put('photos', { id, plantId: storedPlant(garden, plantId).id, uri, takenAt }),
        remove('looseFiles', { id: uri }),
      ]);
    } catch (cause) {
      throw cause instanceof Refusal ? cause : notEnoughSpace(cause);
    } finally {
      beingAdded.delete(uri);
      await dispatch(eraseLooseFiles());
    }
  };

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
