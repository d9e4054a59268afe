import { ViewerError } from '../../utils/ViewerError';
import { gunzip, isGzip, isZip, openZip, type Zip } from './files/archives';
import type { Part } from './files/part';
import { openTable } from './files/table';
import { imdb } from './readers/imdb';
import { letterboxd } from './readers/letterboxd';
import { isLetterboxdZip, readLetterboxdZip } from './readers/letterboxdZip';
import { readMyAnimeList } from './readers/myAnimeList';
import { isActivityPath, netflixActivity } from './readers/netflixActivity';
import { netflixHistory } from './readers/netflixHistory';
import { reelember } from './readers/reelember';
import { spreadsheet } from './readers/spreadsheet';
import { readTrakt, readTraktZip } from './readers/trakt';
import { during, type Reading } from './reading';

/** The name of the source that was read, or undefined for a file that is not of the kind tried. */
type Recognised = Promise<string | undefined>;

// The first that knows a file reads it, and almost any table passes for a spreadsheet.
const TABLE_READERS = [
  letterboxd,
  imdb,
  netflixActivity,
  reelember,
  netflixHistory,
  spreadsheet,
];

const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml|Index\/Document\.iwa)/;
const TEXT_FILE = /\.(?:csv|tsv|xml|json)$/i;

async function readText(part: Part, reading: Reading): Recognised {
  const opening = String.fromCharCode(...part.bytes.subarray(0, 200)).replace(
    /^[^!-~]+/,
    '',
  );
  // Pictures and the like. Text in another encoding has no such run, and gets its own message.
  if (opening.includes('\0\0')) {
    return undefined;
  }
  if (/^<[?!a-z]/.test(opening)) {
    return readMyAnimeList(part, reading);
  }
  if (/^\[\s*[{\]]/.test(opening)) {
    return readTrakt([part], reading);
  }
  if (/^\{\s*"/.test(opening)) {
    throw new ViewerError(
      'This JSON file is not a Trakt history. If it is a Reelember backup, open it with “Restore a backup”.',
    );
  }
  const opened = await openTable(part, TABLE_READERS, during(reading, 0, 0.3));
  await opened?.reader.read(opened.table, during(reading, 0.3, 1));
  return opened?.reader.source;
}

async function readZip(zip: Zip, reading: Reading): Recognised {
  if (zip.paths.some(path => WORKBOOK_PART.test(path))) {
    throw new ViewerError(
      'This is a spreadsheet’s own kind of file. Save it as “CSV UTF-8” and choose that.',
    );
  }
  const texts = zip.paths.filter(path => TEXT_FILE.test(path));
  const [only] = zip.extract(
    texts.length === 1 ? texts : texts.filter(isActivityPath),
  );
  if (only) {
    return readText(only, reading);
  }
  const source = await (isLetterboxdZip(zip)
    ? readLetterboxdZip(zip, reading)
    : readTraktZip(zip, reading));
  if (source === undefined) {
    throw new ViewerError(
      'This ZIP file is not an export from Letterboxd, Netflix or Trakt. If your history is inside it, unpack it and choose that file.',
    );
  }
  return source;
}

async function unpackAndRead(part: Part, reading: Reading): Recognised {
  if (isZip(part.bytes)) {
    return readZip(openZip(part.bytes), reading);
  }
  if (isGzip(part.bytes)) {
    const bytes = await gunzip(part.bytes, during(reading, 0, 0.2));
    return readText({ ...part, bytes }, during(reading, 0.2, 1));
  }
  return readText(part, reading);
}

/** Hands a file to the reader that knows its content, and returns the name of the source. */
export async function readAnySource(
  part: Part,
  reading: Reading,
): Promise<string> {
  const source = await unpackAndRead(part, reading);
  if (source === undefined) {
    throw new ViewerError(
      'This is not an export from Letterboxd, IMDb, Netflix, MyAnimeList or Trakt, nor a CSV file with a “Title” column.',
    );
  }
  return source;
}
