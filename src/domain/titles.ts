import type { Library, RuleContext, Title } from '../types/library';
import { dropRow } from '../utils/collections';
import { entriesOf, getTitle, withTitle } from './library';
import {
  hasEpisodes,
  hasEpisodesLeft,
  stepEpisodes,
  withStatus,
} from './progress';

/** What the viewer can say about a title. */
export type TitleFacts = Pick<Title, 'name' | 'kind'> &
  Partial<
    Pick<
      Title,
      | 'director'
      | 'year'
      | 'genres'
      | 'runtimeMin'
      | 'episodesTotal'
      | 'episodesWatched'
      | 'episodeMin'
      | 'recommendedBy'
      | 'note'
    >
  >;

export function createTitle(
  facts: TitleFacts,
  { now, newId }: RuleContext,
): Title {
  const queued: Title = {
    id: newId(),
    genres: [],
    ...facts,
    episodesWatched: 0,
    status: 'queued',
    isStarter: false,
    isOneOff: false,
    createdAt: now,
    updatedAt: now,
    statusChangedAt: now,
  };
  return stepEpisodes(queued, facts.episodesWatched ?? 0, now);
}

export const addTitles = (
  library: Library,
  list: readonly TitleFacts[],
  context: RuleContext,
): Library => ({
  ...library,
  titles: library.titles.concat(list.map(facts => createTitle(facts, context))),
});

export function editTitle(title: Title, facts: TitleFacts, now: string): Title {
  const described = {
    ...title,
    ...facts,
    episodesWatched: title.episodesWatched,
    isStarter: false,
    updatedAt: now,
  };
  const edited = stepEpisodes(
    described,
    (facts.episodesWatched ?? title.episodesWatched) - title.episodesWatched,
    now,
  );
  const total = edited.episodesTotal;
  if (
    !hasEpisodes(edited.kind) ||
    total === undefined ||
    total === title.episodesTotal
  ) {
    return edited;
  }
  if (edited.episodesWatched === total) {
    return withStatus(edited, 'watched', now);
  }
  const hasGrown = total > (title.episodesTotal ?? Infinity);
  return hasGrown && title.status === 'watched'
    ? withStatus(edited, 'watching', now)
    : edited;
}

export const asOneOff = (title: Title): Title => ({
  ...title,
  status: 'watched',
  isOneOff: true,
  isStarter: false,
});

/** A series with episodes still to come is being watched; anything else has been. */
export function addToQueue(title: Title, now: string): Title {
  return {
    ...title,
    isOneOff: false,
    status: hasEpisodesLeft(title) ? 'watching' : 'watched',
    statusChangedAt: now,
    updatedAt: now,
  };
}

export function deleteTitle(
  library: Library,
  id: string,
  entries: 'keep' | 'delete',
): Library {
  if (entries === 'keep' && entriesOf(library, id).length > 0) {
    return withTitle(library, asOneOff(getTitle(library, id)));
  }
  return {
    ...library,
    titles: dropRow(library.titles, id),
    entries: library.entries.filter(entry => entry.titleId !== id),
  };
}

/** Starts a series over. Its entries stay, but no longer answer for its progress. */
export function restartTitle(
  library: Library,
  id: string,
  now: string,
): Library {
  const title = withStatus(getTitle(library, id), 'watching', now);
  return {
    ...withTitle(library, { ...title, episodesWatched: 0, updatedAt: now }),
    entries: library.entries.map(entry =>
      entry.titleId === id ? { ...entry, episodesAdded: undefined } : entry,
    ),
  };
}
