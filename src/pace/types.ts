import type {LogicalDate} from './calendar';
import type {Timestamp, WallMinute} from './time';

export interface SmokingHours {
  startMinute: WallMinute;
  endMinute: WallMinute;
}

/** What a Base Interval is made from. */
export interface Pace extends SmokingHours {
  dailyTarget: number;
}

/** What the user chooses in Setup. */
export interface Plan extends Pace {
  dayChangeMinute: WallMinute;
}

export interface Settings extends Plan {
  ageConfirmed: boolean;
  baselineActive: boolean;
  activeBaselineId: number | null;
  createdAt: Timestamp;
}

export interface SmokeRecord {
  id: number;
  smokedAt: Timestamp;
  logicalDate: LogicalDate;
  isBaseline: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The pace that a day was lived under. */
export interface DayTarget extends Pace {
  logicalDate: LogicalDate;
  baselineDay: boolean;
}

export interface BaselineFigures {
  avgPerDay: number | null;
  meanIntervalMin: number | null;
  medianIntervalMin: number | null;
}

export interface BaselineSession extends BaselineFigures {
  id: number;
  startDate: LogicalDate;
  endDate: LogicalDate | null;
}

export interface DayCount {
  date: LogicalDate;
  count: number;
}

export interface HourCount {
  hour: number;
  count: number;
}
