import { useMemo } from 'react';
import { sittingMinutes } from '../../domain/minutes';
import { filterQueue, type QueueFilter } from '../../domain/queue';
import { sortedQueue, type QueueSort } from '../../domain/queueOrder';
import { ownRatings } from '../../domain/ratings';
import { useLibrary } from '../../store/LibraryProvider';
import { useViewStore } from '../../store/viewStore';
import type { Library, Title } from '../../types/library';
import { formatAverage, formatMinutes, plural } from '../../utils/format';
import { EmptyState } from '../EmptyState';
import { LongList } from '../LongList';
import { TextButton } from '../TextButton';
import { QueueRow } from './QueueRow';

interface Props extends QueueFilter {
  onAdd: () => void;
  onClear: () => void;
  onShowDropped: () => void;
}

function sortFacts(
  library: Library,
  sort: QueueSort,
): (title: Title) => string | undefined {
  const ratingOf =
    sort === 'rating' ? ownRatings(library, library.titles) : undefined;
  return title => {
    const rating = ratingOf?.(title);
    const minutes = sort === 'length' && sittingMinutes(title, 1);
    if (rating) {
      return `${formatAverage(rating)} stars`;
    }
    return minutes ? formatMinutes(minutes) : undefined;
  };
}

export function QueueList({
  status,
  kind,
  query,
  onAdd,
  onClear,
  onShowDropped,
}: Props) {
  const library = useLibrary();
  const sort = useViewStore(state => state.queueSort);
  const titles = useMemo(() => sortedQueue(library, sort), [library, sort]);
  const factOf = useMemo(() => sortFacts(library, sort), [library, sort]);
  const { shown, droppedMatches } = useMemo(
    () => filterQueue(titles, { status, kind, query }),
    [titles, status, kind, query],
  );
  const isNarrowed = titles.length > 0 && Boolean(status ?? kind ?? query);

  return (
    <LongList
      viewKey={[sort, status, kind, query].join()}
      data={shown}
      keyExtractor={title => title.id}
      renderItem={({ item }) => (
        <QueueRow title={item} sortFact={factOf(item)} />
      )}
      ListEmptyComponent={
        isNarrowed ? (
          <EmptyState
            icon="movie-search-outline"
            message="No titles match"
            action={{ label: 'Clear', onPress: onClear }}
          />
        ) : (
          <EmptyState
            icon="bookmark-multiple-outline"
            message="Your queue is empty"
            action={{ label: 'Add', onPress: onAdd }}
          />
        )
      }
      ListFooterComponent={
        droppedMatches > 0 ? (
          <TextButton
            label={`Show ${plural(droppedMatches, 'dropped match', 'dropped matches')}`}
            onPress={onShowDropped}
          />
        ) : null
      }
    />
  );
}
