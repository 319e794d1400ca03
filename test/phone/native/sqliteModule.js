import {androidSqlite} from './androidSqlite';
import {iosSqlite} from './iosSqlite';

const PLATFORMS = {android: androidSqlite, ios: iosSqlite};

const overTheBridge = value => JSON.parse(JSON.stringify(value));

/** Stands for NativeModules.SQLite. Like it, it answers on a later turn. */
export function createSqliteModule(os, connection) {
  const platform = PLATFORMS[os](connection);
  let isOpen = false;

  async function outcomeOf({qid, sql, params}) {
    try {
      return {
        qid,
        type: 'success',
        result: await platform.execute(sql, params),
      };
    } catch (error) {
      return {qid, type: 'error', result: platform.statementFailure(error)};
    }
  }

  return {
    open: jest.fn(async (_, onSuccess, onError) => {
      await new Promise(setImmediate);
      try {
        // A connection that is open already is reused just as it stands.
        if (!isOpen) {
          await platform.open();
        }
      } catch (error) {
        onError(platform.openFailure(error));
        return;
      }
      isOpen = true;
      onSuccess('Database opened');
    }),

    backgroundExecuteSqlBatch: jest.fn(async ({executes}, onSuccess) => {
      await new Promise(setImmediate);
      const outcomes = [];
      for (const statement of overTheBridge(executes)) {
        outcomes.push(await outcomeOf(statement));
      }
      onSuccess(overTheBridge(outcomes));
    }),
  };
}
