import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import type { Binding } from './types';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<string, Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
