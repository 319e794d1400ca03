import type {PacedDay} from './day';
import {guidanceAt} from './guidance';
import {minutesAfter, minutesBetween, type Instant} from './time';

export interface WorkedExample {
  first: Instant;
  minutesLeft: number;
  remaining: number;
  targetInterval: number;
  next: Instant;
}

/**
 * The engine's answer to a first cigarette an eighth of the way into the hours.
 * Null at a target of one, where no second cigarette is due.
 */
export function workedExample(day: PacedDay): WorkedExample | null {
  const {windowStart, windowEnd} = day.frame;
  const length = minutesBetween(windowStart, windowEnd);
  const first = minutesAfter(windowStart, Math.round(length / 8));
  const guidance = guidanceAt({...day, times: [first]}, first);
  if (guidance.kind !== 'next') {
    return null;
  }
  return {
    first,
    minutesLeft: minutesBetween(first, windowEnd),
    remaining: day.plan.dailyTarget - 1,
    targetInterval: minutesBetween(first, guidance.at),
    next: guidance.at,
  };
}
