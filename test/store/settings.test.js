import {ageConfirmed, draftChanged} from '../../src/store/flagsSlice';
import {readDay} from '../../src/store/historyReads';
import {addRecord} from '../../src/store/recordThunks';
import {
  selectSettings,
  selectSetupValues,
  selectStage,
} from '../../src/store/selectors';
import {prefillSetup, savePlan} from '../../src/store/settingsThunks';
import {openStore} from '../support/openStore';
import {TODAY, at, minute, plan} from '../support/times';
import {openAfterSetup, reopen} from './support/open';
import {storedBefore, tablesOf} from './support/tables';
import {homeOf, linesOf, todayOf} from './support/views';

const NIGHT_SHIFT = plan(10, '20:00-08:00', '12:00');

async function openWithYesterday() {
  const lull = await openAfterSetup('2027-01-06 06:00');
  await lull.record('2027-01-06 08:00', '2027-01-06 09:00');
  return lull;
}

test('the first launch runs from the age gate to Home, and a restart keeps its place', async () => {
  const lull = await openStore();
  expect(lull.select(selectStage)).toBe('ageGate');

  lull.dispatch(ageConfirmed());
  lull.dispatch(draftChanged(plan(12)));
  const restarted = await reopen(lull);
  expect(restarted.select(selectStage)).toBe('setup');
  expect(restarted.select(selectSetupValues)).toEqual(plan(12));

  await restarted.setUp(16);
  expect(restarted.select(selectStage)).toBe('inUse');
  expect(restarted.select(selectSetupValues)).toMatchObject(plan(16));
  expect(homeOf(restarted)).toMatchObject({count: 0, next: '07:00'});
});

test('the age gate does not return when only the flags are lost', async () => {
  const lull = await reopen(await openAfterSetup(), {flagStorage: undefined});
  expect(lull.select(selectStage)).toBe('inUse');
});

test('a prefill keeps the other values, and changes nothing until saved', async () => {
  const lull = await openAfterSetup('06:00', 20, '08:00-22:00');
  lull.dispatch(prefillSetup({dailyTarget: 18}));

  expect(lull.select(selectSetupValues)).toEqual(plan(18, '08:00-22:00'));
  expect((await reopen(lull)).select(selectSettings).dailyTarget).toBe(20);
});

test('new settings apply to today at once, and leave past days alone', async () => {
  const lull = await openWithYesterday();
  await lull.record('08:00', '09:00');
  const past = storedBefore(lull, TODAY);
  await lull.setUp(8, '07:00-21:00');

  expect(homeOf(lull).next).toBe('11:00');
  expect(todayOf(lull)).toEqual(['09:00 60 shorter', '08:00']);
  expect(tablesOf(lull).targets.at(-1)).toMatchObject({
    logicalDate: TODAY,
    dailyTarget: 8,
    endMinute: minute('21:00'),
  });

  expect(storedBefore(lull, TODAY)).toEqual(past);
  const {entries, pace} = await lull.dispatch(readDay('2027-01-06'));
  expect(linesOf(entries)).toEqual(['09:00 60 equal', '08:00']);
  expect(pace.dailyTarget).toBe(16);
});

describe.each([
  ['a record at 08:00', ['08:00'], '08:00'],
  ['no record', [], '10:00'],
])('the night-shift plan saved at 10:00, with %s', (_, times, began) => {
  let lull;
  let past;
  beforeEach(async () => {
    lull = await openWithYesterday();
    await lull.record(...times);
    past = storedBefore(lull, TODAY);
    await lull.at('10:00', savePlan(NIGHT_SHIFT));
  });

  test('keeps the date and count until noon tomorrow', async () => {
    const same = {date: TODAY, count: times.length};
    for (const time of ['10:00', '12:01', '2027-01-08 11:59']) {
      await lull.at(time);
      expect(homeOf(lull)).toMatchObject(same);
      expect(homeOf(await reopen(lull))).toMatchObject(same);
    }
    await lull.at('2027-01-08 12:00');
    expect(homeOf(lull)).toMatchObject({date: '2027-01-08', count: 0});
    expect(storedBefore(lull, TODAY)).toEqual(past);
  });

  test(`allows picked times from ${began}`, async () => {
    const pick = value =>
      lull.dispatch(addRecord({minute: value, again: true}));
    expect(await pick(minute(began) - 1)).toEqual({
      kind: 'outOfRange',
      earliest: at(began),
    });
    expect((await pick(minute(began))).record.logicalDate).toBe(TODAY);
  });
});

test('an earlier day change ends the day, and putting it back does not reopen it', async () => {
  const lull = await openWithYesterday();
  await lull.record('02:30');

  await lull.at('03:00', savePlan(plan(16, '07:00-23:00', '02:00')));
  expect(homeOf(lull)).toMatchObject({date: TODAY, count: 0});
  await lull.setUp();
  expect(homeOf(lull)).toMatchObject({date: TODAY, count: 0});
  expect(tablesOf(lull).records.at(-1).logicalDate).toBe('2027-01-06');
});
