import {SaveError} from '../../src/storage/errors';
import {startBaseline, stopBaseline} from '../../src/store/baselineThunks';
import {draftChanged, offerPutOff} from '../../src/store/flagsSlice';
import {readMonth} from '../../src/store/historyReads';
import {
  addRecord,
  moveRecord,
  removeRecord,
} from '../../src/store/recordThunks';
import {savePlan, wipeAll} from '../../src/store/settingsThunks';
import {openStore} from '../support/openStore';
import {TODAY, minute, plan} from '../support/times';
import {reopen} from './support/open';
import {createSqlWatcher, tablesWrittenBy} from './support/sqlWatcher';
import {rowsOf, tablesOf} from './support/tables';
import {homeOf} from './support/views';

const watcher = createSqlWatcher();

const freshInstall = async () => {};

async function newDay(lull) {
  await lull.setUp();
  await lull.recordDays('2027-01-06', [2]);
}

async function midMorning(lull) {
  await newDay(lull);
  await lull.record('08:00', '09:00');
}

async function inBaseline(lull) {
  await lull.dispatch(savePlan(plan(), {withBaseline: true}));
  await lull.recordDays('2027-01-06', [2]);
}

async function afterBaseline(lull) {
  await inBaseline(lull);
  await lull.record('08:00');
  await lull.dispatch(stopBaseline());
}

const TODAYS_FIRST = 3;
const PICKED = {minute: minute('07:30')};

const ACTIONS = [
  ['a record', midMorning, addRecord()],
  ['the first record of a day', newDay, addRecord()],
  ['a backdated record', midMorning, addRecord(PICKED)],
  ['a delete or Undo', midMorning, removeRecord(TODAYS_FIRST)],
  [
    'a delete that ends a baseline day',
    afterBaseline,
    removeRecord(TODAYS_FIRST),
  ],
  ['an edit', midMorning, moveRecord(TODAYS_FIRST, PICKED)],
  ['the first Setup', freshInstall, savePlan(plan())],
  ['new settings', midMorning, savePlan(plan(10, '20:00-08:00', '12:00'))],
  ['Setup with Baseline', freshInstall, savePlan(plan(), {withBaseline: true})],
  ['a Baseline start', midMorning, startBaseline()],
  ['a Baseline stop', inBaseline, stopBaseline()],
  ['a wipe', afterBaseline, wipeAll()],
];

async function arrange(scene) {
  const {wrapDriver} = watcher;
  const lull = await openStore({now: '2027-01-05 12:00', wrapDriver});
  await scene(lull);
  await lull.at('10:00');
  lull.dispatch(draftChanged(plan(12)));
  lull.dispatch(offerPutOff(TODAY));
  return lull;
}

async function everythingIn(lull) {
  await lull.persistor.flush();
  return {
    tables: tablesOf(lull),
    state: lull.store.getState(),
    savedFlags: JSON.parse(await lull.flagStorage.getItem('persist:flags')),
  };
}

async function resultOf(lull, action) {
  return {outcome: await lull.dispatch(action), ...(await everythingIn(lull))};
}

async function runUndisturbed(scene, action) {
  const lull = await arrange(scene);
  let result;
  const statements = await watcher.statementsOf(async () => {
    result = await resultOf(lull, action);
  });
  expect(tablesWrittenBy(statements)).not.toEqual([]);
  return {result, statements};
}

async function expectNothingSaved(lull, attempt, cause) {
  const before = await everythingIn(lull);
  const error = await attempt().catch(thrown => thrown);
  expect(error).toBeInstanceOf(SaveError);
  expect(error.cause.message).toContain(cause);
  expect(await everythingIn(lull)).toEqual(before);
}

/** SQLite never sets the limit below the pages in use. Returns how to make room. */
function fillDisk({database}) {
  const [{max_page_count: limit}] = rowsOf(database, 'PRAGMA max_page_count');
  database.run('PRAGMA max_page_count = 1');
  return () => database.run(`PRAGMA max_page_count = ${limit}`);
}

