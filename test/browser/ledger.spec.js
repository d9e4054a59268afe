import { anEntry, aSeries, aTitle } from '../support/builders';
import { expect, test } from './support/app';

const titles = [
  aTitle({ status: 'watched', recommendedBy: 'Maya' }),
  aSeries({ status: 'watching', recommendedBy: 'Dad' }),
  aTitle({ name: 'Low Orbit', recommendedBy: 'Maya' }),
];
const entries = [
  anEntry(titles[0], {
    date: '2026-03-01',
    minutes: 100,
    stars: 5,
    genres: ['drama'],
  }),
  anEntry(titles[1], {
    date: '2026-03-02',
    minutes: 45,
    stars: 2,
    mood: 2,
    genres: ['crime'],
  }),
  anEntry(titles[1], {
    date: '2027-01-05',
    minutes: 90,
    stars: 3,
    mood: 2,
    genres: ['crime'],
  }),
];

test.beforeEach(async ({ app }) => {
  await app.open({ titles, entries });
  await app.tab('Ledger');
});

test('charts, goals and locked badges say their figures in words', async ({
  app,
}) => {
  await expect(app.group('Last 7 days').getByRole('img')).toHaveAccessibleName(
    /^Friday 0 minutes.*Tuesday 90 minutes.*Thursday 0 minutes$/,
  );
  await expect(app.image('Week of 4 January: 3.0 stars')).toBeVisible();
  await expect(app.group('Genres').getByRole('listitem')).toHaveText([
    'Crime135 min',
    'Drama100 min',
  ]);
  await app.choose('90 days');
  await expect(app.group('Genres').getByRole('listitem')).toHaveText([
    'Crime90 min',
  ]);
  await expect(app.image('This year: 1 of 50 titles')).toBeVisible();
  await expect(app.group('Badges')).toContainText(
    '7-day streakLog seven days in a rowLocked · 2 of 7',
  );
});

test('recommenders are ranked, and a tap lists their titles', async ({
  app,
}) => {
  await expect(app.group('Whose tips land').getByRole('button')).toHaveText([
    /^Maya2 tips · 1 watched.*5\.0$/u,
    /^Dad1 tip · 0 watched.*2\.5$/u,
  ]);
  await expect(app.group('Moods').getByRole('listitem')).toHaveText([
    /Bored2 watchesCrime/,
    /Moved1 watchDrama/,
  ]);
  await app.row('Maya').click();
  await expect(app.sheet()).toContainText('Tips from Maya2 titles');
  await app.row('Low Orbit').click();
  await expect(app.text('Recommended by Maya')).toBeVisible();
});

test('any year with entries has a review', async ({ app }) => {
  await app.tap('Year in review');
  await expect(app.heading('2027 in review')).toBeVisible();
  await expect(app.group('Best recommender')).toContainText('Dad');
  await app.choose('2026');
  await expect(app.text('Time watched').locator('../..')).toHaveText(
    '2 h 25 minTime watched2 titlesSeen2 daysBest streak',
  );
  await expect(app.group('Day by day').locator('rect')).toHaveCount(365);
  await expect(app.image('March: 145 minutes on 2 days')).toBeVisible();
  await expect(app.group('Top titles').getByRole('button')).toHaveText([
    /Harbour Lights/,
    /The Salt Road/,
  ]);
  await expect(app.group('Best recommender')).toContainText('Maya');
});

test('a hidden tab does no work on a save, and catches up when shown', async ({
  app,
}) => {
  const goals = await app.group('Goals').elementHandle();
  await app.tab('Home');
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'Low Orbit', minutes: 33 });
  await app.save();
  await expect(app.image('Today: 33 of 60 min')).toBeVisible();
  expect(await goals.textContent()).not.toContain('33');
  await app.tab('Ledger');
  await expect(app.group('Goals')).toContainText('33');
});
