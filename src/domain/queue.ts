import { GENRE_LABELS } from '../constants/genres';
import type { Kind } from '../constants/kinds';
import type { Status } from '../constants/statuses';
import type { Title } from '../types/library';
import { memoize } from '../utils/memoize';
import { foldText, nameKey } from '../utils/text';

export interface QueueFilter {
  /** Undefined is the All chip: everything but dropped. */
  status?: Status;
  kind?: Kind;
  query: string;
}

const searchText = memoize(({ name, director, recommendedBy, genres }: Title) =>
  foldText(
    [
      name,
      director,
      recommendedBy,
      ...genres.map(genre => GENRE_LABELS[genre]),
    ].join('\n'),
  ),
);

/** The titles to show, in the order given, and how many dropped ones a search under All also finds. */
export function filterQueue(
  titles: readonly Title[],
  { status, kind, query }: QueueFilter,
) {
  const wanted = nameKey(query);
  const matches = titles.filter(
    title =>
      (!kind || title.kind === kind) &&
      (!wanted || searchText(title).includes(wanted)),
  );
  const shown = matches.filter(title =>
    status ? title.status === status : title.status !== 'dropped',
  );
  return {
    shown,
    droppedMatches: wanted && !status ? matches.length - shown.length : 0,
  };
}
