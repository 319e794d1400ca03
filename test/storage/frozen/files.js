import {readFileSync} from 'node:fs';
import {join} from 'node:path';

/** Where redux-persist keeps the flags on a phone. */
export const FLAGS_KEY = 'persist:flags';

export const databasePath = version =>
  join(__dirname, `database-${version}.db`);
export const flagsPath = version => join(__dirname, `flags-${version}.txt`);

export const readFrozenDatabase = version =>
  readFileSync(databasePath(version));
export const readFrozenFlags = version =>
  readFileSync(flagsPath(version), 'utf8');
