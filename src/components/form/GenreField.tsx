import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { GENRE_IDS, GENRE_LABELS, type GenreId } from '../../constants/genres';
import { toggled } from '../../utils/collections';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Field } from './Field';
import type { Binding } from './types';

interface Props {
  /** Shows only the chosen genres until the viewer asks for more. */
  startsFolded?: boolean;
}

export function GenreField<Values extends FieldValues, Output>({
  startsFolded = false,
  ...binding
}: Binding<GenreId[], Values, Output> & Props) {
  const { field } = useController(binding);
  const value: GenreId[] = field.value;
  const [isFolded, setIsFolded] = useState(startsFolded);

  function toggle(genre: GenreId) {
    setIsFolded(false);
    field.onChange(toggled(value, genre));
  }

  return (
    <Field label="Genres">
      <Row wraps>
        {(isFolded ? value : GENRE_IDS).map(genre => (
          <Chip
            key={genre}
            role="checkbox"
            label={GENRE_LABELS[genre]}
            isOn={value.includes(genre)}
            onPress={() => toggle(genre)}
          />
        ))}
        {isFolded && (
          <Chip
            icon="plus"
            label={value.length > 0 ? 'More' : 'Add genres'}
            onPress={() => setIsFolded(false)}
          />
        )}
      </Row>
    </Field>
  );
}
