import type { Day } from '../types/library';

/**
 * Turns instants into dates in the phone's present time zone. On Hermes, `Date` keeps the zone
 * that the app started in, while a new formatter sees the current one.
 */
export function localDayReader(): (epochMs: number) => Day {
  const formatter = new Intl.DateTimeFormat('en-US', {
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
