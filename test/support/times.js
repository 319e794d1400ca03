import {parseISO} from 'date-fns/parseISO';

/** The date that a bare time such as '09:00' falls on. It is a Thursday. */
export const TODAY = '2027-01-07';

/** '09:00', '2027-01-08 01:00' or a full timestamp, as an instant. */
export function at(time) {
  return parseISO(/^\d\d:/.test(time) ? `${TODAY} ${time}` : time).getTime();
}

/** '07:30' as minutes after midnight. */
export function minute(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function plan(
  dailyTarget = 16,
  hours = '07:00-23:00',
  change = '04:00',
) {
  const [startMinute, endMinute] = hours.split('-').map(minute);
  return {dailyTarget, startMinute, endMinute, dayChangeMinute: minute(change)};
}
