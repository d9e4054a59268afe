import type { Title, WatchEntry } from '../../../types/library';
import { groupInto } from '../../../utils/collections';
import { nameKey } from '../../../utils/text';
import { nameMark } from '../marks';
import type { ImportedWatch, WatchDetails } from '../types';
import type { LibraryIndex } from './libraryIndex';

// Where a day has several watches, these tell which are the logged ones, the surest sign first.
const LIKENESSES: ((watch: WatchDetails) => unknown)[] = [
  ({ stars, mood, minutes, episodes, note }) =>
    [stars, mood, minutes, episodes, note].join(),
  ({ note }) => note || undefined,
  ({ stars }) => stars,
  () => 'any',
];

function pairOff(
  watches: ImportedWatch[],
  entries: WatchEntry[],
  pairs: Map<ImportedWatch, WatchEntry>,
): void {
  const unpaired = new Set(entries);
  for (const likeness of LIKENESSES) {
    const alike = groupInto(Array.from(unpaired).reverse(), likeness);
    watches.forEach(watch => {
      const entry = pairs.has(watch)
        ? undefined
        : alike.get(likeness(watch))?.pop();
      if (entry) {
        pairs.set(watch, entry);
        unpaired.delete(entry);
      }
    });
    if (unpaired.size === 0) {
      return;
    }
  }
}

/** For each of the file's watches that is already logged, its entry. No entry stands for two. */
export function findLogged(
  title: Title,
  watches: ImportedWatch[],
  index: LibraryIndex,
): Map<ImportedWatch, WatchEntry> {
  const pairs = new Map<ImportedWatch, WatchEntry>();
  groupInto(watches, watch => index.loggedOn(title, watch.date)).forEach(
    (sameDay, entries) => pairOff(sameDay, entries, pairs),
  );
  return pairs;
}

/** Whether an earlier import logged each of these episodes as a film of its own. */
export const isLoggedAsFilms = (
  { date, episodes, filmNames }: ImportedWatch,
  index: LibraryIndex,
) =>
  filmNames !== undefined &&
  new Set(filmNames).size === episodes &&
  filmNames.every(name =>
    index
      .markedWith(nameMark(nameKey(name), undefined, 'film'))
      .some(film => index.loggedOn(film, date)),
  );
