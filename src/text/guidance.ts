import type {Guidance, PaceBadge} from '../pace/guidance';
import type {ProgressState} from '../pace/progress';
import {formatDuration, formatInterval, formatMinutes} from './durations';
import {formatInstant, type TimeFormat} from './times';

export interface Advice {
  badge: string | null;
  line: string;
}

export const PROGRESS_CAPTIONS: Partial<Record<ProgressState, string>> = {
  overPlan: 'More than planned',
  behind: 'Fewer than planned',
};

export function formatCountdown(minutesLeft: number): string {
  return minutesLeft === 0
    ? 'available now'
    : `in ${formatDuration(minutesLeft)}`;
}

/**
 * The Pace Badge and the line under it. "Room" is what someone who has smoked
 * too many sees, so the line says what to do and never reads as permission.
 */
function wordPaceBadge(badge: PaceBadge, format: TimeFormat): Advice {
  switch (badge.kind) {
    case 'onPace':
      return {badge: 'On pace', line: 'Keep to your Base Interval.'};
    case 'room':
      return {
        badge: `+${formatMinutes(badge.minutes)} room`,
        line: `Leave ${formatInterval(badge.targetInterval)} between cigarettes to stay within today's target.`,
      };
    case 'wait': {
      const ending =
        badge.baseEndsAt === null
          ? ''
          : ` A full Base Interval ends at ${formatInstant(badge.baseEndsAt, format)}.`;
      return {
        badge: `−${formatMinutes(badge.minutes)} wait longer`,
        line: `No need to catch up.${ending}`,
      };
    }
  }
}

export function wordAdvice(guidance: Guidance, format: TimeFormat): Advice {
  if (guidance.kind !== 'next') {
    const start = formatInstant(guidance.resumesAt, format);
    return {badge: null, line: `The next day's hours start at ${start}.`};
  }
  if (guidance.badge) {
    return wordPaceBadge(guidance.badge, format);
  }
  return {
    badge: null,
    line:
      guidance.minutesLeft > 0
        ? 'Your smoking hours have not started yet.'
        : 'No hurry. If you smoke today, record it, and pacing starts from there.',
  };
}
