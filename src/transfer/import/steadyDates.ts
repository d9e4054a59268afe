import type { Day, Settings } from '../../types/library';
import { currentTimeZone, localDayReader } from '../../utils/clock';

/**
 * Dates a file's times in the phone's zone, but those that an earlier import covered in the zone it
 * used. Otherwise the same file, imported again after a move, would add plays on their new dates.
 */
export function steadyDates(earlier: Settings['importZones'], now: string) {
  const spans = (earlier ?? []).map(span => ({
    ...span,
    dayOf: localDayReader(span.timeZone),
  }));
  const dayHere = localDayReader();
  const latest = Date.parse(now);
  const fresh = { from: Infinity, to: -Infinity, timeZone: currentTimeZone() };

  return {
    localDay(epochMs: number): Day {
      const span = spans.find(
        ({ from, to }) => epochMs >= from && epochMs <= to,
      );
      if (span) {
        return span.dayOf(epochMs);
      }
      fresh.from = Math.min(fresh.from, epochMs);
      fresh.to = Math.max(fresh.to, Math.min(epochMs, latest));
      return dayHere(epochMs);
    },

    /** What the library has to remember once this import is written. */
    importZones: () =>
      fresh.from <= fresh.to ? [...(earlier ?? []), fresh] : earlier,
  };
}
