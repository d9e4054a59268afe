import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { fitsLength, foldText, nameKey, tidySpaces } from '../../../utils/text';
import { checkNoteLength } from '../limits';
import type { Tally } from '../reading';

const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/;

/** One line with ordinary spaces and composed accents. */
export const tidyName = (text: string) =>
  tidySpaces(text.replace(/\p{Cc}/gu, ' ')).normalize('NFC');

/** A tidy name with its `nameKey`. Most names are plain ASCII, which needs no tidying or folding. */
export function readName(cell: string): { name: string; key: string } {
  if (PLAIN_WORDS.test(cell)) {
    return { name: cell, key: cell.toLowerCase() };
  }
  const name = tidyName(cell);
  return { name, key: nameKey(name) };
}

/** Equal for a header or a fixed word however it was typed: "Sci-Fi", "sci_fi", " SCIFI.". */
export const keyword = (text: string) =>
  foldText(text.normalize('NFKC')).replace(/[\s!-/:-@[-`]/g, '');

/** Makes a look-up from any spelling of a value to the value. */
export function vocabulary<Value>(
  values: readonly Value[],
  spellingsOf: (value: Value) => string[],
): (text: string) => Value | undefined {
  const byKeyword = new Map(
    values.flatMap(value =>
      spellingsOf(value).map(spelling => [keyword(spelling), value] as const),
    ),
  );
  return text => byKeyword.get(keyword(text));
}

export function readPeople(cell: string, tally: Tally): string | undefined {
  const people = tidyName(cell);
  return fitsLength(people, MAX_NAME_LENGTH)
    ? people || undefined
    : tally.skip(`Lists of people over ${MAX_NAME_LENGTH} characters`);
}

/** A note is kept whole, so a file with one that could not be stored is refused. */
export function readNote(text: string): string | undefined {
  checkNoteLength(text);
  return text || undefined;
}
