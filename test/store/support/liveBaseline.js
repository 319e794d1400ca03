import {shiftDate} from '../../../src/pace/calendar';
import {startBaseline, stopBaseline} from '../../../src/store/baselineThunks';

/** Runs a Baseline with these counts between its start and stop. Resolves to its id. */
export async function liveBaseline(lull, startDate, counts) {
  await lull.at(`${startDate} 12:00`, startBaseline());
  await lull.recordDays(shiftDate(startDate, 1), counts);
  const stopDate = shiftDate(startDate, counts.length + 1);
  return lull.at(`${stopDate} 06:00`, stopBaseline());
}
