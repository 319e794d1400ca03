import type {Database} from 'sql.js';
import type {SqlDriver, SqlResult, SqlValue} from '../src/storage/SqlDriver';

/** Real SQLite, compiled to WebAssembly. It serves the preview and the tests. */
export function sqlJsDriver(database: Database): SqlDriver {
  function rowsOf<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = database.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execute<Row>(
      sql: string,
      params?: SqlValue[],
    ): Promise<SqlResult<Row>> {
      const rows = rowsOf<Row>(sql, params);
      const [inserted] = sql.startsWith('INSERT INTO')
        ? rowsOf<{id: number}>('SELECT last_insert_rowid() AS id')
        : [];
      return {rows, insertId: inserted?.id ?? 0};
    },
  };
}
