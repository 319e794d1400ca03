import type {Settings} from '../../pace/types';
import type {RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';
import type {Row} from './Row';

const COLUMNS = `dailyTarget, startMinute, endMinute, dayChangeMinute,
  ageConfirmed, baselineActive, activeBaselineId, createdAt`;

export function settingsCalls(
  driver: SqlDriver,
): Pick<RepositoryCalls, 'getSettings' | 'saveSettings'> {
  return {
    async getSettings() {
      const {rows} = await driver.execute<Row<Settings>>(
        `SELECT ${COLUMNS} FROM Settings`,
      );
      const [row] = rows;
      return row
        ? {
            ...row,
            ageConfirmed: Boolean(row.ageConfirmed),
            baselineActive: Boolean(row.baselineActive),
          }
        : null;
    },

    async saveSettings(settings) {
      await driver.execute(
        `INSERT OR REPLACE INTO Settings (id, ${COLUMNS})
         VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          settings.dailyTarget,
          settings.startMinute,
          settings.endMinute,
          settings.dayChangeMinute,
          Number(settings.ageConfirmed),
          Number(settings.baselineActive),
          settings.activeBaselineId,
          settings.createdAt,
        ],
      );
    },
  };
}
