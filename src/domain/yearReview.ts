import type { Library, WatchEntry } from '../types/library';
import { groupInto } from '../utils/collections';
import { dayOfMonth, monthEndsOf, yearOf } from '../utils/days';
import { sum } from '../utils/numbers';
import { compareText } from '../utils/text';
import { minutesByDay } from './activity';
import { genreSplit } from './genreSplit';
import { heatCells } from './heatMap';
import { getTitle } from './library';
import { totalMinutes } from './minutes';
import { moodSpread } from './moodSpread';
import { entriesInYear } from './periods';
import { averageStars } from './ratings';
import { rankRecommenders } from './recommenders';
import { bestStreak } from './streaks';

const TOP_TITLES = 5;

/** Years that have entries, latest first. */
export const loggedYears = (library: Library) =>
  [...new Set([...minutesByDay(library).keys()].map(yearOf))].sort(
    (a, b) => b - a,
  );

/** Best rated first, then most watched. */
const rankTitles = (library: Library, entries: readonly WatchEntry[]) =>
  [...groupInto(entries, entry => entry.titleId)]
    .map(([id, watches]) => ({
      title: getTitle(library, id),
      watches: watches.length,
      average: averageStars(watches),
      minutes: totalMinutes(library, watches),
    }))
    .sort(
      (a, b) =>
        (b.average ?? 0) - (a.average ?? 0) ||
        b.minutes - a.minutes ||
        compareText(a.title.name, b.title.name),
    );

export function yearReview(library: Library, year: number) {
  const entries = entriesInYear(library, year);
  const thatYear = { ...library, entries };
  const ranked = rankTitles(library, entries);
  const rated = ranked
    .filter(({ average }) => average !== undefined)
    .map(({ title }) => title);
  return {
    watches: entries.length,
    minutes: sum(ranked.map(({ minutes }) => minutes)),
    titles: ranked.length,
    bestStreak: bestStreak(thatYear).days,
    months: monthEndsOf(year).map(end => ({
      end,
      cells: heatCells(thatYear, end, dayOfMonth(end)),
    })),
    topTitles: ranked.slice(0, TOP_TITLES),
    genres: genreSplit(library, entries),
    moods: moodSpread(entries),
    bestRecommender: rankRecommenders({ ...thatYear, titles: rated })[0],
  };
}

export type YearReview = ReturnType<typeof yearReview>;
