import {days, sampleData} from './support/histories';
import {expect, test} from './support/test';

test('Monthly tells the kinds of day apart, and is fresh whenever it is shown', async ({
  lull,
}) => {
  await lull.open('22:00', days('2027-01-04', [5, 0, 8, 7], 7));
  await lull.tab('History');
  await expect(lull.id('days-within')).toContainText('2 days');
  await expect(lull.button('5 January: nothing recorded')).toBeVisible();
  await lull.tab('Home');
  await lull.recordAt('22:10');
  await lull.tab('History');
  await expect(lull.id('days-over')).toContainText('2 days');
  await expect(
    lull.button('7 January: 8 cigarettes, over the target of 7'),
  ).toBeVisible();
  await lull.returnAt('2027-02-01 05:00');
  await expect(lull.button('February 2027')).toBeVisible();
  await expect(lull.text('No records for this period.')).toBeVisible();
});

test('a bar at the target meets the line, and opens a read-only day', async ({
  lull,
  page,
}) => {
  await lull.open('22:00', days('2027-01-05', [7, 9], 7));
  await lull.tab('History');
  const line = await page.getByTestId('target-line').first().boundingBox();
  const [bar] = await lull.bars();
  expect(Math.abs(bar.y - (line.y + line.height / 2))).toBeLessThan(1);
  await page.mouse.click(bar.x + bar.width / 2, bar.y + 10);
  await expect(lull.text('Tuesday 5 Jan')).toBeVisible();
  await expect(lull.rows).toHaveCount(7);
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});

test('Yearly lists the counted months, and a row opens its month', async ({
  lull,
}) => {
  await lull.open('22:00', days('2026-11-29', [10, 11, 31]));
  await lull.tab('History');
  await lull.tab('Yearly');
  await expect(lull.text('No records for this period.')).toBeVisible();
  await lull.tap('2027');
  await lull.pick({year: 2026});
  await expect(lull.button('in total')).toHaveText([
    'November2110.5',
    'December311.0',
  ]);
  await lull.tap('December');
  await expect(lull.button('December 2026')).toBeVisible();
  await expect(lull.id('daily-average')).toHaveText('1.0');
  await expect(lull.text('20.5 more a day than November')).toBeVisible();
});

test('the sample data shows every pattern', async ({lull}) => {
  await lull.open('14:00', sampleData('14:00'));
  await expect(lull.offer).toContainText('Lower to 14');
  await lull.tap('Baseline');
  await expect(lull.button('Use as smoking hours')).toBeVisible();
  await expect(lull.text('Earlier results')).toBeVisible();
  await lull.tap('Back');
  await lull.tab('History');
  await lull.tap('January 2027');
  await lull.pick({month: 9, year: 2026});
  await expect(lull.text('fewer a day than August')).toBeVisible();
  await expect(lull.text('fewer a day than your Baseline')).toBeVisible();
  await expect(lull.text('Busiest hour: 18:00–19:00')).toBeVisible();
});
