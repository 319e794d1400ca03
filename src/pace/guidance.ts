import {shiftDate} from './calendar';
import {frameOf, type PacedDay} from './day';
import {roundHalfAway} from './numbers';
import {baseInterval, gapToBase} from './plan';
import {minutesAfter, minutesBetween, type Instant} from './time';

export type PaceBadge =
  | {kind: 'onPace'}
  | {kind: 'room'; minutes: number; targetInterval: number}
  | {
      kind: 'wait';
      minutes: number;
      /** When a full Base Interval ends; null once it has. */
      baseEndsAt: Instant | null;
    };

export interface NextTime {
  kind: 'next';
  at: Instant;
  /** Zero from the minute shown onwards. */
  minutesLeft: number;
  /** How much of the wait since the last record has passed, from 0 to 1. */
  waited: number;
  badge: PaceBadge | null;
}

export type Guidance =
  | NextTime
  | {kind: 'reached'; over: number; resumesAt: Instant}
  | {kind: 'outside'; resumesAt: Instant};

/** What Home advises at `now`. */
export function guidanceAt(day: PacedDay, now: Instant): Guidance {
  const {plan, frame, times} = day;
  const remaining = plan.dailyTarget - times.length;
  const last = times.filter(time => minutesBetween(time, now) >= 0).pop();

  if (remaining <= 0) {
    const over = times.length - plan.dailyTarget;
    return {kind: 'reached', over, resumesAt: nextWindowStart(day)};
  }
  if (
    minutesBetween(now, frame.windowEnd) < 0 ||
    (last !== undefined && minutesBetween(last, frame.windowEnd) <= 0)
  ) {
    return {kind: 'outside', resumesAt: nextWindowStart(day)};
  }
  return last === undefined
    ? countdownTo(frame.windowStart, now)
    : nextAfter(last, remaining, day, now);
}

function nextWindowStart({frame, plan}: PacedDay): Instant {
  return frameOf(shiftDate(frame.date, 1), plan).windowStart;
}

function countdownTo(at: Instant, now: Instant, since = now): NextTime {
  const minutesLeft = Math.max(0, minutesBetween(now, at));
  const waited =
    minutesLeft === 0
      ? 1
      : minutesBetween(since, now) / minutesBetween(since, at);
  return {kind: 'next', at, minutesLeft, waited, badge: null};
}

/** T = M / R, Next Time = t + T, and the badge from D = T − B. */
function nextAfter(
  last: Instant,
  remaining: number,
  {plan, frame}: PacedDay,
  now: Instant,
): NextTime {
  const minutesToEnd = minutesBetween(last, frame.windowEnd);
  const targetInterval = roundHalfAway(minutesToEnd / remaining);
  const next = countdownTo(minutesAfter(last, targetInterval), now, last);

  const gap = gapToBase(plan, minutesToEnd, remaining);
  const minutes = roundHalfAway(Math.abs(gap));
  if (Math.abs(gap) < 1) {
    return {...next, badge: {kind: 'onPace'}};
  }
  if (gap > 0) {
    return {...next, badge: {kind: 'room', minutes, targetInterval}};
  }
  const baseEndsAt =
    gapToBase(plan, minutesBetween(last, now)) < 0
      ? minutesAfter(last, roundHalfAway(baseInterval(plan)))
      : null;
  return {...next, badge: {kind: 'wait', minutes, baseEndsAt}};
}
