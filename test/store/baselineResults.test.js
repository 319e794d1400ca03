import {readBaseline} from '../../src/store/baselineReads';
import {startBaseline, stopBaseline} from '../../src/store/baselineThunks';
import {selectSettings} from '../../src/store/selectors';
import {minute} from '../support/times';
import {liveBaseline} from './support/liveBaseline';
import {openAfterSetup} from './support/open';

let lull;
beforeEach(async () => {
  lull = await openAfterSetup('2027-01-04 06:00');
});

const reportOf = async id => (await lull.dispatch(readBaseline(id))).shown;

/** The result of a Baseline from 4 to 9 January, with records such as '05 08:00'. */
async function resultWith(...days) {
  await lull.dispatch(startBaseline());
  await lull.record(...days.flat().map(time => `2027-01-${time}`));
  return reportOf(await lull.at('2027-01-09 12:00', stopBaseline()));
}

test.each([
  [[18, 20, 19], 19, 3, 19],
  [[20, 0, 20, 20], 20, 3, 20],
  [[2, 3, 2, 3], 2.5, 4, 3],
  [[4, 0, 6], 5, 2, null],
  [[0, 0, 0], null, 0, null],
])(
  'days of %j average %p over %i full days, and suggest %p',
  async (counts, avgPerDay, fullDays, suggestion) => {
    const report = await reportOf(
      await liveBaseline(lull, '2027-01-04', counts),
    );

    expect(report).toMatchObject({session: {avgPerDay}, fullDays, suggestion});
    expect(lull.select(selectSettings).dailyTarget).toBe(16);
  },
);

test('Monday noon to Thursday noon is two full days, too few for a suggestion', async () => {
  await lull.at('2027-01-04 12:00', startBaseline());
  await lull.record('2027-01-04 13:00');
  await lull.recordDays('2027-01-05', [4, 6, 1]);
  const report = await reportOf(await lull.at('12:00', stopBaseline()));

  expect(report).toMatchObject({
    session: {avgPerDay: 5},
    fullDays: 2,
    suggestion: null,
  });
});

test('while it runs it lists the days so far, and suggests nothing', async () => {
  await lull.dispatch(startBaseline());
  await lull.recordDays('2027-01-04', [1, 2, 0, 3, 4, 5]);
  const report = await reportOf();

  expect(report).toMatchObject({
    isRunning: true,
    fullDays: 3,
    suggestion: null,
  });
  expect(report.days.map(({count, kind}) => `${count} ${kind}`)).toEqual([
    '1 partial',
    '2 full',
    '0 empty',
    '3 full',
    '4 full',
    '5 partial',
  ]);
});

test('intervals come from inside full days: across midnight, but never overnight', async () => {
  const {session} = await resultWith(
    ['04 20:00', '04 20:05'],
    ['05 08:00:50', '05 08:30:10', '05 09:10'],
    ['06 23:30', '07 00:30'],
    ['08 10:00', '08 13:10'],
    ['09 08:00', '09 08:05'],
  );
  expect(session).toMatchObject({meanIntervalMin: 80, medianIntervalMin: 50});
});

test('one cigarette a day gives an average, but no intervals or usable hours', async () => {
  expect(await resultWith('05 08:00', '06 08:00', '07 08:00')).toMatchObject({
    session: {avgPerDay: 1, meanIntervalMin: null, medianIntervalMin: null},
    suggestion: 1,
    usual: {usable: false},
  });
});

test('the usual first and last cigarette are medians, right across midnight', async () => {
  const {usual} = await resultWith(
    ['04 15:00'],
    ['05 07:00', '05 23:30'],
    ['06 10:00', '07 00:10'],
    ['07 07:20', '07 12:00', '08 01:30'],
  );
  expect(usual).toEqual({
    hours: {startMinute: minute('07:20'), endMinute: minute('00:10')},
    usable: true,
  });
});

test('usual hours stop being usable when the day change moves between them', async () => {
  await liveBaseline(lull, '2027-01-04', [2, 2, 2]);
  expect((await reportOf()).usual.usable).toBe(true);

  await lull.setUp(10, '20:00-08:00', '12:00');
  expect((await reportOf()).usual.usable).toBe(false);
});

test('the latest result shows, a running Baseline comes first, and the rest are listed', async () => {
  const first = await liveBaseline(lull, '2027-01-04', [3]);
  await liveBaseline(lull, '2027-01-10', [2]);
  await liveBaseline(lull, '2027-01-15', []);
  const startDates = async id => {
    const {shown, others} = await lull.dispatch(readBaseline(id));
    return [shown, ...others].map(({span}) => span.from);
  };

  expect(await startDates()).toEqual(['2027-01-10', '2027-01-04']);
  await lull.at('2027-01-20 12:00', startBaseline());
  expect(await startDates()).toEqual([
    '2027-01-20',
    '2027-01-10',
    '2027-01-04',
  ]);
  expect(await startDates(first)).toEqual([
    '2027-01-04',
    '2027-01-20',
    '2027-01-10',
  ]);
});
