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
