import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Library } from '../types/library';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** Stored text by key. */
export type StoredTexts = Record<string, string | null>;

/** Calls must not overlap; the library store makes them one at a time. */
export interface LibraryRepository {
  /** Resolves to null on a fresh install, and rejects if anything stored cannot be read. */
  load(): Promise<Library | null>;
  /** Stores all of the library's changes or, when it rejects, none. */
  save(library: Library): Promise<void>;
  erase(): Promise<void>;
  /** Whatever can still be read, unparsed. */
  readRaw(): Promise<StoredTexts>;
}
