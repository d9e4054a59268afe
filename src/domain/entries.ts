import type { Kind } from '../constants/kinds';
import type {
  Change,
  Library,
  RuleContext,
  Title,
  WatchEntry,
} from '../types/library';
import { dropRow, putRow } from '../utils/collections';
import { findEntry, findTitle, getEntry, getTitle, withTitle } from './library';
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

interface Logged {
  entry: WatchEntry;
  title: Title;
}

/** Moves the title's progress by up to `episodes`, and records on the entry how far it really moved. */
function countEpisodes(
  entry: WatchEntry,
  title: Title,
  episodes: number,
  now: string,
): Logged {
  if (entry.episodesAdded === undefined) {
    return { entry, title };
  }
  const stepped = stepEpisodes(title, episodes, now);
  const episodesAdded =
    entry.episodesAdded + stepped.episodesWatched - title.episodesWatched;
  return { entry: { ...entry, episodesAdded }, title: stepped };
}

/** The entry before its episodes were counted. One that never counts stays so. */
const asUncounted = (entry: WatchEntry): WatchEntry =>
  entry.episodesAdded ? { ...entry, episodesAdded: 0 } : entry;

const withAdded = (library: Library, { entry, title }: Logged): Library => ({
  ...withTitle(library, title),
  entries: library.entries.concat(entry),
});

const withEdited = (library: Library, { entry, title }: Logged): Library => ({
  ...withTitle(library, title),
  entries: putRow(library.entries, entry),
});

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
  const uncounted = Math.max(0, episodesFor(title, draft) - stepped);
  return withAdded(library, countEpisodes(entry, title, uncounted, now));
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
    const logged = countEpisodes(
      asUncounted(edited),
      markLogged(title, now),
      episodes,
      now,
    );
    return releaseTitle(withEdited(library, logged), before, now);
  }
  const more = episodes - episodesFor(title, before);
  // Fewer episodes take progress back only once they fall below what the entry added.
  const change =
    more >= 0 ? more : Math.min(0, episodes - (before.episodesAdded ?? 0));
  return withEdited(library, countEpisodes(edited, title, change, now));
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
  // A backup restored after the deletion can already contain `id`.
  if (findEntry(library, id)) {
    return library;
  }
  const entry = getEntry(before, id);
  const original = getTitle(before, entry.titleId);
  const title = findTitle(library, entry.titleId);
  if (title === findTitle(after, entry.titleId)) {
    return withAdded(library, { entry, title: original });
  }
  if (!title) {
    return withAdded(library, { entry, title: asOneOff(original) });
  }
  return withAdded(
    library,
    countEpisodes(asUncounted(entry), title, entry.episodesAdded ?? 0, now),
  );
}
