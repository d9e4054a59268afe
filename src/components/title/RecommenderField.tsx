import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { suggestRecommenders } from '../../domain/recommenders';
import { useLibrary } from '../../store/LibraryProvider';
import { Chip } from '../Chip';
import { FormTextField } from '../form/FormTextField';
import { SideScroller } from '../SideScroller';
import type { Binding } from '../form/types';

export function RecommenderField<Values extends FieldValues, Output>(
  props: Binding<string, Values, Output>,
) {
  const { field } = useController(props);
  const names = suggestRecommenders(useLibrary().titles, field.value);
  return (
    <View>
      <FormTextField
        {...props}
        label="Recommended by"
        placeholder="A friend, a podcast, a list…"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {names.length > 0 && (
        <SideScroller>
          {names.map(name => (
            <Chip
              key={name}
              icon="account-outline"
              label={name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </SideScroller>
      )}
    </View>
  );
}
