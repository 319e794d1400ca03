// Freezes the present format of the database and of the flags, unless it has a
// file already. After adding a version, run
//
//   npx tsx test/storage/frozen/freeze.js
//
// and write what the new file holds into expected.js.
import {existsSync, writeFileSync} from 'node:fs';
import {MIGRATIONS} from '../../../src/storage/migrations';
import {startBaseline, stopBaseline} from '../../../src/store/baselineThunks';
import {
  ageConfirmed,
  draftChanged,
  offerPutOff,
  timeFormatChosen,
} from '../../../src/store/flagsSlice';
import {
  addRecord,
  moveRecord,
  removeRecord,
} from '../../../src/store/recordThunks';
import {savePlan} from '../../../src/store/settingsThunks';
import {openStore} from '../../support/openStore';
import {openDatabase} from '../../support/sqlite';
import {minute, plan} from '../../support/times';
import {databasePath, FLAGS_KEY, flagsPath} from './files';

async function live(lull) {
  lull.dispatch(ageConfirmed());
  await lull.setUp();

  // A record that is edited, one that is deleted and one that is backdated.
  await lull.record(
    '2027-10-24 09:00',
    '2027-10-24 10:00',
    '2027-10-24 11:00:42',
  );
  await lull.at('2027-10-24 11:05', moveRecord(1, {minute: minute('09:15')}));
  await lull.at('2027-10-24 11:06', removeRecord(2));
  await lull.at('2027-10-24 11:10', addRecord({minute: minute('08:00')}));

  // A Baseline with three full days and a forgotten one.
  await lull.at('2027-10-25 12:00', startBaseline());
  await lull.record('2027-10-26 08:00', '2027-10-26 08:45', '2027-10-26 10:00');
  await lull.record('2027-10-27 09:00');
  await lull.record('2027-10-29 09:00', '2027-10-29 09:50', '2027-10-29 12:01');
  await lull.at('2027-10-30 12:00', stopBaseline());

  // Hours across midnight, on the night that the clocks go back.
  await lull.at('2027-10-30 13:00', savePlan(plan(10, '18:00-04:00', '05:00')));
  await lull.record('2027-10-31T02:40:00+02:00', '2027-10-31T02:10:00+01:00');

  // A flight west, and a Baseline that is still running.
  process.env.TZ = 'America/St_Johns';
  await lull.at('2027-11-01 19:00', startBaseline());
  await lull.record('2027-11-01 23:30');

  lull.dispatch(timeFormatChosen('12h'));
  lull.dispatch(offerPutOff('2027-11-01'));
  lull.dispatch(draftChanged(plan(9, '18:30-03:00', '05:00')));
  await lull.persistor.flush();
}

function freeze(path, contents) {
  if (!existsSync(path)) {
    writeFileSync(path, contents);
    console.log(`Wrote ${path}`);
  }
}

async function main() {
  process.env.TZ = 'Europe/Berlin';
  const database = await openDatabase();
  database.run('PRAGMA page_size = 1024');
  const lull = await openStore({now: '2027-10-24 06:00', database});
  await live(lull);

  const {version} = lull.select(state => state.flags._persist);
  freeze(flagsPath(version), await lull.flagStorage.getItem(FLAGS_KEY));
  freeze(databasePath(MIGRATIONS.length), database.export());
}

main();
