import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EditorFrame } from '../components/form/EditorFrame';
import { FieldPair } from '../components/form/FieldPair';
import { FormTextField } from '../components/form/FormTextField';
import { GenreField } from '../components/form/GenreField';
import { KindField } from '../components/form/KindField';
import { EpisodeFields } from '../components/title/EpisodeFields';
import { RecommenderField } from '../components/title/RecommenderField';
import {
  titleFormSchema,
  titleFormValues,
} from '../components/title/titleForm';
import { TitleNameField } from '../components/title/TitleNameField';
import { findTitle } from '../domain/library';
import type { TitleFacts } from '../domain/titles';
import { useDeleteTitle } from '../hooks/useDeleteTitle';
import { useEditor } from '../hooks/useEditor';
import type { ScreenProps } from '../navigation/types';
import { useActions } from '../store/AppProvider';
import { confirmLoss } from '../store/dialogStore';
import { useLibrary } from '../store/LibraryProvider';
import { notify } from '../store/noticeStore';
import { formatCount, plural } from '../utils/format';

async function confirmProgress({
  episodesWatched = 0,
  episodesTotal = Infinity,
}: TitleFacts) {
  return (
    episodesWatched <= episodesTotal ||
    confirmLoss({
      title: 'Lower your progress?',
      message: `You have watched ${plural(episodesWatched, 'episode')}, but the total is ${formatCount(episodesTotal)}. Progress will be lowered to match.`,
      label: 'Lower it',
    })
  );
}

export function TitleEditorScreen({
  navigation,
  route,
}: ScreenProps<'TitleEditor'>) {
  const actions = useActions();
  const library = useLibrary();
  const deleteTitle = useDeleteTitle();
  const [saved] = useState(() => findTitle(library, route.params.titleId));
  const form = useForm({
    resolver: valibotResolver(titleFormSchema(saved)),
    defaultValues: titleFormValues(saved),
  });
  const { control } = form;

  // A filter, or a long list, can hide the new row.
  async function add(facts: TitleFacts) {
    await actions.addTitles([facts]);
    notify('Added to your queue');
  }

  const editor = useEditor(form, {
    confirm: confirmProgress,
    save: facts => (saved ? actions.editTitle(saved.id, facts) : add(facts)),
    close: () =>
      saved?.isOneOff
        ? navigation.goBack()
        : navigation.popTo('Main', { screen: 'Queue' }),
  });

  async function remove() {
    if (saved && (await deleteTitle(saved))) {
      editor.finish(navigation.popToTop);
    }
  }

  return (
    <EditorFrame
      title={saved ? 'Edit title' : 'New title'}
      editor={editor}
      onDelete={saved && remove}
    >
      <TitleNameField control={control} saved={saved} />
      <KindField control={control} name="kind" label="Kind" />
      <FormTextField
        control={control}
        name="director"
        label="Director"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="runtimeMin"
          label="Runtime in minutes"
          inputMode="numeric"
        />
      </FieldPair>
      <EpisodeFields control={control} />
      <GenreField control={control} name="genres" />
      <RecommenderField control={control} name="recommendedBy" />
      <FormTextField
        control={control}
        name="note"
        label="Why it’s on the list"
        placeholder="What did they say about it?"
        multiline
      />
    </EditorFrame>
  );
}
