import {createDiskFolder} from './support/diskFolder';
import {contentsOf, fill, NOTHING} from './support/samples';

// Every row of every table holds a date.
const TRACE = '2027-01-';

const filesWithTraces = disk =>
  Object.entries(disk.read())
    .filter(([, bytes]) => bytes.includes(TRACE))
    .map(([name]) => name);

// iOS uses WAL. On Android the mode depends on the release and the maker.
describe.each([
  ['delete', 'lull.db'],
  ['truncate', 'lull.db'],
  ['persist', 'lull.db'],
  ['wal', 'lull.db-wal'],
])('in journal mode %s', (journalMode, writtenFirst) => {
  async function openUsed(before) {
    const disk = createDiskFolder({journalMode, before});
    await disk.repository.open();
    await disk.repository.transaction(tx => fill(tx, 300));
    await disk.driver.execute('PRAGMA wal_checkpoint');
    await disk.repository.deleteRecord(150);
    expect(filesWithTraces(disk)).toEqual(
      expect.arrayContaining(['lull.db', writtenFirst]),
    );
    return disk;
  }

  const failing = pattern => sql => {
    if (pattern.test(sql)) {
      throw new Error('database or disk is full');
    }
  };

  test('no file holds a trace after wipeAll', async () => {
    const disk = await openUsed();
    await disk.repository.wipeAll();
    expect(filesWithTraces(disk)).toEqual([]);
  });

  test('nor after a wipe inside a larger transaction', async () => {
    const disk = await openUsed();
    await disk.repository.transaction(async tx => {
      await tx.wipeAll();
      await tx.getSettings();
    });
    expect(filesWithTraces(disk)).toEqual([]);
  });

  test('nor when the disk is too full for a VACUUM', async () => {
    const disk = await openUsed(failing(/VACUUM/));
    await disk.repository.wipeAll();
    expect(filesWithTraces(disk)).toEqual([]);
  });

  test('nor when the connection has lost its secure_delete', async () => {
    const disk = await openUsed();
    await disk.driver.execute('PRAGMA secure_delete = OFF');
    await disk.repository.wipeAll();
    expect(filesWithTraces(disk)).toEqual([]);
  });

  test('a wipe cut off after its commit is finished at the next launch', async () => {
    const cutOff = await openUsed(failing(/VACUUM|wal_checkpoint/));
    await cutOff.repository.wipeAll();

    const disk = createDiskFolder({journalMode, files: cutOff.read()});
    await disk.repository.open();
    expect(await contentsOf(disk.repository)).toEqual(NOTHING);
    expect(filesWithTraces(disk)).toEqual([]);
  });
});
