import 'react-native-get-random-values';
import { basename } from 'node:path';
import { Platform } from 'react-native';
import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import { CACHE, disk, native } from './nativeModules';

const { files } = createPhoneServices();
const { FileAccess, RNDocumentPicker } = native;

const CANCELLED = { code: 'OPERATION_CANCELED' };
const FULL = new Error('No space left on device');
const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);
const CSV = {
  name: 'Léa’s log #1.csv',
  mimeType: 'text/csv',
  text: '\uFEFFAmélie,千と千尋,🎬',
};
const PICKED_AT = Platform.select({
  android: 'content://documents/7',
  ios: '/app/tmp/Inbox/my export.zip',
});

const copiesLeft = () =>
  [...disk]
    .filter(([path, bytes]) => bytes && path.startsWith('/app/'))
    .map(([path]) => path);

const receive = async uri => ({
  name: decodeURIComponent(basename(uri)),
  text: await FileAccess.readFile(uri, 'utf8'),
});

function viewerPicks(bytes, size = bytes.length) {
  disk.set(PICKED_AT, Buffer.from(bytes));
  const uri = Platform.select({
    android: PICKED_AT,
    ios: encodeURI(`file://${PICKED_AT}`),
  });
  jest
    .spyOn(RNDocumentPicker, 'pick')
    .mockResolvedValue([{ uri, name: 'my export.zip', size }]);
}

/** Android asks where and then writes. iOS does both in one call. */
function saveDialog(answer, error = null) {
  const write = jest
    .spyOn(RNDocumentPicker, 'writeDocuments')
    .mockResolvedValue([{ error }]);
  const ask =
    Platform.OS === 'android'
      ? jest.spyOn(RNDocumentPicker, 'saveDocument')
      : write;
  return ask.mockImplementation(async ({ sourceUris }) => {
    await answer(sourceUris[0]);
    return Platform.select({
      android: { uri: 'content://documents/8' },
      ios: [{ error }],
    });
  });
}

/** The answer gets the file's address, and says whether the viewer sent it. */
function shareSheet(answer) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(native.RNShare, 'open')
      .mockImplementation(async ({ url }) => ({ success: await answer(url) }));
  } else {
    jest
      .spyOn(native.ActionSheetManager, 'showShareActionSheetWithOptions')
      .mockImplementation(({ url }, fail, finish) =>
        answer(url).then(finish, fail),
      );
  }
}

describe('picking', () => {
  test('gives the name and size before anything is read', async () => {
    const readFile = jest.spyOn(FileAccess, 'readFile');
    viewerPicks(EVERY_BYTE);

    expect(await files.pick()).toMatchObject({
      name: 'my export.zip',
      size: 256,
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  test.each([256, null, 0])(
    'with a stated size of %s, reads every byte as often as asked and leaves no copy',
    async size => {
      viewerPicks(EVERY_BYTE, size);
      const file = await files.pick();

      expect(file.size).toBe(256);
      expect(await Promise.all([file.read(), file.read()])).toEqual([
        EVERY_BYTE,
        EVERY_BYTE,
      ]);
      expect(await file.read()).toEqual(EVERY_BYTE);
      expect(copiesLeft()).toEqual([]);
    },
  );

  test('an empty file reads as empty', async () => {
    viewerPicks([]);
    const file = await files.pick();

    expect(await file.read()).toHaveLength(0);
  });

  test('cancelling gives null', async () => {
    jest.spyOn(RNDocumentPicker, 'pick').mockRejectedValue(CANCELLED);

    expect(await files.pick()).toBeNull();
  });

  test('a dialog that cannot open rejects', async () => {
    jest
      .spyOn(RNDocumentPicker, 'pick')
      .mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('a failed read rejects and leaves no copy', async () => {
    viewerPicks(EVERY_BYTE);
    jest
      .spyOn(FileAccess, 'readFile')
      .mockRejectedValue(new Error('I/O error'));
    const file = await files.pick();

    await expect(file.read()).rejects.toThrow('I/O error');
    expect(copiesLeft()).toEqual([]);
  });
});

describe('saving', () => {
  test('hands over the exact text under its name, and leaves no copy', async () => {
    let saved;
    const dialog = saveDialog(async uri => (saved = await receive(uri)));

    expect(await files.save(CSV)).toBe(true);
    expect(saved).toEqual({ name: CSV.name, text: CSV.text });
    expect(dialog).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: CSV.name, mimeType: CSV.mimeType }),
    );
    expect(copiesLeft()).toEqual([]);
  });

  test('cancelling gives false and leaves no copy', async () => {
    saveDialog(() => Promise.reject(CANCELLED));

    expect(await files.save(CSV)).toBe(false);
    expect(copiesLeft()).toEqual([]);
  });

  test.each([
    ['rejects', () => saveDialog(() => Promise.reject(FULL))],
    ['resolves with an error', () => saveDialog(receive, FULL.message)],
  ])('fails when the dialog %s', async (_, prepare) => {
    prepare();

    await expect(files.save(CSV)).rejects.toThrow(FULL.message);
    expect(copiesLeft()).toEqual([]);
  });

  test('a half-written copy is removed and never offered', async () => {
    const dialog = saveDialog(receive);
    jest.spyOn(FileAccess, 'writeFile').mockImplementation(async path => {
      disk.set(path, Buffer.from('Amé'));
      throw FULL;
    });

    await expect(files.save(CSV)).rejects.toBe(FULL);
    expect(dialog).not.toHaveBeenCalled();
    expect(copiesLeft()).toEqual([]);
  });

  test('a saved file counts as saved when its copy cannot be removed', async () => {
    saveDialog(receive);
    jest.spyOn(FileAccess, 'unlink').mockRejectedValue(new Error('Busy'));

    expect(await files.save(CSV)).toBe(true);
  });
});

describe('sharing', () => {
  test('offers a file that can still be read once the sheet has closed', async () => {
    const send = jest.fn(async () => true);
    shareSheet(send);
    await files.share(CSV);

    expect(await receive(send.mock.lastCall[0])).toEqual({
      name: CSV.name,
      text: CSV.text,
    });
  });

  test('cancelling is no error', async () => {
    shareSheet(async () => false);

    await expect(files.share(CSV)).resolves.toBeUndefined();
  });

  test('a failure rejects', async () => {
    shareSheet(() => Promise.reject(FULL));

    await expect(files.share(CSV)).rejects.toBe(FULL);
  });
});

describe('removing copies', () => {
  test('takes shared and unread files, and nothing else', async () => {
    disk.set(`${CACHE}/other`, Buffer.from('kept'));
    shareSheet(async () => true);
    await files.share(CSV);
    viewerPicks(EVERY_BYTE, null);
    await files.pick();
    expect(copiesLeft()).toHaveLength(3);

    await files.removeCopies();
    expect(copiesLeft()).toEqual([`${CACHE}/other`]);
  });

  test('succeeds when there are none', async () => {
    await expect(files.removeCopies()).resolves.toBeUndefined();
  });
});

if (Platform.OS === 'android') {
  test("the viewer's own file is not copied until it is read, and stays where it was", async () => {
    viewerPicks(EVERY_BYTE);
    const file = await files.pick();
    expect(copiesLeft()).toEqual([]);

    await file.read();
    expect(disk.get(PICKED_AT)).toEqual(Buffer.from(EVERY_BYTE));
  });
}
