import {frameOf, logicalDateAt} from '../../src/pace/day';
import {toTimestamp} from '../../src/pace/time';
import {TODAY, at, plan} from '../support/times';

/** The logical day that `now` is in, holding these records. */
export function dayAt(now, records = [], chosen = plan()) {
  const date = logicalDateAt(at(now), chosen.dayChangeMinute);
  return {plan: chosen, frame: frameOf(date, chosen), times: records.map(at)};
}

export function recordsAt(times, overrides = {}) {
  return times.map((time, index) => ({
    id: index + 1,
    smokedAt: toTimestamp(at(time)),
    logicalDate: TODAY,
    isBaseline: false,
    ...overrides,
  }));
}

export function dayTarget(logicalDate, dailyTarget, baselineDay = false) {
  return {...plan(dailyTarget), logicalDate, baselineDay};
}

/** Counts as the repository gives them, from `{date: count}`. */
export function countsOf(byDate) {
  return Object.entries(byDate).map(([date, count]) => ({date, count}));
}
