import type {Pace} from '../pace/types';
import {formatBaseInterval, formatInterval} from './durations';

export const DAY_OVER = 'That day has ended, so its records stay as they are.';

/** How a record stands to the one before it. */
export function wordInterval(interval: number | null): string {
  if (interval === null) {
    return 'first';
  }
  return interval === 0 ? 'same minute' : `after ${formatInterval(interval)}`;
}

/** A day's heading. A baseline day has no pace. */
export function wordDayTotal(count: number, pace: Pace | null): string {
  return pace
    ? `${count} of ${pace.dailyTarget} · Base Interval ${formatBaseInterval(pace)}`
    : `${count} recorded · Baseline`;
}
