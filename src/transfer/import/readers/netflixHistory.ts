import { watchDateReader } from '../cells/dates';
import { UNDATED_WATCHES } from '../collect';
import type { Table, TableReader } from '../files/table';
import { during, inSlices, type Reading } from '../reading';
import { addPlays, NETFLIX, type Play } from './netflixPlays';
import { namesASeason } from './netflixTitles';
import { knownPlaces } from './spreadsheetColumns';

// Netflix quotes every cell but those of the header.
const AS_DOWNLOADED = /^Title,Date\r?\n".*","\d/;

async function read(table: Table, reading: Reading): Promise<void> {
  const title = table.column('Title');
  const watchedOn = table.column('Date');
  const readDate = watchDateReader(
    { allCells: () => table.rows.map(watchedOn), runsNewestFirst: true },
    reading,
  );
  const plays: Play[] = [];
  await inSlices(table.rows, during(reading, 0, 0.2), row => {
    const date = watchedOn(row)
      ? readDate(watchedOn(row))
      : reading.skip(UNDATED_WATCHES);
    if (date) {
      plays.push({ cell: title(row), date });
    }
  });
  await addPlays(plays, during(reading, 0.2, 1));
}

export const netflixHistory: TableReader = {
  source: NETFLIX,
  knowsHeader: header =>
    header.has('Title', 'Date') && knownPlaces(header).length === 2,
  // A typed list can have the same header, and its sequels must not be folded into a series.
  knowsRows: ({ text, rows, column }) =>
    AS_DOWNLOADED.test(text) || rows.map(column('Title')).some(namesASeason),
  read,
};
