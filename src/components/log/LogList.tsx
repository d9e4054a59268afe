import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  filterLog,
  withMonthHeadings,
  type LogFilter,
  type MonthHeading,
} from '../../domain/log';
import { useLibrary } from '../../store/LibraryProvider';
import type { WatchEntry } from '../../types/library';
import { formatDay } from '../../utils/days';
import { formatDuration, formatWatches, joinFacts } from '../../utils/format';
import { EmptyState } from '../EmptyState';
import { EntryRow } from '../entry/EntryRow';
import { LongList } from '../LongList';
import { SectionHeading } from '../SectionHeading';

function renderRow({ item }: { item: MonthHeading | WatchEntry }) {
  if ('id' in item) {
    return <EntryRow entry={item} within="month" />;
  }
  const { month, watches, minutes } = item;
  return (
    <View style={styles.month}>
      <SectionHeading
        title={formatDay(month, 'MMMM YYYY')}
        aside={joinFacts(
          formatWatches(watches),
          minutes > 0 && formatDuration(minutes),
        )}
      />
    </View>
  );
}

interface Props extends LogFilter {
  onAdd: () => void;
  onClear: () => void;
}

export function LogList({ query, stars, mood, onAdd, onClear }: Props) {
  const library = useLibrary();
  const rows = useMemo(
    () =>
      withMonthHeadings(library, filterLog(library, { query, stars, mood })),
    [library, query, stars, mood],
  );
  return (
    <LongList
      viewKey={[query, stars, mood].join()}
      data={rows}
      keyExtractor={row => ('id' in row ? row.id : row.month)}
      getItemType={row => ('id' in row ? 'entry' : 'month')}
      renderItem={renderRow}
      ListEmptyComponent={
        library.entries.length > 0 ? (
          <EmptyState
            icon="text-search"
            message="No watches match"
            action={{ label: 'Clear', onPress: onClear }}
          />
        ) : (
          <EmptyState
            icon="notebook-outline"
            message="No watches logged yet"
            action={{ label: 'Log your first', onPress: onAdd }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: 16, paddingBottom: 2 },
});
