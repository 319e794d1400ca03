const WEB_SQL_CODES = [
  [/disk is full/, 4],
  [/syntax error|no such|cannot /, 5],
  [/constraint failed/, 6],
];

/** sql.js binds a small whole number as an integer, so the SQL makes it a double. */
function withDoubles(sql, params) {
  let index = 0;
  return sql.replace(/\?/g, () =>
    typeof params[index++] === 'number' ? '(? + 0.0)' : '?',
  );
}

/** Follows the library's SQLite.m. */
export function iosSqlite({run, lastInsertId, totalChanges}) {
  return {
    async open() {
      await run('PRAGMA journal_mode = WAL').catch(() => undefined);
      await run('SELECT count(*) FROM sqlite_master');
    },
    async execute(sql, params) {
      const before = totalChanges();
      const rows = await run(withDoubles(sql, params), params);
      // Every statement reports the connection's last insert, however old.
      const insertId = lastInsertId() || undefined;
      return {rows, rowsAffected: totalChanges() - before, insertId};
    },
    openFailure: () => 'Unable to open database',
    statementFailure: ({message}) => ({
      code: WEB_SQL_CODES.find(([words]) => words.test(message))?.[1] ?? 0,
      message,
    }),
  };
}
