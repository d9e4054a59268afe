import { GENRE_LABELS, type GenreSlot } from '../constants/genres';
import { compareText } from '../utils/text';

export type GenreTally = Record<GenreSlot, number>;

const SLOTS = Object.keys(GENRE_LABELS) as GenreSlot[];

export const emptyTally = () =>
  Object.fromEntries(SLOTS.map(genre => [genre, 0])) as GenreTally;

export function addToTally(
  tally: GenreTally,
  genres: readonly GenreSlot[],
  amount: number,
) {
  // Runs once for every entry, where an interpreter takes twice as long over a callback or an iterator.
  for (let index = 0; index < genres.length; index++) {
    tally[genres[index] as GenreSlot] += amount;
  }
}

/** The genres that have anything, largest first. */
export const rankGenres = (tally: GenreTally) =>
  SLOTS.filter(genre => tally[genre] > 0).sort(
    (a, b) => tally[b] - tally[a] || compareText(a, b),
  );
