import type {DateRange, LogicalDate} from '../pace/calendar';
import type {Instant} from '../pace/time';
import type {
  BaselineFigures,
  BaselineSession,
  DayCount,
  DayTarget,
  HourCount,
  Settings,
  SmokeRecord,
} from '../pace/types';

/** The records, of any day, that matter at an instant. */
export interface Landmarks {
  /** The latest before the instant. */
  latest: SmokeRecord | null;
  /** The earliest from the instant on, which only a clock set back leaves. */
  upcoming: SmokeRecord | null;
  addedLast: SmokeRecord | null;
}

/** Lists come earliest first; records by instant, then in the order added. */
export interface RepositoryCalls {
  getSettings(): Promise<Settings | null>;
  saveSettings(settings: Settings): Promise<void>;

  addRecord(record: Omit<SmokeRecord, 'id'>): Promise<SmokeRecord>;
  updateRecord(
    id: number,
    change: Pick<SmokeRecord, 'smokedAt' | 'updatedAt'>,
  ): Promise<void>;
  deleteRecord(id: number): Promise<void>;
  recordsForLogicalDate(date: LogicalDate): Promise<SmokeRecord[]>;
  recordsInRange(range: DateRange): Promise<SmokeRecord[]>;
  landmarksAt(instant: Instant): Promise<Landmarks>;

  /** From the first to the last date that holds a record. */
  recordedRange(): Promise<DateRange | null>;
  /** Only the dates that hold a record. */
  countsByDay(range: DateRange): Promise<DayCount[]>;
  /** Only the hours that hold a record, by the wall time that was lived. */
  countsByHour(range: DateRange): Promise<HourCount[]>;

  upsertDayTarget(target: DayTarget): Promise<void>;
  /** Led by the one in force on the range's first day, even if that is older. */
  dayTargetsInRange(range: DateRange): Promise<DayTarget[]>;
  /** The latest target other than `dailyTarget` that guided a day before `date`. */
  previousTarget(
    dailyTarget: number,
    date: LogicalDate,
  ): Promise<number | null>;

  startBaseline(startDate: LogicalDate): Promise<number>;
  stopBaseline(
    id: number,
    endDate: LogicalDate,
    figures: BaselineFigures,
  ): Promise<void>;
  /** In the order that they were started. */
  baselines(): Promise<BaselineSession[]>;
  /** Those that are running, or were stopped on the date or later. */
  baselinesSince(date: LogicalDate): Promise<BaselineSession[]>;
  /** The first with figures that was started after the one with this id. */
  nextBaselineResult(afterId: number): Promise<BaselineSession | null>;

  wipeAll(): Promise<void>;
}

/**
 * Calls run one at a time, each as a transaction of its own. One that fails
 * changes nothing and rejects with a SaveError.
 */
export interface Repository extends RepositoryCalls {
  /** Rejects with an OpenError, and may then be called again. */
  open(): Promise<void>;
  /** Makes several calls as one. Inside it, use `tx`: the repository would wait. */
  transaction<T>(work: (tx: RepositoryCalls) => Promise<T>): Promise<T>;
}
