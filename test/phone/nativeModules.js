// Stand-ins for the Kotlin and Swift side, written from each library's source.
// The libraries' JavaScript runs on top of them unchanged.
import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export const CACHE = '/app/cache';

/** Bytes by path or content address. A folder is null. */
export const disk = new Map();
/** Stored values by database name and key. */
export const databases = new Map();

const pathOf = address =>
  address.startsWith('file://')
    ? decodeURIComponent(new URL(address).pathname)
    : address;

function contentsOf(address) {
  if (!disk.has(pathOf(address))) {
    throw new Error(`'${address}' does not exist.`);
  }
  return disk.get(pathOf(address));
}

function write(path, bytes) {
  contentsOf(path.slice(0, path.lastIndexOf('/')));
  disk.set(path, bytes);
}

const pathsUnder = folder =>
  [...disk.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));

function database(name) {
  if (!databases.has(name)) {
    databases.set(name, new Map());
  }
  return databases.get(name);
}

const unexpectedDialog = () => {
  throw new Error('The test gave this dialog no answer.');
};

const shared = {
  FileAccess: {
    getConstants: () => ({ CacheDir: CACHE }),
    exists: async path => pathsUnder(path).length > 0,
    mkdir: async path => disk.set(path, null),
    stat: async path => ({ size: contentsOf(path).length }),
    readFile: async (path, encoding) => contentsOf(path).toString(encoding),
    async writeFile(path, data, encoding) {
      const received =
        Platform.OS === 'ios' ? data.replace(/^\uFEFF/, '') : data;
      write(path, Buffer.from(received, encoding));
    },
    cp: async (source, target) => write(target, contentsOf(source)),
    async mv(source, target) {
      write(target, contentsOf(source));
      disk.delete(pathOf(source));
    },
    async unlink(path) {
      if (pathsUnder(path).length === 0) {
        throw new Error(`Failed to unlink '${path}'.`);
      }
      pathsUnder(path).forEach(inner => disk.delete(inner));
    },
  },
  RNAsyncStorage: {
    getKeys: async name => [...database(name).keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({ key, value: database(name).get(key) ?? null })),
    setValues: async (name, values) =>
      values.forEach(({ key, value }) => database(name).set(key, value)),
    removeValues: async (name, keys) =>
      keys.forEach(key => database(name).delete(key)),
  },
  RNDocumentPicker: {
    pick: unexpectedDialog,
    saveDocument: unexpectedDialog,
    writeDocuments: unexpectedDialog,
  },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
};

const linkedOn = {
  android: {
    RNCDatePicker: { open: unexpectedDialog, dismiss: async () => true },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: unexpectedDialog,
    },
  },
  ios: {
    ActionSheetManager: { showShareActionSheetWithOptions: unexpectedDialog },
  },
};

export const native = { ...shared, ...linkedOn[Platform.OS] };
