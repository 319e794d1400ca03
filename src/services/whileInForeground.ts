import {AppState, type AppStateStatus} from 'react-native';

type Stop = () => void;

/**
 * Calls `start` now and on every return to the foreground, and stops what it
 * started whenever the app goes to the background.
 */
export function whileInForeground(start: () => Stop | void): Stop {
  let stop: Stop | void;
  const follow = (state: AppStateStatus): void => {
    stop?.();
    stop = state === 'background' ? undefined : start();
  };
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    stop?.();
  };
}
