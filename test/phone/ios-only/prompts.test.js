import {launchAndRecord} from '../support/launch';

test('a second prompt is presented only once the first is dismissed', async () => {
  const app = await launchAndRecord();
  await app.tab('Settings');
  await app.tap('Delete all data');
  await app.tap('Continue');
  await app.wait(10_000);
  expect(app.modal.props.visible).toBe(false);
  expect(app.shows('Delete for good?')).toBe(false);

  await app.finishDismissal();
  expect(app.modal.props.visible).toBe(true);
  expect(app.shows('Delete for good?')).toBe(true);
});
