// A zip is written and read in the cache, and the system carries it to and from the picked place.
// A handle on one of Android's content:// files won't do: expo-file-system drops the descriptor
// behind it, which the garbage collector may then close at any time.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles, NewFile, Reader } from '@/types/backup';
import { notEnoughSpace } from '@/utils/refusal';
import { BACKUP_CACHE, SHARED_CACHE } from '../photoFiles';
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
function discard(item: File | Directory) {
  try {
    item.delete();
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
 * Android does not say which file a copy made, and hangs while it looks through a crowded folder.
 * So each copy gets a folder of its own.
 */
function newFolderIn(picked: Directory, name: string) {
  try {
    const folder = picked.createDirectory(name);
    // It is deleted if the save fails, so it must hold nothing of the grower's.
    if (folder.list().length > 0) throw new Error('The new folder is not empty.');
    return folder;
  } catch (cause) {
    throw notStored(cause);
  }
}

async function copyInto(folder: Directory, cached: File) {
  await cached.copy(folder);
  const stored = folder.list().find((item) => item instanceof File);
  return stored ?? Promise.reject(new Error('The folder does not list the new file.'));
}

const saveIn = (picked: Directory, { name, write, check }: NewFile) =>
  withCachedFile(name, async (cached) => {
    await writeCached(cached, write);
    const folder = newFolderIn(picked, name.replace(/\.zip$/, ''));
    try {
      const stored = await copyInto(folder, cached).catch(refuseAs(notStored));
      await stored.copy(cached, { overwrite: true }).catch(refuseAs(notReadBack));
      await readCached(cached, check);
    } catch (error) {
      discard(folder);
      throw error;
    }
  });

/** The chosen app may read the file long after the sheet has closed, so it stays for now. */
async function share({ name, write, check }: NewFile) {
  const folder = new Directory(Paths.cache, SHARED_CACHE);
  const cached = new File(folder, name);
  discard(folder);
  try {
    needingRoom(() => folder.create());
    await writeCached(cached, write);
    await readCached(cached, check);
    await shareAsync(cached.uri, { mimeType: 'application/zip' });
  } catch (error) {
    discard(folder);
    throw error;
  }
}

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
  shareSheet: { save: share },
  async pickFile() {
    // expo-file-system's own picker reports every error as a cancel.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false }).catch(
      refuseAs(notFetched),
    );
    const uri = assets?.[0]?.uri;
    return uri ? { open: (read) => openPicked(new File(uri), read) } : null;
  },
};
