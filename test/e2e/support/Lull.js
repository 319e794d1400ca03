import {expect} from '@playwright/test';
import {openStore} from '../../support/openStore';
import {at, minute} from '../../support/times';

/** The preview in a browser page, driven as a user would. */
export class Lull {
  constructor(page) {
    this.page = page;
    this.ring = page.getByTestId('home-ring');
    this.count = page.getByTestId('home-count');
    this.baseInterval = page.getByTestId('home-base-interval');
    this.badge = page.getByTestId('home-pace-badge');
    this.progress = page.getByTestId('home-progress');
    this.offer = page.getByTestId('home-offer');
    this.rows = page.getByTestId('record-row').filter({visible: true});
    this.toast = page.getByRole('status');
    this.dialog = page.getByRole('dialog');
  }

  /** A fresh install at `now`, or one that has lived through `history` first. */
  async open(now, history) {
    await this.page.clock.install({time: at(now)});
    await this.page.goto('/');
    await expect(this.button('I am of legal smoking age')).toBeVisible({
      timeout: 60_000,
    });
    await (history ? this.relive(now, history) : this.returnAt(now));
  }

  /** Restarts at `now`, on the database that `history` leaves. Flags stay. */
  async relive(now, history) {
    const past = await openStore();
    await history(past);
    await this.replaceDatabase(past.database.export(), now);
  }

  /** An install with the usual plan, or the one given, and these records. */
  openWith(now, records = [], ...plan) {
    return this.open(now, async past => {
      await past.setUp(...plan);
      await past.record(...records);
    });
  }

  async replaceDatabase(bytes, now) {
    await this.page.evaluate(
      text =>
        window.lullPreview.database.replaceFile(
          Uint8Array.from(atob(text), character => character.charCodeAt(0)),
        ),
      Buffer.from(bytes).toString('base64'),
    );
    await this.restart(now);
  }

  async readDatabase() {
    return Uint8Array.from(
      await this.page.evaluate(async () => [
        ...(await window.lullPreview.database.readFile()),
      ]),
    );
  }

  async restart(now) {
    if (now) {
      await this.page.clock.setSystemTime(at(now));
    }
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Sets the phone's clock, and comes back to the app. */
  async returnAt(time) {
    await this.page.clock.setSystemTime(at(time));
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  /** Waits for the flags, which are written just after the screen changes. */
  flagsSaved(words) {
    return this.page.waitForFunction(
      text => localStorage.getItem('persist:flags').includes(text),
      words,
    );
  }

  /** The boxes of the first chart's bars, left to right, without those of zero. */
  bars() {
    return this.id('bars')
      .first()
      .evaluate(chart =>
        [...chart.querySelectorAll('div')]
          .filter(box =>
            getComputedStyle(box).backgroundColor.startsWith('rgb('),
          )
          .map(box => box.getBoundingClientRect().toJSON())
          .filter(({height}) => height > 0),
      );
  }

  /** How many pixels of content lie beyond what scrolling views show. */
  hiddenByScrolling() {
    return this.page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter(box => getComputedStyle(box).overflowY === 'auto')
          .map(box => box.scrollHeight - box.clientHeight),
      ),
    );
  }

  failNextWrite() {
    return this.page.evaluate(() =>
      window.lullPreview.database.failNextWrite(),
    );
  }

  /** The browser's own text size doesn't reach the app, so this stands for it. */
  doubleTextSize() {
    return this.page.addStyleTag({content: '[dir=auto] {zoom: 2}'});
  }

  button(name) {
    return this.page.getByRole('button', {name});
  }

  text(words) {
    return this.page.getByText(words).filter({visible: true});
  }

  id(testID) {
    return this.page.getByTestId(testID).filter({visible: true});
  }

  tap(name) {
    return this.button(name).click();
  }

  tab(name) {
    return this.page.getByRole('tab', {name}).click();
  }

  toggle(name) {
    return this.page.getByRole('switch', {name}).click();
  }

  confirm() {
    return this.id('prompt-confirm').click();
  }

  cancel() {
    return this.id('prompt-cancel').click();
  }

  /** Sets the wheels of the open picker, by name, and presses Done. */
  async pick(wheels) {
    for (const [name, value] of Object.entries(wheels)) {
      await this.id(`picker-${name}`).selectOption({value: String(value)});
    }
    await this.tap('Done');
  }

  pickTime(time) {
    const minutes = minute(time);
    return this.pick({hour: Math.floor(minutes / 60), minute: minutes % 60});
  }

  async fillSetup({target, ...times}) {
    if (target) {
      await this.id('setup-target').click();
      await this.pick({target});
    }
    for (const [field, time] of Object.entries(times)) {
      await this.id(`setup-${field}`).click();
      await this.pickTime(time);
    }
  }

  async deleteAllData() {
    await this.tap('Delete all data');
    await this.confirm();
    await this.tap('Delete everything');
  }

  async recordAt(time) {
    await this.returnAt(time);
    await this.tap('Record cigarette');
    await expect(this.toast).toContainText(
      `Recorded at ${time.match(/\d\d:\d\d/)[0]}`,
    );
  }
}
