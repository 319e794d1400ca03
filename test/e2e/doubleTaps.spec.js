import {baseline} from './support/histories';
import {expect, test} from './support/test';

/** The page's timers stand still between the two taps, however slow the machine. */
async function doubleTap({page}, button, meanwhile) {
  await button.click({trial: true});
  const {x, y, width, height} = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(meanwhile).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double tap on the age gate does not save Setup unseen', async ({
  lull,
}) => {
  await lull.open('09:00');
  await doubleTap(lull, lull.button('I am of legal'), lull.button('Save'));
  await lull.fillSetup({target: 9});
  await lull.tap('Save');
  await expect(lull.count).toContainText('0 of 9');
});

test('a double tap on Stop Baseline does not start another', async ({lull}) => {
  await lull.open('20:00', baseline('2027-01-03', [1, 2, 2, 2]));
  await lull.tap('Baseline');
  await doubleTap(lull, lull.button('Stop'), lull.button('Start a new'));
  await lull.tap('Use 2 as Daily Target');
  await lull.tap('Save');
  await expect(lull.id('home-count')).toContainText('0 of 2');
});

test('both halves of a double tap on Record count, so it asks', async ({
  lull,
}) => {
  await lull.openWith('09:00');
  await doubleTap(lull, lull.button('Record cigarette'), lull.text('1 of 16'));
  await expect(lull.dialog).toContainText('Record again?');
});
