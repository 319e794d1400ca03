import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {dropSeconds, utcOffsetAt, type Instant} from '../pace/time';

export interface ClockState {
  /** The present minute. */
  now: Instant;
  /** Kept so that times on screen follow a change of the phone's zone. */
  utcOffset: number;
}

const initialState: ClockState = {now: 0, utcOffset: 0};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead: {
      prepare: (now: Instant) => ({
        payload: {now: dropSeconds(now), utcOffset: utcOffsetAt(now)},
      }),
      reducer: (_, {payload}: PayloadAction<ClockState>) => payload,
    },
  },
});

export const {clockRead} = clockSlice.actions;
