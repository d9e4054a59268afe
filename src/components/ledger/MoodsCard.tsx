import { StyleSheet, View } from 'react-native';
import { GENRE_LABELS } from '../../constants/genres';
import { MOODS } from '../../constants/moods';
import type { MoodShare } from '../../domain/moodSpread';
import { formatWatches } from '../../utils/format';
import { sum } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export function MoodsCard({ moods }: { moods: MoodShare[] }) {
  const total = sum(moods.map(mood => mood.watches));
  if (total === 0) {
    return null;
  }
  return (
    <Card title="Moods">
      <View role="list" style={styles.list}>
        {moods.map(({ mood, watches, genres }) => (
          <Row key={mood} role="listitem" accessible gap={12}>
            <Icon name={MOODS[mood].icon} color="muted" />
            <View style={styles.lines}>
              <Row wraps style={styles.heading}>
                <AppText variant="label">{MOODS[mood].label}</AppText>
                <AppText variant="caption" color="muted">
                  {formatWatches(watches)}
                </AppText>
              </Row>
              <ProgressBar
                label="Share of watches"
                fraction={watches / total}
              />
              {genres.length > 0 && (
                <AppText variant="caption" color="faint">
                  {genres.map(genre => GENRE_LABELS[genre]).join(', ')}
                </AppText>
              )}
            </View>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  lines: { flex: 1, gap: 5 },
  heading: { justifyContent: 'space-between' },
});
