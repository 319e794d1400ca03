import {hardWeek} from './support/histories';
import {expect, test} from './support/test';

test('counts down and rolls over with no tap', async ({lull, page}) => {
  await lull.openWith('09:00', ['09:00']);
  await page.clock.fastForward('20:00');
  await expect(lull.ring).toContainText('in 36 min');
  await lull.returnAt('2027-01-08 03:59');
  await expect(lull.ring).toContainText('Outside smoking hours');
  await page.clock.fastForward('02:00');
  await expect(lull.count).toContainText('0 of 16');
  await expect(lull.ring).toContainText('07:00');
  await expect(lull.text('19 h 1 min')).toBeVisible();
});

test('asks "Record again?" within a minute', async ({lull}) => {
  await lull.openWith('09:00:10', ['09:00:10']);
  await lull.tap('Record cigarette');
  await lull.cancel();
  await expect(lull.count).toContainText('1 of 16');
  await lull.tap('Record cigarette');
  await lull.confirm();
  await expect(lull.count).toContainText('2 of 16');
});

test('a second tap while the first is being saved gets the prompt too', async ({
  lull,
}) => {
  await lull.openWith('09:00');
  await lull.button('Record cigarette').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(lull.dialog).toContainText('Record again?');
  await expect(lull.count).toContainText('1 of 16');
});

test('Undo removes the record that it announced, and lasts five seconds', async ({
  lull,
  page,
}) => {
  await lull.openWith('10:05', ['10:00']);
  await lull.tap('Record at another time');
  await lull.pickTime('08:00');
  await lull.tap('Undo');
  await expect(lull.count).toContainText('1 of 16');
  await lull.recordAt('11:00');
  await page.clock.fastForward(5000);
  await expect(lull.button('Undo')).toBeHidden({timeout: 3000});
  await lull.tab('Today');
  await expect(lull.rows).toHaveText([/11:00/, /10:00/]);
});

test('a future time is refused with the range that is allowed', async ({
  lull,
}) => {
  await lull.openWith('2027-01-08 00:06');
  await lull.tap('Record at another time');
  await lull.pickTime('00:30');
  await expect(lull.dialog).toContainText('Pick a time between 04:00 and now.');
  await lull.pickTime('23:58');
  await expect(lull.text(/^8 min$/)).toBeVisible();
});

test('a clock set back warns, and the record is still saved', async ({
  lull,
}) => {
  await lull.openWith('23:30', ['23:30']);
  await lull.recordAt('10:00');
  await expect(lull.text('clock is earlier than a record')).toBeVisible();
  await expect(lull.count).toContainText('2 of 16');
  await expect(lull.ring).toContainText('10:56');
  await lull.recordAt('2027-01-05 10:00');
  await expect(lull.toast).toContainText('clock has moved back');
});

test('after 40 days away, it is a fresh day', async ({lull}) => {
  await lull.openWith('2027-02-16 12:00', ['09:00']);
  await expect(lull.text('40 days')).toBeVisible();
  await expect(lull.count).toContainText('0 of 16');
  await expect(lull.offer).toBeHidden();
});

test('fits a 390×844 phone without scrolling, with an offer too', async ({
  lull,
  page,
}) => {
  // The status bar and the home bar take this much more than the preview's margins.
  await page.setViewportSize({width: 390, height: 844 - 57});
  await lull.open('09:00', hardWeek);
  await lull.recordAt('09:00');
  expect(await lull.hiddenByScrolling()).toBe(0);
  await page.clock.fastForward(5000);
  await lull.tap('Not now');
  await expect.poll(() => lull.hiddenByScrolling()).toBe(0);
});

test('a short phone shows Progress Pace without scrolling', async ({
  lull,
  page,
}) => {
  await page.setViewportSize({width: 375, height: 659});
  await lull.openWith('09:10', ['09:00']);
  await expect(lull.progress).toBeInViewport({ratio: 1});
});
