import { anEntry, aTitle } from '../support/builders';
import { expect, test } from './support/app';

const storedSettings = async app =>
  JSON.parse((await app.stored()).settings).settings;

test('a goal is written only when its slider is released', async ({ app }) => {
  const titles = Array.from({ length: 9 }, () => aTitle());
  await app.open({ titles, entries: titles.map(title => anEntry(title)) });
  await app.tap('Settings');
  const { x, y, width } = await app.page
    .getByRole('slider', { name: 'Yearly titles goal' })
    .boundingBox();
  await app.page.mouse.move(x + 30, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 11, y + 20, { steps: 10 });
  await expect(app.field('Yearly titles goal')).toHaveValue(/^[1-9]$/);
  await app.page.mouse.move(x + width, y + 20, { steps: 10 });
  expect((await storedSettings(app)).yearlyGoalTitles).toBe(50);
  await app.page.mouse.up();
  await expect
    .poll(() => storedSettings(app))
    .toMatchObject({ yearlyGoalTitles: 1000 });
  expect((await app.stored()).badges).not.toContain('yearly-goal');
});

test('goals can be stepped and typed, and 0 hides a ring', async ({ app }) => {
  await app.open({});
  await app.tap('Settings');
  await app.tap('+5, Daily minutes goal');
  await app.tap('−1, Yearly titles goal');
  await expect
    .poll(() => storedSettings(app))
    .toMatchObject({ dailyGoalMin: 65, yearlyGoalTitles: 49 });
  await app.field('Daily minutes goal').fill('601');
  await app.field('Daily minutes goal').press('Enter');
  await expect(app.alert('Enter a whole number from 0 to 600')).toBeVisible();
  await app.field('Daily minutes goal').fill('0');
  await app.tap('Back');
  await expect(app.image(/^Today:/)).toBeHidden();
  await app.tab('Ledger');
  await expect(app.group('Goals').getByRole('img')).toHaveAccessibleName(
    'This year: 0 of 49 titles',
  );
});

test('a goal that cannot be saved goes back to what is stored', async ({
  app,
}) => {
  await app.open({});
  await app.tap('Settings');
  await app.breakWrites();
  await app.tap('+5, Daily minutes goal');
  await expect(app.alert("Couldn't save — try again")).toBeVisible();
  await expect(app.field('Daily minutes goal')).toHaveValue('60');
});

test('removing starters says how many will go, and keeps those the viewer has made theirs', async ({
  app,
}) => {
  await app.open();
  await app.tap('Add 22 starter titles');
  await app.tap('Log a watch');
  await app.fillEntry({ title: 'parasite' });
  await app.save();
  await app.tap('Settings');
  await app.tap(/^Remove starter titles that have no entries/);
  await expect(app.heading('Remove 21 starter titles?')).toBeVisible();
  await app.answer('Remove');
  await app.tap('Back');
  await app.tab('Queue');
  await expect(app.queueRows()).toHaveText([/Parasite/]);
});

test('About gives the version, the promise and the licences', async ({
  app,
}) => {
  await app.open({});
  await app.tap('Settings');
  await expect(
    app.text(
      /^Reelember \d+\.\d+\.\d+ works fully offline.*no ads and no analytics/,
    ),
  ).toBeVisible();
  await app.tap(/^Licences/);
  await expect(app.text('Inter Tight').locator('..')).toContainText('OFL-1.1');
});
