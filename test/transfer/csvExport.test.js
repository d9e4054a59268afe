import fc from 'fast-check';
import Papa from 'papaparse';
import { GENRE_IDS } from '../../src/constants/genres';
import { KIND_IDS } from '../../src/constants/kinds';
import { STATUS_IDS } from '../../src/constants/statuses';
import { entriesCsv, titlesCsv } from '../../src/transfer/csvExport';
import { tidySpaces } from '../../src/utils/text';
import { aFile, aLibrary, anEntry, aSeries, aTitle } from '../support/builders';
import { contentOf, expectSound, importAll } from './import/support';

const rowsIn = text =>
  Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
    newline: '\r\n',
    delimiter: ',',
  }).data;

const filesOf = library =>
  [entriesCsv, titlesCsv].map(toCsv => aFile('export.csv', toCsv(library)));

test('both files have a byte-order mark, CRLF and readable headers', () => {
  const title = aSeries({
    id: 't',
    name: 'Été',
    year: 2019,
    genres: ['sci-fi', 'drama'],
    status: 'watching',
    episodesWatched: 2,
  });
  const entries = [
    anEntry(title, { episodes: 2, genres: ['drama'], note: 'a;b' }),
    anEntry(title, {
      date: '2020-01-01',
      stars: 3.5,
      mood: undefined,
      minutes: undefined,
    }),
  ];
  const library = aLibrary({ titles: [title], entries });
  expect(entriesCsv(library).split('\r\n')).toEqual([
    '\uFEFFDate,Title,Year,Kind,Stars,Mood,Minutes,Episodes,Genres,Note,Status,Title ID',
    '2020-01-01,Été,2019,Series,3.5,,,,,,Watching,t',
    '2027-01-07,Été,2019,Series,4,Moved,60,2,Drama,"a;b",Watching,t',
    '',
  ]);
  expect(titlesCsv(library).split('\r\n')).toEqual([
    '\uFEFFTitle,Year,Kind,Status,Director,Genres,Runtime in minutes,Episodes watched,Total episodes,Minutes per episode,Rating,Recommended by,Note,Title ID',
    'Été,2019,Series,Watching,,"Sci-fi, Drama",,2,10,45,,,,t',
    '',
  ]);
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '=A1\nsecond line',
  ' =1',
  '\t=1',
  '＝1',
  '007',
  '9/11',
])('%j stays text in a spreadsheet', text => {
  const title = aTitle({
    name: text,
    director: text,
    recommendedBy: text,
    note: text,
  });
  const library = aLibrary({
    titles: [title],
    entries: [anEntry(title, { note: text })],
  });
  const safe = `'${text}`;
  expect(rowsIn(entriesCsv(library))).toMatchObject([
    { Title: safe, Note: safe },
  ]);
  expect(rowsIn(titlesCsv(library))).toMatchObject([
    { Title: safe, Director: safe, 'Recommended by': safe, Note: safe },
  ]);
});

describe('importing the export', () => {
  const RUNS = { seed: 4, numRuns: Number(process.env.IMPORT_RUNS ?? 60) };
  const maybe = arbitrary => fc.option(arbitrary, { nil: undefined });
  const count = fc.integer({ min: 3, max: 1440 });
  const stars = maybe(fc.constantFrom(0.5, 3, 5));
  const text = fc.string({
    unit: fc.constantFrom(...'a0é映🎬\'"=+-@,;<&\t\r\n '),
    minLength: 1,
    maxLength: 6,
  });
  const name = text.map(tidySpaces).filter(Boolean);

  const entry = fc
    .record({
      date: fc.constantFrom('2024-01-01', '2024-02-29'),
      stars,
      mood: maybe(fc.integer({ min: 1, max: 8 })),
      minutes: maybe(count),
      episodes: maybe(count),
      genres: fc.subarray([...GENRE_IDS], { maxLength: 2 }),
      note: fc.oneof(fc.constant(''), text),
    })
    .filter(({ mood, genres }) => mood !== undefined || genres.length > 0);

  const title = fc.record({
    name: fc.oneof(fc.constant('Namesake'), name),
    kind: fc.constantFrom(...KIND_IDS),
    status: fc.constantFrom(...STATUS_IDS),
    isOneOff: fc.boolean(),
    year: maybe(fc.constantFrom(1962, 2021)),
    director: maybe(name),
    recommendedBy: maybe(name),
    genres: fc.subarray([...GENRE_IDS]),
    runtimeMin: maybe(count),
    episodesTotal: maybe(count),
    episodesWatched: fc.nat(3),
    episodeMin: maybe(count),
    rating: stars,
    note: maybe(text),
    watches: fc.array(entry, { maxLength: 3 }),
  });

  const libraries = fc
    .array(title, { maxLength: 5 })
    .map(drafts => {
      const entries = [];
      const titles = drafts.map(({ watches, ...facts }) => {
        const isOneOff = facts.isOneOff && watches.length > 0;
        const made = aTitle({
          ...facts,
          isOneOff,
          status: isOneOff ? 'watched' : facts.status,
        });
        entries.push(...watches.map(watch => anEntry(made, watch)));
        return made;
      });
      return aLibrary({ titles, entries });
    })
    .filter(library => library.entries.length > 0);

  test('into an empty app gives the same library, in either order', () =>
    fc.assert(
      fc.asyncProperty(libraries, async original => {
        for (const files of [filesOf(original), filesOf(original).reverse()]) {
          const halfWay = (await importAll([files[0]])).library;
          expectSound(halfWay);
          const { library, summary } = await importAll([files[1]], halfWay);
          expect(contentOf(library)).toEqual(contentOf(original));
          expect(summary).toMatchObject({
            source: 'Reelember CSV',
            skipped: [],
          });
        }
      }),
      RUNS,
    ));

  test('into the library that it came from changes nothing', () =>
    fc.assert(
      fc.asyncProperty(libraries, async original => {
        const { library } = await importAll(filesOf(original), original);
        expect(library.titles).toBe(original.titles);
        expect(library.entries).toBe(original.entries);
      }),
      RUNS,
    ));
});
