import type {DayTarget} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';
import type {Row} from './Row';

type DayTargetCalls = Pick<
  RepositoryCalls,
  'upsertDayTarget' | 'dayTargetsInRange' | 'previousTarget'
>;

const COLUMNS = 'logicalDate, dailyTarget, startMinute, endMinute, baselineDay';

// Hops through the index from one distinct target to the next. Walking back day
// by day would read the whole history of a target that has never changed.
const SELECT_LAST_TWO_TARGETS = `SELECT target FROM (
  WITH RECURSIVE used(target) AS (
    SELECT 0 UNION ALL
    SELECT (SELECT MIN(dailyTarget) FROM DayTarget
            WHERE baselineDay = 0 AND dailyTarget > target)
    FROM used WHERE target IS NOT NULL
  )
  SELECT target, (SELECT MAX(logicalDate) FROM DayTarget
                  WHERE baselineDay = 0 AND dailyTarget = target
                  AND logicalDate < ?) AS lastDay
  FROM used
) WHERE lastDay IS NOT NULL ORDER BY lastDay DESC LIMIT 2`;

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
      const {rows} = await driver.execute<{target: number}>(
        SELECT_LAST_TWO_TARGETS,
        [date],
      );
      return rows.find(row => row.target !== dailyTarget)?.target ?? null;
    },
  };
}
