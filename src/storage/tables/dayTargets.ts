import type {DayTarget} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';
import type {Row} from './Row';

type DayTargetCalls = Pick<
  RepositoryCalls,
  'upsertDayTarget' | 'dayTargetsInRange' | 'previousTarget'
>;

const COLUMNS = 'logicalDate, dailyTarget, startMinute, endMinute, baselineDay';

export function dayTargetCalls(driver: SqlDriver): DayTargetCalls {
  return {
    async upsertDayTarget(target) {
      await driver.execute(
        `INSERT OR REPLACE INTO DayTarget (${COLUMNS}) VALUES (?, ?, ?, ?, ?)`,
        [
          target.logicalDate,
          target.dailyTarget,
          target.startMinute,
          target.endMinute,
          Number(target.baselineDay),
        ],
      );
    },

    async dayTargetsInRange({from, to}) {
      const {rows} = await driver.execute<Row<DayTarget>>(
        `SELECT ${COLUMNS} FROM DayTarget
         WHERE logicalDate >= COALESCE(
           (SELECT MAX(logicalDate) FROM DayTarget WHERE logicalDate <= ?), ''
         ) AND logicalDate <= ?
         ORDER BY logicalDate`,
        [from, to],
      );
      return rows.map(row => ({...row, baselineDay: Boolean(row.baselineDay)}));
    },

    async previousTarget(dailyTarget, date) {
      const {rows} = await driver.execute<{dailyTarget: number}>(
        `SELECT dailyTarget FROM DayTarget
         WHERE dailyTarget <> ? AND logicalDate < ? AND baselineDay = 0
         ORDER BY logicalDate DESC LIMIT 1`,
        [dailyTarget, date],
      );
      return rows[0]?.dailyTarget ?? null;
    },
  };
}
