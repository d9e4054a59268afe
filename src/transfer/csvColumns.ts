/** The headers of our own CSV files, shared by the export and its reader. */
export const COLUMNS = {
  date: 'Date',
  title: 'Title',
  year: 'Year',
  kind: 'Kind',
  status: 'Status',
  stars: 'Stars',
  mood: 'Mood',
  minutes: 'Minutes',
  episodes: 'Episodes',
  genres: 'Genres',
  note: 'Note',
  director: 'Director',
  runtime: 'Runtime in minutes',
  episodesWatched: 'Episodes watched',
  episodesTotal: 'Total episodes',
  episodeMinutes: 'Minutes per episode',
  rating: 'Rating',
  recommendedBy: 'Recommended by',
  titleId: 'Title ID',
} as const;

export const ONE_OFF_LABEL = 'One-off';

/**
 * Text that a spreadsheet would run as a formula, or rewrite as a number or date ("007", "9/11").
 * It is written behind an apostrophe. So is such text that already has one, so that taking one
 * off always gives the original. Our own dates are left to be read as dates.
 */
export const NEEDS_APOSTROPHE =
  /^'*(?:[\s=+\-@＝＋－＠]|0\d+$|(?!\d{4}-\d\d-)\d+(?:[/.:,eE-]\d+){1,3}$)/;

export const withoutApostrophe = (cell: string) =>
  cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell) ? cell.slice(1) : cell;
