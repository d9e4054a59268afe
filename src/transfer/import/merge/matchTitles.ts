import { titleKey, yearsConflict } from '../../../domain/duplicates';
import type { Title } from '../../../types/library';
import { formOf, formsConflict } from '../forms';
import { idsConflict } from '../marks';
import type { ImportedTitle } from '../types';
import type { LibraryIndex } from './libraryIndex';

const fits = (imported: ImportedTitle, title: Title) =>
  !yearsConflict(imported.year, title.year) &&
  !formsConflict(imported.form, formOf(title));

/**
 * Finds the file's titles that the library already has. Two titles of one file never become one,
 * so each rule runs over the whole file before a less certain rule may claim anything.
 */
export function matchTitles(
  index: LibraryIndex,
  importedTitles: ImportedTitle[],
): Map<ImportedTitle, Title> {
  const matches = new Map<ImportedTitle, Title>();
  const claimed = new Set<Title>();
  const isFree = (title: Title) => !claimed.has(title);

  const withItsId = ({ ids }: ImportedTitle) =>
    ids.flatMap(index.withId).filter(isFree);

  const mayBe = ({ ids }: ImportedTitle, title: Title) =>
    isFree(title) && !idsConflict(ids, title.importedAs ?? []);

  const fitting = (imported: ImportedTitle) =>
    index
      .named(imported.nameKey)
      .filter(title => fits(imported, title) && mayBe(imported, title));

  const rules: ((imported: ImportedTitle) => Title | undefined)[] = [
    imported =>
      withItsId(imported).find(
        title => titleKey(title) === imported.nameKey && fits(imported, title),
      ),
    imported => withItsId(imported)[0],
    imported =>
      index.markedWith(imported.nameMark).find(title => mayBe(imported, title)),
    imported =>
      fitting(imported).find(title =>
        imported.watches.some(({ date }) => index.loggedOn(title, date)),
      ),
    imported => fitting(imported).find(title => title.year === imported.year),
    imported => {
      // Between a film and its remake, a row without a year gives nothing to go by.
      const [first, ...others] = fitting(imported);
      return others.some(other => yearsConflict(other.year, first?.year))
        ? undefined
        : first;
    },
  ];

  let waiting = importedTitles.filter(
    ({ ids, nameKey }) => ids.length > 0 || index.named(nameKey).length > 0,
  );
  rules.forEach(rule => {
    waiting = waiting.filter(imported => {
      const title = rule(imported);
      if (title) {
        matches.set(imported, title);
        claimed.add(title);
      }
      return !title;
    });
  });
  return matches;
}
