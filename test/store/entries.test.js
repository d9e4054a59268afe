import {
  aDraft,
  aLibrary,
  anEntry,
  aSeries,
  aTitle,
} from '../support/builders';
import { launchWith } from '../support/stored';

const withTitles = (...titles) => launchWith(aLibrary({ titles }));
const standing = ({ status, episodesWatched }) =>
  `${status} ${episodesWatched}`;

test.each([
  [aTitle(), 'watched 0'],
  [aTitle({ kind: 'short', status: 'dropped' }), 'watched 0'],
  [aSeries(), 'watching 3'],
  [aSeries({ status: 'dropped', episodesWatched: 10 }), 'watched 10'],
  [aSeries({ kind: 'anime', status: 'dropped' }), 'watching 3'],
  [aSeries({ status: 'watching', episodesWatched: 7 }), 'watched 10'],
  [aSeries({ status: 'watched', episodesWatched: 10 }), 'watched 10'],
])('logging three episodes, case %#', async (title, expected) => {
  const app = await withTitles(title);
  await app.addEntry(aDraft(title, { episodes: 3 }));
  expect(standing(app.title(title))).toBe(expected);
});

describe('on 9 of 10, an entry of 3 episodes', () => {
  const series = aSeries({ status: 'watching', episodesWatched: 9 });
  const other = aSeries();
  let app, id;

  beforeEach(async () => {
    app = await withTitles(series, other);
    await app.addEntry(aDraft(series, { episodes: 3 }));
    id = app.library.entries[0].id;
  });

  test('gives back only 1 when deleted, and Undo restores everything', async () => {
    const before = app.library;
    const undo = await app.deleteEntry(id);
    expect(standing(app.title(series))).toBe('watching 9');
    await undo();
    expect(app.library).toEqual(before);
  });

  test('is undeleted onto progress that has moved since', async () => {
    const undo = await app.deleteEntry(id);
    await app.stepEpisodes(series.id, -4);
    await undo();
    expect(standing(app.title(series))).toBe('watching 6');
  });

  test.each([
    [2, 'watched 10'],
    [5, 'watched 10'],
    [undefined, 'watching 9'],
  ])('edited to %s episodes leaves it %s', async (episodes, expected) => {
    await app.editEntry(id, aDraft(series, { episodes }));
    expect(standing(app.title(series))).toBe(expected);
  });

  test('takes its episodes along when moved', async () => {
    await app.editEntry(id, aDraft(other, { episodes: 3 }));
    expect(app.library.titles.map(standing)).toEqual([
      'watching 9',
      'watching 3',
    ]);
  });

  test('no longer touches progress once the series is restarted', async () => {
    await app.restartTitle(series.id);
    await app.stepEpisodes(series.id, 2);
    await app.editEntry(id, aDraft(series, { episodes: 6 }));
    await app.deleteEntry(id);
    expect(standing(app.title(series))).toBe('watching 2');
  });
});

test('only the episodes beyond those already stepped are added', async () => {
  const series = aSeries({ status: 'watching', episodesWatched: 2 });
  const app = await withTitles(series);
  await app.addEntry(aDraft(series, { episodes: 3 }), 2);
  expect(standing(app.title(series))).toBe('watching 3');
});

test('editing a note leaves a dropped title dropped', async () => {
  const series = aSeries({ status: 'dropped', episodesWatched: 2 });
  const entry = anEntry(series, { episodes: 2, episodesAdded: 2 });
  const app = await launchWith(
    aLibrary({ titles: [series], entries: [entry] }),
  );
  await app.editEntry(
    entry.id,
    aDraft(series, { episodes: 2, note: 'Gave up here' }),
  );
  expect(app.title(series)).toEqual(series);
});

test('a one-off is made by its first entry and goes with its last', async () => {
  const film = aTitle();
  const app = await withTitles(film);
  await app.addEntry(
    aDraft(
      { name: 'On a plane', kind: 'series' },
      { episodes: 1, genres: ['comedy'] },
    ),
  );
  const oneOff = app.library.titles[1];
  expect(oneOff).toMatchObject({
    name: 'On a plane',
    isOneOff: true,
    status: 'watched',
    genres: ['comedy'],
  });
  await app.addEntry(aDraft(oneOff));
  await app.deleteEntry(app.library.entries[0].id);
  expect(app.title(oneOff).status).toBe('watched');
  await app.editEntry(app.library.entries[0].id, aDraft(film));
  expect(app.title(oneOff)).toBeUndefined();
});

describe('undoing deleteEntry', () => {
  let app, libraryBeforeDelete, undoDelete;

  beforeEach(async () => {
    const series = aSeries();
    app = await withTitles(series);
    await app.addEntry(aDraft(series, { episodes: 3 }));
    libraryBeforeDelete = app.library;
    undoDelete = await app.deleteEntry(app.library.entries[0].id);
  });

  test('is a no-op after a backup has restored the entry', async () => {
    await app.restore({ library: libraryBeforeDelete });
    await undoDelete();

    expect(app.library).toEqual(libraryBeforeDelete);
  });

  test('is idempotent', async () => {
    await undoDelete();
    await undoDelete();

    expect(app.library).toEqual(libraryBeforeDelete);
  });
});
