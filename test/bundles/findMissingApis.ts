import { parseSync, traverse } from '@babel/core';
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './hermesApis';

const GLOBAL_OBJECT_NAMES = ['globalThis', 'window', 'self'];

function isInvoked(nodePath) {
  return nodePath.key === 'callee' && !nodePath.parent.optional;
}

function getMissingMemberName(member) {
  const { object, property, computed } = member.node;
  if (computed) return null;
  if (MISSING_METHODS.has(property.name)) return property.name;
  if (!object.name || member.scope.getBinding(object.name)) return null;

  const name = `${object.name}.${property.name}`;
  const isMissingGlobal =
    GLOBAL_OBJECT_NAMES.includes(object.name) && MISSING_GLOBALS.has(property.name);
  return isMissingGlobal || MISSING_STATIC_MEMBERS.has(name) ? name : null;
}

function findInModule(moduleStatement) {
  const uses = [];
  const detectedNames = new Set();

  moduleStatement.traverse({
    ReferencedIdentifier({ node: { name, loc }, parentPath, scope }) {
      if (!MISSING_GLOBALS.has(name) || scope.getBinding(name)) return;
      if (parentPath.isUnaryExpression({ operator: 'typeof' })) detectedNames.add(name);
      else uses.push({ name, position: loc.start });
    },
    'MemberExpression|OptionalMemberExpression'(member) {
      const name = getMissingMemberName(member);
      if (!name) return;
      if (isInvoked(member)) uses.push({ name, position: member.node.loc.start });
      else detectedNames.add(name);
    },
  });

  return uses.filter(({ name }) => !detectedNames.has(name));
}

/**
 * Lists the uses of APIs that the runtime lacks in a Metro bundle, where each top-level statement
 * is a module. A use is ignored if its module also has a feature test for that API.
 */
export function findMissingApis(bundleCode: string) {
  const ast = parseSync(bundleCode, { configFile: false, babelrc: false, sourceType: 'script' });
  const uses = [];
  traverse(ast, {
    Program(program) {
      uses.push(...program.get('body').flatMap(findInModule));
      program.stop();
    },
  });
  return uses;
}
