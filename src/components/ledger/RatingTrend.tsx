import { line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { ratingTrend, TREND_WEEKS, type TrendWeek } from '../../domain/ratings';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { formatDay } from '../../utils/days';
import { formatAverage } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { NotEnoughData } from './NotEnoughData';

const GRID_STARS = [5, 3, 1];
const BAND = 36;
const HEIGHT = BAND * GRID_STARS.length;
const INSET = 6;

const yOf = (stars: number) => (BAND * (6 - stars)) / 2;

const describe = (weeks: TrendWeek[]) =>
  weeks
    .flatMap(({ monday, average }) =>
      average
        ? `Week of ${formatDay(monday, 'D MMMM')}: ${formatAverage(average)} stars`
        : [],
    )
    .join(', ');

function Plot({ weeks }: { weeks: TrendWeek[] }) {
  const [width, setWidth] = useState(0);
  const xOf = (week: number) =>
    INSET + (week * (width - 2 * INSET)) / (TREND_WEEKS - 1);
  const path = line<TrendWeek>(
    (_, week) => xOf(week),
    ({ average = 0 }) => yOf(average),
  ).defined(({ average }) => average !== undefined);
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.plot}
    >
      <Svg aria-hidden width={width} height={HEIGHT}>
        {GRID_STARS.map(stars => (
          <Line
            key={stars}
            x1={0}
            x2={width}
            y1={yOf(stars)}
            y2={yOf(stars)}
            stroke={colors.track}
          />
        ))}
        <Path
          d={path(weeks) ?? ''}
          fill="none"
          stroke={colors.star}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {weeks.map(
          ({ monday, average }, week) =>
            average !== undefined && (
              <Circle
                key={monday}
                cx={xOf(week)}
                cy={yOf(average)}
                r={3.5}
                fill={colors.star}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

export function RatingTrend() {
  const weeks = ratingTrend(useLibrary(), useToday());
  const description = describe(weeks);
  return (
    <Card title="Rating trend" aside={`${TREND_WEEKS} weeks`}>
      {description === '' ? (
        <NotEnoughData hint="Each week’s average stars show up here." />
      ) : (
        <View accessible role="img" aria-label={description}>
          <Row>
            <View style={styles.starAxis}>
              {GRID_STARS.map(stars => (
                <AppText key={stars} variant="axis" color="muted">
                  {stars}
                </AppText>
              ))}
            </View>
            <Plot weeks={weeks} />
          </Row>
          <Row style={styles.weekAxis}>
            {weeks
              .filter((_, week) => week === 0 || week === TREND_WEEKS - 1)
              .map(({ monday }) => (
                <AppText key={monday} variant="axis" color="muted">
                  {formatDay(monday, 'D MMM')}
                </AppText>
              ))}
          </Row>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: HEIGHT },
  starAxis: { height: HEIGHT, justifyContent: 'space-around' },
  weekAxis: { justifyContent: 'space-between', paddingLeft: 14 },
});
