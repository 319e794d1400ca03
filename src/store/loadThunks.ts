import type {OpenError} from '../storage/errors';
import {clockRead} from './clockSlice';
import {commit} from './commit';
import type {Thunk} from './createStore';
import {journalFailed} from './journalSlice';
import {isOutdated} from './today';

function load(): Thunk<Promise<void>> {
  return dispatch =>
    dispatch(commit(async () => undefined, {rereadRecent: true})).catch(() => {
      // Carrying on would show yesterday's count as today's.
      dispatch(journalFailed('unreadable'));
    });
}

export function openJournal(): Thunk<Promise<void>> {
  return (dispatch, _, {repository}) =>
    repository.open().then(
      () => dispatch(load()),
      (error: OpenError) => {
        dispatch(journalFailed(error.reason));
      },
    );
}

/** Catches up with the Clock. Within a day that needs no SQL. */
export function tick(): Thunk<Promise<void>> {
  return async (dispatch, getState, {clock}) => {
    const now = clock.now();
    dispatch(clockRead(now));
    const {today} = getState().journal;
    if (today && isOutdated(today, now)) {
      await dispatch(load());
    }
  };
}
