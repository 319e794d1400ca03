import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {Repository} from '../src/storage/Repository';
import type {SqlDriver} from '../src/storage/SqlDriver';
import {createSqliteRepository} from '../src/storage/sqliteRepository';
import {sqlJsDriver} from './sqlJsDriver';

const FILE_KEY = 'lull.db';
const WRITE = /^(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM)/;

export interface BrowserDatabase {
  connect(): Promise<SqlDriver>;
  failNextWrite(): void;
  readFile(): Promise<Uint8Array | undefined>;
  replaceFile(bytes: Uint8Array): Promise<void>;
  /** Replaces the file with a new database that `fill` has written to. */
  rebuild(fill: (repository: Repository) => Promise<void>): Promise<void>;
}

/** SQLite in memory, whose file is kept in IndexedDB. */
export async function createBrowserDatabase(): Promise<BrowserDatabase> {
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  let failNext = false;

  const readFile: BrowserDatabase['readFile'] = () => get(FILE_KEY);
  const replaceFile: BrowserDatabase['replaceFile'] = bytes =>
    set(FILE_KEY, bytes);

  async function connect(): Promise<SqlDriver> {
    const database = new Database(await readFile());
    const driver = sqlJsDriver(database);
    let changed = false;
    return {
      async execute(sql, params) {
        if (WRITE.test(sql)) {
          if (failNext) {
            failNext = false;
            throw new Error('The preview was told to fail this write');
          }
          changed = true;
        }
        const result = await driver.execute(sql, params);
        // export() fails inside a transaction.
        if (changed && (sql === 'COMMIT' || sql === 'VACUUM')) {
          changed = false;
          await replaceFile(database.export());
        }
        return result;
      },
    };
  }

  return {
    connect,
    readFile,
    replaceFile,
    failNextWrite() {
      failNext = true;
    },
    async rebuild(fill) {
      const database = new Database();
      const repository = createSqliteRepository(async () =>
        sqlJsDriver(database),
      );
      await repository.open();
      await fill(repository);
      await replaceFile(database.export());
    },
  };
}
