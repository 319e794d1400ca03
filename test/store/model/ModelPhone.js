export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

const isBerlinSummer = instant =>
  instant >= Date.parse('2027-03-28T01:00Z') &&
  instant < Date.parse('2027-10-31T01:00Z');

/** Minutes ahead of UTC, from November 2026 to February 2028. */
export const ZONES = {
  'Europe/Berlin': instant => (isBerlinSummer(instant) ? 120 : 60),
  UTC: () => 0,
  'Asia/Kathmandu': () => 345,
  'Asia/Tokyo': () => 540,
  'Pacific/Honolulu': () => -600,
};

const iso = instant => new Date(instant).toISOString();

export const dayBefore = date => iso(Date.parse(date) - DAY).slice(0, 10);
export const wholeMinute = instant => instant - (instant % MINUTE);

/** A phone's clock and zone, worked out without the system's time zones. */
export class ModelPhone {
  constructor(now, zone) {
    this.now = now;
    this.zone = zone;
  }

  offset(instant = this.now) {
    return ZONES[this.zone](instant);
  }

  timestamp(instant = this.now) {
    const ahead = this.offset(instant) * MINUTE;
    const offset = (ahead < 0 ? '-' : '+') + iso(Math.abs(ahead)).slice(11, 16);
    return iso(instant + ahead).slice(0, 19) + offset;
  }

  get date() {
    return this.timestamp().slice(0, 10);
  }

  /** When a date shows a wall time, earliest first. A skipped one moves forward. */
  occurrences(date, minute) {
    const wall = Date.parse(date) + minute * MINUTE;
    const guesses = [wall - DAY, wall + DAY].map(
      near => wall - this.offset(near) * MINUTE,
    );
    const shown = guesses.filter(
      guess => guess + this.offset(guess) * MINUTE === wall,
    );
    return shown.length > 0 ? shown : [guesses[0]];
  }

  isPast(instant) {
    return wholeMinute(instant) <= this.now;
  }
}
