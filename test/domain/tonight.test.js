import fc from 'fast-check';
import {
  pickAnother,
  reasonsFor,
  titlesThatFit,
} from '../../src/domain/tonight';
import { aSeries, aTitle } from '../support/builders';

const film = aTitle({ runtimeMin: 90, genres: ['drama'] });
const series = aSeries({ status: 'watching', episodesWatched: 6 });
const unmeasured = aTitle();
const titles = [
  film,
  series,
  unmeasured,
  aTitle({ runtimeMin: 5, status: 'watched' }),
  aTitle({ runtimeMin: 5, status: 'dropped' }),
];

test.each([
  [{ minutes: 30 }, []],
  [{ minutes: 45 }, [series]],
  [{ minutes: 90 }, [film, series]],
  [{ minutes: 90, genre: 'drama' }, [film]],
  [{ kind: 'film' }, [film, unmeasured]],
])('what fits %j', (wish, fitting) => {
  expect(titlesThatFit(titles, wish)).toEqual(fitting);
});

test('the reasons name the time and the title’s standing', () => {
  expect(reasonsFor(series, { minutes: 60 })).toEqual([
    'An episode runs 45 min, leaving 15 min to spare.',
    'Episode 7 is next.',
  ]);
  expect(reasonsFor(film, { minutes: 90 })).toEqual([
    'It runs 1 h 30 min, just the time you have.',
    'It is waiting in your queue.',
  ]);
});

test('no pick repeats until all have been shown, and never twice in a row', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(999), { minLength: 6, maxLength: 6 }),
      chances => {
        let shown = [];
        const picks = chances.map(chance =>
          (shown = pickAnother(titles, shown, chance / 1000)).at(-1),
        );
        expect(picks.slice(0, 5).sort()).toEqual(
          titles.map(title => title.id).sort(),
        );
        expect(picks[5]).not.toBe(picks[4]);
      },
    ),
    { seed: 3 },
  );
  expect(pickAnother([], [], 0.5)).toEqual([]);
});
