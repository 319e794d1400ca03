import type {SqlDriver} from './SqlDriver';

/** Makes this connection overwrite what it deletes, and keep no old journal. */
export async function eraseOnDelete(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA secure_delete = ON');
  const {rows} = await driver.execute<{journal_mode: string}>(
    'PRAGMA journal_mode',
  );
  if (rows[0]?.journal_mode === 'persist') {
    await driver.execute('PRAGMA journal_mode = TRUNCATE');
  }
}

/**
 * Clears the copies of wiped rows from free pages and the write-ahead log. The
 * wipe has committed by now, so a failure here must not report it as undone;
 * this runs again when the empty database is next opened.
 */
export async function eraseRemains(driver: SqlDriver): Promise<void> {
  for (const statement of ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']) {
    await driver.execute(statement).catch(() => undefined);
  }
}
