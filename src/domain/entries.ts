import type { Kind } from '../constants/kinds';
import type {
  Change,
  Library,
  RuleContext,
  Title,
  WatchEntry,
} from '../types/library';
import { dropRow } from '../utils/collections';
import { findTitle, getEntry, getTitle, withEntry, withTitle } from './library';
import { hasEpisodes, markLogged, stepEpisodes } from './progress';
import { asOneOff, createTitle } from './titles';

export interface EntryDraft extends Pick<
  WatchEntry,
  'date' | 'minutes' | 'stars' | 'mood' | 'genres' | 'episodes' | 'note'
> {
  /** A title of the library, or the name and kind of a new one-off. */
  title: { id: string } | { name: string; kind: Kind };
}

function titleFor(
  library: Library,
  { title, genres }: EntryDraft,
  context: RuleContext,
): Title {
  return 'id' in title
    ? getTitle(library, title.id)
    : asOneOff(createTitle({ ...title, genres }, context));
}

/** Stores the entry, moves its title's progress by up to `episodes`, and records what it really moved. */
function withProgressFrom(
  library: Library,
  entry: WatchEntry,
  title: Title,
  episodes: number,
  now: string,
): Library {
  if (entry.episodesAdded === undefined) {
    return withEntry(withTitle(library, title), entry);
  }
  const stepped = stepEpisodes(title, episodes, now);
  const episodesAdded =
    entry.episodesAdded + stepped.episodesWatched - title.episodesWatched;
  return withEntry(withTitle(library, stepped), { ...entry, episodesAdded });
}

/** Takes back what an entry that has left its title gave it. A one-off goes with its last entry. */
function releaseTitle(
  library: Library,
  { titleId, episodesAdded = 0 }: WatchEntry,
  now: string,
): Library {
  const title = getTitle(library, titleId);
  if (
    title.isOneOff &&
    !library.entries.some(entry => entry.titleId === titleId)
  ) {
    return { ...library, titles: dropRow(library.titles, titleId) };
  }
  return withTitle(library, stepEpisodes(title, -episodesAdded, now));
}

function fieldsOf({
  date,
  minutes,
  stars,
  mood,
  genres,
  episodes,
  note,
}: EntryDraft) {
  return { date, minutes, stars, mood, genres, episodes, note };
}

const episodesFor = (
  title: Title,
  { episodes = 0 }: Pick<WatchEntry, 'episodes'>,
) => (hasEpisodes(title.kind) ? episodes : 0);

/** `stepped` is how many of its episodes the viewer has already counted with +1. */
export function addEntry(
  library: Library,
  draft: EntryDraft,
  context: RuleContext,
  stepped = 0,
): Library {
  const { now, newId } = context;
  const title = markLogged(titleFor(library, draft, context), now);
  const entry = {
    id: newId(),
    titleId: title.id,
    ...fieldsOf(draft),
    episodesAdded: 0,
    createdAt: now,
  };
  return withProgressFrom(
    library,
    entry,
    title,
    Math.max(0, episodesFor(title, draft) - stepped),
    now,
  );
}

export function editEntry(
  library: Library,
  id: string,
  draft: EntryDraft,
  context: RuleContext,
): Library {
  const { now } = context;
  const before = getEntry(library, id);
  const title = titleFor(library, draft, context);
  const edited = { ...before, ...fieldsOf(draft), titleId: title.id };
  const episodes = episodesFor(title, draft);

  if (title.id !== before.titleId) {
    const moved = {
      ...edited,
      episodesAdded: before.episodesAdded === undefined ? undefined : 0,
    };
    return releaseTitle(
      withProgressFrom(library, moved, markLogged(title, now), episodes, now),
      before,
      now,
    );
  }
  const more = episodes - episodesFor(title, before);
  // Fewer episodes take progress back only once they fall below what the entry added.
  const change =
    more >= 0 ? more : Math.min(0, episodes - (before.episodesAdded ?? 0));
  return withProgressFrom(library, edited, title, change, now);
}

export const deleteEntry = (
  library: Library,
  id: string,
  now: string,
): Library =>
  releaseTitle(
    { ...library, entries: dropRow(library.entries, id) },
    getEntry(library, id),
    now,
  );

/** Undoes the deletion that led from `before` to `after`, and keeps whatever has changed since. */
export function undeleteEntry(
  library: Library,
  id: string,
  { before, after }: Change,
  now: string,
): Library {
  const entry = getEntry(before, id);
  const original = getTitle(before, entry.titleId);
  const title = findTitle(library, entry.titleId);
  if (title === findTitle(after, entry.titleId)) {
    return withEntry(withTitle(library, original), entry);
  }
  if (!title) {
    return withEntry(withTitle(library, asOneOff(original)), entry);
  }
  const { episodesAdded = 0 } = entry;
  return withProgressFrom(
    library,
    episodesAdded > 0 ? { ...entry, episodesAdded: 0 } : entry,
    title,
    episodesAdded,
    now,
  );
}
