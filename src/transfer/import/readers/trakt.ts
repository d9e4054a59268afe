import { watchDateReader } from '../cells/dates';
import {
  readEpisodes,
  readProgress,
  readStars,
  readYear,
} from '../cells/numbers';
import { readNote } from '../cells/texts';
import { addNote, titleFor } from '../collect';
import type { Zip } from '../files/archives';
import type { Part } from '../files/part';
import { idMarks } from '../marks';
import { during, inSlices, type Reading } from '../reading';
import type { ImportedTitle } from '../types';
import { settlePlays, type Plays, type Summary } from './traktPlays';
import { itemsIn, toRecord, type TraktRecord } from './traktRecords';

/** Records go by their shape. Only the file's name tells one list, or one hidden list, from another. */
function roleOf(record: TraktRecord, path: string, isOnlyFile: boolean) {
  if (record.watched_at) {
    return 'play';
  }
  if (record.last_watched_at) {
    return 'summary';
  }
  if (record.listed_at) {
    return isOnlyFile || /watchlist/i.test(path) ? 'listed' : undefined;
  }
  if (record.hidden_at) {
    return /dropped/i.test(path) ? 'dropped' : undefined;
  }
  return record.rating ? 'rating' : undefined;
}

function titleOf({ movie, show }: TraktRecord, reading: Reading) {
  const work = movie ?? show;
  if (!work) {
    return undefined;
  }
  const form = movie ? 'film' : 'series';
  const { trakt, imdb } = work.ids;
  const title = titleFor(
    {
      name: work.title,
      year: readYear(work.year, reading),
      form,
      // Trakt numbers films and shows separately.
      ids: [...idMarks('trakt', `${form}-${trakt}`), ...idMarks('imdb', imdb)],
    },
    reading,
  );
  if (title) {
    title.episodesTotal ??= readEpisodes(work.aired_episodes, reading);
  }
  return title;
}

function summariesIn(record: TraktRecord, reading: Reading): Summary[] {
  const toSummary = (
    episode: string,
    { plays, last_watched_at }: Pick<TraktRecord, 'plays' | 'last_watched_at'>,
  ) => ({
    episode,
    stamp: last_watched_at,
    count: readProgress(plays, reading) ?? 1,
  });
  const episodes = record.seasons.flatMap(season =>
    season.episodes.map(each =>
      toSummary(`${season.number}:${each.number}`, each),
    ),
  );
  return episodes.length > 0 ? episodes : [toSummary('', record)];
}

export async function readTrakt(
  parts: Part[],
  reading: Reading,
): Promise<string | undefined> {
  const played = new Map<ImportedTitle, Plays>();
  const playsOf = (title: ImportedTitle) => {
    const plays = played.get(title) ?? { history: [], summaries: [] };
    played.set(title, plays);
    return plays;
  };
  // Backups can hold one play in two files.
  const playIds = new Set<string>();
  let isTrakt = false;

  function take(record: TraktRecord, path: string) {
    const { id, episode } = record;
    const role = roleOf(record, path, parts.length === 1);
    if (!role) {
      return reading.skip('Comments, collected titles and other lists');
    }
    if (role === 'rating' && (episode || record.season)) {
      return reading.skip('Ratings of single episodes and seasons');
    }
    const title = titleOf(record, reading);
    if (!title) {
      return;
    }
    addNote(title, readNote(record.notes));
    if (role === 'play' && !(id && playIds.has(id))) {
      playIds.add(id);
      playsOf(title).history.push({
        episode: episode ? `${episode.season}:${episode.number}` : '',
        stamp: record.watched_at,
      });
    } else if (role === 'summary') {
      playsOf(title).summaries = summariesIn(record, reading);
    } else if (role === 'rating') {
      title.rating = readStars(record.rating, 10, reading);
      title.status = title.status === 'dropped' ? 'dropped' : 'watched';
    } else if (role === 'dropped') {
      title.status = 'dropped';
    }
  }

  const share = 0.7 / parts.length;
  for (const [index, part] of parts.entries()) {
    const items = itemsIn(part);
    reading.countRows(items.length);
    await inSlices(
      items,
      during(reading, index * share, (index + 1) * share),
      item => {
        const record = toRecord(item);
        if (record) {
          isTrakt = true;
          take(record, part.path);
        } else {
          reading.skip('Records without a film or show');
        }
      },
    );
  }

  const readDate = watchDateReader(
    {
      allCells: () => [],
      // Midnight in UTC is how Trakt writes a date without a time.
      isInstant: ({ epochMs = 0 }) =>
        !new Date(epochMs).toISOString().includes('T00:00:00'),
    },
    reading,
  );
  await inSlices(
    Array.from(played),
    during(reading, 0.7, 1),
    ([title, plays]) => settlePlays(title, plays, readDate, reading),
  );
  return isTrakt ? 'Trakt' : undefined;
}

// What is owned can outweigh what was watched, so it is never unpacked.
const COLLECTION = /(?:^|\/)collection[^/]*(?:\/[^/]+)?$/i;

export function readTraktZip(zip: Zip, reading: Reading) {
  const files = zip.paths.filter(path => /\.json$/i.test(path));
  const wanted = files.filter(path => !COLLECTION.test(path));
  reading.skip('Collection files', files.length - wanted.length);
  return readTrakt(zip.extract(wanted), reading);
}
