import {sqlJsDriver} from '../../dev/sqlJsDriver';
import {startBaseline} from '../../src/store/baselineThunks';
import {openJournal} from '../../src/store/loadThunks';
import {removeRecord} from '../../src/store/recordThunks';
import {openStore} from '../support/openStore';
import {intercepted} from './support/intercepted';

const SEEK = /^SEARCH SmokeRecord USING .*\(.*\?\)$/;

// SQLite words its one step to a table's last row as a scan. So a statement
// may show one for each of these, provided that it sorts nothing.
const LAST_ROW = /\(SELECT id FROM SmokeRecord ORDER BY id DESC LIMIT 1\)/g;

async function scansIn(database, {sql, params}) {
  const {rows} = await sqlJsDriver(database).execute(
    `EXPLAIN QUERY PLAN ${sql}`,
    params,
  );
  const steps = rows.map(row => row.detail);
  const sorts = steps.some(step => step.includes('TEMP B-TREE'));
  const excused = sorts ? 0 : (sql.match(LAST_ROW)?.length ?? 0);
  return steps
    .filter(step => /\bSmokeRecord\b/.test(step) && !SEEK.test(step))
    .slice(excused);
}

test.each([
  ['a launch', lull => lull.dispatch(openJournal())],
  ['a record', lull => lull.record('2027-01-08 22:30')],
  ['an Undo', lull => lull.dispatch(removeRecord(24))],
  ['the day change', lull => lull.at('2027-01-09 04:00')],
  ['Baseline Mode', lull => lull.dispatch(startBaseline())],
])("Home's reads for %s never scan SmokeRecord", async (_, act) => {
  const statements = [];
  const lull = await openStore({
    now: '2027-01-01 06:00',
    wrapDriver: driver =>
      intercepted(driver, (sql, params) => statements.push({sql, params})),
  });
  await lull.setUp(2);
  await lull.recordDays('2027-01-01', Array(8).fill(3));

  statements.length = 0;
  await act(lull);

  const reads = statements.filter(({sql}) => sql.includes('FROM SmokeRecord'));
  expect(reads).not.toEqual([]);
  for (const read of reads) {
    const scans = await scansIn(lull.database, read);
    expect({sql: read.sql, scans}).toEqual({sql: read.sql, scans: []});
  }
});
