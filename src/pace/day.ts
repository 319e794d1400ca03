import {calendarDate, later, shiftDate, type LogicalDate} from './calendar';
import {clamp} from './numbers';
import {windowOnDay} from './plan';
import {firstPassOf, minutesAfter, type Instant, type WallMinute} from './time';
import type {Plan} from './types';

/** One logical day, laid on the real timeline of the phone's zone. */
export interface DayFrame {
  date: LogicalDate;
  begins: Instant;
  windowStart: Instant;
  /** The last minute that is inside the hours. */
  windowEnd: Instant;
}

/** All that the engine needs to know of today. */
export interface PacedDay {
  plan: Plan;
  frame: DayFrame;
  /** When each of the day's records was smoked, earliest first. */
  times: Instant[];
}

/** What shows that a day is already under way. */
export interface DayMarks {
  /** Dates near now that have a DayTarget. */
  begun: LogicalDate[];
  /** The latest date among the records that are not after now. */
  lastLived?: LogicalDate;
}

/**
 * Today's logical date. A day that is under way stays today when the day change
 * moves later or the phone flies west, so a finished day never reopens.
 */
export function logicalDateAt(
  now: Instant,
  dayChangeMinute: WallMinute,
  {begun, lastLived}: DayMarks = {begun: []},
): LogicalDate {
  let date = calendarDate(now);
  while (now < firstPassOf(date, dayChangeMinute) && !begun.includes(date)) {
    date = shiftDate(date, -1);
  }
  return later(date, lastLived ?? date);
}

export function frameOf(date: LogicalDate, plan: Plan): DayFrame {
  const begins = firstPassOf(date, plan.dayChangeMinute);
  const nextBegins = firstPassOf(shiftDate(date, 1), plan.dayChangeMinute);
  const withinDay = (minute: number): Instant =>
    clamp(firstPassOf(date, minute), begins, minutesAfter(nextBegins, -1));
  const {opens, closes} = windowOnDay(plan);
  return {
    date,
    begins,
    windowStart: withinDay(opens),
    windowEnd: withinDay(closes),
  };
}
