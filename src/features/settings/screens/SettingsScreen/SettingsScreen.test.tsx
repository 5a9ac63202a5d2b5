import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../test/support/renderApp';
import { startPairedPhone } from '../../../../../test/support/testPhone';

const PERMISSION_HINT = /Notifications are turned off for Doorlight/;

async function openSettings(phone) {
  const app = await renderApp(phone);
  await app.pressButton('Settings');
  return app;
}

describe.each([/^Everyone/, /^Kitchen/])('the notification switch %s', name => {
  it('stays on after a restart', async () => {
    const { phone } = await startPairedPhone();
    await (await openSettings(phone)).toggleSwitch(name);
    screen.unmount();

    await phone.restartApp();
    await openSettings(phone);

    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  it('stays off and shows a hint if the permission is denied', async () => {
    const { phone } = await startPairedPhone('free', {
      initialState: { allowsNotifications: false },
    });
    const app = await openSettings(phone);
    expect(screen.queryByText(PERMISSION_HINT)).toBeNull();

    await app.toggleSwitch(name);

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(screen.getByText(PERMISSION_HINT)).toBeVisible();
  });

  it('turns off when the permission is withdrawn in the system settings', async () => {
    const { phone } = await startPairedPhone();
    const app = await openSettings(phone);
    await app.toggleSwitch(name);

    await app.runAction(() => phone.setSystemState({ isLocked: true, allowsNotifications: false }));
    await app.runAction(() => phone.setSystemState({ isLocked: false }));

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(screen.getByText(PERMISSION_HINT)).toBeVisible();
  });
});

it('has crash reports on until they are switched off', async () => {
  const { phone } = await startPairedPhone();
  const app = await openSettings(phone);
  expect(screen.getByRole('switch', { name: /^Crash reports/ })).toBeChecked();

  await app.toggleSwitch(/^Crash reports/);

  expect(phone.runtime.preferences.getState().diagnostics).toBe(false);
});

it('names the relay beside the privacy statement', async () => {
  const { phone } = await startPairedPhone();
  const app = await openSettings(phone);

  await app.pressButton('About and privacy');

  expect(screen.getByText('Privacy statement')).toBeVisible();
  expect(screen.getByText(/Relay: https:..relay.test/)).toBeVisible();
});
