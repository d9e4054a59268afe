import type { Title } from '../types/library';
import { groupInto } from '../utils/collections';
import { memoize } from '../utils/memoize';
import { nameKey } from '../utils/text';

export const titleKey = memoize((title: Title) => nameKey(title.name));

const titlesByName = memoize((titles: readonly Title[]) =>
  groupInto(titles, titleKey),
);

export const yearsConflict = (a: number | undefined, b: number | undefined) =>
  a !== undefined && b !== undefined && a !== b;

/** Titles of this name, whatever the case or accents, unless their year says that they are another. */
export function findNamesakes(
  titles: readonly Title[],
  name: string,
  year?: number,
): Title[] {
  const key = nameKey(name);
  const named = key === '' ? undefined : titlesByName(titles).get(key);
  return named?.filter(title => !yearsConflict(title.year, year)) ?? [];
}
