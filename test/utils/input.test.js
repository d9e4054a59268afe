import * as v from 'valibot';
import { formatDuration, plural } from '../../src/utils/format';
import {
  goalField,
  nameField,
  noteField,
  numberField,
} from '../../src/utils/formRules';

const outcome = (rule, text) => {
  const result = v.safeParse(rule, text);
  return result.success ? result.output : result.issues[0].message;
};

test.each([
  [' 90 ', 90],
  ['９０', 90],
  ['٩٠', 90],
  ['۹۰', 90],
  ['', undefined],
])('the number %j is read as %s', (text, number) => {
  expect(outcome(numberField({ min: 1, max: 1440 }), text)).toBe(number);
});

test.each(['0', '1441', '-5', '1.5', '1e2', '0x10', 'ninety'])(
  'the number %j is refused',
  text => {
    expect(outcome(numberField({ min: 1, max: 1440 }), text)).toBe(
      'Enter a whole number from 1 to 1,440',
    );
  },
);

test('a goal is required, and keeps to its step', () => {
  const goal = goalField({ min: 0, max: 600, step: 5 });
  expect(['0', '47', ''].map(text => outcome(goal, text))).toEqual([
    0,
    'Use steps of 5',
    'Enter a whole number from 0 to 600',
  ]);
});

test('limits count characters, so an emoji is one', () => {
  expect(outcome(nameField, '🎬'.repeat(200))).toHaveLength(400);
  expect(outcome(nameField, 'x'.repeat(201))).toBe(
    'Use at most 200 characters',
  );
  expect(outcome(noteField(), 'x'.repeat(5001))).toBe(
    'Use at most 5,000 characters',
  );
  expect(outcome(noteField('y'.repeat(6000)), 'x'.repeat(5500))).toHaveLength(
    5500,
  );
});

test('counts and durations are spelled out', () => {
  expect([0, 1, 3.5, 1234567].map(count => plural(count, 'star'))).toEqual([
    '0 stars',
    '1 star',
    '3.5 stars',
    '1,234,567 stars',
  ]);
  expect([45, 120, 512, 60_060].map(formatDuration)).toEqual([
    '45 min',
    '2 h',
    '8 h 32 min',
    '1,001 h',
  ]);
});
