import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import type {LogicalDate} from '../pace/calendar';
import type {PacedDay} from '../pace/day';
import {guidanceAt} from '../pace/guidance';
import {entriesOf, type DayEntry} from '../pace/intervals';
import {isPutOff, type Offer} from '../pace/offer';
import {DEFAULT_PLAN} from '../pace/plan';
import {progressAt} from '../pace/progress';
import {
  minutesBetween,
  toInstant,
  wallMinuteOf,
  type Instant,
} from '../pace/time';
import type {Pace, Plan, Settings} from '../pace/types';
import type {TimeFormat} from '../text/times';
import type {AppState} from './createStore';
import type {JournalState} from './journalSlice';
import type {BaselineProgress} from './recentDays';
import {
  afterSetup,
  needsClockWarning,
  ownDayTarget,
  pacedDayOf,
  type Today,
} from './today';

// The default memoizer would keep a result for every minute of the day.
const createSelector = createSelectorCreator(lruMemoize);

export const selectStatus = (state: AppState): JournalState['status'] =>
  state.journal.status;

export const selectTimeFormat = (state: AppState): TimeFormat =>
  state.flags.timeFormat;

export const selectNow = (state: AppState): Instant => state.clock.now;

const selectUtcOffset = (state: AppState): number => state.clock.utcOffset;

export const selectSavedSettings = (state: AppState): Settings | null =>
  state.journal.today?.settings ?? null;

export const selectStage = (state: AppState): 'ageGate' | 'setup' | 'inUse' => {
  if (selectSavedSettings(state)?.ageConfirmed) {
    return 'inUse';
  }
  return state.flags.ageConfirmed ? 'setup' : 'ageGate';
};

export const selectSetupValues = (state: AppState): Plan =>
  state.flags.setupDraft ?? selectSavedSettings(state) ?? DEFAULT_PLAN;

export const selectCount = (state: AppState): number =>
  state.journal.today?.records.length ?? 0;

// The rest serve the screens that exist only once Setup has been saved.

const selectToday = (state: AppState): Today => afterSetup(state.journal.today);

export const selectSettings = (state: AppState): Settings =>
  selectToday(state).settings;

export const selectDate = (state: AppState): LogicalDate =>
  selectToday(state).date;

export const selectHasEverRecorded = (state: AppState): boolean =>
  selectToday(state).addedLast !== null;

export const selectBaseline = (state: AppState): BaselineProgress | null =>
  state.journal.recent.baseline;

export const selectOffer = (state: AppState): Offer | null =>
  isPutOff(state.flags.offerPutOffOn, selectDate(state))
    ? null
    : state.journal.recent.offer;

export const selectPacedDay = createSelector(
  [selectToday, selectUtcOffset],
  (today): PacedDay => pacedDayOf(today),
);

export const selectGuidance = createSelector(
  [selectPacedDay, selectNow],
  guidanceAt,
);

export const selectNextTime = (state: AppState): Instant | null => {
  const guidance = selectGuidance(state);
  return guidance.kind === 'next' && !selectBaseline(state)
    ? guidance.at
    : null;
};

export const selectProgress = createSelector(
  [selectPacedDay, selectNow],
  progressAt,
);

export const selectClockWarning = createSelector(
  [selectToday, selectNow],
  needsClockWarning,
);

export const selectMinutesSinceLast = createSelector(
  [selectToday, selectNow],
  ({latest}, now): number | null =>
    latest && Math.max(0, minutesBetween(toInstant(latest.smokedAt), now)),
);

/** What today's gaps are judged against. Null while Baseline Mode is on. */
export const selectPace = (state: AppState): Pace | null => {
  const today = selectToday(state);
  return today.settings.baselineActive
    ? null
    : (ownDayTarget(today) ?? today.settings);
};

export const selectEntries = createSelector(
  [selectToday, selectPace, selectUtcOffset],
  (today, pace): DayEntry[] =>
    entriesOf(today.records, pace, record =>
      wallMinuteOf(toInstant(record.smokedAt)),
    ),
);
