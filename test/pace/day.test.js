import {frameOf, logicalDateAt} from '../../src/pace/day';
import {TODAY, at, minute, plan} from '../support/times';

test.each([
  ['03:59:59', '2027-01-06'],
  ['04:00:00', '2027-01-07'],
  ['2027-01-01 00:20', '2026-12-31'],
])('%s belongs to %s', (time, date) => {
  expect(logicalDateAt(at(time), minute('04:00'))).toBe(date);
});

test('a date that has begun stays today before a later day change', () => {
  expect(logicalDateAt(at('10:00'), minute('12:00'), {begun: [TODAY]})).toBe(
    TODAY,
  );
});

test('a flight west across midnight does not reopen the day before', () => {
  const marks = {begun: [TODAY, '2027-01-08'], lastLived: '2027-01-08'};
  expect(logicalDateAt(at('20:00'), minute('04:00'), marks)).toBe('2027-01-08');
});

test.each([
  ['07:00-23:00', '07:00', '23:00'],
  ['04:00-02:00', '04:00', '2027-01-08 02:00'],
  ['01:00-03:00', '2027-01-08 01:00', '2027-01-08 03:00'],
  ['09:00-09:00', '04:00', '2027-01-08 03:59'],
])('the hours %s run from %s to %s', (hours, start, end) => {
  expect(frameOf(TODAY, plan(16, hours))).toEqual({
    date: TODAY,
    begins: at('04:00'),
    windowStart: at(start),
    windowEnd: at(end),
  });
});
