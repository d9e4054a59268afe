import { useState } from 'react';
import type { DatePickerProps } from '../src/services/types';
import { isDay } from '../src/utils/days';

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** Like any browser's date field, it limits its calendar but passes on a later date that was typed. */
export function BrowserDatePicker({
  value,
  latest,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [day, setDay] = useState(value);
  return (
    <dialog
      ref={showModal}
      className="date-picker"
      aria-label="Choose a date"
      onClose={onCancel}
    >
      <form noValidate action={() => onPick(day)}>
        <label>
          Date
          <input
            type="date"
            value={day}
            max={latest}
            onChange={event => setDay(event.target.value)}
          />
        </label>
        <button type="submit" disabled={!isDay(day)}>
          OK
        </button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
