import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DatePicker } from '../../src/services/phone/DatePicker';
import { systemCalendar } from './calendar';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

jest.useFakeTimers();

const finishSliding = () => act(() => jest.advanceTimersByTimeAsync(1000));

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);

async function openPicker(overrides) {
  const calendar = systemCalendar();
  const props = {
    value: '2026-09-06',
    latest: '2027-01-07',
    onPick: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DatePicker {...props} />, { wrapper });
  await finishSliding();
  return { calendar, props };
}

// Santiago has no midnight on 6 September 2026.
test.each([
  'Pacific/Kiritimati',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'UTC',
  'America/Santiago',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
])('in %s it shows, limits and returns local dates', async zone => {
  setTimeZone(zone);
  const { calendar, props } = await openPicker();
  const { date, maximumDate } = calendar.shown();
  expect(new Date(date).toDateString()).toBe('Sun Sep 06 2026');
  expect(maximumDate).toBe(new Date(2027, 0, 7, 23, 59, 59, 999).getTime());

  await calendar.choose('2026-12-31');
  await finishSliding();
  expect(props.onPick.mock.calls).toEqual([['2026-12-31']]);
  expect(props.onCancel).not.toHaveBeenCalled();
});

test('a date after the latest opens on the latest', async () => {
  const { calendar } = await openPicker({ value: '2027-01-08' });

  expect(calendar.shown().date).toBe(Date.UTC(2027, 0, 7, 12));
});

test('cancelling picks nothing', async () => {
  const { calendar, props } = await openPicker();
  await calendar.cancel();
  await finishSliding();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onPick).not.toHaveBeenCalled();
});

test('it answers only once no modal is showing, so it can be unmounted', async () => {
  const onPick = jest.fn(() =>
    screen.UNSAFE_queryAllByType(Modal).some(modal => modal.props.visible),
  );
  const { calendar } = await openPicker({ onPick });
  await calendar.choose('2026-12-31');
  await finishSliding();

  expect(onPick).toHaveReturnedWith(false);
});

test('it answers the newest callback', async () => {
  const { calendar, props } = await openPicker();
  const onPick = jest.fn();
  screen.rerender(<DatePicker {...props} onPick={onPick} />);
  await calendar.choose('2026-12-31');
  await finishSliding();

  expect(onPick).toHaveBeenCalledWith('2026-12-31');
  expect(props.onPick).not.toHaveBeenCalled();
});
