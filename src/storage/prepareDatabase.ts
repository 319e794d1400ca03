import {atomically, rollBack} from './atomically';
import {eraseOnDelete, eraseRemains} from './erasure';
import {OpenError} from './errors';
import {MIGRATIONS} from './migrations';
import type {SqlDriver} from './SqlDriver';
import {settingsCalls} from './tables/settings';

/** Readies a new connection. Nothing is written to a file that Lull can't use. */
export async function prepareDatabase(driver: SqlDriver): Promise<void> {
  // The native connection outlives a reload of the JavaScript.
  await rollBack(driver);

  const {rows} = await driver.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const version = rows[0]?.user_version;
  if (version === undefined || version < 0) {
    throw new OpenError('unreadable');
  }
  if (version > MIGRATIONS.length) {
    throw new OpenError('newer');
  }

  await eraseOnDelete(driver);
  if (version < MIGRATIONS.length) {
    await migrate(driver, version);
  } else if ((await settingsCalls(driver).getSettings()) === null) {
    // The app may have been closed between a wipe's commit and its clean-up.
    await eraseRemains(driver);
  }
}

async function migrate(driver: SqlDriver, from: number): Promise<void> {
  try {
    await atomically(driver, async () => {
      for (const statement of MIGRATIONS.slice(from).flat()) {
        await driver.execute(statement);
      }
      await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  } catch (error) {
    throw new OpenError('unwritable', error);
  }
}
