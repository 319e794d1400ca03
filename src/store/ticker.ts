import {minutesAfter} from '../pace/time';
import {whileInForeground} from '../services/whileInForeground';
import type {Thunk} from './createStore';
import {tick} from './loadThunks';

/** Ticks on the minute and on return to the foreground. Returns how to stop. */
export function startTicker(): Thunk<() => void> {
  return (dispatch, _, {clock}) =>
    whileInForeground(() => {
      let timer: ReturnType<typeof setTimeout>;
      const beat = (): void => {
        const now = clock.now();
        timer = setTimeout(beat, minutesAfter(now, 1) - now);
        dispatch(tick());
      };
      beat();
      return () => clearTimeout(timer);
    });
}
