import type { Library, Settings, Title, WatchEntry } from '../types/library';
import { putRow } from '../utils/collections';
import { memoize } from '../utils/memoize';
import { ViewerError } from '../utils/ViewerError';

export const EMPTY_LIBRARY: Library = {
  titles: [],
  entries: [],
  badges: [],
  settings: {
    onboarded: false,
    dailyGoalMin: 60,
    yearlyGoalTitles: 50,
    bestStreak: 0,
    backupReminderDismissed: false,
  },
};

const titlesById = memoize((titles: readonly Title[]) => {
  const index = new Map<string, Title>();
  titles.forEach(title => index.set(title.id, title));
  return index;
});

export const findTitle = (library: Library, id: string | undefined) =>
  id === undefined ? undefined : titlesById(library.titles).get(id);

export const findEntry = (library: Library, id: string | undefined) =>
  id === undefined ? undefined : library.entries.find(entry => entry.id === id);

export function getTitle(library: Library, id: string): Title {
  const title = findTitle(library, id);
  if (!title) {
    throw new ViewerError('That title has been deleted');
  }
  return title;
}

export function getEntry(library: Library, id: string): WatchEntry {
  const entry = findEntry(library, id);
  if (!entry) {
    throw new ViewerError('That entry has been deleted');
  }
  return entry;
}

export const entriesOf = (library: Library, titleId: string) =>
  library.entries.filter(entry => entry.titleId === titleId);

export const withTitle = (library: Library, title: Title): Library => ({
  ...library,
  titles: putRow(library.titles, title),
});

export const withSettings = (
  library: Library,
  changes: Partial<Settings>,
): Library => ({
  ...library,
  settings: { ...library.settings, ...changes },
});
