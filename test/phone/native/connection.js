import {sqlJsDriver} from '../../../dev/sqlJsDriver';

/**
 * The SQLite under a native module. `before` sees each statement that can reach
 * the disk, and throws to fail it.
 */
export function connectionTo(database, before) {
  const driver = sqlJsDriver(database);
  const valueOf = call => database.exec(`SELECT ${call}`)[0].values[0][0];

  return {
    lastInsertId: () => valueOf('last_insert_rowid()'),
    totalChanges: () => valueOf('total_changes()'),

    async run(sql, params) {
      try {
        // The library sends this ahead of every statement.
        if (sql !== 'SELECT 1') {
          before(sql);
        }
      } catch (error) {
        // SQLite itself rolls back a commit that the disk refuses.
        if (sql === 'COMMIT') {
          database.run('ROLLBACK');
        }
        throw error;
      }
      return (await driver.execute(sql, params)).rows;
    },
  };
}
