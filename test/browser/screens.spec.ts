import AxeBuilder from '@axe-core/playwright';
import en from '../../src/shared/i18n/locales/en/app.json';
import fr from '../../src/shared/i18n/locales/fr/app.json';
import { expect, test } from './support/fixtures';
import { tourScreens } from './support/screenTour';

test.describe.configure({ timeout: 300_000 });

/** Runs in the page. Returns each visible text that extends past the side of an ancestor. */
function findClippedTexts() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode } = walker;
    if (!currentNode.parentElement.checkVisibility()) continue;
    for (const word of currentNode.textContent.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(currentNode, word.index);
      range.setEnd(currentNode, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      for (let ancestor = currentNode.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const box = ancestor.getBoundingClientRect();
        if (box.width > 0 && (left < box.left - 1 || right > box.right + 1)) {
          clippedTexts.push(currentNode.textContent);
        }
      }
    }
  }
  return [...new Set(clippedTexts)];
}

/** Runs in the page. Returns the label of each visible control that is under 44 px. */
function findSmallTargets() {
  return [...document.querySelectorAll('[role=button], [role=switch], input')]
    .filter(
      control =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map(control => control.ariaLabel);
}

for (const [colorScheme, device, viewport] of [
  ['light', 'phone', { width: 390, height: 760 }],
  ['dark', 'phone', { width: 390, height: 760 }],
  ['light', 'tablet', { width: 1180, height: 820 }],
  ['dark', 'tablet', { width: 1180, height: 820 }],
]) {
  test.describe(`${colorScheme} ${device}`, () => {
    test.use({ colorScheme, viewport });

    test('axe finds no violation on any screen', async ({
      page,
      phone,
      servers,
      createDesktop,
      showToCamera,
    }) => {
      await tourScreens({ phone, servers, createDesktop, showToCamera }, async screenName => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(descriptions, screenName).toEqual([]);
      });
    });
  });
}

for (const [locale, text, fontSize] of [
  ['en-US', en, '100%'],
  ['en-US', en, '200%'],
  ['fr-FR', fr, '200%'],
]) {
  test.describe(`${locale} at 320 px and ${fontSize} text size, with a 40-character name`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('text and controls fit on every screen', async ({
      page,
      phone,
      servers,
      createDesktop,
      showToCamera,
    }) => {
      await page.addInitScript(size => {
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = size),
        );
      }, fontSize);

      await tourScreens(
        { phone, servers, createDesktop, showToCamera },
        async screenName => {
          expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);
          // A swipe moves its row partly off the screen.
          if (screenName === 'home-swiped') return;
          expect.soft(await page.evaluate(findClippedTexts), screenName).toEqual([]);
        },
        { text, firstName: 'W'.repeat(40) },
      );
    });
  });
}
