import { expect, test } from './support/app';

const sample = name => `test/fixtures/imports/${name}`;

async function chooseFile(app, file) {
  await app.tap('Settings');
  await app.tap(/^Import history/);
  await app.upload('Choose a file', file);
}

test('a Letterboxd export is imported from the first-launch sheet, and adds nothing a second time', async ({
  app,
}) => {
  await app.open();
  await app.tap('Import history');
  await app.upload('Choose a file', sample('letterboxd-export.zip'));
  await expect(app.text('10 titles')).toBeVisible();
  await expect(app.text('6 watches')).toBeVisible();
  expect(await app.stored()).toEqual({});
  await app.tap('Import');
  await app.tap('Done');
  await app.tab('Log');
  await expect(app.entryRows()).toHaveCount(6);
  await expect(app.row('Salt, Rope & Thunder')).toContainText(
    'Unrated · Minutes unknown',
  );

  await app.tab('Home');
  await chooseFile(app, sample('letterboxd-export.zip'));
  await expect(app.text('This file holds nothing new.')).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();
});

test('an import is all or nothing, and Undo puts everything back, badges too', async ({
  app,
}) => {
  await app.open({});
  const before = await app.stored();
  await chooseFile(app, sample('trakt-export.zip'));
  const mend = await app.breakWrites();
  await app.tap('Import');
  await expect(app.alert("Couldn't save — try again")).toBeVisible();
  await mend();
  expect(await app.stored()).toEqual(before);
  await app.tap('Import');
  await expect(app.alert('Added 7 titles and 6 watches.')).toBeVisible();
  expect((await app.stored()).badges).toContain('first-log');
  await app.tap('Undo');
  await expect(app.heading('Settings')).toBeVisible();
  expect(await app.stored()).toEqual(before);
});

test('what the file cannot settle is asked', async ({ app }) => {
  await app.open({});
  await chooseFile(app, sample('netflix-ViewingActivity.csv'));
  await app.tap(/^Wren/);
  await expect(app.text('3 watches')).toBeVisible();
  await expect(app.group('Skipped')).toContainText('Trailers');
});

test('a refused file is named for its cause, and the next one is read', async ({
  app,
}) => {
  await app.open({});
  await chooseFile(app, sample('imdb-ratings-2019-windows1252.csv'));
  await expect(app.alert('UTF-8')).toBeVisible();
  await app.upload('Choose a file', sample('mal-animelist.xml.gz'));
  await expect(app.text('8 titles')).toBeVisible();
});

test('reading shows progress and can be cancelled', async ({ app }) => {
  await app.open();
  await app.tap('Import history');
  await app.page.clock.pauseAt('2027-01-07T21:00:00Z');
  await app.upload('Choose a file', sample('letterboxd-diary.csv'));
  await expect(
    app.group('Reading the file').getByRole('progressbar'),
  ).toBeVisible();
  await app.tap('Cancel');
  await app.page.clock.runFor(2000);
  await expect(app.button('Choose a file')).toBeVisible();
  await expect(app.button('Import')).toBeHidden();
});

test('no import code loads at launch', async ({ app }) => {
  const scripts = [];
  app.page.on(
    'response',
    response => response.url().endsWith('.js') && scripts.push(response.text()),
  );
  const hasImportCode = async () =>
    (await Promise.all(scripts)).some(code =>
      /series_animedb_id|UndetectableDelimiter/.test(code),
    );
  await app.open({});
  expect(await hasImportCode()).toBe(false);
  await chooseFile(app, sample('imdb-ratings.csv'));
  await expect(app.text('6 titles')).toBeVisible();
  expect(await hasImportCode()).toBe(true);
});
