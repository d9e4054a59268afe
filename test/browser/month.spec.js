import { expect, test } from './support/app';

const DAY_MS = 86_400_000;

test('a month of viewing, with a mistake, an import, an erase and a restore', async ({
  app,
}) => {
  test.slow();
  const wait = days => app.page.clock.fastForward(days * DAY_MS);
  await app.open(undefined, { now: '2026-12-08T21:00:00Z' });
  await app.tap('Add 22 starter titles');

  for (let episode = 1; episode <= 7; episode++) {
    await app.tap('Log a watch');
    await app.fillEntry({ title: 'the queen’s gambit' });
    await app.save();
    await wait(1);
  }
  await app.expectStreaks('7 days', '7 days');

  await wait(23);
  await app.expectStreaks('0 days', '7 days');
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'Arival', minutes: 116 });
  await app.save();
  await app.tap('Thursday 7 January, 116 minutes');
  await app.row('Arival').click();
  await app.tap('Change');
  await app.field('Title').fill('Arrival');
  await app.choose('Yesterday');
  await app.save();
  await expect(app.text('Nothing logged')).toBeVisible();
  await app.tap('Close');

  await app.tap('Settings');
  await app.tap(/^Import history/);
  await app.upload(
    'Choose a file',
    'test/fixtures/imports/letterboxd-diary.csv',
  );
  await app.tap('Import');
  await app.tap('Done');
  await app.tap('Settings');
  const backup = await app.download(/^Save a backup/);
  await app.erase();
  await app.upload('Restore a backup', backup);
  await expect(app.group('Backup')).toContainText(
    '27 titles 14 entries 4 badges',
  );
  await app.tap('Restore');
  await app.tap('Done');

  await app.expectStreaks('1 day', '7 days');
  await app.tab('Ledger');
  await expect(app.group('Badges').getByText(/^Earned/)).toHaveText([
    'Earned 8 Dec 2026',
    'Earned 7 Jan 2027',
    'Earned 14 Dec 2026',
    'Earned 14 Dec 2026',
  ]);
});
