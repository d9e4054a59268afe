import { test as base, expect } from '@playwright/test';
import { recordBestStreak } from '../../../src/domain/streaks';
import { readSnapshot } from '../../../src/storage/snapshot';
import { aLibrary, NOW } from '../../support/builders';
import { storedTexts } from '../../support/stored';

/** Runs in the page: writes to the IndexedDB behind AsyncStorage, and returns all that it holds. */
function exchangeStored(texts) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('reelember', 1);
    opening.onerror = reject;
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      const table = transaction.objectStore('entries');
      Object.entries(texts).forEach(([key, text]) =>
        text === null ? table.delete(key) : table.put(text, key),
      );
      const [keys, values] = [table.getAllKeys(), table.getAll()];
      transaction.oncomplete = () =>
        resolve(
          Object.fromEntries(
            keys.result.map((key, index) => [key, values.result[index]]),
          ),
        );
    };
  });
}

const ANIMATING_SHEET_SELECTOR =
  '[role="dialog"][style*="translateY"]:not([style*="translateY(0px)"])';

// Playwright's stability check can pass while a sheet is animating, and the click can then miss.
async function clickAfterSheetAnimation(locator) {
  await expect(locator.page().locator(ANIMATING_SHEET_SELECTOR)).toHaveCount(0);
  await locator.click();
}

/** Creates a page object for `page` whose locators use ARIA roles and accessible names. */
function createAppDriver(page) {
  const byRole = role => name => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    group: byRole('group'),
    image: byRole('img'),
    text: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    row: name =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) }),
    queueRows: () =>
      app.button(
        /^(Film|Series|Documentary|Anime|Short) .* (Queued|Watching|Watched|Dropped)/,
      ),
    entryRows: () =>
      page.getByRole('button').filter({ hasText: /\d min|Minutes unknown/ }),
    cells: () => app.group('The last twelve weeks').getByRole('button'),
    cellColours: () =>
      app
        .group('The last twelve weeks')
        .locator('rect')
        .evaluateAll(all => all.map(rect => rect.getAttribute('fill'))),
    sheet: () => page.getByRole('dialog').last(),
    alert: text => page.getByRole('alert').filter({ hasText: text }),
    tap: name => clickAfterSheetAnimation(app.button(name)),
    choose: name => clickAfterSheetAnimation(app.radio(name)),
    toggleCheckbox: name => clickAfterSheetAnimation(app.checkbox(name)),
    answer: name =>
      clickAfterSheetAnimation(
        app.sheet().getByRole('button', { name, exact: true }),
      ),
    tab: name => page.getByRole('tab', { name }).click(),
    stored: (texts = {}) => page.evaluate(exchangeStored, texts),
    storedLibrary: async () => readSnapshot(await app.stored()).library,
    // A list recycles its rows, so their order in the document is not their order on screen.
    textsFromTop: rows =>
      rows.evaluateAll(all =>
        all
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(row => row.textContent),
      ),

    /** Opens a fresh install or, given contents, a phone that already holds them. */
    async open(contents, { now = NOW, damage, url = '/' } = {}) {
      await page.clock.install({ time: new Date(now) });
      if (contents) {
        await page.route(
          '**/blank',
          route =>
            route.fulfill({
              contentType: 'text/html',
              body: '<link rel="icon" href="data:,">',
            }),
          { times: 1 },
        );
        await page.goto(`${url}blank`);
        await app.stored({
          ...(await storedTexts(recordBestStreak(aLibrary(contents)))),
          ...damage,
        });
      }
      await page.goto(url);
      await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    },

    async swipe(nameOrRow, direction) {
      const row =
        typeof nameOrRow === 'string' ? app.row(nameOrRow) : nameOrRow;
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.down();
      await page.mouse.move(
        x + width / 2 + (direction === 'right' ? 150 : -150),
        y + height / 2,
        { steps: 8 },
      );
      await page.mouse.up();
    },

    async pickDate(day) {
      await app.tap(/^\d+ \w{3} \d{4}$/);
      await page.getByLabel('Date', { exact: true }).fill(day);
      await app.tap('OK');
    },

    async fillEntry({
      title,
      minutes,
      stars = '4 stars',
      mood = 'Moved',
      note,
    } = {}) {
      if (title) {
        await app.field('Title').fill(title);
      }
      await app.choose(stars);
      await app.choose(mood);
      if (minutes) {
        await app.field('Minutes').fill(String(minutes));
      }
      if (note) {
        await app.field('Note').fill(note);
      }
    },

    async save() {
      await app.tap('Save');
      await expect(app.button('Save')).toBeHidden();
    },

    async upload(button, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.tap(button),
      ]);
      await chooser.setFiles(
        typeof file === 'string'
          ? file
          : {
              name: file.name,
              mimeType: 'text/plain',
              buffer: Buffer.from(file.text),
            },
      );
    },

    async download(button) {
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        app.tap(button),
      ]);
      return {
        name: file.suggestedFilename(),
        text: Buffer.concat(
          await (await file.createReadStream()).toArray(),
        ).toString(),
      };
    },

    async erase() {
      await app.tap(/^Erase all data/);
      await app.field('Type ERASE to confirm').fill('ERASE');
      await app.tap('Erase');
    },

    /** From now until the returned function is called, every write fails. */
    async breakWrites() {
      const put = await page.evaluateHandle(() => {
        const original = IDBObjectStore.prototype.put;
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
        return original;
      });
      return () =>
        page.evaluate(
          original => Boolean((IDBObjectStore.prototype.put = original)),
          put,
        );
    },

    expectStreaks: (current, best) =>
      expect(app.text('Current streak').locator('..')).toHaveText(
        `Current streak${current}Best streak ${best}`,
      ),
  };
  return app;
}

/** Every test also fails on a console error or warning, and on a request that leaves the app's own files. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],

  async app({ page, expectedErrors }, run) {
    const complaints = [];
    page.on(
      'console',
      message =>
        ['error', 'warning'].includes(message.type()) &&
        complaints.push(message.text()),
    );
    page.on('pageerror', error => complaints.push(error.message));
    page.on('request', request => {
      const isOwnFile =
        /^(http:\/\/localhost:\d+\/|data:|blob:)/.test(request.url()) &&
        !['fetch', 'xhr', 'ping', 'eventsource'].includes(
          request.resourceType(),
        );
      return isOwnFile || complaints.push(`Requested ${request.url()}`);
    });
    await run(createAppDriver(page));
    expect(
      complaints.filter(complaint => !expectedErrors?.test(complaint)),
    ).toEqual([]);
  },
});

export { expect };
