import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isOn = false,
  icon,
}: Props) {
  const ink = isOn ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      style={styles.touchArea}
    >
      <Row gap={5} style={[styles.pill, isOn && styles.on]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <AppText
          variant="label"
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  pill: {
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: radii.chip,
    backgroundColor: colors.chip,
  },
  on: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
