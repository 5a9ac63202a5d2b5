import { HOUR, MINUTE, SECOND } from '../../../test/support/testClock';
import { startPairedPhone } from '../../../test/support/testPhone';

async function startLockedPhone(options) {
  const fixture = await startPairedPhone('video', options);
  await fixture.phone.followNewShare('Office');
  fixture.phone.runtime.preferences.setState({ notifyAll: true });
  await fixture.phone.setSystemState({ isLocked: true });
  await fixture.phone.restartApp();
  return fixture;
}

describe.each(['runBackgroundFetch', 'sendSilentPush'])('%s in a headless start', trigger => {
  it('makes one request for all follows and opens no socket', async () => {
    const { phone, relay } = await startLockedPhone();

    await phone.controls[trigger]();

    expect(relay.getRequests('fetchStatuses').map(({ body }) => body.follows.length)).toEqual([2]);
    expect(relay.getOpenSockets()).toEqual([]);
  });

  it('posts the notification before it finishes', async () => {
    const { phone, share, clock } = await startLockedPhone();
    share.reportStatus('free');
    await clock.advance(10 * MINUTE);

    await phone.controls[trigger]();

    expect(phone.getAlerts()).toEqual({ titles: ['Kitchen is free'], soundCount: 1 });
  });

  it('applies a revocation', async () => {
    const { phone, share } = await startLockedPhone();
    share.revokeViewer();

    await phone.controls[trigger]();

    expect(phone.getLamp('Kitchen')).toBe('revoked-off');
  });

  it('sends queued unsubscribes', async () => {
    const { phone, share, relay, clock } = await startLockedPhone();
    relay.isReachable = false;
    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await clock.advance();
    relay.isReachable = true;

    await phone.controls[trigger]();

    expect(share.validTokens.size).toBe(0);
  });

  it('changes nothing while secure storage is locked', async () => {
    const { phone } = await startLockedPhone();
    phone.isSecretStorageLocked = true;

    await phone.controls[trigger]();

    expect(phone.getLamp('Kitchen')).toBe('video-outline');
  });

  it('finishes within 25 s if a request hangs', async () => {
    const { phone, relay, clock } = await startLockedPhone();
    relay.responseDelayMs = HOUR;
    const onFinish = jest.fn();

    void phone.controls[trigger]().then(onFinish);
    await clock.advance(25 * SECOND);

    expect(onFinish).toHaveBeenCalled();
  });
});

describe('push', () => {
  it('stays open until a fresh change is announced', async () => {
    const { phone, share, clock } = await startLockedPhone();
    share.reportStatus('free');

    const alertsAtFinish = phone.controls.sendSilentPush().then(() => phone.getAlerts());
    await clock.advance(20 * SECOND);

    expect(await alertsAtFinish).toEqual({ titles: ['Kitchen is free'], soundCount: 1 });
  });

  it('registers the token of the gateway', async () => {
    const { phone, relay } = await startPairedPhone('free', { pushToken: 'push-token-1' });

    expect(relay.getRequests('registerDevice').map(request => request.body)).toEqual([
      { deviceId: phone.runtime.follows.deviceId, pushToken: 'push-token-1' },
    ]);
  });

  it('registers nothing for a null token', async () => {
    const { relay } = await startPairedPhone('free', { pushToken: null });

    expect(relay.getRequests('registerDevice')).toEqual([]);
  });

  it('is optional', async () => {
    const { phone, share } = await startLockedPhone({ services: { push: undefined } });
    share.reportStatus('audio');

    await phone.controls.runBackgroundFetch();

    expect(phone.getLamp('Kitchen')).toBe('audio-outline');
  });
});
