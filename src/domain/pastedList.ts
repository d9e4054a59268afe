import { MAX_NAME_LENGTH, YEAR_RANGE } from '../constants/limits';
import type { Title } from '../types/library';
import { fitsLength, nameKey, tidySpaces } from '../utils/text';
import { findNamesakes, yearsConflict } from './duplicates';

// A dash or star is a bullet only before a space ("*batteries not included"), and a number
// counts the list only with a mark after it ("12 Angry Men", "3.10 to Yuma", "2001: A Space Odyssey").
const BULLET = /^(?:[-–—*+>](?: |$)|[•◦▪‣·●○■□☐☑✓✔✅]\uFE0F? ?)/;
const NUMBERING =
  /^(?:\d{1,3}(?:\) ?|\.(?!\d) ?| [-–—] )|#\d{1,3}[.:]? |\(\d{1,2}\) )/;
const CHECKBOX = /^\[[ x]?\] ?/i;
const TRAILING_YEAR = /^(.+?) ?[([](\d{4})[)\]][,;.]?$/;

export interface PastedTitle {
  name: string;
  year?: number;
  /** Why it will not be added. */
  problem?: 'already-there' | 'repeated' | 'too-long';
}

function readLine(line: string): PastedTitle {
  const text = tidySpaces(line)
    .replace(BULLET, '')
    .replace(NUMBERING, '')
    .replace(CHECKBOX, '');
  const [, name, digits] = TRAILING_YEAR.exec(text) ?? [];
  const year = Number(digits);
  return name && year >= YEAR_RANGE.min && year <= YEAR_RANGE.max
    ? { name, year }
    : { name: text };
}

/** One title a line, each checked against the library and the lines above it. */
export function readPastedList(
  text: string,
  titles: readonly Title[],
): PastedTitle[] {
  const yearsListed = new Map<string, (number | undefined)[]>();

  function problemWith({ name, year }: PastedTitle): PastedTitle['problem'] {
    if (!fitsLength(name, MAX_NAME_LENGTH)) {
      return 'too-long';
    }
    if (findNamesakes(titles, name, year).length > 0) {
      return 'already-there';
    }
    const key = nameKey(name);
    const years = yearsListed.get(key) ?? [];
    if (years.some(other => !yearsConflict(other, year))) {
      return 'repeated';
    }
    yearsListed.set(key, [...years, year]);
    return undefined;
  }

  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map(readLine)
    .filter(line => line.name !== '')
    .map(line => ({ ...line, problem: problemWith(line) }));
}
