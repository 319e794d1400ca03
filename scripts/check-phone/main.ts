import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {autolinkingFaults} from './autolinking';
import {backupSettingFaults, storageLocationFaults} from './backup';
import {megabytes, sizeFaults, strayFileFaults} from './bundleContents';
import {bundledModules} from './bundledModules';
import {codegenFaults} from './codegen';
import {deferredLibraryFaults} from './deferredLibraries';
import {permissionFaults} from './permissions';
import {PLATFORMS, type Platform} from './reactNative';
import {buildReleaseBundle} from './releaseBundle';
import {sqlitePatchFaults} from './sqlitePatch';

function report(claim: string, faults: string[]): void {
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${claim}`);
  for (const fault of faults) {
    console.log(`       ${fault}`);
    process.exitCode = 1;
  }
}

async function checkPlatform(
  platform: Platform,
  folder: string,
): Promise<void> {
  console.log(`\n${platform}`);
  report('codegen passes', codegenFaults(platform, folder));

  const bundle = await buildReleaseBundle(platform, folder);
  const size = megabytes(bundle.bytecodeBytes);
  report(`the release bytecode is ${size}`, sizeFaults(bundle));
  report('it holds nothing from dev/ or test/', strayFileFaults(bundle));

  const modules = bundledModules(bundle);
  report(
    'charts and joi wait for their screens',
    deferredLibraryFaults(modules),
  );
  if (platform === 'ios') {
    report('it stores data outside the backup', storageLocationFaults(modules));
  }
}

async function main(folder: string): Promise<void> {
  report('the SQLite patch is in place', sqlitePatchFaults());
  report('a release asks for no permission', permissionFaults());
  report('backup and transfer are turned off', backupSettingFaults());
  report('every native library is linked', await autolinkingFaults());
  for (const platform of PLATFORMS) {
    await checkPlatform(platform, folder);
  }
}

const workFolder = mkdtempSync(join(tmpdir(), 'lull-check-phone-'));
main(workFolder).finally(() => rmSync(workFolder, {recursive: true}));
