import {toInstant} from '../../pace/time';
import type {SmokeRecord} from '../../pace/types';
import type {Landmarks, RepositoryCalls} from '../Repository';
import type {SqlDriver} from '../SqlDriver';
import type {Row} from './Row';

type RecordCalls = Pick<
  RepositoryCalls,
  | 'addRecord'
  | 'updateRecord'
  | 'deleteRecord'
  | 'recordsForLogicalDate'
  | 'recordsInRange'
  | 'landmarksAt'
>;

// The `instant` column repeats smokedAt as a number, only to order by: text
// with different offsets does not sort in time order.
const COLUMNS = 'id, smokedAt, logicalDate, isBaseline, createdAt, updatedAt';

const selectLandmark = (name: keyof Landmarks, choice: string): string =>
  `SELECT '${name}' AS landmark, ${COLUMNS} FROM SmokeRecord
   WHERE id = (SELECT id FROM SmokeRecord ${choice} LIMIT 1)`;

const SELECT_LANDMARKS = [
  selectLandmark('latest', 'WHERE instant < ? ORDER BY instant DESC, id DESC'),
  selectLandmark('upcoming', 'WHERE instant >= ? ORDER BY instant, id'),
  selectLandmark('addedLast', 'ORDER BY id DESC'),
].join(' UNION ALL ');

function toRecord(row: Row<SmokeRecord>): SmokeRecord {
  return {...row, isBaseline: Boolean(row.isBaseline)};
}

export function recordCalls(driver: SqlDriver): RecordCalls {
  const recordsInRange: RecordCalls['recordsInRange'] = async ({from, to}) => {
    const {rows} = await driver.execute<Row<SmokeRecord>>(
      `SELECT ${COLUMNS} FROM SmokeRecord
       WHERE logicalDate BETWEEN ? AND ? ORDER BY logicalDate, instant, id`,
      [from, to],
    );
    return rows.map(toRecord);
  };

  return {
    recordsInRange,

    recordsForLogicalDate: date => recordsInRange({from: date, to: date}),

    async addRecord(record) {
      const {insertId} = await driver.execute(
        `INSERT INTO SmokeRecord
         (smokedAt, instant, logicalDate, isBaseline, createdAt, updatedAt)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          record.smokedAt,
          toInstant(record.smokedAt),
          record.logicalDate,
          Number(record.isBaseline),
          record.createdAt,
          record.updatedAt,
        ],
      );
      return {...record, id: insertId};
    },

    async updateRecord(id, {smokedAt, updatedAt}) {
      await driver.execute(
        `UPDATE SmokeRecord SET smokedAt = ?, instant = ?, updatedAt = ?
         WHERE id = ?`,
        [smokedAt, toInstant(smokedAt), updatedAt, id],
      );
    },

    async deleteRecord(id) {
      await driver.execute('DELETE FROM SmokeRecord WHERE id = ?', [id]);
    },

    async landmarksAt(instant) {
      const {rows} = await driver.execute<
        Row<SmokeRecord> & {landmark: keyof Landmarks}
      >(SELECT_LANDMARKS, [instant, instant]);
      const found: Landmarks = {latest: null, upcoming: null, addedLast: null};
      for (const {landmark, ...row} of rows) {
        found[landmark] = toRecord(row);
      }
      return found;
    },
  };
}
