import type { Form, ImportedTitle } from './types';

// A title's `importedAs` is a list of these marks. They are stored, so their spelling is part of
// the data format.

const NAME_MARK = /^name:\w*:\d*:/;

export const nameMark = (
  nameKey: string,
  year: number | undefined,
  form: Form | undefined,
) => `name:${form ?? ''}:${year ?? ''}:${nameKey}`;

export const nameKeyIn = (mark: string) =>
  NAME_MARK.test(mark) ? mark.replace(NAME_MARK, '') : undefined;

const CATALOGUES = ['imdb', 'mal', 'trakt'];

const ID_SHAPES = {
  imdb: /^tt\d{1,12}$/,
  mal: /^[1-9]\d{0,11}$/,
  trakt: /^\w+-\d{1,12}$/,
  reelember: /^\S{1,64}$/,
};

/** The mark of an id, or none if the cell does not hold one. */
export const idMarks = (issuer: keyof typeof ID_SHAPES, id: string) =>
  ID_SHAPES[issuer].test(id) ? [`${issuer}:${id}`] : [];

/** The id of one of our own titles, from its mark. */
export const titleIdIn = (mark: string) => /^reelember:(.+)/.exec(mark)?.[1];

/** Whether one catalogue lists the two as different works. Our own ids differ from phone to phone. */
export const idsConflict = (a: readonly string[], b: readonly string[]) =>
  a.length > 0 &&
  CATALOGUES.some(catalogue => {
    const isIssued = (mark: string) => mark.startsWith(`${catalogue}:`);
    const id = a.find(isIssued);
    return id !== undefined && b.some(isIssued) && !b.includes(id);
  });

/** Tells a status and progress that an import gave from those that the viewer set. */
export const standingMark = ({
  isOneOff,
  status,
  episodesWatched = 0,
}: Pick<ImportedTitle, 'isOneOff' | 'status' | 'episodesWatched'>) =>
  isOneOff ? 'one-off' : `${status}:${episodesWatched}`;

export const totalMarks = ({
  episodesTotal,
}: Pick<ImportedTitle, 'episodesTotal'>) =>
  episodesTotal === undefined ? [] : [`total:${episodesTotal}`];
