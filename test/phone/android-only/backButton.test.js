import {launch, launchAndRecord} from '../support/launch';

test('Back leaves the app, rather than return to the age gate or Setup', async () => {
  const app = await launch();
  await app.tap('I am of legal smoking age');
  await app.pressBack();
  expect(app.system.leaveApp).toHaveBeenCalledTimes(1);
  expect(app.shows('Set your pace')).toBe(true);

  await app.tap('Save');
  await app.pressBack();
  expect(app.system.leaveApp).toHaveBeenCalledTimes(2);

  await app.tab('Settings');
  await app.tap(/^Daily Target/);
  await app.tap('Save');
  await app.pressBack();
  expect(app.system.leaveApp).toHaveBeenCalledTimes(3);
  expect(app.shows('Record cigarette')).toBe(true);
});

test('Back closes a dialog, then its screen, then goes to Home', async () => {
  const app = await launch();
  await app.setUp();
  await app.tab('Settings');
  await app.tap(/^Smoking hours/);
  await app.tap('Daily Target, 16');
  expect(app.shows('Done')).toBe(true);

  await app.pressBack();
  expect(app.shows('Done')).toBe(false);
  expect(app.shows('Set your pace')).toBe(true);

  await app.pressBack();
  expect(app.shows('Set your pace')).toBe(false);
  expect(app.shows('Delete all data')).toBe(true);

  await app.pressBack();
  expect(app.shows('Record cigarette')).toBe(true);
  expect(app.system.leaveApp).not.toHaveBeenCalled();
});

test('Back at the last confirmation deletes nothing', async () => {
  const app = await launchAndRecord();
  await app.tab('Settings');
  await app.tap('Delete all data');
  await app.answer('Continue');
  expect(app.shows('Delete for good?')).toBe(true);

  await app.pressBack();
  await app.tab('Today');
  expect(app.labels('record-row')).toEqual(['09:00, first']);
});
