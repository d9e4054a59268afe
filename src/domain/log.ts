import type { MoodStep } from '../constants/moods';
import type { Day, Library, WatchEntry } from '../types/library';
import { memoize } from '../utils/memoize';
import { compareText, fold, nameKey } from '../utils/text';
import { titleKey } from './duplicates';
import { entryMinutes } from './minutes';

export interface LogFilter {
  query: string;
  /** Whole stars. A half star counts towards the star it half fills. */
  stars?: number;
  mood?: MoodStep;
}

export interface MonthHeading {
  /** The month's first day. */
  month: Day;
  watches: number;
  minutes: number;
}

export const newestFirst = memoize(
  (entries: readonly WatchEntry[]): readonly WatchEntry[] =>
    entries
      .slice()
      .sort(
        (a, b) =>
          compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt),
      )
      .reverse(),
);

const noteText = memoize((entry: WatchEntry) => fold(entry.note));

function search(
  library: Library,
  entries: readonly WatchEntry[],
  wanted: string,
) {
  const named = new Set(
    library.titles
      .filter(title => titleKey(title).includes(wanted))
      .map(title => title.id),
  );
  return entries.filter(
    entry => noteText(entry).includes(wanted) || named.has(entry.titleId),
  );
}

export function filterLog(
  library: Library,
  { query, stars, mood }: LogFilter,
): readonly WatchEntry[] {
  let entries = newestFirst(library.entries);
  if (stars) {
    entries = entries.filter(entry => Math.ceil(entry.stars ?? 0) === stars);
  }
  if (mood) {
    entries = entries.filter(entry => entry.mood === mood);
  }
  const wanted = nameKey(query);
  return wanted ? search(library, entries, wanted) : entries;
}

/** Entries that run newest first, with a heading before each month's. */
export function withMonthHeadings(
  library: Library,
  entries: readonly WatchEntry[],
) {
  const rows: (MonthHeading | WatchEntry)[] = [];
  let heading: MonthHeading | undefined;
  entries.forEach(entry => {
    if (!heading || entry.date < heading.month) {
      heading = {
        month: `${entry.date.slice(0, 8)}01`,
        watches: 0,
        minutes: 0,
      };
      rows.push(heading);
    }
    heading.watches++;
    heading.minutes += entryMinutes(library, entry) ?? 0;
    rows.push(entry);
  });
  return rows;
}
