import type { Zip } from '../files/archives';
import { baseName } from '../files/part';
import { openTable, type Table } from '../files/table';
import { during, type Reading } from '../reading';
import { letterboxd, URI_COLUMN } from './letterboxd';

// Ratings come first: they are the present opinion, and a title keeps the first that it is given.
const FILES = ['ratings', 'reviews', 'diary', 'watched', 'watchlist'];

const SIDE_FOLDER = /(?:^|\/)(?:deleted|orphaned|likes|lists)\/[^/]+$/i;
const LIST = /(?:^|\/)lists\/[^/]+$/i;
const DELETED_LIST = /(?:^|\/)deleted\/lists\//i;

const roleOf = (path: string) =>
  SIDE_FOLDER.test(path)
    ? undefined
    : FILES.find(file => baseName(path).toLowerCase() === `${file}.csv`);

export const isLetterboxdZip = (zip: Zip) => zip.paths.some(roleOf);

/** A review's row repeats the whole of its diary row, under the same URI. */
function withoutReviewed(diary: Table, reviews: Table): Table {
  const reviewed = new Set(reviews.rows.map(reviews.column(URI_COLUMN)));
  reviewed.delete('');
  const uri = diary.column(URI_COLUMN);
  return { ...diary, rows: diary.rows.filter(row => !reviewed.has(uri(row))) };
}

export async function readLetterboxdZip(
  zip: Zip,
  reading: Reading,
): Promise<string | undefined> {
  const parts = zip.extract(zip.paths.filter(roleOf));
  let stepsDone = 0;
  const stepCount = parts.length * 2;
  const nextStep = () =>
    during(reading, stepsDone / stepCount, ++stepsDone / stepCount);

  const tables = new Map<string | undefined, Table>();
  for (const part of parts) {
    const opened = await openTable(part, [letterboxd], nextStep());
    // Two exports in one archive would double every watch.
    if (!opened || tables.has(roleOf(part.path))) {
      return undefined;
    }
    tables.set(roleOf(part.path), opened.table);
  }
  const diary = tables.get('diary');
  const reviews = tables.get('reviews');
  if (diary && reviews) {
    tables.set('diary', withoutReviewed(diary, reviews));
  }
  for (const table of FILES.flatMap(file => tables.get(file) ?? [])) {
    await letterboxd.read(table, nextStep());
  }
  reading.skip(
    'Lists, which can be imported one by one',
    zip.paths.filter(path => LIST.test(path) && !DELETED_LIST.test(path))
      .length,
  );
  return letterboxd.source;
}
