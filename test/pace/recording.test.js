import {
  isClockBehind,
  isCloseToAnother,
  resolvePickedTime,
} from '../../src/pace/recording';
import {toTimestamp, utcOffsetAt} from '../../src/pace/time';
import {at, minute, plan} from '../support/times';
import {dayAt, recordsAt} from './fixtures';

const pick = (time, now, day = dayAt(now)) =>
  resolvePickedTime(minute(time), day, at(now));

afterEach(() => setTimeZone('UTC'));

test.each([
  ['23:58', '2027-01-08 00:06', '23:58'],
  ['10:00', '10:00:30', '10:00'],
  ['04:00', '10:00', '04:00'],
])('%s picked at %s is its latest occurrence', (time, now, expected) => {
  expect(pick(time, now)).toEqual({kind: 'inRange', at: at(expected)});
});

test.each(['10:01', '03:59'])('%s is refused at 10:00', time => {
  expect(pick(time, '10:00')).toEqual({
    kind: 'outOfRange',
    earliest: at('04:00'),
  });
});

test('a day that is before its own day change begins at its first record, or now', () => {
  const nights = plan(10, '20:00-08:00', '12:00');
  expect(
    pick('07:00', '10:00', dayAt('13:00', ['08:00:40'], nights)).earliest,
  ).toBe(at('08:00'));
  expect(pick('07:00', '10:00', dayAt('13:00', [], nights)).earliest).toBe(
    at('10:00'),
  );
});

test('in an hour that repeats, the latest pass that is not after now is taken', () => {
  setTimeZone('Europe/Berlin');
  const now = '2027-10-31T02:30+01:00';
  expect(utcOffsetAt(at(now))).toBe(60);
  expect(pick('02:10', now).at).toBe(at('2027-10-31T02:10+01:00'));
  expect(pick('02:40', now).at).toBe(at('2027-10-31T02:40+02:00'));
});

test.each([
  ['09:01:29', true],
  ['09:01:30', false],
  ['08:59:31', true],
  ['08:59:30', false],
])('%s is close to 09:00:30: %s', (time, close) => {
  expect(isCloseToAnother(toTimestamp(at(time)), recordsAt(['09:00:30']))).toBe(
    close,
  );
});

test.each([
  ['23:30', '10:00', true],
  ['10:00:50', '10:00:10', false],
  ['2027-10-31T02:40+02:00', '2027-10-31T02:10+01:00', false],
])(
  'with a record at %s, a clock at %s is behind: %s',
  (record, now, behind) => {
    expect(isClockBehind(recordsAt([record]), at(now))).toBe(behind);
  },
);
