import {days, hardWeek} from './support/histories';
import {expect, test} from './support/test';

const steadyWeek = days('2026-12-31', [15, 14, 16, 0, 13, 15, 12], 15);

const OFFERS = [
  {
    title: 'A steady week',
    history: steadyWeek,
    counts: '151416—131512',
    accept: 'Lower to 13',
    from: 15,
    to: 13,
  },
  {
    title: 'A harder week',
    history: hardWeek,
    counts: '1213101114—12',
    accept: 'Back to 12',
    from: 10,
    to: 12,
  },
];

for (const {title, history, counts, accept, from, to} of OFFERS) {
  test.describe(title, () => {
    test('appears when the seventh day ends, and not a day early', async ({
      lull,
      page,
    }) => {
      await lull.open('03:58', history);
      await expect(lull.text('Wednesday 6 Jan')).toBeVisible();
      await expect(lull.offer).toBeHidden();
      await page.clock.fastForward('03:00');
      await expect(lull.offer).toContainText(title + counts);
    });

    test('changes the target only once Setup is saved', async ({lull}) => {
      await lull.open('09:00', history);
      await lull.tap(accept);
      await lull.tap(/^Back$/);
      await expect(lull.count).toContainText(`0 of ${from}`);
      await lull.tap(accept);
      await lull.tap('Save');
      await expect(lull.id('home-count')).toContainText(`0 of ${to}`);
      await expect(lull.offer).toBeHidden();
    });

    test('is put off for seven days', async ({lull}) => {
      const sameAgain = Array(7).fill(to);
      await lull.open('09:00', history);
      await lull.tap('Not now');
      await expect(lull.offer).toBeHidden();
      await lull.flagsSaved('2027-01-07');
      await lull.relive('2027-01-13 23:00', async past => {
        await history(past);
        await past.recordDays('2027-01-07', sameAgain);
      });
      await expect(lull.offer).toBeHidden();
      await lull.returnAt('2027-01-14 04:00');
      await expect(lull.offer).toContainText(title);
    });
  });
}

test('a step down says what it does to the Base Interval', async ({lull}) => {
  await lull.open('09:00', steadyWeek);
  await expect(lull.offer).toContainText('from 64 min to 74 min');
});

test('with no higher target to go back to, a hard week offers only a Baseline', async ({
  lull,
}) => {
  await lull.open('09:00', days('2026-12-31', Array(7).fill(6), 5));
  await expect(lull.offer.getByRole('button')).toHaveText([
    'Try a Baseline',
    'Not now',
  ]);
  await lull.tap('Try a Baseline');
  await lull.tap('Start Baseline');
  await expect(lull.button('Stop Baseline')).toBeVisible();
  await lull.tap('Back');
  await expect(lull.ring).toContainText('Baseline day 1');
});
