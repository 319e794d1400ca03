import {asLived, passesOf, toInstant, toTimestamp} from '../../src/pace/time';
import {minute} from '../support/times';

test.each([
  ['UTC', '2027-01-07', '09:00', ['09:00:00+00:00']],
  ['Asia/Kathmandu', '2027-01-07', '09:00', ['09:00:00+05:45']],
  ['Europe/Berlin', '2027-03-28', '02:30', ['03:30:00+02:00']],
  ['Europe/Berlin', '2027-03-28', '03:00', ['03:00:00+02:00']],
  [
    'Europe/Berlin',
    '2027-10-31',
    '02:30',
    ['02:30:00+02:00', '02:30:00+01:00'],
  ],
  ['Australia/Lord_Howe', '2027-10-03', '02:10', ['02:40:00+11:00']],
  ['America/Santiago', '2027-09-05', '00:00', ['01:00:00-03:00']],
])('in %s on %s, the wall time %s falls at %j', (zone, date, time, passes) => {
  setTimeZone(zone);
  expect(passesOf(date, minute(time)).map(toTimestamp)).toEqual(
    passes.map(pass => `${date}T${pass}`),
  );
});

test('a timestamp keeps its instant and its lived time in any zone', () => {
  setTimeZone('America/New_York');
  const lived = '2027-01-07T00:30:00+01:00';
  expect(toTimestamp(toInstant(lived))).toBe('2027-01-06T18:30:00-05:00');
  expect(asLived(lived)).toEqual({date: '2027-01-07', minute: 30});
});
