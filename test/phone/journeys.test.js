import {launch, launchAndRecord} from './support/launch';
import {createPhone} from './support/phone';

test('from the age gate, through every tab, to Delete all data', async () => {
  const app = await launch();
  await app.tap('I am of legal smoking age');
  await app.tap('One fewer');
  await app.tap('Save');
  expect(app.labels('home-base-interval')).toEqual(['Base Interval: 64 min']);

  await app.tap('Record cigarette');
  expect(app.labels('home-count')).toEqual(['Today: 1 of 15']);
  expect(app.labels('home-ring')[0]).toContain('Next: 10:00');

  await app.tab('Today');
  expect(app.labels('record-row')).toEqual(['09:00, first']);

  await app.tab('History');
  expect(app.shows('1 in total')).toBe(true);

  await app.tab('Settings');
  await app.tap('Delete all data');
  await app.answer('Continue');
  await app.answer('Delete everything');
  expect(app.labels('setup-target')).toEqual(['Daily Target, 16']);
  expect(app.screen.queryAllByRole(app.tabRole, {name: 'Home'})).toHaveLength(
    0,
  );

  await app.tap('Save');
  await app.tab('History');
  expect(app.shows('No records for this period.')).toBe(true);
});

test('the Setup draft, and then the records, survive a relaunch', async () => {
  let app = await launch();
  await app.tap('I am of legal smoking age');
  await app.tap('One more');
  await app.wait(100);

  app = await launch(await app.phone.restarted());
  expect(app.labels('setup-target')).toEqual(['Daily Target, 17']);
  await app.tap('Save');
  await app.tap('Record cigarette');

  app = await launch(await app.phone.restarted());
  expect(app.labels('home-count')).toEqual(['Today: 1 of 17']);
});

test('a failed open shows its screen, until a Retry works', async () => {
  const phone = await createPhone({
    beforeStatement() {
      throw new Error('unable to open database file');
    },
  });
  const app = await launch(phone);
  expect(app.shows("Couldn't open your records")).toBe(true);
  await app.tap('Retry');
  expect(app.shows('That did not work yet.')).toBe(true);

  phone.onStatement.mockReset();
  await app.tap('Retry');
  expect(app.shows('I am of legal smoking age')).toBe(true);
});

test('a failed write says so, keeps the count and can be tried again', async () => {
  const app = await launchAndRecord();
  app.phone.onStatement.mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await app.tap('Undo');
  expect(app.shows("Couldn't save, try again")).toBe(true);
  expect(app.labels('home-count')).toEqual(['Today: 1 of 16']);

  await app.tap('Undo');
  expect(app.labels('home-count')).toEqual(['Today: 0 of 16']);
});

test('a preference that could not be written says so', async () => {
  const app = await launchAndRecord();
  await app.tab('Settings');
  jest
    .spyOn(app.phone.flags, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  // Outside a release, redux-persist also logs the failure.
  console.error.mockImplementationOnce(() => {});

  await app.tap('24-hour times', 'switch');

  expect(
    app.shows("Couldn't save your preferences. Your phone may be full."),
  ).toBe(true);
});
