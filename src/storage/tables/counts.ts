import type {LogicalDate} from '../../pace/calendar';
import type {DayCount, HourCount} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';

export function countCalls(
  driver: SqlDriver,
): Pick<RepositoryCalls, 'recordedRange' | 'countsByDay' | 'countsByHour'> {
  return {
    async recordedRange() {
      // MIN and MAX in one SELECT would scan the index; apart, each is one seek.
      const {rows} = await driver.execute<
        Record<'firstDate' | 'lastDate', LogicalDate | null>
      >(
        `SELECT (SELECT MIN(logicalDate) FROM SmokeRecord) AS firstDate,
                (SELECT MAX(logicalDate) FROM SmokeRecord) AS lastDate`,
      );
      const [row] = rows;
      return row?.firstDate && row.lastDate
        ? {from: row.firstDate, to: row.lastDate}
        : null;
    },

    async countsByDay({from, to}) {
      const {rows} = await driver.execute<DayCount>(
        `SELECT logicalDate AS date, COUNT(*) AS count FROM SmokeRecord
         WHERE logicalDate BETWEEN ? AND ?
         GROUP BY logicalDate ORDER BY logicalDate`,
        [from, to],
      );
      return rows;
    },

    async countsByHour({from, to}) {
      const {rows} = await driver.execute<HourCount>(
        `SELECT CAST(substr(smokedAt, 12, 2) AS INTEGER) AS hour,
                COUNT(*) AS count
         FROM SmokeRecord WHERE logicalDate BETWEEN ? AND ?
         GROUP BY hour ORDER BY hour`,
        [from, to],
      );
      return rows;
    },
  };
}
