import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from './paged/replica';

// plugins/withoutBackups.js keeps this folder out of the systems' backups.
const folder = () => new Directory(Paths.document, 'second-copy');
const fileOf = (name: string) => new File(folder(), name.replaceAll(':', '-'));

function erase(file: File) {
  if (file.exists) file.delete();
}

const replicaFolder: Folder = {
  async list() {
    // `info` gives bare names, where `list` would make a native object for each file.
    return (folder().info().files ?? []).map((name) => name.replaceAll('-', ':'));
  },
  read: (name) => fileOf(name).text(),
  async write(name, text) {
    // A write can stop halfway, so the file gets its name only when it is whole.
    const draft = fileOf('draft');
    try {
      folder().create({ idempotent: true });
      draft.write(text);
      await draft.move(fileOf(name), { overwrite: true });
    } catch (error) {
      erase(draft);
      throw error;
    }
  },
  erase: async (name) => erase(fileOf(name)),
};

export const safeguards = { replicaFolder };
