import {readBaseline} from '../../src/store/baselineReads';
import {startBaseline, stopBaseline} from '../../src/store/baselineThunks';
import {readMonth} from '../../src/store/historyReads';
import {removeRecord} from '../../src/store/recordThunks';
import {selectBaseline} from '../../src/store/selectors';
import {savePlan} from '../../src/store/settingsThunks';
import {openStore} from '../support/openStore';
import {TODAY, plan} from '../support/times';
import {openAfterSetup} from './support/open';
import {tablesOf} from './support/tables';
import {homeOf, latestId, todayOf} from './support/views';

let lull;
beforeEach(async () => {
  lull = await openAfterSetup();
  await lull.record('08:00', '08:30');
});

async function kindOf(date) {
  const {days} = await lull.dispatch(readMonth('2027-01'));
  return days.find(day => day.date === date).kind;
}

async function recordInBaseline(time) {
  await lull.dispatch(startBaseline());
  await lull.record(time);
  await lull.dispatch(stopBaseline());
}

test('while it is on, there is no Next Time or badge, and records are flagged', async () => {
  await lull.dispatch(startBaseline());
  await lull.record('10:00');

  expect(lull.select(selectBaseline)).toEqual({day: 1, fullDays: 0});
  expect(homeOf(lull)).toMatchObject({count: 3, next: null});
  expect(todayOf(lull)).toEqual(['10:00 90', '08:30 30', '08:00']);
  expect(tablesOf(lull).records.map(row => row.isBaseline)).toEqual([0, 0, 1]);
});

test('after it stops, its records count but have no badge', async () => {
  await recordInBaseline('10:00');

  expect(homeOf(lull)).toMatchObject({count: 3, next: '11:00'});
  expect(todayOf(lull)).toEqual(['10:00 90', '08:30 30 shorter', '08:00']);
});

test('switching it on and off leaves no mark', async () => {
  const everythingShown = async () => [
    homeOf(lull),
    todayOf(lull),
    await lull.dispatch(readMonth('2027-01')),
    await lull.dispatch(readBaseline()),
  ];
  const before = await everythingShown();

  await lull.dispatch(startBaseline());
  expect(await kindOf(TODAY)).toBe('baseline');
  await lull.dispatch(stopBaseline());
  expect(await everythingShown()).toEqual(before);
});

test('a day that holds a baseline record stays a baseline day through new settings', async () => {
  await recordInBaseline('10:00');
  await lull.setUp(2);
  await lull.record('11:00');

  expect(await kindOf(TODAY)).toBe('baseline');
});

test.each([
  ['the same day', '2027-01-08 03:59:59'],
  ['just after the day change', '2027-01-08 04:00:01'],
])(
  "removing a day's only baseline record %s clears the mark",
  async (_, time) => {
    await recordInBaseline('2027-01-08 03:59:57');
    await lull.at(time, removeRecord(latestId(lull)));

    expect(await kindOf(TODAY)).toBe('within');
  },
);

test('a day that ended in Baseline Mode stays a baseline day without its record', async () => {
  await lull.dispatch(startBaseline());
  await lull.record('2027-01-08 03:59:57');
  await lull.at('2027-01-08 04:00:01', removeRecord(latestId(lull)));

  expect(await kindOf(TODAY)).toBe('baseline');
});

test('the day it stops is an ordinary day if no baseline record is on it', async () => {
  await lull.dispatch(startBaseline());
  await lull.at('2027-01-08 06:00', stopBaseline());
  await lull.record('2027-01-08 09:00');

  expect([await kindOf(TODAY), await kindOf('2027-01-08')]).toEqual([
    'baseline',
    'within',
  ]);
});

test('its day number moves at the day change, and is never below 1', async () => {
  await lull.dispatch(startBaseline());
  await lull.record('2027-01-08 09:00');

  for (const [time, day, fullDays] of [
    ['2027-01-09 03:59', 2, 0],
    ['2027-01-09 04:00', 3, 1],
    ['2027-01-11 04:00', 5, 1],
    ['2027-01-02 12:00', 1, 0],
  ]) {
    await lull.at(time);
    expect(lull.select(selectBaseline)).toEqual({day, fullDays});
  }
});

test('a stop is never before its start', async () => {
  await lull.dispatch(startBaseline());
  await lull.at('2027-01-02 12:00', stopBaseline());

  expect(tablesOf(lull).baselines).toMatchObject([
    {startDate: TODAY, endDate: TODAY, avgPerDay: null},
  ]);
});

test('a double tap starts one Baseline, and stops it once', async () => {
  const twice = thunk =>
    Promise.all([lull.dispatch(thunk), lull.dispatch(thunk)]);
  await twice(startBaseline());
  const [id, second] = await twice(stopBaseline());

  expect(second).toBeNull();
  expect(tablesOf(lull).baselines).toMatchObject([{id, endDate: TODAY}]);
});

test('"Start with Baseline Mode instead" saves values that guide once it stops', async () => {
  lull = await openStore();
  await lull.dispatch(savePlan(plan(11, '09:00-19:00'), {withBaseline: true}));
  await lull.record('09:00');
  expect(homeOf(lull).next).toBeNull();

  await lull.dispatch(stopBaseline());
  expect(homeOf(lull).next).toBe('10:00');
});
