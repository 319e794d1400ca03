import {readDay, readYear} from '../../src/store/historyReads';
import {
  selectGuidance,
  selectProgress,
  selectStatus,
} from '../../src/store/selectors';
import {openAfterSetup, reopen} from './support/open';
import {createSqlWatcher} from './support/sqlWatcher';
import {tablesOf} from './support/tables';
import {homeOf, linesOf, todayOf} from './support/views';

const datesOfRecords = lull =>
  tablesOf(lull).records.map(record => record.logicalDate);

test('left open, Lull starts the new day with no tap', async () => {
  const lull = await openAfterSetup();
  await lull.record('09:00', '22:00');

  await lull.at('2027-01-08 03:59');
  expect(homeOf(lull)).toMatchObject({
    date: '2027-01-07',
    count: 2,
    next: null,
  });

  await lull.at('2027-01-08 04:01');
  expect(homeOf(lull)).toMatchObject({
    date: '2027-01-08',
    count: 0,
    next: '07:00',
  });
  expect(lull.select(selectGuidance).badge).toBeNull();
  expect(todayOf(lull)).toEqual([]);
});

test('03:59:59 and 04:00:00 are different days, with no tick between', async () => {
  const lull = await openAfterSetup();
  await lull.record('2027-01-08 03:59:59', '2027-01-08 04:00:00');

  expect(datesOfRecords(lull)).toEqual(['2027-01-07', '2027-01-08']);
  expect(todayOf(lull)).toEqual(['04:00']);
});

test('00:20 on New Year counts in 31 December, and in the old year', async () => {
  const lull = await openAfterSetup('2026-12-31 12:00');
  await lull.record('2027-01-01 00:20');
  await lull.at('2027-01-01 12:00');

  const {entries} = await lull.dispatch(readDay('2026-12-31'));
  expect(linesOf(entries)).toEqual(['00:20']);
  expect((await lull.dispatch(readYear(2026))).tally.total).toBe(1);
  expect((await lull.dispatch(readYear(2027))).tally.total).toBe(0);
});

test('with hours 18:00–02:00, 01:00 counts in the previous date', async () => {
  const lull = await openAfterSetup('12:00', 16, '18:00-02:00');
  await lull.record('2027-01-08 01:00');

  expect(datesOfRecords(lull)).toEqual(['2027-01-07']);
  expect(homeOf(lull).next).toBe('01:04');
});

test('a night shift is one day', async () => {
  const lull = await openAfterSetup('13:00', 10, '20:00-08:00', '12:00');
  await lull.record('21:00', '2027-01-08 03:00');

  expect(homeOf(lull)).toMatchObject({
    date: '2027-01-07',
    count: 2,
    next: '03:38',
  });
  expect(lull.select(selectGuidance).badge).toMatchObject({
    kind: 'wait',
    minutes: 35,
  });
  expect(lull.select(selectProgress).dayPercent).toBe(58);
});

test('time since last counts from a record on any day', async () => {
  const lull = await openAfterSetup();
  expect(homeOf(lull).sinceLast).toBeNull();

  await lull.record('22:00:50');
  await lull.at('2027-01-17 22:05:10');
  expect(homeOf(await reopen(lull)).sinceLast).toBe(10 * 1440 + 5);
});

test('a new day that cannot be read is reported, and the next tick recovers', async () => {
  const {failing, wrapDriver} = createSqlWatcher();
  const lull = await reopen(await openAfterSetup(), {wrapDriver});
  await lull.record('09:00');

  await failing(
    sql => sql.startsWith('SELECT'),
    () => lull.at('2027-01-08 04:00'),
  );
  expect(lull.select(selectStatus)).toBe('unreadable');

  await lull.at('2027-01-08 04:01');
  expect(lull.select(selectStatus)).toBe('ready');
  expect(homeOf(lull)).toMatchObject({date: '2027-01-08', count: 0});
});
