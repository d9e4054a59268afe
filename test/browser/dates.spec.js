import { anEntry, aTitle } from '../support/builders';
import { expect, test } from './support/app';

const LAST_MINUTES = [
  [
    'Pacific/Auckland',
    '2027-01-07T23:58:00+13:00',
    'Thursday 7 January',
    'Friday 8 January',
  ],
  [
    'America/Los_Angeles',
    '2027-01-07T23:58:00-08:00',
    'Thursday 7 January',
    'Friday 8 January',
  ],
  [
    'Asia/Kolkata',
    '2026-12-31T23:58:00+05:30',
    'Thursday 31 December',
    'Friday 1 January',
  ],
  ['UTC', '2028-02-28T23:58:00Z', 'Monday 28 February', 'Tuesday 29 February'],
  // That night has no midnight: the clocks go from 23:59 to 01:00.
  [
    'America/Santiago',
    '2026-09-05T23:58:00-04:00',
    'Saturday 5 September',
    'Sunday 6 September',
  ],
];

for (const [timezoneId, now, before, after] of LAST_MINUTES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('today moves on at midnight, and an open editor keeps its date', async ({
      app,
    }) => {
      await app.open({}, { now });
      await expect(app.cells().last()).toHaveAccessibleName(
        `${before}, 0 minutes`,
      );
      await app.tap('Log a watch');
      await app.fillEntry({ title: 'Low Orbit', minutes: 90 });
      await app.page.clock.fastForward('02:00');
      await expect(app.radio('Yesterday')).toBeChecked();
      await app.save();
      await expect(app.cells().nth(82)).toHaveAccessibleName(
        `${before}, 90 minutes`,
      );
      await expect(app.cells().last()).toHaveAccessibleName(
        `${after}, 0 minutes`,
      );
      await app.expectStreaks('1 day', '1 day');
      await app.tap('Log a watch');
      await expect(app.radio('Today')).toBeChecked();
    });
  });
}

test.describe('after a flight from Tokyo to Honolulu', () => {
  test.use({ timezoneId: '' });

  test('an entry keeps its date, now in the future, and stays editable', async ({
    app,
  }) => {
    const device = await app.page.context().newCDPSession(app.page);
    await device.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Asia/Tokyo',
    });
    const title = aTitle();
    await app.open(
      { titles: [title], entries: [anEntry(title, { date: '2027-01-08' })] },
      { now: '2027-01-08T09:00:00+09:00' },
    );
    await expect(app.cells().last()).toHaveAccessibleName(
      'Friday 8 January, 60 minutes',
    );

    await device.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Pacific/Honolulu',
    });
    await app.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect(app.cells().last()).toHaveAccessibleName(
      'Thursday 7 January, 0 minutes',
    );
    await app.tab('Log');
    await app.entryRows().click();
    await app.field('Note').fill('Watched tomorrow');
    await app.save();
    await expect(app.entryRows()).toHaveText(/^8Fri.*Watched tomorrow/);
  });
});

test('each of the 84 cells opens the sheet of exactly its date', async ({
  app,
}) => {
  test.slow();
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({});
  const spell = new Intl.DateTimeFormat('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const squares = await app
    .group('The last twelve weeks')
    .locator('rect')
    .all();
  expect(squares).toHaveLength(84);
  for (const [index, square] of squares.entries()) {
    const { x, y, width, height } = await square.boundingBox();
    await app.page.mouse.click(x + width / 2, y + height / 2);
    await expect(app.sheet()).toHaveAccessibleName(
      spell.format(Date.UTC(2026, 9, 16 + index)).replace(',', ''),
    );
    await app.tap('Close');
  }
});
