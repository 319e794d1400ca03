import {existsSync, readdirSync, readFileSync} from 'node:fs';

export type NativeLibrary = {
  name: string;
  folder: string;
  codegenConfig?: {name: string};
};

type Lockfile = {packages: Record<string, {dev?: boolean}>};

function hasNativeCode(folder: string): boolean {
  return readdirSync(folder).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

/**
 * Every installed library with native code. It reads the lockfile, so it also
 * finds one that arrived through another library, which autolinking misses.
 */
export function nativeLibraries(): NativeLibrary[] {
  const lock: Lockfile = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.entries(lock.packages)
    .filter(([folder, {dev}]) => !dev && existsSync(folder))
    .filter(([folder]) => hasNativeCode(folder))
    .map(([folder]): NativeLibrary => {
      const json = readFileSync(`${folder}/package.json`, 'utf8');
      return {...JSON.parse(json), folder};
    })
    .filter(({name}) => name !== 'react-native');
}
