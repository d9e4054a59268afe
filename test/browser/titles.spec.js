import { anEntry, aSeries, aTitle } from '../support/builders';
import { expect, test } from './support/app';

async function openDetail(app, title, entries = []) {
  await app.open({ titles: [title], entries });
  await app.tab('Queue');
  await app.row(title.name).click();
}

async function openNewTitle(app, titles = []) {
  await app.open({ titles });
  await app.tab('Queue');
  await app.tap('Add title');
}

test('a series is added with all its facts, and is there after a reload', async ({
  app,
}) => {
  await openNewTitle(app, [aTitle({ recommendedBy: 'Film Club' })]);
  await expect(app.field('Total episodes')).toBeHidden();
  await app.choose('Series');
  const facts = {
    Title: '  Night Kitchen ',
    Director: 'I. Varga',
    Year: '2022',
    'Total episodes': '8',
    'Episodes watched': '2',
    'Minutes per episode': '30',
    'Recommended by': 'film  club',
    'Why it’s on the list': 'For the soup episode',
  };
  for (const [label, text] of Object.entries(facts)) {
    await app.field(label).fill(text);
  }
  await expect(app.button('Film Club')).toBeVisible();
  await app.toggleCheckbox('Comedy');
  await app.save();
  await app.page.reload();
  await app.tab('Queue');
  await app.field('Search').fill('comedy');
  await expect(app.queueRows()).toHaveCount(1);
  await expect(app.queueRows()).toHaveAccessibleName(
    /^Series Night Kitchen Watching I. Varga · 2022 · from Film Club.* 2 of 8$/,
  );
  await app.row('Night Kitchen').click();
  await expect(app.text('Recommended by Film Club')).toBeVisible();
  await expect(app.text('For the soup episode')).toBeVisible();
});

test('bad input is named beside its field, and nothing typed is lost', async ({
  app,
}) => {
  await openNewTitle(app);
  await app.choose('Anime');
  await app.field('Title').fill('   ');
  await app.field('Year').fill('99');
  await app.field('Total episodes').fill('0');
  await app.choose('Film');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    /Enter a title/,
    /Enter a year from 1870/,
    /Enter a whole number from 1 to/,
  ]);
  await app.tap('Close');
  await app.answer('Keep editing');
  await expect(app.field('Year')).toHaveValue('99');
  await app.tap('Close');
  await app.answer('Discard');
  await expect(app.text('Your queue is empty')).toBeVisible();
});

test('a duplicate name is allowed with a warning, unless the years differ', async ({
  app,
}) => {
  await openNewTitle(app, [aTitle({ name: 'Amélie', year: 2001 })]);
  await app.field('Title').fill('AMELIE');
  await expect(app.alert('already in your queue')).toBeVisible();
  await app.field('Year').fill('2031');
  await expect(app.alert('already in your queue')).toBeHidden();
  await app.field('Year').fill('');
  await app.button('Save').dblclick();
  await app.page.reload();
  await app.tab('Queue');
  await expect(app.queueRows()).toHaveCount(2);
});

test('lowering the total below the progress asks first', async ({ app }) => {
  await openDetail(app, aSeries({ status: 'watching', episodesWatched: 9 }));
  await app.tap('Edit');
  await app.field('Total episodes').fill('8');
  await app.tap('Save');
  await app.answer('Cancel');
  await app.tap('Save');
  await app.answer('Lower it');
  await expect(app.queueRows()).toHaveAccessibleName(/Watched.* 8 of 8/);
});

test('episodes counted with +1 are offered for logging, and not counted twice', async ({
  app,
}) => {
  await openDetail(app, aSeries());
  await app.tap('+1');
  await app.tap('+1');
  await expect(app.radio('Watching')).toBeChecked();
  await app.tap('Log 2 episodes');
  await expect(app.field('Minutes')).toHaveValue('90');
  await app.fillEntry();
  await app.save();
  await expect(app.text('2 of 10 episodes')).toBeVisible();
  await app.tap('Log watch');
  await app.fillEntry({ stars: '5 stars' });
  await app.save();
  await expect(app.text('3 of 10 episodes')).toBeVisible();
  await expect(app.text('4.5 average')).toBeVisible();
});

test('Home’s shelves step a series and open a title', async ({ app }) => {
  await app.open({
    titles: [aSeries({ status: 'watching', episodesWatched: 8 }), aTitle()],
  });
  await app.tap('+1, The Salt Road');
  await expect(app.group('Continue watching')).toContainText('9 of 10');
  await app.tap('+1, The Salt Road');
  await app.tap('Log 2 episodes');
  await app.fillEntry();
  await app.save();
  await expect(app.group('Continue watching')).toBeHidden();
  await expect(app.image('Today: 90 of 60 min')).toBeVisible();
  await app.group('Up next').getByRole('button').click();
  await expect(app.heading('Harbour Lights')).toBeVisible();
});

test('Watch again restarts a series and keeps its entries', async ({ app }) => {
  const series = aSeries({ status: 'watched', episodesWatched: 10 });
  await openDetail(app, series, [
    anEntry(series, { episodes: 10, episodesAdded: 10 }),
  ]);
  await app.tap('Watch again');
  await expect(app.text('0 of 10 episodes')).toBeVisible();
  await expect(app.radio('Watching')).toBeChecked();
  await expect(app.entryRows()).toHaveCount(1);
});

test('a title deleted with its entries kept becomes a one-off that can be queued again', async ({
  app,
}) => {
  const title = aTitle({ kind: 'documentary', director: 'M. Ortega' });
  await openDetail(app, title, [anEntry(title)]);
  await app.tap('Delete');
  await app.answer('Keep entries');
  await expect(app.text('Your queue is empty')).toBeVisible();
  await app.tab('Log');
  await app.row('Harbour Lights').click();
  await app.tap('Harbour Lights Documentary · M. Ortega');
  await app.tap('Add to queue');
  await expect(app.radio('Watched')).toBeChecked();
});

test('a title is deleted from its editor together with its entries', async ({
  app,
}) => {
  const title = aTitle();
  await openDetail(app, title, [anEntry(title)]);
  await app.tap('Edit');
  await app.field('Director').fill('Changed');
  await app.tap('Delete');
  await app.answer('Delete entries too');
  await expect(app.text('Your queue is empty')).toBeVisible();
  await app.tab('Home');
  await app.expectStreaks('0 days', '0 days');
});

test('a pasted list is previewed and added with one recommender', async ({
  app,
}) => {
  await openNewTitle(app, [aTitle()]);
  await app.tap('Paste a list');
  await app
    .field('Titles, one a line')
    .fill('1. Parasite (2019)\n• 1917\n\n12 Angry Men\n- harbour lights');
  await expect(app.group('Preview')).toContainText('3 new · 1 left out');
  await expect(app.group('Preview')).toContainText(
    'harbour lightsAlready there',
  );
  await app.field('Recommended by').fill('Maya');
  await app.tap('Add 3 titles');
  await app.field('Search').fill('maya');
  await expect(app.queueRows()).toHaveCount(3);
  await expect(app.row('Parasite')).toContainText('2019 · from Maya');
});
