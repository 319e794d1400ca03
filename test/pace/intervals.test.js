import {entriesOf, intervalsOf} from '../../src/pace/intervals';
import {plan} from '../support/times';
import {recordsAt} from './fixtures';

const badges = (records, pace) =>
  entriesOf(records, pace, () => 0).map(entry => entry.badge);

test.each([
  ['08:58', 'shorter'],
  ['08:59', 'equal'],
  ['09:01', 'equal'],
  ['09:02', 'longer'],
])('08:00 to %s, against 60 minutes, is %s', (time, badge) => {
  expect(badges(recordsAt(['08:00', time]), plan(16))).toEqual([badge, null]);
});

test('badges use the unrounded Base Interval, latest first', () => {
  expect(badges(recordsAt(['08:00', '08:52', '09:46']), plan(18))).toEqual([
    'equal',
    'shorter',
    null,
  ]);
});

test('baseline records, and days without a pace, have no badges', () => {
  const times = ['08:00', '08:30'];
  expect(badges(recordsAt(times, {isBaseline: true}), plan())).toEqual([
    null,
    null,
  ]);
  expect(badges(recordsAt(times), null)).toEqual([null, null]);
});

test.each([
  ['08:00:50', '08:30:10', 30],
  ['2027-03-28T01:30+01:00', '2027-03-28T03:10+02:00', 40],
  ['2027-10-31T02:40+02:00', '2027-10-31T02:10+01:00', 30],
])('from %s to %s is %i minutes', (first, second, minutes) => {
  expect(intervalsOf(recordsAt([first, second]))).toEqual([minutes]);
});
