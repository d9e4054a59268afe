import type { Day, Library } from '../types/library';
import { daysEnding } from '../utils/days';
import { memoize } from '../utils/memoize';
import { entryMinutes } from './minutes';

/** Minutes for every day that has an entry; 0 where all of a day's minutes are unknown. */
export const minutesByDay = memoize(
  (library: Library): ReadonlyMap<Day, number> => {
    const totals = new Map<Day, number>();
    library.entries.forEach(entry => {
      const { date, minutes = entryMinutes(library, entry) ?? 0 } = entry;
      totals.set(date, (totals.get(date) ?? 0) + minutes);
    });
    return totals;
  },
);

export const minutesOn = (library: Library, day: Day) =>
  minutesByDay(library).get(day) ?? 0;

export const lastSevenDays = (library: Library, today: Day) =>
  daysEnding(today, 7).map(day => ({ day, minutes: minutesOn(library, day) }));
