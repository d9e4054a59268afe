import { PROGRESS_RANGE } from '../../../constants/limits';
import type { Status } from '../../../constants/statuses';
import { markLogged, markWatched, withStatus } from '../../../domain/progress';
import { addToQueue, asOneOff } from '../../../domain/titles';
import type { Title } from '../../../types/library';
import { standingMark, totalMarks } from '../marks';
import type { ImportedTitle } from '../types';
import { isExportOf } from './titles';

const HOW_FAR: Record<Status, number> = {
  queued: 0,
  watching: 1,
  dropped: 2,
  watched: 3,
};

const isWaiting = (title: Title) =>
  title.status === 'queued' && title.episodesWatched === 0;

/** A total that an import gave grows as more episodes air. One that the viewer gave does not. */
function withLatestTotal(
  title: Title,
  { episodesTotal = 0 }: ImportedTitle,
): Title {
  const hasGrown =
    episodesTotal > (title.episodesTotal ?? Infinity) &&
    totalMarks(title).every(mark => title.importedAs?.includes(mark));
  return hasGrown ? { ...title, episodesTotal } : title;
}

/** Takes the file's status and progress if they are further on, so an older export undoes nothing. */
function advance(title: Title, imported: ImportedTitle, now: string): Title {
  const { status, episodesWatched: reached } = imported;
  if (reached === undefined && status === 'watched' && isWaiting(title)) {
    return markWatched(title, now);
  }
  const grown = withLatestTotal(title, imported);
  const episodesWatched = Math.min(
    reached ?? 0,
    grown.episodesTotal ?? PROGRESS_RANGE.max,
  );
  if (episodesWatched > title.episodesWatched) {
    return withStatus({ ...grown, episodesWatched }, status, now);
  }
  return episodesWatched === title.episodesWatched &&
    HOW_FAR[status] > HOW_FAR[title.status]
    ? withStatus(title, status, now)
    : title;
}

interface Circumstances {
  gainsWatches: boolean;
  hadEntries: boolean;
  now: string;
}

/**
 * The status and progress of a title that is already there. They follow the file only while they
 * are not the viewer's own: the title still waits in the queue, or stands as an import left it.
 */
export function withStanding(
  title: Title,
  imported: ImportedTitle,
  { gainsWatches, hadEntries, now }: Circumstances,
): Title {
  const wasImportedAs = (standing: Title | ImportedTitle) =>
    title.importedAs?.includes(standingMark(standing));
  if (
    imported.isOneOff &&
    gainsWatches &&
    !hadEntries &&
    wasImportedAs(imported)
  ) {
    // It came in our titles file, and waited in the queue for its entries.
    return asOneOff(title);
  }
  if (imported.isOneOff && title.isOneOff) {
    return wasImportedAs(title) ? advance(title, imported, now) : title;
  }
  const isNews =
    gainsWatches || !(wasImportedAs(imported) || isExportOf(title, imported));
  if (!isNews || !(isWaiting(title) || wasImportedAs(title))) {
    return title;
  }
  if (imported.isOneOff) {
    return isWaiting(title) ? markLogged(title, now) : title;
  }
  return advance(
    title.isOneOff ? addToQueue(title, now) : title,
    imported,
    now,
  );
}
