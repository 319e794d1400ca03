import {expect, test} from './support/test';

test('declining the age gate leaves a closing message and nothing further', async ({
  lull,
  page,
}) => {
  await lull.open('10:00');
  await lull.tap('I am not');
  await expect(lull.text('Lull is for adults only')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test.describe('Setup', () => {
  test.beforeEach(async ({lull}) => {
    await lull.open('14:00');
    await lull.tap('I am of legal smoking age');
  });

  test('previews the Base Interval, and keeps its draft across a restart', async ({
    lull,
  }) => {
    await lull.fillSetup({target: 19, start: '08:00'});
    await lull.tap('One more');
    await expect(lull.text('45 min')).toBeVisible();
    await lull.flagsSaved(':20,');
    await lull.restart();
    await expect(lull.text('15 h ÷ 20 cigarettes')).toBeVisible();
  });

  test('keeps the target from 1 to 80', async ({lull}) => {
    await lull.fillSetup({target: 1});
    await expect(lull.button('One fewer')).toBeDisabled();
    await lull.fillSetup({target: 80});
    await expect(lull.button('One more')).toBeDisabled();
  });

  test('refuses hours under 60 minutes, and takes equal times for 24 hours', async ({
    lull,
  }) => {
    await lull.fillSetup({end: '07:59'});
    await expect(lull.text('must last at least 60 minutes')).toBeVisible();
    await lull.tap('Save');
    await expect(lull.toast).toContainText('Not saved');
    await lull.fillSetup({end: '07:00'});
    await expect(lull.text('all 24 hours')).toBeVisible();
    await lull.tap('Save');
    await expect(lull.baseInterval).toContainText('90 min');
  });

  test('names a clash with the day change, and mends it in one tap', async ({
    lull,
  }) => {
    await lull.fillSetup({start: '20:00', end: '08:00'});
    await expect(
      lull.text('The day change, 04:00, falls inside'),
    ).toBeVisible();
    await lull.tap('Use 14:00 instead');
    await lull.tap('Save');
    await expect(lull.ring).toHaveAccessibleName('Next: 20:00, in 6 h');
  });

  test('keeps the form when the save fails', async ({lull}) => {
    await lull.fillSetup({target: 9});
    await lull.failNextWrite();
    await lull.tap('Save');
    await expect(lull.toast).toHaveText("Couldn't save, try again");
    await lull.tap('Save');
    await expect(lull.count).toContainText('0 of 9');
  });

  test('saves its values too when it starts with Baseline Mode', async ({
    lull,
  }) => {
    await lull.fillSetup({target: 12});
    await lull.tap('Start with Baseline Mode instead');
    await expect(lull.ring).toContainText('Baseline day 1');
    await lull.tap('Baseline');
    await lull.tap('Stop Baseline');
    await expect(lull.text('Record more days')).toBeVisible();
    await lull.tap('Back');
    await expect(lull.count).toContainText('0 of 12');
  });

  test('leads to a Home that takes earlier times one after another', async ({
    lull,
  }) => {
    await lull.tap('Save');
    await lull.tap('Smoked already today?');
    for (const time of ['08:00', '09:30', '12:00']) {
      await lull.pickTime(time);
      await expect(lull.dialog).toContainText(`${time} is added`);
    }
    await lull.tap("That's all");
    await expect(lull.count).toContainText('3 of 16');
    await expect(lull.text('Smoked already today?')).toBeHidden();
  });
});
