// A stand-in for a device: AsyncStorage 2.2.0 as its native sources behave, and what lies beside
// it: the photo folder, a phone's second copy, and a browser's IndexedDB.
const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_DEFAULT_SIZE = 6 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

export const PHONES = ['android', 'ios'];
export const PLATFORMS = [...PHONES, 'web'];

/** `kill` stops everything, `full` stops whatever needs room, and `once` fails a single write. */
export const FAULTS = ['kill', 'full', 'once'];

export const TEARS = {
  empty: () => '',
  'cut short': (text) => text.slice(0, text.length >> 1),
};

export const bytesOf = (pairs) =>
  [...pairs].reduce((total, [key, text]) => total + Buffer.byteLength(key + text), 0);

const outOfSpace = () => new Error('No space left on device');

/** SQLite: each call is a transaction, and a row can be too large to read back. */
function android(values, { write, capacity = ANDROID_DEFAULT_SIZE }) {
  let size = bytesOf(values);
  const sizeOf = (keys) =>
    bytesOf(keys.filter((k) => values.has(k)).map((k) => [k, values.get(k)]));
  return {
    onDisk: () => values,
    keys: () => [...values.keys()],
    get(key) {
      if (sizeOf([key]) > ANDROID_READ_LIMIT) throw new Error('Row too big for CursorWindow');
      return values.get(key) ?? null;
    },
    set(pairs) {
      const next = size + bytesOf(pairs) - sizeOf(pairs.map(([key]) => key));
      if (!write({ bytes: bytesOf(pairs) }) || next > capacity) throw outOfSpace();
      pairs.forEach(([key, text]) => values.set(key, text));
      size = next;
    },
    remove(keys) {
      if (!write()) throw outOfSpace();
      size -= sizeOf(keys);
      keys.forEach((key) => values.delete(key));
    },
    wipe() {
      values.clear();
      size = 0;
    },
  };
}

/** A file for each long value, and a manifest that changes in memory before it is written. */
function ios(values, { write, canRead }) {
  // An undefined value is a listed key whose file is gone.
  const isInline = (text) => text?.length <= IOS_INLINE_LENGTH;
  const files = new Map([...values].filter(([, text]) => text && !isInline(text)));
  let saved = new Map([...values].map(([key, text]) => [key, isInline(text) ? text : null]));
  let manifest, cache;

  function restart() {
    manifest = new Map(saved);
    cache = new Map();
  }
  function eraseFile(key) {
    if (manifest.get(key) === null && write({ needsRoom: false })) files.delete(key);
    cache.delete(key);
  }
  function saveManifest() {
    if (!write()) throw outOfSpace();
    saved = new Map(manifest);
  }

  restart();
  return {
    restart,
    onDisk: () => new Map([...saved].map(([key, text]) => [key, text ?? files.get(key)])),
    keys: () => [...manifest.keys()],
    get(key) {
      if (manifest.get(key) !== null) return manifest.get(key) ?? null;
      if (cache.has(key)) return cache.get(key);
      const isReadable = canRead(key);
      if (!isReadable || !files.has(key)) manifest.delete(key);
      if (!isReadable) throw new Error('Failed to read storage file.');
      return files.get(key) ?? null;
    },
    set(pairs) {
      let hasFailed = false;
      for (const [key, text] of pairs) {
        if (isInline(text)) {
          eraseFile(key);
          manifest.set(key, text);
          continue;
        }
        cache.set(key, text);
        if (write({ bytes: text.length })) {
          files.set(key, text);
          manifest.set(key, null);
        } else hasFailed = true;
      }
      saveManifest();
      if (hasFailed) throw outOfSpace();
    },
    remove(keys) {
      const listed = keys.filter((key) => manifest.has(key));
      for (const key of listed) {
        eraseFile(key);
        manifest.delete(key);
      }
      if (listed.length > 0) saveManifest();
    },
    wipe() {
      saved = new Map();
      restart();
    },
  };
}

/** localStorage: key by key, a failure does not stop the keys after it, and only growth needs room. */
function web(values, { write }) {
  const growth = ([key, text]) =>
    bytesOf([[key, text]]) - (values.has(key) ? bytesOf([[key, values.get(key)]]) : 0);
  return {
    onDisk: () => values,
    keys: () => [...values.keys()],
    get: (key) => values.get(key) ?? null,
    set(pairs) {
      const stored = pairs.filter((pair) => write({ bytes: growth(pair) }) && values.set(...pair));
      if (stored.length < pairs.length) throw outOfSpace();
    },
    remove(keys) {
      const gone = keys.filter((key) => write({ needsRoom: false }) && (values.delete(key), true));
      if (gone.length < keys.length) throw new Error('The key was not removed');
    },
  };
}

