import { formatPersonUrl } from '@shared/navigation/appUrls';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../test/support/renderApp';
import { MINUTE } from '../../../../../test/support/testClock';
import { startPairedPhone } from '../../../../../test/support/testPhone';

async function startSign(status) {
  const fixture = await startPairedPhone(status);
  const app = await renderApp(fixture.phone);
  await app.pressButton('Door sign');
  await app.pressButton('Start door sign');
  return { ...fixture, app };
}

const getTile = () => screen.getByTestId('sign-tile');

it('shows only the chosen people', async () => {
  const { phone } = await startPairedPhone('free');
  await phone.followNewShare('Office', 'video');
  const app = await renderApp(phone);
  await app.pressButton('Door sign');

  await app.toggleSwitch('Kitchen');
  await app.pressButton('Start door sign');

  expect(getTile()).toHaveTextContent(/OfficeOn video callCamera is on/);
});

it('keeps the screen awake until a long press leaves the sign', async () => {
  const { phone, app } = await startSign('free');
  await app.pressButton('Hold to leave');
  expect(phone.getSystemState().isKeptAwake).toBe(true);

  await app.runAction(() => fireEvent(screen.getByLabelText('Hold to leave'), 'longPress'));

  expect(phone.getSystemState().isKeptAwake).toBe(false);
});

it('dims only while everyone is offline', async () => {
  const { phone, share, app } = await startSign('offline');
  expect(phone.getSystemState().isDimmed).toBe(true);

  await app.runAction(() => share.reportStatus('free'));

  expect(phone.getSystemState().isDimmed).toBe(false);
});

it('says that it cannot confirm a status without a network', async () => {
  const { phone, app } = await startSign('free');

  await app.runAction(() => phone.setSystemState({ hasNetwork: false }));

  expect(getTile()).toHaveTextContent(/Can't confirmLast known: Not on a call/);
});

it('comes back after a restart', async () => {
  const { phone } = await startSign('audio');
  screen.unmount();

  await phone.restartApp();
  await renderApp(phone);

  expect(getTile()).toHaveTextContent(/On audio call/);
});

it('stays open when a notification or widget is pressed', async () => {
  const { phone, app } = await startSign('audio');

  await app.runAction(() => phone.controls.openUrl(formatPersonUrl(phone.getFollowId('Kitchen'))));

  expect(getTile()).toBeVisible();
  expect(phone.getSystemState().isKeptAwake).toBe(true);
});

it('accumulates no timers or listeners over repeated outages', async () => {
  const { phone, clock, app } = await startSign('free');
  const resourceCounts = new Set();

  for (let outageIndex = 0; outageIndex < 10; outageIndex += 1) {
    await app.runAction(() => phone.setSystemState({ hasNetwork: false }));
    await app.runAction(() => phone.setSystemState({ hasNetwork: true }));
    await app.advanceTime(5 * MINUTE);
    resourceCounts.add(
      `${clock.countTimers()} timers, ${phone.controls.countListeners()} listeners`,
    );
  }

  expect([...resourceCounts]).toHaveLength(1);
});
