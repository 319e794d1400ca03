import {days} from './support/histories';
import {expect, test} from './support/test';

test.beforeEach(async ({lull}) => {
  await lull.open('21:00', days('2027-01-06', [7, 7], 8));
  await lull.tab('Settings');
});

test('a new target holds from today, and leaves past days alone', async ({
  lull,
}) => {
  await lull.tap('Daily Target');
  await lull.fillSetup({target: 6});
  await lull.tap('Save');
  await expect(lull.id('home-ring')).toContainText('1 over');
  await lull.tab('History');
  await expect(
    lull.button('6 January: 7 cigarettes, within the target of 8'),
  ).toBeVisible();
  await expect(
    lull.button('7 January: 7 cigarettes, over the target of 6'),
  ).toBeVisible();
});

test('stepping back from Setup drops what was not saved', async ({lull}) => {
  await lull.tap('Smoking hours');
  await lull.tap('One more');
  await lull.tap('Back');
  await lull.tap('Daily Target');
  await expect(lull.id('setup-target')).toHaveText('8');
});

test('12-hour times show everywhere, pickers included, and are kept', async ({
  lull,
}) => {
  await lull.toggle('24-hour times');
  await expect(lull.text('7:00 AM–11:00 PM')).toBeVisible();
  await lull.flagsSaved('12h');
  await lull.restart();
  await expect(lull.ring).toContainText('11:00 PM');
  await lull.tap('Record at another time');
  await expect(lull.id('picker-hour').locator(':checked')).toHaveText('9 PM');
  await lull.pickTime('20:30');
  await expect(lull.toast).toContainText('Recorded at 8:30 PM');
  await lull.tab('Today');
  await expect(lull.rows.first()).toContainText('8:30 PM');
  await lull.tab('History');
  await expect(lull.text('Busiest hour: 8:00 PM–9:00 PM')).toBeVisible();
});

test('turning back at the second confirmation deletes nothing', async ({
  lull,
}) => {
  await lull.tap('Delete all data');
  await lull.confirm();
  await lull.tap('Keep my data');
  await lull.restart();
  await expect(lull.count).toContainText('7 of 8');
});

test("About pacing works through the user's own numbers", async ({lull}) => {
  await lull.tap('About pacing');
  await expect(lull.text('960 min ÷ 8 = 120 min')).toBeVisible();
  await expect(lull.text('840 min ÷ 7 = 120 min')).toBeVisible();
  await expect(lull.text('8 → 7 a day')).toBeVisible();
});

test('Setup says what a lower target or an evening day change does to today', async ({
  lull,
}) => {
  await lull.tap('Daily Target');
  await lull.fillSetup({target: 6, 'day-change': '23:30'});
  await expect(lull.text('today would count as over')).toBeVisible();
  await expect(lull.text('will count for the date before')).toBeVisible();
});

test('on a small phone, Setup brings its error into view', async ({
  lull,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await lull.tap('Smoking hours');
  await lull.fillSetup({start: '03:00'});
  await expect(lull.button('Use 01:00 instead')).toBeInViewport();
});
