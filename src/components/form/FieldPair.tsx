import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Short fields, side by side. */
export function FieldPair({ children }: PropsWithChildren) {
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        child => child && <View style={styles.half}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 12 },
  half: { flex: 1 },
});
