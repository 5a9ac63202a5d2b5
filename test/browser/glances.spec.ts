import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, removeOnlyViewer } from './support/fixtures';

const LONG_NAME = 'La grande salle de réunion du 2e étage !';

/** Operates the workbench's phone, and the gallery that shows its widgets. */
class GalleryPage {
  constructor(page) {
    this.page = page;
    this.app = page.frameLocator('iframe');
  }

  getSurface = name => this.page.getByRole('figure', { name, exact: true });
  /** The widget's touch target. Its name is what a screen reader says, including "Last known". */
  getWidget = size => this.getSurface(`Android ${size}`).getByRole('button').first();
  moveClock = minutes => this.page.getByRole('slider').fill(String(minutes));
  lockPhone = () => this.page.getByLabel('Locked').check();
  pressButton = (surfaceName, name) =>
    this.getSurface(surfaceName).getByRole('button', { name, exact: true }).click();

  async follow(desktop, displayName) {
    const { url } = await desktop.createCode({ preApproved: true });
    await this.app
      .locator('body')
      .evaluate((_body, link) => window.phoneControls.openUrl(link), url);
    await this.app.getByRole('textbox').fill(displayName);
    await this.app.getByRole('textbox').press('Enter');
    const row = this.app.getByTestId('person-row').filter({ hasText: displayName });
    await expect(row.getByTestId(/^lamp-\w+-lit$/)).toBeVisible();
    // Widgets are published after a batching delay.
    await expect(this.getSurface('Android large')).toContainText(displayName);
  }
}

const test = baseTest.extend({
  gallery: async ({ phone: { page } }, provide) => {
    await page.goto('/');
    const gallery = new GalleryPage(page);
    await gallery.app.getByRole('button').first().waitFor();
    await provide(gallery);
  },
});

test.use({ viewport: { width: 1360, height: 1000 } });

test.describe('with "Kitchen" followed', () => {
  test.beforeEach(async ({ gallery, desktop }) => {
    await gallery.follow(desktop, 'Kitchen');
    await expect(gallery.getWidget('medium')).toHaveAccessibleName(/^Kitchen, Not on a call/);
  });

  test('5. Live update: the medium widget turns to video while the app is open', async ({
    gallery,
    desktop,
  }) => {
    await desktop.reportStatus('video');

    await expect(gallery.getWidget('medium')).toHaveAccessibleName(/^Kitchen, On video call/);
    await expect(gallery.getSurface('iOS medium')).toContainText('On video call');
  });

  test('5. Live update: the medium widget of a locked phone updates within one refresh', async ({
    gallery,
    desktop,
    page,
  }) => {
    await gallery.lockPhone();
    await desktop.reportStatus('video');
    await page.getByRole('button', { name: 'Background fetch' }).click();

    await expect(gallery.getWidget('medium')).toHaveAccessibleName(/^Kitchen, On video call/);
  });

  test('10. Remove: the widgets and the watch show the add prompt', async ({ gallery }) => {
    await gallery.app.getByTestId('person-row').click();
    await gallery.app.getByRole('button', { name: 'Remove', exact: true }).click();
    await gallery.app.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

    for (const size of ['small', 'medium', 'large']) {
      await expect(gallery.getWidget(size)).toHaveAccessibleName('Add a person');
      await expect(gallery.getSurface(`iOS ${size}`)).toContainText('Add a person');
    }
    await expect(gallery.getSurface('Watch app')).toContainText('Open the phone app to add people');
  });

  test('the refresh button updates a widget without opening the app', async ({
    gallery,
    desktop,
    page,
  }) => {
    await gallery.lockPhone();
    await desktop.reportStatus('audio');
    await gallery.pressButton('Android small', 'Refresh');

    await expect(gallery.getWidget('small')).toHaveAccessibleName(/^Kitchen, On audio call/);
    await expect(page.getByLabel('Locked')).toBeChecked();
  });

  test('a revoked person shows no status', async ({ gallery, desktop }) => {
    await removeOnlyViewer(desktop);

    await expect(gallery.getWidget('medium')).toHaveAccessibleName('Kitchen, Stopped sharing');
  });

  test('"free" goes unlit on every surface after 5 minutes', async ({ gallery, page }) => {
    const litLamps = page.locator('[data-variant="lit"]');
    await expect(litLamps).not.toHaveCount(0);
    await gallery.moveClock(5);

    await expect(gallery.getWidget('medium')).toHaveAccessibleName(/^Kitchen, Last known/);
    await expect(litLamps).toHaveCount(0);
  });

  test('the age becomes "Updated HH:mm" after 30 minutes', async ({ gallery }) => {
    await gallery.moveClock(30);

    for (const name of ['Android medium', 'iOS medium', 'Smart Stack', 'Watch app']) {
      await expect(gallery.getSurface(name)).toContainText(/Updated \d\d:\d\d/);
    }
  });

  test('the small widget opens Person detail, and the medium one Home', async ({ gallery }) => {
    await gallery.getWidget('small').click();
    await expect(gallery.app.getByRole('button', { name: 'Rename' })).toBeVisible();

    await gallery.getWidget('medium').click();
    await expect(gallery.app.getByTestId('person-row')).toBeVisible();
  });

  test('a choice on the set-up screen replaces the busiest person and survives a restart', async ({
    gallery,
    createDesktop,
    page,
  }) => {
    await gallery.follow(await createDesktop('video'), 'Office');
    await expect(gallery.getWidget('small')).toHaveAccessibleName(/^Office/);

    await gallery.pressButton('Android small', 'Set up');
    await gallery.app.getByRole('switch', { name: 'Kitchen' }).click();
    await gallery.app.getByRole('button', { name: 'Save' }).click();
    await expect(gallery.getWidget('small')).toHaveAccessibleName(/^Kitchen/);

    await page.reload();
    await expect(gallery.getWidget('small')).toHaveAccessibleName(/^Kitchen/);
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`the ${colorScheme} set-up screen has no axe violation`, async ({ phone, page }) => {
      await page.emulateMedia({ colorScheme });
      await phone.open({ platform: 'android' });
      await phone.setSystemState({ widgetInSetup: { widgetId: '1', size: 'medium' } });
      await phone.getSwitch('Kitchen').click();

      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
  }
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test("only a 40-character name is truncated in Android's widgets", async ({
    gallery,
    createDesktop,
    page,
  }) => {
    // 0 and 4 are the font's widest digits.
    await page.clock.setFixedTime(new Date(2027, 0, 1, 4, 44));
    await gallery.follow(await createDesktop('video'), LONG_NAME);
    await gallery.follow(await createDesktop('audio'), 'Bureau');
    await gallery.follow(await createDesktop('free'), 'Cuisine');
    await gallery.moveClock(6);

    for (const option of ['200% text', 'Smallest cells']) {
      await page.getByLabel(option).check();
      const truncatedTexts = await page
        .locator('.TextWidget')
        .evaluateAll(elements =>
          elements
            .filter(element => element.scrollHeight > 1.5 * element.clientHeight)
            .map(element => element.textContent),
        );
      expect(new Set(truncatedTexts)).toEqual(new Set([LONG_NAME]));
    }
  });
});
