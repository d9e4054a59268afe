import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';

/** A line that scrolls sideways, through the gutters to the screen's edges. */
export function SideScroller({
  children,
  gap = 8,
}: PropsWithChildren<{ gap?: number }>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { paddingHorizontal: sizes.gutter },
});
