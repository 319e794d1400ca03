import {at} from '../support/times';
import {expect, test} from './support/test';

test.use({viewport: {width: 1280, height: 900}});

test('a wide window frames the app beside a panel that drives it', async ({
  lull,
  page,
}) => {
  const phone = page.frameLocator('iframe');
  const button = name => phone.getByRole('button', {name});
  await page.clock.install({time: at('14:00')});
  await page.goto('/');
  await expect(button('I am of legal')).toBeVisible({timeout: 60_000});

  await lull.tap('Load six months of sample data');
  await expect(phone.getByTestId('home-offer')).toBeVisible();
  await lull.tap('+1 day');
  await expect(phone.getByText('Friday 8 Jan')).toBeVisible();

  await lull.tap('Fail the next write');
  await button('Record at another time').click();
  expect((await phone.getByRole('dialog').boundingBox()).width).toBe(390);
  await button('Done').click();
  await expect(phone.getByText("Couldn't save, try again")).toBeVisible();

  await lull.tap('Reset');
  await expect(button('I am of legal')).toBeVisible();
});
