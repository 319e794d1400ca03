import {isOurs, type BundledModule} from './bundledModules';
import {screenImports} from './screenImports';

const ROUTES_BY_LIBRARY = {
  'react-native-gifted-charts': ['History'],
  joi: ['FirstSetup', 'Setup'],
};

/**
 * Every file that could load while some routes stay shut, with the chain of
 * imports that leads to it. It assumes that every import runs, even an inlined
 * one, unless it sits behind their `getComponent`.
 */
function loadableWithout(
  routes: string[],
  modules: BundledModule[],
): Map<string, string> {
  const importsByFile = new Map(
    modules.map(bundled => {
      const shut = isOurs(bundled) ? screenImports(bundled.code, routes) : [];
      const open = bundled.imports.filter(
        ({position}) => !shut.includes(position),
      );
      return [bundled.file, open];
    }),
  );

  // A Map's iterator also visits the entries that are added on the way.
  const chains = new Map([['index.js', 'index.js']]);
  for (const [importer, chain] of chains) {
    for (const {file} of importsByFile.get(importer) ?? []) {
      if (!chains.has(file)) {
        chains.set(file, `${chain} → ${file}`);
      }
    }
  }
  return chains;
}

export function deferredLibraryFaults(modules: BundledModule[]): string[] {
  return Object.entries(ROUTES_BY_LIBRARY).flatMap(([library, routes]) => {
    const folder = `node_modules/${library}/`;
    if (!modules.some(({file}) => file.startsWith(folder))) {
      return [`${library} is not in the bundle`];
    }
    return [...loadableWithout(routes, modules)]
      .filter(([file]) => file.startsWith(folder))
      .slice(0, 1)
      .map(([, chain]) => `${library} can load early: ${chain}`);
  });
}
