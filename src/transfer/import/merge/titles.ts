import { PROGRESS_RANGE } from '../../../constants/limits';
import type { RuleContext, Title } from '../../../types/library';
import { standingMark, titleIdIn, totalMarks } from '../marks';
import type { ImportedTitle } from '../types';
import { fillGaps } from './rows';

const marksOf = (imported: ImportedTitle) =>
  [imported.nameMark, standingMark(imported)].concat(
    imported.ids,
    totalMarks(imported),
  );

const FACTS = [
  'year',
  'director',
  'runtimeMin',
  'episodeMin',
  'recommendedBy',
  'note',
  'rating',
] as const;

export function newTitle(
  imported: ImportedTitle,
  { now, newId }: RuleContext,
): Title {
  const { episodesTotal, episodesWatched = 0, isOneOff = false } = imported;
  return {
    id: newId(),
    name: imported.name,
    kind: imported.kind ?? imported.form ?? 'film',
    director: imported.director,
    year: imported.year,
    genres: imported.genres ?? [],
    runtimeMin: imported.runtimeMin,
    episodesTotal,
    episodesWatched: Math.min(
      episodesWatched,
      episodesTotal ?? PROGRESS_RANGE.max,
    ),
    episodeMin: imported.episodeMin,
    status: isOneOff ? 'watched' : imported.status,
    isStarter: false,
    // A one-off is reached through its entries, so without any it has to be in the queue.
    isOneOff: isOneOff && imported.watches.length > 0,
    recommendedBy: imported.recommendedBy,
    note: imported.note,
    rating: imported.rating,
    importedAs: marksOf(imported),
    createdAt: now,
    updatedAt: now,
    statusChangedAt: now,
  };
}

/** Fills in what the title does not know. Nothing that it has is replaced. */
export function withFacts(title: Title, imported: ImportedTitle): Title {
  const { genres = [], episodesTotal = 0 } = imported;
  let filled = fillGaps(title, imported, FACTS);
  if (episodesTotal >= title.episodesWatched) {
    filled = fillGaps(filled, imported, ['episodesTotal']);
  }
  return title.genres.length === 0 && genres.length > 0
    ? { ...filled, genres }
    : filled;
}

/**
 * Records how this file knows the title, and where it has moved it to. A starter that is in the
 * viewer's history is theirs.
 */
export function withMarks(
  title: Title,
  before: Title,
  imported: ImportedTitle,
): Title {
  const known = title.importedAs ?? [];
  const marks = new Set(known.concat(marksOf(imported)));
  if (standingMark(title) !== standingMark(before)) {
    marks.add(standingMark(title));
  }
  return marks.size === known.length || isExportOf(title, imported)
    ? title
    : { ...title, importedAs: Array.from(marks), isStarter: false };
}

/** Whether the file is our own export of this very title. */
export const isExportOf = (title: Title, { ids }: ImportedTitle) =>
  ids.some(id => titleIdIn(id) === title.id);
