import fc from 'fast-check';
import { GENRE_IDS } from '../../src/constants/genres';
import { genreSplit } from '../../src/domain/genreSplit';
import { titlesThisYear } from '../../src/domain/goals';
import { defaultMinutes, entryMinutes } from '../../src/domain/minutes';
import { moodSpread } from '../../src/domain/moodSpread';
import { ratingTrend } from '../../src/domain/ratings';
import {
  rankRecommenders,
  suggestRecommenders,
} from '../../src/domain/recommenders';
import { loggedYears, yearReview } from '../../src/domain/yearReview';
import { aLibrary, anEntry, aSeries, aTitle, TODAY } from '../support/builders';

const film = aTitle();
const logged = (...fields) =>
  aLibrary({
    titles: [film],
    entries: fields.map(entry => anEntry(film, entry)),
  });
const splitOf = library => genreSplit(library, library.entries);

describe('the genre split', () => {
  test('shares minutes equally, and keeps untagged ones', () => {
    expect(
      splitOf(
        logged(
          { minutes: 100, genres: ['drama', 'comedy', 'crime'] },
          { minutes: 20 },
          { minutes: undefined, genres: ['music'] },
        ),
      ),
    ).toEqual([
      { genre: 'comedy', minutes: 34 },
      { genre: 'crime', minutes: 33 },
      { genre: 'drama', minutes: 33 },
      { genre: 'untagged', minutes: 20 },
    ]);
  });

  test('always adds up to the minutes logged', () => {
    const entry = fc.record({
      minutes: fc.integer({ min: 1, max: 1440 }),
      genres: fc.subarray([...GENRE_IDS]),
    });
    const total = rows =>
      rows.reduce((minutes, row) => minutes + row.minutes, 0);
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 40 }), entries => {
        expect(total(splitOf(logged(...entries)))).toBe(total(entries));
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

test('the trend averages Monday-to-Sunday weeks, and leaves gaps', () => {
  const weeks = ratingTrend(
    logged(
      { date: '2026-10-18', stars: 1 },
      { date: '2026-10-19', stars: 2 },
      { date: '2026-12-22', stars: undefined },
      { date: '2026-12-28', stars: 5 },
      { date: '2027-01-03', stars: 2.5 },
      { date: '2027-01-04', stars: 4 },
      { date: TODAY, stars: undefined },
    ),
    TODAY,
  );
  expect(weeks[0].monday).toBe('2026-10-19');
  expect(weeks.map(week => week.average)).toEqual([
    2,
    ...Array(9).fill(undefined),
    3.75,
    4,
  ]);
});

test('the yearly count is of distinct titles in this calendar year', () => {
  expect(titlesThisYear(logged({ date: '2027-01-01' }, {}), TODAY)).toBe(1);
  expect(titlesThisYear(logged({ date: '2026-12-31' }), TODAY)).toBe(0);
});

test.each([
  ['a film’s runtime', aTitle({ runtimeMin: 88, episodeMin: 20 }), 3, 88],
  ['minutes per episode times episodes', aSeries(), 3, 135],
  [
    'the runtime of anime with no episode length',
    aTitle({ kind: 'anime', runtimeMin: 125 }),
    1,
    125,
  ],
  ['empty above 1,440', aSeries(), 33, undefined],
  ['empty where nothing is known', aTitle(), 1, undefined],
])('default minutes are %s', (_, title, episodes, minutes) => {
  expect(defaultMinutes(title, episodes)).toBe(minutes);
});

test('unknown minutes count as the title’s once those are known', () => {
  const series = aSeries();
  const entry = anEntry(series, { minutes: undefined, episodes: 2 });
  expect(
    entryMinutes(
      aLibrary({ titles: [{ ...series, episodeMin: undefined }] }),
      entry,
    ),
  ).toBeUndefined();
  expect(entryMinutes(aLibrary({ titles: [series] }), entry)).toBe(90);
});

test('moods are counted with the three genres most often behind each', () => {
  const { entries } = logged(
    { mood: 2 },
    { mood: undefined, genres: ['drama'] },
    { mood: 7, genres: ['thriller', 'crime'] },
    { mood: 7, genres: ['thriller', 'action', 'music'] },
  );
  expect(moodSpread(entries)).toEqual([
    { mood: 7, watches: 2, genres: ['thriller', 'action', 'crime'] },
    { mood: 2, watches: 1, genres: [] },
  ]);
});

describe('with tips from three people', () => {
  const titles = [
    aTitle({ name: 'A', recommendedBy: 'Maya', status: 'watched' }),
    aSeries({ name: 'B', recommendedBy: ' MAYA ', status: 'watching' }),
    aTitle({ name: 'C', recommendedBy: 'maya' }),
    aTitle({ name: 'D', recommendedBy: 'Dad', status: 'watched', rating: 4.5 }),
    aTitle({ name: 'E', recommendedBy: 'Jonas' }),
    aTitle({ name: 'F', status: 'watched' }),
  ];
  const library = aLibrary({
    titles,
    entries: [
      anEntry(titles[0], {
        date: '2024-02-29',
        stars: 5,
        minutes: 100,
        genres: ['drama'],
      }),
      anEntry(titles[1], {
        date: '2024-12-30',
        stars: 1,
        minutes: 45,
        mood: 2,
      }),
      anEntry(titles[1], {
        date: '2024-12-31',
        stars: 2,
        minutes: 45,
        mood: 2,
      }),
      anEntry(titles[1], { date: '2025-01-01', stars: 3, minutes: 45 }),
      anEntry(titles[5], { date: '2021-06-01' }),
    ],
  });

  test('each rated title counts once towards its recommender', () => {
    expect(rankRecommenders(library)).toEqual([
      { name: 'Dad', tips: 1, watched: 1, average: 4.5 },
      { name: 'Maya', tips: 3, watched: 1, average: (5 + 2) / 2 },
      { name: 'Jonas', tips: 1, watched: 0, average: undefined },
    ]);
  });

  test('names used before are suggested, the commonest first', () => {
    expect(suggestRecommenders(titles, '')).toEqual(['Maya', 'Dad', 'Jonas']);
    expect(suggestRecommenders(titles, 'JO')).toEqual(['Jonas']);
  });

  test('a year’s review counts that year alone', () => {
    expect(loggedYears(library)).toEqual([2025, 2024, 2021]);
    const review = yearReview(library, 2024);
    expect(review).toMatchObject({
      watches: 3,
      minutes: 190,
      titles: 2,
      bestStreak: 2,
      topTitles: [
        { title: { name: 'A' }, average: 5 },
        { title: { name: 'B' }, average: 1.5, watches: 2 },
      ],
      genres: [
        { genre: 'drama', minutes: 100 },
        { genre: 'untagged', minutes: 90 },
      ],
      moods: [
        { mood: 2, watches: 2 },
        { mood: 6, watches: 1 },
      ],
      bestRecommender: { name: 'Maya', tips: 2, average: 3.25 },
    });
    expect(review.months.map(month => month.cells.length)).toEqual([
      31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
    ]);
    expect(review.months[1].cells.at(-1)).toEqual({
      day: '2024-02-29',
      minutes: 100,
      level: 3,
      week: 4,
      weekday: 3,
    });
    expect(yearReview(library, 2021).bestRecommender).toBeUndefined();
  });
});
