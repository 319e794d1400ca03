import {workedExample} from '../../src/pace/example';
import {guidanceAt} from '../../src/pace/guidance';
import {progressAt} from '../../src/pace/progress';
import {utcOffsetAt} from '../../src/pace/time';
import {formatCountdown, wordAdvice} from '../../src/text/guidance';
import {formatInstant} from '../../src/text/times';
import {at, plan} from '../support/times';
import {dayAt} from './fixtures';

/** What Home would show. */
function home(now, records, chosen) {
  const day = dayAt(now, records, chosen);
  const guidance = guidanceAt(day, at(now));
  return {
    ...guidance,
    ...wordAdvice(guidance, '24h'),
    ...progressAt(day, at(now)),
    ...(guidance.kind === 'next' && {
      next: formatInstant(guidance.at, '24h'),
      countdown: formatCountdown(guidance.minutesLeft),
    }),
  };
}

const many = (count, time) => Array(count).fill(time);

describe('the Next Time', () => {
  test.each([
    ['06:20', 'in 40 min', 0],
    ['07:00', 'available now', 1],
    ['15:00', 'available now', 1],
  ])(
    'is the start of the hours before any record, at %s',
    (now, countdown, waited) => {
      expect(home(now)).toMatchObject({
        next: '07:00',
        badge: null,
        countdown,
        waited,
      });
    },
  );

  test('spreads what is left over the time that is left', () => {
    expect(home('09:14', ['09:00'])).toMatchObject({
      next: '09:56',
      countdown: 'in 42 min',
      waited: 0.25,
    });
  });

  test('becomes available at the minute shown, and stays on screen', () => {
    expect(home('09:55:59', ['09:00:50']).countdown).toBe('in 1 min');
    expect(home('09:56:00', ['09:00:50'])).toMatchObject({
      next: '09:56',
      countdown: 'available now',
    });
  });

  test('follows a record before the hours', () => {
    expect(home('05:30', ['05:30'])).toMatchObject({
      next: '06:40',
      badge: '+10 min room',
      dayPercent: 0,
      state: 'ahead',
    });
  });

  test('drops seconds', () => {
    expect(home('08:30:10', ['08:00:50', '08:30:10'])).toMatchObject({
      next: '09:32',
      badge: '+2 min room',
    });
  });

  test('leads from 07:00 to a last cigarette at the end of the hours', () => {
    const records = ['07:00'];
    while (records.length < 15) {
      records.push(home(records.at(-1), records).next);
    }
    expect(records.at(-1)).toBe('21:56');
    expect(home('23:00', records)).toMatchObject({
      next: '23:00',
      countdown: 'available now',
    });
  });

  test('works across midnight on a night shift', () => {
    const now = '2027-01-08 03:00';
    expect(
      home(now, ['21:00', now], plan(10, '20:00-08:00', '12:00')),
    ).toMatchObject({
      next: '03:38',
      badge: '−35 min wait longer',
      dayPercent: 58,
    });
  });

  test('takes the logical day for all-day hours', () => {
    expect(home('06:00', ['06:00'], plan(12, '07:00-07:00'))).toMatchObject({
      next: '08:00',
      badge: 'On pace',
      state: 'onPace',
      dayPercent: 8,
    });
  });

  test('stays inside the day when the hours end at the day change', () => {
    expect(home('22:00', ['22:00'], plan(2, '20:00-04:00')).next).toBe('03:59');
  });

  test('counts a record that is after now, but does not start from it', () => {
    expect(home('10:00', ['10:00', '23:30']).next).toBe('10:56');
  });
});

describe('the closed states', () => {
  const line = "The next day's hours start at 07:00.";

  test.each([
    [3, 0],
    [5, 2],
  ])('%i records at target 3 are %i over', (count, over) => {
    expect(home('23:30', many(count, '10:00'), plan(3))).toMatchObject({
      kind: 'reached',
      over,
      badge: null,
      line,
    });
  });

  test.each([
    ['23:01', ['22:00']],
    ['23:00', ['23:00']],
    ['2027-01-08 03:59', []],
  ])('at %s it is outside the hours', (now, records) => {
    expect(home(now, records)).toMatchObject({
      kind: 'outside',
      badge: null,
      line,
    });
  });

  test('all-day hours start again at the day change', () => {
    expect(home('09:00', ['09:00'], plan(1, '07:00-07:00')).resumesAt).toBe(
      at('2027-01-08 04:00'),
    );
  });
});

describe('the Pace Badge', () => {
  test('says what to do with room', () => {
    expect(home('11:00', many(8, '11:00'))).toMatchObject({
      badge: '+30 min room',
      line: "Leave 90 min between cigarettes to stay within today's target.",
    });
  });

  test('names the end of a full Base Interval until it has come', () => {
    expect(home('09:59', ['09:00'])).toMatchObject({
      badge: '−4 min wait longer',
      line: 'No need to catch up. A full Base Interval ends at 10:00.',
    });
    expect(home('10:00', ['09:00']).line).toBe('No need to catch up.');
  });

  test.each([
    ['07:45', '+1 min room'],
    ['07:46', 'On pace'],
    ['08:14', 'On pace'],
    ['08:15', '−1 min wait longer'],
  ])('is exact at one minute: a first record at %s gives %s', (time, badge) => {
    expect(home(time, [time]).badge).toBe(badge);
  });

  test('rounds a half away from zero', () => {
    expect(home('21:09', many(14, '21:09')).badge).toBe('−5 min wait longer');
  });
});

describe('Progress Pace', () => {
  test.each([
    ['11:00', 8, 16, 25, 50, 'overPlan'],
    ['15:00', 11, 20, 50, 55, 'onPace'],
    ['15:00', 9, 20, 50, 45, 'onPace'],
    ['15:01', 9, 20, 50, 45, 'behind'],
    ['08:00', 2, 16, 6, 13, 'ahead'],
    ['07:59', 2, 16, 6, 13, 'overPlan'],
    ['23:30', 18, 16, 100, 113, 'overPlan'],
  ])(
    'at %s, %i of %i is day %i %%, target %i %%, %s',
    (now, count, target, dayPercent, targetPercent, state) => {
      expect(home(now, many(count, '07:00'), plan(target))).toMatchObject({
        dayPercent,
        targetPercent,
        state,
      });
    },
  );
});

describe('when the clocks change in Berlin', () => {
  const nights = plan(10, '18:00-04:00', '05:00');
  beforeAll(() => setTimeZone('Europe/Berlin'));
  afterAll(() => setTimeZone('UTC'));

  test('a spring night is an hour shorter', () => {
    const records = ['2027-03-28 01:30', '2027-03-28 03:10'];
    expect(records.map(at).map(utcOffsetAt)).toEqual([60, 120]);
    expect(home(records[1], records, nights)).toMatchObject({
      next: '03:16',
      dayPercent: 91,
    });
  });

  test('an autumn night is an hour longer', () => {
    const records = ['2027-10-31T02:40+02:00', '2027-10-31T02:10+01:00'];
    expect(records.map(at).map(utcOffsetAt)).toEqual([120, 60]);
    expect(home(records[1], records, nights).next).toBe('02:24');
  });
});

test("the worked example uses the user's plan, and not today's records", () => {
  expect(workedExample(dayAt('20:00', ['08:00', '19:00']))).toEqual({
    first: at('09:00'),
    minutesLeft: 840,
    remaining: 15,
    targetInterval: 56,
    next: at('09:56'),
  });
  expect(workedExample(dayAt('20:00', [], plan(1)))).toBeNull();
});
