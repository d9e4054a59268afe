import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { sizes } from '../constants/theme';

/** A virtualised list that is only as tall as its rows, which FlashList cannot be. */
export function SheetList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 12 },
});
