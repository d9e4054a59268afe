import { restartTitle } from '../../../src/domain/titles';
import {
  aFile,
  aLibrary,
  anEntry,
  aSeries,
  aTitle,
} from '../../support/builders';
import {
  animeList,
  csv,
  diary,
  importAll,
  outline,
  READABLE_SAMPLES,
  sample,
  skippedIn,
} from './support';

const imdb = (...rows) =>
  csv(
    'Position,Const,Title,Year,Title Type,Your Rating,Runtime (mins),Genres,Directors',
    ...rows,
  );
const netflix = (...rows) =>
  csv('Title,Date', ...rows.map(([title, date]) => `"${title}","${date}"`));
const anime = (status, watched) =>
  animeList({
    series_animedb_id: 7,
    series_title: 'Toudai',
    series_episodes: 12,
    my_watched_episodes: watched,
    my_status: status,
  });

const having = (...titles) => aLibrary({ titles });
const changeTitles = (library, change) => ({
  ...library,
  titles: library.titles.map(title => ({ ...title, ...change(title) })),
});

describe('a title that is already there', () => {
  test('is filled in, and its own values win', async () => {
    const own = aTitle({ name: 'le cafe', runtimeMin: 90, isStarter: true });
    const { library, summary } = await importAll(
      [imdb('1,tt1,Le Café,1998,Movie,8,104,Drama,H. Vaucrésy')],
      having(own),
    );
    expect(library.titles).toMatchObject([
      {
        id: own.id,
        name: 'le cafe',
        runtimeMin: 90,
        year: 1998,
        director: 'H. Vaucrésy',
        genres: ['drama'],
        rating: 4,
        status: 'watched',
        isStarter: false,
      },
    ]);
    expect(summary).toMatchObject({
      titlesAdded: 0,
      titlesAlreadyThere: 1,
      titlesFilledIn: 1,
    });
  });

  test.each([
    ['another year', { year: 1962 }, 1],
    ['a series', { kind: 'series' }, 1],
    ['an anime of many episodes', { kind: 'anime', episodesTotal: 26 }, 1],
    ['an anime film', { kind: 'anime', runtimeMin: 124 }, 0],
    ['a documentary', { kind: 'documentary' }, 0],
    ['a short', { kind: 'short' }, 0],
  ])('as %s is or is not the film of that name', async (_, facts, added) => {
    const { summary } = await importAll(
      [diary('Marrowgate,2021,2024-01-01')],
      having(aTitle({ name: 'Marrowgate', ...facts })),
    );
    expect(summary.titlesAdded).toBe(added);
  });

  test('stands for only one of two namesakes: the one watched on its day', async () => {
    const own = aTitle({ name: 'Marrowgate', status: 'watched' });
    const into = aLibrary({
      titles: [own],
      entries: [anEntry(own, { date: '2024-02-02' })],
    });
    expect(
      outline(
        await importAll(
          [diary('Marrowgate,1962,2024-01-01', 'Marrowgate,2021,2024-02-02')],
          into,
        ),
      ),
    ).toEqual([
      'Marrowgate (2021) watched | 2024-02-02 4★ 60min',
      'Marrowgate (1962) watched | 2024-01-01',
    ]);
  });

  test('is not guessed from among a film and its remake', async () => {
    const into = having(
      ...[1962, 2021].map(year => aTitle({ name: 'Marrowgate', year })),
    );
    const file = netflix(['Marrowgate', '1/20/24']);
    expect(outline(await importAll([file, file], into))).toEqual([
      'Marrowgate (1962) queued',
      'Marrowgate (2021) queued',
      'Marrowgate one-off | 2024-01-20',
    ]);
  });

  test('stays apart from a work with its name and year but another id', async () => {
    const result = await importAll([
      imdb('1,tt1,Swan,2021,Movie,8'),
      imdb('1,tt2,Swan,2021,Movie,4'),
    ]);
    expect(outline(result)).toEqual([
      'Swan (2021) watched 4★',
      'Swan (2021) watched 2★',
    ]);
  });

  test.each(READABLE_SAMPLES)(
    'is recognised by %s after any edit',
    async name => {
      const { library } = await importAll([sample(name)]);
      const edited = changeTitles(library, ({ id }) => ({
        name: `Renamed ${id}`,
        year: 1900,
        kind: 'short',
        status: 'queued',
        isOneOff: false,
        episodesWatched: 0,
      }));
      expect((await importAll([sample(name)], edited)).library).toEqual(edited);
    },
  );

  test('is recognised by another service after a rename', async () => {
    const { library } = await importAll([
      imdb('1,tt1,Winter Bees,2012,Movie,'),
    ]);
    const renamed = changeTitles(library, () => ({ name: 'Vinterbina' }));
    expect(
      outline(await importAll([diary('Winter Bees,2012,2024-01-01')], renamed)),
    ).toEqual(['Vinterbina (2012) watched | 2024-01-01']);
  });
});

