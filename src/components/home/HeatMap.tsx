import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors } from '../../constants/theme';
import { heatCells, type HeatCell } from '../../domain/heatMap';
import { useStack } from '../../hooks/useStack';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { dayOfMonth, formatDay } from '../../utils/days';
import { formatWeekdayDate, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { HeatGrid } from '../HeatGrid';
import { Touchable } from '../Touchable';

const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];
const WEEKS_A_LABEL_NEEDS = 3;

const percent = (part: number, whole: number): DimensionValue =>
  `${(100 * part) / whole}%`;

const describe = ({ day, minutes }: HeatCell) =>
  `${formatWeekdayDate(day)}, ${minutes === 0 ? 'minutes unknown' : plural(minutes ?? 0, 'minute')}`;

/** Each month's first Monday, after the opening month if there is room for its name. */
function monthStarts(cells: HeatCell[]) {
  const starts = cells.filter(
    (cell, index) =>
      index === 0 || (cell.weekday === 0 && dayOfMonth(cell.day) <= 7),
  );
  return starts.filter(
    (cell, index) =>
      (starts[index + 1]?.week ?? Infinity) - cell.week >= WEEKS_A_LABEL_NEEDS,
  );
}

export function HeatMap() {
  const navigation = useStack();
  const today = useToday();
  const cells = heatCells(useLibrary(), today);
  const weeks = 1 + Math.max(...cells.map(cell => cell.week));

  return (
    <View role="group" aria-label="The last twelve weeks" style={styles.map}>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label, weekday) => (
          <View key={weekday} style={styles.weekday}>
            <AppText variant="axis" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.grid, { aspectRatio: weeks / 7 }]}>
        <View style={StyleSheet.absoluteFill}>
          <HeatGrid cells={cells} weeks={weeks} today={today} />
        </View>
        {monthStarts(cells).map(({ day, week }) => (
          <AppText
            key={day}
            aria-hidden
            variant="axis"
            color="muted"
            style={[
              styles.month,
              week < weeks - 1
                ? { left: percent(week, weeks) }
                : styles.lastMonth,
            ]}
          >
            {formatDay(day, 'MMM')}
          </AppText>
        ))}
        {cells.map(cell => (
          <Touchable
            key={cell.day}
            aria-label={describe(cell)}
            onPress={() => navigation.navigate('Day', { day: cell.day })}
            style={[
              styles.cell,
              {
                left: percent(cell.week, weeks),
                top: percent(cell.weekday, 7),
                width: percent(1, weeks),
              },
            ]}
          >
            {({ pressed }) => pressed && <View style={styles.shade} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', gap: 4, paddingTop: 20 },
  weekdays: { minWidth: 12 },
  weekday: { flex: 1, justifyContent: 'center' },
  grid: { flex: 1, alignSelf: 'flex-start' },
  month: { position: 'absolute', bottom: '100%', padding: 2 },
  lastMonth: { right: 0 },
  cell: { position: 'absolute', height: percent(1, 7) },
  shade: { flex: 1, backgroundColor: colors.ground },
});
