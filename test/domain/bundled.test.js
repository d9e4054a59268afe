import * as v from 'valibot';
import { dependencies } from '../../package.json';
import licences from '../../src/constants/licences.json';
import { PROMPTS } from '../../src/constants/prompts';
import { promptFor } from '../../src/domain/prompts';
import { addStarters } from '../../src/domain/starters';
import { titleSchema } from '../../src/storage/schema';
import { aLibrary, context } from '../support/builders';

test('the 22 starters are valid, queued and of all five kinds', () => {
  const { titles } = addStarters(aLibrary(), context);
  expect(v.parse(v.array(titleSchema), titles)).toEqual(titles);
  expect(titles).toMatchObject(
    Array(22).fill({ status: 'queued', isStarter: true }),
  );
  expect(new Set(titles.map(title => title.kind)).size).toBe(5);
});

test('the prompt follows the day of the year, and wraps at 30', () => {
  expect(new Set(PROMPTS).size).toBe(30);
  expect([
    promptFor('2027-01-01', 0),
    promptFor('2027-01-30', 0),
    promptFor('2027-12-31', 0),
    promptFor('2027-01-29', 1),
  ]).toEqual([1, 0, 5, 0].map(index => PROMPTS[index]));
});

test('the licence list names every dependency (npm run licences)', () => {
  expect(licences.map(({ name }) => name)).toEqual([
    'Inter Tight',
    'Material Design Icons',
    ...Object.keys(dependencies),
  ]);
});
