import { aLibrary } from '../../support/builders';
import { launch, launchWith } from '../../support/stored';
import { ANSWERS, csv, sample } from './support';

async function importIn(zone, { storage }, file) {
  setTimeZone(zone);
  const app = await launch(storage);
  const { summary, write } = await app.previewImport(file, {
    answers: ANSWERS,
    onProgress: async () => {},
  });
  await write();
  return { summary, dates: app.library.entries.map(entry => entry.date) };
}

test.each(['trakt-export.zip', 'netflix-ViewingActivity.csv'])(
  '%s adds nothing when imported again in another time zone',
  async name => {
    const app = await launchWith(aLibrary());
    const { dates } = await importIn('Europe/Berlin', app, sample(name));
    expect(await importIn('America/New_York', app, sample(name))).toMatchObject(
      { summary: { titlesAdded: 0, watchesAdded: 0 }, dates },
    );
  },
);

test('plays since the last import are dated in the phone’s new zone', async () => {
  const app = await launchWith(aLibrary());
  const rows = [
    'Start Time,Duration,Title',
    '2024-06-01 23:30:00,01:30:00,Low Orbit',
    '2024-09-01 23:30:00,01:30:00,Low Orbit',
  ];
  await importIn('Europe/Berlin', app, csv(...rows.slice(0, 2)));
  expect((await importIn('America/New_York', app, csv(...rows))).dates).toEqual(
    ['2024-06-02', '2024-09-01'],
  );
});
