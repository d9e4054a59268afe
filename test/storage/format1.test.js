// The fixtures are what format 1 wrote. They never change: every later version has to open them.
import { readBackup } from '../../src/transfer/backup';
import backup from '../fixtures/format-1/backup.json';
import documents from '../fixtures/format-1/documents.json';
import { aDraft, aFile } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launch } from '../support/stored';

const storedInFormat1 = () =>
  createMemoryStorage(
    Object.fromEntries(
      Object.entries(documents).map(([key, content]) => [
        key,
        JSON.stringify(content),
      ]),
    ),
  );

function expectWhole(library) {
  expect([
    library.titles.length,
    library.entries.length,
    library.badges.length,
  ]).toEqual([11, 9, 2]);
  expect(library).toMatchObject(backup.library);
}

test('stored documents of format 1 open whole, and can be changed', async () => {
  const app = await launch(storedInFormat1());
  expectWhole(app.library);
  await app.addEntry(aDraft(app.library.titles[0]));
  expect((await launch(app.storage)).library).toEqual(app.library);
});

test('a backup of format 1 opens whole', async () => {
  expectWhole(
    (await readBackup(aFile('backup.json', JSON.stringify(backup)))).library,
  );
});
