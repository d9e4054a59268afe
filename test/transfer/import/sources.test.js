import { gunzipSync, strToU8, unzipSync, zipSync } from 'fflate';
import { importFiles } from '../../../bench/importFiles';
import { aFile } from '../../support/builders';
import {
  animeList,
  csv,
  diary,
  expectSound,
  importAll,
  importFile,
  outline,
  read,
  refusalOf,
  sample,
  sampleBytes,
  skippedIn,
} from './support';

const zip = files =>
  aFile(
    'export.zip',
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([path, content]) => [
          path,
          new Uint8Array(Buffer.from(content)),
        ]),
      ),
    ),
  );

const outlineOf = async file => outline(await importAll([file]));

describe('Letterboxd', () => {
  const films = 'Date,Name,Year,Letterboxd URI\n2024-01-05,Swan,2021,u\n';

  test.each([
    ['watched.csv', 'watched'],
    ['Watchlist (1).csv', 'queued'],
  ])('tells %s by its name', async (name, status) => {
    expect(outline(await importFile(aFile(name, films)))).toEqual([
      `Swan (2021) ${status}`,
    ]);
  });

  test('asks about the same header under another name', async () => {
    const file = aFile('unwatched.csv', films);
    expect(
      (await read(file)).question.options.map(option => option.label),
    ).toEqual(['Watched', 'Watchlist']);
    expect(
      outline(await importFile(file, { answers: { status: 'watched' } })),
    ).toEqual(['Swan (2021) watched']);
  });

  test('reads an export that was zipped again on a Mac, and counts its lists', async () => {
    const files = Object.entries(
      unzipSync(sampleBytes('letterboxd-export.zip')),
    ).flatMap(([path, bytes]) => [
      [`my export/${path}`, bytes],
      [`__MACOSX/my export/._${path}`, [0, 5, 22, 255]],
    ]);
    const result = await importFile(
      zip({
        ...Object.fromEntries(files),
        'my export/lists/diary.csv': sampleBytes('letterboxd-list.csv'),
      }),
    );
    expect(outline(result)).toEqual(
      await outlineOf(sample('letterboxd-export.zip')),
    );
    expect(skippedIn(result)).toEqual({
      Tags: 1,
      'Lists, which can be imported one by one': 1,
    });
  });

  test('keeps angle brackets that are not HTML', async () => {
    const { library } = await importFile(
      diary('Swan,,2024-01-01,,<sigh> <b>I</b> <3 it: a<b and c>d'),
    );
    expect(library.entries[0].note).toBe('<sigh> I <3 it: a<b and c>d');
  });
});

describe('IMDb', () => {
  const ratings = (...rows) =>
    csv(
      'Const,Your Rating,Title,Title Type,Year,Genres',
      ...rows.map((row, id) => `tt${id},${row}`),
    );

  test('reads the oldest layout', async () => {
    const { library } = await importFile(
      csv(
        '"position","const","created","Title","Title type","You rated","IMDb Rating","Year","Genres"',
        '"1","tt1","Mon Mar 4 09:15:00 2013","Swan","Feature Film","7","9.1","1999","sci_fi, drama"',
      ),
    );
    expect(library.titles).toMatchObject([
      {
        kind: 'film',
        rating: 3.5,
        status: 'watched',
        genres: ['sci-fi', 'drama'],
      },
    ]);
  });

  test('reads Italian, keeps an unknown type and skips a game', async () => {
    const result = await importFile(
      ratings(
        '8,Faro,Mini serie TV,,"Poliziesco, Per famiglie"',
        '6,Faro: Uno,Episodio TV',
        '6,Calza,Corto',
        '6,Joutsen,Elokuva',
        '9,Quest,Video Game',
      ),
    );
    expect(outline(result)).toEqual([
      'Faro series watched 4★',
      'Calza short watched 3★',
      'Joutsen watched 3★',
    ]);
    expect(result.library.titles[0].genres).toEqual(['crime', 'family']);
    expect(skippedIn(result)).toEqual({
      'Games and podcasts': 1,
      'Ratings of single episodes': 1,
    });
  });

  test('folds episodes into a series that has no row', async () => {
    const names = [
      'Adrift: Pilot: Part 1',
      'Adrift: Pilot: Part 2',
      'Adrift: Raft',
      'Star Barge: Deep Lock: One',
      'Star Barge: Deep Lock: Two',
    ];
    expect(
      await outlineOf(
        ratings(...names.map(name => `9,${name},TV Episode,2004`)),
      ),
    ).toEqual([
      'Adrift series watching 3/?',
      'Star Barge: Deep Lock series watching 2/?',
    ]);
  });
});

describe('Netflix', () => {
  const history = title => csv('Title,Date', `"${title}","2024/01/20"`);

  test.each([
    'Staffel 1',
    'Temporada 2',
    '1. Sezon',
    'Kausi 1',
    'シーズン1',
    '第1シリーズ',
    'Część 2',
    '2. Kısım',
    'パート3',
    'Volume 1',
    'Miniserie',
    'Minissérie',
    'Mini Dizi',
    'リミテッドシリーズ',
  ])('ends the series name at "%s"', async season => {
    expect(
      await outlineOf(history(`Coast: North: ${season}: Tide: Out`)),
    ).toEqual(['Coast: North series one-off | 2024-01-20 1ep']);
  });

  test('takes a lone "Part 2" for a film', async () => {
    expect(await outlineOf(history('Ironmoth: Part 2\uFEFF'))).toEqual([
      'Ironmoth: Part 2 one-off | 2024-01-20',
    ]);
  });

  test('finds the activity in the archive of personal information', async () => {
    const archive = zip({
      'CONTENT_INTERACTION/Ratings.csv': 'Profile Name,Title Name\n',
      'CONTENT_INTERACTION/ViewingActivity.csv': sampleBytes(
        'netflix-ViewingActivity.csv',
      ),
    });
    expect(await outlineOf(archive)).toEqual(
      await outlineOf(sample('netflix-ViewingActivity.csv')),
    );
  });
});

