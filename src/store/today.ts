import {calendarDate, shiftDate, type LogicalDate} from '../pace/calendar';
import {frameOf, logicalDateAt, type PacedDay} from '../pace/day';
import {isClockBehind} from '../pace/recording';
import {minutesAfter, toInstant, type Instant} from '../pace/time';
import type {DayTarget, Settings, SmokeRecord} from '../pace/types';
import type {Landmarks, RepositoryCalls} from '../storage/Repository';

/** The stored facts that today's screens are derived from. */
export interface Today extends Landmarks {
  settings: Settings;
  date: LogicalDate;
  records: SmokeRecord[];
  /** Today's own, and tomorrow's if a clock that was ahead has begun it. */
  dayTargets: DayTarget[];
}

function dateAt(
  now: Instant,
  facts: Pick<Today, 'settings' | 'dayTargets' | 'latest' | 'addedLast'>,
): LogicalDate {
  // The record added last may have been backdated to before yesterday's last.
  const lived = [facts.latest, facts.addedLast].flatMap(record =>
    record && !isClockBehind([record], now) ? record.logicalDate : [],
  );
  return logicalDateAt(now, facts.settings.dayChangeMinute, {
    begun: facts.dayTargets.map(target => target.logicalDate),
    lastLived: lived.sort().pop(),
  });
}

/** Null until Setup is saved. Its cost does not grow with the history. */
export async function readToday(
  tx: RepositoryCalls,
  now: Instant,
): Promise<Today | null> {
  const settings = await tx.getSettings();
  if (settings === null) {
    return null;
  }
  const landmarks = await tx.landmarksAt(minutesAfter(now, 1));
  const nearby = await tx.dayTargetsInRange({
    from: shiftDate(calendarDate(now), -2),
    to: shiftDate(calendarDate(now), 2),
  });
  const date = dateAt(now, {settings, dayTargets: nearby, ...landmarks});
  const kept = [date, shiftDate(date, 1)];
  return {
    ...landmarks,
    settings,
    date,
    records: await tx.recordsForLogicalDate(date),
    dayTargets: nearby.filter(target => kept.includes(target.logicalDate)),
  };
}

/** For code that only runs once Setup has been saved. */
export function afterSetup(today: Today | null): Today {
  if (today === null) {
    throw new Error('Setup has not been saved');
  }
  return today;
}

/** Whether reading again at `now` would give anything else. It runs no SQL. */
export function isOutdated(today: Today, now: Instant): boolean {
  const {latest, upcoming} = today;
  return (
    dateAt(now, today) !== today.date ||
    (latest !== null && isClockBehind([latest], now)) ||
    (upcoming !== null && !isClockBehind([upcoming], now))
  );
}

export function ownDayTarget({dayTargets, date}: Today): DayTarget | undefined {
  return dayTargets.find(target => target.logicalDate === date);
}

export function pacedDayOf({settings, date, records}: Today): PacedDay {
  return {
    plan: settings,
    frame: frameOf(date, settings),
    times: records.map(record => toInstant(record.smokedAt)),
  };
}

export function needsClockWarning(today: Today, now: Instant): boolean {
  const addedLast = today.addedLast ? [today.addedLast] : [];
  return isClockBehind([...today.records, ...addedLast], now);
}
