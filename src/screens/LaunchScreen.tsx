import { StyleSheet, View } from 'react-native';
import { Mark } from '../components/Logo';

/** Continues the native launch screen while the library is read. */
export function LaunchScreen() {
  return (
    <View
      role="progressbar"
      aria-label="Opening Reelember"
      style={styles.screen}
    >
      <Mark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
