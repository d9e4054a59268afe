import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GENRE_LABELS } from '../../constants/genres';
import { genreColors, radii } from '../../constants/theme';
import type { GenreSlice } from '../../domain/genreSplit';
import { formatCount, formatMinutes, plural } from '../../utils/format';
import { sum } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Row } from '../Row';

const RING = { innerRadius: 36, outerRadius: 50 };

// Slices run clockwise from the top in the legend's order, so they can be matched without colour.
const layOut = pie<GenreSlice>()
  .value(slice => slice.minutes)
  .sort(null)
  .padAngle(0.025);

export function GenreDonut({ slices }: { slices: GenreSlice[] }) {
  const total = sum(slices.map(slice => slice.minutes));
  return (
    <Row gap={18} wraps style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`${plural(total, 'minute')}, split by genre as listed`}
        style={styles.donut}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
            {layOut(slices).map(slice => (
              <Path
                key={slice.data.genre}
                d={arc()({ ...slice, ...RING }) ?? ''}
                fill={genreColors[slice.data.genre]}
              />
            ))}
          </Svg>
        </View>
        <AppText variant="heading">{formatCount(total)}</AppText>
        <AppText variant="axis" color="muted">
          min
        </AppText>
      </View>
      <View role="list" style={styles.legend}>
        {slices.map(({ genre, minutes }) => (
          <Row key={genre} role="listitem" accessible gap={6} wraps>
            <View
              style={[styles.swatch, { backgroundColor: genreColors[genre] }]}
            />
            <AppText variant="label" style={styles.genre}>
              {GENRE_LABELS[genre]}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatMinutes(minutes)}
            </AppText>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center', rowGap: 16 },
  donut: {
    alignSelf: 'flex-start',
    minWidth: 120,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
  },
  legend: { flexGrow: 1, maxWidth: '100%', gap: 8 },
  swatch: { width: 9, height: 9, borderRadius: radii.round },
  genre: { flexGrow: 1 },
});
