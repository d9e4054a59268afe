import { isNumber } from '../cells/numbers';
import { keyword } from '../cells/texts';
import type { Reading } from '../reading';
import { headRows, parseRows, rowError, type Row } from './csv';
import { baseName, textOf, type Part } from './part';

export interface Header {
  cells: Row;
  /** The place of the first of these columns that is there, or -1. */
  indexOf(...names: string[]): number;
  has(...names: string[]): boolean;
}

export interface Table {
  fileName: string;
  text: string;
  header: Header;
  /** The rows below the header that hold anything. */
  rows: Row[];
  /** Reads the first of these columns that is there. Its cells are trimmed, and empty if it is not. */
  column(...names: string[]): (row: Row) => string;
}

export interface TableReader {
  source: string;
  /** Whether a row is the header of one of this source's files. */
  knowsHeader(header: Header): boolean;
  /** For a header that another source uses too. */
  knowsRows?(table: Table): boolean;
  /** For files that people type: how sure a header it is. Their rows may also leave off the last cells. */
  rankTypedHeader?(header: Header): number;
  read(table: Table, reading: Reading): Promise<void>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const FOOTER_LABEL = /^(?:(?:grand )?totals?|sum|average|```):?$/i;
const HALF_A_DATE = /^\d{4}-\d\d-\d$/;

function toHeader(cells: Row): Header {
  const keywords = cells.map(keyword);
  const placeOf = (name: string) => keywords.indexOf(keyword(name));
  return {
    cells,
    indexOf: (...names) => names.map(placeOf).find(place => place >= 0) ?? -1,
    has: (...names) => names.every(name => placeOf(name) >= 0),
  };
}

const isFilled = (cell: string) => cell.trim() !== '';

/**
 * Finds the separator and the header together. A service's header is unmistakable. A typed one
 * is not, as a caption above it can read "Films", so there the likeliest row wins.
 */
function findLayout(text: string, readers: TableReader[]) {
  let best;
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of headRows(text, delimiter).entries()) {
      const header = toHeader(cells);
      const knowing = readers.filter(reader => reader.knowsHeader(header));
      const rank = Math.max(
        0,
        ...knowing.map(reader => reader.rankTypedHeader?.(header) ?? Infinity),
      );
      if (rank > (best?.rank ?? 0)) {
        best = { delimiter, index, header, knowing, rank };
      }
      if (rank === Infinity) {
        return best;
      }
    }
  }
  return best;
}

/** A label and its sums, or the fence that closes text copied from a chat. */
function isFooter(row: Row = []): boolean {
  const [label = '', ...sums] = row.filter(isFilled);
  return FOOTER_LABEL.test(label.trim()) && sums.every(isNumber);
}

const endsMidRow = ({ text, header, rows }: Table) => {
  const last = rows[rows.length - 1] ?? header.cells;
  return (
    !/[\r\n]$/.test(text) &&
    (last.length < header.cells.length ||
      HALF_A_DATE.test(last[last.length - 1] ?? ''))
  );
};

/** Parses a CSV file and picks its reader. Undefined if none of them knows it. */
export async function openTable(
  part: Part,
  readers: TableReader[],
  reading: Reading,
): Promise<{ table: Table; reader: TableReader } | undefined> {
  const text = textOf(part);
  const layout = findLayout(text, readers);
  if (!layout) {
    return undefined;
  }
  const { header, delimiter, knowing, index: headerIndex } = layout;
  const width = header.cells.length;
  const rows: Row[] = [];
  let lastIndex = headerIndex;
  await parseRows(text, delimiter, reading, (slice, firstIndex) => {
    const countBefore = rows.length;
    slice.forEach((row, offset) => {
      if (firstIndex + offset <= headerIndex || !row.some(isFilled)) {
        return;
      }
      lastIndex = firstIndex + offset;
      if (row.length > width && width > 1 && row.slice(width).some(isFilled)) {
        throw rowError(
          lastIndex,
          'has more cells than the header. Put quotation marks around any cell that holds the separator.',
        );
      }
      // In a list of one column, a comma is part of the name.
      rows.push(width === 1 ? [row.join(delimiter)] : row);
    });
    reading.countRows(rows.length - countBefore);
  });

  if (isFooter(rows[rows.length - 1])) {
    rows.pop();
    reading.skip('Closing rows, such as totals');
  }

  const table: Table = {
    fileName: baseName(part.path),
    text,
    header,
    rows,
    column(...names) {
      const place = header.indexOf(...names);
      return place < 0 ? () => '' : row => row[place]?.trim() ?? '';
    },
  };
  const reader = knowing.find(each => each.knowsRows?.(table) ?? true);
  if (!reader?.rankTypedHeader && endsMidRow(table)) {
    throw rowError(
      lastIndex,
      'stops half-way. The file is cut off: export it again.',
    );
  }
  return reader && { table, reader };
}
