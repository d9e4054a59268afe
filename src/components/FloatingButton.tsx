import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LIFT = 12;

/** The room that keeps the end of a list, or a notice, clear of the button. */
export const FLOATING_BUTTON_ROOM = sizes.floatingButton + 2 * LIFT;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={30} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: LIFT,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
