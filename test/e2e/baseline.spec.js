import {stopBaseline} from '../../src/store/baselineThunks';
import {baseline, sampleData} from './support/histories';
import {expect, test} from './support/test';

test('stopping from Settings with two full days asks first, and leads to the result', async ({
  lull,
  page,
}) => {
  await lull.open('22:00', baseline('2027-01-04', [5, 9, 8, 4]));
  await lull.tab('Settings');
  await lull.toggle('Baseline Mode');
  await lull.cancel();
  await expect(page.getByRole('switch', {name: 'Baseline Mode'})).toBeChecked();
  await lull.toggle('Baseline Mode');
  await lull.confirm();
  await expect(lull.text('Record more days')).toBeVisible();
  await expect(lull.button('as Daily Target')).toBeHidden();
});

test('a forgotten day is listed and left out, and the usual hours prefill Setup', async ({
  lull,
}) => {
  await lull.open('22:00', baseline('2027-01-02', [3, 20, 0, 20, 20]));
  await lull.tap('Baseline');
  await expect(lull.text('Nothing recorded')).toBeVisible();
  await lull.tap('Stop Baseline');
  await expect(lull.text('20.0')).toBeVisible();
  await expect(lull.text('over 3 full days')).toBeVisible();
  await lull.tap('Use as smoking hours');
  await expect(lull.id('setup-start')).toContainText('08:00');
  await expect(lull.id('setup-end')).toContainText('21:18');
});

test('earlier results stay, and a start by mistake leaves no mark', async ({
  lull,
}) => {
  await lull.open('14:00', sampleData('14:00'));
  await lull.tap('Baseline');
  await lull.tap('23.5 a day');
  await expect(lull.text(/^23\.5$/)).toBeVisible();
  await lull.tap('Start a new Baseline');
  await lull.tap('Stop Baseline');
  await expect(lull.text('No full day was recorded')).toBeVisible();
  await lull.tap('Back');
  await expect(lull.offer).toBeVisible();
  await lull.tap('Baseline');
  await expect(lull.text(/^16\.0$/)).toBeVisible();
  await expect(lull.button('a day')).toHaveCount(1);
});

test('weeks away with Baseline Mode left on take one line, and History owns up to them', async ({
  lull,
}) => {
  await lull.open('12:00', baseline('2026-11-26', [5, 9]));
  await lull.tap('Baseline');
  await expect(lull.text('Nothing recorded for 40 days')).toBeVisible();
  await lull.tap('Back');
  await lull.recordAt('12:00');
  await lull.tab('History');
  await expect(
    lull.text('Includes 6 days with nothing recorded'),
  ).toBeVisible();
});

test('a long list of earlier results opens on request', async ({lull}) => {
  await lull.open('12:00', async past => {
    for (const month of ['05', '06', '07', '08', '09', '10']) {
      await baseline(`2026-${month}-01`, [1, 2, 1])(past);
      await past.dispatch(stopBaseline());
    }
  });
  await lull.tap('Baseline');
  await expect(lull.button('a day')).toHaveCount(3);
  await lull.tap('Show all 5');
  await expect(lull.button('a day')).toHaveCount(5);
});
