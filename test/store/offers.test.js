import {startBaseline, stopBaseline} from '../../src/store/baselineThunks';
import {offerPutOff} from '../../src/store/flagsSlice';
import {removeRecord} from '../../src/store/recordThunks';
import {
  selectDate,
  selectOffer,
  selectSettings,
  selectSetupValues,
} from '../../src/store/selectors';
import {prefillSetup, savePlan} from '../../src/store/settingsThunks';
import {plan} from '../support/times';
import {liveBaseline} from './support/liveBaseline';
import {openAfterSetup, reopen} from './support/open';
import {latestId} from './support/views';

const STEADY = [1, 1, 1, 1, 1, 1, 1];
const HARD = [4, 4, 4, 4, 4, 0, 0];

/** Lives 1 to 7 January at a target, and stops as 8 January begins. */
async function afterWeek(target, counts, lull) {
  lull ??= await openAfterSetup('2027-01-01 06:00');
  await lull.at('2027-01-01 06:00', savePlan(plan(target)));
  await lull.recordDays('2027-01-01', counts);
  await lull.at('2027-01-08 04:00');
  return lull;
}

async function offerAt(lull, time) {
  await lull.at(time);
  return lull.select(selectOffer)?.kind ?? null;
}

async function expectOfferFrom(lull, date, kind = 'stepDown') {
  expect(await offerAt(lull, `${date} 03:59`)).toBeNull();
  expect(await offerAt(lull, `${date} 04:00`)).toBe(kind);
}

test.each([
  ['every day at the target', 2, [2, 2, 2, 2, 2, 2, 2], 'stepDown'],
  ['one day over, made up for', 2, [3, 1, 2, 2, 2, 0, 0], 'stepDown'],
  ['one day over, not made up for', 2, [3, 2, 2, 2, 2, 0, 0], undefined],
  ['one very heavy day', 9, [4, 4, 1, 0, 0, 9, 44], undefined],
  ['only four recorded days', 2, [1, 1, 0, 0, 0, 1, 1], undefined],
  ['two days over', 2, [3, 3, 1, 1, 1, 1, 1], undefined],
  ['four days over', 2, [3, 3, 3, 3, 2, 2, 2], undefined],
  ['five days over', 2, [3, 3, 3, 3, 3, 1, 1], 'easeOff'],
  ['the lowest target', 1, STEADY, undefined],
])('a week with %s (target %i, %j)', async (_, target, counts, kind) => {
  const lull = await afterWeek(target, counts);
  expect(lull.select(selectOffer)?.kind).toBe(kind);
});

test.each([
  ['stepDown', STEADY],
  ['easeOff', HARD],
])('%s is not offered a day early', async (kind, counts) => {
  const lull = await openAfterSetup('2027-01-01 06:00', 3);
  await lull.recordDays('2027-01-01', counts);
  await expectOfferFrom(lull, '2027-01-08', kind);
});

describe('a step down', () => {
  test.each([
    [25, 22],
    [15, 13],
    [4, 3],
  ])('goes from %i to %i, and not by itself', async (target, lower) => {
    const lull = await afterWeek(target, STEADY);
    expect(lull.select(selectOffer).target).toBe(lower);
    expect(lull.select(selectSettings).dailyTarget).toBe(target);
  });

  test('shows the seven finished days, whatever is recorded today', async () => {
    const counts = [1, 2, 0, 3, 1, 0, 2];
    const lull = await afterWeek(3, counts);
    await lull.recordDays('2027-01-08', [9]);

    const {week} = (await reopen(lull)).select(selectOffer);
    expect(week.map(day => day.count)).toEqual(counts);
  });

  test('once accepted, is next offered after a full week at the new target', async () => {
    const lull = await afterWeek(4, STEADY);
    lull.dispatch(prefillSetup({dailyTarget: lull.select(selectOffer).target}));
    await lull.dispatch(savePlan(lull.select(selectSetupValues)));
    expect(lull.select(selectOffer)).toBeNull();

    await lull.recordDays('2027-01-08', STEADY);
    await expectOfferFrom(lull, '2027-01-15');
    expect(lull.select(selectOffer).target).toBe(2);
  });

  test('put off, stays away for seven days, through a restart', async () => {
    const lull = await afterWeek(4, STEADY);
    lull.dispatch(offerPutOff(lull.select(selectDate)));
    expect(lull.select(selectOffer)).toBeNull();

    await lull.recordDays('2027-01-08', STEADY);
    await expectOfferFrom(await reopen(lull), '2027-01-15');
  });

  test('hides in Baseline Mode, and returns if that was a slip', async () => {
    const lull = await afterWeek(4, STEADY);
    await lull.dispatch(startBaseline());
    expect(lull.select(selectOffer)).toBeNull();

    await lull.dispatch(stopBaseline());
    expect(await offerAt(lull, '2027-01-08 04:00')).toBe('stepDown');
    expect(await offerAt(lull, '2027-01-09 04:00')).toBe('stepDown');
  });

  test('waits until no baseline day is in the week, even an empty one', async () => {
    const lull = await openAfterSetup('2027-01-01 06:00', 4);
    await liveBaseline(lull, '2027-01-01', [1, 0]);
    await lull.recordDays('2027-01-04', STEADY);
    await expectOfferFrom(lull, '2027-01-11');
  });

  test('follows an Undo that reaches into yesterday', async () => {
    const lull = await openAfterSetup('2027-01-01 06:00', 4);
    await lull.recordDays('2027-01-01', [1, 1, 1, 1]);
    await lull.record('2027-01-08 03:59:58');
    const undo = removeRecord(latestId(lull));
    expect(await offerAt(lull, '2027-01-08 04:00')).toBe('stepDown');

    await lull.dispatch(undo);
    expect(lull.select(selectOffer)).toBeNull();
  });
});

describe('after a hard week at 3', () => {
  test.each([
    [[], null],
    [[4], 4],
    [[2], null],
    [[9, 4], 4],
    [[9, 2], null],
    [[4, 3], 4],
  ])(
    'earlier targets of %j offer a way back to %p',
    async (earlier, target) => {
      const lull = await openAfterSetup('2026-11-01 06:00', 3);
      for (const [index, value] of earlier.entries()) {
        await lull.at(`2026-11-0${index + 1} 06:00`, savePlan(plan(value)));
      }
      await afterWeek(3, HARD, lull);

      expect(lull.select(selectOffer)).toMatchObject({
        kind: 'easeOff',
        target,
      });
    },
  );

  test("there is no way back to Setup's default, if it never guided a day", async () => {
    const lull = await openAfterSetup('2026-12-28 06:00', 16);
    await liveBaseline(lull, '2026-12-28', [3, 3, 3]);
    await afterWeek(3, HARD, lull);

    expect(lull.select(selectOffer)).toMatchObject({
      kind: 'easeOff',
      target: null,
    });
  });
});
