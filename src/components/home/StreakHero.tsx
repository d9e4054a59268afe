import { StyleSheet, View } from 'react-native';
import { currentStreak } from '../../domain/streaks';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { plural } from '../../utils/format';
import { AppText } from '../AppText';
import { DailyRing } from '../DailyRing';
import { Row } from '../Row';

export function StreakHero() {
  const library = useLibrary();
  const streak = currentStreak(library, useToday());
  return (
    <Row wraps style={styles.hero}>
      <View accessible style={styles.streaks}>
        <AppText variant="caption" color="muted">
          Current streak
        </AppText>
        <AppText variant="display">{plural(streak, 'day')}</AppText>
        <AppText variant="caption" color="muted">
          Best streak{' '}
          <AppText variant="strong">
            {plural(library.settings.bestStreak, 'day')}
          </AppText>
        </AppText>
      </View>
      {library.settings.dailyGoalMin > 0 && <DailyRing />}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between', rowGap: 12 },
  streaks: { flexShrink: 1 },
});
