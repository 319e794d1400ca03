import type {LogicalDate} from './calendar';
import {paceOf} from './plan';
import type {
  BaselineSession,
  DayCount,
  DayTarget,
  Pace,
  SmokeRecord,
} from './types';

/** What is stored about a run of days. */
export interface StoredDays {
  counts: DayCount[];
  /** In date order, starting with the one in force on the first day. */
  targets: DayTarget[];
  baselines: BaselineSession[];
}

export interface TargetedDay extends DayCount {
  /** Null on a baseline day, and before any target was set. */
  target: number | null;
  baseline: boolean;
}

/** Today's DayTarget. Switching Baseline Mode on and off again leaves no mark. */
export function snapshotOf(
  logicalDate: LogicalDate,
  pace: Pace,
  baselineActive: boolean,
  records: SmokeRecord[],
): DayTarget {
  return {
    logicalDate,
    ...paceOf(pace),
    baselineDay: baselineActive || records.some(record => record.isBaseline),
  };
}

/** Every one of the dates with its count, zero where nothing was recorded. */
export function withCounts(
  dates: LogicalDate[],
  counts: DayCount[],
): DayCount[] {
  const byDate = new Map(counts.map(({date, count}) => [date, count]));
  return dates.map(date => ({date, count: byDate.get(date) ?? 0}));
}

/** A day with no DayTarget of its own carries on the target before it. */
export function withTargets(
  dates: LogicalDate[],
  {counts, targets, baselines}: StoredDays,
): TargetedDay[] {
  return withCounts(dates, counts).map(({date, count}) => {
    const inForce = targets.filter(day => day.logicalDate <= date).pop();
    const baseline =
      inForce?.logicalDate === date
        ? inForce.baselineDay
        : baselines.some(session => wasOnAtEndOf(date, session));
    const target = inForce && !baseline ? inForce.dailyTarget : null;
    return {date, count, target, baseline};
  });
}

export function wasOnAtEndOf(
  date: LogicalDate,
  {startDate, endDate}: BaselineSession,
): boolean {
  return startDate <= date && (endDate === null || date < endDate);
}

export function isOver({count, target}: TargetedDay): boolean {
  return target !== null && count > target;
}

export function isAtTarget({count, target}: TargetedDay): boolean {
  return count === target;
}
