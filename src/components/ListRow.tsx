import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row to tap: lines of text between something leading and something trailing, over a divider. */
export function ListRow({
  leading,
  trailing,
  children,
  ...props
}: PropsWithChildren<Props>) {
  return (
    <Touchable {...props} style={styles.row}>
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  lines: { flex: 1, gap: 3 },
});
