import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { EditorFrame } from '../components/form/EditorFrame';
import { FormTextField } from '../components/form/FormTextField';
import { KindField } from '../components/form/KindField';
import { PastePreview } from '../components/title/PastePreview';
import { RecommenderField } from '../components/title/RecommenderField';
import { KIND_IDS } from '../constants/kinds';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { readPastedList } from '../domain/pastedList';
import { useEditor } from '../hooks/useEditor';
import type { ScreenProps } from '../navigation/types';
import { useActions } from '../store/AppProvider';
import { useLibrary } from '../store/LibraryProvider';
import { notify } from '../store/noticeStore';
import type { Title } from '../types/library';
import { plural } from '../utils/format';
import { optionalNameField } from '../utils/formRules';

const formSchema = (titles: readonly Title[]) =>
  v.object({
    list: v.pipe(
      v.string(),
      v.transform(text => readPastedList(text, titles)),
      v.nonEmpty('Enter at least one title'),
      v.everyItem(
        line => line.problem !== 'too-long',
        `Put each title on its own line, in at most ${MAX_NAME_LENGTH} characters`,
      ),
      v.filterItems(line => !line.problem),
      v.nonEmpty('You already have all of these'),
    ),
    kind: v.picklist(KIND_IDS),
    recommendedBy: optionalNameField,
  });

export function PasteListScreen({ navigation }: ScreenProps<'PasteList'>) {
  const actions = useActions();
  const { titles } = useLibrary();
  const form = useForm({
    resolver: valibotResolver(formSchema(titles)),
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
