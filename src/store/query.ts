import type {RepositoryCalls} from '../storage/Repository';
import type {AppState, Thunk} from './createStore';

/** Reads for one screen, with no write between them. The store does not change. */
export function query<T>(
  read: (tx: RepositoryCalls, state: AppState) => Promise<T>,
): Thunk<Promise<T>> {
  return (_, getState, {repository}) =>
    repository.transaction(tx => read(tx, getState()));
}
