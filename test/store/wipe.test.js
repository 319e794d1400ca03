import {
  ageConfirmed,
  draftChanged,
  offerPutOff,
  timeFormatChosen,
} from '../../src/store/flagsSlice';
import {readMonth} from '../../src/store/historyReads';
import {addRecord} from '../../src/store/recordThunks';
import {
  selectBaseline,
  selectHasEverRecorded,
  selectStage,
} from '../../src/store/selectors';
import {savePlan, wipeAll} from '../../src/store/settingsThunks';
import {openStore} from '../support/openStore';
import {TODAY, plan} from '../support/times';
import {reopen} from './support/open';
import {tablesOf} from './support/tables';
import {homeOf} from './support/views';

const EMPTY = {settings: [], records: [], targets: [], baselines: []};

let lull;
beforeEach(async () => {
  lull = await openStore({now: '2027-01-05 06:00'});
  lull.dispatch(ageConfirmed());
  await lull.dispatch(savePlan(plan(), {withBaseline: true}));
  await lull.recordDays('2027-01-05', [2, 3, 1]);
});

test('a wipe empties every table and returns to Setup', async () => {
  await lull.dispatch(wipeAll());

  expect(tablesOf(lull)).toEqual(EMPTY);
  expect(lull.select(selectStage)).toBe('setup');
  expect((await reopen(lull)).select(selectStage)).toBe('setup');
});

test('it clears the draft and the put-off offer, but not the age flag or time format', async () => {
  lull.dispatch(draftChanged(plan(12)));
  lull.dispatch(offerPutOff(TODAY));
  lull.dispatch(timeFormatChosen('12h'));
  await lull.dispatch(wipeAll());

  for (const {store} of [lull, await reopen(lull)]) {
    expect(store.getState().flags).toMatchObject({
      setupDraft: null,
      offerPutOffOn: null,
      ageConfirmed: true,
      timeFormat: '12h',
    });
  }
});

test('nothing of the old history shows after the next Setup', async () => {
  await lull.dispatch(wipeAll());
  await lull.setUp();

  expect(homeOf(lull)).toMatchObject({
    count: 0,
    next: '07:00',
    sinceLast: null,
  });
  expect(lull.select(selectBaseline)).toBeNull();
  expect(lull.select(selectHasEverRecorded)).toBe(false);
  const {tally} = await lull.dispatch(readMonth('2027-01'));
  expect(tally).toEqual({total: 0, days: 0, average: null});
});

test('taps that overlap a wipe leave nothing behind', async () => {
  const tap = addRecord({again: true});
  await Promise.allSettled(
    [tap, wipeAll(), tap].map(thunk => lull.dispatch(thunk)),
  );

  expect(tablesOf(lull)).toEqual(EMPTY);
  expect(lull.select(selectStage)).toBe('setup');
});
