import {createFault} from '../support/fault';
import {
  contentsOf,
  fill,
  NOTHING,
  RECORD,
  recordAt,
  SETTINGS,
  targetOn,
} from '../support/samples';

const FIGURES = {avgPerDay: 2, meanIntervalMin: 60, medianIntervalMin: 60};

const WRITES = [
  ['saveSettings', [{...SETTINGS, dailyTarget: 9}]],
  ['addRecord', [RECORD]],
  ['updateRecord', [1, recordAt('2027-01-07T10:00:00+00:00')]],
  ['deleteRecord', [1]],
  ['upsertDayTarget', [targetOn('2027-01-07', 9)]],
  ['startBaseline', ['2027-01-08']],
  ['stopBaseline', [1, '2027-01-12', FIGURES]],
  ['wipeAll', []],
  ['transaction', [fill]],
];

export function transactionsContract(open) {
  async function openFilled(fault) {
    const repository = await open(fault);
    await fill(repository);
    return {repository, before: await contentsOf(repository)};
  }

  test('one reads its own writes, commits them and gives its result', async () => {
    const repository = await open();
    const seen = await repository.transaction(async tx => {
      await fill(tx);
      return contentsOf(tx);
    });
    expect(seen).toMatchObject({settings: SETTINGS, records: [RECORD, RECORD]});
    expect(await contentsOf(repository)).toEqual(seen);
  });

  test('one that throws is undone, and its SaveError holds the cause', async () => {
    const {repository, before} = await openFilled();
    const cause = new Error('The work failed');
    const failed = repository.transaction(async tx => {
      await tx.wipeAll();
      await tx.addRecord(RECORD);
      throw cause;
    });
    await expect(failed).rejects.toMatchObject({name: 'SaveError', cause});
    expect(await contentsOf(repository)).toEqual(before);
  });

  test('they run one at a time, in the order asked', async () => {
    const {repository} = await openFilled();
    const lower = () =>
      repository.transaction(async tx => {
        const {dailyTarget} = await tx.getSettings();
        await new Promise(setImmediate);
        await tx.saveSettings({...SETTINGS, dailyTarget: dailyTarget - 1});
        return dailyTarget;
      });
    expect(await Promise.all([lower(), lower(), lower()])).toEqual([
      16, 15, 14,
    ]);
  });

  test('calls made during one that fails neither see it nor fall with it', async () => {
    const repository = await open();
    let waiting;
    const failed = repository.transaction(async tx => {
      await tx.saveSettings(SETTINGS);
      waiting = [repository.getSettings(), repository.addRecord(RECORD)];
      await new Promise(setImmediate);
      throw new Error('The work failed');
    });
    await expect(failed).rejects.toMatchObject({name: 'SaveError'});

    const [settings, added] = await Promise.all(waiting);
    expect(settings).toBeNull();
    expect(await contentsOf(repository)).toEqual({
      ...NOTHING,
      records: [added],
    });
  });

  test.each(WRITES)(
    '%s changes nothing, whichever step fails, and then works',
    async (call, args) => {
      const fault = createFault();
      const {repository, before} = await openFilled(fault);
      const failures = await fault.failEachStep(
        () => repository[call](...args),
        async error => {
          expect(error.name).toBe('SaveError');
          expect(await contentsOf(repository)).toEqual(before);
        },
      );
      const after = await contentsOf(repository);
      expect(failures).toBeGreaterThan(0);
      expect(after).not.toEqual(before);

      const {repository: untroubled} = await openFilled();
      await untroubled[call](...args);
      expect(after).toEqual(await contentsOf(untroubled));
    },
  );

  test('wipeAll empties every table, and leaves them as good as new', async () => {
    const {repository, before} = await openFilled();
    await repository.wipeAll();
    expect(await contentsOf(repository)).toEqual(NOTHING);
    await fill(repository);
    expect(await contentsOf(repository)).toEqual(before);
  });

  test('what was committed is still there after another open', async () => {
    const {repository, before} = await openFilled();
    await repository.open();
    expect(await contentsOf(repository)).toEqual(before);
  });
}
