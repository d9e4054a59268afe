import type { Title } from '../types/library';
import { nameKey } from '../utils/text';
import { findNamesakes, titleKey } from './duplicates';
import { shelf } from './shelves';

const SUGGESTIONS = 4;

/** Titles that a typed name may mean, closest first. With nothing typed, the head of the queue. */
export function suggestTitles(
  titles: readonly Title[],
  typed: string,
): Title[] {
  const wanted = nameKey(typed);
  if (!wanted) {
    return [...shelf(titles, 'watching'), ...shelf(titles, 'queued')].slice(
      0,
      SUGGESTIONS,
    );
  }
  const exact = findNamesakes(titles, typed);
  const containing = titles.filter(title => titleKey(title).includes(wanted));
  const starting = containing.filter(title =>
    titleKey(title).startsWith(wanted),
  );
  const closest = new Set([
    ...exact,
    ...starting.slice(0, SUGGESTIONS),
    ...containing.slice(0, SUGGESTIONS),
  ]);
  // Typing more cannot tell namesakes apart, so all of them are offered.
  return [...closest].slice(0, Math.max(SUGGESTIONS, exact.length));
}

export function soleNamesake(
  titles: readonly Title[],
  typed: string,
): Title | undefined {
  const [first, second] = findNamesakes(titles, typed);
  return second ? undefined : first;
}
