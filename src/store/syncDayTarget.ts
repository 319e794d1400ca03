import {shallowEqual} from 'react-redux';
import {snapshotOf} from '../pace/dayTargets';
import type {Pace} from '../pace/types';
import type {RepositoryCalls} from '../storage/Repository';
import {ownDayTarget, type Today} from './today';

/** Brings today's DayTarget in line with its settings and records. */
export async function syncDayTarget(
  tx: RepositoryCalls,
  today: Today,
  pace: Pace = ownDayTarget(today) ?? today.settings,
): Promise<void> {
  const {date, settings, records} = today;
  const snapshot = snapshotOf(date, pace, settings.baselineActive, records);
  if (!shallowEqual(snapshot, ownDayTarget(today))) {
    await tx.upsertDayTarget(snapshot);
  }
}
