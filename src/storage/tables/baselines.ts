import type {BaselineSession} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';

export function baselineCalls(
  driver: SqlDriver,
): Pick<RepositoryCalls, 'startBaseline' | 'stopBaseline' | 'baselines'> {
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

    async baselines() {
      const {rows} = await driver.execute<BaselineSession>(
        `SELECT id, startDate, endDate, avgPerDay, meanIntervalMin,
         medianIntervalMin FROM BaselineSession ORDER BY id`,
      );
      return rows;
    },
  };
}
