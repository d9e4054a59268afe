import * as v from 'valibot';
import type { Library } from '../types/library';
import { flatten } from '../utils/collections';
import { collectionKeys, readCollection, writeCollection } from './collection';
import { readDocument, writeDocument } from './documents';
import { repage, type Page, type Row } from './pages';
import {
  badgeSchema,
  entrySchema,
  settingsSchema,
  titleSchema,
} from './schema';
import type { StoredTexts } from './types';

const COLLECTIONS = ['titles', 'entries', 'badges'] as const;
const SETTINGS = 'settings';

/** A stored library, and the pages that it lies in. */
export interface Snapshot {
  library: Library;
  pages: Record<(typeof COLLECTIONS)[number], readonly Page[]>;
}

export const snapshotKeys = ({ pages }: Snapshot) => [
  SETTINGS,
  ...COLLECTIONS.flatMap(name => collectionKeys(name, pages[name])),
];

const rowsOf = <T extends Row>(pages: Page<T>[]) =>
  flatten(pages.map(page => page.rows));

export function readSnapshot(texts: StoredTexts): Snapshot {
  const { settings } = readDocument(
    texts,
    SETTINGS,
    v.object({ settings: settingsSchema }),
  );
  const titles = readCollection(texts, 'titles', titleSchema);
  const entries = readCollection(texts, 'entries', entrySchema);
  const badges = readCollection(texts, 'badges', badgeSchema);
  return {
    library: {
      titles: rowsOf(titles),
      entries: rowsOf(entries),
      badges: rowsOf(badges),
      settings,
    },
    pages: { titles, entries, badges },
  };
}

/** The texts to write so that storage holds `library`: all of them, where nothing is known to be stored. */
export function planSnapshot(stored: Snapshot | undefined, library: Library) {
  const pages: Snapshot['pages'] = {
    titles: [],
    entries: [],
    badges: [],
    ...stored?.pages,
  };
  const writes: [string, string][] = [];
  for (const name of COLLECTIONS) {
    if (library[name] !== stored?.library[name]) {
      const next = repage(pages[name], library[name]);
      writes.push(...writeCollection(name, pages[name], next));
      pages[name] = next.map(({ number, rows }) => ({ number, rows }));
    }
  }
  if (library.settings !== stored?.library.settings) {
    writes.push([
      SETTINGS,
      writeDocument(SETTINGS, `"settings":${JSON.stringify(library.settings)}`),
    ]);
  }
  return { snapshot: { library, pages }, writes };
}
