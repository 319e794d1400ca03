import {
  changeAgainst,
  hourPattern,
  recordedTally,
} from '../../src/pace/patterns';
import {TODAY, plan} from '../support/times';
import {countsOf} from './fixtures';

test('forgotten days and today never look like progress', () => {
  const counts = countsOf({
    '2026-12-30': 10,
    '2026-12-31': 10,
    '2027-01-02': 12,
    [TODAY]: 1,
  });
  const tally = month => recordedTally(month, counts, TODAY);
  expect(changeAgainst(tally('2027-01'), tally('2026-12'))).toBe(2);
  expect(changeAgainst(tally('2026-12'), tally('2026-11'))).toBeNull();
});

test('a change rounds half away from zero', () => {
  expect(changeAgainst({total: 297, days: 20}, {total: 54, days: 3})).toBe(
    -3.2,
  );
});

test('hours start at the day change, mark the smoking hours and name the busiest', () => {
  const counts = [
    {hour: 1, count: 5},
    {hour: 13, count: 2},
    {hour: 22, count: 5},
  ];
  const {hours, busiest} = hourPattern(
    counts,
    plan(10, '21:30-02:00', '12:30'),
  );
  expect([hours[0].hour, hours[23].hour]).toEqual([12, 11]);
  expect(hours.filter(hour => hour.inHours).map(({hour}) => hour)).toEqual([
    21, 22, 23, 0, 1,
  ]);
  expect(busiest).toEqual({hour: 22, count: 5});
});
