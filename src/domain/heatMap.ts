import type { Day, Library } from '../types/library';
import { addDays, daysEnding, weekdayOf } from '../utils/days';
import { minutesByDay } from './activity';

const HOME_DAYS = 84;

export interface HeatCell {
  day: Day;
  /** Undefined where nothing was logged. */
  minutes: number | undefined;
  level: 0 | 1 | 2 | 3 | 4;
  week: number;
  /** Monday is 0. */
  weekday: number;
}

function heatLevel(minutes: number | undefined): HeatCell['level'] {
  if (minutes === undefined) {
    return 0;
  }
  if (minutes < 30) {
    return 1;
  }
  if (minutes < 90) {
    return 2;
  }
  return minutes < 180 ? 3 : 4;
}

/** The `count` days that end on `last`, placed in Monday-to-Sunday weeks. */
export function heatCells(
  library: Library,
  last: Day,
  count = HOME_DAYS,
): HeatCell[] {
  const totals = minutesByDay(library);
  const lead = weekdayOf(addDays(last, 1 - count));
  return daysEnding(last, count).map((day, index) => ({
    day,
    minutes: totals.get(day),
    level: heatLevel(totals.get(day)),
    week: Math.floor((lead + index) / 7),
    weekday: (lead + index) % 7,
  }));
}
