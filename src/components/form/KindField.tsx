import { useController, type FieldValues } from 'react-hook-form';
import { KIND_OPTIONS, type Kind } from '../../constants/kinds';
import { ChipChoice } from '../ChipChoice';
import { Field } from './Field';
import type { Binding } from './types';

export function KindField<Values extends FieldValues, Output>({
  label,
  scrolls,
  ...binding
}: Binding<Kind, Values, Output> & { label: string; scrolls?: boolean }) {
  const { field } = useController(binding);
  return (
    <Field label={label}>
      <ChipChoice
        label="Kind"
        options={KIND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        scrolls={scrolls}
      />
    </Field>
  );
}
