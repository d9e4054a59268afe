import { useMemo } from 'react';
import { Column } from '../components/Column';
import { EmptyState } from '../components/EmptyState';
import { EntryRow } from '../components/entry/EntryRow';
import { HeroWash } from '../components/HeroWash';
import { IconButton } from '../components/IconButton';
import { LongList } from '../components/LongList';
import { NavBar } from '../components/NavBar';
import { Screen } from '../components/Screen';
import { TitleSummary } from '../components/title/TitleSummary';
import { leadGenre } from '../constants/genres';
import { entriesOf, findTitle } from '../domain/library';
import { newestFirst } from '../domain/log';
import { useDeleteTitle } from '../hooks/useDeleteTitle';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';

export function TitleDetailScreen({
  navigation,
  route,
}: ScreenProps<'TitleDetail'>) {
  const { titleId } = route.params;
  const library = useLibrary();
  const deleteTitle = useDeleteTitle();
  const title = findTitle(library, titleId);
  const entries = useMemo(
    () => newestFirst(entriesOf(library, titleId)),
    [library, titleId],
  );

  // A one-off goes with its last entry, and may yet come back with Undo.
  if (!title) {
    return (
      <Screen>
        <NavBar />
        <EmptyState
          icon="movie-open-off-outline"
          message="This title has been deleted"
        />
      </Screen>
    );
  }

  const remove = async () =>
    (await deleteTitle(title)) && navigation.popToTop();

  return (
    <Screen backdrop={<HeroWash genre={leadGenre(title.genres)} />}>
      <NavBar>
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('TitleEditor', { titleId })}
        />
        <IconButton icon="trash-can-outline" label="Delete" onPress={remove} />
      </NavBar>
      <Column fills>
        <LongList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <EntryRow entry={item} within="title" />}
          ListHeaderComponent={<TitleSummary title={title} entries={entries} />}
        />
      </Column>
    </Screen>
  );
}
