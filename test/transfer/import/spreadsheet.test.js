import {
  csv,
  expectSound,
  importFile,
  outline,
  read,
  refusalOf,
  skippedIn,
} from './support';

const ratingsOf = async (header, ratings, answers = {}) => {
  const rows = ratings.map((rating, index) => `Film ${index};${rating}`);
  const { library } = await importFile(csv(`Title;${header}`, ...rows), {
    answers,
  });
  return library.titles.map(title => title.rating);
};

test('reads any of year, date, rating and note, under the names that people use', async () => {
  const result = await importFile(
    csv(
      'Films',
      '',
      'Comments,Movie,Date watched,Stars,Release year',
      'Fine,Swan,2024-01-20,4,2021',
      ',swan,2024-02-20',
      'Long ago,Heron,,3',
      ',Total,,7',
    ),
  );
  expect(outline(result)).toEqual([
    'Swan (2021) watched | 2024-01-20 4★ | 2024-02-20',
    'Heron watched 3★',
  ]);
  expect(result.library.entries[0].note).toBe('Fine');
  expect(result.library.titles[1].note).toBe('Long ago');
  expect(result.summary.source).toBe('Spreadsheet');
  expect(skippedIn(result)).toEqual({ 'Closing rows, such as totals': 1 });
});

test('asks only about the titles that have no date or rating', async () => {
  const file = csv('Title,Rating', 'Swan,4', 'Heron,');
  expect((await read(file)).question.detail).toMatch(/1 title.*Heron/);
  expect(
    outline(await importFile(file, { answers: { status: 'queued' } })),
  ).toEqual(['Swan watched 4★', 'Heron queued']);
});

test('a "Watched" column may hold a word or a date', async () => {
  expect(
    outline(
      await importFile(
        csv('Title,Watched?', 'Swan,yes', 'Heron,No', 'Gull,20 Jan 2024'),
      ),
    ),
  ).toEqual(['Swan watched', 'Heron queued', 'Gull watched | 2024-01-20']);
});

test('a wide row that says "Anime" is not taken for the header', async () => {
  expect(
    outline(
      await importFile(csv('Title,Type,', 'Toudai,Anime,a tip'), {
        answers: { status: 'queued' },
      }),
    ),
  ).toEqual(['Toudai anime queued']);
});

test('in a single column, a comma is part of the name', async () => {
  expect(
    outline(
      await importFile(csv('Title', 'Sock, Interrupted'), {
        answers: { status: 'queued' },
      }),
    ),
  ).toEqual(['Sock, Interrupted queued']);
});

test('sequels under a header like Netflix’s are not folded into a series', async () => {
  const names = ['Moth: One', 'Moth: Two', 'Moth: Three'];
  const file = csv('Title,Date', ...names.map(name => `${name},20/01/2024`));
  expect(outline(await importFile(file))).toEqual(
    names.map(name => `${name} watched | 2024-01-20`),
  );
});

test.each([
  ['Rating', ['3,5', '4.0', '５'], [3.5, 4, 5]],
  ['Rating', ['7', '10', '3'], [3.5, 5, 1.5]],
  ['Score', ['70', '100'], [3.5, 5]],
  ['Rating (out of 10)', ['4'], [2]],
  [
    'Rating',
    ['8/10', '3 / 5', '90%', '★★★½', '★★☆☆☆', '4 stars'],
    [4, 3, 4.5, 3.5, 2, 4],
  ],
])('reads "%s" with %j', async (header, ratings, stars) => {
  expect(await ratingsOf(header, ratings)).toEqual(stars);
});

test('asks for the scale when one high rating could be a slip', async () => {
  expect(
    (await read(csv('Title,Rating', 'A,3', 'B,4', 'C,6'))).question.id,
  ).toBe('ratingScale');
  expect(await ratingsOf('Rating', [3, 4, 6], { ratingScale: '5' })).toEqual([
    3,
    4,
    undefined,
  ]);
});

test.each([
  '2024-01-31',
  '2024/1/31',
  '20240131',
  '2024年1月31日',
  '31/01/2024',
  '1/31/24',
  '31.1.2024',
  '31-Jan-24',
  'January 31st, 2024',
  'Wed, 31 Jan 2024',
  '1/31/2024 11:30 PM',
  '2024-02-01T01:00:00+02:00',
  '45322',
  '３１/１/２０２４',
])('reads the date %s', async date => {
  expect(
    outline(await importFile(csv('Title;Watched on', `Swan;${date}`))),
  ).toEqual(['Swan watched | 2024-01-31']);
});

test('a late date settles the order for the early ones', async () => {
  expect(
    outline(
      await importFile(csv('Title,Seen on', 'Swan,3/4/2024', 'Swan,3/20/2024')),
    ),
  ).toEqual(['Swan watched | 2024-03-04 | 2024-03-20']);
});

test('dates in both orders get a message that shows them', async () => {
  expect(
    await refusalOf(csv('Title,Seen on', 'A,20/3/2024', 'B,3/21/2024')),
  ).toMatch(/20\/3\/2024.*3\/21\/2024/);
});

test('whatever cannot be kept is counted', async () => {
  const result = await importFile(
    csv(
      'Title,Year,Date,Rating,Note,Cinema',
      'Future,2021,2027-01-08,4',
      'Leap,20211,2023-02-29,great',
      `Long,,2024-01-01,3.7,${'a'.repeat(100_000)},Rex`,
      `${'n'.repeat(201)},,2024-01-01`,
      ',,2024-01-01',
    ),
  );
  expect(outline(result)).toEqual([
    'Future (2021) watched 4★',
    'Leap watched',
    'Long watched | 2024-01-01 3.5★',
  ]);
  expect(result.library.entries[0].note).toBe('a'.repeat(100_000));
  expect(skippedIn(result)).toEqual({
    'Watches dated in the future': 1,
    'Watches with an unreadable date': 1,
    'Unreadable years': 1,
    'Unreadable ratings': 1,
    'Fractions finer than half a star': 1,
    'Rows with a title over 200 characters': 1,
    'Rows without a title': 1,
    'Cells in other columns': 1,
  });
  expectSound(result.library);
});
