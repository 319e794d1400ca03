import fc from 'fast-check';
import {sqlJsDriver} from '../../dev/sqlJsDriver';
import {shiftDate} from '../../src/pace/calendar';
import {createSqliteRepository} from '../../src/storage/sqliteRepository';
import {openDatabase} from '../support/sqlite';
import {targetOn} from './support/samples';

const anyTarget = fc.constantFrom(1, 2, 9, 10, 80);
const anyDate = fc.nat(20).map(days => shiftDate('2026-12-20', days));
const anyHistory = fc.uniqueArray(
  fc.record({date: anyDate, target: anyTarget, baselineDay: fc.boolean()}),
  {selector: day => day.date},
);

test('the previous target is the one met by walking back day by day', async () => {
  const driver = sqlJsDriver(await openDatabase());
  const repository = createSqliteRepository(async () => driver);
  await repository.open();

  await fc.assert(
    fc.asyncProperty(
      anyHistory,
      anyTarget,
      anyDate,
      async (history, current, today) => {
        await repository.wipeAll();
        for (const {date, target, baselineDay} of history) {
          await repository.upsertDayTarget({
            ...targetOn(date, target),
            baselineDay,
          });
        }

        const met = history
          .filter(day => day.date < today && !day.baselineDay)
          .sort((a, b) => b.date.localeCompare(a.date))
          .find(day => day.target !== current);
        expect(await repository.previousTarget(current, today)).toBe(
          met?.target ?? null,
        );
      },
    ),
    {seed: 20270107, numRuns: 200},
  );
});
