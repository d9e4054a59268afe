import { groupInto } from '../../../utils/collections';
import { plural } from '../../../utils/format';
import { watchDateReader } from '../cells/dates';
import { parseNumber, readStars, readYear } from '../cells/numbers';
import { readNote, readPeople } from '../cells/texts';
import { readGenres, readKind, readStatus } from '../cells/words';
import { addViewing, titleFor } from '../collect';
import type { Row } from '../files/csv';
import type { Table, TableReader } from '../files/table';
import { formOf } from '../forms';
import { ask, askIfWatched } from '../questions';
import { inSlices, type Reading } from '../reading';
import type { ImportedTitle } from '../types';
import { nameKey } from '../../../utils/text';
import {
  COLUMN_NAMES,
  hasTitleColumn,
  knownPlaces,
  rankHeader,
  RATING_SCALES,
  ratingNamesOutOf,
} from './spreadsheetColumns';

/** A typical rating shows the scale. A few high ones among low ones may as well be slips. */
function ratingScale(
  { header, rows, column }: Table,
  reading: Reading,
): number {
  const stated = RATING_SCALES.find(
    scale => header.indexOf(...ratingNamesOutOf(scale)) >= 0,
  );
  const ratings = rows
    .map(column(...COLUMN_NAMES.rating))
    .map(parseNumber)
    .filter(rating => rating > 0 && rating <= 100);
  const mostAreAbove = (scale: number) =>
    ratings.filter(rating => rating > scale).length * 2 > ratings.length;
  if (stated || mostAreAbove(5)) {
    return stated ?? (mostAreAbove(10) ? 100 : 10);
  }
  if (!ratings.some(rating => rating > 5 && rating <= 10)) {
    return 5;
  }
  const options = ['5', '10'].map(value => ({
    value,
    label: `Out of ${value}`,
  }));
  return Number(
    ask(
      { id: 'ratingScale', prompt: 'What are the ratings out of?', options },
      reading,
    ),
  );
}

/** People give a film's year once and leave it off its rewatches. */
function yearColumn({ rows, column }: Table): (row: Row) => string {
  const name = column(...COLUMN_NAMES.title);
  const year = column(...COLUMN_NAMES.year);
  const soleYears = new Map<string, string>();
  groupInto(rows.filter(year), row => nameKey(name(row))).forEach(
    (named, key) => {
      if (named.every(row => year(row) === year(named[0]))) {
        soleYears.set(key, year(named[0]));
      }
    },
  );
  return row => year(row) || (soleYears.get(nameKey(name(row))) ?? '');
}

function countUnreadCells({ header, rows }: Table, reading: Reading): void {
  const known = new Set(knownPlaces(header));
  rows.forEach(row =>
    reading.skip(
      'Cells in other columns',
      row.filter((cell, place) => !known.has(place) && cell.trim()).length,
    ),
  );
}

async function read(table: Table, reading: Reading): Promise<void> {
  const column = (which: keyof typeof COLUMN_NAMES) =>
    table.column(...COLUMN_NAMES[which]);
  const name = column('title');
  const year = yearColumn(table);
  const date = column('date');
  const watched = column('watched');
  const rating = column('rating');
  const note = column('note');
  const type = column('kind');
  const director = column('director');
  const genres = column('genres');
  const statusWord = (row: Row) =>
    /\d\d/.test(watched(row)) ? '' : watched(row);
  const watchedOn = (row: Row) =>
    (statusWord(row) ? '' : watched(row)) || date(row);
  const readDate = watchDateReader(
    { allCells: () => table.rows.map(watchedOn) },
    reading,
  );
  const scale = ratingScale(table, reading);
  const settled = new Set<ImportedTitle>();

  await inSlices(table.rows, reading, row => {
    const kind = readKind(type(row), reading);
    const title = titleFor(
      {
        name: name(row),
        year: readYear(year(row), reading),
        form: kind && formOf({ kind }),
      },
      reading,
    );
    if (!title) {
      return;
    }
    title.kind ??= kind;
    title.director ??= readPeople(director(row), reading);
    title.genres ??= genres(row) ? readGenres(genres(row), reading) : undefined;
    const status =
      readStatus(statusWord(row), reading) ??
      (watchedOn(row) || rating(row) ? 'watched' : undefined);
    if (status) {
      title.status = status === 'queued' ? title.status : status;
      settled.add(title);
    }
    addViewing(title, {
      date:
        status === 'queued' && watchedOn(row)
          ? reading.skip('Dates of titles not watched yet')
          : readDate(watchedOn(row)),
      stars: readStars(rating(row), scale, reading),
      note: readNote(note(row)),
    });
  });

  const open = Array.from(reading.titles.values()).filter(
    title => !settled.has(title),
  );
  if (open[0]) {
    const status = askIfWatched(
      `The file gives no date or rating for ${plural(open.length, 'title')}, such as “${open[0].name}”.`,
      reading,
    );
    open.forEach(title => (title.status = status));
  }
  countUnreadCells(table, reading);
}

export const spreadsheet: TableReader = {
  source: 'Spreadsheet',
  knowsHeader: hasTitleColumn,
  rankTypedHeader: rankHeader,
  read,
};
