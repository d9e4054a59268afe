import * as v from 'valibot';
import {
  MAX_IMPORTED_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type Range,
} from '../constants/limits';
import { formatCount } from './format';
import { characterCount, fitsLength, tidySpaces } from './text';

// Fields hold what was typed. These rules check it and turn it into what is stored.

const atMost = (max: number) =>
  v.check(
    (text: string) => fitsLength(text, max),
    `Use at most ${formatCount(max)} characters`,
  );

export const nameField = v.pipe(
  v.string(),
  v.transform(tidySpaces),
  atMost(MAX_NAME_LENGTH),
);

export const blankAsUnknown = v.transform((text: string) => text || undefined);

export const optionalNameField = v.pipe(nameField, blankAsUnknown);

/** An imported note may be longer than the limit. It can be edited, but not grow. */
export const noteField = (saved = '') =>
  v.pipe(
    v.string(),
    v.transform(text => (text === saved ? text : text.trim())),
    atMost(Math.max(MAX_NOTE_LENGTH, characterCount(saved))),
    v.maxLength(MAX_IMPORTED_NOTE_LENGTH, 'Shorten this note'),
  );

// Number pads in Japanese, Arabic and Persian type their own digits.
const plainDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .trim();

const rangeMessage = ({ min, max }: Range) =>
  `Enter a whole number from ${formatCount(min)} to ${formatCount(max)}`;

export const numberField = (range: Range, message = rangeMessage(range)) =>
  v.pipe(
    v.string(),
    v.transform(plainDigits),
    v.check(
      text =>
        text === '' ||
        (/^\d+$/.test(text) &&
          Number(text) >= range.min &&
          Number(text) <= range.max),
      message,
    ),
    v.transform(text => (text === '' ? undefined : Number(text))),
  );

export const numberText = (value: number | undefined) =>
  value?.toString() ?? '';

export const goalField = (range: Range & { step: number }) =>
  v.pipe(
    numberField(range),
    v.number(rangeMessage(range)),
    v.multipleOf(range.step, `Use steps of ${range.step}`),
  );
