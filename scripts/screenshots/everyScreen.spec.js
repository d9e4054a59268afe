// Pictures of every screen, to look through after a change. They go to build/screens/.
import { test } from '../../test/browser/support/app';
import { doubleTextSize } from '../../test/browser/support/layout';
import { LIBRARIES } from '../../test/browser/support/libraries';
import { tour } from '../../test/browser/support/tour';

const PHONE = { width: 390, height: 844 };
const DEVICES = {
  small: { width: 320, height: 568 },
  phone: PHONE,
  'large-text': PHONE,
  tablet: { width: 820, height: 1180 },
};
const LONG_SCREENS = /^(home|ledger|settings|title-editor|year-review)/;

for (const [device, viewport] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use({ viewport, hasTouch: true });

    for (const [library, contents] of Object.entries(LIBRARIES)) {
      test(library, async ({ app, page }) => {
        test.slow();
        if (device === 'large-text') {
          await page.addInitScript(doubleTextSize);
        }
        await app.open(contents());
        await tour(app, async screen => {
          const folder = `build/screens/${device}-${library}`;
          await page.screenshot({ path: `${folder}/${screen}.png` });
          if (LONG_SCREENS.test(screen)) {
            await page.setViewportSize({
              ...viewport,
              height: 4 * viewport.height,
            });
            await page.screenshot({ path: `${folder}/long/${screen}.png` });
            await page.setViewportSize(viewport);
          }
        });
      });
    }
  });
}
