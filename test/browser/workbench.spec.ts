import { expect, test } from './support/fixtures';

const getApp = page => page.frameLocator('iframe[title="Doorlight app"]');
const getRow = page => getApp(page).getByTestId('person-row');
const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

test.use({ viewport: { width: 1360, height: 1000 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getApp(page).getByText('Know before you knock').waitFor();
  await pressButton(page, 'Show a code');
  await pressButton(page, 'Send to the phone');
  await getApp(page).getByRole('textbox').fill('Kitchen');
  await pressButton(getApp(page), 'Save');
});

test('Decline shows the message on the phone', async ({ page }) => {
  await pressButton(page, 'Decline');

  await expect(getApp(page).getByTestId('banner')).toContainText('They declined this request');
});

test.describe('after Approve', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Approve');
    await expect(getRow(page)).toContainText('Not on a call');
  });

  for (const [role, name, expectedText] of [
    ['button', 'Video call', 'On video call'],
    ['button', 'Disconnect', 'Stopped sharing with you'],
    ['checkbox', 'Sharing', 'Offline'],
    ['checkbox', 'Network', 'updated just now'],
  ]) {
    test(`"${name}" makes the row say "${expectedText}"`, async ({ page }) => {
      await page.getByRole(role, { name, exact: true }).click();

      await expect(getRow(page)).toContainText(expectedText);
    });
  }
});
