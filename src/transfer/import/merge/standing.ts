import { PROGRESS_RANGE } from '../../../constants/limits';
import type { Status } from '../../../constants/statuses';
import { hasEpisodes, markLogged, withStatus } from '../../../domain/progress';
import { addToQueue, asOneOff } from '../../../domain/titles';
import type { Title } from '../../../types/library';
import { standingMark } from '../marks';
import type { ImportedTitle } from '../types';
import { isExportOf } from './titles';

const HOW_FAR: Record<Status, number> = {
  queued: 0,
  watching: 1,
  dropped: 2,
  watched: 3,
};

/** Takes the file's status and progress if they are further on, so an older export undoes nothing. */
function advance(title: Title, imported: ImportedTitle, now: string): Title {
  const { status } = imported;
  const isComplete = status === 'watched' && hasEpisodes(title.kind);
  const reached =
    imported.episodesWatched ?? (isComplete ? title.episodesTotal : 0) ?? 0;
  // A series that an earlier import finished has since aired more.
  const hasGrown =
    title.status !== 'queued' && reached > (title.episodesTotal ?? Infinity);
  const episodesTotal = hasGrown ? imported.episodesTotal : title.episodesTotal;
  const episodesWatched = Math.min(
    reached,
    episodesTotal ?? PROGRESS_RANGE.max,
  );
  if (episodesWatched > title.episodesWatched) {
    return withStatus(
      { ...title, episodesTotal, episodesWatched },
      status,
      now,
    );
  }
  return HOW_FAR[status] > HOW_FAR[title.status]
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
  const isWaiting = title.status === 'queued' && title.episodesWatched === 0;
  const isNews =
    gainsWatches || !(wasImportedAs(imported) || isExportOf(title, imported));
  if (!isNews || !(isWaiting || wasImportedAs(title))) {
    return title;
  }
  if (imported.isOneOff) {
    return isWaiting ? markLogged(title, now) : title;
  }
  return advance(
    title.isOneOff ? addToQueue(title, now) : title,
    imported,
    now,
  );
}
