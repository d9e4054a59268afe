import type { GenreId } from '../constants/genres';
import type { Kind } from '../constants/kinds';
import type { Title } from '../types/library';
import { formatCount, formatDuration } from '../utils/format';
import { sittingMinutes } from './minutes';
import { hasEpisodes, hasEpisodesLeft } from './progress';

export interface Wish {
  /** Undefined is any length, the only wish that a title of unknown length can meet. */
  minutes?: number;
  kind?: Kind;
  genre?: GenreId;
}

export const titlesThatFit = (
  titles: readonly Title[],
  { minutes, kind, genre }: Wish,
) =>
  titles.filter(
    title =>
      (title.status === 'queued' || title.status === 'watching') &&
      (!kind || title.kind === kind) &&
      (!genre || title.genres.includes(genre)) &&
      (!minutes || (sittingMinutes(title, 1) ?? Infinity) <= minutes),
  );

/**
 * Adds one more pick to the ids shown so far; the last id is the pick. Once all have been shown a
 * new round starts, though not with the title just seen. `chance` is from 0 up to 1.
 */
export function pickAnother(
  fitting: readonly Title[],
  shown: readonly string[],
  chance: number,
): string[] {
  const seen = new Set(shown);
  const unseen = fitting.filter(title => !seen.has(title.id));
  const isNewRound = unseen.length === 0;
  const pool = isNewRound
    ? fitting.filter(title => fitting.length === 1 || title.id !== shown.at(-1))
    : unseen;
  const pick = pool[Math.floor(chance * pool.length)];
  return pick ? [...(isNewRound ? [] : shown), pick.id] : [];
}

function lengthReason(title: Title, available: number | undefined): string {
  const minutes = sittingMinutes(title, 1);
  if (minutes === undefined) {
    return 'Its length is unknown, and you have all evening.';
  }
  const subject =
    hasEpisodes(title.kind) && title.episodeMin ? 'An episode' : 'It';
  const runs = `${subject} runs ${formatDuration(minutes)}`;
  if (available === undefined) {
    return `${runs}.`;
  }
  return minutes === available
    ? `${runs}, just the time you have.`
    : `${runs}, leaving ${formatDuration(available - minutes)} to spare.`;
}

function describeStatus(title: Title): string {
  if (title.status === 'queued') {
    return 'It is waiting in your queue.';
  }
  return hasEpisodesLeft(title)
    ? `Episode ${formatCount(title.episodesWatched + 1)} is next.`
    : 'You have already started it.';
}

export const reasonsFor = (title: Title, wish: Wish): string[] => [
  lengthReason(title, wish.minutes),
  describeStatus(title),
];
