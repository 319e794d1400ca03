import {expect, test} from './support/test';

test.beforeEach(async ({lull}) => {
  await lull.openWith('12:00', ['08:00', '08:30', '10:00']);
  await lull.tab('Today');
  await lull.tap('08:00');
});

test('editing a record sorts the day again and redoes its badges', async ({
  lull,
}) => {
  await lull.tap('Change time');
  await lull.pickTime('11:01');
  await expect(lull.rows).toHaveText([
    /11:01.*Equal/,
    /10:00.*Longer/,
    /08:30first/,
  ]);
});

test('an edit is refused in the future, and asks when it meets another record', async ({
  lull,
}) => {
  await lull.tap('Change time');
  await lull.pickTime('13:00');
  await expect(lull.dialog).toContainText('Pick a time between');
  await lull.pickTime('10:00');
  await expect(lull.dialog).toContainText('Record again?');
  await lull.confirm();
  await expect(lull.rows).toHaveText([/10:00/, /10:00/, /08:30/]);
});

test('a delete that is cancelled changes nothing', async ({lull}) => {
  await lull.tap('Delete record');
  await lull.cancel();
  await lull.tap('Back');
  await expect(lull.rows).toHaveCount(3);
});

test('Edit record closes when its day ends, and its open prompt changes nothing', async ({
  lull,
}) => {
  await lull.tap('Change time');
  await lull.returnAt('2027-01-08 05:00');
  await expect(lull.text('No cigarettes recorded today.')).toBeVisible();
  await lull.pickTime('04:30');
  await expect(lull.toast).toContainText('That day has ended');
  await expect(lull.rows).toHaveCount(0);
});

test('a delete that is confirmed after its day has ended is refused', async ({
  lull,
}) => {
  await lull.tap('Delete record');
  await lull.returnAt('2027-01-08 05:00');
  await lull.confirm();
  await expect(lull.toast).toContainText('That day has ended');
  await lull.tab('History');
  await expect(lull.button('7 January: 3 cigarettes')).toBeVisible();
});