/** A small write fits in a page it has. This makes each one to a table need more. */
function growOnWrite({database}, table) {
  database.run('CREATE TABLE Ballast (bytes BLOB)');
  for (const verb of ['INSERT', 'UPDATE', 'DELETE']) {
    database.run(`CREATE TRIGGER Grow${verb} AFTER ${verb} ON ${table}
      BEGIN INSERT INTO Ballast VALUES (zeroblob(20000)); END`);
  }
}

describe.each(ACTIONS)('%s', (_, scene, action) => {
  test('changes nothing when any one statement fails, and can be retried', async () => {
    const {result, statements} = await runUndisturbed(scene, action);
    const commit = statements.findIndex(({sql}) => sql === 'COMMIT');
    expect(statements[0].sql).toBe('BEGIN');
    expect(commit).toBeGreaterThan(0);
    expect(tablesWrittenBy(statements.slice(commit))).toEqual([]);

    for (let failed = 0; failed <= commit; failed++) {
      const lull = await arrange(scene);
      const attempt = () =>
        watcher.failing(
          (sql, index) => index === failed,
          () => lull.dispatch(action),
        );
      await expectNothingSaved(lull, attempt, statements[failed].sql);
      expect(await resultOf(lull, action)).toEqual(result);
    }
  });

  test('changes nothing when the disk fills at any table, and can be retried', async () => {
    const {result, statements} = await runUndisturbed(scene, action);

    for (const table of new Set(tablesWrittenBy(statements))) {
      const lull = await arrange(scene);
      growOnWrite(lull, table);
      const makeRoom = fillDisk(lull);
      await expectNothingSaved(
        lull,
        () => lull.dispatch(action),
        'disk is full',
      );
      makeRoom();
      expect(await resultOf(lull, action)).toEqual(result);
    }
  });
});

test('records that fill the disk are all kept, and Lull still opens and reads', async () => {
  const lull = await arrange(newDay);
  const makeRoom = fillDisk(lull);
  const record = () => lull.dispatch(addRecord({again: true}));
  let saved = 0;
  while (saved < 500 && (await record().catch(() => null))) {
    saved++;
  }
  await expectNothingSaved(lull, record, 'disk is full');

  const restarted = await reopen(lull);
  expect(homeOf(restarted).count).toBe(saved);
  const {tally} = await restarted.dispatch(readMonth('2027-01'));
  expect(tally.total).toBe(saved + 2);

  makeRoom();
  await record();
  expect(homeOf(lull).count).toBe(saved + 1);
});

test('half a change is never committed later, even if ROLLBACK fails too', async () => {
  const {result} = await runUndisturbed(newDay, addRecord());
  const lull = await arrange(newDay);
  const record = () => lull.dispatch(addRecord());

  await expect(
    watcher.failing(sql => /INTO DayTarget|ROLLBACK/.test(sql), record),
  ).rejects.toBeInstanceOf(SaveError);
  const outcome = await record().catch(record);

  expect({outcome, ...(await everythingIn(lull))}).toEqual(result);
});

test('a wipe that has committed succeeds, even if its clean-up fails', async () => {
  const {result, statements} = await runUndisturbed(midMorning, wipeAll());
  const isCleanUp = sql => /^(VACUUM|PRAGMA)/.test(sql);
  expect(isCleanUp(statements.at(-1).sql)).toBe(true);

  const lull = await arrange(midMorning);
  expect(
    await watcher.failing(isCleanUp, () => resultOf(lull, wipeAll())),
  ).toEqual(result);
});

test('the store changes only after the commit', async () => {
  const lull = await arrange(midMorning);
  const counts = new Set();
  await watcher.during(
    () => lull.dispatch(addRecord()),
    () => counts.add(homeOf(lull).count),
  );
  expect([...counts]).toEqual([2]);
  expect(homeOf(lull).count).toBe(3);
});
