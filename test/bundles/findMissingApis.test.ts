import { readJson } from '../native/support/projectFiles';
import { findMissingApis } from './findMissingApis';
import { HERMES_VERSION } from './hermesApis';

function findNames(...moduleBodies) {
  const bundleCode = moduleBodies.map(body => `__d(function (items) { ${body} });`).join('\n');
  return findMissingApis(bundleCode).map(({ name }) => name);
}

test('the API lists describe the installed Hermes', () => {
  expect(readJson('node_modules/hermes-compiler/package.json').version).toBe(HERMES_VERSION);
});

test.each([
  ['structuredClone(items)', 'structuredClone'],
  ['globalThis.structuredClone(items)', 'globalThis.structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['document.title', 'document'],
  ['items.toSorted()', 'toSorted'],
  ['items?.toSorted()', 'toSorted'],
  ['Object.groupBy(items, String)', 'Object.groupBy'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['AbortSignal.timeout(1)', 'AbortSignal.timeout'],
])('reports %s', (code, expected) => {
  expect(findNames(code)).toEqual([expected]);
});

test.each([
  'new Intl.Collator().compare(items.at(0), items.at(-1))',
  'const structuredClone = Array.from; structuredClone(items)',
  'if (typeof TextDecoder === "function") new TextDecoder()',
  'if (Intl.Segmenter) new Intl.Segmenter()',
  'items.toSorted?.()',
])('accepts %s', code => {
  expect(findNames(code)).toEqual([]);
});

test('a feature test does not excuse a use in another module', () => {
  expect(findNames('typeof TextDecoder', 'new TextDecoder()')).toEqual(['TextDecoder']);
});
