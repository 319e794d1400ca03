import {hasEnoughDays, spanOf} from '../pace/baseline';
import {
  earlier,
  later,
  rangeOfMonths,
  rangeOfYear,
  shiftMonth,
  type DateRange,
  type LogicalDate,
  type Month,
} from '../pace/calendar';
import {
  summariseMonth,
  summariseYear,
  tallyOf,
  type MonthSummary,
  type Tally,
  type YearSummary,
} from '../pace/history';
import {entriesOf, type DayEntry} from '../pace/intervals';
import {
  changeAgainst,
  hourPattern,
  recordedTally,
  type HourPattern,
} from '../pace/patterns';
import {asLived} from '../pace/time';
import type {Pace} from '../pace/types';
import type {RepositoryCalls} from '../storage/Repository';
import type {Thunk} from './createStore';
import {countFullDays} from './fullDays';
import {query} from './query';
import {readStoredDays} from './recentDays';
import {selectDate, selectEntries, selectSettings} from './selectors';

export interface MonthReport extends MonthSummary {
  hours: HourPattern;
  /** Cigarettes a day above the month before, and above the first Baseline. */
  againstPrevious: number | null;
  againstBaseline: number | null;
}

export interface DayReport {
  entries: DayEntry[];
  /** Null on a baseline day. */
  pace: Pace | null;
}

/** The dates worth browsing: today, and all that hold a record. */
export function readBrowsableRange(
  today: LogicalDate,
): Thunk<Promise<DateRange>> {
  return query(async tx => {
    const {from = today, to = today} = (await tx.recordedRange()) ?? {};
    return {from: earlier(from, today), to: later(to, today)};
  });
}

async function readTrackedRange(
  tx: RepositoryCalls,
  today: LogicalDate,
): Promise<DateRange | null> {
  const recorded = await tx.recordedRange();
  return recorded && {from: recorded.from, to: today};
}

/** The full days of the first Baseline that had enough of them for a result. */
async function readFirstBaseline(
  tx: RepositoryCalls,
  today: LogicalDate,
  afterId = 0,
): Promise<Tally> {
  const session = await tx.nextBaselineResult(afterId);
  if (!session) {
    return tallyOf([]);
  }
  const fullDays = await countFullDays(tx, spanOf(session, today));
  return hasEnoughDays(fullDays.length)
    ? tallyOf(fullDays)
    : readFirstBaseline(tx, today, session.id);
}

export function readMonth(month: Month): Thunk<Promise<MonthReport>> {
  return query(async (tx, state) => {
    const today = selectDate(state);
    const previous = shiftMonth(month, -1);
    const stored = await readStoredDays(tx, rangeOfMonths(previous, month));
    const byHour = await tx.countsByHour(rangeOfMonths(month, month));
    const baseline = await readFirstBaseline(tx, today);
    const recorded = recordedTally(month, stored.counts, today);
    return {
      ...summariseMonth(month, stored, await readTrackedRange(tx, today)),
      hours: hourPattern(byHour, selectSettings(state)),
      againstPrevious: changeAgainst(
        recorded,
        recordedTally(previous, stored.counts, today),
      ),
      againstBaseline: changeAgainst(recorded, baseline),
    };
  });
}

export function readYear(year: number): Thunk<Promise<YearSummary>> {
  return query(async (tx, state) =>
    summariseYear(
      year,
      await tx.countsByDay(rangeOfYear(year)),
      await readTrackedRange(tx, selectDate(state)),
    ),
  );
}

/** A finished day shows its times as they were lived, whatever the zone now. */
export function readDay(date: LogicalDate): Thunk<Promise<DayReport>> {
  return query(async (tx, state) => {
    const [target = null] = await tx.dayTargetsInRange({from: date, to: date});
    const pace = target?.baselineDay ? null : target;
    if (date === selectDate(state)) {
      return {pace, entries: selectEntries(state)};
    }
    const entries = entriesOf(
      await tx.recordsForLogicalDate(date),
      target,
      record => asLived(record.smokedAt).minute,
    );
    return {pace, entries};
  });
}
