import { MAX_IMPORTED_NOTE_LENGTH, MEGABYTE } from '../../constants/limits';
import { formatCount } from '../../utils/format';
import { ViewerError } from '../../utils/ViewerError';

const MAX_TEXT_BYTES = 30 * MEGABYTE;
const MAX_ROWS = 100_000;

const tooMuch = (limit: string) =>
  new ViewerError(
    `This file holds more than ${limit}, the most that one import takes. Split it and import each part.`,
  );

export function checkTextSize(bytes: number): void {
  if (bytes > MAX_TEXT_BYTES) {
    throw tooMuch(`${MAX_TEXT_BYTES / MEGABYTE} MB of text`);
  }
}

export function checkRowCount(rows: number): void {
  if (rows > MAX_ROWS) {
    throw tooMuch(`${formatCount(MAX_ROWS)} rows`);
  }
}

export function checkNoteLength(note: string): void {
  if (note.length > MAX_IMPORTED_NOTE_LENGTH) {
    throw new ViewerError(
      `The note that starts “${note.slice(0, 30)}” has more than ${formatCount(MAX_IMPORTED_NOTE_LENGTH)} characters. Shorten it and try again.`,
    );
  }
}
