import type { Day } from '../../../types/library';
import { groupInto } from '../../../utils/collections';
import { readEpisodes } from '../cells/numbers';
import { UNDATED_WATCHES } from '../collect';
import type { Reading } from '../reading';
import type { ImportedTitle } from '../types';

interface Play {
  /** "season:number". Empty for a film, and for a show's summary that lists no episodes. */
  episode: string;
  stamp: string;
}

/** How often something was played, and when last. */
export interface Summary extends Play {
  count: number;
}

export interface Plays {
  history: Play[];
  summaries: Summary[];
}

const isUndated = ({ stamp }: Play) => stamp === '' || stamp.startsWith('1970');

/** The summaries repeat the history, so they only add a last play that it lacks. */
function allPlays({ history, summaries }: Plays, reading: Reading): Play[] {
  const plays: Play[] = [];
  const counts = new Map<string, number>();
  const stamps = new Set<string>();
  const add = (play: Play) => {
    plays.push(play);
    new Set([play.episode, '']).forEach(episode => {
      counts.set(episode, (counts.get(episode) ?? 0) + 1);
      stamps.add(`${episode} ${play.stamp}`);
    });
  };
  history.forEach(add);
  summaries.forEach(summary => {
    const lacking = () => summary.count - (counts.get(summary.episode) ?? 0);
    if (lacking() > 0 && !stamps.has(`${summary.episode} ${summary.stamp}`)) {
      add(summary);
    }
    reading.skip(UNDATED_WATCHES, lacking());
  });
  return plays;
}

/** Gives a title the watches, progress and status that its plays amount to. */
export function settlePlays(
  title: ImportedTitle,
  found: Plays,
  readDate: (stamp: string) => Day | undefined,
  reading: Reading,
): void {
  const plays = allPlays(found, reading);
  const dates = plays.flatMap(
    play =>
      (isUndated(play)
        ? reading.skip(UNDATED_WATCHES)
        : readDate(play.stamp)) ?? [],
  );
  if (title.form === 'film') {
    title.status = 'watched';
    title.watches = dates.map(date => ({ date }));
    return;
  }
  title.watches = Array.from(
    groupInto(dates, date => date),
    ([date, { length }]) => ({
      date,
      episodes: readEpisodes(String(length), reading),
    }),
  );
  // Season 0 holds the specials, which the aired total leaves out.
  const seen = new Set(
    plays.map(play => play.episode).filter(episode => /^[1-9]/.test(episode)),
  );
  title.episodesWatched = seen.size;
  if (title.status !== 'dropped') {
    title.status =
      seen.size >= (title.episodesTotal ?? Infinity) ? 'watched' : 'watching';
  }
}
