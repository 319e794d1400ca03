import {startBaseline} from '../../src/store/baselineThunks';
import {readMonth} from '../../src/store/historyReads';
import {liveBaseline} from './support/liveBaseline';
import {openAfterSetup} from './support/open';

let lull;
beforeEach(async () => {
  lull = await openAfterSetup('2026-10-01 06:00');
});

const month = (name = '2027-01') => lull.dispatch(readMonth(name));

describe('against the month before', () => {
  test('forgotten days do not look like progress, though the average falls', async () => {
    await lull.recordDays('2026-12-29', [3, 3, 4, 5, 0, 0, 4]);
    await lull.at('12:00');

    const january = await month();
    expect(january.tally.average).toBeLessThan(
      (await month('2026-12')).tally.average,
    );
    expect(january.againstPrevious).toBe(1.2);
  });

  test('a day counts only once it is finished', async () => {
    await lull.recordDays('2026-12-31', [5, 2]);
    await lull.at('2027-01-02 03:59');
    expect((await month()).againstPrevious).toBeNull();

    await lull.record('2027-01-02 04:00');
    expect((await month()).againstPrevious).toBe(-3);
  });

  test('an empty month before gives no comparison', async () => {
    await lull.recordDays('2026-11-30', [5]);
    await lull.recordDays('2027-01-01', [2, 2]);
    expect((await month()).againstPrevious).toBeNull();
  });
});

describe('against the Baseline', () => {
  test('it is the first one with enough days for a result', async () => {
    await liveBaseline(lull, '2026-10-01', [9, 9]);
    await liveBaseline(lull, '2026-10-10', [5, 0, 6, 6]);
    await liveBaseline(lull, '2026-11-01', [3, 3, 3]);
    await lull.recordDays('2027-01-01', [2, 0, 3, 1]);

    expect((await month()).againstBaseline).toBe(-3.2);
  });

  test('one that is still running is no result', async () => {
    await lull.at('2026-12-27 12:00', startBaseline());
    await lull.recordDays('2026-12-28', [2, 2, 2, 2, 1, 1]);
    expect((await month()).againstBaseline).toBeNull();
  });
});

test('"When you smoke" starts at the day change, and follows the logical month', async () => {
  await lull.setUp(16, '20:30-02:00', '05:00');
  await lull.record(
    '2027-01-01 01:00',
    '2027-01-01 21:00',
    '2027-01-02 01:10',
    '2027-02-01 01:59',
    '2027-02-01 21:00',
  );
  const {hours, busiest} = (await month()).hours;
  const hoursWhere = holds => hours.filter(holds).map(({hour}) => hour);

  expect([hours.length, hours[0].hour, hours[23].hour]).toEqual([24, 5, 4]);
  expect(hoursWhere(({inHours}) => inHours)).toEqual([20, 21, 22, 23, 0, 1]);
  expect(hoursWhere(({count}) => count > 0)).toEqual([21, 1]);
  expect(busiest).toEqual({hour: 1, count: 2});
});
