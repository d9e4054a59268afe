import { utf8Length } from '../utils/bytes';

// Android writes a value of over about 2 MB and then cannot read it back.
const PAGE_BYTES = 128 * 1024;
// A page is cut a little short of full, so that later edits rarely split it.
const FILL_BYTES = 112 * 1024;
const MORE_ROWS_THAN_FIT = 1000;

export interface Row {
  readonly id: string;
}

export interface Page<T extends Row = Row> {
  number: number;
  rows: readonly T[];
  /** The rows as JSON, on a page that differs from what is stored. */
  changedJson?: string;
}

function pack(rows: readonly Row[]): Omit<Page, 'number'>[] {
  const packed = [];
  let start = 0;
  let guess = MORE_ROWS_THAN_FIT;
  while (start < rows.length) {
    const slice = rows.slice(start, start + guess);
    const changedJson = JSON.stringify(slice);
    const bytes = utf8Length(changedJson);
    guess = Math.max(1, Math.floor((slice.length * FILL_BYTES) / bytes));
    if (bytes <= PAGE_BYTES || slice.length === 1) {
      packed.push({ rows: slice, changedJson });
      start += slice.length;
    }
  }
  return packed;
}

function countUnchanged(
  { rows: stored }: Page,
  rows: readonly Row[],
  start: number,
): number {
  const { length } = stored;
  let count = 0;
  while (count < length && stored[count] === rows[start + count]) {
    count++;
  }
  return count;
}

function endOfOwnRows(page: Page, rows: readonly Row[], start: number): number {
  const ids = new Set<string | undefined>(page.rows.map(row => row.id));
  let end = start;
  while (ids.has(rows[end]?.id)) {
    end++;
  }
  return end;
}

/**
 * Lays rows out over the pages that held them. A page keeps its own rows, splits when they outgrow
 * it and goes when they are gone; the last takes what is new. No other page is touched.
 */
export function repage(stored: readonly Page[], rows: readonly Row[]): Page[] {
  const pages = stored.length > 0 ? stored : [{ number: 1, rows: [] }];
  let highest = Math.max(...pages.map(page => page.number));
  let end = 0;
  return pages.flatMap((page, index) => {
    const start = end;
    const isIntact = countUnchanged(page, rows, start) === page.rows.length;
    if (index === pages.length - 1) {
      end = rows.length;
    } else {
      end = isIntact
        ? start + page.rows.length
        : endOfOwnRows(page, rows, start);
    }
    if (isIntact && end - start === page.rows.length) {
      return page;
    }
    return pack(rows.slice(start, end)).map((part, position) => ({
      ...part,
      number: position === 0 ? page.number : ++highest,
    }));
  });
}
