import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 24;

/** How far the touch area reaches past the icon. Pull a button out by this much to align its icon. */
export const ICON_BUTTON_INSET = (sizes.touch - ICON_SIZE) / 2;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: Props) {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
