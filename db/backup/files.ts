// A zip is written and read in the cache, and the system carries it to and from the picked place.
// A handle on one of Android's content:// files won't do: expo-file-system drops the descriptor
// behind it, which the garbage collector may then close at any time.
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { BackupFiles, NewFile, Reader } from '@/types/backup';
import { notEnoughSpace } from '@/utils/refusal';
import { BACKUP_CACHE } from '../photoFiles';
import { notFetched, notReadBack, notStored } from './refusals';

const PICKER_CANCELLED = /^ERR_(PICKER|FILE_PICKING)_CANCELLED$/;

const refuseAs = (refusal: (cause: unknown) => Error) => (cause: unknown) =>
  Promise.reject(refusal(cause));

function needingRoom<Result>(write: () => Result) {
  try {
    return write();
  } catch (cause) {
    throw notEnoughSpace(cause);
  }
}

/** Never fails, so that it cannot hide how the job itself went. */
function discard(item: File | Directory | undefined) {
  try {
    item?.delete();
  } catch {}
}

async function withCachedFile<Result>(name: string, work: (file: File) => Promise<Result>) {
  const folder = new Directory(Paths.cache, BACKUP_CACHE);
  try {
    needingRoom(() => folder.create({ idempotent: true }));
    return await work(new File(folder, name));
  } finally {
    discard(folder);
  }
}

async function withHandle<Result>(
  handle: FileHandle,
  work: (handle: FileHandle) => Promise<Result>,
) {
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

const readCached = <Result>(file: File, read: Reader<Result>) =>
  withHandle(file.open(FileMode.ReadOnly), (handle) =>
    read({
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    }),
  );

function writeCached(file: File, write: NewFile['write']) {
  const opened = needingRoom(() => {
    file.create();
    return file.open(FileMode.WriteOnly);
  });
  return withHandle(opened, (handle) =>
    write((bytes) => needingRoom(() => handle.writeBytes(bytes))),
  );
}

/**
 * Android can only copy into a folder, does not say which file that made, and may keep names out
 * of its addresses. A file that another app has just put there must not be taken for ours.
 */
function watchForFile(folder: Directory, name: string) {
  const before = new Set(folder.list().map((item) => item.uri));
  return () => {
    const added = folder
      .list()
      .filter((item): item is File => item instanceof File && !before.has(item.uri));
    const unnamed = added.filter((file) => /zip/.test(file.type) && file.extension !== '.zip');
    return added.find((file) => file.uri.endsWith(name)) ?? (unnamed[1] ? undefined : unnamed[0]);
  };
}

async function copyInto(folder: Directory, cached: File) {
  const findStored = watchForFile(folder, cached.name);
  try {
    await cached.copy(folder);
  } catch (error) {
    discard(findStored());
    throw error;
  }
  return findStored() ?? Promise.reject(new Error('The folder does not list the new file.'));
}

const saveIn = (folder: Directory, { name, write, check }: NewFile) =>
  withCachedFile(name, async (cached) => {
    await writeCached(cached, write);
    const stored = await copyInto(folder, cached).catch(refuseAs(notStored));
    try {
      await stored.copy(cached, { overwrite: true }).catch(refuseAs(notReadBack));
      await readCached(cached, check);
    } catch (error) {
      discard(stored);
      throw error;
    }
  });

const openPicked = <Result>(picked: File, read: Reader<Result>) =>
  withCachedFile('picked.zip', async (cached) => {
    try {
      await picked.copy(cached, { overwrite: true });
      // From a cloud app that streams its files, Android copies nothing and reports no error.
      if (cached.size < picked.size) throw new Error('The file was fetched in part.');
    } catch (cause) {
      throw notFetched(cause);
    } finally {
      // iOS hands over a temporary copy. Android hands over the grower's own file.
      if (process.env.EXPO_OS === 'ios') discard(picked);
    }
    return readCached(cached, read);
  });

export const backupFiles: BackupFiles = {
  async pickFolder() {
    const folder = await Directory.pickDirectoryAsync().catch((error) =>
      PICKER_CANCELLED.test(error.code) ? null : Promise.reject(error),
    );
    return folder && { save: (file) => saveIn(folder, file) };
  },
  async pickFile() {
    // Any type, as a renamed file may no longer pass for a zip.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return result && { open: (read) => openPicked(result, read) };
  },
};
