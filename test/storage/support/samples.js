export const ALL_TIME = {from: '2000-01-01', to: '2099-12-31'};

export const SETTINGS = {
  dailyTarget: 16,
  startMinute: 420,
  endMinute: 1380,
  dayChangeMinute: 240,
  ageConfirmed: true,
  baselineActive: false,
  activeBaselineId: null,
  createdAt: '2027-01-01T06:00:00+00:00',
};

export const NOTHING = {
  settings: null,
  records: [],
  targets: [],
  baselines: [],
};

export function recordAt(smokedAt, changes) {
  return {
    smokedAt,
    logicalDate: smokedAt.slice(0, 10),
    isBaseline: false,
    createdAt: smokedAt,
    updatedAt: smokedAt,
    ...changes,
  };
}

export const RECORD = recordAt('2027-01-07T09:00:00+00:00');

export function targetOn(logicalDate, dailyTarget = 16) {
  return {
    logicalDate,
    dailyTarget,
    startMinute: 420,
    endMinute: 1380,
    baselineDay: false,
  };
}

/** Writes to every table, through a repository or a transaction. */
export async function fill(calls, records = 2) {
  await calls.saveSettings(SETTINGS);
  await calls.upsertDayTarget(targetOn('2027-01-07'));
  await calls.startBaseline('2027-01-07');
  for (let count = 0; count < records; count++) {
    await calls.addRecord(RECORD);
  }
}

/** Reads every table, through a repository or a transaction. */
export async function contentsOf(calls) {
  return {
    settings: await calls.getSettings(),
    records: await calls.recordsInRange(ALL_TIME),
    targets: await calls.dayTargetsInRange(ALL_TIME),
    baselines: await calls.baselines(),
  };
}
