import { anEntry, aSeries, aTitle, NOW } from '../support/builders';
import { expect, test } from './support/app';

const GREY = '#262626';
const LEVEL_3 = '#e05e00';

test('check 1: start empty', async ({ app }) => {
  await app.open();
  await app.tap('Start empty');
  await app.expectStreaks('0 days', '0 days');
  expect(await app.cellColours()).toEqual(Array(84).fill(GREY));
  await app.tab('Queue');
  await expect(app.text('Your queue is empty')).toBeVisible();
  await app.page.reload();
  await app.tab('Log');
  await expect(app.text('No watches logged yet')).toBeVisible();
});

test('check 2: add starter titles', async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 2400 });
  await app.open();
  await app.button('Add 22 starter titles').dblclick();
  await app.page.reload();
  await app.tab('Queue');
  await expect(app.queueRows()).toHaveCount(22);
  await expect(app.queueRows().filter({ hasText: 'Queued' })).toHaveCount(22);
  for (const [kind, count] of Object.entries({
    Film: 7,
    Series: 4,
    Documentary: 4,
    Anime: 4,
    Short: 3,
  })) {
    await app.toggleCheckbox(kind);
    await expect(app.image(kind)).toHaveCount(count);
    await expect(app.queueRows()).toHaveCount(count);
  }
});

test('check 3: swipe right', async ({ app }) => {
  await app.open({ titles: [aTitle()] });
  await app.tab('Queue');
  await app.swipe('Harbour Lights', 'right');
  await expect(app.sheet()).toContainText('Marked as watched. How was it?');
  await app.tap('Close');
  await expect(app.row('Harbour Lights')).toContainText('Watched');
  await app.tab('Log');
  await expect(app.text('No watches logged yet')).toBeVisible();
});

test('check 4: swipe left and undo', async ({ app }) => {
  await app.open({ titles: [aTitle()] });
  await app.tab('Queue');
  await app.swipe('Harbour Lights', 'left');
  await expect(app.row('Harbour Lights')).toBeHidden();
  await app.tap('Undo');
  await expect(app.row('Harbour Lights')).toContainText('Queued');
});

test('check 5: episode completion', async ({ app }) => {
  await app.open({
    titles: [aSeries({ episodesWatched: 9, status: 'watching' })],
  });
  await app.tab('Queue');
  await app.row('The Salt Road').click();
  await app.tap('+1');
  const bar = app.page.getByRole('progressbar');
  await expect(bar).toHaveAttribute('aria-valuenow', '100');
  await expect
    .poll(async () => (await bar.locator('div').boundingBox()).width)
    .toBe((await bar.boundingBox()).width);
  await expect(app.radio('Watched')).toBeChecked();
});

test('check 6: one-off entry', async ({ app }) => {
  await app.open({});
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'Low Orbit', minutes: 90 });
  await app.save();
  await expect(app.alert('Badge earned: First log')).toBeVisible();
  await app.page.reload();
  await app.expectStreaks('1 day', '1 day');
  await expect(app.alert('Badge')).toBeHidden();
  await expect(app.cells().last()).toHaveAccessibleName(
    'Thursday 7 January, 90 minutes',
  );
  expect((await app.cellColours()).at(-1)).toBe(LEVEL_3);
  await expect(app.image('Today: 90 of 60 min')).toBeVisible();
  await app.tab('Ledger');
  await expect(
    app.group('Badges').getByRole('listitem').filter({ hasText: 'First log' }),
  ).toContainText('Earned 7 Jan 2027');
  await app.tab('Queue');
  await expect(app.text('Your queue is empty')).toBeVisible();
});

test('check 7: day sheet', async ({ app }) => {
  const titles = [aTitle(), aTitle({ name: 'Low Orbit' })];
  await app.open({
    titles,
    entries: [
      anEntry(titles[0], { date: '2027-01-02', minutes: 88 }),
      anEntry(titles[1]),
    ],
  });
  await app.tap('Saturday 2 January, 88 minutes');
  await expect(app.sheet()).toContainText('Saturday 2 January1 watch · 88 min');
  await expect(app.entryRows()).toHaveAccessibleName(
    'Harbour Lights 4 stars Moved · 88 min',
  );
  await app.entryRows().click();
  await expect(app.heading('Edit entry')).toBeVisible();
});

test('check 8: streak resets', async ({ app }) => {
  const title = aTitle();
  await app.open({
    titles: [title],
    entries: ['03', '04', '05'].map(day =>
      anEntry(title, { date: `2027-01-${day}` }),
    ),
  });
  await app.expectStreaks('0 days', '3 days');
});

test('check 9: search by director', async ({ app }) => {
  await app.open({
    titles: [
      aTitle({ director: 'M. Ortega' }),
      aTitle({ name: 'Low Orbit', director: 'A. Reyes' }),
    ],
  });
  await app.tab('Queue');
  await app.field('Search').fill('reyes');
  await expect(app.queueRows()).toHaveText([/Low Orbit/]);
});

test('check 10: genre split', async ({ app }) => {
  const title = aTitle();
  await app.open({
    titles: [title],
    entries: [anEntry(title, { minutes: 60, genres: ['drama', 'comedy'] })],
  });
  await app.tab('Ledger');
  await expect(app.group('Genres').getByRole('listitem')).toHaveText([
    'Comedy30 min',
    'Drama30 min',
  ]);
  await expect(app.group('Genres').locator('path')).toHaveCount(2);
});

test('check 11: future date', async ({ app }) => {
  await app.open({});
  const before = await app.stored();
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'Low Orbit', minutes: 90 });
  await app.pickDate('2027-01-08');
  await app.tap('Save');
  await expect(app.alert('The date can’t be in the future')).toBeInViewport();
  await expect(app.field('Title')).toHaveValue('Low Orbit');
  expect(await app.stored()).toEqual(before);
});

test('check 12: erase all data', async ({ app }) => {
  const title = aTitle();
  await app.open({
    titles: [title],
    entries: [anEntry(title)],
    badges: [{ id: 'first-log', earnedAt: NOW }],
    settings: { dailyGoalMin: 90 },
  });
  await app.tap('Settings');
  await app.tap(/^Erase all data/);
  await app.field('Type ERASE to confirm').fill('ERAS');
  await expect(app.button('Erase')).toBeDisabled();
  await app.tap('Cancel');
  await app.erase();
  await expect(app.button('Add 22 starter titles')).toBeVisible();
  expect(await app.stored()).toEqual({});
  await app.tap('Start empty');
  await expect(app.image('Today: 0 of 60 min')).toBeVisible();
  await app.tab('Queue');
  await expect(app.text('Your queue is empty')).toBeVisible();
  await app.tab('Log');
  await expect(app.text('No watches logged yet')).toBeVisible();
  await app.tab('Ledger');
  await expect(app.group('Badges').getByText('Locked')).toHaveCount(10);
  await expect(app.text('Not enough data')).toHaveCount(3);
});
