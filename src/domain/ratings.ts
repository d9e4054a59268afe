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

/**
 * Looks up what the viewer thinks of any of these titles: the average of its entries, or else the
 * rating it was imported with.
 */
export function ownRatings(library: Library, titles: readonly Title[]) {
  const totals = new Map<string, { stars: number; count: number }>();
  titles.forEach(title => totals.set(title.id, { stars: 0, count: 0 }));
  library.entries.forEach(({ titleId, stars }) => {
    const total = stars && totals.get(titleId);
    if (total) {
      total.stars += stars;
      total.count++;
    }
  });
  return ({ id, rating }: Title) => {
    const total = totals.get(id);
    return total?.count ? total.stars / total.count : rating;
  };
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
