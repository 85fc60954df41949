// A stand-in for a device: AsyncStorage 2.2.0 as its native sources behave, and the photo folder.
const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_DEFAULT_SIZE = 6 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

export const PLATFORMS = ['android', 'ios', 'web'];

/** `kill` stops everything, `full` stops whatever needs room, and `once` fails a single write. */
export const FAULTS = ['kill', 'full', 'once'];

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
      if (!write() || next > capacity) throw outOfSpace();
      pairs.forEach(([key, text]) => values.set(key, text));
      size = next;
    },
    remove(keys) {
      if (!write()) throw outOfSpace();
      size -= sizeOf(keys);
      keys.forEach((key) => values.delete(key));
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
        if (write()) {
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
  };
}

/** localStorage: key by key, and a failure does not stop the keys after it. */
function web(values, { write }) {
  return {
    onDisk: () => values,
    keys: () => [...values.keys()],
    get: (key) => values.get(key) ?? null,
    set(pairs) {
      const stored = pairs.filter(([key, text]) => write() && values.set(key, text));
      if (stored.length < pairs.length) throw outOfSpace();
    },
    remove(keys) {
      const gone = keys.filter((key) => write({ needsRoom: false }) && (values.delete(key), true));
      if (gone.length < keys.length) throw new Error('The key was not removed');
    },
  };
}

export function createDevice(platform = 'android', { values = [], photos = [], capacity } = {}) {
  let fault = null;

  /** One write to the disk. It returns whether the write took place. */
  function write({ needsRoom = true } = {}) {
    if (fault && fault.writesLeft-- <= 0) {
      if (fault.kind === 'once' && device.hasFaulted) return true;
      device.hasFaulted = true;
      return fault.kind === 'full' && !needsRoom;
    }
    return true;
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

  const device = {
    photos: new Set(photos),
    calls: [],
    bytesWritten: 0,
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
    restart() {
      device.mend();
      engine.restart?.();
    },
    /** A copy of what would outlast a kill. */
    onDisk: () => ({ values: new Map(engine.onDisk()), photos: [...device.photos] }),
    writeCalls: () => device.calls.filter((name) => !/get/i.test(name)),
  };
  return device;
}
