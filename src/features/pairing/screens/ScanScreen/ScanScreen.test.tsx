import { formatPairingUrl } from '@doorlight/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderApp } from '../../../../../test/support/renderApp';
import { SECOND } from '../../../../../test/support/testClock';
import { startTestPhone } from '../../../../../test/support/testPhone';

const TestScanner = props => <View testID="scanner" {...props} />;

async function openScan(services = {}) {
  const phone = await startTestPhone({ services: { QrScanner: TestScanner, ...services } });
  const app = await renderApp(phone);
  await app.pressButton('Add person');
  return {
    phone,
    app,
    validUrl: formatPairingUrl(phone.relay.createShare().createCode()),
    decodeText: text =>
      app.runAction(() => fireEvent(screen.getByTestId('scanner'), 'decode', text)),
  };
}

it('gives one haptic and opens Name person for a valid code', async () => {
  const { phone, validUrl, decodeText } = await openScan();

  await decodeText(validUrl);

  expect(screen.getByText('Who is this?')).toBeVisible();
  expect(phone.getSystemState().hapticCount).toBe(1);
});

it('decodes a code without a network', async () => {
  const { phone, app, validUrl, decodeText } = await openScan();
  await app.runAction(() => phone.setSystemState({ hasNetwork: false }));

  await decodeText(validUrl);

  expect(screen.getByText('Who is this?')).toBeVisible();
});

it('shows one toast for an invalid code that stays in view', async () => {
  const { phone, app, decodeText } = await openScan();
  const toasts = [];
  phone.runtime.toasts.state.subscribe(({ toast }) => toast && toasts.push(toast.message));

  for (let second = 0; second < 30; second += 1) {
    await decodeText('WIFI:S:Home;;');
    await app.advanceTime(SECOND);
  }

  expect(toasts).toEqual(["This code isn't valid — show a fresh code on the desktop"]);
});

it('keeps scanning after an invalid code', async () => {
  const { validUrl, decodeText } = await openScan();
  await decodeText('WIFI:S:Home;;');

  await decodeText(validUrl);

  expect(screen.getByText('Who is this?')).toBeVisible();
});

it('offers the paste field when the camera fails', async () => {
  const { app } = await openScan();

  await app.runAction(() => fireEvent(screen.getByTestId('scanner'), 'error'));

  expect(screen.getByText("The camera isn't available")).toBeVisible();
  expect(screen.getByLabelText('Paste code')).toHaveDisplayValue('');
});

it('starts the camera on return from the system settings', async () => {
  const permissions = { requestPermission: async () => false, checkPermission: async () => true };
  const { phone, app } = await openScan({ permissions });
  expect(screen.queryByTestId('scanner')).toBeNull();

  await app.runAction(() => phone.setSystemState({ isLocked: true }));
  await app.runAction(() => phone.setSystemState({ isLocked: false }));

  expect(screen.getByTestId('scanner').props.isActive).toBe(true);
});

describe('Paste code', () => {
  it('accepts a code from the clipboard', async () => {
    const clipboard = { readText: jest.fn() };
    const { app, validUrl } = await openScan({ clipboard });
    clipboard.readText.mockResolvedValue(`My code is "${validUrl}".`);

    await app.pressButton('Paste code');

    expect(screen.getByText('Who is this?')).toBeVisible();
  });

  it('does not display unrelated clipboard text', async () => {
    const { app } = await openScan({ clipboard: { readText: async () => 'a password' } });

    await app.pressButton('Paste code');

    expect(screen.getByLabelText('Paste code')).toHaveDisplayValue('');
  });

  it('names the cause of a rejection', async () => {
    const { app, validUrl } = await openScan();
    await app.pressButton('Paste code');

    await app.enterText('Paste code', validUrl.slice(0, 40));
    await app.pressButton('Continue');

    expect(screen.getByText(/Part of it is missing/)).toBeVisible();
  });
});
