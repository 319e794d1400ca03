import {nativeLibraries} from './nativeLibraries';
import {PLATFORMS, reactNative, type Platform} from './reactNative';

type Config = {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
};

export async function autolinkingFaults(): Promise<string[]> {
  // `config` mutes its warnings. `--help` loads the same files and prints them.
  const {stderr} = await reactNative('--help');
  if (stderr) {
    return [stderr.trim()];
  }
  const {stdout} = await reactNative('config');
  const {dependencies}: Config = JSON.parse(stdout);
  return nativeLibraries().flatMap(({name}) =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} is not linked for ${platform}`,
    ),
  );
}
