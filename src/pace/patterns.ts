import {monthOf, type LogicalDate, type Month} from './calendar';
import {tallyOf, type Tally} from './history';
import {roundToTenth, sequence} from './numbers';
import {windowMinutes} from './plan';
import {HOUR_MINUTES, wrapToDay} from './time';
import type {DayCount, HourCount, Plan} from './types';

export interface HourPattern {
  /** All 24, starting with the hour of the day change. */
  hours: (HourCount & {inHours: boolean})[];
  /** The earliest in the day, when several tie. */
  busiest: HourCount;
}

/**
 * A month's finished days that hold records. Comparisons use these alone, so
 * that neither a forgotten day nor a half-lived one looks like progress.
 */
export function recordedTally(
  month: Month,
  counts: DayCount[],
  today: LogicalDate,
): Tally {
  return tallyOf(
    counts.filter(({date}) => monthOf(date) === month && date < today),
  );
}

/** Cigarettes a day above `reference`, to a tenth; null when either has no days. */
export function changeAgainst(tally: Tally, reference: Tally): number | null {
  const divisor = tally.days * reference.days;
  const excess = tally.total * reference.days - reference.total * tally.days;
  return divisor > 0 ? roundToTenth(excess / divisor) : null;
}

export function hourPattern(counts: HourCount[], plan: Plan): HourPattern {
  const firstHour = Math.floor(plan.dayChangeMinute / HOUR_MINUTES);
  const hours = sequence(0, 23).map(step => {
    const hour = (firstHour + step) % 24;
    return {
      hour,
      count: counts.find(entry => entry.hour === hour)?.count ?? 0,
      inHours: touchesWindow(hour, plan),
    };
  });
  const {hour, count} = hours.reduce((most, entry) =>
    entry.count > most.count ? entry : most,
  );
  return {hours, busiest: {hour, count}};
}

function touchesWindow(hour: number, plan: Plan): boolean {
  return (
    hour === Math.floor(plan.startMinute / HOUR_MINUTES) ||
    wrapToDay(hour * HOUR_MINUTES - plan.startMinute) < windowMinutes(plan)
  );
}
