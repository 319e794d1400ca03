import {createMemoryFlags} from '../../support/memoryFlags';
import {openDatabase} from '../../support/sqlite';
import {connectionTo} from '../native/connection';
import {createSqliteModule} from '../native/sqliteModule';

/** A phone of the platform that Jest resolves for: its storage and native SQLite. */
export async function createPhone({
  file,
  flags = createMemoryFlags(),
  beforeStatement,
} = {}) {
  const database = await openDatabase(file);
  const onStatement = jest.fn(beforeStatement);
  const sqlite = createSqliteModule(
    require('react-native').Platform.OS,
    connectionTo(database, onStatement),
  );

  return {
    database,
    flags,
    onStatement,
    sqlite,

    /** Forgets every module. The native side lives on, as in a reload. */
    resetJavaScript() {
      jest.resetModules();
      require('react-native').NativeModules.SQLite = sqlite;
    },

    /** The same phone after the app's process has ended. */
    restarted: () => createPhone({file: database.export(), flags}),
  };
}
