import { toBase64 } from '@exodus/bytes/base64.js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';
import type { OutgoingFile } from '../types';

// Neither system backs up the cache, and Android's share provider serves no other private folder.
const ROOT = `${Dirs.CacheDir}/working-copies`;

/** A file of the app's own, on its way to or from a system dialog. */
export interface WorkingCopy {
  path: string;
  uri: string;
  /** Never rejects: whatever stays behind goes with `removeCopies`. */
  discard(): Promise<void>;
}

export async function makeCopy(
  name: string,
  fill: (path: string) => Promise<void>,
): Promise<WorkingCopy> {
  const folder = `${ROOT}/${uuid()}`;
  const copy = {
    path: `${folder}/${name}`,
    uri: `file://${encodeURI(folder)}/${encodeURIComponent(name)}`,
    discard: () => FileSystem.unlink(folder).catch(() => {}),
  };
  await FileSystem.mkdir(folder);
  try {
    await fill(copy.path);
  } catch (error) {
    await copy.discard();
    throw error;
  }
  return copy;
}

export function writeCopy({ name, text }: OutgoingFile): Promise<WorkingCopy> {
  // Sent as bytes, because iOS drops from a string the byte-order mark that spreadsheets need.
  const bytes = new TextEncoder().encode(text);
  return makeCopy(name, path =>
    FileSystem.writeFile(path, toBase64(bytes), 'base64'),
  );
}

export async function removeCopies(): Promise<void> {
  if (await FileSystem.exists(ROOT)) {
    await FileSystem.unlink(ROOT);
  }
}
