/** Math.round takes −4.5 to −4. Figures on screen round away from zero. */
export function roundHalfAway(value: number): number {
  return value < 0 ? 0 - Math.round(-value) : Math.round(value);
}

export function roundToTenth(value: number): number {
  return roundHalfAway(value * 10) / 10;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number | null {
  return values.length > 0 ? sum(values) / values.length : null;
}

export function median(values: number[]): number | null {
  const middle = (values.length - 1) / 2;
  const sorted = [...values].sort((a, b) => a - b);
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** The whole numbers from `first` to `last`, both included. */
export function sequence(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
