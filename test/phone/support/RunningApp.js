import {at} from '../../support/times';

/** More turns of the event loop than lie between two chained native calls. */
const QUIET_TURNS = 5;

/** The booted app, driven as a user and the system would. */
export class RunningApp {
  constructor({phone, system, native, testing}) {
    Object.assign(this, {phone, system, native, testing});
    this.screen = testing.screen;
  }

  /** Does something, then waits until the app has stopped calling SQLite. */
  async act(action) {
    const {calls} = this.phone.sqlite.backgroundExecuteSqlBatch.mock;
    // As on a phone, an event renders before the promises that it settles run.
    this.testing.act(() => {
      action?.();
    });
    let seen;
    do {
      seen = calls.length;
      await this.testing.act(async () => {
        for (let turn = 0; turn < QUIET_TURNS; turn++) {
          jest.advanceTimersByTime(0);
          await new Promise(setImmediate);
        }
      });
    } while (calls.length > seen);
  }

  wait(ms) {
    return this.act(() => jest.advanceTimersByTime(ms));
  }

  shows(text) {
    return this.screen.queryAllByText(text).length > 0;
  }

  /** What a screen reader says of each element that has this testID. */
  labels(testID) {
    return this.screen
      .queryAllByTestId(testID)
      .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
  }

  nativeViews(type) {
    return this.screen.UNSAFE_root.findAllByType(type);
  }

  tap(name, role = 'button') {
    const control = this.screen.getByRole(role, {name});
    return this.act(() =>
      this.testing.fireEvent.press(control, {nativeEvent: {}}),
    );
  }

  get tabRole() {
    return this.native.Platform.OS === 'ios' ? 'button' : 'tab';
  }

  tab(name) {
    return this.tap(name, this.tabRole);
  }

  async setUp() {
    await this.tap('I am of legal smoking age');
    await this.tap('Save');
  }

  /** The native modal. On iOS it stays, not visible, while it is being dismissed. */
  get modal() {
    return this.nativeViews('RCTModalHostView')[0];
  }

  finishDismissal() {
    return this.act(() => {
      if (this.native.Platform.OS === 'ios') {
        this.modal.props.onDismiss();
      }
    });
  }

  async answer(name) {
    await this.tap(name);
    await this.finishDismissal();
  }

  /** Android gives the press to an open dialog, and otherwise to the activity. */
  pressBack() {
    return this.modal
      ? this.act(this.modal.props.onRequestClose)
      : this.emit('hardwareBackPress');
  }

  leave() {
    return this.emit('appStateDidChange', {app_state: 'background'});
  }

  /** The clock has moved on meanwhile, but no timer has. */
  returnAt(time) {
    jest.setSystemTime(at(time));
    return this.emit('appStateDidChange', {app_state: 'active'});
  }

  emit(...event) {
    return this.act(() => this.native.DeviceEventEmitter.emit(...event));
  }
}