describe('MyAnimeList', () => {
  test('reads the unpacked file', async () => {
    const xml = aFile(
      'list.txt',
      gunzipSync(sampleBytes('mal-animelist.xml.gz')),
    );
    expect(await outlineOf(xml)).toEqual(
      await outlineOf(sample('mal-animelist.xml.gz')),
    );
  });

  test('loses nothing between slices, and takes a part-known date as unknown', async () => {
    const items = Array.from({ length: 301 }, (_, id) => ({
      series_title: `00${id}`,
      my_status: 'Completed',
      my_finish_date: '2021-05-00',
      my_comments: '<![CDATA[</anime> &amp; on]]>',
    }));
    const { library } = await importFile(animeList(...items));
    expect(library.titles).toMatchObject(
      items.map(item => ({
        name: item.series_title,
        note: '</anime> &amp; on',
      })),
    );
    expect(library.entries).toEqual([]);
  });
});

describe('Trakt', () => {
  const show = { title: 'Clinic', ids: { trakt: 1, plex: { guid: 'x' } } };
  const play = {
    id: 5,
    watched_at: '2024-01-20T20:00:00.000Z',
    episode: { season: 1, number: 1 },
    show,
  };
  const backup = files =>
    zip(
      Object.fromEntries(
        Object.entries({ 'user.json': {}, ...files }).map(([path, json]) => [
          path,
          strToU8(JSON.stringify(json)),
        ]),
      ),
    );

  test('goes by shape, and counts a play once in however many files', async () => {
    const file = backup({
      'watched/history.json': [play],
      'history_episodes.json': [play],
      'watched_shows.json': [
        { plays: 1, last_watched_at: play.watched_at, show },
      ],
    });
    expect(await outlineOf(file)).toEqual([
      'Clinic series watching 1/? | 2024-01-20 1ep',
    ]);
  });

  test.each([
    ['hidden-dropped.json', 'dropped'],
    ['hidden-calendar.json', 'watching'],
  ])('a show in %s is %s', async (path, status) => {
    const file = backup({
      [path]: [{ hidden_at: play.watched_at, show }],
      'watched-history-10.json': [play],
    });
    expect((await importFile(file)).library.titles).toMatchObject([{ status }]);
  });

  test('a special is a watch, but no progress', async () => {
    const special = { ...play, episode: { season: 0, number: 1 } };
    expect(await outlineOf(backup({ 'history.json': [special] }))).toEqual([
      'Clinic series watching | 2024-01-20 1ep',
    ]);
  });
});

test.each([
  ['an empty file', aFile('a.csv', ''), /is empty/],
  ['a bare header', diary(), /no titles/],
  ['prose', aFile('a.txt', 'Dear diary,\nnothing.'), /not an export/],
  ['contacts', csv('Name,Email,Notes', 'Ann,a@example.com,'), /“Title” column/],
  [
    'a table without titles',
    csv('Id,Type', '1,Movie', '2,Movie'),
    /“Title” column/,
  ],
  [
    'a web page',
    aFile('a.csv', '<!doctype html><title>Sign in</title>'),
    /not an export/,
  ],
  [
    'a picture',
    aFile('a.png', [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13]),
    /not an export/,
  ],
  [
    'UTF-16',
    aFile('a.csv', Buffer.from('\uFEFFTitle\nSwan', 'utf16le')),
    /not UTF-8/,
  ],
  ['a backup', aFile('a.json', '{"titles":[]}'), /Restore a backup/],
  ['other JSON', aFile('a.json', '[{"a":1}]'), /not an export/],
  ['a workbook', zip({ 'xl/workbook.xml': '<a/>' }), /CSV UTF-8/],
  ['another ZIP file', zip({ 'a.jpg': 'a' }), /ZIP file is not an export/],
  [
    'a manga list',
    aFile('a.xml', '<myanimelist><manga><a>1</a></manga></myanimelist>'),
    /manga list/,
  ],
  [
    'an open quote',
    diary('Swan,,2024-01-01', '"Heron,,2024-01-02'),
    /Row 3 has a quotation mark/,
  ],
  [
    'a comma outside quotes',
    csv('Title,Year', 'Sock, Interrupted,2022'),
    /Row 2 has more cells/,
  ],
  [
    'an export that stops mid-row',
    aFile('a.csv', sampleBytes('letterboxd-diary.csv').subarray(0, -2)),
    /Row 7.*cut off/,
  ],
])('%s gets a message that names the cause', async (_, file, message) => {
  expect(await refusalOf(file)).toMatch(message);
});

test.each(importFiles(300, 1))(
  'the benchmark’s $source file imports without a question',
  async ({ name, bytes }) => {
    const { library } = await importFile(aFile(name, bytes));
    expect(
      Math.max(library.titles.length, library.entries.length),
    ).toBeGreaterThan(250);
    expectSound(library);
  },
);
