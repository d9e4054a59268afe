import fc from 'fast-check';
import { demoLibrary } from '../../dev/demo/demoLibrary';
import { createRepository } from '../../src/storage/repository';
import { aDraft, aLibrary, anEntry, aTitle, TODAY } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchWith, storageWith } from '../support/stored';

const title = aTitle();
const bytesOf = texts => texts.map(text => Buffer.byteLength(text));
const withNotes = (count, note) =>
  aLibrary({
    titles: [title],
    entries: Array.from({ length: count }, () => anEntry(title, { note })),
  });
// toEqual would take many seconds over this much.
const rowsText = ({ titles, entries }) => JSON.stringify([titles, entries]);
const isSame = (a, b) => rowsText(a) === rowsText(b);

test('a small library is one document per collection', async () => {
  const { values } = await storageWith(withNotes(100, ''));
  expect([...values.keys()].sort()).toEqual([
    'badges',
    'entries',
    'settings',
    'titles',
  ]);
});

test('the test store, like Android, cannot read back a value over 2 MB', async () => {
  await expect(
    createMemoryStorage({ big: '雨'.repeat(700_000) }).getMany(['big']),
  ).rejects.toThrow('too big');
});

test('1,000 full notes of Japanese and emoji come back whole', async () => {
  const library = withNotes(1000, '雨の夜🎬😭'.repeat(1000));
  expect(isSame((await launchWith(library)).library, library)).toBe(true);
}, 30_000);

test('50,000 entries come back whole, and a change to one writes under 600 KB at once', async () => {
  const library = demoLibrary({ entries: 50_000, today: TODAY });
  const app = await launchWith(library);
  expect(isSame(app.library, library)).toBe(true);

  await app.addEntry(aDraft(library.titles.at(-1)));
  await app.editEntry(
    library.entries[0].id,
    aDraft(library.titles.at(-900), { note: '雨'.repeat(5000) }),
  );
  await app.deleteEntry(library.entries[1].id);
  const written = app.storage.writes.map(write =>
    bytesOf(Object.values(write)).reduce((a, b) => a + b),
  );
  expect(written).toHaveLength(3);
  expect(Math.max(...written)).toBeLessThan(600_000);
}, 60_000);

test('whatever is added, grown, removed or reordered reads back, from pages that stay small', async () => {
  const edits = {
    add: (rows, size) => [
      ...rows,
      ...withNotes(size, 'é'.repeat(4000)).entries,
    ],
    grow: (rows, size) =>
      rows.map((row, index) =>
        index < size ? { ...row, note: '🎬'.repeat(5000) } : row,
      ),
    remove: (rows, size) =>
      rows.filter((_, index) => index < size / 3 || index > size),
    keep: (rows, size) => rows.slice(-size),
    reverse: rows => [...rows].reverse(),
  };
  const edit = fc.tuple(
    fc.constantFrom('add', ...Object.keys(edits)),
    fc.nat(40),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 4 }), async steps => {
      const storage = createMemoryStorage();
      const repository = createRepository(storage);
      let library = withNotes(0);
      for (const [name, size, failRemovals] of steps) {
        storage.failRemovals = failRemovals;
        library = { ...library, entries: edits[name](library.entries, size) };
        await repository.save(library);
        expect(isSame(await createRepository(storage).load(), library)).toBe(
          true,
        );
        expect(Math.max(...bytesOf([...storage.values.values()]))).toBeLessThan(
          129 * 1024,
        );
      }
    }),
    { seed: 6, numRuns: 40 },
  );
}, 30_000);
