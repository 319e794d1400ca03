import {AppState} from 'react-native';
import {selectNow} from '../../src/store/selectors';
import {startTicker} from '../../src/store/ticker';
import {at} from '../support/times';
import {openAfterSetup} from './support/open';
import {homeOf} from './support/views';

let lull;
let stop;

beforeEach(async () => {
  lull = await openAfterSetup();
  await lull.record('09:00:20');
  await lull.persistor.flush();
  jest.useFakeTimers({now: lull.clock.now()});
  lull.clock.now = () => Date.now();
  AppState.currentState = 'active';
  stop = lull.dispatch(startTicker());
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

const waitUntil = time => jest.advanceTimersByTimeAsync(at(time) - Date.now());

async function become(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

test('it ticks on the minute, not a minute after it started', async () => {
  for (const [time, shown] of [
    ['09:00:59.999', '09:00'],
    ['09:01', '09:01'],
    ['09:01:59.999', '09:01'],
    ['09:02', '09:02'],
  ]) {
    await waitUntil(time);
    expect(lull.select(selectNow)).toBe(at(shown));
  }
});

test('it rolls the day over at the day change', async () => {
  jest.setSystemTime(at('2027-01-08 03:57:20'));
  await waitUntil('2027-01-08 03:59:59');
  expect(homeOf(lull)).toMatchObject({count: 1, next: null});

  await waitUntil('2027-01-08 04:00');
  expect(homeOf(lull)).toMatchObject({count: 0, next: '07:00'});
});

test('it finds the minute again after the clock is set', async () => {
  jest.setSystemTime(at('08:30:05'));
  await waitUntil('08:31');

  expect(lull.select(selectNow)).toBe(at('08:31'));
  expect(homeOf(lull).warning).toBe(true);
});

test('it rests in the background, and catches up at once on return', async () => {
  await become('background');
  expect(jest.getTimerCount()).toBe(0);
  await waitUntil('2027-01-09 06:30:30');

  await become('active');
  expect(lull.select(selectNow)).toBe(at('2027-01-09 06:30'));
  expect(homeOf(lull)).toMatchObject({date: '2027-01-09', count: 0});
});

test('it keeps one timer through interruptions, and none once stopped', async () => {
  for (const state of ['inactive', 'active', 'active']) {
    await become(state);
    expect(jest.getTimerCount()).toBe(1);
  }

  stop();
  expect(jest.getTimerCount()).toBe(0);
  const subscription = AppState.addEventListener.mock.results.at(-1).value;
  expect(subscription.remove).toHaveBeenCalled();
});
