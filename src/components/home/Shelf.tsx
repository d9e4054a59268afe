import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Status } from '../../constants/statuses';
import { shelf } from '../../domain/shelves';
import { useLibrary } from '../../store/LibraryProvider';
import { SectionHeading } from '../SectionHeading';
import { SideScroller } from '../SideScroller';
import { ShelfCard } from './ShelfCard';

export function Shelf({
  heading,
  status,
}: {
  heading: string;
  status: Status;
}) {
  const { titles } = useLibrary();
  const shown = useMemo(() => shelf(titles, status), [titles, status]);
  if (shown.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={heading} style={styles.shelf}>
      <SectionHeading title={heading} />
      <SideScroller gap={12}>
        {shown.map(title => (
          <ShelfCard key={title.id} title={title} />
        ))}
      </SideScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: 12 },
});
