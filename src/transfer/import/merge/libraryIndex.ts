import { titleKey } from '../../../domain/duplicates';
import { findTitle } from '../../../domain/library';
import type { Day, Library, Title } from '../../../types/library';
import { groupInto } from '../../../utils/collections';
import { memoize } from '../../../utils/memoize';
import { nameKeyIn, titleIdIn } from '../marks';

// Keeps matching linear, even in a library where every title has the same name.
const MOST_NAMESAKES = 50;

const NONE: readonly Title[] = [];

function file(shelves: Map<string, Title[]>, key: string, title: Title): void {
  const shelf = shelves.get(key);
  if (!shelf) {
    shelves.set(key, [title]);
  } else if (
    shelf.length < MOST_NAMESAKES &&
    shelf[shelf.length - 1] !== title
  ) {
    shelf.push(title);
  }
}

/** The look-ups that a merge makes in the library as it was before. */
export function indexLibrary(library: Library) {
  const { titles, entries } = library;
  const byName = new Map<string, Title[]>();
  const byMark = new Map<string, Title[]>();
  titles.forEach(title => {
    file(byName, titleKey(title), title);
    title.importedAs?.forEach(mark => {
      file(byMark, mark, title);
      const formerName = nameKeyIn(mark);
      if (formerName !== undefined) {
        file(byName, formerName, title);
      }
    });
  });

  const entriesByTitle = groupInto(entries, entry => entry.titleId);
  const entriesByDay = memoize((title: Title) =>
    groupInto(entriesByTitle.get(title.id) ?? [], entry => entry.date),
  );

  return {
    /** The titles that have this name, or were imported under it. */
    named: (nameKey: string) => byName.get(nameKey) ?? NONE,
    markedWith: (mark: string) => byMark.get(mark) ?? NONE,
    withId: (mark: string) =>
      NONE.concat(
        findTitle(library, titleIdIn(mark)) ?? NONE,
        byMark.get(mark) ?? NONE,
      ),
    entriesOf: (title: Title) => entriesByTitle.get(title.id) ?? [],
    loggedOn: (title: Title, day: Day) => entriesByDay(title).get(day),
  };
}

export type LibraryIndex = ReturnType<typeof indexLibrary>;
