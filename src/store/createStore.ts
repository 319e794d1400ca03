import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/Services';
import {clockSlice, type ClockState} from './clockSlice';
import {flagsSlice, type FlagsState} from './flagsSlice';
import {journalSlice, type JournalState} from './journalSlice';

type StoreServices = Omit<Services, 'Gradient'>;

export interface AppState {
  clock: ClockState;
  flags: FlagsState;
  journal: JournalState;
}

export type AppDispatch = ThunkDispatch<AppState, StoreServices, UnknownAction>;
export type Thunk<T> = ThunkAction<T, AppState, StoreServices, UnknownAction>;

export interface AppStore {
  store: Store<AppState> & {dispatch: AppDispatch};
  persistor: Persistor;
}

export function createStore(
  services: StoreServices,
  onFlagsNotSaved?: () => void,
): AppStore {
  const store = configureStore({
    reducer: {
      clock: clockSlice.reducer,
      journal: journalSlice.reducer,
      flags: persistReducer<FlagsState>(
        {
          key: 'flags',
          version: 1,
          storage: services.flagStorage,
          writeFailHandler: onFlagsNotSaved,
          // With a timeout, a slow read would be overwritten by the defaults.
          timeout: 0,
        },
        flagsSlice.reducer,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // redux-persist's actions carry functions, and Immer freezes the state.
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  return {store, persistor: persistStore(store)};
}
