import { MINUTES_RANGE } from '../constants/limits';
import type { Library, Title, WatchEntry } from '../types/library';
import { getTitle } from './library';
import { hasEpisodes } from './progress';

/** How long a sitting with this title takes, where its facts say so. */
export function sittingMinutes(
  title: Title,
  episodes: number | undefined,
): number | undefined {
  if (
    hasEpisodes(title.kind) &&
    title.episodeMin !== undefined &&
    episodes !== undefined
  ) {
    return title.episodeMin * episodes;
  }
  return title.runtimeMin;
}

/** What a new entry's minutes start as. */
export function defaultMinutes(
  title: Title,
  episodes: number | undefined,
): number | undefined {
  const minutes = sittingMinutes(title, episodes);
  return minutes !== undefined && minutes <= MINUTES_RANGE.max
    ? minutes
    : undefined;
}

/** An imported entry without minutes borrows them from its title. */
export const entryMinutes = (library: Library, entry: WatchEntry) =>
  entry.minutes ??
  sittingMinutes(getTitle(library, entry.titleId), entry.episodes);

export const totalMinutes = (
  library: Library,
  entries: readonly WatchEntry[],
) =>
  entries.reduce(
    (total, entry) => total + (entryMinutes(library, entry) ?? 0),
    0,
  );
