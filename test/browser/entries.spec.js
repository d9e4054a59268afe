import { anEntry, aSeries, aTitle } from '../support/builders';
import { expect, test } from './support/app';

async function openEditor(app, contents = {}) {
  await app.open(contents);
  await app.tap('Log a watch');
}

const storedEntries = async app =>
  JSON.parse((await app.stored()).entries).rows;

test('title, stars, mood and minutes are required', async ({ app }) => {
  await openEditor(app);
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    /Choose a title/,
    /Choose 1 to 5 stars/,
    /Choose a mood/,
    /Enter how many minutes/,
  ]);
  await app.field('Minutes').fill('1441');
  await expect(app.alert('Enter a whole number from 1 to 1,440')).toBeVisible();
});

test('chosen stars are really drawn', async ({ app }) => {
  await openEditor(app);
  await app.choose('3 stars');
  const tints = () =>
    app.page
      .locator('feFlood')
      .evaluateAll(all => all.map(flood => flood.getAttribute('flood-color')));
  await expect
    .poll(tints)
    .toEqual(['#ffc34d', '#ffc34d', '#ffc34d', '#666666', '#666666']);
  expect(
    await app
      .radio('1 star')
      .locator('img')
      .evaluate(image => image.naturalWidth),
  ).toBeGreaterThan(0);
});

test('an exact name is preselected, and its defaults never overwrite typed minutes', async ({
  app,
}) => {
  await openEditor(app, {
    titles: [
      aSeries({ genres: ['crime'] }),
      aTitle({ runtimeMin: 88, genres: ['history'] }),
    ],
  });
  await app.field('Title').fill('harbour lights');
  await expect(app.radio(/^Harbour Lights/)).toBeChecked();
  await expect(app.field('Minutes')).toHaveValue('88');
  await app.field('Title').fill('salt');
  await app.choose(/^The Salt Road/);
  await expect(app.page.getByRole('checkbox')).toHaveText(['Crime']);
  await expect(app.field('Minutes')).toHaveValue('45');
  await app.field('Episodes').fill('40');
  await expect(app.field('Minutes')).toHaveValue('');
  await app.field('Minutes').fill('100');
  await app.field('Episodes').fill('3');
  await app.fillEntry();
  await app.save();
  expect(await storedEntries(app)).toMatchObject([
    { minutes: 100, episodes: 3, episodesAdded: 3, genres: ['crime'] },
  ]);
});

test('the note shows the day’s prompt, and the next on request', async ({
  app,
}) => {
  await openEditor(app);
  await expect(app.field('Note')).toHaveAttribute(
    'placeholder',
    'Which moment will you still think of next week?',
  );
  await app.tap('Next prompt');
  await expect(app.field('Note')).toHaveAttribute(
    'placeholder',
    'What would you have cut?',
  );
});

test('a failed write keeps the form, and a double tap then writes once', async ({
  app,
}) => {
  await openEditor(app);
  await app.fillEntry({
    title: 'Low Orbit',
    minutes: 90,
    note: 'Worth keeping',
  });
  const mend = await app.breakWrites();
  await app.tap('Save');
  await expect(app.alert("Couldn't save — try again")).toBeInViewport();
  await expect(app.field('Note')).toHaveValue('Worth keeping');
  await mend();
  await app.button('Save').dblclick();
  await expect(app.button('Save')).toBeHidden();
  expect(await storedEntries(app)).toMatchObject([{ note: 'Worth keeping' }]);
});

test('an empty day offers to log for it, and a day past 24 hours is marked', async ({
  app,
}) => {
  await app.open({});
  await app.tap('Monday 4 January, 0 minutes');
  await expect(app.text('Nothing logged')).toBeVisible();
  for (const minutes of [1000, 441]) {
    await expect(app.alert('more than 24 hours')).toBeHidden();
    await app.tap('Log for this day');
    await app.fillEntry({ title: 'Low Orbit', minutes });
    await expect(app.alert('more than 24 hours')).toHaveCount(
      minutes === 441 ? 1 : 0,
    );
    await app.save();
  }
  await expect(app.sheet()).toContainText('This day adds up to 1,441 minutes');
  expect(await storedEntries(app)).toMatchObject([
    { date: '2027-01-04' },
    { date: '2027-01-04' },
  ]);
});

