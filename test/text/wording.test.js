import {formatDate, formatDateRange} from '../../src/text/dates';
import {formatInterval, formatSince} from '../../src/text/durations';
import {counted, formatAverage} from '../../src/text/figures';
import {wordChange} from '../../src/text/history';
import {wordOffer} from '../../src/text/offers';
import {formatHourSpan, formatHours, formatTime} from '../../src/text/times';
import {minute, plan} from '../support/times';

test.each([
  ['00:05', '12:05 AM'],
  ['09:00', '9:00 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is %s', (time, twelveHour) => {
  expect(formatTime(minute(time), '24h')).toBe(time);
  expect(formatTime(minute(time), '12h')).toBe(twelveHour);
});

test('spans of hours', () => {
  expect(formatHourSpan(23, '24h')).toBe('23:00–00:00');
  expect(formatHours(plan(9, '07:00-07:00'), '24h')).toBe('All day');
});

test.each([
  [null, '—'],
  [0, 'Just now'],
  [59, '59 min'],
  [60, '1 h'],
  [1439, '23 h 59 min'],
  [1440, '1 day'],
  [58_000, '40 days'],
])('%s minutes since the last reads %s', (minutes, words) => {
  expect(formatSince(minutes)).toBe(words);
});

test.each([
  [null, '—'],
  [52.5, '53 min'],
  [180, '180 min'],
  [839.6, '14 h'],
])('an interval of %s reads %s', (minutes, words) => {
  expect(formatInterval(minutes)).toBe(words);
});

test.each([
  [null, '—'],
  [19, '19.0'],
  [41 / 29, '1.4'],
  [29 / 20, '1.5'],
  [167 / 20, '8.4'],
])('an average of %s reads %s', (average, words) => {
  expect(formatAverage(average)).toBe(words);
});

test('counts, dates and changes', () => {
  expect([counted(1, 'day'), counted(29_200, 'cigarette')]).toEqual([
    '1 day',
    '29,200 cigarettes',
  ]);
  expect(formatDate('2027-01-07', 'long')).toBe('Thursday 7 Jan');
  expect(formatDateRange({from: '2026-12-30', to: '2027-01-07'})).toBe(
    '30 Dec 2026 – 7 Jan 2027',
  );
  expect(formatDateRange({from: '2027-01-02', to: '2027-01-07'})).toBe(
    '2 Jan – 7 Jan 2027',
  );
  expect([-3.2, 0, 1].map(change => wordChange(change, 'May'))).toEqual([
    '3.2 fewer a day than May',
    'As many a day as May',
    '1.0 more a day than May',
  ]);
});

test.each([
  [16, '07:00-23:00', 14, 'from 60 min to 69 min'],
  [80, '08:00-18:00', 72, 'by under a minute'],
])('a step down from %i in %s', (current, hours, target, change) => {
  const {line} = wordOffer({kind: 'stepDown', target}, plan(current, hours));
  expect(line).toBe(
    `A target of ${target} would lengthen your Base Interval ${change}.`,
  );
});
