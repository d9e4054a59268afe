import {
  ANSWERS,
  expectSound,
  importAll,
  importFile,
  outline,
  read,
  READABLE_SAMPLES,
  refusalOf,
  sample,
  skippedIn,
} from './support';

const RESULTS = {
  'letterboxd-export.zip': [
    'The Tin Orchard (2019) watched 5★ | 2023-11-18 4.5★ | 2024-05-18 5★',
    'Salt, Rope & Thunder (1987) watched | 2023-12-31',
    'Marrowgate (2021) watched 0.5★ | 2024-02-29 0.5★',
    "L'Été des horloges (1974) watched | 2024-02-29",
    'Nine Wet Lanterns (2023) watched 4★ | 2024-04-20 4★',
    'Marrowgate (1962) watched 3.5★',
    'Pigeon Arithmetic (2011) watched 2★',
    'A Ferry for Odile (2004) watched',
    'Gullwater Junction (2024) queued',
    'Untitled Beekeeper Project queued',
  ],
  'letterboxd-diary.csv': [
    'Copper Weather (2015) watched | 2024-06-30 3.5★ | 2024-09-09 4★',
    'Goodnight, Mr. Quillfeather (1958) watched | 2024-07-01',
    'The "Lucky" Dredger (2002) watched | 2024-07-01 2★',
    '3117 (2020) watched | 2024-07-14 5★',
    'Moth Parliament watched | 2024-08-03',
  ],
  'letterboxd-list.csv': [
    'The Umbrella Census (1966) queued',
    'Drizzle, Then Geese (2009) queued',
    'Kettle Island Radio (2018) queued',
    'Señora Almendro se va (1993) queued',
    'Untitled Canal Musical queued',
  ],
  'imdb-ratings.csv': [
    'The Glass Tollbooth Affair (2017) watched 4.5★',
    'Winter Bees (2012) watched 3.5★',
    'Harbour Watch: Night Desk (2019) series watched 4★',
    'The Sixth Aqueduct (2021) series watched 3★',
    'Sock, Interrupted (2022) short watched 0.5★',
    'Counting Eels (2016) documentary watched 2.5★',
  ],
  'imdb-ratings-older.csv': [
    'Le Café des marées (1998) watched 4★',
    'Über den Rübenfluss (2006) watched 3.5★',
    'The Ropemaker’s Niece – A Fable (1984) watched 4.5★',
    'Año de cigüeñas (2014) series watched 5★',
    'Dial M for Marmalade Street (2009) series watched 1.5★',
    'Snail Post Nocturne (2018) short watched 3★',
  ],
  'imdb-watchlist.csv': [
    'Two Left Oars (2011) watched 3.5★',
    'The Quiet Funicular (2020) queued',
    'Lichen County (2022) series queued',
    'Where the Peat Goes (2018) documentary queued',
    'Untitled Glacier Heist queued',
    'Button Moonrise (2023) short queued',
  ],
  'mal-animelist.xml.gz': [
    'Kasa no Nai Toudai anime watched 12/12 4.5★ | 2024-03-23',
    'Kasa no Nai Toudai 2nd Season anime queued 0/12',
    'Yuubin Kitsune: Saigo no Kitte anime watched 1/1 | 2024-05-04',
    'Tetsubin☆Rhapsody anime watched 24/24 3.5★',
    'Mikan & Magnet anime watched 3/3 3★',
    'Hoshikuzu Sentakuya anime watching 37/? 4★',
    'Nemuri Densha Kitan anime watching 5/13',
    'Daikon Kishidan anime dropped 3/26 1.5★',
  ],
  'netflix-history-month-first.csv': [
    'Bellwether Motel series one-off | 2024-02-17 1ep | 2024-03-02 3ep',
    'Ironmoth: The Last Thimble one-off | 2024-03-02',
    'Coast Patrol: Skerry Point series one-off | 2024-02-09 1ep',
    'The Pickle Barons series one-off | 2024-01-05 1ep | 2024-01-06 2ep',
    'The Ninth Allotment series one-off | 2023-12-31 1ep',
    'Paper Walrus one-off | 2023-11-04 | 2023-12-31',
  ],
  'netflix-history-day-first-french.csv': [
    'Les Écluses de Varnac series one-off | 2024-04-28 1ep | 2024-05-03 2ep',
    'Brigade Myrtille : Unité de nuit series one-off | 2024-04-14 1ep',
    'Le Dernier Santonnier series one-off | 2024-04-02 2ep',
    'Quai des Bulots series one-off | 2024-03-09 1ep',
    'Un hiver à Plougrenn one-off | 2024-02-01',
  ],
  'netflix-history-settled-by-order.csv': [
    'De Dijkgravin series one-off | 2024-05-11 2ep | 2024-06-02 1ep',
    'Haring voor twaalf one-off | 2024-05-03',
    'Oom Wubbo vliegt one-off | 2024-04-09',
  ],
  'trakt-export.zip': [
    'The Cartwright Eclipse (2018) watched 4.5★ | 2023-07-02 | 2024-09-21',
    'Fathom Street Clinic (2021) series watching 3/8 4★ | 2024-09-14 2ep | 2024-09-15 1ep',
    'Onion Dome Blues (1996) watched | 2024-03-10',
    'Vinegar Moon Hotel (2007) watched | 2022-12-26',
    'Seven Borrowed Ladders (1979) watched 3★',
    'Halfway to Pumice (2013) watched 2.5★',
    'Untitled Tram Western queued',
  ],
};

