import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LogicalDate} from '../pace/calendar';
import type {Plan} from '../pace/types';
import type {TimeFormat} from '../text/times';

/** All that redux-persist keeps. Records never come here. */
export interface FlagsState {
  ageConfirmed: boolean;
  setupDraft: Plan | null;
  timeFormat: TimeFormat;
  offerPutOffOn: LogicalDate | null;
}

const initialState: FlagsState = {
  ageConfirmed: false,
  setupDraft: null,
  timeFormat: '24h',
  offerPutOffOn: null,
};

export const flagsSlice = createSlice({
  name: 'flags',
  initialState,
  reducers: {
    ageConfirmed(state) {
      state.ageConfirmed = true;
    },
    draftChanged(state, {payload}: PayloadAction<Plan | null>) {
      state.setupDraft = payload;
    },
    timeFormatChosen(state, {payload}: PayloadAction<TimeFormat>) {
      state.timeFormat = payload;
    },
    offerPutOff(state, {payload}: PayloadAction<LogicalDate>) {
      state.offerPutOffOn = payload;
    },
    dataWiped(state) {
      // The wipe takes the Settings row, which may have been its only copy.
      state.ageConfirmed = true;
      state.setupDraft = null;
      state.offerPutOffOn = null;
    },
  },
});

export const {
  ageConfirmed,
  draftChanged,
  timeFormatChosen,
  offerPutOff,
  dataWiped,
} = flagsSlice.actions;
