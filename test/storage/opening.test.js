import {MIGRATIONS} from '../../src/storage/migrations';
import {readFrozenDatabase} from './frozen/files';
import {createDiskFolder} from './support/diskFolder';
import {contentsOf, NOTHING} from './support/samples';

const LATEST = MIGRATIONS.length;

// Places in the header of a SQLite file.
const USER_VERSION_OFFSET = 60;
const HEADER_BYTES = 100;

const soundFile = () => readFrozenDatabase(LATEST);

function fileClaiming(version) {
  const file = soundFile();
  file.writeInt32BE(version, USER_VERSION_OFFSET);
  return file;
}

async function expectRefusal(disk, reason) {
  const before = disk.read();
  const error = await disk.repository.open().catch(failure => failure);
  expect(error).toMatchObject({name: 'OpenError', reason});
  expect(disk.read()).toEqual(before);
  return error;
}

async function expectOpening(disk) {
  await disk.repository.open();
  expect(disk.read()['lull.db'].readInt32BE(USER_VERSION_OFFSET)).toBe(LATEST);
}

test('a new file is migrated to the latest version, with empty tables', async () => {
  const disk = createDiskFolder();
  await expectOpening(disk);
  expect(await contentsOf(disk.repository)).toEqual(NOTHING);
});

describe.each([
  ['is not a database', 'unreadable', () => Buffer.alloc(4096, 'no header')],
  ['is cut short', 'unreadable', () => soundFile().subarray(0, 1500)],
  [
    'has a damaged schema',
    'unreadable',
    () => soundFile().fill(255, HEADER_BYTES, 600),
  ],
  ['has a negative version', 'unreadable', () => fileClaiming(-1)],
  ['is newer than the app', 'newer', () => fileClaiming(LATEST + 1)],
])('a file that %s', (_, reason, makeFile) => {
  let disk;
  beforeEach(() => {
    disk = createDiskFolder({files: {'lull.db': makeFile()}});
  });

  test(`is refused as ${reason}, and no later call touches it`, async () => {
    await expectRefusal(disk, reason);
    await expect(disk.repository.wipeAll()).rejects.toMatchObject({
      name: 'SaveError',
    });
    expect(disk.read()).toEqual({'lull.db': makeFile()});
  });

  test('opens on a retry, but only once it is sound', async () => {
    await expectRefusal(disk, reason);
    await expectRefusal(disk, reason);
    disk.write({'lull.db': soundFile()});
    await expectOpening(disk);
    expect(await disk.repository.recordedRange()).not.toBeNull();
  });
});

describe.each([...MIGRATIONS.keys()])('migrating from version %i', version => {
  const files = {
    'lull.db': version === 0 ? Buffer.alloc(0) : readFrozenDatabase(version),
  };
  const steps = [
    'BEGIN',
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${LATEST}`,
    'COMMIT',
  ].map(sql => [sql.split(' (')[0], sql]);

  test.each(steps)(
    'a failed %s leaves the file as it was, and a retry works',
    async (_, failing) => {
      let isFailing = true;
      const disk = createDiskFolder({
        files,
        before(sql) {
          if (isFailing && sql === failing) {
            throw new Error('disk I/O error');
          }
        },
      });
      await expectRefusal(disk, 'unwritable');
      isFailing = false;
      await expectOpening(disk);
    },
  );
});

test.each([1, 2, 3, 4, 5, 6])(
  'a disk that is full after %i pages leaves a new file empty, and a retry works',
  async pages => {
    let isFull = true;
    const disk = createDiskFolder({
      files: {'lull.db': Buffer.alloc(0)},
      before: () =>
        isFull && disk.driver.execute(`PRAGMA max_page_count = ${pages}`),
    });
    const {cause} = await expectRefusal(disk, 'unwritable');
    expect(cause.message).toBe('database or disk is full');
    isFull = false;
    await expectOpening(disk);
  },
);
