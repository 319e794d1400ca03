import {planOf} from '../pace/plan';
import {toTimestamp} from '../pace/time';
import type {Plan, Settings} from '../pace/types';
import {beginBaseline} from './baselineThunks';
import {commit} from './commit';
import type {Thunk} from './createStore';
import {dataWiped, draftChanged} from './flagsSlice';
import {selectSettings} from './selectors';
import {syncDayTarget} from './syncDayTarget';
import {afterSetup, readToday} from './today';

export function savePlan(
  plan: Plan,
  {withBaseline = false}: {withBaseline?: boolean} = {},
): Thunk<Promise<void>> {
  return commit(
    async (tx, now) => {
      const before = await readToday(tx, now);
      const settings: Settings = {
        ageConfirmed: true,
        baselineActive: false,
        activeBaselineId: null,
        createdAt: toTimestamp(now),
        ...before?.settings,
        ...planOf(plan),
      };
      await tx.saveSettings(settings);

      // The DayTarget goes to the day as it stood before the save. That marks
      // it as begun, so a later day change can't bring yesterday back.
      const day = before ?? afterSetup(await readToday(tx, now));
      await syncDayTarget(tx, {...day, settings}, settings);
      if (withBaseline) {
        await beginBaseline(tx, afterSetup(await readToday(tx, now)));
      }
    },
    {rereadRecent: true, onCommit: draftChanged(null)},
  );
}

/** Readies Setup with a suggestion. Nothing takes effect until it is saved. */
export function prefillSetup(suggestion: Partial<Plan>): Thunk<void> {
  return (dispatch, getState) => {
    const saved = planOf(selectSettings(getState()));
    dispatch(draftChanged({...saved, ...suggestion}));
  };
}

export function wipeAll(): Thunk<Promise<void>> {
  return commit(tx => tx.wipeAll(), {onCommit: dataWiped()});
}
