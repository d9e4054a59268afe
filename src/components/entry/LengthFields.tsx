import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { minutesOn } from '../../domain/activity';
import { entryMinutes } from '../../domain/minutes';
import { hasEpisodes } from '../../domain/progress';
import { useLibrary } from '../../store/LibraryProvider';
import type { WatchEntry } from '../../types/library';
import { FieldPair } from '../form/FieldPair';
import { FormTextField } from '../form/FormTextField';
import { Remark } from '../Remark';
import type { EntryControl } from './entryForm';
import { longDayWarning } from './longDayWarning';

export function LengthFields({
  control,
  saved,
}: {
  control: EntryControl;
  saved?: WatchEntry;
}) {
  // The library as the form opened: after the save it would count this entry twice.
  const [library] = useState(useLibrary());
  const [kind, date, minutes] = useWatch({
    control,
    name: ['kind', 'date', 'minutes'],
  });
  const { errors } = useFormState({ control, name: 'episodes' });
  const replaced =
    saved?.date === date ? (entryMinutes(library, saved) ?? 0) : 0;
  const dayTotal = minutesOn(library, date) - replaced + (Number(minutes) || 0);
  const warning = longDayWarning(dayTotal);
  return (
    <>
      <FieldPair>
        <FormTextField
          control={control}
          name="minutes"
          label="Minutes"
          placeholder={saved && !saved.minutes ? 'Unknown' : undefined}
          inputMode="numeric"
          selectTextOnFocus
        />
        {(hasEpisodes(kind) || errors.episodes) && (
          <FormTextField
            control={control}
            name="episodes"
            label="Episodes"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </FieldPair>
      {warning && <Remark tone="warning" text={warning} />}
    </>
  );
}
