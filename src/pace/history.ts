import {
  datesOfMonth,
  monthIn,
  monthOf,
  type DateRange,
  type Month,
} from './calendar';
import {
  isOver,
  withCounts,
  withTargets,
  type StoredDays,
  type TargetedDay,
} from './dayTargets';
import {sequence, sum} from './numbers';
import type {DayCount} from './types';

export type DayKind = 'uncounted' | 'empty' | 'baseline' | 'within' | 'over';

export interface HistoryDay extends TargetedDay {
  kind: DayKind;
}

export interface Tally {
  total: number;
  days: number;
  /** Null over no days. */
  average: number | null;
}

export interface MonthTally {
  month: Month;
  tally: Tally;
}

export interface MonthSummary extends MonthTally {
  days: HistoryDay[];
  daysWithin: number;
  daysOver: number;
  daysEmpty: number;
}

export interface YearSummary {
  months: MonthTally[];
  tally: Tally;
  daysEmpty: number;
}

export function tallyOf(days: DayCount[]): Tally {
  const total = sum(days.map(day => day.count));
  const average = days.length > 0 ? total / days.length : null;
  return {total, days: days.length, average};
}

/**
 * `tracked` runs from the first-ever record's date to today, and is null before
 * there is one. A later date counts too when a wrong clock put a record on it.
 */
function isCounted(
  {date, count}: DayCount,
  tracked: DateRange | null,
): boolean {
  return (
    count > 0 ||
    (tracked !== null && tracked.from <= date && date <= tracked.to)
  );
}

function kindOf(day: TargetedDay, tracked: DateRange | null): DayKind {
  if (day.count === 0) {
    return isCounted(day, tracked) ? 'empty' : 'uncounted';
  }
  if (day.baseline) {
    return 'baseline';
  }
  return isOver(day) ? 'over' : 'within';
}

export function summariseMonth(
  month: Month,
  stored: StoredDays,
  tracked: DateRange | null,
): MonthSummary {
  const days = withTargets(datesOfMonth(month), stored).map(day => ({
    ...day,
    kind: kindOf(day, tracked),
  }));
  return {
    month,
    days,
    tally: tallyOf(days.filter(day => day.kind !== 'uncounted')),
    daysWithin: days.filter(day => day.kind === 'within').length,
    daysOver: days.filter(day => day.kind === 'over').length,
    daysEmpty: days.filter(day => day.kind === 'empty').length,
  };
}

export function summariseYear(
  year: number,
  counts: DayCount[],
  tracked: DateRange | null,
): YearSummary {
  const months = sequence(1, 12).map(number => monthIn(year, number));
  const counted = withCounts(months.flatMap(datesOfMonth), counts).filter(day =>
    isCounted(day, tracked),
  );
  return {
    months: months.map(month => ({
      month,
      tally: tallyOf(counted.filter(day => monthOf(day.date) === month)),
    })),
    tally: tallyOf(counted),
    daysEmpty: counted.filter(day => day.count === 0).length,
  };
}
