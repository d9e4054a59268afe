import { formatDate } from '../../../utils/format';
import { ViewerError } from '../../../utils/ViewerError';
import { ask } from '../questions';
import type { ReadOptions } from '../types';
import { parseStamp, type DateOrder } from './dateSpellings';

const TWO_SHORT_NUMBERS = /^\D*\d\d?\W+\d\d?\W/;

interface Readings {
  cell: string;
  dayFirst: string | undefined;
  monthFirst: string | undefined;
}

/** Both readings of each cell in which they could differ. A run of equal cells counts once. */
const readingsOf = (cells: string[]): Readings[] =>
  cells
    .filter(
      (cell, index) =>
        cell !== cells[index - 1] &&
        TWO_SHORT_NUMBERS.test(cell.normalize('NFKC')),
    )
    .map(cell => ({
      cell,
      dayFirst: parseStamp(cell, 'day-first')?.day,
      monthFirst: parseStamp(cell, 'month-first')?.day,
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst);

const descends = (days: (string | undefined)[]) =>
  days.every((day = '', index) => day <= (days[index - 1] ?? day));

/** Settles once for a whole file whether 03/05 is in March or in May. */
export function settleDateOrder(
  cells: string[],
  runsNewestFirst: boolean,
  options: ReadOptions,
): DateOrder {
  const readings = readingsOf(cells);
  const onlyDayFirst = readings.find(({ monthFirst }) => !monthFirst);
  const onlyMonthFirst = readings.find(({ dayFirst }) => !dayFirst);
  if (onlyDayFirst && onlyMonthFirst) {
    throw new ViewerError(
      `Some dates in this file put the day first (${onlyDayFirst.cell}) and others the month (${onlyMonthFirst.cell}). Write them all one way.`,
    );
  }
  const open = readings.find(each => each.dayFirst !== each.monthFirst);
  if (onlyMonthFirst) {
    return 'month-first';
  }
  if (onlyDayFirst || !open?.dayFirst || !open.monthFirst) {
    return 'day-first';
  }
  const fitsDayFirst = descends(readings.map(each => each.dayFirst));
  const fitsMonthFirst = descends(readings.map(each => each.monthFirst));
  if (runsNewestFirst && fitsDayFirst !== fitsMonthFirst) {
    return fitsDayFirst ? 'day-first' : 'month-first';
  }
  return ask(
    {
      id: 'dateOrder',
      prompt: 'Day or month first?',
      detail: `The dates in this file can be read both ways. Which date is ${open.cell}?`,
      options: [
        {
          value: 'day-first',
          label: `Day first: ${formatDate(open.dayFirst)}`,
        },
        {
          value: 'month-first',
          label: `Month first: ${formatDate(open.monthFirst)}`,
        },
      ],
    },
    options,
  );
}
