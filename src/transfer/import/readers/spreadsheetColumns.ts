import { isNumber } from '../cells/numbers';
import type { Header } from '../files/table';

const RATING_NAMES = [
  'My rating',
  'Your rating',
  'Rating',
  'Stars',
  'My score',
  'Score',
];

/** The names of a rating column that state its scale, such as "Rating (out of 10)". */
export const ratingNamesOutOf = (scale: number) =>
  RATING_NAMES.flatMap(name =>
    [`/${scale}`, `out of ${scale}`, `1-${scale}`].map(
      suffix => `${name} ${suffix}`,
    ),
  );

export const RATING_SCALES = [5, 10, 100];

const TITLE_NAMES = [
  'Title',
  'Film title',
  'Movie title',
  'Film name',
  'Movie name',
  'Film',
  'Movie',
  'Show',
  'Series',
  'Anime',
];
const WATCH_DATE_NAMES = [
  'Watched date',
  'Date watched',
  'Watch date',
  'Watched on',
  'Date seen',
  'Seen on',
];

/** What people call each column, the surest name first. */
export const COLUMN_NAMES = {
  title: [...TITLE_NAMES, 'Name'],
  year: ['Year', 'Release year', 'Released'],
  date: [...WATCH_DATE_NAMES, 'Date', 'When'],
  rating: [...RATING_SCALES.flatMap(ratingNamesOutOf), ...RATING_NAMES],
  note: ['Note', 'Notes', 'Review', 'Comment', 'Comments', 'Thoughts'],
  /** Holds a date, or a word such as "yes". */
  watched: ['Status', 'Watched', 'Seen'],
  kind: ['Kind', 'Type'],
  director: ['Director', 'Directors'],
  genres: ['Genres', 'Genre'],
};

export const knownPlaces = (header: Header) =>
  Object.values(COLUMN_NAMES)
    .map(names => header.indexOf(...names))
    .filter(place => place >= 0);

const namedCount = ({ cells }: Header) =>
  cells.filter(cell => cell.trim()).length;

/** More known names rank higher. Between equals, a lone cell is the caption. */
export const rankHeader = (header: Header) =>
  knownPlaces(header).length + (namedCount(header) > 1 ? 0.5 : 0);

export function hasTitleColumn(header: Header): boolean {
  // A row of data can hold the word "Film" too.
  if (header.cells.some(isNumber)) {
    return false;
  }
  if (header.indexOf(...TITLE_NAMES) >= 0) {
    return true;
  }
  // "Name" also heads contacts and bank statements, so the other columns must vouch for it.
  const { year, rating } = COLUMN_NAMES;
  return (
    header.has('Name') &&
    (header.indexOf(...year, ...rating, ...WATCH_DATE_NAMES) >= 0 ||
      knownPlaces(header).length === namedCount(header))
  );
}
