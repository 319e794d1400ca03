import {startBaseline, stopBaseline} from '../../src/store/baselineThunks';
import {
  readBrowsableRange,
  readDay,
  readMonth,
  readYear,
} from '../../src/store/historyReads';
import {removeRecord} from '../../src/store/recordThunks';
import {savePlan} from '../../src/store/settingsThunks';
import {TODAY, plan} from '../support/times';
import {liveBaseline} from './support/liveBaseline';
import {openAfterSetup} from './support/open';
import {latestId, linesOf} from './support/views';

let lull;
beforeEach(async () => {
  lull = await openAfterSetup('2027-01-02 06:00', 7);
});

const month = (name = '2027-01') => lull.dispatch(readMonth(name));

/** One field of January's days, from `first` to `last`. */
async function column(field, first, last) {
  return (await month()).days.slice(first - 1, last).map(day => day[field]);
}

describe('Monthly', () => {
  test('counts from the first record, not from Setup, and includes today', async () => {
    await lull.recordDays('2027-01-05', [5, 7, 9]);

    expect(await column('count', 4, 8)).toEqual([0, 5, 7, 9, 0]);
    expect(await column('kind', 4, 8)).toEqual([
      'uncounted',
      'within',
      'within',
      'over',
      'uncounted',
    ]);
    expect(await month()).toMatchObject({
      tally: {total: 21, days: 3, average: 7},
      daysWithin: 2,
      daysOver: 1,
    });
  });

  test('counts a quiet day in the average, but not as a success', async () => {
    await lull.recordDays('2027-01-06', [7]);
    await lull.at('03:59');
    expect((await month()).tally.average).toBe(7);

    await lull.at('04:00');
    expect(await month()).toMatchObject({tally: {average: 3.5}, daysWithin: 1});
    expect(await column('kind', 6, 7)).toEqual(['within', 'empty']);
  });

  test('divides a past month by all its days, a leap day too', async () => {
    lull = await openAfterSetup('2024-01-30 06:00');
    await lull.recordDays('2024-01-30', [1]);
    await lull.recordDays('2024-02-10', [20, 21]);
    await lull.at('2024-03-02 12:00');

    expect((await month('2024-02')).tally).toEqual({
      total: 41,
      days: 29,
      average: expect.closeTo(1.4, 1),
    });
  });

  test('does not start counting at a first record that was undone', async () => {
    await lull.record('2027-01-03 09:00');
    await lull.dispatch(removeRecord(latestId(lull)));
    await lull.recordDays(TODAY, [4]);

    expect((await month()).tally).toEqual({total: 4, days: 1, average: 4});
  });

  test('counts a later date that holds a record, but not the days up to it', async () => {
    await lull.record('2027-01-20 09:00');
    await lull.recordDays('2027-01-06', [2, 3]);

    expect((await month()).tally).toEqual({total: 6, days: 3, average: 2});
    expect(await lull.dispatch(readBrowsableRange(TODAY))).toEqual({
      from: '2027-01-06',
      to: '2027-01-20',
    });
  });

  test('judges each day by its own target, and carries the line over gaps', async () => {
    await lull.recordDays('2027-01-02', [5]);
    await lull.at('2027-01-05 06:00', savePlan(plan(4)));
    await lull.recordDays('2027-01-06', [5]);
    await lull.at('2027-05-02 12:00');

    expect(await column('target', 1, 7)).toEqual([null, 7, 7, 7, 4, 4, 4]);
    expect(await month()).toMatchObject({daysWithin: 1, daysOver: 1});
    expect((await month('2027-05')).days[0].target).toBe(4);
  });

  test('breaks the line over baseline days, and leaves them out of over and under', async () => {
    await lull.recordDays('2027-01-02', [3]);
    await liveBaseline(lull, '2027-01-03', [9, 0, 2]);
    await lull.at('2027-01-08 12:00');

    expect(await column('target', 2, 8)).toEqual([
      7,
      null,
      null,
      null,
      null,
      7,
      7,
    ]);
    expect(await column('kind', 4, 6)).toEqual([
      'baseline',
      'empty',
      'baseline',
    ]);
    expect(await month()).toMatchObject({
      tally: {total: 14, average: 2},
      daysWithin: 1,
      daysOver: 0,
    });
  });
});

describe('Yearly', () => {
  test('averages each month over its own counted days', async () => {
    await lull.recordDays('2027-01-30', [3, 5, 14]);
    await lull.recordDays('2027-04-02', [3]);
    const {months, tally} = await lull.dispatch(readYear(2027));

    expect(months.filter(entry => entry.tally.days > 0)).toEqual([
      {month: '2027-01', tally: {total: 8, days: 2, average: 4}},
      {month: '2027-02', tally: {total: 14, days: 28, average: 0.5}},
      {month: '2027-03', tally: {total: 0, days: 31, average: 0}},
      {month: '2027-04', tally: {total: 3, days: 2, average: 1.5}},
    ]);
    expect(tally).toMatchObject({total: 25, days: 63});
  });

  test('has nothing to count or browse before the first record', async () => {
    await lull.at('12:00');
    const {tally} = await lull.dispatch(readYear(2027));

    expect(tally).toEqual({total: 0, days: 0, average: null});
    expect(await lull.dispatch(readBrowsableRange(TODAY))).toEqual({
      from: TODAY,
      to: TODAY,
    });
  });
});

describe('a past day', () => {
  beforeEach(async () => {
    await lull.at('2027-01-04 06:00', startBaseline());
    await lull.record('2027-01-04 08:00', '2027-01-04 08:30');
    await lull.dispatch(stopBaseline());
    await lull.record('2027-01-06 23:00', '01:17', '09:00');
  });

  test('lists its own records, those after midnight first', async () => {
    const {entries, pace} = await lull.dispatch(readDay('2027-01-06'));
    expect(linesOf(entries)).toEqual(['01:17 137 equal', '23:00']);
    expect(pace.dailyTarget).toBe(7);
  });

  test('has no target or badges if it was a baseline day', async () => {
    const {entries, pace} = await lull.dispatch(readDay('2027-01-04'));
    expect(linesOf(entries)).toEqual(['08:30 30', '08:00']);
    expect(pace).toBeNull();
  });

  test('lists nothing if it was forgotten', async () => {
    const {entries} = await lull.dispatch(readDay('2027-01-05'));
    expect(entries).toEqual([]);
  });
});
