import type { Kind } from '../constants/kinds';
import { PROGRESS_RANGE } from '../constants/limits';
import type { Status } from '../constants/statuses';
import type { Title } from '../types/library';
import { clamp } from '../utils/numbers';

export const hasEpisodes = (kind: Kind) =>
  kind === 'series' || kind === 'anime';

export const hasEpisodesLeft = (title: Title) =>
  hasEpisodes(title.kind) && title.episodesWatched !== title.episodesTotal;

/** From 0 to 1, or undefined where there is no bar to fill. */
export const progressOf = ({ kind, episodesWatched, episodesTotal }: Title) =>
  hasEpisodes(kind) && episodesTotal !== undefined
    ? episodesWatched / episodesTotal
    : undefined;

export function withStatus(title: Title, status: Status, now: string): Title {
  // A one-off is watched for as long as it stays out of the queue.
  if (status === title.status || title.isOneOff) {
    return title;
  }
  const isProgress = status === 'watching' || status === 'watched';
  return {
    ...title,
    status,
    isStarter: title.isStarter && !isProgress,
    statusChangedAt: now,
    updatedAt: now,
  };
}

function statusAtProgress(title: Title, episodesWatched: number): Status {
  if (episodesWatched === title.episodesTotal) {
    return 'watched';
  }
  const isFinished = title.status === 'watched';
  const resumes =
    episodesWatched > title.episodesWatched ? !isFinished : isFinished;
  return resumes ? 'watching' : title.status;
}

/** Moves progress by `count`, as far as it can go, and the status with it. */
export function stepEpisodes(title: Title, count: number, now: string): Title {
  const episodesWatched = clamp(
    title.episodesWatched + count,
    0,
    title.episodesTotal ?? PROGRESS_RANGE.max,
  );
  if (episodesWatched === title.episodesWatched) {
    return title;
  }
  const status = hasEpisodes(title.kind)
    ? statusAtProgress(title, episodesWatched)
    : title.status;
  return {
    ...withStatus(title, status, now),
    episodesWatched,
    isStarter: false,
    updatedAt: now,
  };
}

/** The status that logging a watch gives, before its episodes are counted. */
export function markLogged(title: Title, now: string): Title {
  const isInProgress = hasEpisodesLeft(title) && title.status !== 'watched';
  return withStatus(title, isInProgress ? 'watching' : 'watched', now);
}

export function markWatched(title: Title, now: string): Title {
  const { kind, episodesTotal, episodesWatched } = title;
  const remaining =
    hasEpisodes(kind) && episodesTotal !== undefined
      ? episodesTotal - episodesWatched
      : 0;
  return withStatus(stepEpisodes(title, remaining, now), 'watched', now);
}

/** Puts back the status and progress from before a swipe, and keeps any edit made since. */
export function withStandingOf(earlier: Title, title: Title): Title {
  return {
    ...title,
    status: earlier.status,
    statusChangedAt: earlier.statusChangedAt,
    episodesWatched: Math.min(
      earlier.episodesWatched,
      title.episodesTotal ?? Infinity,
    ),
  };
}
