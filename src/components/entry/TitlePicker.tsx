import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../constants/kinds';
import { colors, radii } from '../../constants/theme';
import { findTitle } from '../../domain/library';
import { soleNamesake, suggestTitles } from '../../domain/suggestions';
import { useLibrary } from '../../store/LibraryProvider';
import type { Title } from '../../types/library';
import { FormTextField } from '../form/FormTextField';
import { KindField } from '../form/KindField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { NameAndFacts } from '../NameAndFacts';
import { Row } from '../Row';
import { TextButton } from '../TextButton';
import { briefFacts } from '../title/describeTitle';
import { StatusTag } from '../title/StatusTag';
import { TitleRow } from '../title/TitleRow';
import type { EntryForm } from './entryForm';

/** Chooses a title of the library, or names a new one-off. */
export function TitlePicker({
  form: { control, setValue, clearErrors },
}: {
  form: EntryForm;
}) {
  const library = useLibrary();
  const [titleId, name] = useWatch({ control, name: ['titleId', 'name'] });
  const chosen = findTitle(library, titleId ?? undefined);
  const [isSearching, setIsSearching] = useState(!chosen);
  const suggestions = useMemo(
    () => (isSearching ? suggestTitles(library.titles, name) : []),
    [isSearching, library.titles, name],
  );

  function select(title: Title | undefined) {
    if (title !== chosen) {
      setValue('titleId', title?.id ?? null, { shouldDirty: true });
    }
  }

  function settleOn(title: Title) {
    select(title);
    setValue('name', title.name);
    clearErrors('name');
    setIsSearching(false);
  }

  if (chosen && !isSearching) {
    return (
      <Row style={styles.card}>
        <View style={styles.chosen}>
          <TitleRow title={chosen} />
        </View>
        <TextButton label="Change" onPress={() => setIsSearching(true)} />
      </Row>
    );
  }

  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="name"
          label="Title"
          placeholder="Find a title, or type a new name"
          autoCapitalize="words"
          autoCorrect={false}
          selectTextOnFocus={chosen !== undefined}
          onChangeText={typed => select(soleNamesake(library.titles, typed))}
        />
        {suggestions.map(title => (
          <ListRow
            key={title.id}
            role="radio"
            aria-checked={title === chosen}
            onPress={() => settleOn(title)}
            leading={
              title === chosen ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name={KINDS[title.kind].icon} color="faint" />
              )
            }
            trailing={<StatusTag title={title} />}
          >
            <NameAndFacts name={title.name} facts={briefFacts(title)} />
          </ListRow>
        ))}
        {chosen && (
          <TextButton
            label="It’s another title of this name"
            onPress={() => select(undefined)}
          />
        )}
      </View>
      {!chosen && name.trim() !== '' && (
        <KindField
          control={control}
          name="kind"
          label="A new one-off. What kind is it?"
          scrolls
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: 12,
    paddingRight: 4,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // Tucks the row's divider out of sight.
  chosen: { flex: 1, marginBottom: -1 },
});