const titleNamed = ({ library }, name) =>
  library.titles.find(title => title.name === name);

const notesIn = ({ library }) =>
  library.entries.map(entry => entry.note).filter(Boolean);

afterEach(() => setTimeZone('UTC'));

test.each(Object.entries(RESULTS))(
  '%s gives its titles and watches',
  async (name, lines) => {
    expect(outline(await importFile(sample(name))).sort()).toEqual(
      [...lines].sort(),
    );
  },
);

test.each(READABLE_SAMPLES)(
  '%s gives sound rows, and nothing the second time',
  async name => {
    const { library } = await importAll([sample(name)]);
    expectSound(library);
    expect(
      library.entries.filter(entry => entry.mood || 'episodesAdded' in entry),
    ).toEqual([]);

    const again = await importAll([sample(name)], library);
    expect(again.library.titles).toBe(library.titles);
    expect(again.library.entries).toBe(library.entries);
    expect(again.summary).toMatchObject({
      titlesAdded: 0,
      watchesAdded: 0,
      titlesFilledIn: 0,
      titlesAlreadyThere: library.titles.length,
      watchesAlreadyThere: library.entries.length,
    });
  },
);

test('Letterboxd reviews arrive whole, as plain text', async () => {
  const result = await importFile(sample('letterboxd-export.zip'));
  const [short, long, ...others] = notesIn(result);
  expect(short).toBe(
    'Slow, then very fast.\n\n"Mind the pears."\n\nRust & blossom, as my notes say.',
  );
  expect(long).toHaveLength(5524);
  expect(others).toEqual([]);
  expect(titleNamed(result, 'Pigeon Arithmetic').note).toBe(
    'Seen years ago on a coach. Too many pigeons.',
  );
});

test('IMDb gives directors, genres, runtimes and list notes', async () => {
  const result = await importAll(
    ['imdb-ratings.csv', 'imdb-ratings-older.csv', 'imdb-watchlist.csv'].map(
      sample,
    ),
  );
  Object.entries({
    'The Glass Tollbooth Affair': {
      runtimeMin: 118,
      genres: ['crime', 'drama'],
    },
    'Harbour Watch: Night Desk': { episodeMin: 44, runtimeMin: undefined },
    'The Sixth Aqueduct': { episodeMin: undefined, runtimeMin: undefined },
    'Counting Eels': { runtimeMin: undefined },
    'Le Café des marées': { director: 'Hélène Vaucrésy' },
    'The Quiet Funicular': { note: 'Tip from the book club, see it big' },
  }).forEach(([name, facts]) =>
    expect(titleNamed(result, name)).toMatchObject(facts),
  );
});

test('a file in Windows-1252 is refused, not garbled', async () => {
  expect(await refusalOf(sample('imdb-ratings-2019-windows1252.csv'))).toMatch(
    /not UTF-8.*CSV UTF-8/,
  );
});

test('a MyAnimeList comment becomes the note of its watch', async () => {
  expect(notesIn(await importFile(sample('mal-animelist.xml.gz')))).toEqual([
    'Lamp & rain <3',
  ]);
});

