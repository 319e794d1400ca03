import type {BaselineSession} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver, SqlValue} from '../SqlDriver';

type BaselineCalls = Pick<
  RepositoryCalls,
  | 'startBaseline'
  | 'stopBaseline'
  | 'baselines'
  | 'baselinesSince'
  | 'nextBaselineResult'
>;

export function baselineCalls(driver: SqlDriver): BaselineCalls {
  async function select(
    choice: string,
    params?: SqlValue[],
  ): Promise<BaselineSession[]> {
    const {rows} = await driver.execute<BaselineSession>(
      `SELECT id, startDate, endDate, avgPerDay, meanIntervalMin,
       medianIntervalMin FROM BaselineSession ${choice}`,
      params,
    );
    return rows;
  }

  return {
    async startBaseline(startDate) {
      const {insertId} = await driver.execute(
        'INSERT INTO BaselineSession (startDate) VALUES (?)',
        [startDate],
      );
      return insertId;
    },

    async stopBaseline(id, endDate, figures) {
      await driver.execute(
        `UPDATE BaselineSession SET endDate = ?, avgPerDay = ?,
         meanIntervalMin = ?, medianIntervalMin = ? WHERE id = ?`,
        [
          endDate,
          figures.avgPerDay,
          figures.meanIntervalMin,
          figures.medianIntervalMin,
          id,
        ],
      );
    },

    baselines: () => select('ORDER BY id'),

    baselinesSince: date =>
      select('WHERE endDate IS NULL OR endDate >= ? ORDER BY id', [date]),

    async nextBaselineResult(afterId) {
      const [next = null] = await select(
        'WHERE id > ? AND avgPerDay IS NOT NULL ORDER BY id LIMIT 1',
        [afterId],
      );
      return next;
    },
  };
}
