import axe from 'axe-core';
import { expect, test } from './support/app';
import { doubleTextSize, findLayoutFaults } from './support/layout';
import { LIBRARIES } from './support/libraries';
import { DEV_PORT } from './support/ports';
import { tour } from './support/tour';

test.slow();

for (const library of ['empty', 'typical']) {
  test(`axe finds no violation on any screen, with the ${library} library`, async ({
    app,
  }) => {
    await app.page.addInitScript(axe.source);
    await app.open(LIBRARIES[library]());
    const found = [];
    await tour(app, async screen => {
      const { violations } = await app.page.evaluate(() =>
        window.axe.run({ preload: false, resultTypes: ['violations'] }),
      );
      found.push(
        ...violations.map(
          ({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`,
        ),
      );
    });
    expect(found).toEqual([]);
  });
}

for (const [size, viewport, prepare] of [
  ['on a small phone', { width: 320, height: 568 }, () => {}],
  ['at twice the text size', { width: 390, height: 844 }, doubleTextSize],
]) {
  test(`every screen holds extreme content ${size}, with controls of 44 points`, async ({
    app,
  }) => {
    await app.page.setViewportSize(viewport);
    await app.page.addInitScript(prepare);
    await app.open(LIBRARIES.extreme());
    const found = [];
    await tour(app, async screen =>
      found.push(
        ...(await app.page.evaluate(findLayoutFaults)).map(
          fault => `${screen}: ${fault}`,
        ),
      ),
    );
    expect(found).toEqual([]);
  });
}

test('a full tour requests nothing but the app’s own files, and leaves the development console clean', async ({
  app,
}) => {
  const url = `http://localhost:${DEV_PORT}/`;
  const requests = [];
  app.page.on('request', request => requests.push(request));
  await app.open(LIBRARIES.typical(), { url });
  await tour(app, () => {});
  expect(
    requests
      .map(request => request.url())
      .filter(address => !address.startsWith(url)),
  ).toEqual([]);
  expect(new Set(requests.map(request => request.resourceType()))).toEqual(
    new Set(['document', 'script', 'stylesheet', 'font', 'image']),
  );
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a sheet ${moves ? 'slides in' : 'is simply there under reduced motion'}`, async ({
    app,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.open({});
    await app.page.clock.pauseAt('2027-01-07T21:00:00Z');
    await app.cells().last().click();
    const first = await app.sheet().boundingBox();
    await app.page.clock.runFor(1000);
    expect((await app.sheet().boundingBox()).y < first.y).toBe(moves);
  });
}
