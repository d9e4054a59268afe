const PLAIN_FORMS: Record<string, string> = {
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

// Latin, Greek and Cyrillic accents and Arabic vowel marks, then the letters above. The marks of
// Japanese and Indic scripts make another word, so they stay.
const FOLDABLE = /[\u0300-\u036f\u064b-\u065fßæœøłđıς‘’“”]/g;

/** Text without case or accents, for searching. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDABLE, found => PLAIN_FORMS[found] ?? '');

export const tidySpaces = (text: string) => text.trim().replace(/\s+/g, ' ');

/** Equal for two names that differ only in case, accents or spacing. */
export const nameKey = (name: string) => fold(tidySpaces(name));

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
