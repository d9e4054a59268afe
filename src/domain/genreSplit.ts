import type { GenreSlot } from '../constants/genres';
import type { Library, WatchEntry } from '../types/library';
import { sum } from '../utils/numbers';
import {
  addToTally,
  emptyTally,
  rankGenres,
  type GenreTally,
} from './genreTally';
import { entryMinutes } from './minutes';

export interface GenreSlice {
  genre: GenreSlot;
  minutes: number;
}

const UNTAGGED: readonly GenreSlot[] = ['untagged'];

/** Rounds down, then hands the lost minutes to the largest remainders, so that the total is kept. */
function inWholeMinutes(exact: GenreTally): GenreTally {
  const genres = rankGenres(exact).sort(
    (a, b) => (exact[b] % 1) - (exact[a] % 1),
  );
  const lost = Math.round(sum(genres.map(genre => exact[genre] % 1)));
  const whole = emptyTally();
  genres.forEach((genre, rank) => {
    whole[genre] = Math.floor(exact[genre]) + (rank < lost ? 1 : 0);
  });
  return whole;
}

/** Minutes by genre, largest first. An entry's minutes go to its genres in equal shares. */
export function genreSplit(
  library: Library,
  entries: readonly WatchEntry[],
): GenreSlice[] {
  const exact = emptyTally();
  entries.forEach(entry => {
    const genres = entry.genres.length > 0 ? entry.genres : UNTAGGED;
    addToTally(
      exact,
      genres,
      (entryMinutes(library, entry) ?? 0) / genres.length,
    );
  });
  const whole = inWholeMinutes(exact);
  return rankGenres(whole).map(genre => ({ genre, minutes: whole[genre] }));
}
