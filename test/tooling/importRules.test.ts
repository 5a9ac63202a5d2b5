import { spawnSync } from 'node:child_process';

/** Lints `source` as the content of an existing file, and returns the ids of the broken rules. */
function lintSource(filePath, source) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', `--stdin-filename=${filePath}`],
    { input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.map(message => message.ruleId);
}

it('rejects each import that breaks the layer rules', () => {
  const expectedRuleByImport = {
    '@features/people': 'import-x/no-restricted-paths',
    '@features/alerts': 'import-x/no-restricted-paths',
    '@features/follows/store/follow': 'import-x/no-restricted-paths',
    '../../device': 'import-x/no-restricted-paths',
    '../../../dev/phone/emitter': 'import-x/no-restricted-paths',
    'react-native-mmkv': 'no-restricted-imports',
  };
  const imports = ['@features/follows', ...Object.keys(expectedRuleByImport)];

  const ruleIds = lintSource(
    'src/features/pairing/index.ts',
    imports.map(specifier => `import '${specifier}';`).join('\n'),
  );

  expect(ruleIds).toEqual(Object.values(expectedRuleByImport));
}, 120_000);
