import {repositoryContract} from '../storage/contract/repositoryContract';
import {DATABASES} from '../storage/frozen/expected';
import {readFrozenDatabase} from '../storage/frozen/files';
import {contentsOf, fill, NOTHING, RECORD} from '../storage/support/samples';
import {fakeTimeInEachTest} from './support/fakeTime';
import {loadStorage} from './support/loadStorage';
import {createPhone} from './support/phone';

const UNREADABLE = {name: 'OpenError', reason: 'unreadable'};

fakeTimeInEachTest();

async function openOn(phone) {
  const {repository} = loadStorage(phone);
  await repository.open();
  return repository;
}

describe("the repository on the phone's driver", () => {
  repositoryContract(
    async step =>
      loadStorage(await createPhone({beforeStatement: step})).repository,
  );
});

test("the native double binds a SELECT's parameters as its platform does", async () => {
  const driver = await loadStorage(await createPhone()).openPhoneDatabase();
  const {rows} = await driver.execute(
    'SELECT typeof(?) AS number, typeof(?) AS absent',
    [1, null],
  );
  const expected = {
    android: {number: 'text', absent: 'text'},
    ios: {number: 'real', absent: 'null'},
  };
  expect(rows).toEqual([expected[require('react-native').Platform.OS]]);
});

test('the file is lull.db, in the folder that iCloud leaves out', async () => {
  const phone = await createPhone();
  await openOn(phone);
  const [options] = phone.sqlite.open.mock.lastCall;
  expect(options).toMatchObject({name: 'lull.db', dblocation: 'nosync'});
});

test.each(Object.keys(DATABASES))(
  'the database frozen at version %s opens whole',
  async version => {
    const phone = await createPhone({file: readFrozenDatabase(version)});
    expect(await contentsOf(await openOn(phone))).toEqual(DATABASES[version]);
  },
);

test('a corrupt file is refused', async () => {
  const phone = await createPhone({file: Buffer.alloc(4096, 'no header')});
  await expect(openOn(phone)).rejects.toMatchObject(UNREADABLE);
});

test.each([
  [
    'reports an error',
    (_, __, onError) => setImmediate(onError, 'Unable to open'),
  ],
  ['never answers', () => setImmediate(() => jest.advanceTimersByTime(10_000))],
])('an open that %s is refused, and a retry works', async (_, failedOpen) => {
  const phone = await createPhone();
  phone.sqlite.open.mockImplementationOnce(failedOpen);
  const {repository} = loadStorage(phone);
  await expect(repository.open()).rejects.toMatchObject(UNREADABLE);

  await repository.open();
  expect(await contentsOf(repository)).toEqual(NOTHING);
  expect(jest.getTimerCount()).toBe(0);
});

test('a transaction left open by a reload is undone, and later saves last', async () => {
  const phone = await createPhone();
  await fill(await openOn(phone), 1);
  const abandoned = await loadStorage(phone).openPhoneDatabase();
  await abandoned.execute('BEGIN');
  await abandoned.execute('DELETE FROM SmokeRecord');

  await (await openOn(phone)).addRecord(RECORD);

  const {records} = await contentsOf(await openOn(await phone.restarted()));
  expect(records).toHaveLength(2);
});

test('a disk that fills part-way saves nothing, until there is room', async () => {
  const phone = await createPhone();
  const repository = await openOn(phone);
  const saveMany = () => repository.transaction(tx => fill(tx, 100));

  // SQLite raises a limit that is too low to the file's present size.
  phone.database.run('PRAGMA max_page_count = 1');
  await expect(saveMany()).rejects.toMatchObject({
    name: 'SaveError',
    cause: {message: 'database or disk is full'},
  });
  expect(await contentsOf(repository)).toEqual(NOTHING);

  phone.database.run('PRAGMA max_page_count = 1000');
  await saveMany();
  expect((await contentsOf(repository)).records).toHaveLength(100);
});
