import {at} from '../../support/times';

/** Stops the clock and the timers. Native calls still get answered. */
export function fakeTime(now) {
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

export function fakeTimeInEachTest() {
  beforeEach(() => fakeTime(at('09:00')));
  afterEach(() => {
    jest.useRealTimers();
  });
}
