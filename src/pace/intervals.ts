import {gapToBase} from './plan';
import {minutesBetween, toInstant, type WallMinute} from './time';
import type {Pace, SmokeRecord} from './types';

export type IntervalBadge = 'longer' | 'shorter' | 'equal';

/** A record as a day's list shows it. */
export interface DayEntry {
  id: number;
  minute: WallMinute;
  /** Minutes since the record before; null for the day's first. */
  interval: number | null;
  badge: IntervalBadge | null;
}

function intervalBadge(interval: number, pace: Pace): IntervalBadge {
  const gap = gapToBase(pace, interval);
  if (Math.abs(gap) <= 1) {
    return 'equal';
  }
  return gap > 0 ? 'longer' : 'shorter';
}

/** The minutes between neighbours among one day's records, given in order. */
export function intervalsOf(records: SmokeRecord[]): number[] {
  const times = records.map(record => toInstant(record.smokedAt));
  return times.flatMap((time, index) => {
    const before = times[index - 1];
    return before === undefined ? [] : minutesBetween(before, time);
  });
}

/** One day's records, latest first. Without a pace there are no badges. */
export function entriesOf(
  records: SmokeRecord[],
  pace: Pace | null,
  minuteOf: (record: SmokeRecord) => WallMinute,
): DayEntry[] {
  const intervals = intervalsOf(records);
  return records
    .map((record, index): DayEntry => {
      const interval = intervals[index - 1] ?? null;
      const judged = pace !== null && interval !== null && !record.isBaseline;
      return {
        id: record.id,
        minute: minuteOf(record),
        interval,
        badge: judged ? intervalBadge(interval, pace) : null,
      };
    })
    .reverse();
}
