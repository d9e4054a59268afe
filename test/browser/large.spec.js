import { anEntry, aSeries } from '../support/builders';
import { expect, test } from './support/app';

const MOST_ROWS_MOUNTED = 60;

async function expectFewRows(rows) {
  await expect(rows.first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(MOST_ROWS_MOUNTED);
}

test('every flow works with 50,000 entries, and no list mounts them all', async ({
  app,
}) => {
  test.slow();
  await app.open(undefined, { url: '/?demo=50000' });
  await app
    .group('Continue watching')
    .getByRole('button', { name: '+1' })
    .first()
    .click();
  await app.tap('Log 1 episode');
  await app.fillEntry({ note: 'A needle in the haystack' });
  await app.save();

  await app.tab('Log');
  await expectFewRows(app.entryRows());
  await app.field('Search').fill('needle');
  await expect(app.entryRows()).toHaveCount(1);

  await app.tab('Queue');
  await app.tap('Sort');
  await app.choose('My rating');
  await expectFewRows(app.queueRows());
  await app.tap('Add title');
  await app.tap('Paste a list');
  await app.field('Titles, one a line').fill('1917\nLow Orbit');
  await app.field('Recommended by').fill('Ottoline');
  await app.tap('Add 1 title');
  await app.field('Search').fill('ottoline');
  await expect(app.queueRows()).toHaveText([/1917/]);
  await app.tap('Pick for tonight');
  await app.tap('Pick');
  await app.tap('Another');
  await expect(app.group('Why this one')).toContainText(/2 of [\d,]+/);
  await app.tap('Back');

  await app.tab('Ledger');
  await app.row('Maya').click();
  await expectFewRows(app.sheet().getByRole('button'));
  await app.tap('Close');
  await app.tap('Year in review');
  await app.choose('2008');
  await expect(app.group('Day by day').locator('rect')).toHaveCount(366);

  await app.page.goto('/');
  await expect(app.button('Start empty')).toBeVisible();
});

test('2,000 entries of one title on one day mount only a few rows', async ({
  app,
}) => {
  const series = aSeries();
  await app.open({
    titles: [series],
    entries: Array.from({ length: 2000 }, () => anEntry(series)),
  });
  await app.cells().last().click();
  await expect(app.sheet()).toContainText('2,000 watches · 120,000 min');
  await expectFewRows(app.entryRows());
  await app.tap('Close');
  await app.row('The Salt Road').click();
  await expectFewRows(app.entryRows());
});
