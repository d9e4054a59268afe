import { utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_FILE_BYTES, MEGABYTE } from '../constants/limits';
import type { PickedFile } from '../services/types';
import { ViewerError } from '../utils/ViewerError';

/** Refuses an oversized file before any of it is read. */
export async function readBytes(file: PickedFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_BYTES) {
    throw new ViewerError(
      `This file is larger than ${MAX_FILE_BYTES / MEGABYTE} MB, the most that Reelember opens.`,
    );
  }
  const bytes = await file.read();
  if (bytes.length === 0) {
    throw new ViewerError('This file is empty.');
  }
  return bytes;
}

/** Strict UTF-8 without its byte-order mark. Anything else is refused with the given message. */
export function decodeText(bytes: Uint8Array, refusal: string): string {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch {
    throw new ViewerError(refusal);
  }
}
