import fc from 'fast-check';
import {shiftDate} from '../../src/pace/calendar';
import {frameOf, logicalDateAt} from '../../src/pace/day';
import {guidanceAt} from '../../src/pace/guidance';
import {
  dayChangeClashes,
  isWindowTooShort,
  workingDayChange,
} from '../../src/pace/plan';
import {progressAt} from '../../src/pace/progress';
import {resolvePickedTime} from '../../src/pace/recording';
import {
  DAY_MS,
  dropSeconds,
  utcOffsetAt,
  wallMinuteOf,
} from '../../src/pace/time';
import {at} from '../support/times';

/** Each zone, its offsets in January and July, and when its clocks change. */
const ZONES = [
  ['Europe/Berlin', [60, 120], ['2027-03-28', '2027-10-31']],
  ['America/New_York', [-300, -240], ['2027-03-14', '2027-11-07']],
  ['Australia/Lord_Howe', [660, 630], ['2027-04-04', '2027-10-03']],
  ['Asia/Kathmandu', [345, 345], []],
  ['America/Santiago', [-180, -240], ['2027-04-04', '2027-09-05']],
];

// Half of all times are in the small hours, where clocks change and times coincide.
const wallMinute = fc.oneof(
  fc.nat(1439),
  fc.nat(11).map(step => (1380 + step * 30) % 1440),
);
const anyPlan = fc.record({
  dailyTarget: fc.integer({min: 1, max: 80}),
  startMinute: wallMinute,
  endMinute: wallMinute,
  dayChangeMinute: wallMinute,
});
const validPlan = anyPlan.filter(
  plan => !isWindowTooShort(plan) && !dayChangeClashes(plan),
);

const check = (...property) =>
  fc.assert(fc.property(...property), {
    seed: 20270107,
    numRuns: 400,
    unbiased: true,
  });

const numbersIn = value =>
  typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(numbersIn)
    : [value].filter(each => typeof each === 'number');

test('the day change that Setup offers always works', () => {
  check(anyPlan, plan => {
    expect(
      dayChangeClashes({...plan, dayChangeMinute: workingDayChange(plan)}),
    ).toBe(false);
  });
});

describe.each(ZONES)('in %s', (zone, offsets, changes) => {
  const instant = fc
    .tuple(
      fc.constantFrom('2027-01-01', ...changes),
      fc.integer({min: -DAY_MS, max: DAY_MS}),
    )
    .map(([date, shift]) => at(`${date} 02:00`) + shift);

  const dayAround = (now, plan, times = []) => ({
    plan,
    times,
    frame: frameOf(logicalDateAt(now, plan.dayChangeMinute), plan),
  });

  beforeEach(() => {
    setTimeZone(zone);
    expect(['2027-01-15', '2027-07-15'].map(at).map(utcOffsetAt)).toEqual(
      offsets,
    );
  });

  test('every instant is in exactly one logical day', () => {
    check(instant, validPlan, (now, plan) => {
      const date = logicalDateAt(now, plan.dayChangeMinute);
      const begins = days => frameOf(shiftDate(date, days), plan).begins;
      const holding = [-2, -1, 0, 1, 2].filter(
        days => begins(days) <= now && now < begins(days + 1),
      );
      expect(holding).toEqual([0]);
    });
  });

  test("following the guide never passes the target or the window's end", () => {
    check(instant, validPlan, (someTime, plan) => {
      const day = dayAround(someTime, plan);
      const {frame, times} = day;
      let guidance = guidanceAt(day, frame.begins);
      while (guidance.kind === 'next' && times.length <= plan.dailyTarget) {
        times.push(guidance.at);
        guidance = guidanceAt(day, guidance.at);
      }
      expect(times.length).toBeLessThanOrEqual(plan.dailyTarget);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(times.at(-1)).toBeLessThanOrEqual(frame.windowEnd);
      expect(logicalDateAt(times.at(-1), plan.dayChangeMinute)).toBe(
        frame.date,
      );
    });
  });

  test('nothing is ever NaN or negative, even with records after now', () => {
    const shifts = fc.array(fc.integer({min: -DAY_MS, max: DAY_MS / 4}), {
      maxLength: 90,
      size: 'max',
    });
    check(instant, validPlan, shifts, (now, plan, fromNow) => {
      const day = dayAround(
        now,
        plan,
        fromNow.map(shift => now + shift).sort((a, b) => a - b),
      );
      const figures = numbersIn([guidanceAt(day, now), progressAt(day, now)]);
      expect(
        figures.filter(figure => !Number.isFinite(figure) || figure < 0),
      ).toEqual([]);
    });
  });

  test('a picked time that is taken lies in today, and not after now', () => {
    check(instant, validPlan, wallMinute, (now, plan, minute) => {
      const day = dayAround(now, plan);
      const taken = resolvePickedTime(minute, day, now).at ?? now;
      expect(taken).toBeLessThanOrEqual(now);
      expect(logicalDateAt(taken, plan.dayChangeMinute)).toBe(day.frame.date);
      expect(resolvePickedTime(wallMinuteOf(now), day, now).at).toBe(
        dropSeconds(now),
      );
    });
  });
});
