import {at} from './times';

/** A Clock that stands still until it is set, to an instant or a time's text. */
export function createFixedClock(start) {
  let now;
  const clock = {
    now: () => now,
    set(time) {
      now = typeof time === 'number' ? time : at(time);
    },
  };
  clock.set(start);
  return clock;
}
