import {asLived, toInstant} from '../../src/pace/time';
import {SaveError} from '../../src/storage/errors';

const emptyTables = () => ({
  settings: null,
  records: [],
  targets: {},
  baselines: [],
});

const copyOf = value => value && JSON.parse(JSON.stringify(value));
const instantOf = record => toInstant(record.smokedAt);
const byDate = (a, b) => a.logicalDate.localeCompare(b.logicalDate);

function insert(rows, values) {
  const row = {...values, id: (rows.at(-1)?.id ?? 0) + 1};
  rows.push(row);
  return row;
}

function update(rows, id, values) {
  Object.assign(rows.find(row => row.id === id) ?? {}, values);
}

function tally(name, sortedValues) {
  const counts = new Map();
  for (const value of sortedValues) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].map(([value, count]) => ({[name]: value, count}));
}

function operationsOn(tables) {
  const timeline = () =>
    [...tables.records].sort((a, b) => instantOf(a) - instantOf(b));
  const targets = () => Object.values(tables.targets).sort(byDate);
  const within =
    ({from, to}) =>
    ({logicalDate}) =>
      from <= logicalDate && logicalDate <= to;
  const recordsInRange = range => timeline().filter(within(range)).sort(byDate);

  return {
    getSettings: () => tables.settings,
    saveSettings(settings) {
      tables.settings = settings;
    },

    addRecord: record => insert(tables.records, record),
    updateRecord: (id, {smokedAt, updatedAt}) =>
      update(tables.records, id, {smokedAt, updatedAt}),
    deleteRecord(id) {
      tables.records = tables.records.filter(record => record.id !== id);
    },
    recordsInRange,
    recordsForLogicalDate: date => recordsInRange({from: date, to: date}),
    landmarksAt: instant => ({
      latest: timeline().findLast(row => instantOf(row) < instant) ?? null,
      upcoming: timeline().find(row => instantOf(row) >= instant) ?? null,
      addedLast: tables.records.at(-1) ?? null,
    }),

    recordedRange() {
      const dates = tables.records.map(record => record.logicalDate).sort();
      return dates.length > 0 ? {from: dates[0], to: dates.at(-1)} : null;
    },
    countsByDay(range) {
      const dates = recordsInRange(range).map(record => record.logicalDate);
      return tally('date', dates);
    },
    countsByHour(range) {
      const hours = recordsInRange(range)
        .map(record => Math.floor(asLived(record.smokedAt).minute / 60))
        .sort((a, b) => a - b);
      return tally('hour', hours);
    },

    upsertDayTarget(target) {
      tables.targets[target.logicalDate] = target;
    },
    dayTargetsInRange({from, to}) {
      const inForce = targets().findLast(row => row.logicalDate <= from);
      return targets().filter(within({from: inForce?.logicalDate ?? from, to}));
    },
    previousTarget: (dailyTarget, date) =>
      targets().findLast(
        row =>
          row.logicalDate < date &&
          row.dailyTarget !== dailyTarget &&
          !row.baselineDay,
      )?.dailyTarget ?? null,

    startBaseline: startDate =>
      insert(tables.baselines, {
        startDate,
        endDate: null,
        avgPerDay: null,
        meanIntervalMin: null,
        medianIntervalMin: null,
      }).id,
    stopBaseline: (id, endDate, figures) =>
      update(tables.baselines, id, {endDate, ...figures}),
    baselines: () => tables.baselines,
    baselinesSince: date =>
      tables.baselines.filter(
        ({endDate}) => endDate === null || endDate >= date,
      ),
    nextBaselineResult: afterId =>
      tables.baselines.find(
        ({id, avgPerDay}) => id > afterId && avgPerDay !== null,
      ) ?? null,

    wipeAll() {
      Object.assign(tables, emptyTables());
    },
  };
}

/** An object with every call of the Repository, each made by `callFor(name)`. */
function everyCall(callFor) {
  const names = Object.keys(operationsOn(emptyTables()));
  return Object.fromEntries(names.map(name => [name, callFor(name)]));
}

/** Values are copied in and out, as they are by a database. */
function callsOn(tables) {
  const operations = operationsOn(tables);
  return everyCall(
    name =>
      async (...args) =>
        copyOf(operations[name](...args.map(copyOf))),
  );
}

/** The Repository in memory. A `beforeCommit` that throws fails the save. */
export function createMemoryRepository({beforeCommit} = {}) {
  let committed = null;
  let queue = Promise.resolve();

  function transaction(work) {
    const result = queue
      .then(async () => {
        if (committed === null) {
          throw new Error('The repository is not open');
        }
        const draft = copyOf(committed);
        const outcome = await work(callsOn(draft));
        beforeCommit?.();
        committed = draft;
        return outcome;
      })
      .catch(error => {
        throw new SaveError(error);
      });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    ...everyCall(
      name =>
        (...args) =>
          transaction(tx => tx[name](...args)),
    ),
    transaction,
    async open() {
      committed ??= emptyTables();
    },
  };
}
