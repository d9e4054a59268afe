import { decodeText } from '../../readFile';
import { checkTextSize } from '../limits';

/** The chosen file, or one of the files inside it. */
export interface Part {
  path: string;
  bytes: Uint8Array;
}

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export function textOf({ bytes }: Part): string {
  checkTextSize(bytes.length);
  return decodeText(
    bytes,
    'This file is not UTF-8 text. Export it again, or save it from your spreadsheet as “CSV UTF-8”.',
  );
}
