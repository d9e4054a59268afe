import type { Day } from '../types/library';

/**
 * Turns instants into dates, by default in the phone's present time zone. On Hermes, `Date`
 * keeps the zone that the app started in, while a new formatter sees the current one.
 */
export function localDayReader(timeZone?: string): (epochMs: number) => Day {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return epochMs => {
    const [month, day, year] = formatter.format(epochMs).split('/');
    return `${year}-${month}-${day}`;
  };
}

export const localDayOf = (timestamp: string): Day =>
  localDayReader()(Date.parse(timestamp));

export const currentDay = (): Day => localDayReader()(Date.now());

export const currentTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
