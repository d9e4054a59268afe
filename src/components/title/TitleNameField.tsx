import { useWatch } from 'react-hook-form';
import { findNamesakes } from '../../domain/duplicates';
import { useStack } from '../../hooks/useStack';
import { useLibrary } from '../../store/LibraryProvider';
import type { Title } from '../../types/library';
import { FormTextField } from '../form/FormTextField';
import { TextButton } from '../TextButton';
import type { TitleControl } from './titleForm';

export function TitleNameField({
  control,
  saved,
}: {
  control: TitleControl;
  saved?: Title;
}) {
  const navigation = useStack();
  const { titles } = useLibrary();
  const [name, year] = useWatch({ control, name: ['name', 'year'] });
  const twin = findNamesakes(titles, name, Number(year) || undefined).find(
    title => title.id !== saved?.id,
  );
  return (
    <FormTextField
      control={control}
      name="name"
      label="Title"
      autoFocus={!saved}
      autoCapitalize="words"
      autoCorrect={false}
      warning={
        twin &&
        `A title of this name is already in your ${twin.isOneOff ? 'log' : 'queue'}`
      }
      action={
        !saved && (
          <TextButton
            label="Paste a list"
            onPress={() => navigation.navigate('PasteList')}
          />
        )
      }
    />
  );
}
