/** Stands between the repository and SQLite, to list, fail or delay statements. */
export function createSqlWatcher() {
  let intercept = () => {};

  /** Calls `onStatement` before each statement of `work`, which it may fail or delay. */
  async function during(work, onStatement) {
    let index = 0;
    intercept = statement => onStatement(statement, index++);
    try {
      return await work();
    } finally {
      intercept = () => {};
    }
  }

  return {
    during,

    wrapDriver: driver => ({
      async execute(sql, params) {
        await intercept({sql, params});
        return driver.execute(sql, params);
      },
    }),

    async statementsOf(work) {
      const statements = [];
      await during(work, statement => statements.push(statement));
      return statements;
    },

    failing: (shouldFail, work) =>
      during(work, ({sql}, index) => {
        if (shouldFail(sql, index)) {
          throw new Error(`disk I/O error in ${sql}`);
        }
      }),
  };
}

/** The table that each writing statement changes, in order. */
export function tablesWrittenBy(statements) {
  const write = /^(?:INSERT.*? INTO|UPDATE|DELETE FROM) (\w+)/;
  return statements.flatMap(({sql}) => sql.match(write)?.[1] ?? []);
}
