import { TestDevice } from '../../../test/support/testDevice';
import { createI18n, resources } from './createI18n';

/** Returns one line per translation: its key, its sorted placeholders and whether it is empty. */
function describeTranslations(node, keyPath = '') {
  if (typeof node === 'string') {
    return [`${keyPath} [${node.match(/{{\w+}}/g)?.sort() ?? ''}] empty=${node.trim() === ''}`];
  }
  return Object.entries(node)
    .flatMap(([key, child]) => describeTranslations(child, `${keyPath}.${key}`))
    .sort();
}

it('has a French translation with the same placeholders for every English text', () => {
  expect(describeTranslations(resources.fr)).toEqual(describeTranslations(resources.en));
});

it.each([
  [['fr-CA', 'en-US'], 'Réglages'],
  [['de-DE', 'fr-FR'], 'Réglages'],
  [['ja-JP'], 'Settings'],
])('selects the first supported language of %j', (languageTags, expectedText) => {
  const { device } = new TestDevice({ languageTags }).startProcess();

  expect(createI18n(device).t('settings.title')).toBe(expectedText);
});

it('follows a change of the system language', async () => {
  const testDevice = new TestDevice({ initialState: { isLocked: true } });
  const t = createI18n(testDevice.startProcess().device).getFixedT(null, 'app');

  testDevice.options.languageTags = ['fr-FR'];
  await testDevice.setSystemState({ isLocked: false });

  expect(t('settings.title')).toBe('Réglages');
});
