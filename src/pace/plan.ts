import {DAY_MINUTES, HOUR_MINUTES, wrapToDay, type WallMinute} from './time';
import type {Pace, Plan, SmokingHours} from './types';

export const MIN_TARGET = 1;
export const MAX_TARGET = 80;
export const MIN_WINDOW_MINUTES = 60;

export const DEFAULT_PLAN: Plan = {
  dailyTarget: 16,
  startMinute: 7 * HOUR_MINUTES,
  endMinute: 23 * HOUR_MINUTES,
  dayChangeMinute: 4 * HOUR_MINUTES,
};

export function paceOf({dailyTarget, startMinute, endMinute}: Pace): Pace {
  return {dailyTarget, startMinute, endMinute};
}

export function planOf(plan: Plan): Plan {
  return {...paceOf(plan), dayChangeMinute: plan.dayChangeMinute};
}

export function isAllDay(hours: SmokingHours): boolean {
  return hours.startMinute === hours.endMinute;
}

/** W: the length of the smoking hours by the wall clock. */
export function windowMinutes(hours: SmokingHours): number {
  return isAllDay(hours)
    ? DAY_MINUTES
    : wrapToDay(hours.endMinute - hours.startMinute);
}

/** B, in minutes, unrounded. */
export function baseInterval(pace: Pace): number {
  return windowMinutes(pace) / pace.dailyTarget;
}

/**
 * How far `minutes / parts` lies above B. It is one division of two integers,
 * so comparing it with a whole or half minute is exact.
 */
export function gapToBase(pace: Pace, minutes: number, parts = 1): number {
  return (
    (minutes * pace.dailyTarget - windowMinutes(pace) * parts) /
    (parts * pace.dailyTarget)
  );
}

export function isWindowTooShort(hours: SmokingHours): boolean {
  return windowMinutes(hours) < MIN_WINDOW_MINUTES;
}

/** The day change may touch either end of the hours, but not lie between them. */
export function dayChangeClashes(plan: Plan): boolean {
  const intoWindow = wrapToDay(plan.dayChangeMinute - plan.startMinute);
  return !isAllDay(plan) && intoWindow > 0 && intoWindow < windowMinutes(plan);
}

/**
 * A day change outside the hours: the usual one, else the whole hour nearest
 * the middle of the break, when the user is most likely asleep, else their end.
 */
export function workingDayChange(plan: Plan): WallMinute {
  const middle = plan.endMinute + (DAY_MINUTES - windowMinutes(plan)) / 2;
  const middleHour = Math.round(middle / HOUR_MINUTES) * HOUR_MINUTES;
  return (
    [DEFAULT_PLAN.dayChangeMinute, wrapToDay(middleHour)].find(
      dayChangeMinute => !dayChangeClashes({...plan, dayChangeMinute}),
    ) ?? plan.endMinute
  );
}

/**
 * The hours as minutes after the midnight of their logical date, so that they
 * can pass 1440. All-day hours are the logical day itself.
 */
export function windowOnDay(plan: Plan): {opens: number; closes: number} {
  const wait = isAllDay(plan)
    ? 0
    : wrapToDay(plan.startMinute - plan.dayChangeMinute);
  const opens = plan.dayChangeMinute + wait;
  return {opens, closes: opens + windowMinutes(plan)};
}

/** With a day change after their start, the hours open on the next calendar date. */
export function opensOnNextDate(plan: Plan): boolean {
  return windowOnDay(plan).opens >= DAY_MINUTES;
}
