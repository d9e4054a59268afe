import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { EditorFrame } from '../components/form/EditorFrame';
import { FormTextField } from '../components/form/FormTextField';
import { KindField } from '../components/form/KindField';
import { createPasteFormSchema } from '../components/title/pasteForm';
import { PastePreview } from '../components/title/PastePreview';
import { RecommenderField } from '../components/title/RecommenderField';
import { readPastedList } from '../domain/pastedList';
import { useEditor } from '../hooks/useEditor';
import type { ScreenProps } from '../navigation/types';
import { useActions } from '../store/AppProvider';
import { useLibrary } from '../store/LibraryProvider';
import { notify } from '../store/noticeStore';
import { plural } from '../utils/format';

export function PasteListScreen({ navigation }: ScreenProps<'PasteList'>) {
  const actions = useActions();
  const { titles } = useLibrary();
  const form = useForm({
    resolver: valibotResolver(createPasteFormSchema(titles)),
    defaultValues: { list: '', kind: 'film' as const, recommendedBy: '' },
  });
  const { control } = form;
  const text = useWatch({ control, name: 'list' });
  const lines = useMemo(() => readPastedList(text, titles), [text, titles]);
  const newCount = lines.filter(line => !line.problem).length;

  const editor = useEditor(form, {
    async save({ list, ...shared }) {
      await actions.addTitles(
        list.map(({ name, year }) => ({ name, year, ...shared })),
      );
      notify(`Added ${plural(list.length, 'title')}`);
    },
    close: () => navigation.popTo('Main', { screen: 'Queue' }),
  });

  return (
    <EditorFrame
      title="Paste a list"
      editor={editor}
      saveLabel={
        newCount > 0 ? `Add ${plural(newCount, 'title')}` : 'Add titles'
      }
    >
      <FormTextField
        control={control}
        name="list"
        label="Titles, one a line"
        placeholder={'1. Parasite (2019)\n2. 12 Angry Men'}
        multiline
        autoFocus
        autoCorrect={false}
      />
      <RecommenderField control={control} name="recommendedBy" />
      <KindField control={control} name="kind" label="Kind" scrolls />
      {lines.length > 0 && <PastePreview lines={lines} newCount={newCount} />}
    </EditorFrame>
  );
}
