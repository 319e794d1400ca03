import {format} from 'node:util';
import {name} from '../../../app.json';
import {installSystem} from '../native/system';
import {fakeTime, fakeTimeInEachTest} from './fakeTime';
import {createPhone} from './phone';
import {RunningApp} from './RunningApp';

const CONSOLE_CALLS = [
  'debug',
  'dir',
  'error',
  'info',
  'log',
  'table',
  'trace',
  'warn',
];

// With Jest's cache empty, the first launch also compiles every library.
jest.setTimeout(240_000);

const logged = [];
let running;

function quit() {
  running?.testing.cleanup();
  running = undefined;
}

beforeAll(() => {
  for (const call of CONSOLE_CALLS) {
    jest
      .spyOn(console, call)
      .mockImplementation((...words) => logged.push(format(...words)));
  }
});

// A phone's console goes to the system log, where no record may end up. So any
// output at all fails the test that caused it.
afterEach(() => {
  quit();
  expect(logged.splice(0)).toEqual([]);
});

fakeTimeInEachTest();

/** Loaded under fake timers, it would swap their settings for the defaults. */
function loadTestingLibrary() {
  const now = Date.now();
  jest.useRealTimers();
  const testing = require('@testing-library/react-native/pure');
  fakeTime(now);
  return testing;
}

/** Runs index.js afresh, on a new phone or the one given, and shows what it registers. */
export async function launch(phone) {
  quit();
  phone ??= await createPhone();
  phone.resetJavaScript();
  const system = installSystem(phone);
  const native = require('react-native');
  const testing = loadTestingLibrary();

  const registered = {};
  jest
    .spyOn(native.AppRegistry, 'registerComponent')
    .mockImplementation((key, provide) => (registered[key] = provide()));
  require('../../../index');
  testing.render(require('react').createElement(registered[name]));

  running = new RunningApp({phone, system, native, testing});
  await running.act();
  return running;
}

/** A new install, just after Setup and one record at 09:00. */
export async function launchAndRecord() {
  const app = await launch();
  await app.setUp();
  await app.tap('Record cigarette');
  return app;
}
