import { demoLibrary } from '../../dev/demo/demoLibrary';
import { EMPTY_LIBRARY } from '../../src/domain/library';
import { TODAY } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launch, storedTexts } from '../support/stored';

let texts;
beforeAll(async () => {
  texts = await storedTexts(demoLibrary({ entries: 700, today: TODAY }));
});

const stateOf = app => app.store.state.getState();

async function expectRefused(storage) {
  const before = new Map(storage.values);
  const app = await launch(storage);
  expect(stateOf(app).status).toBe('failed');
  await expect(app.start('starters')).rejects.toThrow();
  expect(storage.values).toEqual(before);
  return app;
}

test.each([
  ['is missing', () => undefined],
  ['is empty', () => ''],
  ['is cut short', text => text.slice(0, -2)],
  ...['null', '7', '[]', '{}', '{"version":1}'].map(json => [
    `holds ${json}`,
    () => json,
  ]),
  [
    'holds another key’s document',
    text =>
      text === texts['entries:1'] ? texts['entries:2'] : texts['entries:1'],
  ],
  [
    'holds other rows',
    (_, key) =>
      JSON.stringify({ version: 1, key, count: 1, rows: [{ id: 'x' }] }),
  ],
  [
    'has lost a row or a page',
    text =>
      JSON.stringify(JSON.parse(text), (name, value) =>
        ['rows', 'pages', 'settings'].includes(name) ? value.slice?.(1) : value,
      ),
  ],
  ['has a newer version', text => text.replace('"version":1', '"version":2')],
])(
  'when any one key %s, the library stays closed and untouched',
  async (_, damage) => {
    expect(Object.keys(texts)).toEqual(
      expect.arrayContaining([
        'titles',
        'entries',
        'entries:3',
        'badges',
        'settings',
      ]),
    );
    for (const key of Object.keys(texts)) {
      const storage = createMemoryStorage({
        ...texts,
        [key]: damage(texts[key], key),
      });
      if (storage.values.get(key) === undefined) {
        storage.values.delete(key);
      }
      await expectRefused(storage);
    }
  },
);

test('a failed read is not a fresh install, and trying again opens the library', async () => {
  const storage = Object.assign(createMemoryStorage(texts), {
    failReads: true,
  });
  const app = await expectRefused(storage);
  storage.failReads = false;
  await app.store.load();
  expect(app.library.entries).toHaveLength(700);
});

test('the raw export holds every value that can be read', async () => {
  const share = jest.fn();
  const app = await launch(
    createMemoryStorage({ ...texts, titles: 'x'.repeat(3_000_000) }),
    { files: { share } },
  );
  await app.shareRawData();
  expect(JSON.parse(share.mock.calls[0][0].text)).toEqual({
    ...texts,
    titles: null,
  });
});

test('an erase leaves nothing of the viewer’s, even if no key can be removed', async () => {
  const storage = Object.assign(createMemoryStorage(texts), {
    failRemovals: true,
  });
  const removeCopies = jest.fn();
  await (await launch(storage, { files: { removeCopies } })).eraseAll();
  expect([...storage.values.values()].join('')).not.toContain('"id"');
  expect(stateOf(await launch(storage))).toEqual({
    status: 'ready',
    library: EMPTY_LIBRARY,
  });
  expect(removeCopies).toHaveBeenCalledTimes(1);
});
