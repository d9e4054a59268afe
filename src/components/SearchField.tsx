import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, textStyles } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  return (
    <Row style={styles.field}>
      <Icon name="magnify" size={22} color="faint" />
      <TextInput
        {...props}
        aria-label="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Empty the search"
          color="faint"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginBottom: 6,
    paddingLeft: 12,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    color: colors.text,
  },
});
