import {sqlJsDriver} from '../../dev/sqlJsDriver';
import {shiftDate} from '../../src/pace/calendar';
import {firstPassOf} from '../../src/pace/time';
import {createSqliteRepository} from '../../src/storage/sqliteRepository';
import {createStore} from '../../src/store/createStore';
import {openJournal, tick} from '../../src/store/loadThunks';
import {addRecord} from '../../src/store/recordThunks';
import {savePlan} from '../../src/store/settingsThunks';
import {createFixedClock} from './fixedClock';
import {createMemoryFlags} from './memoryFlags';
import {openDatabase} from './sqlite';
import {minute, plan} from './times';

/** Lull without its screens: the real store on real SQLite, under a fixed clock. */
export async function openStore({
  now = '06:00',
  database,
  wrapDriver = driver => driver,
  flagStorage = createMemoryFlags(),
} = {}) {
  database ??= await openDatabase();
  const clock = createFixedClock(now);
  const driver = wrapDriver(sqlJsDriver(database));
  const repository = createSqliteRepository(async () => driver);
  const {store, persistor} = createStore({repository, clock, flagStorage});
  const {dispatch} = store;
  await dispatch(openJournal());

  const lull = {
    clock,
    database,
    dispatch,
    flagStorage,
    persistor,
    repository,
    store,
    select: selector => selector(store.getState()),

    /** Sets the clock, then dispatches. Without a thunk, the clock only ticks. */
    at(time, thunk = tick()) {
      clock.set(time);
      return dispatch(thunk);
    },

    setUp: (...values) => dispatch(savePlan(plan(...values))),

    async record(...times) {
      for (const time of times) {
        await lull.at(time, addRecord({again: true}));
      }
    },

    /** Lives one day for each count, spreading its records from 08:00 to 22:00. */
    async recordDays(firstDate, counts) {
      for (const [day, count] of counts.entries()) {
        for (let index = 0; index < count; index++) {
          const after = Math.round((index * minute('14:00')) / count);
          const date = shiftDate(firstDate, day);
          await lull.record(firstPassOf(date, minute('08:00') + after));
        }
      }
    },
  };
  return lull;
}
