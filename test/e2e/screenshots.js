import {PHONES, scenes} from './support/scenes';
import {test} from './support/test';

/** Room for whatever eases or measures itself to finish. */
const SETTLE_MS = 350;

for (const {name, reach} of scenes) {
  test(name, async ({lull, page}) => {
    async function draw(folder, size) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({path: `screenshots/${folder}/${name}.png`});
    }

    /** On a window high enough to show all that would scroll. */
    async function drawWhole(folder, size) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_MS);
      const height = size.height + (await lull.hiddenByScrolling());
      await draw(folder, {...size, height});
    }

    await reach(lull);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      for (const size of PHONES) {
        await draw(`${size.width}-${colorScheme}`, size);
      }
    }
    await drawWhole('390-whole', PHONES[0]);
    await lull.doubleTextSize();
    for (const size of PHONES) {
      await drawWhole(`${size.width}-large-text`, size);
    }
  });
}
