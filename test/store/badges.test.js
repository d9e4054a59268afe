import { GENRE_IDS } from '../../src/constants/genres';
import { KIND_IDS } from '../../src/constants/kinds';
import {
  aDraft,
  aLibrary,
  anEntry,
  aSeries,
  aTitle,
  NOW,
  TODAY,
} from '../support/builders';
import { shiftDay } from '../support/recount';
import { launchWith } from '../support/stored';

const watchedOnce = (titles, fieldsAt = () => ({})) => ({
  titles,
  entries: titles.map((title, index) => anEntry(title, fieldsAt(index))),
});
const films = (count, fieldsAt) =>
  watchedOnce(
    Array.from({ length: count }, () => aTitle()),
    fieldsAt,
  );
const daysApart = gap => count =>
  films(count, index => ({ date: shiftDay(TODAY, -gap * index) }));

async function earned(contents, goals = {}) {
  const app = await launchWith(aLibrary(contents));
  await app.setGoals(goals);
  return app.library.badges.map(badge => badge.id);
}

test.each([
  ['first-log', 1, films],
  ['ten-logs', 10, films],
  ['fifty-logs', 50, films],
  ['week-streak', 7, daysApart(1)],
  ['month-streak', 30, daysApart(1)],
  [
    'all-kinds',
    5,
    count =>
      watchedOnce(KIND_IDS.slice(0, count).map(kind => aTitle({ kind }))),
  ],
  [
    'ten-genres',
    10,
    count => films(count, index => ({ genres: [GENRE_IDS[index]] })),
  ],
  ['daily-goal', 7, daysApart(2)],
  ['yearly-goal', 50, films],
])('%s is earned at %i and not before', async (id, count, contentsWith) => {
  expect(await earned(contentsWith(count - 1))).not.toContain(id);
  expect(await earned(contentsWith(count))).toContain(id);
});

test.each([
  [true, watchedOnce([aSeries({ kind: 'anime', status: 'watched' })])],
  [false, watchedOnce([aSeries({ status: 'watching' })])],
  [false, watchedOnce([aSeries({ status: 'watched', isOneOff: true })])],
  [false, watchedOnce([aTitle({ status: 'watched' })])],
  [false, { titles: [aSeries({ status: 'watched' })] }],
])('a completed series is %s in case %#', async (isEarned, contents) => {
  expect((await earned(contents)).includes('series-completed')).toBe(isEarned);
});

test('all-kinds ignores a kind whose titles have no entries', async () => {
  const titles = KIND_IDS.map(kind => aTitle({ kind }));
  const entries = titles.slice(1).map(title => anEntry(title));

  expect(await earned({ titles, entries })).not.toContain('all-kinds');
});

test('a goal of 0 earns nothing', async () => {
  expect(
    await earned(daysApart(2)(8), { dailyGoalMin: 0, yearlyGoalTitles: 0 }),
  ).toEqual(['first-log']);
});

test('a badge is announced once and outlives its entry, while the best streak falls', async () => {
  const title = aTitle();
  const onBadgesEarned = jest.fn();
  const app = await launchWith(aLibrary({ titles: [title] }), {
    onBadgesEarned,
  });
  await app.addEntry(aDraft(title));
  expect(app.library.settings).toMatchObject({
    bestStreak: 1,
    bestStreakEnd: TODAY,
  });
  await app.deleteEntry(app.library.entries[0].id);
  expect(app.library.settings.bestStreak).toBe(0);
  await app.addEntry(aDraft(title));
  expect(app.library.badges).toEqual([{ id: 'first-log', earnedAt: NOW }]);
  expect(onBadgesEarned.mock.calls).toEqual([[app.library.badges]]);
});
