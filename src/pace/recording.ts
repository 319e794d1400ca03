import {calendarDate, shiftDate} from './calendar';
import type {PacedDay} from './day';
import {
  MINUTE_MS,
  dropSeconds,
  minutesBetween,
  passesOf,
  toInstant,
  type Instant,
  type Timestamp,
  type WallMinute,
} from './time';
import type {SmokeRecord} from './types';

export interface OutOfRange {
  kind: 'outOfRange';
  /** Times from here up to now are allowed. */
  earliest: Instant;
}

export type PickedTime = {kind: 'inRange'; at: Instant} | OutOfRange;

/** A picked time is its latest occurrence up to now, and must be part of today. */
export function resolvePickedTime(
  minute: WallMinute,
  {frame, times}: PacedDay,
  now: Instant,
): PickedTime {
  const date = calendarDate(now);
  const at = Math.max(
    ...[shiftDate(date, -1), date]
      .flatMap(candidate => passesOf(candidate, minute))
      .filter(pass => pass <= now),
  );
  const earliest = dropSeconds(Math.min(frame.begins, now, ...times));
  return at < earliest ? {kind: 'outOfRange', earliest} : {kind: 'inRange', at};
}

/** Whether "Record again?" is asked. This is the one rule that counts seconds. */
export function isCloseToAnother(
  smokedAt: Timestamp,
  others: SmokeRecord[],
): boolean {
  const at = toInstant(smokedAt);
  return others.some(
    other => Math.abs(toInstant(other.smokedAt) - at) < MINUTE_MS,
  );
}

export function isClockBehind(records: SmokeRecord[], now: Instant): boolean {
  return records.some(
    record => minutesBetween(toInstant(record.smokedAt), now) < 0,
  );
}
