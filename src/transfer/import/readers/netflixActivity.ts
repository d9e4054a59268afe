import { groupInto } from '../../../utils/collections';
import { nameKey } from '../../../utils/text';
import { watchDateReader } from '../cells/dates';
import { tidyName } from '../cells/texts';
import { UNDATED_WATCHES } from '../collect';
import type { Row } from '../files/csv';
import { baseName } from '../files/part';
import type { Table, TableReader } from '../files/table';
import { ask } from '../questions';
import { during, inSlices, type Reading } from '../reading';
import { addPlays, NETFLIX, type Play } from './netflixPlays';

/** The one file that is read of Netflix's archive of personal information. */
export const isActivityPath = (path: string) =>
  baseName(path).toLowerCase() === 'viewingactivity.csv';

function rowsOfViewer({ rows, column }: Table, reading: Reading): Row[] {
  const profile = column('Profile Name');
  const spellings = groupInto(Array.from(new Set(rows.map(profile))), nameKey);
  if (spellings.size < 2) {
    return rows;
  }
  const options = Array.from(spellings.values(), ([name]) => ({
    value: name,
    label: tidyName(name) || 'No name',
  }));
  const chosen = ask(
    { id: 'profile', prompt: 'Which profile is yours?', options },
    reading,
  );
  const names = new Set(spellings.get(nameKey(chosen)));
  const own = rows.filter(row => names.has(profile(row)));
  reading.skip('Plays on other profiles', rows.length - own.length);
  return own;
}

function secondsOf(duration: string): number | undefined {
  const [, hours, minutes, seconds] =
    /^(\d\d?):(\d\d):(\d\d)$/.exec(duration) ?? [];
  return hours === undefined
    ? undefined
    : (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

async function read(table: Table, reading: Reading): Promise<void> {
  const title = table.column('Title');
  const start = table.column('Start Time');
  const duration = table.column('Duration');
  const supplement = table.column('Supplemental Video Type');
  const readDate = watchDateReader(
    {
      allCells: () => table.rows.map(start),
      runsNewestFirst: true,
      // The times are in UTC, though they do not say so.
      isInstant: () => true,
    },
    reading,
  );
  const rows = table.rows.filter(start);
  reading.skip(UNDATED_WATCHES, table.rows.length - rows.length);

  const plays: Play[] = [];
  await inSlices(
    rowsOfViewer({ ...table, rows }, reading),
    during(reading, 0, 0.5),
    row => {
      if (supplement(row)) {
        reading.skip('Trailers and previews');
        return;
      }
      const seconds =
        secondsOf(duration(row)) ??
        reading.skip('Plays with an unreadable duration');
      const date = seconds === undefined ? undefined : readDate(start(row));
      if (date) {
        plays.push({ cell: title(row), date, seconds });
      }
    },
  );
  await addPlays(plays, during(reading, 0.5, 1));
}

export const netflixActivity: TableReader = {
  source: NETFLIX,
  knowsHeader: header => header.has('Start Time', 'Duration', 'Title'),
  read,
};
