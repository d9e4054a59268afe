import type { GenreSlot } from '../constants/genres';
import type { Library, WatchEntry } from '../types/library';
import { sum } from '../utils/numbers';
import { compareText } from '../utils/text';
import { entryMinutes } from './minutes';

export interface GenreSlice {
  genre: GenreSlot;
  minutes: number;
}

const UNTAGGED: readonly GenreSlot[] = ['untagged'];

/** Rounds down, then hands the lost minutes to the largest remainders, so that the total is kept. */
function inWholeMinutes(slices: GenreSlice[]): GenreSlice[] {
  const lost = Math.round(sum(slices.map(({ minutes }) => minutes % 1)));
  return slices
    .sort(
      (a, b) =>
        (b.minutes % 1) - (a.minutes % 1) || compareText(a.genre, b.genre),
    )
    .map(({ genre, minutes }, rank) => ({
      genre,
      minutes: Math.floor(minutes) + (rank < lost ? 1 : 0),
    }));
}

/** Minutes by genre, largest first. An entry's minutes go to its genres in equal shares. */
export function genreSplit(
  library: Library,
  entries: readonly WatchEntry[],
): GenreSlice[] {
  const totals = new Map<GenreSlot, number>();
  let share = 0;
  const addShare = (genre: GenreSlot) =>
    totals.set(genre, (totals.get(genre) ?? 0) + share);
  entries.forEach(entry => {
    const genres = entry.genres.length > 0 ? entry.genres : UNTAGGED;
    share = (entryMinutes(library, entry) ?? 0) / genres.length;
    genres.forEach(addShare);
  });
  return inWholeMinutes(
    [...totals].map(([genre, minutes]) => ({ genre, minutes })),
  )
    .filter(slice => slice.minutes > 0)
    .sort((a, b) => b.minutes - a.minutes || compareText(a.genre, b.genre));
}
