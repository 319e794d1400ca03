import {
  baselineDays,
  baselineFigures,
  dayNumberOf,
  spanOf,
  suggestedTarget,
  usualHours,
} from '../../src/pace/baseline';
import {minute, plan} from '../support/times';
import {countsOf, recordsAt} from './fixtures';

/** A day's records. A time before 04:00 is on the next calendar date. */
const day = (date, ...times) =>
  recordsAt(
    times.map(time => `2027-01-0${time < '04:00' ? date + 1 : date} ${time}`),
    {logicalDate: `2027-01-0${date}`},
  );

test('the day number starts at 1, and a clock set back keeps it there', () => {
  const number = today =>
    dayNumberOf(spanOf({startDate: '2027-01-04', endDate: null}, today));
  expect(['2027-01-02', '2027-01-04', '2027-01-07'].map(number)).toEqual([
    1, 1, 4,
  ]);
});

test('full days lie strictly between start and stop, and hold a record', () => {
  const counts = countsOf({'2027-01-04': 6, '2027-01-05': 20, '2027-01-07': 4});
  const days = baselineDays({from: '2027-01-04', to: '2027-01-07'}, counts);
  expect(days.map(({kind}) => kind)).toEqual([
    'partial',
    'full',
    'empty',
    'partial',
  ]);
});

test('intervals are measured inside a day, never overnight', () => {
  expect(
    baselineFigures([
      day(4, '08:00', '08:30', '09:30'),
      day(5, '08:00', '08:40', '12:00'),
    ]),
  ).toEqual({avgPerDay: 3, meanIntervalMin: 82.5, medianIntervalMin: 50});
});

test('a figure with no data is null', () => {
  expect(baselineFigures([day(4, '08:00')])).toEqual({
    avgPerDay: 1,
    meanIntervalMin: null,
    medianIntervalMin: null,
  });
  expect(baselineFigures([]).avgPerDay).toBeNull();
});

test.each([
  [19, 3, 19],
  [18.5, 4, 19],
  [18.4, 5, 18],
  [93, 3, 80],
  [19, 2, null],
])('an average of %d over %i days suggests %s', (average, days, target) => {
  expect(suggestedTarget(average, days)).toBe(target);
});

describe('the usual first and last cigarette', () => {
  test('are medians, right across midnight', () => {
    const days = [day(4, '08:00', '23:40'), day(5, '09:00', '00:40')];
    expect(usualHours(days, plan())).toEqual({
      hours: {startMinute: minute('08:30'), endMinute: minute('00:10')},
      usable: true,
    });
  });

  test.each([
    ['one a day', ['08:00'], plan()],
    ['under an hour', ['08:00', '08:59'], plan()],
    [
      'around the day change',
      ['08:00', '20:00'],
      plan(10, '20:00-08:00', '12:00'),
    ],
  ])('make no smoking hours: %s', (_, times, chosen) => {
    expect(usualHours([day(4, ...times)], chosen).usable).toBe(false);
  });

  test('need a full day', () => {
    expect(usualHours([], plan())).toBeNull();
  });
});
