import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type {SqlDriver} from './SqlDriver';

const OPEN_TIMEOUT_MS = 10_000;

/**
 * The phone's SQL driver. It uses the library's callbacks, because in promise
 * mode a failed open resolves and the next query never answers.
 */
export function openPhoneDatabase(): Promise<SqlDriver> {
  return new Promise((resolve, reject) => {
    // If the native side never answers, the user still gets a screen with Retry.
    const timeout = setTimeout(
      () => reject(new Error('The database did not answer')),
      OPEN_TIMEOUT_MS,
    );
    const database = SQLite.openDatabase(
      // Only this location is kept out of iCloud.
      {name: 'lull.db', location: 'default'},
      () => {
        clearTimeout(timeout);
        resolve(driverFor(database));
      },
      error => {
        clearTimeout(timeout);
        reject(error);
      },
    );
  });
}

// The library's transaction() commits at the first await, and it and sqlBatch()
// carry on after a full disk, so every statement is sent on its own.
function driverFor(database: SQLiteDatabase): SqlDriver {
  return {
    execute: (sql, params = []) =>
      new Promise((resolve, reject) => {
        // The library's types put a transaction first; it passes the result alone.
        const onResult = (result: unknown): void => {
          const {rows, insertId} = result as ResultSet;
          resolve({rows: rows.raw(), insertId});
        };
        database.executeSql(sql, params, onResult, reject);
      }),
  };
}
