import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer, useState} from 'react';
import type {Thunk} from './createStore';
import {useAppDispatch, useAppSelector} from './hooks';

export interface Reading<T> {
  /** The last result stays while the next one loads, so nothing flickers. */
  data?: T;
  failed: boolean;
  retry: () => void;
}

/** Reads from the database whenever the screen is shown or the records change. */
export function useReading<Key, T>(
  read: (key: Key) => Thunk<Promise<T>>,
  key: Key,
): Reading<T> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const journal = useAppSelector(state => state.journal);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Omit<Reading<T>, 'retry'>>({
    failed: false,
  });

  useEffect(() => {
    let wanted = true;
    if (isFocused) {
      dispatch(read(key)).then(
        data => wanted && setResult({data, failed: false}),
        () => wanted && setResult({failed: true}),
      );
    }
    return () => {
      wanted = false;
    };
  }, [dispatch, read, key, isFocused, journal, attempt]);

  return {...result, retry};
}
