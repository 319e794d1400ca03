import fc from 'fast-check';
import {readDay} from '../../../src/store/historyReads';
import {selectBaseline} from '../../../src/store/selectors';
import {reopen} from '../support/open';
import {storedBefore, tablesOf} from '../support/tables';
import {homeOf} from '../support/views';
import {forwardLives, livesWithClockSetBack} from './lives';
import {Pair} from './Pair';

// For a longer search: MODEL_RUNS=2000 MODEL_SEED=7 npx jest test/store/model
const numRuns = Number(process.env.MODEL_RUNS ?? 20);
const seed = Number(process.env.MODEL_SEED ?? 1);

jest.setTimeout(numRuns * 3000);

function forAll(lives, check) {
  const property = fc.asyncProperty(lives, async life => {
    const pair = await Pair.open(life);
    try {
      await check(pair, life.steps);
    } finally {
      pair.lull.database.close();
    }
  });
  return fc.assert(property, {numRuns, seed, includeErrorInReport: true});
}

async function expectEachRecordOnItsDay({lull, model}) {
  for (const date of Object.keys(model.targets)) {
    const {entries} = await lull.dispatch(readDay(date));
    const expected = model
      .recordsOn(date)
      .sort((a, b) => b.instant - a.instant || b.id - a.id);
    expect(entries.map(({id}) => id)).toEqual(expected.map(({id}) => id));
  }
}

async function takeStep(pair, step) {
  await pair.undergo(step.event);
  await pair.tap(step);

  const {lull, model, phone} = pair;
  const {clock, journal} = lull.store.getState();
  expect(clock.utcOffset).toBe(phone.offset());
  expect(journal).toEqual((await reopen(lull)).store.getState().journal);
  expect(homeOf(lull)).toMatchObject(model.home);
  expect(lull.select(selectBaseline)).toEqual(model.baselineProgress);
  expect(tablesOf(lull)).toMatchObject(model.tables);
  await expectEachRecordOnItsDay(pair);
}

test('the store equals the model and a fresh load, whatever the clock does', () =>
  forAll(livesWithClockSetBack, async (pair, steps) => {
    for (const step of steps) {
      await takeStep(pair, step);
    }
  }));

test('in one zone, a finished day never reopens or changes', () =>
  forAll(forwardLives, (pair, steps) =>
    expectFinishedDaysToStay(
      pair,
      steps.filter(({event}) => event.kind !== 'fly'),
      lull => homeOf(lull).date,
    ),
  ));

// A day with nothing on it leaves no trace, so a flight west can take it back.
test('across zones, no day reopens or changes while a later one holds a record', () =>
  forAll(forwardLives, (pair, steps) =>
    expectFinishedDaysToStay(
      pair,
      steps.map(step => ({
        ...step,
        taps: step.taps.filter(({kind}) => kind !== 'remove'),
      })),
      lull => tablesOf(lull).records.at(-1)?.logicalDate ?? '',
    ),
  ));

async function expectFinishedDaysToStay(pair, steps, firstOpenDate) {
  for (const step of steps.filter(({event}) => event.kind !== 'startOver')) {
    const open = firstOpenDate(pair.lull);
    const finished = storedBefore(pair.lull, open);
    await takeStep(pair, step);
    expect(homeOf(pair.lull).date >= open).toBe(true);
    expect(storedBefore(pair.lull, open)).toEqual(finished);
  }
}
