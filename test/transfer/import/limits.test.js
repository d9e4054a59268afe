import zlib from 'node:zlib';
import { zipSync } from 'fflate';
import { importFiles } from '../../../bench/importFiles';
import { aFile } from '../../support/builders';
import { csv, importFile, read, refusalOf, sampleBytes } from './support';

const DIRECTORY_RECORD = Buffer.from('PK\x01\x02');
const UNPACKED_SIZE_AT = 24;

/** A ZIP file whose last entry claims to unpack to `size` bytes. */
function zipClaiming(size, files) {
  const zip = Buffer.from(zipSync(files));
  zip.writeUInt32LE(size, zip.lastIndexOf(DIRECTORY_RECORD) + UNPACKED_SIZE_AT);
  return aFile('export.zip', zip);
}

const stored = length => [new Uint8Array(length), { level: 0 }];

test('a file over 100 MB is refused unread', async () => {
  const file = { name: 'a.csv', size: 100_000_001, read: jest.fn() };
  expect(await refusalOf(file)).toMatch(/100 MB/);
  expect(file.read).not.toHaveBeenCalled();
});

test('text over 30 MB is refused before it is decoded', async () => {
  expect(
    await refusalOf(aFile('a.csv', Buffer.alloc(30_000_001, 0xff))),
  ).toMatch(/30 MB/);
});

test('a ZIP file is refused by the sizes that it lists, added up', async () => {
  const file = zipClaiming(29_999_995, {
    'watched.csv': stored(10),
    'diary.csv': stored(10),
  });
  expect(await refusalOf(file)).toMatch(/30 MB/);
});

test('the parts of a ZIP file that are not read do not count', async () => {
  const file = zipClaiming(2 ** 31, {
    'diary.csv': new Uint8Array(sampleBytes('letterboxd-diary.csv')),
    'comments.csv': stored(10),
  });
  expect((await importFile(file)).summary.watchesAdded).toBe(6);
});

test.each([10, 5000])(
  'a ZIP bomb that claims %d bytes is refused',
  async size => {
    expect(
      await refusalOf(
        zipClaiming(size, { 'diary.csv': new Uint8Array(1_000_000) }),
      ),
    ).toMatch(/damaged/);
  },
);

test('a gzip bomb is given up on near its start', async () => {
  const member = zlib.gzipSync(Buffer.alloc(20_000_000));
  const bomb = aFile('a.gz', Buffer.concat(Array(200).fill(member)));
  const onProgress = jest.fn();
  await expect(read(bomb, { onProgress })).rejects.toThrow(/30 MB/);
  expect(onProgress.mock.calls.length).toBeLessThan(6);
});

test('100,000 rows are read, not counting empty ones', async () => {
  const { summary } = await importFile(
    csv('Title,Seen on', 'Swan,2024-01-01\n,\n'.repeat(100_000)),
  );
  expect(summary.watchesAdded).toBe(100_000);
}, 20_000);

test.each(
  [
    ['CSV', `Title\n${'Swan\n'.repeat(100_001)}`],
    ['XML', `<myanimelist>${'<anime></anime>'.repeat(100_001)}</myanimelist>`],
    ['JSON', `[${'{},'.repeat(100_000)}{}]`],
  ].map(([format, text]) => ({ format, text })),
)('one more row of $format is refused', async ({ text }) => {
  expect(await refusalOf(aFile('a', text))).toMatch(/100,000 rows/);
});

test('a row without end is refused', async () => {
  expect(await refusalOf(csv('Title,Year', ','.repeat(2_000_000)))).toMatch(
    /Row 2 is too long/,
  );
});

test('quoted notes survive the seams of a long file', async () => {
  const note = `${'"Quoted", and\r\n'.repeat(40)}done`;
  const row = `Swan,2024-01-01,"${note.replace(/"/g, '""')}"\r\n`;
  const { library } = await importFile(
    aFile('a.csv', `Title,Date,Note\r\n${row.repeat(2000)}`),
  );
  expect(library.entries.filter(entry => entry.note === note)).toHaveLength(
    2000,
  );
});

describe.each(importFiles(1200, 1))('reading $source', ({ name, bytes }) => {
  test('reports rising progress, and passes a cancellation on untouched', async () => {
    const fractions = [];
    await read(aFile(name, bytes), {
      onProgress: async fraction => fractions.push(fraction),
    });
    expect(fractions.length).toBeGreaterThan(2);
    expect([0, ...fractions, 1]).toEqual(
      [0, ...fractions, 1].sort((a, b) => a - b),
    );

    for (const stopAt of [1, fractions.length]) {
      const cancelled = new Error('Cancelled');
      let calls = 0;
      const onProgress = () =>
        ++calls === stopAt ? Promise.reject(cancelled) : Promise.resolve();
      await expect(read(aFile(name, bytes), { onProgress })).rejects.toBe(
        cancelled,
      );
      expect(calls).toBe(stopAt);
    }
  });
});

test('a note too long to store is never cut: its file is refused', async () => {
  expect(
    await refusalOf(csv('Title,Note', `Swan,${'a'.repeat(100_001)}`)),
  ).toMatch(/more than 100,000 characters/);
});
