import { StyleSheet, View } from 'react-native';
import type { YearReview } from '../../domain/yearReview';
import { formatDay } from '../../utils/days';
import { plural } from '../../utils/format';
import { sum } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HeatGrid } from '../HeatGrid';

const MOST_WEEKS_IN_A_MONTH = 6;

type Month = YearReview['months'][number];

const loggedDays = ({ cells }: Month) =>
  cells.filter(cell => cell.level > 0).length;

const describe = (month: Month) =>
  `${formatDay(month.end, 'MMMM')}: ${plural(sum(month.cells.map(cell => cell.minutes ?? 0)), 'minute')} on ${plural(loggedDays(month), 'day')}`;

export function YearHeatMap({ months }: { months: Month[] }) {
  return (
    <Card
      title="Day by day"
      aside={`${plural(sum(months.map(loggedDays)), 'day')} logged`}
    >
      <View style={styles.months}>
        {months.map(month => (
          <View
            key={month.end}
            accessible
            role="img"
            aria-label={describe(month)}
            style={styles.month}
          >
            <AppText variant="axis" color="muted">
              {formatDay(month.end, 'MMM')}
            </AppText>
            <View style={styles.grid}>
              <HeatGrid cells={month.cells} weeks={MOST_WEEKS_IN_A_MONTH} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 10,
  },
  month: { width: '24%', gap: 3 },
  grid: { aspectRatio: MOST_WEEKS_IN_A_MONTH / 7 },
});
