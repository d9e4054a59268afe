import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { entrySchema, titleSchema } from '../../../src/storage/schema';
import { mergeHistory, readHistory } from '../../../src/transfer/import';
import { localDayReader } from '../../../src/utils/clock';
import { ViewerError } from '../../../src/utils/ViewerError';
import { aFile, aLibrary, context, TODAY } from '../../support/builders';

const SAMPLES = path.join(__dirname, '../../fixtures/imports');

export const READABLE_SAMPLES = fs
  .readdirSync(SAMPLES)
  .filter(name => !/^\.|windows1252/.test(name));

/** Enough to settle whatever a sample asks. */
export const ANSWERS = {
  profile: 'Wren',
  dateOrder: 'day-first',
  status: 'queued',
};

export const sampleBytes = name => fs.readFileSync(path.join(SAMPLES, name));
export const sampleText = name => sampleBytes(name).toString();
export const sample = name => aFile(name, sampleBytes(name));
export const csv = (...lines) => aFile('file.csv', `${lines.join('\n')}\n`);

export const diary = (...rows) =>
  csv('Name,Year,Watched Date,Rating,Review,Letterboxd URI', ...rows);

export function animeList(...items) {
  const toXml = item =>
    Object.entries(item)
      .map(([tag, value]) => `<${tag}>${value}</${tag}>`)
      .join('');
  const body = items.map(item => `<anime>${toXml(item)}</anime>`).join('\n');
  return aFile('list.xml', `<myanimelist>${body}</myanimelist>`);
}

export const read = (file, options) =>
  readHistory(file, {
    answers: {},
    today: TODAY,
    localDay: localDayReader(),
    onProgress: async () => {},
    ...options,
  });

export async function importFile(file, { into = aLibrary(), ...options } = {}) {
  const { history, question } = await read(file, options);
  expect(question).toBeUndefined();
  return mergeHistory(into, history, context);
}

/** Imports the files one after another, and gives the last result. */
export async function importAll(files, into = aLibrary()) {
  let result = { library: into };
  for (const file of files) {
    result = await importFile(file, { into: result.library, answers: ANSWERS });
  }
  return result;
}

export async function refusalOf(file) {
  const error = await read(file).catch(thrown => thrown);
  expect(error).toBeInstanceOf(ViewerError);
  return error.message;
}

export const skippedIn = ({ summary }) =>
  Object.fromEntries(
    summary.skipped.map(({ reason, count }) => [reason, count]),
  );

const known = (...facts) => facts.filter(Boolean).join(' ');

/** A line for each title, such as "Copper Weather (2015) watched 4★ | 2024-06-30 3.5★". */
export const outline = ({ library }) =>
  library.titles.map(title => {
    const { name, year, rating, episodesWatched, episodesTotal } = title;
    const head = known(
      name,
      year && `(${year})`,
      title.kind !== 'film' && title.kind,
      title.isOneOff ? 'one-off' : title.status,
      (episodesWatched || episodesTotal) &&
        `${episodesWatched}/${episodesTotal ?? '?'}`,
      rating && `${rating}★`,
    );
    const watches = library.entries
      .filter(entry => entry.titleId === title.id)
      .map(({ date, stars, episodes, minutes }) =>
        known(
          date,
          stars && `${stars}★`,
          episodes && `${episodes}ep`,
          minutes && `${minutes}min`,
        ),
      );
    return [head, ...watches].join(' | ');
  });

const BOOKKEEPING = [
  'id',
  'titleId',
  'importedAs',
  'createdAt',
  'updatedAt',
  'statusChangedAt',
];

const visible = row =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([key]) => !BOOKKEEPING.includes(key))
      .sort(),
  );

/** All that a viewer can see of a library, whatever its ids and order. */
export const contentOf = ({ titles, entries }) =>
  titles
    .map(title =>
      [
        JSON.stringify(visible(title)),
        ...entries
          .filter(entry => entry.titleId === title.id)
          .map(entry => JSON.stringify(visible(entry)))
          .sort(),
      ].join('\n'),
    )
    .sort();

/** The library could be backed up and restored, and breaks none of the app's rules. */
export function expectSound({ titles, entries }) {
  const ids = new Set(titles.map(title => title.id));
  const logged = new Set(entries.map(entry => entry.titleId));
  const badTitles = titles.filter(
    title =>
      !v.is(titleSchema, title) ||
      title.episodesWatched > title.episodesTotal ||
      (title.isOneOff && !(title.status === 'watched' && logged.has(title.id))),
  );
  const badEntries = entries.filter(
    entry =>
      !v.is(entrySchema, entry) ||
      !ids.has(entry.titleId) ||
      entry.date > TODAY,
  );
  expect([...badTitles, ...badEntries]).toEqual([]);
}
