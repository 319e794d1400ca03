import {summariseMonth, summariseYear} from '../../src/pace/history';
import {countsOf, dayTarget} from './fixtures';

function month(name, counts, tracked, stored = {}) {
  const targets = [dayTarget('2020-01-01', 16)];
  return summariseMonth(
    name,
    {counts: countsOf(counts), targets, baselines: [], ...stored},
    tracked,
  );
}

describe('the Daily Average', () => {
  test('counts from the first-ever record to today, a quiet day included', () => {
    const tracked = {from: '2027-01-06', to: '2027-01-07'};
    expect(month('2027-01', {'2027-01-06': 7}, tracked).tally).toEqual({
      total: 7,
      days: 2,
      average: 3.5,
    });
  });

  test('of a past month divides by all of its days', () => {
    const tracked = {from: '2024-01-20', to: '2024-03-02'};
    expect(month('2024-02', {'2024-02-10': 41}, tracked).tally.average).toBe(
      41 / 29,
    );
  });

  test('takes in a later date that holds a record', () => {
    const tracked = {from: '2027-01-07', to: '2027-01-07'};
    expect(
      month('2027-01', {'2027-01-07': 4, '2027-01-20': 2}, tracked).tally
        .average,
    ).toBe(3);
  });

  test('does not exist before the first record', () => {
    expect(month('2027-01', {}, null).tally.average).toBeNull();
  });
});

test('each day is of one kind, under the target that it was lived with', () => {
  const summary = month(
    '2027-01',
    {'2027-01-01': 16, '2027-01-03': 13, '2027-01-04': 30, '2027-01-07': 12},
    {from: '2026-12-01', to: '2027-01-07'},
    {
      targets: [
        dayTarget('2026-12-30', 16),
        dayTarget('2027-01-03', 12),
        dayTarget('2027-01-04', 12, true),
        dayTarget('2027-01-06', 12),
      ],
      baselines: [{startDate: '2027-01-04', endDate: '2027-01-06'}],
    },
  );
  expect(
    summary.days.slice(0, 8).map(day => `${day.kind} ${day.target}`),
  ).toEqual([
    'within 16',
    'empty 16',
    'over 12',
    'baseline null',
    'empty null',
    'empty 12',
    'within 12',
    'uncounted 12',
  ]);
  expect(summary).toMatchObject({daysWithin: 2, daysOver: 1});
});

test('a year applies the same rule to each month', () => {
  const counts = countsOf({'2026-10-30': 10, '2026-12-01': 8});
  const {months, tally} = summariseYear(2026, counts, {
    from: '2026-10-30',
    to: '2026-12-04',
  });
  expect(months.slice(8).map(row => row.tally.average)).toEqual([
    null,
    5,
    0,
    2,
  ]);
  expect(tally).toEqual({total: 18, days: 36, average: 0.5});
});
