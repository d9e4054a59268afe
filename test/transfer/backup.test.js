import fc from 'fast-check';
import { demoLibrary } from '../../dev/demo/demoLibrary';
import { needsBackupReminder } from '../../src/domain/backupStatus';
import { readBackup, writeBackup } from '../../src/transfer/backup';
import {
  aDraft,
  aFile,
  aLibrary,
  anEntry,
  aTitle,
  context,
  NOW,
  TODAY,
} from '../support/builders';
import { launchWith } from '../support/stored';

const title = aTitle({ name: 'Amélie' });
const small = aLibrary({
  titles: [title],
  entries: [anEntry(title, { note: '雨の夜 🎬'.repeat(30) })],
});
const text = writeBackup(small, NOW);
const read = content => readBackup(aFile('backup.json', content));

function altered(change) {
  const backup = JSON.parse(text);
  change(backup, backup.library);
  return JSON.stringify(backup);
}

test('a restore gives exactly the library that was saved, in one write', async () => {
  const save = jest.fn(async () => true);
  const old = await launchWith(demoLibrary({ entries: 900, today: TODAY }), {
    files: { save },
  });
  await old.saveBackup();
  const fresh = await launchWith(small);
  await fresh.restore(await read(save.mock.calls[0][0].text));
  expect(fresh.library).toEqual(old.library);
  expect(fresh.library.settings.lastBackupAt).toBe(NOW);
  expect(fresh.storage.writes).toHaveLength(1);
});

test('a restore is not undone over a later change', async () => {
  const app = await launchWith(aLibrary());
  const undo = await app.restore(await read(text));
  await app.addEntry(aDraft(title));
  await expect(undo()).rejects.toThrow('can no longer be undone');
  expect(app.library.entries).toHaveLength(2);
});

test('a backup that an editor has indented and given a byte-order mark still opens', async () => {
  expect(
    await read(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`),
  ).toEqual(await read(text));
});

test.each([
  ['', 'is empty'],
  ['Title,Date\nAmélie,2024-01-01', 'not a Reelember backup'],
  ['{"version":9,"entries":[]}', 'not a Reelember backup'],
  ['null', 'not a Reelember backup'],
  [[0x50, 0x4b, 0xff, 0xfe], 'not a Reelember backup'],
  [altered(backup => (backup.version = 2)), 'newer version'],
  [
    altered((_, { entries }) => (entries[0].date = '2027-02-30')),
    'library.entries.0.date',
  ],
  [altered((_, { entries }) => entries.push(entries[0])), 'same row twice'],
  [altered((_, { titles }) => titles.pop()), 'lost its title'],
])('file %# is refused with its cause', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a backup cut at any byte is called cut off', async () => {
  const bytes = Buffer.from(text);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 20, max: bytes.length - 1 }), length =>
      expect(read(bytes.subarray(0, length))).rejects.toThrow('cut off'),
    ),
    { seed: 7 },
  );
});

test('a file over 100 MB is refused unread', async () => {
  const file = { name: 'huge.json', size: 100_000_001, read: jest.fn() };
  await expect(readBackup(file)).rejects.toThrow('larger than 100 MB');
  expect(file.read).not.toHaveBeenCalled();
});

test('a backup that could not be restored is never written', () => {
  const note = '雨'.repeat(100_000);
  expect(() =>
    writeBackup(
      {
        ...small,
        entries: Array.from({ length: 340 }, () => anEntry(title, { note })),
      },
      NOW,
    ),
  ).toThrow('100 MB');
  expect(() => writeBackup({ ...small, titles: [] }, NOW)).toThrow(
    'lost its title',
  );
});

test('a cancelled dialog is no error, and no backup', async () => {
  const app = await launchWith(small, { files: { save: async () => false } });
  expect(await app.saveBackup()).toBe(false);
  expect(app.library.settings.lastBackupAt).toBeUndefined();
});

test('a dismissed reminder returns only 25 entries after the next backup', async () => {
  let seconds = 0;
  const ruleContext = () => ({
    ...context,
    now: new Date(Date.parse(NOW) + 1000 * seconds++).toISOString(),
  });
  const app = await launchWith(small, {
    files: { save: async () => true },
    ruleContext,
  });
  async function remindsAfter(count) {
    await Promise.all(
      Array.from({ length: count }, () => app.addEntry(aDraft(title))),
    );
    return needsBackupReminder(app.library);
  }
  await app.dismissBackupReminder();
  expect(await remindsAfter(60)).toBe(false);
  await app.saveBackup();
  expect([await remindsAfter(24), await remindsAfter(1)]).toEqual([
    false,
    true,
  ]);
});
