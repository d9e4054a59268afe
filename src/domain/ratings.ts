import type { Day, Library, Title, WatchEntry } from '../types/library';
import { groupInto } from '../utils/collections';
import { addDays, dayNumber, mondayOf } from '../utils/days';
import { entriesBetween } from './periods';

export const TREND_WEEKS = 12;

/** Unrated entries are left out. Undefined when none is rated. */
export function averageStars(
  entries: readonly WatchEntry[] = [],
): number | undefined {
  let total = 0;
  let count = 0;
  entries.forEach(({ stars }) => {
    if (stars !== undefined) {
      total += stars;
      count++;
    }
  });
  return count > 0 ? total / count : undefined;
}

/** What the viewer thinks of a title: the average of its entries, or else the rating it was imported with. */
export const ownRating = (
  title: Title,
  entries: readonly WatchEntry[] | undefined,
) => averageStars(entries) ?? title.rating;

/** Looks up the own rating of any of these titles, after one pass over the log. */
export function ownRatings(library: Library, titles: readonly Title[]) {
  const entries = new Map<string, WatchEntry[]>();
  titles.forEach(title => entries.set(title.id, []));
  library.entries.forEach(entry => entries.get(entry.titleId)?.push(entry));
  return (title: Title) => ownRating(title, entries.get(title.id));
}

export interface TrendWeek {
  monday: Day;
  /** Undefined for a week with no rating, which is a gap in the line. */
  average: number | undefined;
}

export function ratingTrend(library: Library, today: Day): TrendWeek[] {
  const first = addDays(mondayOf(today), -7 * (TREND_WEEKS - 1));
  const start = dayNumber(first);
  const weeks = groupInto(entriesBetween(library, first, today), entry =>
    Math.floor((dayNumber(entry.date) - start) / 7),
  );
  return Array.from({ length: TREND_WEEKS }, (_, week) => ({
    monday: addDays(first, 7 * week),
    average: averageStars(weeks.get(week)),
  }));
}
