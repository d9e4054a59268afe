import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { DateField } from '../components/entry/DateField';
import { LengthFields } from '../components/entry/LengthFields';
import { MoodField } from '../components/entry/MoodField';
import { NoteField } from '../components/entry/NoteField';
import { StarsField } from '../components/entry/StarsField';
import { useEntryForm } from '../components/entry/useEntryForm';
import { Footer } from '../components/Footer';
import { Row } from '../components/Row';
import { ScrollColumn } from '../components/ScrollColumn';
import { Sheet } from '../components/Sheet';
import { useBusy } from '../hooks/useBusy';
import type { ScreenProps } from '../navigation/types';
import { attempt } from '../store/feedback';
import { useHandoverStore } from '../store/handoverStore';

export function QuickLogScreen({ route }: ScreenProps<'QuickLog'>) {
  const { form, editor } = useEntryForm(route.params);
  const { control } = form;
  const undoSwipe = useHandoverStore(state => state.undoSwipe);
  const [undo] = useBusy(
    async () => undoSwipe && (await attempt(undoSwipe)) && editor.finish(),
  );

  return (
    <Sheet
      title={form.getValues('name')}
      subtitle="Marked as watched. How was it?"
    >
      <ScrollColumn scrollRef={editor.scrollRef}>
        <StarsField control={control} />
        <MoodField control={control} />
        <LengthFields control={control} />
        <DateField control={control} />
        <NoteField control={control} />
      </ScrollColumn>
      <Footer>
        <Row gap={10}>
          <Button look="neutral" icon="undo" label="Undo" onPress={undo} />
          <Button
            label="Save"
            isBusy={editor.isSaving}
            onPress={editor.submit}
            style={styles.save}
          />
        </Row>
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
