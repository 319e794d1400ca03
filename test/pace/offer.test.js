import {
  isPutOff,
  offerAfter,
  stepDownFrom,
  wayBack,
} from '../../src/pace/offer';

const weekOf = (target, counts) => counts.map(count => ({count, target}));

test.each([
  [25, 22],
  [24, 22],
  [15, 13],
  [4, 3],
  [2, 1],
  [1, null],
])('the step from %i is to %s', (target, lower) => {
  expect(stepDownFrom(target)).toBe(lower);
});

test.each([
  [9, [9, 9, 9, 9, 9, 9, 9], 'stepDown'],
  [9, [8, 10, 9, 0, 0, 9, 9], 'stepDown'],
  [9, [9, 10, 9, 0, 0, 9, 9], undefined],
  [9, [4, 4, 1, 0, 0, 9, 44], undefined],
  [9, [1, 10, 10, 1, 1, 1, 1], undefined],
  [9, [5, 5, 5, 5, 0, 0, 0], undefined],
  [1, [1, 1, 1, 1, 1, 1, 1], undefined],
  [9, [10, 10, 10, 10, 9, 9, 9], undefined],
  [9, [10, 10, 10, 10, 10, 0, 0], 'easeOff'],
  [1, [2, 2, 2, 2, 2, 2, 2], 'easeOff'],
])(
  'at target %i, the week %j gets the offer %s',
  (dailyTarget, counts, kind) => {
    expect(offerAfter(weekOf(dailyTarget, counts), {dailyTarget})?.kind).toBe(
      kind,
    );
  },
);

test('there is no offer in Baseline Mode, or unless all seven days had the target', () => {
  const six = weekOf(9, [9, 9, 9, 9, 9, 9]);
  const after = (target, baselineActive) =>
    offerAfter([{count: 9, target}, ...six], {dailyTarget: 9, baselineActive});
  expect([after(9, true), after(10, false), after(null, false)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('the way back is only ever to a higher, previous target', () => {
  expect([12, 8, null].map(previous => wayBack(10, previous))).toEqual([
    12,
    null,
    null,
  ]);
});

test.each([
  ['2027-01-13', true],
  ['2027-01-14', false],
  ['2026-01-07', false],
])('an offer put off on 7 January is hidden on %s: %s', (today, hidden) => {
  expect(isPutOff('2027-01-07', today)).toBe(hidden);
});
