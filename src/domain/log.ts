import type { MoodStep } from '../constants/moods';
import type { Day, Library, WatchEntry } from '../types/library';
import { memoize } from '../utils/memoize';
import { compareText, foldText, nameKey } from '../utils/text';
import { titleKey } from './duplicates';
import { getTitle } from './library';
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

const noteText = memoize((entry: WatchEntry) => foldText(entry.note));

const searchRows = memoize((library: Library) =>
  newestFirst(library.entries).map(entry => ({
    entry,
    name: titleKey(getTitle(library, entry.titleId)),
    note: noteText(entry),
  })),
);

const search = (library: Library, wanted: string) =>
  searchRows(library)
    .filter(({ name, note }) => name.includes(wanted) || note.includes(wanted))
    .map(row => row.entry);

export function filterLog(
  library: Library,
  { query, stars, mood }: LogFilter,
): readonly WatchEntry[] {
  const wanted = nameKey(query);
  let entries = wanted ? search(library, wanted) : newestFirst(library.entries);
  if (stars) {
    entries = entries.filter(entry => Math.ceil(entry.stars ?? 0) === stars);
  }
  return mood ? entries.filter(entry => entry.mood === mood) : entries;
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
