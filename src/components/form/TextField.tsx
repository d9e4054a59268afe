import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, sizes, textStyles } from '../../constants/theme';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onFocus' | 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  action,
  error,
  warning,
  onBlur,
  ...input
}: TextFieldProps) {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Field label={label} action={action} error={error} warning={warning}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        {...input}
        onFocus={() => setHasFocus(true)}
        onBlur={event => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          hasFocus && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: { minHeight: 104, maxHeight: 220, verticalAlign: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
