import { EMPTY_LIBRARY } from '../domain/library';
import type { Library } from '../types/library';
import {
  planSnapshot,
  readSnapshot,
  snapshotKeys,
  type Snapshot,
} from './snapshot';
import type { KeyValueStore, LibraryRepository, StoredTexts } from './types';

// SQLite on Android 11 and older takes 999 keys in one query.
const KEYS_PER_READ = 500;

export function createRepository(storage: KeyValueStore): LibraryRepository {
  let stored: Snapshot | undefined;

  // By now these keys hold nothing of the viewer's, so failing to remove them fails no change.
  const tidyAway = (keys: string[]) => storage.removeMany(keys).catch(() => {});

  async function write(known: Snapshot | undefined, library: Library) {
    const { snapshot, writes } = planSnapshot(known, library);
    const kept = new Set(snapshotKeys(snapshot));
    const dropped = (
      known ? snapshotKeys(known) : await storage.getAllKeys()
    ).filter(key => !kept.has(key));
    // setMany is atomic but cannot delete, so it empties the dropped pages.
    await storage.setMany(
      Object.fromEntries([
        ...writes,
        ...dropped.map(key => [key, ''] as const),
      ]),
    );
    stored = snapshot;
    if (dropped.length > 0) {
      await tidyAway(dropped);
    }
    return snapshot;
  }

  return {
    async load() {
      stored = undefined;
      const keys = await storage.getAllKeys();
      const texts: StoredTexts = {};
      for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
        Object.assign(
          texts,
          await storage.getMany(keys.slice(start, start + KEYS_PER_READ)),
        );
      }
      if (keys.every(key => texts[key] === '')) {
        return null;
      }
      stored = readSnapshot(texts);
      return stored.library;
    },

    async save(library) {
      await write(stored, library);
    },

    async erase() {
      const emptied = await write(undefined, EMPTY_LIBRARY);
      stored = undefined;
      await tidyAway(snapshotKeys(emptied));
    },

    async readRaw() {
      const texts: StoredTexts = {};
      // Key by key, so that one unreadable value does not cost the rest.
      for (const key of await storage.getAllKeys()) {
        Object.assign(
          texts,
          await storage.getMany([key]).catch(() => ({ [key]: null })),
        );
      }
      return texts;
    },
  };
}
