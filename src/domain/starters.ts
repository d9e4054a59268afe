import starterTitles from '../constants/starterTitles.json';
import type { Library, RuleContext } from '../types/library';
import { createTitle, type TitleFacts } from './titles';

// JSON widens kinds and genres to strings; a test holds the file to the schema.
const STARTERS = starterTitles as TitleFacts[];

export const STARTER_COUNT = STARTERS.length;

export const addStarters = (
  library: Library,
  context: RuleContext,
): Library => ({
  ...library,
  titles: [
    ...library.titles,
    ...STARTERS.map(facts => ({
      ...createTitle(facts, context),
      isStarter: true,
    })),
  ],
});

export function unusedStarterIds({ titles, entries }: Library): Set<string> {
  const ids = new Set(
    titles.filter(title => title.isStarter).map(title => title.id),
  );
  entries.forEach(entry => ids.delete(entry.titleId));
  return ids;
}

export function removeUnusedStarters(library: Library): Library {
  const ids = unusedStarterIds(library);
  return {
    ...library,
    titles: library.titles.filter(title => !ids.has(title.id)),
  };
}
