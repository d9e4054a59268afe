import type { Day, Library } from '../types/library';
import { addDays } from '../utils/days';

export const entriesBetween = (library: Library, first: Day, last: Day) =>
  library.entries.filter(({ date }) => date >= first && date <= last);

/** Today is one of the days. */
export const entriesInLastDays = (
  library: Library,
  today: Day,
  count: number,
) => entriesBetween(library, addDays(today, 1 - count), today);

export const entriesInYear = (library: Library, year: number) =>
  entriesBetween(library, `${year}-01-01`, `${year}-12-31`);
