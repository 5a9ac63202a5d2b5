import { HOUR, MINUTE, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone } from '../../../../test/support/testPhone';

async function startWaiting(platform = 'ios') {
  const fixture = await startPairedPhone('video', { platform });
  const { phone, clock } = fixture;
  const followId = phone.getFollowId('Kitchen');
  phone.runtime.alerts.waits.startWait(followId);
  await clock.advance();
  return { ...fixture, followId, isWaiting: () => phone.runtime.alerts.waits.isWaiting(followId) };
}

it.each([
  ['free', 'Kitchen is free'],
  ['offline', 'Kitchen went offline'],
])('alerts once and ends when the person becomes %s', async (status, expectedTitle) => {
  const { phone, share, clock, isWaiting } = await startWaiting();

  share.reportStatus(status);
  await clock.advance(16 * SECOND);

  expect(phone.getAlerts()).toEqual({ titles: [expectedTitle], soundCount: 1 });
  expect(isWaiting()).toBe(false);
});

it('keeps waiting through a short gap and a switch to audio', async () => {
  const { phone, share, clock, isWaiting } = await startWaiting();

  share.reportStatus('free');
  await clock.advance(6 * SECOND);
  share.reportStatus('audio');
  await clock.advance(MINUTE);

  expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 0 });
  expect(isWaiting()).toBe(true);
});

it('sounds once if status notifications are also on', async () => {
  const { phone, share, clock } = await startWaiting();
  phone.runtime.preferences.setState({ notifyAll: true });

  share.reportStatus('free');
  await clock.advance(5 * MINUTE);

  expect(phone.getAlerts().soundCount).toBe(1);
});

it('survives a restart', async () => {
  const { phone, share, clock } = await startWaiting();
  await phone.restartApp();

  share.reportStatus('free');
  await clock.advance(MINUTE);

  expect(phone.getAlerts().titles).toEqual(['Kitchen is free']);
});

it('does not alert after it is cancelled', async () => {
  const { phone, share, clock, followId } = await startWaiting();
  share.reportStatus('free');
  await clock.advance(10 * SECOND);

  phone.runtime.alerts.waits.cancelWait(followId);
  await clock.advance(MINUTE);

  expect(phone.getAlerts().titles).toEqual([]);
});

it('expires after 3 hours', async () => {
  const { clock, isWaiting } = await startWaiting();

  await clock.advance(3 * HOUR - 1);
  expect(isWaiting()).toBe(true);
  await clock.advance(1);
  expect(isWaiting()).toBe(false);
});

it('says so when the follow is revoked', async () => {
  const { phone, share, clock } = await startWaiting();

  share.revokeViewer();
  await clock.advance(MINUTE);

  expect(phone.getAlerts()).toEqual({ titles: ['You can no longer see Kitchen'], soundCount: 1 });
});

describe('on a locked Android phone', () => {
  async function startWaitingLocked() {
    const fixture = await startWaiting('android');
    await fixture.phone.setSystemState({ isLocked: true });
    return fixture;
  }

  it('runs the foreground service', async () => {
    const { phone } = await startWaitingLocked();

    expect(phone.getSystemState().serviceNotification).toMatchObject({ body: 'Kitchen' });
  });

  it('fetches every 15 s with the socket closed', async () => {
    const { relay, clock } = await startWaitingLocked();

    await clock.advance(MINUTE);

    expect(relay.getRequests('fetchStatuses').map(request => request.timeMs / SECOND)).toEqual([
      15, 30, 45, 60,
    ]);
    expect(relay.getOpenSockets()).toEqual([]);
  });

  it('alerts within 16 s of the end of the call', async () => {
    const { phone, share, clock } = await startWaitingLocked();
    await clock.advance(SECOND);

    share.reportStatus('free');
    await clock.advance(16 * SECOND);

    expect(phone.getAlerts().titles).toEqual(['Kitchen is free']);
  });

  it('stops the service and the polling when the wait expires', async () => {
    const { phone, relay, clock } = await startWaitingLocked();

    await clock.advance(4 * HOUR);

    expect(phone.getSystemState().serviceNotification).toBeNull();
    expect(relay.getRequests('fetchStatuses').at(-1).timeMs).toBeLessThanOrEqual(3 * HOUR);
  });
});
