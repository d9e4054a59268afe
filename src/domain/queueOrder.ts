import type { Status } from '../constants/statuses';
import type { Library, Title } from '../types/library';
import { flatten, groupInto } from '../utils/collections';
import { sortBy } from '../utils/sortBy';
import { titleKey } from './duplicates';
import { sittingMinutes } from './minutes';
import { ownRatings } from './ratings';

export const QUEUE_SORTS = [
  'status',
  'name',
  'year',
  'length',
  'rating',
] as const;

export type QueueSort = (typeof QUEUE_SORTS)[number];

const STATUS_ORDER: Status[] = ['watching', 'queued', 'watched', 'dropped'];

export const latestChangeFirst = (titles: readonly Title[]) =>
  sortBy(titles, title => title.statusChangedAt, 'descending');

export function inStatusOrder(titles: readonly Title[]): Title[] {
  const groups = groupInto(titles, title => title.status);
  return flatten(
    STATUS_ORDER.map(status => latestChangeFirst(groups.get(status) ?? [])),
  );
}

/** Every title but the one-offs. Titles that lack the fact being sorted by come last. */
export function sortedQueue(library: Library, sort: QueueSort): Title[] {
  const titles = library.titles.filter(title => !title.isOneOff);
  switch (sort) {
    case 'status':
      return inStatusOrder(titles);
    case 'name':
      return sortBy(titles, titleKey);
    case 'year':
      return sortBy(titles, title => title.year ?? 0, 'descending');
    case 'length':
      return sortBy(titles, title => sittingMinutes(title, 1) ?? Infinity);
    case 'rating': {
      const ratingOf = ownRatings(library, titles);
      return sortBy(titles, title => ratingOf(title) ?? 0, 'descending');
    }
  }
}
