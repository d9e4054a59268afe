import fc from 'fast-check';
import { readPastedList } from '../../src/domain/pastedList';
import { aTitle } from '../support/builders';

const WHOLE = [
  '1917',
  '12 Angry Men',
  '2001: A Space Odyssey',
  '3:10 to Yuma',
  '(500) Days of Summer',
  '*batteries not included',
  'Blade Runner 2049',
  '8½',
  '300',
  '2.0',
  '9-1-1',
  '#Alive',
  '[REC]',
  'Birdman or (The Unexpected Virtue of Ignorance)',
  '千と千尋の神隠し',
  'Class of (9999)',
];
const MARKS = [
  '',
  '- ',
  '* ',
  '•',
  '\t• ',
  '– ',
  '1. ',
  '12) ',
  '(3) ',
  '4 - ',
  '#5 ',
  '- [ ] ',
  '- [x] ',
];

test('any list mark and year is taken off, and the name is left whole', () => {
  const line = fc.record({
    mark: fc.constantFrom(...MARKS),
    name: fc.constantFrom(...WHOLE),
    year: fc.constantFrom(undefined, 1957, 2019),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(line, { selector: ({ name }) => name }),
      fc.constantFrom('\n', '\r\n', '\n \n'),
      (lines, lineEnd) => {
        const text = lines
          .map(
            ({ mark, name, year }) =>
              `${mark}${name}${year ? ` (${year})` : ''}`,
          )
          .join(lineEnd);
        expect(readPastedList(text, [])).toEqual(
          lines.map(({ name, year }) => ({ name, year })),
        );
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

test('what will not be added is marked with the reason', () => {
  const titles = [aTitle({ name: 'Amélie', year: 2001 })];
  const lines = [
    'amelie',
    'Amélie (2030)',
    'Dune (1984)',
    '1.Dune (2021)',
    'DUNE',
    'x'.repeat(201),
    '-',
  ];
  expect(
    readPastedList(lines.join('\n'), titles).map(line => line.problem),
  ).toEqual([
    'already-there',
    undefined,
    undefined,
    undefined,
    'repeated',
    'too-long',
  ]);
});
