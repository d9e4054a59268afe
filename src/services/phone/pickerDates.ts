import type { Day } from '../../types/library';
import { localDayReader } from '../../utils/clock';
import { addDays } from '../../utils/days';

const HOUR = 3_600_000;
const FURTHEST_AHEAD_OF_UTC = 14 * HOUR;
const ZONE_STEP = HOUR / 4;

/** Where Android's calendar starts. iOS would go back to years of fewer than four digits. */
const EARLIEST: Day = '1900-01-01';

// The native picker is in the phone's present zone, which on Hermes a local `Date` may not be.
function startOf(day: Day): number {
  const dayAt = localDayReader();
  let instant = Date.parse(day) - FURTHEST_AHEAD_OF_UTC;
  while (dayAt(instant) < day) {
    instant += ZONE_STEP;
  }
  return instant;
}

/** Opens at local noon, clear of clock changes, and allows the whole of the latest day. */
export function pickerDates(value: Day, latest: Day) {
  return {
    date: new Date(startOf(value > latest ? latest : value) + 12 * HOUR),
    minimumDate: new Date(startOf(EARLIEST)),
    maximumDate: new Date(startOf(addDays(latest, 1)) - 1),
  };
}
