import {ALL_TIME, recordAt} from '../support/samples';

const RECORDS = [
  recordAt('2027-01-09T10:00:00+09:00'),
  recordAt('2027-01-11T02:00:00+00:00', {logicalDate: '2027-01-10'}),
  recordAt('2027-01-06T12:00:00+00:00'),
  recordAt('2027-01-07T10:59:59-05:00'),
  recordAt('2027-01-08T00:30:00+00:00', {logicalDate: '2027-01-07'}),
  recordAt('2027-01-07T09:00:00+00:00', {isBaseline: true}),
];
const RANGE = {from: '2027-01-07', to: '2027-01-09'};

export function countsContract(open) {
  async function openWithRecords() {
    const repository = await open();
    await Promise.all(RECORDS.map(record => repository.addRecord(record)));
    return repository;
  }

  test('there are none without records', async () => {
    const repository = await open();
    expect(await repository.recordedRange()).toBeNull();
    expect(await repository.countsByDay(ALL_TIME)).toEqual([]);
    expect(await repository.countsByHour(ALL_TIME)).toEqual([]);
  });

  test('the recorded range runs between logical dates', async () => {
    const repository = await openWithRecords();
    expect(await repository.recordedRange()).toEqual({
      from: '2027-01-06',
      to: '2027-01-10',
    });
  });

  test('days are counted by logical date, empty ones left out', async () => {
    const repository = await openWithRecords();
    expect(await repository.countsByDay(RANGE)).toEqual([
      {date: '2027-01-07', count: 3},
      {date: '2027-01-09', count: 1},
    ]);
  });

  test('hours are counted as they were lived, empty ones left out', async () => {
    const repository = await openWithRecords();
    expect(await repository.countsByHour(RANGE)).toEqual([
      {hour: 0, count: 1},
      {hour: 9, count: 1},
      {hour: 10, count: 2},
    ]);
  });
}
