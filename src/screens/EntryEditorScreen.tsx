import { DateField } from '../components/entry/DateField';
import { LengthFields } from '../components/entry/LengthFields';
import { MoodField } from '../components/entry/MoodField';
import { NoteField } from '../components/entry/NoteField';
import { StarsField } from '../components/entry/StarsField';
import { TitlePicker } from '../components/entry/TitlePicker';
import { useEntryForm } from '../components/entry/useEntryForm';
import { EditorFrame } from '../components/form/EditorFrame';
import { GenreField } from '../components/form/GenreField';
import { useBusy } from '../hooks/useBusy';
import type { ScreenProps } from '../navigation/types';
import { useActions } from '../store/AppProvider';
import { attempt, offerUndo } from '../store/feedback';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const actions = useActions();
  const { form, editor, saved } = useEntryForm(route.params);
  const { control } = form;

  const [remove] = useBusy((id: string) =>
    attempt(async () => {
      offerUndo(
        `deleted-${id}`,
        'Entry deleted',
        await actions.deleteEntry(id),
      );
      editor.finish();
    }),
  );

  return (
    <EditorFrame
      title={saved ? 'Edit entry' : 'Log a watch'}
      editor={editor}
      onDelete={saved && (() => remove(saved.id))}
    >
      <TitlePicker form={form} />
      <StarsField control={control} />
      <MoodField control={control} />
      <DateField control={control} />
      <LengthFields control={control} saved={saved} />
      <GenreField control={control} name="genres" startsFolded />
      <NoteField control={control} />
    </EditorFrame>
  );
}
