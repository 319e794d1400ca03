import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const imports = source => `export * from '${source}';`;
const uses = expression => `export const value = ${expression};`;

const BANNED = [
  ['pace', imports('react')],
  ['pace', imports('../text/times')],
  ['storage', imports('../store/today')],
  ['components', imports('../store/hooks')],
  ['screens', imports('../navigation/Tabs')],
  ['screens', imports('../../dev/sampleData')],
  ['store', imports('../storage/openPhoneDatabase')],
  ['text', imports('date-fns')],
  ['screens', "export {Share} from 'react-native';"],
  ['store', uses('fetch')],
  ['store', uses('globalThis.fetch')],
  ['store', uses('XMLHttpRequest')],
  ['store', uses('WebSocket')],
  ['store', uses('console.log')],
  ['store', uses('[].toSorted()')],
  ['store', uses('Object.groupBy')],
  ['store', uses('structuredClone')],
  ['store', uses('Intl.PluralRules')],
  ['store', uses('Date.now()')],
  ['store', uses('new Date()')],
];

const ALLOWED = [
  ['pace', imports('./time')],
  ['pace', imports('date-fns/addDays')],
  ['screens', imports('../store/hooks')],
];

const broken = new Map();

beforeAll(() => {
  const folder = mkdtempSync(path.join(tmpdir(), 'lull-lint-'));
  const cases = [...BANNED, ...ALLOWED];
  cases.forEach(([room, code], index) => {
    mkdirSync(path.join(folder, 'src', room), {recursive: true});
    writeFileSync(path.join(folder, 'src', room, `${index}.ts`), `${code}\n`);
  });
  const {stdout} = spawnSync(
    process.execPath,
    [
      path.resolve('node_modules/eslint/bin/eslint.js'),
      `--config=${path.resolve('.eslintrc.js')}`,
      `--resolve-plugins-relative-to=${process.cwd()}`,
      '--format=json',
      'src',
    ],
    {cwd: folder},
  );
  rmSync(folder, {recursive: true});
  for (const {filePath, messages} of JSON.parse(stdout)) {
    broken.set(
      cases[path.parse(filePath).name].join(),
      messages.map(({ruleId}) => ruleId).join(),
    );
  }
});

test.each(BANNED)('src/%s may not hold: %s', (...sample) => {
  expect(broken.get(sample.join())).toMatch(/no-(restricted|console)/);
});

test.each(ALLOWED)('src/%s may hold: %s', (...sample) => {
  expect(broken.get(sample.join())).toBe('');
});