test('the summary names the source, the first titles and what was skipped', async () => {
  const { summary } = await importFile(
    sample('netflix-history-month-first.csv'),
  );
  expect(summary).toEqual({
    source: 'Netflix',
    titlesAdded: 6,
    watchesAdded: 9,
    titlesAlreadyThere: 0,
    titlesFilledIn: 0,
    watchesAlreadyThere: 0,
    skipped: [{ reason: 'Rows without a title', count: 1 }],
    examples: [
      'Bellwether Motel',
      'Ironmoth: The Last Thimble',
      'Coast Patrol: Skerry Point',
      'The Pickle Barons',
      'The Ninth Allotment',
    ],
  });
});

describe('a Netflix history that reads both ways', () => {
  const file = sample('netflix-history-unsettled.csv');

  test('asks, with one of its own dates', async () => {
    const { question } = await read(file);
    expect(question.detail).toContain('12/11/24');
    expect(question.options.map(option => option.label)).toEqual([
      'Day first: 12 Nov 2024',
      'Month first: 11 Dec 2024',
    ]);
  });

  test.each([
    ['month-first', '2024-12-11', '2024-11-10', '2023-11-12', '2023-10-11'],
    ['day-first', '2024-11-12', '2024-10-11', '2023-12-11', '2023-11-10'],
  ])('follows the answer %s', async (dateOrder, ...dates) => {
    expect(outline(await importFile(file, { answers: { dateOrder } }))).toEqual(
      [
        `Thistle & Vane series one-off | ${dates[0]} 2ep`,
        `The Accordion Tax one-off | ${dates[1]}`,
        `Low Tide Bingo one-off | ${dates[2]}`,
        `Mrs. Pellow's Comet one-off | ${dates[3]}`,
      ],
    );
  });
});

describe('Netflix viewing activity', () => {
  const file = sample('netflix-ViewingActivity.csv');

  test.each([{}, { profile: 'Nobody' }])(
    'asks for the profile given %j',
    async answers => {
      const { question } = await read(file, { answers });
      expect(question.options.map(option => option.label)).toEqual([
        'Wren',
        'Otto & Bea',
      ]);
    },
  );

  test('adds up split plays, and skips trailers and short ones', async () => {
    const result = await importFile(file, { answers: ANSWERS });
    expect(outline(result)).toEqual([
      'Signal Box Nine series one-off | 2024-06-15 2ep 87min',
      'Heron Heist: The Second Nest one-off | 2024-06-10 98min',
      'A Very Small Regatta one-off | 2024-06-08 7min',
    ]);
    expect(skippedIn(result)).toEqual({
      'Plays on other profiles': 4,
      'Trailers and previews': 3,
      'Plays under 5 minutes': 2,
    });
  });

  test('reads the other profile', async () => {
    expect(
      outline(await importFile(file, { answers: { profile: 'Otto & Bea' } })),
    ).toEqual([
      'Captain Puddleboot series one-off | 2024-06-15 2ep 22min',
      'Custard Frontier one-off | 2024-06-01 80min',
    ]);
  });
});

test.each([
  [
    'America/New_York',
    'netflix-ViewingActivity.csv',
    'Wren',
    'Heron Heist: The Second Nest one-off | 2024-06-09 98min',
  ],
  [
    'Europe/Berlin',
    'netflix-ViewingActivity.csv',
    'Otto & Bea',
    'Custard Frontier one-off | 2024-06-02 80min',
  ],
  [
    'Europe/Berlin',
    'trakt-export.zip',
    '',
    'The Cartwright Eclipse (2018) watched 4.5★ | 2023-07-02 | 2024-09-22',
  ],
  [
    'Pacific/Honolulu',
    'trakt-export.zip',
    '',
    'Onion Dome Blues (1996) watched | 2024-03-10',
  ],
  [
    'Pacific/Honolulu',
    'letterboxd-diary.csv',
    '',
    'Moth Parliament watched | 2024-08-03',
  ],
  [
    'Pacific/Auckland',
    'letterboxd-diary.csv',
    '',
    'Moth Parliament watched | 2024-08-03',
  ],
])(
  'in %s, only the true instants of %s move',
  async (zone, name, profile, line) => {
    setTimeZone(zone);
    expect(
      outline(await importFile(sample(name), { answers: { profile } })),
    ).toContain(line);
  },
);
