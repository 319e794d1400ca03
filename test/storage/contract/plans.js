import {ALL_TIME, SETTINGS, targetOn} from '../support/samples';

const TARGETS = [
  targetOn('2027-01-02', 20),
  targetOn('2027-01-05', 18),
  targetOn('2027-01-08', 9),
  targetOn('2027-01-09', 9),
];
const NO_FIGURES = {
  avgPerDay: null,
  meanIntervalMin: null,
  medianIntervalMin: null,
};

export function plansContract(open) {
  async function openWithTargets() {
    const repository = await open();
    for (const target of [...TARGETS].reverse()) {
      await repository.upsertDayTarget(target);
    }
    return repository;
  }

  test('settings are null until saved, and each save replaces them', async () => {
    const repository = await open();
    expect(await repository.getSettings()).toBeNull();

    const changed = {
      dailyTarget: 80,
      startMinute: 1080,
      endMinute: 0,
      dayChangeMinute: 720,
      ageConfirmed: false,
      baselineActive: true,
      activeBaselineId: 3,
      createdAt: '2027-02-01T06:00:00-03:30',
    };
    for (const settings of [SETTINGS, changed, SETTINGS]) {
      await repository.saveSettings(settings);
      expect(await repository.getSettings()).toEqual(settings);
    }
  });

  test("a DayTarget replaces its own date's, and no other", async () => {
    const repository = await openWithTargets();
    const changed = {
      logicalDate: '2027-01-02',
      dailyTarget: 1,
      startMinute: 0,
      endMinute: 60,
      baselineDay: true,
    };
    await repository.upsertDayTarget(changed);
    expect(await repository.dayTargetsInRange(ALL_TIME)).toEqual([
      changed,
      ...TARGETS.slice(1),
    ]);
  });

  test.each([
    ['2027-01-05', '2027-01-08', TARGETS.slice(1, 3)],
    ['2027-01-06', '2027-01-08', TARGETS.slice(1, 3)],
    ['2027-01-01', '2027-01-04', TARGETS.slice(0, 1)],
    ['2027-03-01', '2027-03-31', TARGETS.slice(3)],
    ['2026-12-01', '2026-12-31', []],
  ])(
    'DayTargets from %s to %s are led by the one in force',
    async (from, to, expected) => {
      const repository = await openWithTargets();
      expect(await repository.dayTargetsInRange({from, to})).toEqual(expected);
    },
  );

  test.each([
    [9, '2027-01-10', 18],
    [16, '2027-01-10', 9],
    [9, '2027-01-05', 20],
    [20, '2027-01-05', null],
  ])(
    'the target before %i, as of %s, is %p',
    async (target, date, expected) => {
      const repository = await openWithTargets();
      expect(await repository.previousTarget(target, date)).toBe(expected);
    },
  );

  test('the previous target is never that of a baseline day', async () => {
    const repository = await openWithTargets();
    await repository.upsertDayTarget({...TARGETS[1], baselineDay: true});
    expect(await repository.previousTarget(9, '2027-01-10')).toBe(20);
  });

  test.each([
    {avgPerDay: 19, meanIntervalMin: 160 / 3, medianIntervalMin: 47.5},
    {avgPerDay: 2, meanIntervalMin: 0, medianIntervalMin: 0},
    NO_FIGURES,
  ])(
    'Baselines are listed as started, and one stops with %j',
    async figures => {
      const repository = await open();
      const first = await repository.startBaseline('2027-01-07');
      const second = await repository.startBaseline('2027-01-01');
      await repository.stopBaseline(first, '2027-01-11', figures);
      expect(await repository.baselines()).toEqual([
        {id: first, startDate: '2027-01-07', endDate: '2027-01-11', ...figures},
        {id: second, startDate: '2027-01-01', endDate: null, ...NO_FIGURES},
      ]);
    },
  );

  test('Baselines are found by their end, and results one after another', async () => {
    const repository = await open();
    const ids = [];
    for (const [endDate, avgPerDay] of [
      ['2027-01-02', null],
      ['2027-01-09', 12],
      ['2027-01-20', 9],
    ]) {
      ids.push(await repository.startBaseline('2027-01-01'));
      await repository.stopBaseline(ids.at(-1), endDate, {
        ...NO_FIGURES,
        avgPerDay,
      });
    }
    ids.push(await repository.startBaseline('2027-01-21'));

    const since = await repository.baselinesSince('2027-01-09');
    expect(since.map(({id}) => id)).toEqual(ids.slice(1));
    expect((await repository.nextBaselineResult(0)).id).toBe(ids[1]);
    expect((await repository.nextBaselineResult(ids[1])).id).toBe(ids[2]);
    expect(await repository.nextBaselineResult(ids[2])).toBeNull();
  });
}
