import { aLibrary, anEntry, aSeries, aTitle } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launch, launchWith } from '../support/stored';

const withTitle = (title, entries = []) =>
  launchWith(aLibrary({ titles: [title], entries }));
const standing = ({ status, episodesWatched }) =>
  `${status} ${episodesWatched}`;

test.each([
  [{}, +1, 'watching 1'],
  [{}, -1, 'queued 0'],
  [{ status: 'dropped', episodesWatched: 3 }, +1, 'watching 4'],
  [{ status: 'dropped', episodesWatched: 3 }, -1, 'dropped 2'],
  [{ status: 'watching', episodesWatched: 9 }, +1, 'watched 10'],
  [{ status: 'watched', episodesWatched: 10 }, +1, 'watched 10'],
  [{ status: 'watched', episodesWatched: 10 }, -1, 'watching 9'],
  [
    { status: 'watching', episodesWatched: 9, episodesTotal: undefined },
    +1,
    'watching 10',
  ],
])('a series %j stepped by %i is %s', async (fields, step, expected) => {
  const series = aSeries(fields);
  const app = await withTitle(series);
  await app.stepEpisodes(series.id, step);
  expect(standing(app.title(series))).toBe(expected);
});

test.each([
  ['watched', 10, { episodesTotal: 16 }, 'watching 10'],
  ['watched', 10, { episodesTotal: undefined }, 'watched 10'],
  ['watching', 9, { episodesTotal: 6 }, 'watched 6'],
  ['watching', 9, { episodesTotal: 9 }, 'watched 9'],
  ['watching', 9, { episodesWatched: 10 }, 'watched 10'],
  ['dropped', 10, { name: 'Renamed' }, 'dropped 10'],
  ['watching', 9, { kind: 'film' }, 'watching 9'],
])(
  'a %s series at %i, edited with %j, is %s',
  async (status, episodesWatched, changes, expected) => {
    const series = aSeries({ status, episodesWatched });
    const app = await withTitle(series);
    await app.editTitle(series.id, {
      name: series.name,
      kind: series.kind,
      ...changes,
    });
    expect(standing(app.title(series))).toBe(expected);
    expect(app.title(series).episodeMin).toBe(45);
  },
);

test('undoing a swipe puts back the title exactly, or keeps an edit made since', async () => {
  const series = aSeries({ isStarter: true });
  const app = await withTitle(series);
  const undoWatched = await app.markWatched(series.id);
  expect(app.title(series)).toMatchObject({
    status: 'watched',
    episodesWatched: 10,
    isStarter: false,
  });
  await undoWatched();
  expect(app.title(series)).toEqual(series);

  const undoDrop = await app.drop(series.id);
  await app.editTitle(series.id, { name: 'Renamed', kind: 'series' });
  await undoDrop();
  expect(app.title(series)).toMatchObject({
    name: 'Renamed',
    status: 'queued',
  });
});

test('kept entries belong to a one-off with the deleted title’s facts', async () => {
  const series = aSeries({ director: 'I. Varga' });
  const app = await withTitle(series, [anEntry(series)]);
  await app.deleteTitle(series.id, 'keep');
  expect(app.library.titles).toEqual([
    { ...series, isOneOff: true, status: 'watched' },
  ]);
  await app.deleteTitle(series.id, 'delete');
  expect(app.library).toMatchObject({
    titles: [],
    entries: [],
    settings: { bestStreak: 0 },
  });
});

test('a list is added in one write, under the known spelling of its recommender', async () => {
  const app = await withTitle(aTitle({ recommendedBy: 'Film Club' }));
  await app.addTitles(
    ['A', 'B'].map(name => ({
      name,
      kind: 'film',
      recommendedBy: 'film   CLUB',
    })),
  );
  expect(app.library.titles.map(title => title.recommendedBy)).toEqual(
    Array(3).fill('Film Club'),
  );
  expect(app.storage.writes).toHaveLength(1);
});

test('a starter that was edited or started is no longer a starter', async () => {
  const app = await launch(createMemoryStorage());
  await app.start('starters');
  const [edited, started, dropped] = app.library.titles;
  await app.editTitle(edited.id, { name: 'Mine', kind: 'film' });
  await app.stepEpisodes(started.id, 1);
  await app.drop(dropped.id);
  await app.removeUnusedStarters();
  expect(app.library.titles.map(title => title.name)).toEqual([
    'Mine',
    started.name,
  ]);
});
