import {atomically} from './atomically';
import {eraseRemains} from './erasure';
import {OpenError, SaveError} from './errors';
import {prepareDatabase} from './prepareDatabase';
import type {Repository, RepositoryCalls} from './Repository';
import type {SqlDriver} from './SqlDriver';
import {baselineCalls} from './tables/baselines';
import {countCalls} from './tables/counts';
import {dayTargetCalls} from './tables/dayTargets';
import {recordCalls} from './tables/records';
import {settingsCalls} from './tables/settings';

const TABLES = ['SmokeRecord', 'DayTarget', 'BaselineSession', 'Settings'];

export function createSqliteRepository(
  connect: () => Promise<SqlDriver>,
): Repository {
  let connection: SqlDriver | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  let wiped = false;

  const driver: SqlDriver = {
    execute: (sql, params) =>
      connection?.execute(sql, params) ??
      Promise.reject(new Error('The database is not open')),
  };

  const calls: RepositoryCalls = {
    ...settingsCalls(driver),
    ...recordCalls(driver),
    ...countCalls(driver),
    ...dayTargetCalls(driver),
    ...baselineCalls(driver),
    async wipeAll() {
      for (const table of TABLES) {
        await driver.execute(`DELETE FROM ${table}`);
      }
      wiped = true;
    },
  };

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  const open: Repository['open'] = () =>
    enqueue(async () => {
      const opened = await connect();
      await prepareDatabase(opened);
      connection = opened;
    }).catch((error: unknown) => {
      throw error instanceof OpenError
        ? error
        : new OpenError('unreadable', error);
    });

  const transaction: Repository['transaction'] = work =>
    enqueue(async () => {
      wiped = false;
      const result = await atomically(driver, () => work(calls));
      if (wiped) {
        await eraseRemains(driver);
      }
      return result;
    }).catch((error: unknown) => {
      throw new SaveError(error);
    });

  const queuedCalls = Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      (...args: unknown[]) => transaction(() => call(...args)),
    ]),
  ) as unknown as RepositoryCalls;

  return {...queuedCalls, open, transaction};
}
