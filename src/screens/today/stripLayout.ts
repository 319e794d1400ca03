import type {PacedDay} from '../../pace/day';
import {clamp, sequence} from '../../pace/numbers';
import {
  HOUR_MINUTES,
  minutesAfter,
  minutesBetween,
  wallMinuteOf,
  type Instant,
} from '../../pace/time';

export interface StripLayout {
  xOf: (instant: Instant) => number;
  radius: number;
  /** `y` is measured from the strip's middle line. */
  dots: {x: number; y: number}[];
  /** How far the dots reach above and below that line. */
  reach: number;
  labels: {x: number; instant: Instant}[];
}

/** The room at each end, which the band's rounded caps take. */
export const STRIP_INSET = 9;

const LABEL_GAP = 8;
const CROWD = 24;
const MAX_STACK = 24;

/** The strip covers the hours, and widens to take in whatever lies outside them. */
export function layOutStrip(
  {frame, times}: PacedDay,
  now: Instant,
  width: number,
  labelWidth: number,
): StripLayout {
  const from = Math.min(frame.windowStart, now, ...times);
  const to = Math.max(frame.windowEnd, now, ...times);
  const scale =
    (width - 2 * STRIP_INSET) / Math.max(1, minutesBetween(from, to));
  const xOf = (instant: Instant): number =>
    STRIP_INSET + minutesBetween(from, instant) * scale;

  const radius = width / (times.length > CROWD ? 100 : 66);
  const dots = stack(times.map(xOf), 2 * radius + 1);
  const reach = Math.max(0, ...dots.map(dot => Math.abs(dot.y)));

  const labels: StripLayout['labels'] = [];
  // A label at either end is moved in by half its width.
  const least = (1.5 * labelWidth + LABEL_GAP) / scale;
  const ends = [frame.windowStart, frame.windowEnd];
  for (const instant of [...ends, ...wholeHours(from, to, frame, least)]) {
    const x = clamp(xOf(instant), labelWidth / 2, width - labelWidth / 2);
    if (
      labels.every(label => Math.abs(label.x - x) >= labelWidth + LABEL_GAP)
    ) {
      labels.push({x, instant});
    }
  }
  return {xOf, radius, dots, reach, labels};
}

/** Dots that would touch take turns above and below the line. */
function stack(xs: number[], spacing: number): StripLayout['dots'] {
  const laneEnds: number[] = [];
  const placed = xs.map(x => {
    const free = laneEnds.findIndex(end => x - end >= spacing);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = x;
    return {x, level: Math.ceil(lane / 2) * (lane % 2 ? -1 : 1)};
  });
  const step = Math.min(spacing, MAX_STACK / Math.floor(laneEnds.length / 2));
  return placed.map(({x, level}) => ({x, y: level * step}));
}

/** Whole hours that cut the smoking hours into halves, quarters or eighths. */
function wholeHours(
  from: Instant,
  to: Instant,
  {windowStart, windowEnd}: PacedDay['frame'],
  leastMinutes: number,
): Instant[] {
  const length = Math.max(1, minutesBetween(windowStart, windowEnd));
  const parts = 2 ** Math.floor(Math.log2(length / leastMinutes));
  const step = Math.ceil(length / parts / HOUR_MINUTES);
  const offset = wallMinuteOf(windowStart) % HOUR_MINUTES;
  return sequence(-8, 8)
    .map(n => minutesAfter(windowStart, n * step * HOUR_MINUTES - offset))
    .filter(instant => from <= instant && instant <= to);
}
