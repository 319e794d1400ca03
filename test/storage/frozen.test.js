import {sequence} from '../../src/pace/numbers';
import {MIGRATIONS} from '../../src/storage/migrations';
import {selectCount} from '../../src/store/selectors';
import {createMemoryFlags} from '../support/memoryFlags';
import {openStore} from '../support/openStore';
import {openDatabase} from '../support/sqlite';
import {DATABASES, FLAGS} from './frozen/expected';
import {FLAGS_KEY, readFrozenDatabase, readFrozenFlags} from './frozen/files';
import {contentsOf} from './support/samples';

// The versions come from the app, so one with no frozen file fails here.
// frozen/freeze.js makes the file.

const schemaOf = ({database}) =>
  database
    .exec('SELECT sql FROM sqlite_master WHERE sql NOT NULL ORDER BY name')[0]
    .values.map(([sql]) => sql.replace(/\s+/g, ' '));

describe.each(sequence(1, MIGRATIONS.length))(
  'the database frozen at version %i',
  version => {
    let lull;
    beforeEach(async () => {
      const database = await openDatabase(readFrozenDatabase(version));
      lull = await openStore({now: '2027-11-02 03:00', database});
    });

    test('opens whole', async () => {
      expect(await contentsOf(lull.repository)).toEqual(DATABASES[version]);
    });

    test('carries on with the day that it was left in', async () => {
      await lull.record('2027-11-02 03:30');
      expect(lull.select(selectCount)).toBe(2);
    });

    test('ends up with the schema of a new install', async () => {
      expect(schemaOf(lull)).toEqual(schemaOf(await openStore()));
    });
  },
);

test('the flags frozen at each version are read whole', async () => {
  const {_persist} = (await openStore()).select(state => state.flags);
  expect(_persist.version).toBeGreaterThan(0);

  for (const version of sequence(1, _persist.version)) {
    const flagStorage = createMemoryFlags();
    await flagStorage.setItem(FLAGS_KEY, readFrozenFlags(version));
    const lull = await openStore({flagStorage});
    expect(lull.select(state => state.flags)).toEqual({
      ...FLAGS[version],
      _persist,
    });
  }
});
