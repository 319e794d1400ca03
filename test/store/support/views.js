import {format} from 'date-fns/format';
import {
  selectClockWarning,
  selectCount,
  selectDate,
  selectEntries,
  selectMinutesSinceLast,
  selectNextTime,
} from '../../../src/store/selectors';

export function homeOf({select}) {
  const next = select(selectNextTime);
  return {
    date: select(selectDate),
    count: select(selectCount),
    next: next && format(next, 'HH:mm'),
    sinceLast: select(selectMinutesSinceLast),
    warning: select(selectClockWarning),
  };
}

/** A day's entries as '08:30 30 shorter', or '08:00' with no interval or badge. */
export function linesOf(entries) {
  return entries.map(({minute, interval, badge}) =>
    [new Date(minute * 60_000).toISOString().slice(11, 16), interval, badge]
      .filter(part => part !== null)
      .join(' '),
  );
}

export function todayOf({select}) {
  return linesOf(select(selectEntries));
}

/** The id of the record at the top of Today. */
export function latestId({select}) {
  return select(selectEntries)[0].id;
}
