import {addRecord, moveRecord} from '../../src/store/recordThunks';
import {minute} from '../support/times';
import {openAfterSetup} from './support/open';
import {homeOf, latestId, todayOf} from './support/views';

let lull;
beforeEach(async () => {
  lull = await openAfterSetup();
});

test('it warns, still saves, and guides from the latest record up to now', async () => {
  await lull.record('23:30');
  const outcome = await lull.at('10:00', addRecord());

  expect(outcome).toMatchObject({kind: 'saved', endedClockWarning: false});
  expect(homeOf(lull)).toMatchObject({
    warning: true,
    count: 2,
    next: '10:56',
    sinceLast: 0,
  });
  expect(todayOf(lull)).toEqual(['23:30 810 longer', '10:00']);
});

test('the warning comes and goes with the clock alone', async () => {
  await lull.record('09:00', '12:00:40');

  await lull.at('11:59:59');
  expect(homeOf(lull)).toMatchObject({warning: true, sinceLast: 179});
  await lull.at('12:00:00');
  expect(homeOf(lull)).toMatchObject({warning: false, sinceLast: 0});
});

test('correcting the record ends the warning', async () => {
  await lull.record('23:30');
  await lull.at('10:00', moveRecord(latestId(lull), {minute: minute('09:00')}));

  expect(homeOf(lull)).toMatchObject({warning: false, next: '09:56'});
});

test('a record made a year ahead warns only until the next one', async () => {
  await lull.record('2028-01-07 09:00');
  await lull.at('09:00');
  expect(homeOf(lull)).toMatchObject({
    date: '2027-01-07',
    count: 0,
    warning: true,
    sinceLast: null,
  });

  const outcome = await lull.dispatch(addRecord());
  expect(outcome).toMatchObject({kind: 'saved', endedClockWarning: true});
  expect(homeOf(lull)).toMatchObject({count: 1, warning: false, next: '09:56'});
});
