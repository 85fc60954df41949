// Places outside the app, laid over expo-file-system's mock as its Kotlin and Swift sources behave.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const FOLDER = isAndroid ? 'content://cloud/tree/7/document' : 'file:///mock/Files/Garden';
const INBOX = 'file:///mock/tmp/Inbox';

export const outside = {};

const isContent = ({ uri }) => uri.startsWith('content://');

function emptied(uri) {
  const folder = new Directory(uri);
  folder.create({ intermediates: true, overwrite: true });
  return folder;
}

let lastId = 0;

/** An Android provider may give a file an address that does not hold its name. */
export function putOutside(name, bytes, folder = outside.folder) {
  const file = folder.createFile(isAndroid ? `id-${++lastId}` : name, 'application/zip');
  file.write(bytes);
  return (outside.newest = file);
}

async function pickFolder() {
  if (!outside.backsOut) return outside.folder;
  const code = isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
  throw Object.assign(new Error('Cancelled by the user'), { code });
}

export const documentPicker = {
  async getDocumentAsync() {
    if (outside.pickerFails) throw new Error('Failed to read the document.');
    if (outside.backsOut) return { canceled: true, assets: null };
    const chosen = outside.newest;
    if (!isAndroid) chosen.copySync(outside.inbox, { overwrite: true });
    const { uri } = isAndroid ? chosen : new File(outside.inbox, chosen.name);
    return { canceled: false, assets: [{ uri }] };
  },
};

/** It resolves as the sheet closes. The app that was chosen may read the file later. */
export const sharing = {
  async shareAsync(uri) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
    outside.shared = new File(uri);
  },
};

/** Call once in a test file. Each test starts with an empty folder, and picks its newest file. */
export function standInForOutsideFiles() {
  const { open } = File.prototype;
  const { list } = Directory.prototype;
  Directory.pickDirectoryAsync = pickFolder;

  Directory.prototype.list = function () {
    outside.listed?.push(this.uri);
    return list.call(this);
  };

  File.prototype.open = function (mode) {
    if (isContent(this)) throw new Error('Bad file descriptor');
    const handle = open.call(this, mode);
    const { writeBytes, close } = handle;
    outside.openHandles++;
    return Object.assign(handle, {
      writeBytes(bytes) {
        if (outside.writesLeft-- <= 0) throw new Error('No space left on device');
        writeBytes.call(handle, bytes);
      },
      close() {
        outside.openHandles--;
        close.call(handle);
      },
    });
  };

  File.prototype.copy = async function (target, options) {
    if (target instanceof Directory && target.uri.startsWith(FOLDER)) {
      // CopyMoveStrategy.kt first looks through the folder for a file of that name.
      if (isAndroid) target.list();
      return outside.store(this.name, this.bytesSync(), target);
    }
    // Android deletes such a target, and then fails to write to it.
    if (isContent(target)) throw new Error('The document does not exist.');
    this.copySync(target, options);
    if (outside.fetchesNothing) target.write('');
  };

  beforeEach(() => {
    Object.assign(outside, {
      folder: emptied(FOLDER),
      inbox: emptied(INBOX),
      store: putOutside,
      listed: [],
      shared: null,
      backsOut: false,
      pickerFails: false,
      fetchesNothing: false,
      writesLeft: Infinity,
      openHandles: 0,
    });
  });
}
