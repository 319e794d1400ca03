import {baselineFigures, groupByDay, innerDays} from '../src/pace/baseline';
import {datesIn, shiftDate, type LogicalDate} from '../src/pace/calendar';
import {logicalDateAt} from '../src/pace/day';
import {snapshotOf} from '../src/pace/dayTargets';
import {sequence, sum} from '../src/pace/numbers';
import {DEFAULT_PLAN} from '../src/pace/plan';
import {firstPassOf, toTimestamp, type Instant} from '../src/pace/time';
import type {Repository, RepositoryCalls} from '../src/storage/Repository';
import {seededRandom} from './seededRandom';

interface Stretch {
  days: number;
  target: number;
  /** Daily counts, taken in turn. Zero is a forgotten day. */
  counts: number[];
  isBaseline?: boolean;
}

/** Six invented months of cutting down. The last day is today. */
const STORY: Stretch[] = [
  {days: 6, target: 20, counts: [9, 24, 22, 25, 23, 21], isBaseline: true},
  {days: 38, target: 24, counts: [23, 24, 22, 26, 23, 21, 24, 22, 23]},
  {days: 36, target: 22, counts: [22, 21, 24, 20, 22, 0, 21, 19, 22, 23, 20]},
  {days: 40, target: 20, counts: [20, 19, 18, 22, 20, 19, 17, 20]},
  {days: 30, target: 18, counts: [18, 17, 20, 18, 16, 17, 18, 0, 17, 19]},
  {days: 6, target: 18, counts: [17, 16, 17, 15, 16, 16], isBaseline: true},
  {days: 19, target: 16, counts: [16, 18, 15, 16, 0, 14, 19, 16, 15]},
  {days: 8, target: 16, counts: [15, 16, 14, 17, 15, 14, 15, 15]},
];

/** How many of a day's cigarettes fall in each hour from 07:00, relatively. */
const HABIT = [5, 6, 3, 4, 3, 5, 6, 3, 4, 3, 5, 8, 6, 5, 5, 3];
const SLOTS = HABIT.flatMap((weight, hour) =>
  sequence(0, weight - 1).map(part => (7 + hour + part / weight) * 60),
);

function minutesOfDay(count: number, random: () => number): number[] {
  return sequence(0, count - 1).map(index => {
    const slot = Math.floor(((index + random() * 0.7) / count) * SLOTS.length);
    return Math.floor((SLOTS[slot] ?? 0) + random() * 7);
  });
}

export function writeSampleData(
  repository: Repository,
  now: Instant,
): Promise<void> {
  const random = seededRandom(20270107);
  const today = logicalDateAt(now, DEFAULT_PLAN.dayChangeMinute);
  let from = shiftDate(today, 1 - sum(STORY.map(({days}) => days)));
  const createdAt = toTimestamp(firstPassOf(from, DEFAULT_PLAN.startMinute));

  async function writeDay(
    tx: RepositoryCalls,
    logicalDate: LogicalDate,
    count: number,
    {target, isBaseline = false}: Stretch,
  ): Promise<void> {
    const pace = {...DEFAULT_PLAN, dailyTarget: target};
    await tx.upsertDayTarget(snapshotOf(logicalDate, pace, isBaseline, []));
    const times = minutesOfDay(count, random)
      .map(minute => firstPassOf(logicalDate, minute))
      .filter(time => time <= now);
    for (const smokedAt of times.map(toTimestamp)) {
      const stamps = {smokedAt, createdAt: smokedAt, updatedAt: smokedAt};
      await tx.addRecord({...stamps, logicalDate, isBaseline});
    }
  }

  return repository.transaction(async tx => {
    for (const stretch of STORY) {
      const {days, target, counts, isBaseline} = stretch;
      const span = {from, to: shiftDate(from, days - 1)};
      await tx.saveSettings({
        ...DEFAULT_PLAN,
        dailyTarget: target,
        ageConfirmed: true,
        baselineActive: false,
        activeBaselineId: null,
        createdAt,
      });
      for (const [index, date] of datesIn(span).entries()) {
        await writeDay(tx, date, counts[index % counts.length] ?? 0, stretch);
      }
      if (isBaseline) {
        const id = await tx.startBaseline(span.from);
        const fullDays = groupByDay(await tx.recordsInRange(innerDays(span)));
        await tx.stopBaseline(id, span.to, baselineFigures(fullDays));
      }
      from = shiftDate(from, days);
    }
  });
}
