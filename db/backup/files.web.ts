// A browser downloads a file, and keeps its pieces outside the page's memory until then.
import type { BackupFiles, ByteSource, NewFile } from '@/types/backup';
import { chooseFiles } from '@/utils/chooseFiles.web';
import { MINUTE_MS } from '@/utils/days';

const sourceOf = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

async function download({ name, write, check }: NewFile) {
  const pieces: Blob[] = [];
  await write((bytes) => pieces.push(new Blob([bytes as BlobPart])));
  const zip = new Blob(pieces, { type: 'application/zip' });
  await check(sourceOf(zip));
  const href = URL.createObjectURL(zip);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser may first ask where to put it.
  setTimeout(() => URL.revokeObjectURL(href), 10 * MINUTE_MS);
}

export const backupFiles: BackupFiles = {
  pickFolder: async () => ({ save: download }),
  shareSheet: { save: download },
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { open: (read) => read(sourceOf(file)) } : null;
  },
};
