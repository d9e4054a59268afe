// The pictures that the README shows, from the demo library.
import { demoLibrary } from '../../dev/demo/demoLibrary';
import { test } from '../../test/browser/support/app';
import { TODAY } from '../../test/support/builders';

const GAP = 16;

test.use({ deviceScaleFactor: 1.5 });

async function saveStrip(context, pictures, path) {
  const page = await context.newPage();
  const { width, height } = page.viewportSize();
  await page.setViewportSize({
    width: pictures.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
  });
  const images = pictures.map(
    picture =>
      `<img width="${width}" height="${height}" style="border-radius:28px" src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="display:flex;gap:${GAP}px;margin:${GAP}px;background:#262626">${images.join('')}`,
  );
  await page.screenshot({ path });
  await page.close();
}

test('README screenshots', async ({ app, page, context }) => {
  const pictures = [];
  async function snap() {
    await page.clock.runFor(1000);
    pictures.push(await page.screenshot());
  }

  await app.open(demoLibrary({ entries: 300, today: TODAY, seed: 4 }));
  for (const tab of ['Home', 'Queue', 'Log', 'Ledger']) {
    await app.tab(tab);
    await snap();
  }

  await app.tab('Queue');
  await app.queueRows().first().click();
  await snap();
  await app.tap('Log watch');
  await app.fillEntry();
  await snap();
  await app.save();
  await app.tap('Back');
  await app.tap('Pick for tonight');
  await page.evaluate(() => (Math.random = () => 0.3));
  await app.tap('Pick');
  await snap();
  await app.tap('Back');
  await app.tab('Ledger');
  await app.tap('Year in review');
  await app.choose('2026');
  await snap();

  await saveStrip(context, pictures.slice(0, 4), 'docs/images/tabs.png');
  await saveStrip(context, pictures.slice(4), 'docs/images/flows.png');
});
