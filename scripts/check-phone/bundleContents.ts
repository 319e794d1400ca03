import type {ReleaseBundle} from './releaseBundle';

export const BYTECODE_LIMIT = 3_000_000;

export function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function sizeFaults({bytecodeBytes}: ReleaseBundle): string[] {
  return bytecodeBytes < BYTECODE_LIMIT
    ? []
    : [`it must stay under ${megabytes(BYTECODE_LIMIT)}`];
}

export function strayFileFaults({files}: ReleaseBundle): string[] {
  return files
    .filter(file => /^(dev|test)\//.test(file))
    .map(file => `${file} is in the bundle`);
}
