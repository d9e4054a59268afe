import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

export function NotEnoughData({ hint }: { hint: string }) {
  return (
    <View style={styles.empty}>
      <AppText variant="name" color="muted" isCentred>
        Not enough data
      </AppText>
      <AppText variant="caption" color="faint" isCentred>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 4, paddingVertical: 18 },
});
