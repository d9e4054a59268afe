import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useApp } from '../../store/AppProvider';
import { useToday } from '../../store/deviceStore';
import type { Day } from '../../types/library';
import { addDays } from '../../utils/days';
import { formatDate } from '../../utils/format';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { Row } from '../Row';
import type { EntryControl } from './entryForm';

export function DateField({ control }: { control: EntryControl }) {
  const { DatePicker } = useApp().services;
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isPicking, setIsPicking] = useState(false);
  const today = useToday();
  const yesterday = addDays(today, -1);
  const date = field.value;

  function pick(day: Day) {
    setIsPicking(false);
    field.onChange(day);
  }

  return (
    <Field label="Date" error={fieldState.error?.message}>
      <Row wraps>
        <Chip
          role="radio"
          label="Today"
          isOn={date === today}
          onPress={() => pick(today)}
        />
        <Chip
          role="radio"
          label="Yesterday"
          isOn={date === yesterday}
          onPress={() => pick(yesterday)}
        />
        <Chip
          icon="calendar"
          label={formatDate(date)}
          isOn={date !== today && date !== yesterday}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DatePicker
          value={date}
          latest={today}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
