import Papa from 'papaparse';
import { GENRE_LABELS, type GenreId } from '../constants/genres';
import { KINDS } from '../constants/kinds';
import { MOODS } from '../constants/moods';
import { STATUS_LABELS } from '../constants/statuses';
import { getTitle } from '../domain/library';
import type { Library, Title } from '../types/library';
import { compareText } from '../utils/text';
import { COLUMNS, NEEDS_APOSTROPHE, ONE_OFF_LABEL } from './csvColumns';

type Column<Row> = [
  header: string,
  cellOf: (row: Row) => string | number | undefined,
];

// Without it, Excel reads the file in a local encoding and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function toCsv<Row>(rows: readonly Row[], columns: Column<Row>[]): string {
  const headers = columns.map(([header]) => header);
  const cells = rows.map(row => columns.map(([, cellOf]) => cellOf(row)));
  const text = Papa.unparse([headers, ...cells], {
    newline: LINE_END,
    escapeFormulae: NEEDS_APOSTROPHE,
    // Some spreadsheets split on these as well as on commas.
    quotes: (cell: unknown) => /[;\t]/.test(String(cell)),
  });
  return BYTE_ORDER_MARK + text + LINE_END;
}

const genreList = (genres: readonly GenreId[]) =>
  genres.map(genre => GENRE_LABELS[genre]).join(', ');

const statusLabel = (title: Title) =>
  title.isOneOff ? ONE_OFF_LABEL : STATUS_LABELS[title.status];

/** Every entry, oldest first. Minutes that an entry only borrows from its title stay empty. */
export function entriesCsv(library: Library): string {
  const rows = library.entries
    .map(entry => ({ entry, title: getTitle(library, entry.titleId) }))
    .sort((a, b) => compareText(a.entry.date, b.entry.date));
  return toCsv(rows, [
    [COLUMNS.date, ({ entry }) => entry.date],
    [COLUMNS.title, ({ title }) => title.name],
    [COLUMNS.year, ({ title }) => title.year],
    [COLUMNS.kind, ({ title }) => KINDS[title.kind].label],
    [COLUMNS.stars, ({ entry }) => entry.stars],
    [COLUMNS.mood, ({ entry }) => entry.mood && MOODS[entry.mood].label],
    [COLUMNS.minutes, ({ entry }) => entry.minutes],
    [COLUMNS.episodes, ({ entry }) => entry.episodes],
    [COLUMNS.genres, ({ entry }) => genreList(entry.genres)],
    [COLUMNS.note, ({ entry }) => entry.note],
    [COLUMNS.status, ({ title }) => statusLabel(title)],
    [COLUMNS.titleId, ({ title }) => title.id],
  ]);
}

export const titlesCsv = (library: Library): string =>
  toCsv(library.titles, [
    [COLUMNS.title, title => title.name],
    [COLUMNS.year, title => title.year],
    [COLUMNS.kind, title => KINDS[title.kind].label],
    [COLUMNS.status, statusLabel],
    [COLUMNS.director, title => title.director],
    [COLUMNS.genres, title => genreList(title.genres)],
    [COLUMNS.runtime, title => title.runtimeMin],
    [COLUMNS.episodesWatched, title => title.episodesWatched],
    [COLUMNS.episodesTotal, title => title.episodesTotal],
    [COLUMNS.episodeMinutes, title => title.episodeMin],
    [COLUMNS.rating, title => title.rating],
    [COLUMNS.recommendedBy, title => title.recommendedBy],
    [COLUMNS.note, title => title.note],
    [COLUMNS.titleId, title => title.id],
  ]);