describe('status and progress', () => {
  test('follow a later export, but not an older one', async () => {
    const files = [
      anime('Plan to Watch', 0),
      anime('Watching', 5),
      anime('Completed', 12),
      anime('Watching', 7),
    ];
    expect(outline(await importAll(files.slice(0, 2)))).toEqual([
      'Toudai anime watching 5/12',
    ]);
    expect(outline(await importAll(files))).toEqual([
      'Toudai anime watched 12/12',
    ]);
  });

  test('follow a show that has aired more since the last export', async () => {
    const trakt = (seen, aired_episodes) =>
      aFile(
        'history.json',
        JSON.stringify(
          Array.from({ length: seen }, (_, index) => ({
            watched_at: '1970-01-01T00:00:00.000Z',
            episode: { season: 1, number: index + 1 },
            show: { title: 'Clinic', aired_episodes, ids: { trakt: 1 } },
          })),
        ),
      );
    expect(outline(await importAll([trakt(2, 2)]))).toEqual([
      'Clinic series watched 2/2',
    ]);
    expect(outline(await importAll([trakt(2, 2), trakt(3, 6)]))).toEqual([
      'Clinic series watching 3/6',
    ]);
  });

  test.each(['watching', 'dropped'])(
    'stay as the viewer set them: %s',
    async status => {
      const own = aSeries({ name: 'Toudai', status, episodesWatched: 3 });
      expect(
        outline(await importAll([anime('Completed', 12)], having(own))),
      ).toEqual([`Toudai series ${status} 3/10`]);
    },
  );

  test('of a restarted series survive the same file', async () => {
    const { library } = await importAll([anime('Completed', 12)]);
    const restarted = restartTitle(
      library,
      library.titles[0].id,
      library.titles[0].createdAt,
    );
    expect(
      outline(await importAll([anime('Completed', 12)], restarted)),
    ).toEqual(['Toudai anime watching 0/12']);
  });

  test('of a queued series stay within its own total', async () => {
    expect(
      outline(
        await importAll(
          [anime('Completed', 12)],
          having(aSeries({ name: 'Toudai' })),
        ),
      ),
    ).toEqual(['Toudai series watched 10/10']);
  });

  test('keep following after Netflix started the series, within the viewer’s total', async () => {
    const files = [
      netflix(['Toudai: Season 1: Lamp', '1/20/24']),
      anime('Watching', 5),
      anime('Completed', 12),
    ];
    expect(
      outline(await importAll(files, having(aSeries({ name: 'Toudai' })))),
    ).toEqual(['Toudai series watched 10/10 | 2024-01-20 1ep']);
  });

  test('a rating alone does not finish a series that is under way', async () => {
    const files = [anime('Watching', 5), imdb('1,tt1,Toudai,,TV Series,8')];
    expect(outline(await importAll(files))).toEqual([
      'Toudai anime watching 5/12 4★',
    ]);
  });

  test('Netflix episodes start a queued series, and add no progress', async () => {
    const file = netflix(['The Salt Road: Season 1: Brine', '1/20/24']);
    expect(outline(await importAll([file], having(aSeries())))).toEqual([
      'The Salt Road series watching 0/10 | 2024-01-20 1ep',
    ]);
  });

  test('a film from Netflix and a watchlist is watched and in the queue, in either order', async () => {
    const files = [
      netflix(['Swan', '1/20/24']),
      imdb('1,tt1,Swan,2021,Movie,'),
    ];
    const expected = ['Swan (2021) watched | 2024-01-20'];
    expect(outline(await importAll(files))).toEqual(expected);
    expect(outline(await importAll(files.reverse()))).toEqual(expected);
  });

  test("the viewer's own one-off stays out of the queue", async () => {
    const own = aTitle({ name: 'Swan', isOneOff: true, status: 'watched' });
    expect(
      outline(await importAll([diary('Swan,,2024-01-01')], having(own))),
    ).toEqual(['Swan one-off | 2024-01-01']);
  });
});

