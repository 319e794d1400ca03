import {
  isCloseToAnother,
  resolvePickedTime,
  type OutOfRange,
  type PickedTime,
} from '../pace/recording';
import {
  toTimestamp,
  type Instant,
  type Timestamp,
  type WallMinute,
} from '../pace/time';
import type {SmokeRecord} from '../pace/types';
import type {RepositoryCalls} from '../storage/Repository';
import {commitToToday} from './commit';
import type {Thunk} from './createStore';
import {selectEntries, selectPacedDay} from './selectors';
import {syncDayTarget, syncYesterday} from './syncDayTarget';
import {needsClockWarning, pacedDayOf, type Today} from './today';

export interface TimeChoice {
  /** A picked time. Without one, the record is for now. */
  minute?: WallMinute;
  /** The user has said yes to "Record again?". */
  again?: boolean;
}

export interface Saved {
  kind: 'saved';
  record: SmokeRecord;
  /** The clock was behind an earlier record, and Home's warning now won't say so. */
  endedClockWarning: boolean;
}

export type Refusal = OutOfRange | {kind: 'dayOver'};
export type RecordOutcome = Saved | Refusal | {kind: 'tooClose'};

type TimeVerdict =
  {kind: 'allowed'; smokedAt: Timestamp} | Exclude<RecordOutcome, Saved>;

async function judgeTime(
  tx: RepositoryCalls,
  {minute, again}: TimeChoice,
  today: Today,
  now: Instant,
  movedId?: number,
): Promise<TimeVerdict> {
  const picked: PickedTime =
    minute === undefined
      ? {kind: 'inRange', at: now}
      : resolvePickedTime(minute, pacedDayOf(today), now);
  if (picked.kind === 'outOfRange') {
    return picked;
  }
  const smokedAt = toTimestamp(picked.at);
  // Around the day change, the nearest record may belong to another day.
  const {latest, upcoming} = await tx.landmarksAt(picked.at);
  const others = [...today.records, latest, upcoming].flatMap(other =>
    other && other.id !== movedId ? other : [],
  );
  return !again && isCloseToAnother(smokedAt, others)
    ? {kind: 'tooClose'}
    : {kind: 'allowed', smokedAt};
}

/** Lets a picker refuse a time while it is still open. */
export function checkPickedTime(minute: WallMinute): Thunk<PickedTime> {
  return (_, getState, {clock}) =>
    resolvePickedTime(minute, selectPacedDay(getState()), clock.now());
}

export function addRecord(
  choice: TimeChoice = {},
): Thunk<Promise<RecordOutcome>> {
  return commitToToday(async (tx, today, now) => {
    const verdict = await judgeTime(tx, choice, today, now);
    if (verdict.kind !== 'allowed') {
      return verdict;
    }
    const record = await tx.addRecord({
      smokedAt: verdict.smokedAt,
      logicalDate: today.date,
      isBaseline: today.settings.baselineActive,
      createdAt: toTimestamp(now),
      updatedAt: toTimestamp(now),
    });
    const records = [...today.records, record];
    const isFirst = records.length === 1;
    const after = {...today, records, addedLast: record};
    await syncDayTarget(tx, after, isFirst ? today.settings : undefined);

    const endedClockWarning =
      needsClockWarning(today, now) && !needsClockWarning(after, now);
    return {kind: 'saved', record, endedClockWarning};
  });
}

export function moveRecord(
  id: number,
  choice: TimeChoice,
): Thunk<Promise<RecordOutcome>> {
  return commitToToday<RecordOutcome>(async (tx, today, now) => {
    const moved = today.records.find(record => record.id === id);
    if (!moved) {
      return {kind: 'dayOver'};
    }
    const verdict = await judgeTime(tx, choice, today, now, id);
    if (verdict.kind !== 'allowed') {
      return verdict;
    }
    const change = {smokedAt: verdict.smokedAt, updatedAt: toTimestamp(now)};
    await tx.updateRecord(id, change);
    const record = {...moved, ...change};
    return {kind: 'saved', record, endedClockWarning: false};
  });
}

/** For Edit record, whose question may have been left open past the day change. */
export function isToday(id: number): Thunk<boolean> {
  return (_, getState) =>
    selectEntries(getState()).some(entry => entry.id === id);
}

/** Serves Undo too, which just after the day change reaches into yesterday. */
export function removeRecord(id: number): Thunk<Promise<void>> {
  return commitToToday(
    async (tx, today) => {
      await tx.deleteRecord(id);
      const records = today.records.filter(record => record.id !== id);
      if (records.length < today.records.length) {
        await syncDayTarget(tx, {...today, records});
      } else {
        await syncYesterday(tx, today);
      }
    },
    {rereadRecent: true},
  );
}
