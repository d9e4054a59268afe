import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { Day } from '../../types/library';
import { fitsLength } from '../../utils/text';
import { readName, readNote } from './cells/texts';
import { nameMark } from './marks';
import type { Reading } from './reading';
import type { ImportedTitle, ImportedWatch, WatchDetails } from './types';

export const UNDATED_WATCHES = 'Watches without a date';

type Identity = Pick<ImportedTitle, 'name'> &
  Partial<Pick<ImportedTitle, 'year' | 'form' | 'ids'>>;

const NO_IDS: readonly string[] = [];

/**
 * The title that a row is about, queued when it is first met. Rows are joined by `joinKey`, or
 * without one by name, year and form. Undefined for a row that has to be skipped.
 */
export function titleFor(
  { name: cell, year, form, ids = NO_IDS }: Identity,
  reading: Reading,
  joinKey = ids[0],
): ImportedTitle | undefined {
  const { name, key } = readName(cell);
  if (name === '') {
    return reading.skip('Rows without a title');
  }
  if (!fitsLength(name, MAX_NAME_LENGTH)) {
    return reading.skip(`Rows with a title over ${MAX_NAME_LENGTH} characters`);
  }

  const mark = nameMark(key, year, form);
  let title = reading.titles.get(joinKey ?? mark);
  if (!title) {
    title = {
      name,
      nameKey: key,
      nameMark: mark,
      year,
      form,
      ids,
      status: 'queued',
      watches: [],
    };
    reading.titles.set(joinKey ?? mark, title);
  }
  return title;
}

export function addNote(title: ImportedTitle, note: string | undefined): void {
  if (note === undefined || note === title.note) {
    return;
  }
  const joined = title.note === undefined ? note : `${title.note}\n\n${note}`;
  title.note = readNote(joined);
}

type Viewing = WatchDetails & { date: Day | undefined };

const isDated = (viewing: Viewing): viewing is ImportedWatch =>
  viewing.date !== undefined;

/** A viewing without a date makes no entry, so its title keeps the stars and the note. */
export function addViewing(title: ImportedTitle, viewing: Viewing): void {
  if (isDated(viewing)) {
    title.watches.push(viewing);
  } else {
    title.rating ??= viewing.stars;
    addNote(title, viewing.note);
  }
}
