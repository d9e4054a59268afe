import { YEAR_RANGE } from '../../../constants/limits';
import type { Day } from '../../../types/library';
import { isDay } from '../../../utils/days';
import type { Reading } from '../reading';
import { settleDateOrder } from './dateOrder';
import { parseStamp, type DateOrder, type Stamp } from './dateSpellings';

const EARLIEST_DAY = `${YEAR_RANGE.min}-01-01`;

interface DateHabits {
  /** The file's dates in file order, asked for only if day and month could be confused. */
  allCells: () => string[];
  runsNewestFirst?: boolean;
  /** Whether a time is a true instant, which falls on the phone's date. By default, if it names a zone. */
  isInstant?: (stamp: Stamp) => boolean | undefined;
}

/** Makes the reader of one file's watch dates. An empty cell is unknown; a bad one is counted too. */
export function watchDateReader(
  {
    allCells,
    runsNewestFirst = false,
    isInstant = stamp => stamp.hasZone,
  }: DateHabits,
  reading: Reading,
): (cell: string) => Day | undefined {
  let order: DateOrder | undefined;
  const days = new Map<string, Day>();

  function parse(cell: string): Stamp | undefined {
    const stamp = parseStamp(cell, order ?? 'day-first');
    if (order || stamp?.day === parseStamp(cell, 'month-first')?.day) {
      return stamp;
    }
    order = settleDateOrder(allCells(), runsNewestFirst, reading);
    return parseStamp(cell, order);
  }

  function read(cell: string): Day | undefined {
    const stamp: Stamp | undefined = isDay(cell) ? { day: cell } : parse(cell);
    if (!stamp || stamp.day < EARLIEST_DAY) {
      return reading.skip('Watches with an unreadable date');
    }
    const day =
      stamp.epochMs !== undefined && isInstant(stamp)
        ? reading.localDay(stamp.epochMs)
        : stamp.day;
    // The year 10000 sorts before the earliest day.
    if (day > reading.today || day < EARLIEST_DAY) {
      return reading.skip('Watches dated in the future');
    }
    days.set(cell, day);
    return day;
  }

  return cell => (cell === '' ? undefined : (days.get(cell) ?? read(cell)));
}
