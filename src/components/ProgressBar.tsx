import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';
import { clamp } from '../utils/numbers';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color = colors.accent }: Props) {
  const filled = clamp(fraction, 0, 1);
  const scaleX = useMotion(filled);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(filled * 100)}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: color, transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: '100%',
    flexShrink: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
