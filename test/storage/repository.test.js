import {sqlJsDriver} from '../../dev/sqlJsDriver';
import {createSqliteRepository} from '../../src/storage/sqliteRepository';
import {createMemoryRepository} from '../support/memoryRepository';
import {openDatabase} from '../support/sqlite';
import {repositoryContract} from './contract/repositoryContract';
import {intercepted} from './support/intercepted';

describe('the SQLite repository', () => {
  repositoryContract(async step => {
    const driver = intercepted(sqlJsDriver(await openDatabase()), step);
    return createSqliteRepository(async () => driver);
  });
});

describe('the in-memory repository', () => {
  repositoryContract(step => createMemoryRepository({beforeCommit: step}));
});
