import {
  addRecord,
  checkPickedTime,
  moveRecord,
  removeRecord,
} from '../../src/store/recordThunks';
import {selectGuidance} from '../../src/store/selectors';
import {at, minute} from '../support/times';
import {openAfterSetup, reopen} from './support/open';
import {createSqlWatcher} from './support/sqlWatcher';
import {tablesOf} from './support/tables';
import {homeOf, latestId, todayOf} from './support/views';

const picked = time => ({minute: minute(time)});

let lull;
beforeEach(async () => {
  lull = await openAfterSetup();
});

describe('a record', () => {
  test('is stored with its offset and its DayTarget, and sets the Next Time', async () => {
    await lull.at('2027-01-08 09:00:20', addRecord());

    const {records, targets} = tablesOf(lull);
    expect(records).toMatchObject([
      {
        smokedAt: '2027-01-08T09:00:20+00:00',
        logicalDate: '2027-01-08',
        isBaseline: 0,
      },
    ]);
    expect(targets.at(-1)).toEqual({
      logicalDate: '2027-01-08',
      dailyTarget: 16,
      startMinute: 420,
      endMinute: 1380,
      baselineDay: 0,
    });
    expect(lull.select(selectGuidance)).toMatchObject({
      at: at('2027-01-08 09:56'),
      badge: {kind: 'wait', minutes: 4},
    });
  });

  test('is never blocked, over the target or outside the hours', async () => {
    await lull.setUp(3);
    await lull.record('08:00', '08:30', '10:00');
    expect(lull.select(selectGuidance)).toMatchObject({
      kind: 'reached',
      over: 0,
    });

    await lull.at('23:30', addRecord());
    expect(lull.select(selectGuidance)).toEqual({
      kind: 'reached',
      over: 1,
      resumesAt: at('2027-01-08 07:00'),
    });
  });
});

describe('"Record again?"', () => {
  test.each([
    ['09:01:29', 'tooClose', 1],
    ['09:01:30', 'saved', 2],
    ['08:59:31', 'tooClose', 1],
    ['08:59:30', 'saved', 2],
  ])('beside 09:00:30, a tap at %s is %s', async (time, kind, count) => {
    await lull.record('09:00:30');
    expect(await lull.at(time, addRecord())).toMatchObject({kind});
    expect(homeOf(lull).count).toBe(count);
  });

  test('saves once it is confirmed', async () => {
    await lull.record('09:00');
    await lull.dispatch(addRecord({again: true}));
    expect(todayOf(lull)).toEqual(['09:00 0 shorter', '09:00']);
  });

  test('is asked of a second tap while the first is being saved', async () => {
    const {during, wrapDriver} = createSqlWatcher();
    lull = await reopen(lull, {wrapDriver});
    let second;
    const first = await during(
      () => lull.at('09:00', addRecord()),
      () => {
        second ??= lull.at('09:00:01', addRecord());
      },
    );

    expect([first.kind, (await second).kind]).toEqual(['saved', 'tooClose']);
    expect(homeOf(lull).count).toBe(1);
  });

  test('is asked across the day change', async () => {
    await lull.record('2027-01-08 03:59:59');
    expect(await lull.at('2027-01-08 04:00:00', addRecord())).toEqual({
      kind: 'tooClose',
    });
  });

  test('is asked of a picked or edited time near any other record', async () => {
    await lull.record('08:00:30', '10:00');
    for (const thunk of [
      addRecord(picked('08:01')),
      moveRecord(latestId(lull), picked('08:00')),
    ]) {
      expect(await lull.dispatch(thunk)).toEqual({kind: 'tooClose'});
    }
    expect(todayOf(lull)).toEqual(['10:00 120 longer', '08:00']);
  });

  test('is not asked of an edit near its own old time', async () => {
    await lull.record('08:00:30');
    await lull.at('09:00', moveRecord(latestId(lull), picked('08:01')));
    expect(todayOf(lull)).toEqual(['08:01']);
  });
});

describe('a picked time', () => {
  test.each([
    ['2027-01-08 00:06', '23:58'],
    ['2027-01-08 03:59', '04:00'],
    ['10:00:00', '10:00'],
  ])('at %s, %s is part of 7 January', async (now, time) => {
    await lull.at(now);
    expect(lull.dispatch(checkPickedTime(minute(time)))).toEqual({
      kind: 'inRange',
      at: at(time),
    });

    const {record} = await lull.dispatch(addRecord(picked(time)));
    expect(record).toMatchObject({
      smokedAt: `2027-01-07T${time}:00+00:00`,
      logicalDate: '2027-01-07',
    });
    expect(at(record.createdAt)).toBe(at(now));
  });

  test.each(['10:01', '03:59', '23:00'])(
    'at 10:00, %s is refused with the range allowed',
    async time => {
      await lull.record('10:00:59');
      const before = tablesOf(lull);

      for (const thunk of [
        checkPickedTime(minute(time)),
        addRecord(picked(time)),
        moveRecord(latestId(lull), picked(time)),
      ]) {
        expect(await lull.dispatch(thunk)).toEqual({
          kind: 'outOfRange',
          earliest: at('04:00'),
        });
      }
      expect(tablesOf(lull)).toEqual(before);
    },
  );

  test('is refused if the day changed while the picker was open', async () => {
    await lull.at('2027-01-08 03:59');
    expect(
      await lull.at('2027-01-08 04:00', addRecord(picked('03:30'))),
    ).toEqual({
      kind: 'outOfRange',
      earliest: at('2027-01-08 04:00'),
    });
  });
});

describe('an edit', () => {
  test('re-sorts the day, and recomputes intervals, badges and the guide', async () => {
    await lull.record('08:00', '08:30', '10:00');
    expect(todayOf(lull)).toEqual([
      '10:00 90 longer',
      '08:30 30 shorter',
      '08:00',
    ]);

    await lull.at('10:05', moveRecord(latestId(lull), picked('07:01')));
    expect(todayOf(lull)).toEqual([
      '08:30 30 shorter',
      '08:00 59 equal',
      '07:01',
    ]);
    expect(homeOf(lull)).toMatchObject({next: '09:37', sinceLast: 95});
  });

  test('is refused once its day is over', async () => {
    await lull.record('22:00');
    const before = tablesOf(lull);

    expect(
      await lull.at(
        '2027-01-08 04:30',
        moveRecord(latestId(lull), picked('04:15')),
      ),
    ).toEqual({kind: 'dayOver'});
    expect(tablesOf(lull)).toEqual(before);
  });
});

describe('Undo', () => {
  test('removes the backdated record, not the latest', async () => {
    await lull.record('10:00');
    const {record} = await lull.at('10:05', addRecord(picked('08:00')));
    await lull.dispatch(removeRecord(record.id));

    expect(todayOf(lull)).toEqual(['10:00']);
    expect(homeOf(lull)).toMatchObject({count: 1, next: '10:52'});
  });

  test('still works just after the day change', async () => {
    await lull.record('22:00', '2027-01-08 03:59:58');
    await lull.at('2027-01-08 04:00:02', removeRecord(latestId(lull)));

    expect(tablesOf(lull).records).toHaveLength(1);
    expect(homeOf(lull)).toMatchObject({date: '2027-01-08', sinceLast: 360});
  });

  test('tapped twice removes one record', async () => {
    await lull.record('08:00', '09:00');
    const undo = removeRecord(latestId(lull));
    await Promise.all([lull.dispatch(undo), lull.dispatch(undo)]);

    expect(todayOf(lull)).toEqual(['08:00']);
  });
});
