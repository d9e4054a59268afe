import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accentText' }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
