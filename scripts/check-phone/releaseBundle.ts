import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import {join, relative, sep} from 'node:path';
import {reactNative, type Platform} from './reactNative';

export type ReleaseBundle = {
  code: string;
  /** What went into it, in order, as paths from the project's root. */
  files: string[];
  bytecodeBytes: number;
};

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * As in the Gradle plugin's BundleHermesCTask and in react-native-xcode.sh.
 * Without a source map, the debug tables stay in the bytecode.
 */
function hermescFlags(platform: Platform): string[] {
  const writesSourceMap =
    platform === 'android' ||
    /^export SOURCEMAP_FILE=/m.test(readFileSync('ios/.xcode.env', 'utf8'));
  return writesSourceMap ? ['-O', '-output-source-map'] : ['-O'];
}

export async function buildReleaseBundle(
  platform: Platform,
  workFolder: string,
): Promise<ReleaseBundle> {
  const bundle = join(workFolder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;

  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-w', '-emit-binary', ...hermescFlags(platform), '-out', bytecode, bundle],
  );

  const map: {sources: string[]} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return {
    code: readFileSync(bundle, 'utf8'),
    files: map.sources.map(file => relative('.', file).replaceAll(sep, '/')),
    bytecodeBytes: statSync(bytecode).size,
  };
}
