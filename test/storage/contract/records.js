import {at} from '../../support/times';
import {ALL_TIME, RECORD, recordAt} from '../support/samples';

const addAll = (repository, ...times) =>
  Promise.all(times.map(time => repository.addRecord(recordAt(time))));

export function recordsContract(open) {
  test('a record comes back whole, with an id of its own', async () => {
    const repository = await open();
    const night = {
      smokedAt: '2027-01-08T01:00:30+05:45',
      logicalDate: '2027-01-07',
      isBaseline: true,
      createdAt: '2027-01-08T01:10:00+05:45',
      updatedAt: '2027-01-08T01:20:00+05:45',
    };
    const first = await repository.addRecord(RECORD);
    const second = await repository.addRecord(night);

    expect(second).toEqual({...night, id: first.id + 1});
    expect(await repository.recordsForLogicalDate('2027-01-07')).toEqual([
      first,
      second,
    ]);
    expect(await repository.recordsForLogicalDate('2027-01-08')).toEqual([]);
  });

  test('a day is ordered by instant across offsets, then as added', async () => {
    const repository = await open();
    const [winter, summer, sameInstant, flownWest] = await addAll(
      repository,
      '2027-10-31T02:10:00+01:00',
      '2027-10-31T02:40:00+02:00',
      '2027-10-31T01:10:00+00:00',
      '2027-10-31T00:30:00-04:00',
    );
    expect(await repository.recordsForLogicalDate('2027-10-31')).toEqual([
      summer,
      winter,
      sameInstant,
      flownWest,
    ]);
  });

  test('a range holds both its ends, and keeps each day together', async () => {
    const repository = await open();
    const [, last, first] = await addAll(
      repository,
      '2027-01-02T09:00:00+00:00',
      '2027-01-01T05:00:00+13:00',
      '2026-12-31T22:00:00-10:00',
      '2026-12-30T09:00:00+00:00',
    );
    const [from, to] = ['2026-12-31', '2027-01-01'];
    expect(await repository.recordsInRange({from, to})).toEqual([first, last]);
    expect(await repository.recordsInRange({from: to, to: from})).toEqual([]);
  });

  test('an update moves one record, which keeps its logical date', async () => {
    const repository = await open();
    const [moved, other] = await addAll(
      repository,
      '2027-01-07T08:00:00+00:00',
      '2027-01-07T09:00:00+00:00',
    );
    const change = {
      smokedAt: '2027-01-08T00:30:00+00:00',
      updatedAt: '2027-01-08T01:00:00+00:00',
    };
    await repository.updateRecord(moved.id, change);
    expect(await repository.recordsForLogicalDate('2027-01-07')).toEqual([
      other,
      {...moved, ...change},
    ]);
  });

  test('a delete takes one record, and its id then changes nothing', async () => {
    const repository = await open();
    const gone = await repository.addRecord(RECORD);
    const kept = await repository.addRecord(RECORD);
    await repository.deleteRecord(gone.id);
    await repository.deleteRecord(gone.id);
    await repository.updateRecord(
      gone.id,
      recordAt('2027-01-07T10:00:00+00:00'),
    );
    expect(await repository.recordsInRange(ALL_TIME)).toEqual([kept]);
  });

  test('there are no landmarks without records', async () => {
    const repository = await open();
    expect(await repository.landmarksAt(at('09:00'))).toEqual({
      latest: null,
      upcoming: null,
      addedLast: null,
    });
  });

  test('landmarks go by instant, on any day', async () => {
    const repository = await open();
    const [eight, alsoEight, seven, addedLast] = await addAll(
      repository,
      '2027-01-07T08:00:00+00:00',
      '2027-01-07T03:00:00-05:00',
      '2027-01-07T16:00:00+09:00',
      '2026-12-01T12:00:00+00:00',
    );
    for (const [instant, latest, upcoming] of [
      [at('2026-11-01 12:00'), null, addedLast],
      [at('06:00'), addedLast, seven],
      [at('08:00'), seven, eight],
      [at('08:00') + 1, alsoEight, null],
    ]) {
      expect(await repository.landmarksAt(instant)).toEqual({
        latest,
        upcoming,
        addedLast,
      });
    }
  });
}
