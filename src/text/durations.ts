import {roundHalfAway} from '../pace/numbers';
import {baseInterval} from '../pace/plan';
import {DAY_MINUTES, HOUR_MINUTES} from '../pace/time';
import type {Pace} from '../pace/types';
import {NO_FIGURE, counted} from './figures';

const LONGEST_IN_MINUTES = 180;

export function formatMinutes(minutes: number): string {
  return `${roundHalfAway(minutes)} min`;
}

export function formatBaseInterval(pace: Pace): string {
  return formatMinutes(baseInterval(pace));
}

/** `23 min`, `2 h` or `1 h 20 min`, from whole minutes. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / HOUR_MINUTES);
  const rest = minutes % HOUR_MINUTES;
  if (hours === 0) {
    return formatMinutes(rest);
  }
  return rest === 0 ? `${hours} h` : `${hours} h ${formatMinutes(rest)}`;
}

/** In minutes, like the Base Interval, for as long as that is easy to read. */
export function formatInterval(minutes: number | null): string {
  if (minutes === null) {
    return NO_FIGURE;
  }
  const whole = roundHalfAway(minutes);
  return whole > LONGEST_IN_MINUTES
    ? formatDuration(whole)
    : formatMinutes(whole);
}

export function formatSince(minutes: number | null): string {
  if (minutes === null) {
    return NO_FIGURE;
  }
  if (minutes >= DAY_MINUTES) {
    return counted(Math.floor(minutes / DAY_MINUTES), 'day');
  }
  return minutes === 0 ? 'Just now' : formatDuration(minutes);
}
