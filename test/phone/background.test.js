import {launchAndRecord} from './support/launch';

let app;
beforeEach(async () => {
  app = await launchAndRecord();
  // Long enough for the ring and the toast to finish easing.
  await app.wait(1000);
});

test('no timer runs in the background', async () => {
  expect(jest.getTimerCount()).toBeGreaterThan(0);
  await app.leave();
  expect(jest.getTimerCount()).toBe(0);
});

test('on return the countdown and the day catch up, and ticks go on', async () => {
  await app.leave();
  await app.returnAt('09:30:40');
  expect(app.labels('home-ring')).toEqual(['Next: 09:56, in 26 min']);
  await app.wait(20_000);
  expect(app.labels('home-ring')).toEqual(['Next: 09:56, in 25 min']);

  await app.leave();
  await app.returnAt('2027-01-08 04:01');
  expect(app.labels('home-count')).toEqual(['Today: 0 of 16']);
  expect(app.labels('home-ring')[0]).toContain('Next: 07:00');
});

test('after a short absence, Undo has only the rest of its five seconds', async () => {
  await app.leave();
  await app.returnAt('09:00:04');
  await app.wait(999);
  expect(app.shows('Undo')).toBe(true);
  await app.wait(1);
  expect(app.shows('Undo')).toBe(false);
});

test('after a longer one, Undo has gone and the record stays', async () => {
  await app.leave();
  await app.returnAt('09:00:06');
  expect(app.shows('Undo')).toBe(false);
  expect(app.labels('home-count')).toEqual(['Today: 1 of 16']);
});
