// Replacements for characters that NFD does not decompose.
const CHARACTER_MAP: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const MAPPED_CHARACTERS = new RegExp(
  `[${Object.keys(CHARACTER_MAP).join('')}]`,
  'g',
);

// Latin, Greek and Cyrillic diacritics and Arabic vowel marks. Japanese and Indic combining marks
// are excluded because they distinguish words.
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;

/** Returns `text` in lower case without diacritics, for search and name matching. */
export const foldText = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(
      MAPPED_CHARACTERS,
      character => CHARACTER_MAP[character] ?? character,
    );

export const tidySpaces = (text: string) => text.trim().replace(/\s+/g, ' ');

/** Equal for two names that differ only in case, accents or spacing. */
export const nameKey = (name: string) => foldText(tidySpaces(name));

/** Counts an emoji as one character, where `length` counts two. */
export const characterCount = (text: string) => Array.from(text).length;

export const fitsLength = (text: string, max: number) =>
  text.length <= max || characterCount(text) <= max;

export function compareText(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
