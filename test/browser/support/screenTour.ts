import { expect } from '@playwright/test';
import en from '../../../src/shared/i18n/locales/en/app.json';
import { removeOnlyViewer } from './fixtures';

const MINUTE_MS = 60_000;

/** Keeps `desktops` alive with heartbeats while the relay's clock advances. */
async function advanceRelay(servers, desktops, minutes) {
  for (let minute = 0; minute < minutes; minute += 1) {
    servers.advanceRelayClock(MINUTE_MS);
    for (const [status, desktop] of Object.entries(desktops)) await desktop.reportStatus(status);
  }
}

/** Runs in the page. The permission request succeeds; the scanner then throws while it mounts. */
function makeScannerThrow() {
  const { mediaDevices } = navigator;
  mediaDevices.getUserMedia = async () => {
    mediaDevices.getUserMedia = () => {
      throw new Error('Simulated scanner failure');
    };
    return new MediaStream();
  };
}

/** Opens every screen, dialog and banner once, and calls `inspectScreen(name)` on each. */
export async function tourScreens(
  { phone, servers, createDesktop, showToCamera },
  inspectScreen,
  { text = en, firstName = 'Office' } = {},
) {
  const { page } = phone;
  const pressButton = name => phone.getButton(name).click();
  async function inspectWithText(screenName, visibleText) {
    await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          animation =>
            animation.playState !== 'running' ||
            animation.effect.getTiming().iterations === Infinity,
        ),
    );
    await inspectScreen(screenName);
  }

  servers.advanceRelayClock(-12 * MINUTE_MS);
  const desktops = { video: await createDesktop('video'), free: await createDesktop('free') };
  await advanceRelay(servers, desktops, 9);
  desktops.audio = await createDesktop('audio');
  await advanceRelay(servers, desktops, 3);

  await phone.open();
  await inspectWithText('empty', text.home.emptyMessage);
  await page.context().grantPermissions([]);
  await pressButton(text.home.addPerson);
  await phone.getField(text.scan.pasteCode).fill('doorlight://pair?v=1&s=abc');
  await pressButton(text.actions.continue);
  await inspectWithText('scan-denied', text.scan.errors.incomplete);
  await pressButton(text.actions.back);
  await showToCamera('Not a pairing code, but long enough to look like one when it is drawn.');
  await pressButton(text.home.addPerson);
  await inspectWithText('scan', text.scan.errors.notACode);

  await phone.open();
  await page.evaluate(makeScannerThrow);
  await pressButton(text.home.addPerson);
  await inspectWithText('crash', text.crash.message);

  const revokingDesktop = await createDesktop();
  await phone.open({ link: (await revokingDesktop.createCode()).url });
  await phone.getField(text.nameField.label).fill('Garage');
  await pressButton(text.actions.save);
  await inspectWithText('name-waiting', text.namePerson.waiting);
  await removeOnlyViewer(revokingDesktop);
  await inspectWithText('name-declined', text.namePerson.errors.declined);

  const offlineDesktop = await createDesktop();
  await offlineDesktop.reportStatus('offline');
  await phone.follow(desktops.video, firstName);
  await phone.follow(desktops.audio, 'Studio');
  await phone.follow(desktops.free, 'Kitchen');
  await phone.follow(offlineDesktop, 'Attic');
  await phone.follow(revokingDesktop, 'Garage');
  await removeOnlyViewer(revokingDesktop);
  await phone.open({ link: (await desktops.video.createCode()).url });
  await inspectWithText('name-duplicate', text.namePerson.duplicate.title);
  for (const [status, desktop] of Object.entries(desktops)) await desktop.reportStatus(status);
  await phone.open();
  await inspectWithText('home', text.home.summary.onCall.replace('{{total}}', '2'));

  await phone.swipeRow('Studio', -180);
  await inspectWithText('home-swiped', text.actions.remove);

  await phone.open();
  await phone.getRow(firstName).click();
  await inspectWithText('detail', text.callEnd.start);
  await pressButton(text.callEnd.start);
  await pressButton(text.actions.rename);
  await inspectWithText('detail-rename', text.callEnd.iosDelay);
  await pressButton(text.actions.remove);
  await inspectWithText('remove-dialog', text.remove.message);
  await phone.open();
  await phone.getRow('Garage').click();
  await inspectWithText('detail-revoked', text.detail.revoked);
  await phone.setSystemState({ widgetInSetup: { widgetId: '1', size: 'medium' } });
  await inspectWithText('widget-setup', text.doorSign.people);

  await phone.open();
  await pressButton(text.settings.title);
  await phone.getSwitch(firstName).click();
  await inspectWithText('settings', text.settings.crashReports);
  await phone.setSystemState({ allowsNotifications: false });
  await phone.getSwitch(text.alerts.everyone).click();
  await inspectWithText('settings-denied', text.alerts.permissionDenied);
  await pressButton(text.widgetGuide.title.ios);
  await inspectWithText('widget-guide', text.widgetGuide.lit);
  await pressButton(text.actions.back);
  await pressButton(text.about.title);
  await inspectWithText('about', text.about.privacyStatement);
  await pressButton(text.actions.back);
  await pressButton(text.doorSign.title);
  await inspectWithText('sign-setup', text.doorSign.introduction);
  await pressButton(text.doorSign.start);
  await inspectWithText('sign', text.doorSign.holdToLeave);
  await phone.setSystemState({ hasNetwork: false });
  await inspectWithText('sign-unconfirmed', text.doorSign.unconfirmed);
  await phone.getButton(text.doorSign.holdToLeave).click({ delay: 2_000 });
  await inspectWithText('home-no-network', text.status.revoked);

  await phone.setSystemState({ hasNetwork: true });
  await pressButton(text.doorSign.title);
  for (const name of ['Attic', 'Kitchen', 'Studio']) await phone.getSwitch(name).click();
  await pressButton(text.doorSign.start);
  await desktops.video.reportStatus('video');
  await inspectWithText('sign-single', text.doorSign.devices.video);
}
