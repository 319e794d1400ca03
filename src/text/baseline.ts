import {FULL_DAYS_NEEDED, hasEnoughDays} from '../pace/baseline';

/** `2 of 3` on the way to a result, and the plain number from there on. */
export function formatFullDays(fullDays: number): string {
  return hasEnoughDays(fullDays)
    ? String(fullDays)
    : `${fullDays} of ${FULL_DAYS_NEEDED}`;
}

export function wordSuggestion(
  suggestion: number | null,
  dailyTarget: number,
): {title: string; detail: string} {
  if (suggestion === null) {
    return {
      title: 'Record more days',
      detail: `A Baseline needs at least ${FULL_DAYS_NEEDED} full days to suggest a Daily Target.`,
    };
  }
  return {
    title: `Your current Daily Target is ${dailyTarget}`,
    detail:
      suggestion === dailyTarget
        ? 'This Baseline matches it. Stay within it, then lower it a little at a time.'
        : `This Baseline suggests ${suggestion}. First stay within your count, then lower it a little at a time.`,
  };
}
