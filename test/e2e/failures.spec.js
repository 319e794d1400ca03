import {baseline, days} from './support/histories';
import {expect, test} from './support/test';

const onSettings = lull => lull.tab('Settings');
const onRecord = async lull => {
  await lull.tab('Today');
  await lull.tap('08:00');
};
const picking = (button, time) => async lull => {
  await lull.tap(button);
  await lull.pickTime(time);
};

/** Each action that writes, with words that show before it and after it. */
const ACTIONS = {
  record: {
    act: lull => lull.tap('Record cigarette'),
    before: '1 of 16',
    after: '2 of 16',
  },
  'record at another time': {
    act: picking('another time', '09:00'),
    before: '1 of 16',
    after: '2 of 16',
  },
  undo: {
    reach: lull => lull.recordAt('12:00'),
    act: lull => lull.tap('Undo'),
    before: '2 of 16',
    after: '1 of 16',
  },
  edit: {
    reach: onRecord,
    act: picking('Change time', '09:00'),
    before: /^08:00$/,
    after: /^09:00$/,
  },
  delete: {
    reach: onRecord,
    act: lull => lull.tap('Delete record').then(() => lull.confirm()),
    before: /^08:00$/,
    after: 'No cigarettes recorded today.',
  },
  settings: {
    async reach(lull) {
      await onSettings(lull);
      await lull.tap('Daily Target');
      await lull.tap('One fewer');
    },
    act: lull => lull.tap('Save'),
    before: 'instead of 16',
    after: '1 of 15',
  },
  'Baseline start': {
    reach: lull => lull.tap('Baseline'),
    act: lull => lull.tap('Start Baseline'),
    before: 'Find your usual day',
    after: 'Days so far',
  },
  'Baseline stop': {
    history: baseline('2027-01-07', [1]),
    reach: lull => lull.tap('Baseline'),
    act: lull => lull.tap('Stop Baseline'),
    before: 'Days so far',
    after: 'Record more days',
  },
  wipe: {
    reach: onSettings,
    act: lull => lull.deleteAllData(),
    before: '07:00–23:00',
    after: 'Set your pace',
  },
};

for (const [name, {history, reach, act, before, after}] of Object.entries(
  ACTIONS,
)) {
  test(`a failed ${name} says so, keeps the state, and works on a retry`, async ({
    lull,
  }) => {
    await lull.open('12:00', history ?? days('2027-01-07', [1]));
    await reach?.(lull);
    await lull.failNextWrite();
    await act(lull);
    await expect(lull.toast).toContainText("Couldn't save, try again");
    await expect(lull.text(before)).toBeVisible();
    await act(lull);
    await expect(lull.text(after)).toBeVisible();
    await expect(lull.toast).not.toContainText("Couldn't save", {
      timeout: 1000,
    });
  });
}

test('a database that will not open gets a screen, and is left untouched', async ({
  lull,
}) => {
  const damaged = Buffer.alloc(4096, 'not a database');
  await lull.open('12:00');
  await lull.replaceDatabase(damaged);
  await lull.tap('Retry');
  await expect(lull.text('That did not work yet.')).toBeVisible();
  expect(damaged.equals(await lull.readDatabase())).toBe(true);
});
