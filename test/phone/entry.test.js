import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { systemCalendar } from './calendar';
import { databases } from './nativeModules';

jest.useFakeTimers();

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const Root = register.mock.calls.find(([name]) => name === appName)[1]();

const user = userEvent.setup();
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function launch() {
  render(<Root />);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
      frame: { x: 0, y: 0, width: 390, height: 844 },
    },
  });
  await settle();
}

async function tap(name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await settle();
}

// A tab is a button on iOS.
const openTab = name => tap(new RegExp(`^${name}(, tab|$)`), /^(tab|button)$/);

const storedRows = key => JSON.parse(databases.get('reelember').get(key)).rows;

test('a watch logged through the date picker is stored, and shown after a restart', async () => {
  setTimeZone('Pacific/Auckland');
  jest.setSystemTime(new Date('2027-01-07T01:00:00+13:00'));
  const calendar = systemCalendar();
  await launch();

  await tap('Start empty');
  await tap('Log a watch');
  await user.type(screen.getByLabelText('Title'), 'Past Lives');
  await tap('4 stars', 'radio');
  await tap('Moved', 'radio');
  await tap('7 Jan 2027');
  await calendar.choose('2026-12-31');
  await settle();
  await user.type(screen.getByLabelText('Minutes'), '105');
  await tap('Save');

  const titles = storedRows('titles');
  expect(titles).toMatchObject([{ name: 'Past Lives', isOneOff: true }]);
  expect(storedRows('entries')).toMatchObject([
    {
      titleId: titles[0].id,
      date: '2026-12-31',
      minutes: 105,
      stars: 4,
      mood: 6,
    },
  ]);

  screen.unmount();
  await launch();
  await openTab('Log');
  expect(
    screen.getByRole('heading', { name: 'December 2026' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Past Lives/ })).toBeOnTheScreen();
});

test('the tabs and Settings draw without an error', async () => {
  const error = jest.spyOn(console, 'error');
  await launch();
  await tap(/starter titles/);

  for (const tab of ['Queue', 'Log', 'Ledger']) {
    await openTab(tab);
    expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
  }
  await openTab('Home');
  await tap('Settings');

  expect(
    screen.getByRole('button', { name: /Save a backup/ }),
  ).toBeOnTheScreen();
  expect(error).not.toHaveBeenCalled();
});

describe('queue row accessibility actions', () => {
  const findStoredTitle = titleName =>
    storedRows('titles').find(title => title.name === titleName);

  async function fireAccessibilityAction(titleName, actionName) {
    // titleName also matches a shelf card on Home; director matches only the queue row.
    const { director } = findStoredTitle(titleName);
    const row = screen.getByRole('button', { name: new RegExp(director) });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    await settle();
  }

  beforeEach(async () => {
    await launch();
    await tap(/starter titles/);
    await openTab('Queue');
  });

  test('drop stores the status "dropped"', async () => {
    await fireAccessibilityAction('Parasite', 'drop');

    expect(findStoredTitle('Parasite').status).toBe('dropped');
  });

  test('markWatched stores the series as fully watched', async () => {
    await fireAccessibilityAction('Chernobyl', 'markWatched');

    expect(findStoredTitle('Chernobyl')).toMatchObject({
      status: 'watched',
      episodesWatched: 5,
    });
  });

  test('markWatched opens the quick-log sheet', async () => {
    await fireAccessibilityAction('Chernobyl', 'markWatched');

    expect(
      screen.getByText('Marked as watched. How was it?'),
    ).toBeOnTheScreen();
  });
});
