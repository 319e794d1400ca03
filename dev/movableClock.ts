import type {Clock} from '../src/services/Clock';

const SHIFT_KEY = 'preview:clockShift';

export interface MovableClock extends Clock {
  move(ms: number): void;
}

/** The real time, plus however far it has been moved. That survives a reload. */
export function createMovableClock(): MovableClock {
  let shift = Number(localStorage.getItem(SHIFT_KEY));
  return {
    now: () => Date.now() + shift,
    move(ms) {
      shift += ms;
      localStorage.setItem(SHIFT_KEY, String(shift));
      // The app takes this for a return to the foreground, and catches up.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
