import assert from 'node:assert/strict';
import {runInNewContext} from 'node:vm';
import type {ReleaseBundle} from './releaseBundle';

export type BundledModule = {
  file: string;
  /** The function that Metro wraps the module in. */
  code: string;
  /** Its code names these by position, as `_dependencyMap[n]`. */
  imports: {position: number; file: string}[];
};

type Definition = [factory: () => void, id: number, dependencies: number[]];

export function isOurs({file}: BundledModule): boolean {
  return !file.startsWith('node_modules/');
}

/** Lets the bundle define its modules, and runs none of them. */
function readDefinitions(code: string): Definition[] {
  const definitions: Definition[] = [];
  runInNewContext(code.slice(code.indexOf('\n__d(')), {
    __d: (...definition: Definition) => definitions.push(definition),
    __r: () => {},
  });
  return definitions;
}

export function bundledModules({code, files}: ReleaseBundle): BundledModule[] {
  const definitions = readDefinitions(code);
  // Metro writes its polyfills first, then the modules, numbered from the entry.
  const fileById = files.slice(-definitions.length);
  assert.equal(fileById[0], 'index.js', 'The source map is out of step');

  return definitions.map(([factory, id, dependencies]) => {
    const file = fileById[id];
    assert(file, `Module ${id} is not in the source map`);
    return {
      file,
      code: factory.toString(),
      // An optional import that is not installed has no id.
      imports: dependencies.flatMap((dependency, position) => {
        const imported = fileById[dependency];
        return imported ? [{position, file: imported}] : [];
      }),
    };
  });
}
