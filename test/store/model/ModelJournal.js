import {DAY, MINUTE, dayBefore, wholeMinute} from './ModelPhone';

const latestOf = dates => [...dates].sort().at(-1);

/** Lull's rules over plain arrays. It shares no code with the app. */
export class ModelJournal {
  plan = null;
  records = [];
  targets = {};
  baselines = [];

  constructor(phone) {
    this.phone = phone;
  }

  get lived() {
    return this.records.filter(({instant}) => this.phone.isPast(instant));
  }

  get date() {
    const {date, now} = this.phone;
    const hasBegun = date in this.targets || now >= this.dayChangeOn(date);
    return latestOf([
      hasBegun ? date : dayBefore(date),
      ...this.lived.map(record => record.logicalDate),
    ]);
  }

  get running() {
    return this.baselines.find(({endDate}) => endDate === null);
  }

  get home() {
    const {date, phone, lived} = this;
    const today = this.recordsOn(date);
    const last = Math.max(...lived.map(({instant}) => wholeMinute(instant)));
    return {
      date,
      count: today.length,
      sinceLast:
        lived.length > 0 ? (wholeMinute(phone.now) - last) / MINUTE : null,
      warning: [...today, ...this.records.slice(-1)].some(
        ({instant}) => !phone.isPast(instant),
      ),
    };
  }

  get baselineProgress() {
    if (!this.running) {
      return null;
    }
    const elapsed = Date.parse(this.date) - Date.parse(this.running.startDate);
    return {day: Math.max(1, elapsed / DAY + 1), fullDays: this.fullDays.days};
  }

  get fullDays() {
    const {date: today, running} = this;
    const dates = this.records
      .map(record => record.logicalDate)
      .filter(date => running.startDate < date && date < today);
    return {days: new Set(dates).size, total: dates.length};
  }

  get tables() {
    return {
      settings: [{...this.plan, baselineActive: this.running ? 1 : 0}],
      records: this.records,
      targets: Object.keys(this.targets)
        .sort()
        .map(logicalDate => ({logicalDate, ...this.targets[logicalDate]})),
      baselines: this.baselines,
    };
  }

  dayChangeOn(date) {
    return this.phone.occurrences(date, this.plan.dayChangeMinute)[0];
  }

  recordsOn(date) {
    return this.records.filter(record => record.logicalDate === date);
  }

  snapshot(date, pace = this.targets[date] ?? this.plan) {
    const {dailyTarget, startMinute, endMinute} = pace;
    const marked =
      this.running || this.recordsOn(date).some(record => record.isBaseline);
    this.targets[date] = {
      dailyTarget,
      startMinute,
      endMinute,
      baselineDay: marked ? 1 : 0,
    };
  }

  /** Hands the chosen time to `save` unless it is refused, and names the outcome. */
  withTime({minute, again}, movedId, save) {
    const {date, phone} = this;
    const today = this.recordsOn(date);
    const instant =
      minute === undefined
        ? phone.now
        : [dayBefore(phone.date), phone.date]
            .flatMap(day => phone.occurrences(day, minute))
            .findLast(occurrence => occurrence <= phone.now);

    const starts = [
      this.dayChangeOn(date),
      phone.now,
      ...today.map(record => record.instant),
    ];
    if (starts.every(start => instant < wholeMinute(start))) {
      return 'outOfRange';
    }
    const isClose = other =>
      other.id !== movedId && Math.abs(other.instant - instant) < MINUTE;
    if (!again && this.records.some(isClose)) {
      return 'tooClose';
    }
    save({
      instant,
      smokedAt: phone.timestamp(instant),
      updatedAt: phone.timestamp(),
    });
    return 'saved';
  }

  add(id, choice) {
    const {date} = this;
    return this.withTime(choice, null, time => {
      const isFirst = this.recordsOn(date).length === 0;
      this.records.push({
        id,
        ...time,
        logicalDate: date,
        isBaseline: this.running ? 1 : 0,
        createdAt: time.updatedAt,
      });
      this.snapshot(date, isFirst ? this.plan : undefined);
    });
  }

  move(id, choice) {
    const moved = this.recordsOn(this.date).find(record => record.id === id);
    return moved
      ? this.withTime(choice, id, time => Object.assign(moved, time))
      : 'dayOver';
  }

  remove(id) {
    const {date} = this;
    const removed = this.records.find(record => record.id === id);
    this.records = this.records.filter(record => record !== removed);
    if (removed?.logicalDate === date) {
      this.snapshot(date);
    } else if (removed?.isBaseline) {
      // Left unchecked: once clocks jump, another day has no one end to judge by.
      delete this.targets[removed.logicalDate].baselineDay;
    }
  }

  savePlan(plan, withBaseline) {
    this.plan ??= plan;
    this.snapshot(this.date, plan);
    this.plan = plan;
    if (withBaseline) {
      this.startBaseline();
    }
  }

  startBaseline() {
    if (!this.running) {
      this.baselines.push({
        startDate: this.date,
        endDate: null,
        avgPerDay: null,
      });
      this.snapshot(this.date);
    }
  }

  stopBaseline() {
    const {date, running} = this;
    if (running) {
      const {days, total} = this.fullDays;
      running.avgPerDay = days > 0 ? total / days : null;
      running.endDate = latestOf([running.startDate, date]);
      this.snapshot(date);
    }
  }
}
