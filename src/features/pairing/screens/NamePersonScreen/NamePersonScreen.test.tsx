import { formatPairingUrl } from '@doorlight/protocol';
import en from '@shared/i18n/locales/en/app.json';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderApp } from '../../../../../test/support/renderApp';
import { SECOND } from '../../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../../test/support/testPhone';

const PENDING_RESULT = { ok: true, value: { code: 'pending', check: '0412' } };

async function openCode(phone, code = phone.relay.createShare().createCode()) {
  const app = await renderApp(phone);
  await app.runAction(() => phone.controls.openUrl(formatPairingUrl(code)));
  return app;
}

async function enterName(name = 'Kitchen') {
  const phone = await startTestPhone();
  const app = await openCode(phone);
  await app.enterText('Name', name);
  return { phone, app, relay: phone.relay };
}

it('stores the trimmed name, returns to Home and shows a toast', async () => {
  const { app } = await enterName('  Kitchen ');

  await app.pressButton('Save');

  expect(screen.getByRole('button', { name: 'Kitchen, Not on a call, just now' })).toBeVisible();
  expect(screen.getByText('You now follow Kitchen')).toBeVisible();
});

it('waits up to 150 ms for the first status before it returns to Home', async () => {
  const { app, relay } = await enterName();
  relay.buffersNewSockets = true;
  await app.pressButton('Save');

  await app.advanceTime(149);
  expect(screen.queryByText('You now follow Kitchen')).toBeNull();
  await app.advanceTime(1);
  expect(screen.getByText('You now follow Kitchen')).toBeVisible();
});

it('disables Save for a name of 41 characters and says why', async () => {
  await enterName('a'.repeat(41));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Use 40 characters or fewer.')).toBeVisible();
});

it('sends one claim for a double tap', async () => {
  const { app, relay } = await enterName();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await app.runAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(relay.getRequests('claimCode')).toHaveLength(1);
});

it('shows that Save is busy once the claim has taken 300 ms', async () => {
  const { app, relay } = await enterName();
  relay.responseDelayMs = SECOND;
  await app.pressButton('Save');

  await app.advanceTime(299);
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  await app.advanceTime(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

it.each([
  ['the check digits', PENDING_RESULT, /Waiting for approval/],
  ['an error', { ok: false, code: 'unreachable' }, /Couldn't reach Doorlight/],
])('does not replace %s with the busy state', async (_description, claimResult, expectedText) => {
  const { app, relay } = await enterName();
  relay.claimResult = claimResult;
  await app.pressButton('Save');
  // A repeated claim would show the check digits again.
  relay.responseDelayMs = SECOND;

  await app.advanceTime(300);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('dismisses the keyboard when it shows an error', async () => {
  const { app, relay } = await enterName();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  relay.claimResult = { ok: false, code: 'declined' };

  await app.pressButton('Save');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('explains a blank name that is submitted from the keyboard', async () => {
  const app = await openCode(await startTestPhone());

  await app.runAction(() => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

  expect(screen.getByText(en.nameField.errors.blank)).toBeVisible();
});

it('shows the check digits while waiting for approval', async () => {
  const { app, relay } = await enterName();
  relay.claimResult = PENDING_RESULT;

  await app.pressButton('Save');

  expect(screen.getByText('Waiting for approval on the desktop…')).toBeVisible();
  expect(screen.getByLabelText('Check digits 0 4 1 2')).toBeVisible();
});

it('stops repeating the claim after the user goes back', async () => {
  const { app, relay } = await enterName();
  relay.claimResult = PENDING_RESULT;
  await app.pressButton('Save');

  await app.pressButton('Back');
  await app.advanceTime(10 * SECOND);

  expect(relay.getRequests('claimCode')).toHaveLength(1);
});

it('completes a claim that was interrupted by the end of the process', async () => {
  const { phone, app, relay } = await enterName();
  relay.claimResult = PENDING_RESULT;
  await app.pressButton('Save');
  await phone.restartApp();
  screen.unmount();
  relay.claimResult = undefined;

  await renderApp(phone);

  expect(phone.getNames()).toEqual(['Kitchen']);
});

it.each([
  ['declined', /They declined this request/, 'Scan a new code'],
  ['used', /This code was already used/, 'Scan a new code'],
  ['expired', /This code has expired/, 'Scan a new code'],
  ['unknown_code', /This code isn't valid/, 'Scan a new code'],
  ['limit', /A sharing limit was reached/, 'Retry'],
  ['rate_limited', /Too many attempts/, 'Retry'],
  ['unavailable', /Couldn't reach Doorlight/, 'Retry'],
  ['unreachable', /Couldn't reach Doorlight/, 'Retry'],
])('explains the error %s', async (code, expectedMessage, expectedAction) => {
  const { app, relay } = await enterName();
  relay.claimResult = { ok: false, code };

  await app.pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
});

it('retries with the same name after a lost response', async () => {
  const { phone, app, relay } = await enterName();
  relay.dropsResponses = true;
  await app.pressButton('Save');
  relay.dropsResponses = false;

  await app.pressButton('Retry');

  expect(phone.getLamp('Kitchen')).toBe('free-lit');
});

it('holds Save until the network is back', async () => {
  const { phone, app } = await enterName();

  await app.runAction(() => phone.setSystemState({ hasNetwork: false }));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await app.runAction(() => phone.setSystemState({ hasNetwork: true }));
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('reports an expired link before a name is typed', async () => {
  const phone = await startTestPhone();

  await openCode(phone, phone.relay.createShare().createCode(-1));

  expect(screen.getByText(/This code has expired/)).toBeVisible();
});

it('renames a person who is already followed, without a claim', async () => {
  const { phone, share, relay } = await startPairedPhone();
  const app = await openCode(phone, share.createCode());
  expect(screen.getByText(/You already follow Kitchen/)).toBeVisible();

  await app.enterText('Name', 'Pantry');
  await app.pressButton('Rename');

  expect(phone.getNames()).toEqual(['Pantry']);
  expect(relay.getRequests('claimCode')).toHaveLength(1);
});

it('pairs a revoked follow again under its name', async () => {
  const { phone, share } = await startPairedPhone('free');
  share.revokeViewer();
  const app = await openCode(phone, share.createCode());

  await app.pressButton('Save');

  expect(phone.getPeople()).toMatchObject([{ displayName: 'Kitchen', isConfirmed: true }]);
});

it('pairs again if the revocation arrives after the screen has opened', async () => {
  const { phone, share } = await startPairedPhone('free');
  const app = await openCode(phone, share.createCode());
  await app.runAction(() => share.revokeViewer());

  await app.pressButton('Save');

  expect(phone.getLamp('Kitchen')).toBe('free-lit');
});

it('refuses a link to a 21st person and says why', async () => {
  const phone = await startTestPhone();
  for (let index = 1; index <= 20; index += 1) await phone.followNewShare(`Room ${index}`);
  const app = await openCode(phone);

  await app.enterText('Name', 'Kitchen');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/which is the limit/)).toBeVisible();
});
