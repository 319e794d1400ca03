import assert from 'node:assert/strict';
import {parseSync, traverse, types, type NodePath} from '@babel/core';

function isProperty(
  node: types.Node,
  name: string,
): node is types.ObjectProperty {
  return types.isObjectProperty(node) && types.isIdentifier(node.key, {name});
}

/** True of the function in `<Screen name={route} getComponent={() => …} />`. */
function isGetComponent(path: NodePath, routes: string[]): boolean {
  const props = path.parentPath?.parent;
  return (
    path.isFunction() &&
    isProperty(path.parent, 'getComponent') &&
    types.isObjectExpression(props) &&
    props.properties.some(
      prop =>
        isProperty(prop, 'name') &&
        types.isStringLiteral(prop.value) &&
        routes.includes(prop.value.value),
    )
  );
}

/**
 * The positions of the imports that a bundled module loads nowhere but in these
 * routes' `getComponent`, which the navigator calls when a route opens.
 */
export function screenImports(code: string, routes: string[]): number[] {
  // Either of these has the navigator call `getComponent` ahead of time.
  if (/\blazy: false|\.preload\(/.test(code)) {
    return [];
  }
  const tree = parseSync(`(${code})`, {
    configFile: false,
    sourceType: 'script',
  });
  assert(tree);

  const inside = new Set<number>();
  const outside = new Set<number>();
  traverse(tree, {
    MemberExpression(path) {
      const {object, property} = path.node;
      if (
        types.isIdentifier(object, {name: '_dependencyMap'}) &&
        types.isNumericLiteral(property)
      ) {
        const gate = path.findParent(parent => isGetComponent(parent, routes));
        (gate ? inside : outside).add(property.value);
      }
    },
  });
  return [...inside].filter(position => !outside.has(position));
}
