import fc from 'fast-check';
import { lastSevenDays } from '../../src/domain/activity';
import { heatCells } from '../../src/domain/heatMap';
import { entriesInLastDays } from '../../src/domain/periods';
import { bestStreak, currentStreak } from '../../src/domain/streaks';
import { localDayOf } from '../../src/utils/clock';
import { isDay } from '../../src/utils/days';
import { aLibrary, anEntry, aTitle, TODAY } from '../support/builders';
import { shiftDay } from '../support/recount';

const title = aTitle();
const loggedOn = (...dates) =>
  aLibrary({
    titles: [title],
    entries: dates.map(date => anEntry(title, { date })),
  });

describe.each([
  ['Pacific/Auckland', '2027-01-06T12:00:00Z'],
  ['America/Los_Angeles', '2027-01-08T07:30:00Z'],
  ['America/Santiago', '2027-01-08T02:59:00Z'],
  ['Asia/Kolkata', '2027-01-06T18:30:00Z'],
  ['UTC', '2027-01-07T00:00:00Z'],
])('in %s', (zone, edgeOfTheSeventh) => {
  beforeAll(() => setTimeZone(zone));

  test('the date is the local one', () => {
    expect(localDayOf(edgeOfTheSeventh)).toBe('2027-01-07');
  });

  test('a streak runs over New Year', () => {
    expect(
      currentStreak(
        loggedOn('2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'),
        '2027-01-02',
      ),
    ).toBe(4);
  });

  test('several entries on a day are one day', () => {
    expect(bestStreak(loggedOn(TODAY, TODAY, '2027-01-06', TODAY))).toEqual({
      days: 2,
      end: TODAY,
    });
  });

  test('every 84-day window holds consecutive dates in Monday-to-Sunday columns', () => {
    fc.assert(
      fc.property(fc.nat(730), offset => {
        const last = shiftDay('2026-01-01', offset);
        const cells = heatCells(loggedOn(), last);
        const days = Array.from({ length: 84 }, (_, index) =>
          shiftDay(last, index - 83),
        );
        expect(cells.map(cell => [cell.day, cell.weekday])).toEqual(
          days.map(day => [day, (new Date(day).getUTCDay() + 6) % 7]),
        );
        expect(cells[83].week).toBe(cells[83].weekday === 6 ? 11 : 12);
      }),
      // The examples end just after the clock changes of April and September.
      { seed: 1, numRuns: 30, examples: [[100], [275]] },
    );
  });
});

test.each([
  ['ends today', ['2027-01-06', TODAY], 2],
  ['ends yesterday while today is empty', ['2027-01-05', '2027-01-06'], 2],
  ['is over after an empty yesterday', ['2027-01-04', '2027-01-05'], 0],
  ['leaves out a date that lies in the future', [TODAY, '2027-01-08'], 1],
  ['does not start in the future', ['2027-01-08'], 0],
])('the current streak %s', (_, dates, days) => {
  expect(currentStreak(loggedOn(...dates), TODAY)).toBe(days);
});

test.each([
  [undefined, 1],
  [1, 1],
  [29, 1],
  [30, 2],
  [89, 2],
  [90, 3],
  [179, 3],
  [180, 4],
])('a day of %s minutes is level %i', (minutes, level) => {
  const cells = heatCells(
    aLibrary({ titles: [title], entries: [anEntry(title, { minutes })] }),
    TODAY,
  );
  expect(cells.slice(-2).map(cell => cell.level)).toEqual([0, level]);
});

test('the last 7 and the last 90 days include today', () => {
  const library = loggedOn(
    '2026-10-09',
    '2026-10-10',
    '2026-12-31',
    '2027-01-01',
    TODAY,
    TODAY,
    '2027-01-08',
  );
  expect(lastSevenDays(library, TODAY).map(day => day.minutes)).toEqual([
    60, 0, 0, 0, 0, 0, 120,
  ]);
  expect(entriesInLastDays(library, TODAY, 90)).toEqual(
    library.entries.slice(1, 6),
  );
});

test('only a date that exists is a day', () => {
  expect(
    [
      '2028-02-29',
      '2027-02-29',
      '2027-13-01',
      '2027-1-7',
      '2027-01-00',
      '',
    ].filter(isDay),
  ).toEqual(['2028-02-29']);
});
