import {roundToTenth} from '../pace/numbers';

export const NO_FIGURE = '—';

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 day`, `3 days`. */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${plural(count, noun)}`;
}

export function plural(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatAverage(average: number | null): string {
  return average === null ? NO_FIGURE : roundToTenth(average).toFixed(1);
}
