import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { native } from './nativeModules';

/** Both native calendars change the local date and keep the time of day. */
function movedTo(day, instant) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(instant).setFullYear(year, month - 1, date);
}

function androidCalendar() {
  let close;
  const open = jest
    .spyOn(native.RNCDatePicker, 'open')
    .mockImplementation(() => new Promise(resolve => (close = resolve)));
  const shown = () => {
    const [{ value, maximumDate }] = open.mock.lastCall;
    return { date: value, maximumDate };
  };
  return {
    shown,
    choose: day =>
      act(async () =>
        close({
          action: 'dateSetAction',
          timestamp: movedTo(day, shown().date),
        }),
      ),
    cancel: () => act(async () => close({ action: 'dismissedAction' })),
  };
}

function iosCalendar() {
  const view = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const press = async name =>
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  const shown = () => {
    const { date, maximumDate } = view().props;
    return { date, maximumDate };
  };
  return {
    shown,
    async choose(day) {
      fireEvent(view(), 'change', {
        nativeEvent: { timestamp: movedTo(day, shown().date) },
      });
      await press('Confirm');
    },
    cancel: () => press('Cancel'),
  };
}

/** Plays the viewer at the system's calendar. Call it before the picker opens. */
export const systemCalendar = Platform.select({
  android: androidCalendar,
  ios: iosCalendar,
});
