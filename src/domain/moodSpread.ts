import type { GenreId } from '../constants/genres';
import { MOOD_STEPS, type MoodStep } from '../constants/moods';
import type { WatchEntry } from '../types/library';
import { groupInto } from '../utils/collections';
import { compareText } from '../utils/text';

const GENRES_SHOWN = 3;

export interface MoodShare {
  mood: MoodStep;
  watches: number;
  /** The genres most often behind this mood. */
  genres: GenreId[];
}

function commonestGenres(entries: readonly WatchEntry[]): GenreId[] {
  const counts = new Map<GenreId, number>();
  const count = (genre: GenreId) =>
    counts.set(genre, (counts.get(genre) ?? 0) + 1);
  entries.forEach(entry => entry.genres.forEach(count));
  return [...counts]
    .sort((a, b) => b[1] - a[1] || compareText(a[0], b[0]))
    .slice(0, GENRES_SHOWN)
    .map(([genre]) => genre);
}

/** The moods that were felt, commonest first. */
export function moodSpread(entries: readonly WatchEntry[]): MoodShare[] {
  const byMood = groupInto(entries, entry => entry.mood);
  return MOOD_STEPS.flatMap(mood => {
    const felt = byMood.get(mood);
    return felt
      ? { mood, watches: felt.length, genres: commonestGenres(felt) }
      : [];
  }).sort((a, b) => b.watches - a.watches);
}
