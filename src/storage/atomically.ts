import type {SqlDriver} from './SqlDriver';

/** Ends any open transaction. SQLite refuses when there is none, which is fine. */
export async function rollBack(driver: SqlDriver): Promise<void> {
  await driver.execute('ROLLBACK').catch(() => undefined);
}

export async function atomically<T>(
  driver: SqlDriver,
  work: () => Promise<T>,
): Promise<T> {
  try {
    await driver.execute('BEGIN');
    const result = await work();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBack(driver);
    throw error;
  }
}
