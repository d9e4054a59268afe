export const GENRE_IDS = [
  'action',
  'animation',
  'comedy',
  'crime',
  'documentary',
  'drama',
  'family',
  'fantasy',
  'horror',
  'romance',
  'sci-fi',
  'thriller',
  'history',
  'music',
] as const;

export type GenreId = (typeof GENRE_IDS)[number];

/** A genre, or the place for whatever has none. */
export type GenreSlot = GenreId | 'untagged';

export const GENRE_LABELS: Record<GenreSlot, string> = {
  action: 'Action',
  animation: 'Animation',
  comedy: 'Comedy',
  crime: 'Crime',
  documentary: 'Documentary',
  drama: 'Drama',
  family: 'Family',
  fantasy: 'Fantasy',
  horror: 'Horror',
  romance: 'Romance',
  'sci-fi': 'Sci-fi',
  thriller: 'Thriller',
  history: 'History',
  music: 'Music',
  untagged: 'Untagged',
};

export const GENRE_OPTIONS = GENRE_IDS.map(value => ({
  value,
  label: GENRE_LABELS[value],
}));

/** The genre that gives a title its colour. */
export const leadGenre = (genres: readonly GenreId[]): GenreSlot =>
  genres[0] ?? 'untagged';
