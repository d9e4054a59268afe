import { findNamesakes } from '../../src/domain/duplicates';
import { filterLog, withMonthHeadings } from '../../src/domain/log';
import { filterQueue } from '../../src/domain/queue';
import { sortedQueue } from '../../src/domain/queueOrder';
import { shelf } from '../../src/domain/shelves';
import { soleNamesake, suggestTitles } from '../../src/domain/suggestions';
import { aLibrary, anEntry, aSeries, aTitle } from '../support/builders';

const names = titles => titles.map(title => title.name);
const changed = day => ({ statusChangedAt: `2026-05-${day}T10:00:00.000Z` });

const titles = [
  aTitle({
    name: 'Amélie',
    director: 'Jean-Pierre Jeunet',
    genres: ['romance'],
    status: 'watched',
    ...changed(28),
  }),
  aTitle({
    name: 'The Queen’s Gambit',
    recommendedBy: 'Søren',
    ...changed(11),
  }),
  aTitle({ name: 'Low Orbit', genres: ['sci-fi'], ...changed(12) }),
  aSeries({
    name: 'がっこう',
    genres: ['sci-fi'],
    status: 'watching',
    ...changed(10),
  }),
  aTitle({ name: 'Orbit', status: 'dropped' }),
  aTitle({ name: 'Orbital', status: 'watched', isOneOff: true }),
];
const queue = sortedQueue(aLibrary({ titles }), 'status');
const shown = filter =>
  names(filterQueue(queue, { query: '', ...filter }).shown);

describe('the queue', () => {
  test('runs watching, queued, watched, latest first, without dropped titles or one-offs', () => {
    expect(shown()).toEqual([
      'がっこう',
      'Low Orbit',
      'The Queen’s Gambit',
      'Amélie',
    ]);
  });

  test.each([
    [{ query: ' AMELIE ' }, ['Amélie']],
    [{ query: 'jeunet' }, ['Amélie']],
    [{ query: "queen's" }, ['The Queen’s Gambit']],
    [{ query: 'soren' }, ['The Queen’s Gambit']],
    [{ query: 'かっこう' }, []],
    [{ query: '.*' }, []],
    [{ query: 'sci-fi', kind: 'film' }, ['Low Orbit']],
    [{ query: 'sci-fi', status: 'watching' }, ['がっこう']],
    [{ status: 'dropped' }, ['Orbit']],
  ])('%j finds %j', (filter, found) => {
    expect(shown(filter)).toEqual(found);
  });

  test('counts dropped matches only for a search under All', () => {
    const dropped = filter => filterQueue(queue, filter).droppedMatches;
    expect(
      [
        { query: 'orbit' },
        { query: '' },
        { query: 'orbit', status: 'queued' },
        { query: 'orbit', kind: 'anime' },
      ].map(dropped),
    ).toEqual([1, 0, 0, 0]);
  });
});

test('a shelf holds the ten latest titles of its status', () => {
  const many = [14, 21, 10, 19, 12, 17, 11, 20, 15, 13, 18, 16].map(day =>
    aTitle({ name: String(day), ...changed(day) }),
  );
  expect(names(shelf([titles[0], ...many], 'queued')).join()).toBe(
    '21,20,19,18,17,16,15,14,13,12',
  );
});

test('a typed name suggests the closest titles, one-offs too', () => {
  expect(names(suggestTitles(titles, 'orbit'))).toEqual([
    'Orbit',
    'Orbital',
    'Low Orbit',
  ]);
  expect(soleNamesake(titles, 'ORBITAL')).toBe(titles[5]);
  expect(
    soleNamesake([...titles, aTitle({ name: 'orbital' })], 'Orbital'),
  ).toBeUndefined();
});

test('namesakes are told apart only by two known years', () => {
  const remakes = [aTitle({ year: 1962 }), aTitle({ year: 2021 }), aTitle()];
  expect(findNamesakes(remakes, 'harbour  lights', 2021)).toEqual(
    remakes.slice(1),
  );
  expect(findNamesakes(remakes, 'harbour lights')).toEqual(remakes);
});

describe('the log', () => {
  const entries = [
    anEntry(titles[0], { date: '2027-01-01', stars: 3.5, mood: undefined }),
    anEntry(titles[2], { date: '2026-12-31', note: 'Like Amélie in space' }),
    anEntry(titles[2], {
      date: '2027-01-01',
      stars: undefined,
      createdAt: '2027-01-01T22:00:00.000Z',
    }),
  ];
  const library = aLibrary({ titles, entries });

  test('runs newest first under month headings', () => {
    expect(
      withMonthHeadings(library, filterLog(library, { query: '' })),
    ).toEqual([
      { month: '2027-01-01', watches: 2, minutes: 120 },
      entries[2],
      entries[0],
      { month: '2026-12-01', watches: 1, minutes: 60 },
      entries[1],
    ]);
  });

  test('is searched by title and note, and filtered by stars and mood', () => {
    expect(filterLog(library, { query: 'amelie' })).toEqual([
      entries[0],
      entries[1],
    ]);
    expect(filterLog(library, { query: '', stars: 4 })).toEqual([
      entries[0],
      entries[1],
    ]);
    expect(filterLog(library, { query: 'orbit', stars: 4, mood: 6 })).toEqual([
      entries[1],
    ]);
  });
});
