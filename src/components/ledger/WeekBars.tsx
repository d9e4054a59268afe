import type { PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { lastSevenDays } from '../../domain/activity';
import { useMotion } from '../../hooks/useMotion';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { formatDay } from '../../utils/days';
import { formatDuration, plural } from '../../utils/format';
import { sum } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { NotEnoughData } from './NotEnoughData';

const TALLEST = 84;
const SHORTEST = 3;

function Bar({ share }: { share: number }) {
  const scaleY = useMotion(1, { from: 0 });
  const height = Math.max(SHORTEST, share * TALLEST);
  return (
    <Animated.View
      style={[
        styles.bar,
        share === 0 && styles.empty,
        { height, transform: [{ scaleY }] },
      ]}
    />
  );
}

function BarLabel({ children }: PropsWithChildren) {
  return (
    <AppText
      variant="axis"
      color="muted"
      isCentred
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </AppText>
  );
}

export function WeekBars() {
  const days = lastSevenDays(useLibrary(), useToday());
  const values = days.map(day => day.minutes);
  const most = Math.max(...values);
  const description = days
    .map(
      ({ day, minutes }) =>
        `${formatDay(day, 'dddd')} ${plural(minutes, 'minute')}`,
    )
    .join(', ');

  return (
    <Card
      title="Last 7 days"
      aside={most > 0 ? formatDuration(sum(values)) : undefined}
    >
      {most === 0 ? (
        <NotEnoughData hint="The minutes you log show up here." />
      ) : (
        <View
          accessible
          role="img"
          aria-label={description}
          style={styles.chart}
        >
          {days.map(({ day, minutes }) => (
            <View key={day} style={styles.day}>
              <BarLabel>{minutes || ''}</BarLabel>
              <Bar share={minutes / most} />
              <BarLabel>{formatDay(day, 'ddd')}</BarLabel>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, gap: 4 },
  bar: {
    width: '66%',
    alignSelf: 'center',
    borderRadius: 5,
    backgroundColor: colors.accent,
    transformOrigin: 'bottom',
  },
  empty: { backgroundColor: colors.track },
});
