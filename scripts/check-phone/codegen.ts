import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {nativeLibraries} from './nativeLibraries';
import type {Platform} from './reactNative';

const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

export function codegenFaults(
  platform: Platform,
  workFolder: string,
): string[] {
  const output = join(workFolder, `codegen-${platform}`);
  // The last flag and TMPDIR keep all that it writes inside the work folder.
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [
      CODEGEN,
      '-p',
      process.cwd(),
      '-t',
      platform,
      '-o',
      output,
      '--forceOutputPath',
    ],
    {encoding: 'utf8', env: {...process.env, TMPDIR: workFolder}},
  );
  if (status !== 0) {
    return [stdout + stderr];
  }

  const files = readdirSync(output, {recursive: true, encoding: 'utf8'});
  return nativeLibraries()
    .flatMap(({codegenConfig}) => codegenConfig?.name ?? [])
    .filter(spec => !files.some(file => basename(file).startsWith(spec)))
    .map(spec => `nothing was generated for ${spec}`);
}
