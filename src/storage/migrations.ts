/**
 * Entry N − 1 takes a database to format version N, which SQLite keeps as
 * `user_version`. A released entry never changes: add another.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE Settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      dailyTarget INTEGER NOT NULL,
      startMinute INTEGER NOT NULL,
      endMinute INTEGER NOT NULL,
      dayChangeMinute INTEGER NOT NULL,
      ageConfirmed INTEGER NOT NULL,
      baselineActive INTEGER NOT NULL,
      activeBaselineId INTEGER,
      createdAt TEXT NOT NULL
    )`,
    `CREATE TABLE SmokeRecord (
      id INTEGER PRIMARY KEY,
      smokedAt TEXT NOT NULL,
      instant INTEGER NOT NULL,
      logicalDate TEXT NOT NULL,
      isBaseline INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX SmokeRecordByDate ON SmokeRecord (logicalDate)',
    'CREATE INDEX SmokeRecordByInstant ON SmokeRecord (instant)',
    `CREATE TABLE DayTarget (
      logicalDate TEXT NOT NULL PRIMARY KEY,
      dailyTarget INTEGER NOT NULL,
      startMinute INTEGER NOT NULL,
      endMinute INTEGER NOT NULL,
      baselineDay INTEGER NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX DayTargetByTarget ON DayTarget (baselineDay, dailyTarget, logicalDate)',
    `CREATE TABLE BaselineSession (
      id INTEGER PRIMARY KEY,
      startDate TEXT NOT NULL,
      endDate TEXT,
      avgPerDay REAL,
      meanIntervalMin REAL,
      medianIntervalMin REAL
    )`,
  ],
];
