export type SqlValue = string | number | null;

export interface SqlResult<Row> {
  rows: Row[];
  /** Holds only after a plain INSERT. */
  insertId: number;
}

/**
 * One connection to SQLite. Statements must suit the phones:
 *
 * - One statement a call, verb first, no semicolon, and neither REPLACE nor
 *   WITH as that verb, since Android routes on the first word.
 * - Compare parameters with plain columns only. Android binds a SELECT's as
 *   text and iOS binds numbers as doubles; a column's affinity undoes both.
 * - Nothing newer than SQLite 3.9, which the oldest supported Android has.
 */
export interface SqlDriver {
  execute<Row = never>(
    sql: string,
    params?: SqlValue[],
  ): Promise<SqlResult<Row>>;
}
