import {
  datesIn,
  daysBetween,
  later,
  shiftDate,
  type DateRange,
  type LogicalDate,
} from './calendar';
import {withCounts} from './dayTargets';
import {intervalsOf} from './intervals';
import {clamp, mean, median, roundHalfAway} from './numbers';
import {
  MAX_TARGET,
  MIN_TARGET,
  MIN_WINDOW_MINUTES,
  dayChangeClashes,
} from './plan';
import {DAY_MINUTES, asLived, wrapToDay} from './time';
import type {
  BaselineFigures,
  BaselineSession,
  DayCount,
  Plan,
  SmokeRecord,
  SmokingHours,
} from './types';

export const FULL_DAYS_NEEDED = 3;

export interface BaselineDay extends DayCount {
  kind: 'partial' | 'empty' | 'full';
}

/** The median first and last cigarette of a day. */
export interface UsualHours {
  hours: SmokingHours;
  /** Whether Setup would accept them as the smoking hours. */
  usable: boolean;
}

/** From the start to the stop, or to today. A clock set back can't reverse it. */
export function spanOf(
  {startDate, endDate}: BaselineSession,
  today: LogicalDate,
): DateRange {
  return {from: startDate, to: endDate ?? later(startDate, today)};
}

/** The N of "Baseline day N". */
export function dayNumberOf({from, to}: DateRange): number {
  return daysBetween(from, to) + 1;
}

/** The span without its two partial days. Those that hold a record are full. */
export function innerDays({from, to}: DateRange): DateRange {
  return {from: shiftDate(from, 1), to: shiftDate(to, -1)};
}

export function baselineDays(
  span: DateRange,
  counts: DayCount[],
): BaselineDay[] {
  return withCounts(datesIn(span), counts).map(day => {
    if (day.date === span.from || day.date === span.to) {
      return {...day, kind: 'partial'};
    }
    return {...day, kind: day.count > 0 ? 'full' : 'empty'};
  });
}

export function hasEnoughDays(fullDays: number): boolean {
  return fullDays >= FULL_DAYS_NEEDED;
}

/** Stopping now would waste days that are already recorded. */
export function isNearlyEnough(fullDays: number): boolean {
  return fullDays > 0 && !hasEnoughDays(fullDays);
}

/** Splits records into one list for each logical date, keeping their order. */
export function groupByDay(records: SmokeRecord[]): SmokeRecord[][] {
  const days = new Map<LogicalDate, SmokeRecord[]>();
  for (const record of records) {
    const day = days.get(record.logicalDate) ?? [];
    day.push(record);
    days.set(record.logicalDate, day);
  }
  return [...days.values()];
}

export function baselineFigures(fullDays: SmokeRecord[][]): BaselineFigures {
  const intervals = fullDays.flatMap(intervalsOf);
  return {
    avgPerDay: mean(fullDays.map(day => day.length)),
    meanIntervalMin: mean(intervals),
    medianIntervalMin: median(intervals),
  };
}

export function suggestedTarget(
  average: number | null,
  fullDays: number,
): number | null {
  return average !== null && hasEnoughDays(fullDays)
    ? clamp(roundHalfAway(average), MIN_TARGET, MAX_TARGET)
    : null;
}

export function usualHours(
  fullDays: SmokeRecord[][],
  plan: Plan,
): UsualHours | null {
  const first = usualMinute(fullDays.flatMap(day => day.slice(0, 1)));
  const last = usualMinute(fullDays.flatMap(day => day.slice(-1)));
  if (first === null || last === null) {
    return null;
  }
  const hours = {startMinute: wrapToDay(first), endMinute: wrapToDay(last)};
  const usable =
    last - first >= MIN_WINDOW_MINUTES &&
    last - first < DAY_MINUTES &&
    !dayChangeClashes({...plan, ...hours});
  return {hours, usable};
}

/** Counted from the logical date's midnight, so that 00:30 comes after 23:30. */
function usualMinute(records: SmokeRecord[]): number | null {
  const middle = median(
    records.map(({smokedAt, logicalDate}) => {
      const {date, minute} = asLived(smokedAt);
      return daysBetween(logicalDate, date) * DAY_MINUTES + minute;
    }),
  );
  return middle === null ? null : roundHalfAway(middle);
}
