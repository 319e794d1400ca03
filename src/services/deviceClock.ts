import {DAY_MS, utcOffsetAt} from '../pace/time';
import type {Clock} from './Clock';
import {whileInForeground} from './whileInForeground';

const PROBE_STEP_MS = 60 * DAY_MS;
const PROBES = 64;

/**
 * Hermes keeps the old time zone after the phone's changes, until it is asked
 * for the offset of a date that it has not cached. So each return to the
 * foreground asks for another, out of more dates than its cache holds.
 */
export function createDeviceClock(): Clock {
  let probe = 0;
  whileInForeground(() => {
    probe = (probe % PROBES) + 1;
    utcOffsetAt(Date.now() + probe * PROBE_STEP_MS);
  });
  return {now: () => Date.now()};
}
