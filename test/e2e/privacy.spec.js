import {sampleData} from './support/histories';
import {expect, test} from './support/test';

test('no request leaves the page once it has loaded', async ({
  lull,
  page,
  context,
}) => {
  await lull.open('14:00', sampleData('14:00'));
  const requests = [];
  context.on('request', request => requests.push(request.url()));
  page.on('websocket', socket => requests.push(socket.url()));

  await lull.recordAt('23:30');
  await lull.tap('Baseline');
  await lull.tap('as Daily Target');
  await lull.tap('Save');
  await lull.tab('Today');
  await lull.tap('23:30');
  await lull.tap('Change time');
  await lull.pickTime('23:20');
  await lull.tab('History');
  await lull.tap('Monday 4 January');
  await lull.tap('Back');
  await lull.tab('Yearly');
  await lull.tab('Settings');
  await lull.tap('About pacing');
  await lull.tap('Back');
  await lull.deleteAllData();
  await expect(lull.text('Set your pace')).toBeVisible();

  expect(requests).toEqual([]);
});
