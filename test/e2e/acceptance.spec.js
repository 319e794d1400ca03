import {openDatabase} from '../support/sqlite';
import {baseline, days} from './support/histories';
import {expect, test} from './support/test';

async function stored(lull, sql) {
  const database = await openDatabase(await lull.readDatabase());
  return database.exec(sql)[0].values;
}

test('check 1: first launch', async ({lull}) => {
  await lull.open('06:30');
  await lull.tap('I am of legal smoking age');
  await lull.fillSetup({target: 16, start: '07:00', end: '23:00'});
  await lull.tap('Save');
  await expect(lull.baseInterval).toContainText('60 min');
  await expect(lull.ring).toHaveAccessibleName('Next: 07:00, in 30 min');
});

test('check 2: Target Interval after a record', async ({lull}) => {
  await lull.openWith('08:00');
  await lull.recordAt('09:00');
  await expect(lull.count).toContainText('1 of 16');
  await expect(lull.ring).toHaveText('Next:09:56in 56 min');
  await expect(lull.badge).toHaveText('−4 min wait longer');
});

test('check 3: Undo', async ({lull}) => {
  await lull.openWith('09:00', ['08:00']);
  await lull.tap('Record cigarette');
  await expect(lull.count).toContainText('2 of 16');
  await lull.tap('Undo');
  await expect(lull.count).toContainText('1 of 16');
  await lull.tab('Today');
  await expect(lull.rows).toHaveText([/08:00/]);
});

test('check 4: reaching the target', async ({lull}) => {
  await lull.openWith('12:00', ['08:00', '09:00', '10:00'], 3);
  await expect(lull.ring).toContainText('Daily Target reached');
  await expect(lull.text('Next:')).toBeHidden();
  await expect(lull.badge).toBeHidden();
});

test('check 5: Base Interval Badges', async ({lull}) => {
  await lull.openWith('10:30', ['08:00', '08:30', '10:00']);
  await lull.tab('Today');
  await expect(lull.rows).toHaveText([
    /10:00after 90 min.*Longer/,
    /08:30after 30 min.*Shorter/,
    /08:00first\W*$/,
  ]);
});

test('check 6: Progress Pace state', async ({lull}) => {
  const records = ['07', '08', '09', '10'].flatMap(hour => [
    `${hour}:00`,
    `${hour}:30`,
  ]);
  await lull.openWith('11:00', records);
  await expect(lull.progress).toHaveText(/AheadDay25 %Target50 %/);
});

test('check 7: Baseline Mode', async ({lull}) => {
  await lull.openWith('09:00', ['08:00', '08:30']);
  await lull.tab('Settings');
  await lull.toggle('Baseline Mode');
  await lull.tab('Home');
  await lull.recordAt('10:00');
  await expect(lull.ring).toHaveText('Baseline day 13today');
  await expect(lull.badge).toBeHidden();
  await expect(lull.progress).toBeHidden();
  await lull.tab('Today');
  await expect(lull.rows).toHaveCount(3);
  await expect(lull.text(/Longer|Shorter|Equal/)).toBeHidden();
  expect(await stored(lull, 'SELECT isBaseline FROM SmokeRecord')).toEqual([
    [0],
    [0],
    [1],
  ]);
});

test('check 8: Baseline result', async ({lull}) => {
  await lull.open('20:00', baseline('2027-01-03', [6, 18, 20, 19, 4]));
  await lull.tap('Baseline');
  await lull.tap('Stop Baseline');
  await expect(lull.text('19.0')).toBeVisible();
  await expect(lull.text('Your current Daily Target is 16')).toBeVisible();
  await lull.tap('Use 19 as Daily Target');
  await expect(lull.id('setup-target')).toHaveText('19');
  await lull.tap('Save');
  await expect(lull.id('home-count')).toContainText('4 of 19');
});

test('check 9: Monthly view', async ({lull}) => {
  await lull.open('22:00', days('2027-01-05', [5, 7, 9]));
  await lull.tab('History');
  await expect(lull.id('daily-average')).toHaveText('7.0');
  const heights = (await lull.bars()).map(bar => bar.height);
  expect(heights.map(height => Math.round((90 * height) / heights[2]))).toEqual(
    [50, 70, 90],
  );
});

test('check 10: cross-midnight window', async ({lull}) => {
  await lull.openWith('23:00', ['22:00'], 10, '18:00-02:00', '04:00');
  await lull.recordAt('2027-01-08 01:00');
  await expect(lull.text('Thursday 7 Jan')).toBeVisible();
  await expect(lull.count).toContainText('2 of 10');
  expect(
    await stored(
      lull,
      'SELECT smokedAt, logicalDate FROM SmokeRecord WHERE id = 2',
    ),
  ).toEqual([[expect.stringMatching(/^2027-01-08T01:00/), '2027-01-07']]);
});

test('check 11: offline use', async ({lull, context}) => {
  await lull.openWith('09:00');
  await context.setOffline(true);
  await lull.recordAt('09:00');
  await lull.tab('Today');
  await lull.rows.click();
  await lull.tap('Change time');
  await lull.pickTime('08:15');
  await expect(lull.rows).toHaveText([/08:15/]);
  await lull.rows.click();
  await lull.tap('Delete record');
  await lull.confirm();
  await expect(lull.text('No cigarettes recorded today.')).toBeVisible();
});

test('check 12: Delete all data', async ({lull}) => {
  await lull.open('22:00', days('2027-01-05', [5, 7, 9], 12));
  await lull.tab('Settings');
  await lull.deleteAllData();
  await expect(lull.id('setup-target')).toHaveText('16');
  expect(Buffer.from(await lull.readDatabase()).includes('2027-01')).toBe(
    false,
  );
  await lull.restart();
  await lull.tap('Save');
  await lull.tab('History');
  await expect(lull.text('No records for this period.')).toBeVisible();
});
