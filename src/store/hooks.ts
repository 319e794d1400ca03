import {useDispatch, useSelector} from 'react-redux';
import type {TimeFormat} from '../text/times';
import type {AppDispatch, AppState} from './createStore';
import {selectTimeFormat} from './selectors';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useTimeFormat(): TimeFormat {
  return useAppSelector(selectTimeFormat);
}
