import fc from 'fast-check';
import { gunzipSync, unzipSync } from 'fflate';
import { entriesCsv, titlesCsv } from '../../../src/transfer/csvExport';
import { mergeHistory } from '../../../src/transfer/import';
import { ViewerError } from '../../../src/utils/ViewerError';
import { aFile, aLibrary, context } from '../../support/builders';
import {
  ANSWERS,
  contentOf,
  expectSound,
  importAll,
  read,
  READABLE_SAMPLES,
  sample,
  sampleBytes,
} from './support';

const RUNS = { seed: 6, numRuns: Number(process.env.IMPORT_RUNS ?? 40) };

const isArchive = name => /\.(zip|gz)$/.test(name);
const fromZip = (name, path) => () => unzipSync(sampleBytes(name))[path];
const exported = toCsv => async () => {
  const files = [
    'mal-animelist.xml.gz',
    'imdb-watchlist.csv',
    'netflix-ViewingActivity.csv',
  ];
  return toCsv((await importAll(files.map(sample))).library);
};

const TEXTS = [
  ...READABLE_SAMPLES.filter(name => !isArchive(name)).map(name => [
    name,
    () => sampleBytes(name),
  ]),
  ['animelist.xml', () => gunzipSync(sampleBytes('mal-animelist.xml.gz'))],
  ['reviews.csv', fromZip('letterboxd-export.zip', 'reviews.csv')],
  ['history.json', fromZip('trakt-export.zip', 'watched-history-1.json')],
  ['shows.json', fromZip('trakt-export.zip', 'watched-shows.json')],
  ['entries.csv', exported(entriesCsv)],
  ['titles.csv', exported(titlesCsv)],
];

const ODD_VALUES = [
  '',
  '0',
  '-1',
  '0.1',
  '11',
  '1441',
  '100000',
  '1e400',
  'NaN',
  '9999-12-31',
  '0001-01-01',
  '2023-02-29',
  '99:59:59',
  '__proto__',
  'constructor',
  '\u0301',
  '\0',
  ': : :',
  '🎬'.repeat(200),
  'x'.repeat(201),
  'y'.repeat(100_001),
];

/** What a file holds, or undefined if it is refused with a message. Any other failure is thrown. */
async function historyIn(bytes, answers = ANSWERS) {
  try {
    const { history, question } = await read(aFile('file', bytes), { answers });
    return (
      history ??
      historyIn(bytes, { ...answers, [question.id]: question.options[0].value })
    );
  } catch (error) {
    if (!(error instanceof ViewerError)) {
      throw error;
    }
  }
}

const merged = (history, into = aLibrary()) =>
  history ? mergeHistory(into, history, context).library : into;

const placeIn = ({ length }) => fc.noBias(fc.nat(length - 1));

const cutOff = bytes => placeIn(bytes).map(end => bytes.subarray(0, end));

const withByteChanged = bytes =>
  fc
    .tuple(placeIn(bytes), fc.nat(255))
    .map(([place, byte]) => Buffer.from(bytes).fill(byte, place, place + 1));

function withOddValues(bytes) {
  const pieces = bytes.toString().split(/([,"<>\r\n]+|(?<="):)/);
  return fc
    .array(fc.tuple(placeIn(pieces), fc.constantFrom(...ODD_VALUES)), {
      minLength: 1,
      maxLength: 3,
    })
    .map(changes => {
      const changed = [...pieces];
      changes.forEach(
        ([place, value]) => (changed[place - (place % 2)] = value),
      );
      return changed.join('');
    });
}

describe.each(TEXTS)('%s', (_, load) => {
  let bytes;
  let whole;

  beforeAll(async () => {
    bytes = Buffer.from(await load());
    whole = merged(await historyIn(bytes));
  });

  test('cut off, is refused or gives no more than the whole', () =>
    fc.assert(
      fc.asyncProperty(cutOff(bytes), async damaged => {
        const library = merged(await historyIn(damaged));
        expectSound(library);
        expect(library.entries.length).toBeLessThanOrEqual(
          whole.entries.length,
        );
        library.titles.forEach(({ name }) =>
          expect(whole.titles.some(title => name.startsWith(title.name))).toBe(
            true,
          ),
        );
      }),
      RUNS,
    ));

  test('altered, is refused or gives rows that can be stored, and gives them once', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(withByteChanged(bytes), withOddValues(bytes)),
        async damaged => {
          const history = await historyIn(damaged);
          [aLibrary(), whole].forEach(into => {
            const library = merged(history, into);
            expectSound(library);
            expect(merged(history, library)).toEqual(library);
          });
        },
      ),
      RUNS,
    ));
});

test.each(READABLE_SAMPLES.filter(isArchive))(
  '%s, damaged, is refused or gives nothing false',
  async name => {
    const bytes = sampleBytes(name);
    const whole = merged(await historyIn(bytes));
    await fc.assert(
      fc.asyncProperty(
        cutOff(bytes),
        withByteChanged(bytes),
        async (cut, altered) => {
          expect(await historyIn(cut)).toBeUndefined();
          expect(contentOf(merged(await historyIn(altered), whole))).toEqual(
            contentOf(whole),
          );
        },
      ),
      RUNS,
    );
  },
);
