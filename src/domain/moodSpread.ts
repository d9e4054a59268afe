import type { GenreSlot } from '../constants/genres';
import { MOOD_STEPS, type MoodStep } from '../constants/moods';
import type { WatchEntry } from '../types/library';
import { addToTally, emptyTally, rankGenres } from './genreTally';

const GENRES_SHOWN = 3;

export interface MoodShare {
  mood: MoodStep;
  watches: number;
  /** The genres most often behind this mood. */
  genres: GenreSlot[];
}

/** The moods that were felt, commonest first. */
export function moodSpread(entries: readonly WatchEntry[]): MoodShare[] {
  const counts = MOOD_STEPS.map(mood => ({
    mood,
    watches: 0,
    tally: emptyTally(),
  }));
  entries.forEach(({ mood, genres }) => {
    const count = mood && counts[mood - 1];
    if (count) {
      count.watches++;
      addToTally(count.tally, genres, 1);
    }
  });
  return counts
    .filter(({ watches }) => watches > 0)
    .sort((a, b) => b.watches - a.watches)
    .map(({ tally, ...share }) => ({
      ...share,
      genres: rankGenres(tally).slice(0, GENRES_SHOWN),
    }));
}