describe('watches', () => {
  const twice = ['Swan,2021,2024-01-01,3', 'Swan,2021,2024-01-01,5'];

  test('twice on one day both survive, and a later export adds only the new one', async () => {
    const result = await importAll([
      diary(...twice),
      diary(...twice, 'Swan,2021,2024-03-03'),
    ]);
    expect(outline(result)).toEqual([
      'Swan (2021) watched | 2024-01-01 3★ | 2024-01-01 5★ | 2024-03-03',
    ]);
    expect(result.summary).toMatchObject({
      watchesAdded: 1,
      watchesAlreadyThere: 2,
    });
  });

  test('of two on one day, the one that is not logged is added', async () => {
    const own = aTitle({ name: 'Swan' });
    const into = aLibrary({
      titles: [own],
      entries: [anEntry(own, { date: '2024-01-01', stars: 5 })],
    });
    expect(outline(await importAll([diary(...twice)], into))).toEqual([
      'Swan (2021) watched | 2024-01-01 5★ 60min | 2024-01-01 3★',
    ]);
  });

  test('gain a review written later, but keep a note that they have', async () => {
    const files = ['', 'Lovely', 'Rewritten'].map(note =>
      diary(`Swan,2021,2024-01-01,3,${note}`),
    );
    const second = await importAll(files.slice(0, 2));
    expect(second.summary).toMatchObject({
      watchesAdded: 0,
      titlesFilledIn: 1,
    });
    const third = await importAll(files);
    expect(third.library.entries).toMatchObject([{ note: 'Lovely' }]);
    expect(skippedIn(third)).toEqual({
      'Notes where you already have your own': 1,
    });
  });

  test("take their title's genres, whichever file came first", async () => {
    const files = [
      diary('Swan,2021,2024-01-01'),
      imdb('1,tt1,Swan,2021,Movie,8,90,Sci-Fi'),
    ];
    expect((await importAll(files)).library.entries).toMatchObject([
      { genres: ['sci-fi'] },
    ]);
    expect((await importAll(files.reverse())).library.entries).toMatchObject([
      { genres: ['sci-fi'] },
    ]);
  });

  test('are not doubled when a longer Netflix history shows a film to be an episode', async () => {
    const rows = [
      ['Barons: Lids', '1/22/24'],
      ['Barons: Jars', '1/21/24'],
      ['Barons: Brine', '1/20/24'],
    ];
    const { library } = await importAll([netflix(rows[2]), netflix(...rows)]);
    expect(library.entries.map(entry => entry.date)).toEqual([
      '2024-01-20',
      '2024-01-21',
      '2024-01-22',
    ]);
  });
});

test('untouched rows keep their identity and place, and new entries follow in date order', async () => {
  const titles = [aTitle(), aTitle({ name: 'Swan' }), aSeries()];
  const entries = titles.map(title => anEntry(title));
  const into = aLibrary({ titles, entries });
  const before = JSON.stringify(into);
  const { library } = await importAll(
    [diary('New,,2024-05-05', 'Swan,,2024-03-03', 'New,,2024-01-01')],
    into,
  );

  expect(library.titles.map(title => titles.indexOf(title))).toEqual([
    0, -1, 2, -1,
  ]);
  expect(library.titles[1].id).toBe(titles[1].id);
  expect(library.entries.map(entry => entries.indexOf(entry))).toEqual([
    0, 1, 2, -1, -1, -1,
  ]);
  expect(library.entries.slice(3).map(entry => entry.date)).toEqual([
    '2024-01-01',
    '2024-03-03',
    '2024-05-05',
  ]);
  expect(JSON.stringify(into)).toBe(before);
});
