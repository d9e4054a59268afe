import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  textStyles,
  type ColorName,
  type TextVariant,
} from '../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
  /** Takes the room that is left in a row. */
  fills?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentred,
  fills,
  style,
  ...props
}: Props) {
  return (
    <Text
      {...props}
      style={[
        variants[variant],
        { color: colors[color] },
        isCentred ? styles.centred : styles.leading,
        fills && styles.fills,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  // Arabic and Hebrew names line up with their neighbours.
  leading: { textAlign: 'left' },
  centred: { textAlign: 'center' },
  fills: { flex: 1 },
});
