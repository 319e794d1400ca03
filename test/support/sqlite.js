import initSqlJs from 'sql.js';

let loading;

/** A real SQLite database in memory: empty, or from a file's bytes. */
export async function openDatabase(bytes) {
  const {Database} = await (loading ??= initSqlJs());
  return new Database(bytes && Uint8Array.from(bytes));
}
