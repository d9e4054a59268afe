import { groupInto } from '../../../utils/collections';
import { nameKey } from '../../../utils/text';
import { addNote, titleFor } from '../collect';
import { inSlices, type Reading } from '../reading';
import type { ImportedTitle } from '../types';
import { joinParts, longestPrefix, splitName } from './episodeNames';

export interface Episode {
  /** "Series: Episode", where either side may hold a colon of its own. */
  name: string;
  year: number | undefined;
  isRated: boolean;
  note: string | undefined;
}

/** For a series with no row of its own, only its other episodes show where its name ends. */
function seriesNamer(episodes: Episode[]) {
  const split = episodes.map(({ name }) => splitName(name));
  const byStem = groupInto(split, parts => joinParts(parts, parts.length - 1));
  return (parts: string[]) => {
    const first = joinParts(parts, 1);
    const isInParts = /^part /i.test(parts[parts.length - 1] ?? '');
    const shared = longestPrefix(
      isInParts ? parts.slice(0, -1) : parts,
      prefix => (byStem.get(prefix)?.length ?? 0) > 1,
    );
    return shared ?? first;
  };
}

/** Of a series and its remake, an episode belongs to the last to start before it. */
const runningIn = (newestFirst: ImportedTitle[], year = Infinity) =>
  newestFirst.find(series => (series.year ?? 0) <= year) ?? newestFirst[0];

/** Episodes add no titles of their own. A rated one counts as progress in an unfinished series. */
export async function foldEpisodes(
  episodes: Episode[],
  reading: Reading,
): Promise<void> {
  const oneOfEachYear = new Map<string, ImportedTitle>();
  reading.titles.forEach(title => {
    if (title.form === 'series') {
      oneOfEachYear.set(title.nameMark, title);
    }
  });
  const listed = groupInto(
    Array.from(oneOfEachYear.values()).sort(
      (a, b) => (b.year ?? 0) - (a.year ?? 0),
    ),
    title => title.nameKey,
  );
  const unlistedName = seriesNamer(episodes);

  await inSlices(episodes, reading, ({ name, year, isRated, note }) => {
    const parts = splitName(name);
    const prefix = longestPrefix(parts, each => listed.has(nameKey(each)));
    const series =
      runningIn(listed.get(nameKey(prefix ?? '')) ?? [], year) ??
      titleFor({ name: unlistedName(parts), form: 'series' }, reading);
    if (!series) {
      return;
    }
    addNote(series, note);
    reading.skip(
      isRated
        ? 'Ratings of single episodes'
        : 'Single episodes, listed as their series',
    );
    if (isRated && series.status !== 'watched') {
      series.status = 'watching';
      series.episodesWatched = (series.episodesWatched ?? 0) + 1;
    }
  });
}
