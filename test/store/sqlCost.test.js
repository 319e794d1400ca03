import {addRecord} from '../../src/store/recordThunks';
import {openStore} from '../support/openStore';
import {createSqlWatcher, tablesWrittenBy} from './support/sqlWatcher';
import {rowsOf} from './support/tables';
import {homeOf} from './support/views';

const {statementsOf, wrapDriver} = createSqlWatcher();

async function withHistory(firstDate, days) {
  const lull = await openStore({now: `${firstDate} 06:00`, wrapDriver});
  await lull.setUp();
  await lull.recordDays(firstDate, Array(days).fill(3));
  await lull.at('08:00');
  return lull;
}

const recordAt = (lull, time) => statementsOf(() => lull.at(time, addRecord()));
const reads = statements =>
  statements.filter(({sql}) => sql.startsWith('SELECT'));

test("a record is one transaction, and only the day's first writes a DayTarget", async () => {
  const lull = await withHistory('2027-01-04', 3);
  const first = await recordAt(lull, '09:00');
  const second = await recordAt(lull, '10:00');

  expect(tablesWrittenBy(first)).toEqual(['SmokeRecord', 'DayTarget']);
  expect(tablesWrittenBy(second)).toEqual(['SmokeRecord']);
  for (const statements of [first, second]) {
    const verbs = statements.map(({sql}) => sql.match(/^\w+/)[0]).join(' ');
    expect(verbs).toMatch(/^BEGIN( SELECT| INSERT)+ COMMIT$/);
  }
});

test('a record reads as many rows after forty days as after three', async () => {
  async function rowsRead(lull) {
    return reads(await recordAt(lull, '09:00')).map(
      ({sql, params}) => rowsOf(lull.database, sql, params).length,
    );
  }
  expect(await rowsRead(await withHistory('2026-11-28', 40))).toEqual(
    await rowsRead(await withHistory('2027-01-04', 3)),
  );
});

test('a tick within a day runs no SQL, across midnight too', async () => {
  const lull = await withHistory('2027-01-04', 3);
  await lull.record('09:00:30');

  const statements = await statementsOf(async () => {
    for (const time of [
      '09:00:31',
      '09:01',
      '23:01',
      '2027-01-08 00:00',
      '2027-01-08 03:59:59',
    ]) {
      await lull.at(time);
    }
  });

  expect(statements).toEqual([]);
  expect(homeOf(lull).sinceLast).toBe(18 * 60 + 59);
});

test('the day change reads once and writes nothing', async () => {
  const lull = await withHistory('2027-01-04', 3);
  const statements = await statementsOf(() => lull.at('2027-01-08 04:00'));

  expect(reads(statements)).not.toEqual([]);
  expect(tablesWrittenBy(statements)).toEqual([]);
  expect(await statementsOf(() => lull.at('2027-01-08 04:01'))).toEqual([]);
});
