import { expect, test } from './support/fixtures';

const TABLET_LANDSCAPE = { width: 960, height: 600 };
const TABLET_PORTRAIT = { width: 600, height: 960 };

let studio;

test.beforeEach(async ({ phone, createDesktop }) => {
  studio = await createDesktop();
  await phone.open();
  await phone.follow(await createDesktop(), 'Kitchen');
  await phone.follow(studio, 'Studio');
});

/** Samples the top of a row on every frame while `action` reorders the list. */
async function recordRowPositions(phone, displayName, action) {
  const positions = await phone.getRow(displayName).evaluateHandle(row => {
    const tops = [];
    (function recordFrame() {
      tops.push(Math.round(row.getBoundingClientRect().top));
      requestAnimationFrame(recordFrame);
    })();
    return tops;
  });
  await action();
  await phone.page.waitForTimeout(1_000);
  return positions.jsonValue();
}

test('follows survive a restart', async ({ phone }) => {
  await phone.open();

  await phone.expectLamp('Kitchen', 'free-lit');
  await phone.expectLamp('Studio', 'free-lit');
});

test('a swipe reveals Remove', async ({ phone, page }) => {
  await phone.swipeRow('Kitchen', -150);

  await page.getByTestId('people-list').getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(phone.getRows()).toHaveText([/Studio/]);
});

test('a swipe to the right closes a swiped row', async ({ phone }) => {
  await phone.swipeRow('Kitchen', -150);
  await expect(phone.getButton('Remove')).toBeVisible();

  await phone.swipeRow('Kitchen', 150);

  await expect(phone.getButton('Remove')).toBeHidden();
});

test('a press closes a swiped row without opening the person', async ({ phone }) => {
  await phone.swipeRow('Kitchen', -150);
  await expect(phone.getButton('Remove')).toBeVisible();

  await phone.getRow('Kitchen').click({ delay: 500 });

  await expect(phone.getButton('Remove')).toBeHidden();
  await expect(phone.getRows()).toHaveCount(2);
});

test('rows update but do not move under a finger', async ({ phone, page, context }) => {
  const session = await context.newCDPSession(page);
  const { y } = await phone.getRow('Kitchen').boundingBox();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 195, y: y + 40 }],
  });

  await studio.reportStatus('video');
  await phone.expectLamp('Studio', 'video-lit');
  // Longer than the reorder delay.
  await page.waitForTimeout(1_000);
  expect(await phone.getRows().first().innerText()).toContain('Kitchen');

  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(phone.getRows()).toHaveText([/Studio/, /Kitchen/]);
});

test('a row moves in one direction on each of two reorders', async ({ phone }) => {
  for (const [status, firstName, direction] of [
    ['video', 'Studio', -1],
    ['free', 'Kitchen', 1],
  ]) {
    const tops = await recordRowPositions(phone, 'Studio', async () => {
      await studio.reportStatus(status);
      await expect(phone.getRows().first()).toContainText(firstName);
    });

    expect(Math.sign(tops.at(-1) - tops[0])).toBe(direction);
    expect(tops).toEqual(tops.toSorted((left, right) => (left - right) * direction));
  }
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_LANDSCAPE });

  test('a press selects a person beside the list', async ({ phone, page }) => {
    await phone.getRow('Studio').click();

    await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();
    await expect(phone.getRows()).toHaveCount(2);
  });

  for (const [direction, from, to, expectedRowCount] of [
    ['to portrait', TABLET_LANDSCAPE, TABLET_PORTRAIT, 0],
    ['to landscape', TABLET_PORTRAIT, TABLET_LANDSCAPE, 2],
  ]) {
    test(`an unsaved name survives a rotation ${direction}`, async ({ phone, page }) => {
      await page.setViewportSize(from);
      await phone.getRow('Studio').click();
      await phone.getButton('Rename').click();
      await phone.getField('Name').fill('Worksh');

      await page.setViewportSize(to);

      await expect(phone.getRows()).toHaveCount(expectedRowCount);
      await expect(phone.getField('Name')).toHaveValue('Worksh');
      await expect(phone.getField('Name')).toBeFocused();
    });
  }
});
