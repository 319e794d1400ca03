import {formatISO} from 'date-fns/formatISO';
import {parseJSON} from 'date-fns/parseJSON';
import type {LogicalDate} from './calendar';

/** Milliseconds since 1970. */
export type Instant = number;

/** What a wall clock shows, as minutes after midnight. */
export type WallMinute = number;

/** Local ISO with its offset, as `2027-01-07T09:00:00+01:00`. */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export function dropSeconds(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function minutesAfter(instant: Instant, minutes: number): Instant {
  return dropSeconds(instant) + minutes * MINUTE_MS;
}

/** Real elapsed minutes, with the seconds dropped from both ends. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (dropSeconds(to) - dropSeconds(from)) / MINUTE_MS;
}

export function toWallMinute(time: {hour: number; minute: number}): WallMinute {
  return time.hour * HOUR_MINUTES + time.minute;
}

export function fromWallMinute(time: WallMinute): {
  hour: number;
  minute: number;
} {
  return {hour: Math.floor(time / HOUR_MINUTES), minute: time % HOUR_MINUTES};
}

export function wrapToDay(minutes: number): WallMinute {
  return ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

/** Minutes that the phone's zone is ahead of UTC at an instant. */
export function utcOffsetAt(instant: Instant): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

/** The wall time of an instant in the phone's present zone. */
export function wallMinuteOf(instant: Instant): WallMinute {
  return wrapToDay(Math.floor(instant / MINUTE_MS) + utcOffsetAt(instant));
}

/**
 * When a date's wall clock shows a time, earliest first: twice in an hour that
 * repeats, and for a skipped time once, moved forward by the gap. Minutes past
 * 1440 run on into the next dates.
 */
export function passesOf(
  date: LogicalDate,
  minute: number,
): [Instant, ...Instant[]] {
  const asUtc = minutesAfter(parseJSON(`${date}T00:00:00Z`).getTime(), minute);
  const under = (offset: number): Instant => asUtc - offset * MINUTE_MS;
  const holds = (offset: number): boolean =>
    utcOffsetAt(under(offset)) === offset;

  const before = utcOffsetAt(asUtc - DAY_MS);
  const after = utcOffsetAt(asUtc + DAY_MS);
  if (before === after || !holds(after)) {
    return [under(before)];
  }
  return holds(before) ? [under(before), under(after)] : [under(after)];
}

export function firstPassOf(date: LogicalDate, minute: number): Instant {
  return passesOf(date, minute)[0];
}

export function toTimestamp(instant: Instant): Timestamp {
  return formatISO(instant).replace('Z', '+00:00');
}

export function toInstant(timestamp: Timestamp): Instant {
  // This runs for every record, and parseJSON knows one shape where parseISO tries many.
  return parseJSON(timestamp).getTime();
}

/** A timestamp's date and wall time where it was lived, whatever the zone now. */
export function asLived(timestamp: Timestamp): {
  date: LogicalDate;
  minute: WallMinute;
} {
  const hour = Number(timestamp.slice(11, 13));
  const minute = Number(timestamp.slice(14, 16));
  return {
    date: timestamp.slice(0, 10) as LogicalDate,
    minute: toWallMinute({hour, minute}),
  };
}
