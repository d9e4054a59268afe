import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  by: number;
  onStep: (by: number) => void;
  /** What is stepped, for screen readers, where the screen has several. */
  subject?: string;
  isMain?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StepButton({
  by,
  onStep,
  subject,
  isMain,
  disabled,
  style,
}: Props) {
  const text = by > 0 ? `+${by}` : `−${-by}`;
  return (
    <Touchable
      aria-label={subject && `${text}, ${subject}`}
      disabled={disabled}
      onPress={() => onStep(by)}
      style={[styles.button, isMain && styles.main, style]}
    >
      <AppText variant="button" color={isMain ? 'onAccent' : 'text'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  main: { backgroundColor: colors.accent },
});
