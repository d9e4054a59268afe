import { GENRE_IDS } from '../../../src/constants/genres';
import { KIND_IDS } from '../../../src/constants/kinds';
import { STATUS_IDS } from '../../../src/constants/statuses';
import { aDraft, TODAY } from '../../support/builders';
import { shiftDay } from '../../support/recount';

const at = (items, number) => items[number % items.length];

/**
 * Everything a viewer can do, as [weight, move]. Each move is fixed from the library as it was
 * shown, so that one made while another is pending may aim at something that is already gone.
 */
export function movesFor({ titles, entries }, backup, [a, b, c]) {
  const title = at(titles, a) ?? { id: 'gone' };
  const entry = at(entries, b) ?? { id: 'gone', titleId: 'gone' };
  const genres = GENRE_IDS.slice(c % 14, (c % 14) + (b % 4));
  const facts = {
    name: `Title ${a % 9}`,
    kind: at(KIND_IDS, b),
    genres,
    episodesTotal: c % 6 || undefined,
    episodeMin: 20,
    runtimeMin: a % 3 ? 90 : undefined,
  };
  const fields = {
    date: shiftDay(TODAY, -(c % (a % 4 ? 9 : 100))),
    minutes: b % 200 || undefined,
    stars: c % 6 || undefined,
    episodes: a % 4 || undefined,
    genres,
    note: '雨'.repeat(c % 3 ? 5000 : 0),
  };

  // An Undo is used up by trying it, whether or not it works.
  const spend = undos => undos.splice(-1 - (a % 2), 1)[0];

  return [
    [3, app => app.addTitles([facts])],
    [2, app => app.editTitle(title.id, facts)],
    [1, app => app.setStatus(title.id, at(STATUS_IDS, b))],
    [2, app => app.stepEpisodes(title.id, b % 3 ? 1 : -1)],
    [2, app => app.markWatched(title.id)],
    [2, app => app.drop(title.id)],
    [1, app => app.restartTitle(title.id)],
    [1, app => app.addToQueue(title.id)],
    [2, app => app.deleteTitle(title.id, b % 3 ? 'keep' : 'delete')],
    [14, app => app.addEntry(aDraft(title, fields), b % 2)],
    [5, app => app.addEntry(aDraft(facts, fields))],
    [3, app => app.editEntry(entry.id, aDraft({ id: entry.titleId }, fields))],
    [3, app => app.editEntry(entry.id, aDraft(title, fields))],
    [4, app => app.deleteEntry(entry.id)],
    [
      1,
      app =>
        app.setGoals({ dailyGoalMin: 5 * (a % 20), yearlyGoalTitles: b % 5 }),
    ],
    [5, Object.assign((_, undos) => spend(undos)?.(), { spend })],
    [1, app => app.restore(backup)],
    [1, app => (a % 4 === 0 ? app.store.erase() : app.start('empty'))],
  ].flatMap(([weight, move]) => Array(weight).fill(move));
}
