const asLongOrDouble = value =>
  Number.isInteger(value) ? BigInt(value) : value;
const asText = value => String(value ?? '');

/** Follows the library's SQLitePlugin.java, and the SQLiteDatabase that it calls. */
export function androidSqlite({run, lastInsertId, totalChanges}) {
  // SQLiteDatabase nests transactions, and only the outermost reaches SQLite.
  let depth = 0;
  let isDoomed = false;

  async function begin() {
    if (depth === 0) {
      await run('BEGIN EXCLUSIVE');
      isDoomed = false;
    }
    depth++;
    return {rowsAffected: 0};
  }

  async function end(isSuccessful) {
    if (depth === 0) {
      throw new Error('There is no current transaction');
    }
    isDoomed ||= !isSuccessful;
    if (--depth === 0) {
      await run(isDoomed ? 'ROLLBACK' : 'COMMIT');
    }
    return {rowsAffected: 0};
  }

  async function change(sql, params) {
    const before = totalChanges();
    await run(sql, params.map(asLongOrDouble));
    return {rowsAffected: totalChanges() - before};
  }

  async function insert(sql, params) {
    const {rowsAffected} = await change(sql, params);
    return rowsAffected > 0
      ? {insertId: lastInsertId(), rowsAffected: 1}
      : {rowsAffected};
  }

  async function rawQuery(sql, params) {
    const rows = await run(sql, params.map(asText));
    return rows.length > 0 ? {rows} : {};
  }

  const routes = {
    begin,
    commit: () => end(true),
    rollback: () => end(false),
    insert,
    update: change,
    delete: change,
  };

  return {
    async open() {
      await run('PRAGMA journal_mode = PERSIST');
      await run('CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)');
    },
    execute(sql, params) {
      const [firstWord] = sql.trim().toLowerCase().split(/\s/);
      return (routes[firstWord] ?? rawQuery)(sql, params);
    },
    openFailure: ({message}) => `Can't open database.${message}`,
    statementFailure: ({message}) => ({message}),
  };
}
