import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Ties a component to a field of any form, as long as that field holds a `Value`. */
export interface Binding<Value, Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
