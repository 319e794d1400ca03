import {writeSampleData} from '../../../dev/sampleData';
import {startBaseline} from '../../../src/store/baselineThunks';
import {at} from '../../support/times';

export const sampleData = now => past =>
  writeSampleData(past.repository, at(now));

/** A plan saved on `date`, then one day for each count. */
export const days =
  (date, counts, ...plan) =>
  async past => {
    await past.at(`${date} 06:00`);
    await past.setUp(...plan);
    await past.recordDays(date, counts);
  };

/** A Baseline that was started on `date` and is still running. */
export const baseline = (date, counts) => async past => {
  await days(date, [])(past);
  await past.dispatch(startBaseline());
  await past.recordDays(date, counts);
};

/** A step from 12 down to 10, then a week that ends on 6 January. */
export const hardWeek = async past => {
  await days('2026-12-30', [12], 12)(past);
  await days('2026-12-31', [12, 13, 10, 11, 14, 0, 12], 10)(past);
};

/** Damage that only Monthly meets: an old Baseline whose start is no date. */
export const unreadableMonth = async past => {
  await days('2027-01-07', [1])(past);
  past.database.run(
    `INSERT INTO BaselineSession VALUES (1, '?', '2026-01-01', 9, 9, 9)`,
  );
};
