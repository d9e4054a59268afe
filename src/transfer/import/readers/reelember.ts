import { nameKey } from '../../../utils/text';
import { COLUMNS, ONE_OFF_LABEL, withoutApostrophe } from '../../csvColumns';
import { watchDateReader } from '../cells/dates';
import {
  readEpisodeMinutes,
  readEpisodes,
  readMinutes,
  readProgress,
  readStars,
  readYear,
} from '../cells/numbers';
import { keyword, readNote, readPeople } from '../cells/texts';
import { readGenres, readKind, readMood, readStatus } from '../cells/words';
import { addNote, addViewing, titleFor, UNDATED_WATCHES } from '../collect';
import type { Row } from '../files/csv';
import type { Table, TableReader } from '../files/table';
import { formOf } from '../forms';
import { idMarks } from '../marks';
import { inSlices, type Reading } from '../reading';
import type { ImportedTitle } from '../types';

type Column = keyof typeof COLUMNS;
type Cells = (column: Column) => string;

function cellReader({ header }: Table): (row: Row) => Cells {
  const places = new Map(
    Object.entries(COLUMNS).map(([column, name]) => [
      column,
      header.indexOf(name),
    ]),
  );
  return row => column => {
    const place = places.get(column) ?? -1;
    const cell = row[place] ?? '';
    // A note keeps even its closing spaces, unless they could be the line's end.
    return column === 'note' && place < row.length - 1
      ? withoutApostrophe(cell.trimStart())
      : withoutApostrophe(cell.trim()).trim();
  };
}

function addFacts(title: ImportedTitle, cell: Cells, reading: Reading): void {
  title.director = readPeople(cell('director'), reading);
  title.genres = readGenres(cell('genres'), reading);
  title.runtimeMin = readMinutes(cell('runtime'), reading);
  title.episodesWatched = readProgress(cell('episodesWatched'), reading);
  title.episodesTotal = readEpisodes(cell('episodesTotal'), reading);
  title.episodeMin = readEpisodeMinutes(cell('episodeMinutes'), reading);
  title.rating = readStars(cell('rating'), 5, reading);
  title.recommendedBy = readPeople(cell('recommendedBy'), reading);
  addNote(title, readNote(cell('note')));
}

function watchDetails(cell: Cells, reading: Reading) {
  const mood = readMood(cell('mood'), reading);
  const genres = readGenres(cell('genres'), reading);
  return {
    stars: readStars(cell('stars'), 5, reading),
    mood,
    minutes: readMinutes(cell('minutes'), reading),
    episodes: readEpisodes(cell('episodes'), reading),
    // An entry with a mood was logged in the app, where having no genre is a choice.
    genres: mood || genres.length > 0 ? genres : undefined,
    note: readNote(cell('note')),
  };
}

async function read(table: Table, reading: Reading): Promise<void> {
  const cellsOf = cellReader(table);
  const holdsEntries = table.header.has(COLUMNS.mood);
  const readDate = watchDateReader(
    { allCells: () => table.rows.map(table.column(COLUMNS.date)) },
    reading,
  );
  const idsByName = new Map<string, string>();

  await inSlices(table.rows, reading, row => {
    const cell = cellsOf(row);
    const name = cell('title');
    const year = readYear(cell('year'), reading);
    const kind = readKind(cell('kind'), reading);
    // A row added in a spreadsheet has no id, or that of the row it was copied from.
    const named = `${year} ${nameKey(name)}`;
    const id = cell('titleId') || (idsByName.get(named) ?? '');
    idsByName.set(named, id);
    const form = kind && formOf({ kind });
    const title = titleFor(
      { name, year, form, ids: idMarks('reelember', id) },
      reading,
      `${id || form} ${named}`,
    );
    if (!title) {
      return;
    }
    title.kind ??= kind;
    if (keyword(cell('status')) === keyword(ONE_OFF_LABEL)) {
      title.isOneOff = true;
    } else if (title.watches.length === 0) {
      title.status =
        readStatus(cell('status'), reading) ??
        (holdsEntries ? 'watched' : 'queued');
    }
    if (holdsEntries) {
      const date = cell('date')
        ? readDate(cell('date'))
        : reading.skip(UNDATED_WATCHES);
      addViewing(title, { date, ...watchDetails(cell, reading) });
    } else {
      addFacts(title, cell, reading);
    }
  });
}

/** Either file of our own CSV export. */
export const reelember: TableReader = {
  source: 'Reelember CSV',
  knowsHeader: header =>
    header.has(COLUMNS.kind, COLUMNS.title) &&
    (header.has(COLUMNS.mood, COLUMNS.stars, COLUMNS.minutes) ||
      header.has(COLUMNS.episodesWatched, COLUMNS.episodeMinutes)),
  read,
};
