import { anEntry, aSeries, aTitle } from '../support/builders';
import { expect, test } from './support/app';

async function openQueue(app, titles, entries = []) {
  await app.open({ titles, entries });
  await app.tab('Queue');
}

test('a queued film with a runtime is logged with one swipe and three taps', async ({
  app,
}) => {
  await openQueue(app, [aTitle({ runtimeMin: 88 })]);
  await app.swipe('Harbour Lights', 'right');
  await app.choose('5 stars');
  await app.choose('Elated');
  await app.tap('Save');
  await app.tab('Log');
  await expect(app.entryRows()).toHaveAccessibleName(
    '7 Thu Harbour Lights 5 stars Elated · 88 min',
  );
});

test('a right swipe fills the episodes, and its Undo restores them', async ({
  app,
}) => {
  await openQueue(app, [aSeries({ status: 'watching', episodesWatched: 6 })]);
  await app.swipe('The Salt Road', 'right');
  await expect(app.field('Episodes')).toHaveValue('1');
  await expect(app.field('Minutes')).toHaveValue('45');
  await expect(app.text('10 of 10')).toBeVisible();
  await app.tap('Undo');
  await expect(app.row('The Salt Road')).toHaveAccessibleName(
    /Watching.* 6 of 10/,
  );
});

test('two quick left swipes can both be undone', async ({ app }) => {
  await openQueue(app, [aTitle(), aSeries()]);
  await app.swipe('The Salt Road', 'left');
  await app.swipe('Harbour Lights', 'left');
  await app.alert('The Salt Road').getByRole('button').click();
  await app.alert('Harbour Lights').getByRole('button').click();
  await expect(app.queueRows()).toHaveText([/Queued/, /Queued/]);
  await app.row('Harbour Lights').click();
  await expect(app.button('Log watch')).toBeVisible();
});

test('Undo goes after five seconds, and a search leads to the dropped title', async ({
  app,
}) => {
  await openQueue(app, [aTitle({ name: 'Amélie' }), aSeries()]);
  await app.swipe('Amélie', 'left');
  await expect(app.button('Undo')).toBeVisible();
  await app.page.clock.fastForward(5000);
  await expect(app.button('Undo')).toBeHidden({ timeout: 2000 });
  await app.field('Search').fill('AMELIE');
  await expect(app.text('No titles match')).toBeVisible();
  await app.tap('Show 1 dropped match');
  await expect(app.queueRows()).toHaveText([/AmélieDropped/]);
  await app.toggleCheckbox('Series');
  await app.tap('Clear');
  await expect(app.queueRows()).toHaveText([/The Salt Road/]);
});

test('a drag that stops short neither changes nor opens the title', async ({
  app,
}) => {
  await openQueue(app, [aTitle()]);
  await app.row('Harbour Lights').hover();
  const { x, y, width } = await app.row('Harbour Lights').boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + 30, y + 40, { steps: 30 });
  await app.page.mouse.up();
  await expect(app.row('Harbour Lights')).toContainText('Queued');
  await app.row('Harbour Lights').click();
  await expect(app.radio('Queued')).toBeChecked();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger swipes too', async ({ app }) => {
    await openQueue(app, [aTitle()]);
    const { y } = await app.row('Harbour Lights').boundingBox();
    const device = await app.page.context().newCDPSession(app.page);
    const touch = (type, x) =>
      device.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: x ? [{ x, y: y + 30 }] : [],
      });
    await touch('touchStart', 300);
    for (let x = 280; x >= 120; x -= 20) {
      await touch('touchMove', x);
    }
    await touch('touchEnd');
    await expect(app.alert('Dropped “Harbour Lights”')).toBeVisible();
  });
});

test('a swipe that cannot be saved changes nothing', async ({ app }) => {
  await openQueue(app, [aTitle()]);
  await app.breakWrites();
  await app.swipe('Harbour Lights', 'right');
  await expect(app.alert("Couldn't save — try again")).toBeVisible();
  await expect(app.row('Harbour Lights')).toContainText('Queued');
});

test('the queue sorts by name, year, length and own rating', async ({
  app,
}) => {
  const titles = [
    aTitle({ name: 'Zed', year: 2020, runtimeMin: 100 }),
    aTitle({ name: 'Élan', year: 1990, runtimeMin: 80, rating: 3 }),
    aTitle({ name: 'Atlas', year: 2005 }),
  ];
  await openQueue(app, titles, [anEntry(titles[0], { stars: 5 })]);
  const orders = {
    Name: [/Atlas/, /Élan/, /Zed/],
    Year: [/Zed/, /Atlas/, /Élan/],
    Length: [/Élan.*80 min/, /Zed/, /Atlas/],
    'My rating': [/Zed.*5.0 stars/, /Élan/, /Atlas/],
  };
  for (const [sort, order] of Object.entries(orders)) {
    await app.tap('Sort');
    await app.choose(sort);
    await expect
      .poll(() => app.textsFromTop(app.queueRows()))
      .toEqual(order.map(expect.stringMatching));
  }
});

test('the pick for tonight fits, gives its reason and does not repeat', async ({
  app,
}) => {
  await openQueue(app, [
    aSeries({ status: 'watching', episodesWatched: 6 }),
    aTitle({ name: 'Tin Birds', kind: 'short', runtimeMin: 12 }),
    aTitle({ runtimeMin: 88 }),
  ]);
  await app.tap('Pick for tonight');
  await app.choose('1 h');
  await expect(app.sheet()).toContainText('2 titles fit');
  await app.tap('Pick');
  await expect(app.text('1 of 2')).toBeVisible();
  const pick = app.page.getByRole('heading').first();
  const first = await pick.textContent();
  await app.tap('Another');
  await expect(pick).toHaveText(
    first === 'Tin Birds' ? 'The Salt Road' : 'Tin Birds',
  );

  await app.tap('Back');
  await app.tap('Pick for tonight');
  await app.toggleCheckbox('Series');
  await app.tap('Pick');
  await expect(
    app.text('An episode runs 45 min, leaving 1 h 15 min to spare.'),
  ).toBeVisible();
  await app.tap('Watch this');
  await expect(app.text('6 of 10 episodes')).toBeVisible();
});

test('with an empty queue there is nothing to pick', async ({ app }) => {
  await openQueue(app, []);
  await app.tap('Pick for tonight');
  await expect(app.sheet()).toContainText(
    'Nothing is waiting. Add a title first.',
  );
  await expect(app.button('Pick')).toBeDisabled();
});
