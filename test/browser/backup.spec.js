import { writeBackup } from '../../src/transfer/backup';
import { aLibrary, anEntry, aTitle, NOW } from '../support/builders';
import { expect, test } from './support/app';

const title = aTitle({ name: '=Amélie' });
const contents = {
  titles: [title],
  entries: [anEntry(title, { note: '雨 🎬' })],
  badges: [{ id: 'first-log', earnedAt: NOW }],
};
const backup = {
  name: 'backup.json',
  text: writeBackup(aLibrary(contents), '2026-12-24T10:00:00.000Z'),
};

test('a backup saved before an erase is restored from the first-launch sheet', async ({
  app,
}) => {
  await app.open({ ...contents, settings: { dailyGoalMin: 45 } });
  await app.tap('Settings');
  const file = await app.download('Save a backup No backup saved yet');
  expect(file.name).toBe('reelember-backup-2027-01-07.json');
  await expect(app.button('Save a backup Last saved 7 Jan 2027')).toBeVisible();
  const before = await app.storedLibrary();
  await app.erase();
  await app.upload('Restore a backup', file);
  await app.tap('Restore');
  await app.tap('Done');
  await expect(app.image('Today: 60 of 45 min')).toBeVisible();
  expect(await app.storedLibrary()).toEqual(before);
});

test('a restore compares, asks, and can be undone', async ({ app }) => {
  const other = aTitle();
  await app.open({
    titles: [other, title],
    entries: [anEntry(other), anEntry(other), ...contents.entries],
  });
  const before = await app.storedLibrary();
  await app.tap('Settings');
  await app.upload(/^Restore a backup/, backup);
  await expect(app.group('Backup')).toHaveText(
    'Backup24 Dec 20261 title 1 entry 1 badge',
  );
  await expect(app.group('This phone')).toContainText('2 titles 3 entries');
  await expect(app.alert('The backup lacks 2 entries')).toBeVisible();
  await app.tap('Restore');
  await expect(
    app.alert('This phone now holds 1 title and 1 entry.'),
  ).toBeVisible();
  await app.tap('Undo');
  await expect(app.alert('Everything is back as it was')).toBeVisible();
  expect(await app.storedLibrary()).toEqual(before);
});

test('a file that is cut off is refused by name, and another can be chosen', async ({
  app,
}) => {
  await app.open();
  await app.upload('Restore a backup', {
    ...backup,
    text: backup.text.slice(0, -40),
  });
  await expect(app.alert('This backup is cut off')).toBeVisible();
  expect(await app.stored()).toEqual({});
  await app.upload('Choose another file', backup);
  await expect(app.button('Restore')).toBeVisible();
});

test('Home reminds once, at 25 entries that no backup holds', async ({
  app,
}) => {
  await app.open({
    titles: [title],
    entries: Array.from({ length: 24 }, () => anEntry(title)),
  });
  await expect(app.button('Dismiss')).toBeHidden();
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'Low Orbit', minutes: 90 });
  await app.save();
  await expect(app.text(/^25 entries are in no backup yet/)).toBeVisible();
  await app.tap('Dismiss');
  await expect(app.button('Dismiss')).toBeHidden();
  await app.page.reload();
  await expect(app.button('Log a watch')).toBeVisible();
  await expect(app.button('Dismiss')).toBeHidden();
});

test('entries and titles are exported as CSV in which text stays text', async ({
  app,
}) => {
  await app.open(contents);
  await app.tap('Settings');
  await app.tap(/^Export as CSV/);
  expect(await app.download(/^Save entries/)).toEqual({
    name: 'reelember-entries-2027-01-07.csv',
    text: expect.stringMatching(/^\uFEFF.*'=Amélie.*雨 🎬/s),
  });
  expect((await app.download(/^Save titles/)).text).toContain("'=Amélie");
});

const DAMAGE = [
  [
    'cut short',
    { entries: '{"version":1,"key":"entr' },
    '(“entries”) is cut short',
  ],
  ['missing', { settings: null }, '(“settings”) is missing'],
  ['other JSON', { titles: '[]' }, '(“titles”) does not hold what it should'],
  ['newer', { badges: '{"version":2}' }, 'saved by a newer version'],
];

for (const [fault, damage, message] of DAMAGE) {
  test(`a document that is ${fault} leads to the error screen, which exports it and overwrites nothing`, async ({
    app,
  }) => {
    await app.open(contents, { damage });
    const before = await app.stored();
    await app.tap('Try again');
    await expect(app.alert(message)).toBeVisible();
    expect(
      JSON.parse((await app.download('Export the raw data')).text),
    ).toEqual(before);
    expect(await app.stored()).toEqual(before);
  });
}

test('the error screen restores a backup over unreadable data', async ({
  app,
}) => {
  await app.open({}, { damage: { 'entries:7': 'stray' } });
  await app.upload('Restore a backup', backup);
  await expect(app.alert('replaces the unreadable data')).toBeVisible();
  await app.tap('Restore');
  await app.tap('Done');
  await app.page.reload();
  await expect(app.image('Today: 60 of 60 min')).toBeVisible();
});

test('the error screen erases with ERASE', async ({ app }) => {
  await app.open(contents, { damage: { titles: '{' } });
  await app.erase();
  await expect(app.button('Start empty')).toBeVisible();
});

test.describe('a crash while drawing', () => {
  test.use({ expectedErrors: /Cannot read properties of null/ });

  test('leads to the error screen, from which the app starts again', async ({
    app,
  }) => {
    await app.open({
      titles: [title],
      entries: [anEntry(title), anEntry(title, { note: null })],
    });
    const before = await app.stored();
    await app.tab('Log');
    await expect(app.alert('A screen could not be drawn')).toBeVisible();
    await app.tap('Try again');
    await app.expectStreaks('1 day', '1 day');
    expect(await app.stored()).toEqual(before);
  });
});
