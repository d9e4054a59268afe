import type { Day, Library } from '../types/library';
import { dayFromNumber, dayNumber } from '../utils/days';
import { memoize } from '../utils/memoize';
import { minutesByDay } from './activity';
import { withSettings } from './library';

interface Run {
  first: number;
  last: number;
}

/** Every unbroken run of logged days, as day numbers, oldest first. */
const runsOf = memoize((library: Library) => {
  const runs: Run[] = [];
  let run: Run | undefined;
  new Int32Array([...minutesByDay(library).keys()].map(dayNumber))
    .sort()
    .forEach(day => {
      if (run?.last === day - 1) {
        run.last = day;
      } else {
        run = { first: day, last: day };
        runs.push(run);
      }
    });
  return runs;
});

/** Days in a row that end today or, while today is empty, yesterday. */
export function currentStreak(library: Library, today: Day): number {
  const day = dayNumber(today);
  const run = runsOf(library).find(
    ({ first, last }) => first <= day && last >= day - 1,
  );
  return run ? Math.min(run.last, day) - run.first + 1 : 0;
}

/** The longest run; of equals, the latest. */
export function bestStreak(library: Library): { days: number; end?: Day } {
  const runs = runsOf(library);
  if (runs.length === 0) {
    return { days: 0 };
  }
  const { first, last } = runs.reduce((best, run) =>
    run.last - run.first >= best.last - best.first ? run : best,
  );
  return { days: last - first + 1, end: dayFromNumber(last) };
}

export function recordBestStreak(library: Library): Library {
  const { days, end } = bestStreak(library);
  const { settings } = library;
  return days === settings.bestStreak && end === settings.bestStreakEnd
    ? library
    : withSettings(library, { bestStreak: days, bestStreakEnd: end });
}
