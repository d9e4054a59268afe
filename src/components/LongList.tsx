import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '../constants/theme';
import { FLOATING_BUTTON_ROOM } from './FloatingButton';

// Holding the position would leave a row that is added at the top out of sight.
const LET_ROWS_MOVE = { disabled: true };

// FlashList throws if a row reports its size after a filter has removed it.
function Cell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref: Ref<View> }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => report.current?.(event)}>
      {children}
    </View>
  );
}

interface Props<Item> extends FlashListProps<Item> {
  /** Names the search, filters and order. When it changes, the list returns to its top. */
  viewKey?: string;
}

/** A virtualised list that fills the rest of a Column, and scrolls through its gutters. */
export function LongList<Item>({ viewKey, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [viewKey]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={LET_ROWS_MOVE}
        contentContainerStyle={styles.content}
        ListEmptyComponentStyle={styles.empty}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -sizes.gutter },
  empty: { paddingTop: '18%' },
  content: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: FLOATING_BUTTON_ROOM,
  },
});
