import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { findEntry, findTitle } from '../../domain/library';
import { useEditor } from '../../hooks/useEditor';
import { useStack } from '../../hooks/useStack';
import type { EntrySeed } from '../../navigation/types';
import { useApp } from '../../store/AppProvider';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { entryFormSchema, entryFormValues, prefillFrom } from './entryForm';
import { followDefaults } from './followDefaults';

/** The form behind both the Entry editor and the quick log. */
export function useEntryForm({
  entryId,
  titleId,
  date,
  stepped = 0,
}: EntrySeed) {
  const { actions, store } = useApp();
  const navigation = useStack();
  const library = useLibrary();
  const today = useToday();
  const [saved] = useState(() => findEntry(library, entryId));
  const [defaultValues] = useState(() => {
    const title = findTitle(library, saved?.titleId ?? titleId);
    return entryFormValues(
      title,
      saved ?? {
        date: date ?? today,
        ...(title && prefillFrom(title, stepped || 1)),
      },
    );
  });

  const form = useForm({
    resolver: valibotResolver(entryFormSchema(today, saved)),
    defaultValues,
  });
  useEffect(
    () =>
      followDefaults(
        form,
        id => findTitle(store.state.getState().library, id),
        saved?.minutes,
      ),
    [form, store, saved],
  );

  const editor = useEditor(form, {
    save(draft) {
      const isSteppedTitle = 'id' in draft.title && draft.title.id === titleId;
      return saved
        ? actions.editEntry(saved.id, draft)
        : actions.addEntry(draft, isSteppedTitle ? stepped : 0);
    },
    close: navigation.goBack,
  });

  return { form, editor, saved };
}
