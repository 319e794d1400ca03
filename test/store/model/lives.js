import fc from 'fast-check';
import {plan} from '../../support/times';
import {ZONES} from './ModelPhone';

const HOUR_SECONDS = 3600;

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({weight, arbitrary})));
const rarely = (arbitrary, otherwise) =>
  weighted([5, fc.constant(otherwise)], [1, arbitrary]);
const kind = (name, fields) => fc.record({kind: fc.constant(name), ...fields});
const upTo = max => fc.noBias(fc.nat(max));

const anyPlan = fc
  .tuple(
    fc.integer({min: 1, max: 80}),
    fc.constantFrom(
      ['07:00-23:00', '04:00'],
      ['20:00-08:00', '12:00'],
      ['18:00-02:00', '02:30'],
      ['07:00-07:00', '00:00'],
      ['06:00-22:00', '23:30'],
    ),
  )
  .map(([target, hours]) => plan(target, ...hours));

const zone = fc.constantFrom(...Object.keys(ZONES));
const halfHour = upTo(47).map(halves => halves * 30);
const picked = fc.record({minute: halfHour, again: fc.boolean()});
const setup = {plan: anyPlan, withBaseline: rarely(fc.constant(true), false)};

const tap = weighted(
  [6, kind('add', {choice: fc.record({again: fc.boolean()})})],
  [4, kind('add', {choice: picked})],
  [3, kind('move', {row: fc.nat(9), choice: picked})],
  [3, kind('remove', {row: fc.nat(9)})],
  [3, kind('savePlan', setup)],
  [1, kind('startBaseline')],
  [1, kind('stopBaseline')],
);

const FORWARD_EVENTS = [
  [6, kind('wait', {seconds: upTo(90)})],
  [12, kind('wait', {seconds: upTo(8 * HOUR_SECONDS)})],
  [3, kind('wait', {seconds: upTo(60 * HOUR_SECONDS)})],
  [4, kind('nearDayChange', {seconds: fc.constantFrom(-30, -1, 0, 30)})],
  [5, kind('fly', {zone})],
  [3, kind('restart')],
  [1, kind('startOver', setup)],
];

const SET_BACK = [
  5,
  kind('wait', {seconds: upTo(40 * HOUR_SECONDS).map(back => -back)}),
];

/** Each step is an event, then taps that overlap, of which one may fail to save. */
function lives(events) {
  const step = fc.record({
    event: weighted(...events),
    taps: fc.array(tap, {maxLength: 3}),
    failedStatement: rarely(upTo(30), null),
  });
  return fc.record({
    // Just before New Year, and before each of Berlin's clock changes.
    start: fc.constantFrom(
      '2026-12-30T09:00Z',
      '2027-03-27T09:00Z',
      '2027-10-30T09:00Z',
    ),
    setup: fc.record(setup),
    steps: fc.array(step, {maxLength: 40, size: 'max'}),
  });
}

export const forwardLives = lives(FORWARD_EVENTS);
export const livesWithClockSetBack = lives([...FORWARD_EVENTS, SET_BACK]);
