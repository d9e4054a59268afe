// Walks through every screen, sheet and dialog, and calls `look` with a name at each.

const SAMPLES = 'test/fixtures/imports';

async function tourTabs(app, look) {
  for (const tab of ['Queue', 'Log', 'Ledger', 'Home']) {
    await app.tab(tab);
    await look(tab.toLowerCase());
  }
}

async function tourLogging(app, look) {
  await app.cells().last().click();
  await look('day');
  await app.tap('Log for this day');
  await look('entry-editor');
  await app.tap('Save');
  await look('entry-errors');
  await app.tap('7 Jan 2027');
  await look('date-picker');
  await app.tap('Cancel');
  await app.fillEntry({ title: 'On a plane' });
  await look('entry-one-off');
  await app.tap('Close');
  await look('discard-dialog');
  await app.answer('Discard');
  await app.button('Log for this day').waitFor();
  await app.tap('Close');
}

async function tourAdding(app, look) {
  await app.tab('Queue');
  await app.tap('Add title');
  await app.tap('Paste a list');
  await app
    .field('Titles, one a line')
    .fill('1. Parasite (2019)\n2. 1917\n3. parasite');
  await look('paste-list');
  await app.tap('Close');
  await app.answer('Discard');
  await app.field('Title').fill('Tin Birds at Noon');
  await app.choose('Series');
  await app.field('Total episodes').fill('8');
  await app.field('Minutes per episode').fill('30');
  await app.field('Recommended by').fill('Maya');
  await look('title-editor');
  await app.save();
}

async function tourQueue(app, look) {
  await app.tap('Sort');
  await look('sort');
  await app.tap('Close');
  await app.tap('Pick for tonight');
  await look('tonight-wish');
  await app.tap('Pick');
  await look('tonight-pick');
  await app.tap('Back');
  await app.swipe(app.queueRows().first(), 'right');
  await app.button('Undo').waitFor();
  await look('quick-log');
  await app.tap('Undo');
  await app.swipe(app.queueRows().first(), 'left');
  await app.button('Undo').waitFor();
  await look('dropped-notice', { keepsNotices: true });
  await app.choose('Dropped');
}

async function tourTitle(app, look) {
  await app.queueRows().first().click();
  await app.choose('Watching');
  await app.tap('Log watch');
  await app.fillEntry({ minutes: 45 });
  await look('entry-filled');
  await app.save();
  await look('title-detail');
  await app.tap('Delete');
  await look('delete-dialog');
  await app.answer('Cancel');
  await app.tap('Back');
  await app.choose('All');
}

async function tourLookingBack(app, look) {
  await app.tab('Log');
  await app.tap('Filter');
  await look('log-filter');
  await app.tap('Done');
  await app.tab('Ledger');
  await look('ledger-after-a-watch');
  await app.group('Whose tips land').getByRole('button').first().click();
  await look('recommender');
  await app.tap('Close');
  await app.tap('Year in review');
  await look('year-review');
  await app.tap('Back');
}

async function tourSettings(app, look) {
  await app.tab('Home');
  await app.tap('Settings');
  await look('settings');
  await app.tap(/^Licences/);
  await look('licences');
  await app.tap('Back');
  await app.tap(/^Export as CSV/);
  await look('export');
  await app.tap('Close');
  const backup = await app.download(/^Save a backup/);
  await app.upload(/^Restore a backup/, { ...backup, text: 'Something else' });
  await app.alert('Nothing was changed').waitFor();
  await look('restore-refused');
  await app.upload('Choose another file', backup);
  await app.button('Restore').waitFor();
  await look('restore');
  await app.tap('Restore');
  await app.button('Done').waitFor();
  await look('restore-done');
  await app.tap('Close');
}

async function tourImport(app, look) {
  await app.tap(/^Import history/);
  await look('import');
  await app.upload(
    'Choose a file',
    `${SAMPLES}/imdb-ratings-2019-windows1252.csv`,
  );
  await app.alert('Nothing was imported').waitFor();
  await look('import-refused');
  await app.upload('Choose a file', `${SAMPLES}/netflix-ViewingActivity.csv`);
  await app.button(/^Wren/).waitFor();
  await look('import-question');
  await app.tap(/^Wren/);
  await app.button('Import').waitFor();
  await look('import-preview');
  await app.tap('Import');
  await app.button('Done').waitFor();
  await look('import-done');
}

async function tourRecovery(app, look) {
  await app.stored({ titles: '{' });
  await app.page.reload();
  await app.button('Try again').waitFor();
  await look('error');
  await app.tap('Erase all data');
  await app.field('Type ERASE to confirm').fill('ERASE');
  await look('erase-dialog');
  await app.tap('Erase');
  await app.button('Start empty').waitFor();
  await look('first-launch');
}

export async function tour(app, inspect) {
  async function look(name, { keepsNotices } = {}) {
    await app.page.clock.fastForward(keepsNotices ? 1000 : 6000);
    await app.page.evaluate(() =>
      document.fonts.ready.then(
        () => new Promise(resolve => setTimeout(resolve, 80)),
      ),
    );
    await inspect(name);
    await app.page.clock.fastForward(6000);
  }
  for (const part of [
    tourTabs,
    tourLogging,
    tourAdding,
    tourQueue,
    tourTitle,
    tourLookingBack,
    tourSettings,
    tourImport,
    tourRecovery,
  ]) {
    await part(app, look);
  }
}
