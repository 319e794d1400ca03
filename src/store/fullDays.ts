import {groupByDay, innerDays} from '../pace/baseline';
import type {DateRange} from '../pace/calendar';
import type {DayCount, SmokeRecord} from '../pace/types';
import type {RepositoryCalls} from '../storage/Repository';

/** The records of each full day in a Baseline's span. */
export async function readFullDays(
  tx: RepositoryCalls,
  span: DateRange,
): Promise<SmokeRecord[][]> {
  return groupByDay(await tx.recordsInRange(innerDays(span)));
}

/** The same days, counted in SQL. */
export function countFullDays(
  tx: RepositoryCalls,
  span: DateRange,
): Promise<DayCount[]> {
  return tx.countsByDay(innerDays(span));
}
