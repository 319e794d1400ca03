import {readDay, readMonth} from '../../src/store/historyReads';
import {addRecord, moveRecord} from '../../src/store/recordThunks';
import {selectProgress} from '../../src/store/selectors';
import {minute} from '../support/times';
import {openAfterSetup, reopen} from './support/open';
import {storedBefore} from './support/tables';
import {homeOf, latestId, linesOf, todayOf} from './support/views';
import {inZone} from './support/zones';

const berlin = timestamp => inZone('Europe/Berlin', timestamp);
const newYork = timestamp => inZone('America/New_York', timestamp);
const tokyo = timestamp => inZone('Asia/Tokyo', timestamp);
const honolulu = timestamp => inZone('Pacific/Honolulu', timestamp);

describe('a flight west', () => {
  let lull;
  beforeEach(async () => {
    lull = await openAfterSetup(berlin('2027-01-06T06:00+01:00'));
    await lull.record('2027-01-06 20:00', '2027-01-06 20:30', '07:00', '08:00');
    await lull.at(newYork('2027-01-07T03:00-05:00'));
  });

  test('makes the day longer, and leaves yesterday finished', async () => {
    const yesterday = storedBefore(lull, '2027-01-07');
    expect(homeOf(lull)).toMatchObject({
      date: '2027-01-07',
      count: 2,
      sinceLast: 60,
      warning: false,
    });

    await lull.record('03:00', '2027-01-08 03:59');
    expect(homeOf(lull)).toMatchObject({date: '2027-01-07', count: 4});
    await lull.at('2027-01-08 04:00');
    expect(homeOf(lull)).toMatchObject({date: '2027-01-08', count: 0});
    expect(storedBefore(lull, '2027-01-07')).toEqual(yesterday);
  });

  test('shows and edits today in the new zone', async () => {
    expect(todayOf(lull)).toEqual(['02:00 60 equal', '01:00']);

    const {record} = await lull.dispatch(
      moveRecord(latestId(lull), {minute: minute('01:30')}),
    );
    expect(record).toMatchObject({
      smokedAt: '2027-01-07T01:30:00-05:00',
      logicalDate: '2027-01-07',
    });
    const {entries} = await lull.dispatch(readDay('2027-01-07'));
    expect(linesOf(entries)).toEqual(['01:30 30 shorter', '01:00']);
  });

  test("refuses a picked time before today's first record", async () => {
    expect(await lull.dispatch(addRecord({minute: minute('00:59')}))).toEqual({
      kind: 'outOfRange',
      earliest: Date.parse('2027-01-07T07:00+01:00'),
    });
  });

  test('shows a past day, and the hours of the month, as they were lived', async () => {
    const {entries} = await lull.dispatch(readDay('2027-01-06'));
    expect(linesOf(entries)).toEqual(['20:30 30 shorter', '20:00']);
    const {hours} = await lull.dispatch(readMonth('2027-01'));
    expect(hours.busiest).toEqual({hour: 20, count: 2});
  });
});

test('crossing the date line keeps the day, and orders records by instant', async () => {
  const lull = await openAfterSetup(tokyo('2027-01-06T06:00+09:00'));
  await lull.record('2027-01-06 12:00', '08:00');
  await lull.record(honolulu('2027-01-06T20:00-10:00'));

  expect(homeOf(await reopen(lull))).toMatchObject({
    date: '2027-01-07',
    count: 2,
    warning: false,
  });
  expect(todayOf(lull)).toEqual(['20:00 420 longer', '13:00']);
});

test("a day stays today though its only record was backdated to before yesterday's last", async () => {
  const lull = await openAfterSetup(berlin('2027-01-06T06:00+01:00'));
  await lull.record('2027-01-06 22:00');
  await lull.at(
    tokyo('2027-01-07T07:00+09:00'),
    addRecord({minute: minute('05:00')}),
  );
  await lull.at(berlin('2027-01-06T23:05+01:00'));

  expect(homeOf(lull).date).toBe('2027-01-07');
});

describe('when the clocks change in Berlin', () => {
  const LATE_PLAN = [10, '18:00-04:00', '05:00'];

  test('the skipped hour is not counted', async () => {
    const lull = await openAfterSetup(
      berlin('2027-03-27T18:00+01:00'),
      ...LATE_PLAN,
    );
    await lull.record(
      berlin('2027-03-28T01:30+01:00'),
      berlin('2027-03-28T03:10+02:00'),
    );

    expect(todayOf(lull)).toEqual(['03:10 40 shorter', '01:30']);
    expect(homeOf(lull).next).toBe('03:16');
    expect(lull.select(selectProgress).dayPercent).toBe(91);
  });

  test('the repeated hour is counted, and is no clock set back', async () => {
    const lull = await openAfterSetup(
      berlin('2027-10-30T18:00+02:00'),
      ...LATE_PLAN,
    );
    await lull.record(
      berlin('2027-10-31T02:40+02:00'),
      berlin('2027-10-31T02:10+01:00'),
    );

    expect(todayOf(lull)).toEqual(['02:10 30 shorter', '02:40']);
    expect(homeOf(lull)).toMatchObject({next: '02:24', warning: false});
  });

  test('a day change in the repeated hour happens once, on its first pass', async () => {
    const lull = await openAfterSetup(
      berlin('2027-10-30T18:00+02:00'),
      16,
      '07:00-23:00',
      '02:30',
    );
    const dates = [];
    for (const time of ['02:29+02:00', '02:30+02:00', '02:00+01:00']) {
      await lull.at(berlin(`2027-10-31T${time}`));
      dates.push(homeOf(lull).date);
    }
    expect(dates).toEqual(['2027-10-30', '2027-10-31', '2027-10-31']);
  });

  test.each([
    ['2027-03-28T03:45+02:00', '2027-03-28T03:30:00+02:00'],
    ['2027-10-31T02:15+01:00', '2027-10-31T02:30:00+02:00'],
    ['2027-10-31T02:45+01:00', '2027-10-31T02:30:00+01:00'],
  ])('at %s, a picked 02:30 is %s', async (now, smokedAt) => {
    const lull = await openAfterSetup(berlin(now), ...LATE_PLAN);
    const {record} = await lull.dispatch(addRecord({minute: minute('02:30')}));
    expect(record.smokedAt).toBe(smokedAt);
  });
});
