import type { Day } from '../../../types/library';
import { groupInto } from '../../../utils/collections';
import { sum } from '../../../utils/numbers';
import { nameKey } from '../../../utils/text';
import { readEpisodes, readMinutes } from '../cells/numbers';
import { tidyName } from '../cells/texts';
import { titleFor } from '../collect';
import { during, inSlices, type Reading } from '../reading';
import { worksOf } from './netflixTitles';

export const NETFLIX = 'Netflix';

export interface Play {
  /** The title as Netflix wrote it. */
  cell: string;
  date: Day;
  seconds?: number;
}

const SHORTEST_WATCH_MINUTES = 5;

/** Turns the plays of either Netflix file into one watch for each title and day. */
export async function addPlays(plays: Play[], reading: Reading): Promise<void> {
  const works = await worksOf(
    plays.map(play => play.cell),
    during(reading, 0, 0.6),
  );
  const sittings = groupInto(plays, ({ cell, date }) => {
    const work = works.get(cell);
    return work && `${date} ${work.form} ${nameKey(work.name)}`;
  });

  await inSlices(
    Array.from(sittings.values()),
    during(reading, 0.6, 1),
    sitting => {
      const [{ cell, date, seconds }] = sitting;
      const isTimed = seconds !== undefined;
      const played = sum(sitting.map(play => play.seconds ?? 0)) / 60;
      if (isTimed && played < SHORTEST_WATCH_MINUTES) {
        reading.skip(
          `Plays under ${SHORTEST_WATCH_MINUTES} minutes`,
          sitting.length,
        );
        return;
      }
      const work = works.get(cell);
      // Asked once for each row, so that each row without a usable name is counted.
      const [title] = sitting.map(() => work && titleFor(work, reading));
      if (!title) {
        return;
      }
      // Netflix knows no status or total, so its titles stay out of the queue.
      title.isOneOff = true;
      const minutes = readMinutes(String(Math.round(played)), reading);
      if (title.form === 'series') {
        const episodes = new Set(sitting.map(play => tidyName(play.cell)));
        title.watches.push({
          date,
          minutes,
          episodes: readEpisodes(String(episodes.size), reading),
          filmNames: sitting.flatMap(
            play => works.get(play.cell)?.filmName ?? [],
          ),
        });
      } else if (isTimed) {
        title.watches.push({ date, minutes });
      } else {
        sitting.forEach(() => title.watches.push({ date }));
      }
    },
  );
}
