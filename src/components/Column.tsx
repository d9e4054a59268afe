import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '../constants/theme';

/** The full width of a phone between its gutters; on a tablet, a centred column. */
export function Column({
  fills,
  style,
  ...props
}: ViewProps & { fills?: boolean }) {
  return (
    <View {...props} style={[styles.column, fills && styles.fills, style]} />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
  },
  fills: { flex: 1 },
});
