import {format} from 'date-fns/format';
import {at} from '../../support/times';

/** Puts the phone in a zone, checks that its clock reads `timestamp`, and returns that. */
export function inZone(zone, timestamp) {
  setTimeZone(zone);
  expect(format(at(timestamp), "yyyy-MM-dd'T'HH:mmxxx")).toBe(timestamp);
  return timestamp;
}
