import {baselineFigures, spanOf} from '../pace/baseline';
import type {RepositoryCalls} from '../storage/Repository';
import {commitToToday} from './commit';
import type {Thunk} from './createStore';
import {readFullDays} from './fullDays';
import {syncDayTarget} from './syncDayTarget';
import type {Today} from './today';

async function setRunningBaseline(
  tx: RepositoryCalls,
  today: Today,
  id: number | null,
): Promise<void> {
  const settings = {
    ...today.settings,
    baselineActive: id !== null,
    activeBaselineId: id,
  };
  await tx.saveSettings(settings);
  await syncDayTarget(tx, {...today, settings});
}

export async function beginBaseline(
  tx: RepositoryCalls,
  today: Today,
): Promise<void> {
  if (!today.settings.baselineActive) {
    await setRunningBaseline(tx, today, await tx.startBaseline(today.date));
  }
}

export function startBaseline(): Thunk<Promise<void>> {
  return commitToToday(beginBaseline, {rereadRecent: true});
}

/** Resolves to the session's id, or to null if it had stopped already. */
export function stopBaseline(): Thunk<Promise<number | null>> {
  return commitToToday(
    async (tx, today) => {
      const running = (await tx.baselinesSince(today.date)).find(
        session => session.id === today.settings.activeBaselineId,
      );
      if (!running) {
        return null;
      }
      const span = spanOf(running, today.date);
      const fullDays = await readFullDays(tx, span);
      await tx.stopBaseline(running.id, span.to, baselineFigures(fullDays));
      await setRunningBaseline(tx, today, null);
      return running.id;
    },
    {rereadRecent: true},
  );
}
