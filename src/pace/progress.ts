import type {PacedDay} from './day';
import {clamp, roundHalfAway} from './numbers';
import {minutesBetween, type Instant} from './time';

/**
 * Following the guide can itself be `ahead`, since a cigarette counts whole at
 * once. `overPlan` is Ahead even without the latest one.
 */
export type ProgressState = 'onPace' | 'behind' | 'ahead' | 'overPlan';

export interface Progress {
  dayPercent: number;
  targetPercent: number;
  state: ProgressState;
}

/** The two shares may differ by this many percentage points and be on pace. */
export const ON_PACE_POINTS = 5;

export function progressAt(
  {plan: {dailyTarget}, frame, times}: PacedDay,
  now: Instant,
): Progress {
  const length = Math.max(
    1,
    minutesBetween(frame.windowStart, frame.windowEnd),
  );
  const elapsed = clamp(minutesBetween(frame.windowStart, now), 0, length);

  // Target % − Day %, times dailyTarget × length: in floating point,
  // 11/20 − 1/2 would come out above 0.05.
  const lead = times.length * length - elapsed * dailyTarget;
  let state: ProgressState = 'onPace';
  if (Math.abs(lead) * 100 > ON_PACE_POINTS * dailyTarget * length) {
    const ahead = lead > length ? 'overPlan' : 'ahead';
    state = lead < 0 ? 'behind' : ahead;
  }

  return {
    dayPercent: roundHalfAway((100 * elapsed) / length),
    targetPercent: roundHalfAway((100 * times.length) / dailyTarget),
    state,
  };
}
