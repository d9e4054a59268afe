import moment from 'moment';
import type { Day } from '../types/library';

// All arithmetic is in UTC, where every day has 24 hours. moment is for window edges and
// labels; loops over entries compare the strings or their day numbers.

const DAY_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

const calendar = (day: Day) => moment.utc(Date.parse(day));

export const dayNumber = (day: Day) => Date.parse(day) / MS_PER_DAY;

export const dayFromNumber = (number: number): Day =>
  moment.utc(number * MS_PER_DAY).format(DAY_FORMAT);

export const addDays = (day: Day, count: number): Day =>
  dayFromNumber(dayNumber(day) + count);

export const daysEnding = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));

/** Monday is 0. */
export const weekdayOf = (day: Day) => calendar(day).isoWeekday() - 1;

export const mondayOf = (day: Day): Day => addDays(day, -weekdayOf(day));

export const dayOfYear = (day: Day) => calendar(day).dayOfYear();

export const dayOfMonth = (day: Day) => Number(day.slice(8));

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const monthEndsOf = (year: number): Day[] =>
  Array.from({ length: 12 }, (_, month) =>
    moment.utc({ year, month }).endOf('month').format(DAY_FORMAT),
  );

export const formatDay = (day: Day, pattern: string) =>
  calendar(day).format(pattern);

/** Whether the text is YYYY-MM-DD and names a date that exists. */
export function isDay(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    new Date(Date.parse(text)).getUTCDate() === dayOfMonth(text)
  );
}
