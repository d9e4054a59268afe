import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

/** Headline figures as tiles, side by side. */
export function Figures({
  figures,
}: {
  figures: { value: string; caption: string }[];
}) {
  return (
    <Row wraps style={styles.tiles}>
      {figures.map(({ value, caption }) => (
        <View key={caption} accessible style={styles.tile}>
          <AppText variant="headline">{value}</AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: 8, alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
