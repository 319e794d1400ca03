import {SaveError} from '../../../src/storage/errors';
import {startBaseline, stopBaseline} from '../../../src/store/baselineThunks';
import {tick} from '../../../src/store/loadThunks';
import {
  addRecord,
  moveRecord,
  removeRecord,
} from '../../../src/store/recordThunks';
import {savePlan, wipeAll} from '../../../src/store/settingsThunks';
import {openStore} from '../../support/openStore';
import {reopen} from '../support/open';
import {createSqlWatcher} from '../support/sqlWatcher';
import {ModelJournal} from './ModelJournal';
import {DAY, ModelPhone} from './ModelPhone';

const {failing, wrapDriver} = createSqlWatcher();

/** Each tap as the store's thunk, and as the same change to the model. */
const TAPS = {
  add: ({choice}) => ({
    thunk: addRecord(choice),
    mirror: (model, outcome) => model.add(outcome.record?.id, choice),
  }),
  move: ({id, choice}) => ({
    thunk: moveRecord(id, choice),
    mirror: model => model.move(id, choice),
  }),
  remove: ({id}) => ({
    thunk: removeRecord(id),
    mirror: model => model.remove(id),
  }),
  savePlan: ({plan, withBaseline}) => ({
    thunk: savePlan(plan, {withBaseline}),
    mirror: model => model.savePlan(plan, withBaseline),
  }),
  startBaseline: () => ({
    thunk: startBaseline(),
    mirror: model => model.startBaseline(),
  }),
  stopBaseline: () => ({
    thunk: stopBaseline(),
    mirror: model => model.stopBaseline(),
  }),
};

/** The real store and the model, put through the same steps. */
export class Pair {
  static async open({start, setup}) {
    const pair = new Pair();
    pair.phone = new ModelPhone(Date.parse(start), 'Europe/Berlin');
    setTimeZone(pair.phone.zone);
    pair.lull = await openStore({now: pair.phone.now, wrapDriver});
    await pair.setUp(setup);
    return pair;
  }

  setUp(setup) {
    this.model = new ModelJournal(this.phone);
    return this.tap({taps: [{kind: 'savePlan', ...setup}]});
  }

  /** The store is not told: the next tap has to notice a new time or zone itself. */
  async undergo(event) {
    await this[event.kind](event);
    this.lull.clock.set(this.phone.now);
    setTimeZone(this.phone.zone);
  }

  wait({seconds}) {
    this.phone.now += seconds * 1000;
  }

  nearDayChange({seconds}) {
    const moment = this.model.dayChangeOn(this.phone.date) + seconds * 1000;
    const days = Math.max(0, Math.ceil((this.phone.now - moment) / DAY));
    this.phone.now = moment + days * DAY;
  }

  fly({zone}) {
    this.phone.zone = zone;
  }

  async restart() {
    this.lull = await reopen(this.lull, {wrapDriver});
  }

  async startOver({plan, withBaseline}) {
    await this.lull.dispatch(wipeAll());
    await this.setUp({plan, withBaseline});
  }

  /** Sends the taps at once. When none of them is answered, the clock ticks. */
  async tap({taps, failedStatement}) {
    const rows = this.model.plan ? this.model.recordsOn(this.model.date) : [];
    const actions = taps.map(tap =>
      TAPS[tap.kind]({...tap, id: rows[tap.row % rows.length]?.id ?? 0}),
    );
    let failures = 0;
    const results = await failing(
      (sql, index) => index === failedStatement && ++failures,
      () =>
        Promise.allSettled(actions.map(({thunk}) => this.lull.dispatch(thunk))),
    );

    expect(results.flatMap(({reason}) => reason ?? [])).toEqual(
      Array(failures).fill(expect.any(SaveError)),
    );
    for (const [index, {status, value}] of results.entries()) {
      if (status === 'fulfilled') {
        expect(value?.kind).toBe(actions[index].mirror(this.model, value));
      }
    }
    if (failures === taps.length) {
      await this.lull.dispatch(tick());
    }
  }
}
