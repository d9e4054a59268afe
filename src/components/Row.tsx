import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Lets what does not fit, as with large text, go on to another line. */
  wraps?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 8, wraps, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: gap }, wraps && styles.wraps, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
