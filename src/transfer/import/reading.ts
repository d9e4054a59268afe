import { checkRowCount } from './limits';
import type { ImportedTitle, ImportSummary, ReadOptions } from './types';

/** Counts what an import leaves out, by the reason that the viewer is shown. */
export function createTally() {
  const counts = new Map<string, number>();
  return {
    /** Returns undefined, to stand in for the value that was left out. */
    skip(reason: string, count = 1): undefined {
      if (count > 0) {
        counts.set(reason, (counts.get(reason) ?? 0) + count);
      }
    },
    skipped: (): ImportSummary['skipped'] =>
      Array.from(counts, ([reason, count]) => ({ reason, count })),
  };
}

export type Tally = ReturnType<typeof createTally>;

/** One pass over a file, with what it has found so far. */
export interface Reading extends ReadOptions, Tally {
  titles: Map<string, ImportedTitle>;
  /** Refuses the file once its parts together pass the limit. */
  countRows(count: number): void;
}

export function startReading(options: ReadOptions): Reading {
  let rows = 0;
  return {
    ...options,
    ...createTally(),
    titles: new Map(),
    countRows: count => checkRowCount((rows += count)),
  };
}

/** The same reading, for a step that fills the progress bar from `start` to `end`. */
export const during = (
  reading: Reading,
  start: number,
  end: number,
): Reading => ({
  ...reading,
  onProgress: fraction => reading.onProgress(start + (end - start) * fraction),
});

const ROWS_PER_SLICE = 500;

export async function inSlices<Row>(
  rows: readonly Row[],
  reading: Reading,
  visit: (row: Row) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    await reading.onProgress(start / rows.length);
    rows.slice(start, start + ROWS_PER_SLICE).forEach(visit);
  }
}
