import {
  daysBetween,
  shiftDate,
  type DateRange,
  type LogicalDate,
} from './calendar';
import {isOver, type TargetedDay} from './dayTargets';
import {tallyOf} from './history';
import {roundHalfAway} from './numbers';
import {MIN_TARGET} from './plan';
import type {Settings} from './types';

const WEEK_DAYS = 7;
const RECORDED_DAYS_NEEDED = 5;
const STEADY_MOST_OVER = 1;
const HARD_LEAST_OVER = 5;

export type Offer =
  | {kind: 'stepDown'; week: TargetedDay[]; target: number}
  | {
      kind: 'easeOff';
      week: TargetedDay[];
      /** The previous target, when going back to it would be easier. */
      target: number | null;
    };

/** The last seven finished days. */
export function weekBefore(today: LogicalDate): DateRange {
  return {from: shiftDate(today, -WEEK_DAYS), to: shiftDate(today, -1)};
}

/** A tenth lower, and at least one; null when there is no lower target. */
export function stepDownFrom(target: number): number | null {
  return target > MIN_TARGET
    ? target - Math.max(1, roundHalfAway(target / 10))
    : null;
}

export function offerAfter(
  week: TargetedDay[],
  {dailyTarget, baselineActive}: Settings,
): Offer | null {
  const recorded = tallyOf(week.filter(day => day.count > 0));
  if (
    baselineActive ||
    recorded.days < RECORDED_DAYS_NEEDED ||
    week.some(day => day.target !== dailyTarget)
  ) {
    return null;
  }

  const daysOver = week.filter(isOver).length;
  if (daysOver >= HARD_LEAST_OVER) {
    return {kind: 'easeOff', week, target: null};
  }
  const target = stepDownFrom(dailyTarget);
  const steady =
    daysOver <= STEADY_MOST_OVER &&
    recorded.total <= dailyTarget * recorded.days;
  return steady && target !== null ? {kind: 'stepDown', week, target} : null;
}

/** The target to go back to after a hard week. It is never a new, higher one. */
export function wayBack(
  current: number,
  previous: number | null,
): number | null {
  return previous !== null && previous > current ? previous : null;
}

/** "Not now" lasts a week, and a clock that was far ahead can't stretch it. */
export function isPutOff(
  putOffOn: LogicalDate | null,
  today: LogicalDate,
): boolean {
  return (
    putOffOn !== null && Math.abs(daysBetween(putOffOn, today)) < WEEK_DAYS
  );
}
