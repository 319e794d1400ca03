import {
  baseInterval,
  dayChangeClashes,
  isWindowTooShort,
  windowMinutes,
  workingDayChange,
} from '../../src/pace/plan';
import {minute, plan} from '../support/times';

test.each([
  ['07:00-23:00', 960],
  ['18:00-02:00', 480],
  ['07:00-07:00', 1440],
  ['07:00-00:00', 1020],
])('the hours %s last %i minutes', (hours, length) => {
  expect(windowMinutes(plan(16, hours))).toBe(length);
});

test('the Base Interval is not rounded', () => {
  expect(baseInterval(plan(16))).toBe(60);
  expect(baseInterval(plan(18))).toBeCloseTo(53.333, 3);
});

test('the hours need 60 minutes, also across midnight', () => {
  expect(isWindowTooShort(plan(5, '23:30-00:29'))).toBe(true);
  expect(isWindowTooShort(plan(5, '23:30-00:30'))).toBe(false);
});

test.each([
  ['20:00-08:00', '04:00', true],
  ['20:00-08:00', '20:01', true],
  ['20:00-08:00', '20:00', false],
  ['20:00-08:00', '08:00', false],
  ['07:00-07:00', '12:00', false],
])('hours %s and day change %s clash: %s', (hours, change, clashes) => {
  expect(dayChangeClashes(plan(10, hours, change))).toBe(clashes);
});

test.each([
  ['07:00-23:00', '04:00'],
  ['20:00-08:00', '14:00'],
  ['07:40-07:10', '07:10'],
])('a day change that works with %s is %s', (hours, change) => {
  expect(workingDayChange(plan(10, hours, '22:00'))).toBe(minute(change));
});