export function createDevice(platform = 'android', contents = {}) {
  const { values = [], photos = [], files = [], overflow = [], capacity } = contents;
  let fault = null;
  let mostBytes = null;
  const usedBytes = () => bytesOf(engine.onDisk()) + bytesOf(device.files);

  /** One write to the disk. It returns whether the write took place. */
  function write({ needsRoom = true, bytes = needsRoom ? 1 : 0 } = {}) {
    if (fault && fault.writesLeft-- <= 0) {
      if (fault.kind === 'once' && device.hasFaulted) return true;
      device.hasFaulted = true;
      return fault.kind === 'full' && !needsRoom;
    }
    return mostBytes === null || bytes <= 0 || usedBytes() + bytes <= mostBytes;
  }

  const canRead = (key) => key !== device.unreadableFile;
  const engine = { android, ios, web }[platform](new Map(values), { write, canRead, capacity });

  const call =
    (name, act) =>
    async (...args) => {
      device.calls.push(name);
      await device.beforeCall(name);
      if (fault?.kind === 'kill' && device.hasFaulted) throw new Error('The app was killed');
      return act(...args);
    };

  function set(pairs) {
    if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
    device.bytesWritten += bytesOf(pairs);
    engine.set(pairs);
  }

  const replicaFolder = {
    list: call('getFileNames', () => [...device.files.keys()]),
    read: call('getFile', (name) => device.files.get(name)),
    write: call('writeFile', (name, text) => {
      if (!write({ bytes: text.length })) throw outOfSpace();
      device.bytesCopied += Buffer.byteLength(text);
      device.files.set(name, text);
    }),
    erase: call('eraseFile', (name) => {
      if (!write({ needsRoom: false })) throw new Error('The file was not erased');
      device.files.delete(name);
    }),
  };

  // IndexedDB has a quota of its own.
  const overflowPlace = {
    read: call('getOverflow', () => new Map(device.overflow)),
    write: call('writeOverflow', (next) => {
      if (!write({ bytes: 0 })) throw outOfSpace();
      device.overflow = new Map(next);
    }),
  };

  const device = {
    photos: new Set(photos),
    files: new Map(files),
    overflow: new Map(overflow),
    safeguards: platform === 'web' ? { overflowPlace } : { replicaFolder },
    calls: [],
    bytesWritten: 0,
    bytesCopied: 0,
    hasFaulted: false,
    /** iOS only: the key whose file cannot be read. */
    unreadableFile: null,
    /** Can hold a call back, or fail it. */
    beforeCall() {},

    storage: {
      getAllKeys: call('getAllKeys', engine.keys),
      getItem: call('getItem', engine.get),
      multiGet: call('multiGet', (keys) => keys.map((key) => [key, engine.get(key)])),
      setItem: call('setItem', (key, text) => set([[key, text]])),
      multiSet: call('multiSet', set),
      multiRemove: call('multiRemove', engine.remove),
    },
    photoFiles: {
      save: call('savePhoto', (_, uri) => {
        // A copy that fails leaves part of the file behind.
        device.photos.add(uri);
        if (!write()) throw outOfSpace();
      }),
      erase: call('erasePhoto', (uri) => {
        if (!write({ needsRoom: false })) throw new Error('The file was not erased');
        device.photos.delete(uri);
      }),
      locate: async (uri) => (device.photos.has(uri) ? `file:///documents/${uri}` : null),
    },

    failAfter(writes, kind) {
      fault = { kind, writesLeft: writes };
      device.hasFaulted = false;
    },
    mend() {
      fault = null;
    },
    /** Something else takes all room but this. What the app frees, it can use again. */
    leaveRoom(bytes) {
      mostBytes = usedBytes() + bytes;
    },
    /** Android does this to a database that fails to open, and iOS to a manifest it cannot parse. */
    wipeStorage: () => engine.wipe(),
    /** Files are not synced, so a power cut can leave those of the last writes empty or short. */
    tearFile(name, how) {
      device.files.set(name, TEARS[how](device.files.get(name)));
    },
    restart() {
      device.mend();
      engine.restart?.();
    },
    /** A copy of what would outlast a kill. */
    onDisk: () => ({
      values: new Map(engine.onDisk()),
      photos: [...device.photos],
      files: new Map(device.files),
      overflow: new Map(device.overflow),
    }),
    writeCalls: () => device.calls.filter((name) => !/get/i.test(name)),
  };
  return device;
}
