import { once } from 'node:events';
import { expect, test } from './support/fixtures';

test('a change reaches a locked phone by push, and its notification opens Person detail', async ({
  phone,
  page,
  createDesktop,
  servers,
}) => {
  const desktop = await createDesktop('video');
  await phone.open({ pushToken: 'push-token-1' });
  await Promise.all([page.waitForResponse('**/device'), phone.follow(desktop, 'Kitchen')]);
  await phone.getButton('Settings').click();
  await phone.getSwitch('Everyone').click();
  await phone.setSystemState({ isLocked: true });

  const [[pushTokens]] = await Promise.all([
    once(servers.pushes, 'push'),
    desktop.reportStatus('free'),
  ]);
  expect(pushTokens).toEqual(['push-token-1']);
  await page.evaluate(() => window.phoneControls.sendSilentPush());

  const { notifications } = await phone.getSystemState();
  expect(notifications).toMatchObject([{ title: 'Kitchen is free', hasSound: true }]);
  await page.evaluate(id => window.phoneControls.pressNotification(id), notifications[0].id);
  await expect(page.getByTestId('person-detail')).toContainText('Kitchen');
});
