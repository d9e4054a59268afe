import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';
import { useReducedMotion } from '../store/deviceStore';
import { formatCount, formatShare } from '../utils/format';
import { AppText } from './AppText';
import { Row } from './Row';

const CIRCLE = { cx: 50, cy: 50, r: 45.5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

function Arc({ fraction }: { fraction: number }) {
  const motion = useMotion(fraction, { from: 0 });
  const [moving, setMoving] = useState(0);
  useEffect(() => {
    const listener = motion.addListener(({ value }) => setMoving(value));
    return () => motion.removeListener(listener);
  }, [motion]);
  const drawn = useReducedMotion() ? fraction : moving;

  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%">
      <Circle {...CIRCLE} stroke={colors.watermark} />
      {drawn > 0 && (
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[drawn * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      )}
    </Svg>
  );
}

interface Props {
  label: string;
  value: number;
  goal: number;
  unit: string;
}

export function GoalRing({ label, value, goal, unit }: Props) {
  // In a row, the ring's height follows its width, and its width its text.
  return (
    <Row>
      <View
        accessible
        role="img"
        aria-label={`${label}: ${formatShare(value, goal)} ${unit}`}
        style={styles.ring}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Arc fraction={Math.min(1, value / goal)} />
        </View>
        <AppText variant="headline">{formatCount(value)}</AppText>
        <AppText variant="axis" color="muted">
          of {formatCount(goal)} {unit}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: 92,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 22,
  },
});
