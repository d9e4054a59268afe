import { BADGE_IDS, type BadgeId } from '../constants/badges';
import { KIND_IDS } from '../constants/kinds';
import type { Day, Library, RuleContext } from '../types/library';
import { daysAtDailyGoal, titlesThisYear } from './goals';
import { hasEpisodes } from './progress';

interface Progress {
  have: number;
  /** 0 while the goal behind the badge is off. */
  need: number;
}

export type BadgeStanding = { id: BadgeId } & ({ earnedAt: string } | Progress);

function countLoggedKinds({ titles, entries }: Library): number {
  const loggedTitleIds = new Set(entries.map(entry => entry.titleId));
  const loggedTitles = titles.filter(title => loggedTitleIds.has(title.id));
  return new Set(loggedTitles.map(title => title.kind)).size;
}

function genresLogged(library: Library): number {
  const genres = new Set<string>();
  const add = (genre: string) => genres.add(genre);
  library.entries.forEach(entry => entry.genres.forEach(add));
  return genres.size;
}

function hasCompletedSeries({ titles, entries }: Library): boolean {
  const completedSeries = titles.filter(
    title =>
      hasEpisodes(title.kind) && title.status === 'watched' && !title.isOneOff,
  );
  const seriesIds = new Set(completedSeries.map(title => title.id));
  return (
    seriesIds.size > 0 && entries.some(entry => seriesIds.has(entry.titleId))
  );
}

const PROGRESS: Record<BadgeId, (library: Library, today: Day) => Progress> = {
  'first-log': ({ entries }) => ({ have: entries.length, need: 1 }),
  'ten-logs': ({ entries }) => ({ have: entries.length, need: 10 }),
  'fifty-logs': ({ entries }) => ({ have: entries.length, need: 50 }),
  'week-streak': ({ settings }) => ({ have: settings.bestStreak, need: 7 }),
  'month-streak': ({ settings }) => ({ have: settings.bestStreak, need: 30 }),
  'all-kinds': library => ({
    have: countLoggedKinds(library),
    need: KIND_IDS.length,
  }),
  'ten-genres': library => ({ have: genresLogged(library), need: 10 }),
  'series-completed': library => ({
    have: Number(hasCompletedSeries(library)),
    need: 1,
  }),
  'daily-goal': library => ({
    have: daysAtDailyGoal(library),
    need: library.settings.dailyGoalMin > 0 ? 7 : 0,
  }),
  'yearly-goal': (library, today) => ({
    have: titlesThisYear(library, today),
    need: library.settings.yearlyGoalTitles,
  }),
};

export const badgeStandings = (library: Library, today: Day): BadgeStanding[] =>
  BADGE_IDS.map(
    id =>
      library.badges.find(badge => badge.id === id) ?? {
        id,
        ...PROGRESS[id](library, today),
      },
  );

/** Adds the badges that are now due. None is ever taken away. */
export function awardBadges(
  library: Library,
  { today, now }: RuleContext,
): Library {
  const due = badgeStandings(library, today).filter(
    badge => 'need' in badge && badge.need > 0 && badge.have >= badge.need,
  );
  return due.length === 0
    ? library
    : {
        ...library,
        badges: [
          ...library.badges,
          ...due.map(({ id }) => ({ id, earnedAt: now })),
        ],
      };
}
