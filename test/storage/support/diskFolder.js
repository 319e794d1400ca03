import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Database} from 'node-sqlite3-wasm';
import {createSqliteRepository} from '../../../src/storage/sqliteRepository';
import {intercepted} from './intercepted';

const cleanUps = [];

afterEach(() => {
  while (cleanUps.length > 0) {
    cleanUps.pop()();
  }
});

function connect(file, journalMode) {
  const database = new Database(file);
  cleanUps.push(() => database.close());
  if (journalMode === 'wal') {
    // This build has no shared memory, so its WAL needs the file to itself.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  }
  if (journalMode) {
    database.exec(`PRAGMA journal_mode = ${journalMode}`);
  }
  return {
    async execute(sql, params) {
      return sql.startsWith('INSERT')
        ? {rows: [], insertId: database.run(sql, params).lastInsertRowid}
        : {rows: database.all(sql, params), insertId: 0};
    },
  };
}

/**
 * The repository on `lull.db` in a temporary folder that starts with `files`.
 * sql.js hides its journal and WAL; this build of SQLite writes real files.
 */
export function createDiskFolder({files = {}, journalMode, before} = {}) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'lull-'));
  cleanUps.push(() => fs.rmSync(folder, {recursive: true}));

  const disk = {
    repository: createSqliteRepository(async () => {
      disk.driver = connect(join(folder, 'lull.db'), journalMode);
      return intercepted(disk.driver, before);
    }),

    write(contents) {
      for (const [name, bytes] of Object.entries(contents)) {
        fs.writeFileSync(join(folder, name), bytes);
      }
    },

    /** Every file's bytes, by name, as they are at this moment. */
    read: () =>
      Object.fromEntries(
        fs
          .readdirSync(folder, {withFileTypes: true})
          .filter(entry => entry.isFile())
          .map(({name}) => [name, fs.readFileSync(join(folder, name))]),
      ),
  };
  disk.write(files);
  return disk;
}
