import type { Day, Library } from '../types/library';
import { yearOf } from '../utils/days';
import { minutesByDay } from './activity';
import { entriesInYear } from './periods';

export const titlesThisYear = (library: Library, today: Day) =>
  new Set(entriesInYear(library, yearOf(today)).map(entry => entry.titleId))
    .size;

export function daysAtDailyGoal(library: Library): number {
  const goal = library.settings.dailyGoalMin;
  return goal === 0
    ? 0
    : [...minutesByDay(library).values()].filter(minutes => minutes >= goal)
        .length;
}
