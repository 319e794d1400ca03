import {twoDigits} from '../pace/numbers';
import {isAllDay} from '../pace/plan';
import {
  HOUR_MINUTES,
  fromWallMinute,
  wallMinuteOf,
  type Instant,
  type WallMinute,
} from '../pace/time';
import type {SmokingHours} from '../pace/types';

export type TimeFormat = '24h' | '12h';

export function formatTime(time: WallMinute, format: TimeFormat): string {
  const {hour, minute} = fromWallMinute(time);
  const minutes = twoDigits(minute);
  return format === '24h'
    ? `${twoDigits(hour)}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatInstant(instant: Instant, format: TimeFormat): string {
  return formatTime(wallMinuteOf(instant), format);
}

/** `07` or `7 AM`. */
export function formatHour(hour: number, format: TimeFormat): string {
  return formatTime(hour * HOUR_MINUTES, format).replace(':00', '');
}

export function formatHours(hours: SmokingHours, format: TimeFormat): string {
  const start = formatTime(hours.startMinute, format);
  const end = formatTime(hours.endMinute, format);
  return isAllDay(hours) ? 'All day' : `${start}–${end}`;
}

/** `18:00–19:00`. */
export function formatHourSpan(hour: number, format: TimeFormat): string {
  const startMinute = hour * HOUR_MINUTES;
  const endMinute = ((hour + 1) % 24) * HOUR_MINUTES;
  return formatHours({startMinute, endMinute}, format);
}
