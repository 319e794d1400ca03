import AxeBuilder from '@axe-core/playwright';
import {brokenWords, controlsUnder44} from './support/layoutFaults';
import {PHONES, scenes} from './support/scenes';
import {expect, test} from './support/test';

// Without easing, colours are final as soon as they show.
test.use({contextOptions: {reducedMotion: 'reduce'}});

const TEXT_COLORS = {light: 'rgb(20, 33, 58)', dark: 'rgb(240, 246, 252)'};

for (const {name, reach} of scenes) {
  test(`${name} passes axe in both themes, and fits thumbs and large text`, async ({
    lull,
    page,
  }) => {
    await reach(lull);
    for (const [colorScheme, color] of Object.entries(TEXT_COLORS)) {
      await page.emulateMedia({colorScheme});
      await page
        .locator(`[dir=auto][style*="${color}"]`)
        .first()
        .waitFor({state: 'attached'});
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      expect(
        violations.map(({id, nodes}) => [
          id,
          nodes[0].html,
          nodes[0].failureSummary,
        ]),
      ).toEqual([]);
    }
    const barOrCell = /: (\d|nothing)/;
    const small = await page.evaluate(controlsUnder44);
    expect(small.filter(label => !barOrCell.test(label))).toEqual([]);

    await lull.doubleTextSize();
    for (const size of PHONES) {
      await page.setViewportSize(size);
      await expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
    }
  });
}

test('the keyboard alone leads from the age gate to a changed setting', async ({
  lull,
  page,
}) => {
  const focusedLabel = () =>
    page.evaluate(() => document.activeElement.ariaLabel);
  async function pressOn(label, key) {
    for (let tabs = 0; (await focusedLabel()) !== label; tabs++) {
      expect(tabs, `Tab reaches ${label}`).toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await lull.open('09:00');
  await pressOn('I am of legal smoking age', 'Enter');
  await pressOn('Daily Target, 16', 'Space');
  await pressOn('Cigarettes a day', 'ArrowDown');
  await pressOn('Done', 'Enter');
  await expect(lull.id('setup-target')).toBeFocused();
  await pressOn('Save', 'Enter');
  await expect(lull.ring).toBeVisible();
  await pressOn('Record cigarette', 'Enter');
  await expect(lull.count).toContainText('1 of 17');
  await pressOn('Record at another time', 'Enter');
  await pressOn('Hour', 'Escape');
  await expect(lull.dialog).toBeHidden();
  await pressOn('Settings', 'Enter');
  await pressOn('24-hour times', 'Space');
  await expect(lull.text('7:00 AM–11:00 PM')).toBeVisible();
});
