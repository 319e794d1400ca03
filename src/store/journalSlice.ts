import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OpenFailure} from '../storage/errors';
import {NO_RECENT_DAYS, type RecentDays} from './recentDays';
import type {Today} from './today';

/** The part of the database that is kept in memory. */
export interface JournalState {
  status: 'opening' | 'ready' | OpenFailure;
  today: Today | null;
  recent: RecentDays;
}

interface Loaded {
  today: Today | null;
  /** Left out when it has not changed. */
  recent?: RecentDays;
}

const initialState: JournalState = {
  status: 'opening',
  today: null,
  recent: NO_RECENT_DAYS,
};

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalLoaded: (state, {payload}: PayloadAction<Loaded>) => ({
      status: 'ready',
      today: payload.today,
      recent: payload.today ? (payload.recent ?? state.recent) : NO_RECENT_DAYS,
    }),
    journalFailed(state, {payload}: PayloadAction<OpenFailure>) {
      state.status = payload;
    },
  },
});

export const {journalLoaded, journalFailed} = journalSlice.actions;
