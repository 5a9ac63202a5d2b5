import { expect, removeOnlyViewer, test, waitForViewer } from './support/fixtures';

const INVALID_CODE_MESSAGE = "This code isn't valid — show a fresh code on the desktop";

test('1. Empty app: a fresh install shows the empty state and "Add person"', async ({ phone }) => {
  await phone.open();

  await expect(phone.getText('Know before you knock')).toBeVisible();
  await expect(phone.getText('They need the desktop app with mobile sharing')).toBeVisible();
  await expect(phone.getButton('Add person')).toBeVisible();
});

test('2. Pairing: a scanned and approved code adds a row that follows every status', async ({
  phone,
  desktop,
  showToCamera,
}) => {
  await showToCamera((await desktop.createCode()).url);
  await phone.open();
  await phone.getButton('Add person').click();
  await phone.saveName('Kitchen');
  await desktop.approveViewer((await waitForViewer(desktop)).viewerId);

  await expect(phone.getRow('Kitchen')).toContainText('Not on a call');
  await desktop.reportStatus('video');
  await expect(phone.getRow('Kitchen')).toContainText('On video call');
  await desktop.reportStatus('audio');
  await expect(phone.getRow('Kitchen')).toContainText('On audio call');
  await desktop.reportStatus('offline');
  await expect(phone.getRow('Kitchen')).toContainText('Offline');
});

test('3. Camera deep link: a pairing URL starts the app on Name person', async ({
  phone,
  desktop,
}) => {
  await phone.open({ link: (await desktop.createCode()).url });

  await expect(phone.getText('Who is this?')).toBeVisible();
  await expect(phone.getField('Name')).toBeFocused();
});

test('4. Expired code: scanning shows the expiry message and creates no follow', async ({
  phone,
  desktop,
  servers,
  showToCamera,
}) => {
  await showToCamera((await desktop.createCode({ preApproved: true, ttlSeconds: 1 })).url);
  servers.advanceRelayClock(3_000);
  await phone.open();
  await phone.getButton('Add person').click();

  await expect(phone.getText(INVALID_CODE_MESSAGE)).toBeVisible();
  await expect(phone.getText('It has expired.')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('Know before you knock')).toBeVisible();
  expect(await desktop.listViewers()).toEqual([]);
});

test('11. Camera denied: Scan explains, offers settings and accepts a pasted code', async ({
  phone,
  desktop,
  context,
}) => {
  await context.grantPermissions([]);
  await phone.open();
  await phone.getButton('Add person').click();

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.getField('Paste code').fill((await desktop.createCode()).url);
  await phone.getButton('Continue').click();
  await expect(phone.getText('Who is this?')).toBeVisible();
});

test.describe('with "Kitchen" followed', () => {
  test.beforeEach(async ({ phone, desktop }) => {
    await phone.open();
    await phone.follow(desktop, 'Kitchen');
  });

  test('5. Live update: the row turns to video when a call starts', async ({ phone, desktop }) => {
    await phone.expectLamp('Kitchen', 'free-lit');
    await desktop.reportStatus('video');

    await phone.expectLamp('Kitchen', 'video-lit');
    await expect(phone.getText('1 on a call')).toBeVisible();
  });

  test('6. Heartbeat loss: 90 s after the last report the row is offline with "last seen"', async ({
    phone,
    desktop,
    servers,
  }) => {
    await desktop.reportStatus('free');
    servers.advanceRelayClock(80_000);
    await phone.open();
    await phone.expectLamp('Kitchen', 'free-lit');

    await phone.expectLamp('Kitchen', 'offline-off', 20_000);
    await expect(phone.getRow('Kitchen')).toContainText(/Offline · last seen .*\d\d:\d\d/);
  });

  test('7. Revocation: a disconnected phone shows stopped sharing and Remove', async ({
    phone,
    desktop,
  }) => {
    await removeOnlyViewer(desktop);

    await expect(phone.getRow('Kitchen')).toContainText('Stopped sharing with you');
    await expect(phone.getButton('Remove Kitchen')).toBeVisible();
  });

  test('8. Lock cycle: no alert appears and the status resumes', async ({
    phone,
    page,
    desktop,
  }) => {
    await phone.setSystemState({ isLocked: true });
    await phone.expectLamp('Kitchen', 'free-outline');
    await desktop.reportStatus('audio');
    await phone.setSystemState({ isLocked: false });

    await phone.expectLamp('Kitchen', 'audio-lit');
    expect(await page.getByTestId('banner').or(page.getByRole('dialog')).count()).toBe(0);
  });

  test('9. Rename: a blank name disables Save, and "Office" shows in the list', async ({
    phone,
  }) => {
    await phone.getRow('Kitchen').click();
    await phone.getButton('Rename').click();
    await phone.getField('Name').fill('   ');
    await expect(phone.getButton('Save')).toBeDisabled();

    await phone.saveName('Office');
    await phone.getButton('Back').click();
    await expect(phone.getRows()).toHaveText([/Office/]);
  });

  test('10. Remove: confirming brings back the empty state and unsubscribes', async ({
    phone,
    desktop,
  }) => {
    await phone.removePerson('Kitchen');

    await expect(phone.getText('Know before you knock')).toBeVisible();
    await expect.poll(desktop.listViewers).toEqual([]);
  });
});
