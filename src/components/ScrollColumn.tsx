import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { Column } from './Column';

interface Props {
  gap?: number;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollColumn({
  gap = 12,
  scrollRef,
  children,
}: PropsWithChildren<Props>) {
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Column style={[styles.column, { gap }]}>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, paddingBottom: sizes.gutter },
});