test('a deleted entry comes back with Undo, and its one-off with it', async ({
  app,
}) => {
  const title = aTitle({ isOneOff: true, status: 'watched' });
  await app.open({ titles: [title], entries: [anEntry(title)] });
  await app.tab('Log');
  await app.entryRows().click();
  await app.tap('Delete');
  await expect(app.text('No watches logged yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.row('Harbour Lights')).toBeVisible();
});

test('an entry moves to another title', async ({ app }) => {
  const series = aSeries({ status: 'watching', episodesWatched: 2 });
  await app.open({
    titles: [series, aTitle()],
    entries: [anEntry(series, { episodes: 2, episodesAdded: 2 })],
  });
  await app.tab('Log');
  await app.entryRows().click();
  await app.tap('Change');
  await app.field('Title').fill('Harbour Lights');
  await app.save();
  await app.tab('Queue');
  await expect(app.row('The Salt Road')).toContainText('0 of 10');
  await expect(app.row('Harbour Lights')).toContainText('Watched');
});

test('an entry keeps its episodes and minutes while it is moved to another series', async ({
  app,
}) => {
  const titles = [
    aSeries({ episodesWatched: 3 }),
    aSeries({ name: 'Paper Comets', episodeMin: undefined }),
  ];
  await app.open({
    titles,
    entries: [
      anEntry(titles[0], { minutes: 135, episodes: 3, episodesAdded: 3 }),
    ],
  });
  await app.tab('Log');
  await app.entryRows().click();
  await app.tap('Change');
  await app.field('Title').fill('paper');
  await app.choose(/^Paper Comets/);
  await app.save();
  expect(await storedEntries(app)).toMatchObject([
    { titleId: titles[1].id, minutes: 135, episodes: 3 },
  ]);
});

test('editing an imported entry keeps its untouched fields as they were', async ({
  app,
}) => {
  const series = aSeries();
  const entry = anEntry(series, {
    stars: 3.5,
    mood: undefined,
    minutes: undefined,
    note: 'Long. '.repeat(1000),
  });
  await app.open({ titles: [series], entries: [entry] });
  await app.tab('Log');
  await expect(app.entryRows()).toHaveAccessibleName(
    /3.5 stars Minutes unknown/,
  );
  await app.entryRows().click();
  await app.choose('Yesterday');
  await app.save();
  expect(await storedEntries(app)).toEqual([{ ...entry, date: '2027-01-06' }]);
});

test('the log is grouped by month, searched and filtered', async ({ app }) => {
  const titles = [aTitle(), aSeries()];
  const entries = [
    anEntry(titles[0], {
      date: '2026-12-31',
      stars: 2,
      note: 'The café scene',
    }),
    anEntry(titles[1], { date: '2027-01-05', mood: 7 }),
    anEntry(titles[1], { date: '2027-01-02' }),
  ];
  await app.open({ titles, entries });
  await app.tab('Log');
  await expect(app.page.getByRole('heading')).toHaveText([
    'Log',
    'January 2027',
    'December 2026',
  ]);
  await expect(app.entryRows()).toHaveText([/^5Tue/, /^2Sat/, /^31Thu/]);
  await expect(app.text('2 watches · 2 h')).toBeVisible();
  await app.field('Search').fill('CAFE');
  await expect(app.entryRows()).toHaveText([/^31Thu/]);
  await app.field('Search').fill('salt');
  await app.tap('Filter');
  await app.toggleCheckbox('Thrilled');
  await app.tap('Done');
  await expect(app.entryRows()).toHaveText([/^5Tue/]);
  await app.tap('Filter');
  await app.toggleCheckbox('2 stars');
  await app.tap('Done');
  await app.tap('Clear');
  await expect(app.entryRows()).toHaveCount(3);
});
