import {shallowEqual} from 'react-redux';
import {shiftDate} from '../pace/calendar';
import {snapshotOf, wasOnAtEndOf} from '../pace/dayTargets';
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

/** Yesterday stops being a baseline day with the record that made it one. */
export async function syncYesterday(
  tx: RepositoryCalls,
  today: Today,
): Promise<void> {
  const date = shiftDate(today.date, -1);
  const [target] = await tx.dayTargetsInRange({from: date, to: date});
  if (target?.logicalDate === date && target.baselineDay) {
    const wasOn = (await tx.baselinesSince(date)).some(session =>
      wasOnAtEndOf(date, session),
    );
    const records = await tx.recordsForLogicalDate(date);
    await tx.upsertDayTarget(snapshotOf(date, target, wasOn, records));
  }
}
