export function rowsOf(database, sql, params) {
  const [{columns, values} = {values: []}] = database.exec(sql, params);
  return values.map(row =>
    Object.fromEntries(columns.map((name, index) => [name, row[index]])),
  );
}

/** All that is stored, read without the repository. */
export function tablesOf({database}) {
  const all = table => rowsOf(database, `SELECT * FROM ${table} ORDER BY 1`);
  return {
    settings: all('Settings'),
    records: all('SmokeRecord'),
    targets: all('DayTarget'),
    baselines: all('BaselineSession'),
  };
}

/** What is stored about the days before a date. */
export function storedBefore(lull, date) {
  const {records, targets} = tablesOf(lull);
  return [...records, ...targets].filter(row => row.logicalDate < date);
}
