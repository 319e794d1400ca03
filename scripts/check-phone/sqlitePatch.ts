import {readFileSync} from 'node:fs';

const SOURCE = 'node_modules/react-native-sqlite-storage/platforms';

// The invalid ios.project, which the patch also removes, fails autolinking.
const DEFECTS: {file: string; sign: RegExp; effect: string}[] = [
  {
    file: `${SOURCE}/android/build.gradle`,
    sign: /^\s*jcenter\(\)/m,
    effect: 'calls jcenter(), which Gradle 9 lacks',
  },
  {
    file: `${SOURCE}/android/src/main/java/org/pgsqlite/SQLitePlugin.java`,
    sign: /SQLiteDatabase\.openDatabase\(.*, openFlags\)/,
    effect: 'lets Android delete a corrupt database',
  },
  {
    file: `${SOURCE}/ios/SQLite.m`,
    sign: /"Unable to open DB"\];\s*return;/,
    effect: 'calls nothing back after a failed open',
  },
];

export function sqlitePatchFaults(): string[] {
  return DEFECTS.filter(({file, sign}) =>
    sign.test(readFileSync(file, 'utf8')),
  ).map(({file, effect}) => `${file} ${effect}`);
}
