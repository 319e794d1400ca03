import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs React Native's command line, and rejects if the command fails. */
export function reactNative(
  ...args: string[]
): Promise<{stdout: string; stderr: string}> {
  const cli = 'node_modules/react-native/cli.js';
  return promisify(execFile)(process.execPath, [cli, ...args]);
}
