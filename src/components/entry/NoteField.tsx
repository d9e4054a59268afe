import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { promptFor } from '../../domain/prompts';
import { useToday } from '../../store/deviceStore';
import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../IconButton';
import type { EntryControl } from './entryForm';

export function NoteField({ control }: { control: EntryControl }) {
  const [skipped, setSkipped] = useState(0);
  const hasText = useWatch({
    control,
    name: 'note',
    compute: note => note !== '',
  });
  return (
    <FormTextField
      control={control}
      name="note"
      label="Note"
      multiline
      placeholder={promptFor(useToday(), skipped)}
      action={
        <IconButton
          icon="refresh"
          label="Next prompt"
          color="accent"
          disabled={hasText}
          onPress={() => setSkipped(count => count + 1)}
        />
      }
    />
  );
}
