import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: 'onAccent', box: { backgroundColor: colors.accent } },
  outline: {
    ink: 'text',
    box: { borderWidth: 1, borderColor: colors.accentOutline },
  },
  neutral: { ink: 'text', box: { backgroundColor: colors.track } },
  danger: { ink: 'onAccent', box: { backgroundColor: colors.danger } },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  look = 'primary',
  icon,
  isBusy,
  style,
  ...props
}: Props) {
  const { ink, box } = LOOKS[look];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      style={[styles.button, box, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant="button" color={ink} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
