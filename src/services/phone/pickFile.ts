import { fromBase64 } from '@exodus/bytes/base64.js';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import type { PickedFile } from '../types';
import { unlessCancelled } from './unlessCancelled';
import { makeCopy, type WorkingCopy } from './workingCopies';

/** iOS hands over a copy that the app must clear away. Android lends the viewer's own file. */
const PICKS_A_COPY = Platform.OS === 'ios';

const takeCopy = (uri: string) =>
  makeCopy('picked', path =>
    PICKS_A_COPY ? FileSystem.mv(uri, path) : FileSystem.cp(uri, path),
  );

async function readAndDiscard(copy: WorkingCopy): Promise<Uint8Array> {
  try {
    return fromBase64(await FileSystem.readFile(copy.path, 'base64'));
  } finally {
    await copy.discard();
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: file providers disagree about the types of CSV, JSON and gzip files.
  const picked = await unlessCancelled(pick());
  if (picked === null) {
    return null;
  }
  const [{ uri, name, size: statedSize }] = picked;

  // Where it can, copying waits for a read, so that a video picked by mistake costs nothing.
  let copy: WorkingCopy | undefined;
  let size = statedSize ?? 0;
  if (PICKS_A_COPY || size <= 0) {
    copy = await takeCopy(uri);
    size = (await FileSystem.stat(copy.path)).size;
  }

  let bytes: Promise<Uint8Array> | undefined;
  const load = async () => readAndDiscard(copy ?? (await takeCopy(uri)));
  return { name: name ?? 'Unnamed file', size, read: () => (bytes ??= load()) };
}
