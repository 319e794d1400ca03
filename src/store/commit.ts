import type {UnknownAction} from '@reduxjs/toolkit';
import type {Instant} from '../pace/time';
import type {RepositoryCalls} from '../storage/Repository';
import {clockRead} from './clockSlice';
import type {Thunk} from './createStore';
import {journalLoaded} from './journalSlice';
import {readRecentDays} from './recentDays';
import {afterSetup, readToday, type Today} from './today';

interface Options {
  /** The change can alter what Home says of finished days. */
  rereadRecent?: boolean;
  /** Dispatched once the change is safe, just before the screens see it. */
  onCommit?: UnknownAction;
}

/**
 * One user action: a transaction that makes a change and reads the outcome back.
 * The store changes only after the commit, and so always equals a fresh load.
 */
export function commit<T>(
  change: (tx: RepositoryCalls, now: Instant) => Promise<T>,
  {rereadRecent = false, onCommit}: Options = {},
): Thunk<Promise<T>> {
  return async (dispatch, getState, {repository, clock}) => {
    const {outcome, ...loaded} = await repository.transaction(async tx => {
      const now = clock.now();
      const result = await change(tx, now);
      const today = await readToday(tx, now);
      const isNewDay = today?.date !== getState().journal.today?.date;
      const recent =
        today && (rereadRecent || isNewDay)
          ? await readRecentDays(tx, today)
          : undefined;
      return {outcome: result, today, recent};
    });
    if (onCommit) {
      dispatch(onCommit);
    }
    dispatch(clockRead(clock.now()));
    dispatch(journalLoaded(loaded));
    return outcome;
  };
}

/** A commit that decides from today as the database has it, not the screen. */
export function commitToToday<T>(
  change: (tx: RepositoryCalls, today: Today, now: Instant) => Promise<T>,
  options?: Options,
): Thunk<Promise<T>> {
  return commit(
    async (tx, now) => change(tx, afterSetup(await readToday(tx, now)), now),
    options,
  );
}
