import { watchDateReader } from '../cells/dates';
import { plainText } from '../cells/html';
import { readStars, readYear } from '../cells/numbers';
import { readNote } from '../cells/texts';
import { addViewing, titleFor } from '../collect';
import type { Header, Table, TableReader } from '../files/table';
import { askIfWatched } from '../questions';
import { inSlices, type Reading } from '../reading';
import type { ImportedTitle } from '../types';

export const URI_COLUMN = 'Letterboxd URI';

const isList = (header: Header) =>
  header.has('Position', 'Name', 'Year', 'URL');

function statusOfRows({ header, fileName, rows }: Table, reading: Reading) {
  if (header.indexOf('Watched Date', 'Rating') >= 0) {
    return 'watched';
  }
  // The watched films and the watchlist have the same header.
  const [, named] =
    /^(?:letterboxd\W)?(watched|watchlist)(?![a-z])/.exec(
      fileName.toLowerCase(),
    ) ?? [];
  if (isList(header) || named === 'watchlist' || rows.length === 0) {
    return 'queued';
  }
  return named
    ? 'watched'
    : askIfWatched(
        'Letterboxd writes watched films and the watchlist in the same way.',
        reading,
      );
}

async function read(table: Table, reading: Reading): Promise<void> {
  const status = statusOfRows(table, reading);
  const name = table.column('Name');
  const year = table.column('Year');
  const rating = table.column('Rating');
  const tags = table.column('Tags');
  const words = table.column('Review', 'Description');
  const watchedOn = table.column('Watched Date');
  // "Date" is when the row was made. It only helps to tell day from month.
  const madeOn = table.column('Date');
  const readDate = watchDateReader(
    {
      allCells: () => table.rows.map(watchedOn).concat(table.rows.map(madeOn)),
    },
    reading,
  );

  // Outside the diary and the reviews, each row is a different film.
  const films = table.header.has('Watched Date')
    ? undefined
    : new Set<ImportedTitle>();

  await inSlices(table.rows, reading, row => {
    const title = titleFor(
      {
        name: name(row),
        year: readYear(year(row), reading),
        form: 'film',
      },
      reading,
    );
    if (!title) {
      return;
    }
    if (films?.has(title)) {
      reading.skip('Films with the name and year of another');
    }
    films?.add(title);
    if (status === 'watched') {
      title.status = status;
    }
    if (tags(row)) {
      reading.skip('Tags');
    }
    const html = words(row);
    addViewing(title, {
      date: readDate(watchedOn(row)),
      stars: readStars(rating(row), 5, reading),
      note: html ? readNote(plainText(html)) : undefined,
    });
  });
}

/** Any one CSV file of a Letterboxd export. */
export const letterboxd: TableReader = {
  source: 'Letterboxd',
  knowsHeader: header => header.has(URI_COLUMN, 'Name') || isList(header),
  read,
};
