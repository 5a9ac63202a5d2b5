import { MINUTE, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../test/support/testPhone';

describe('lock and unlock', () => {
  it('closes the socket and unlights the lamp in the background', async () => {
    const { phone, relay } = await startPairedPhone('free');

    await phone.setSystemState({ isLocked: true });

    expect(relay.getOpenSockets()).toEqual([]);
    expect(phone.getLamp('Kitchen')).toBe('free-outline');
  });

  it('never lights the cached "free" after a call started while locked', async () => {
    const { phone, share } = await startPairedPhone('free');
    await phone.setSystemState({ isLocked: true });
    share.reportStatus('video');
    const lamps = [phone.getLamp('Kitchen')];
    phone.runtime.presence.people.subscribe(() => lamps.push(phone.getLamp('Kitchen')));

    await phone.setSystemState({ isLocked: false });

    expect(lamps).toEqual(['free-outline', 'video-lit']);
  });

  it('reports reconnecting only 10 s after the unlock', async () => {
    const { phone, relay, clock } = await startPairedPhone();
    await phone.setSystemState({ isLocked: true });
    relay.isReachable = false;
    await clock.advance(MINUTE);
    await phone.setSystemState({ isLocked: false });

    await clock.advance(10 * SECOND - 1);
    expect(phone.getConnectionState()).toBe('connecting');
    await clock.advance(1);
    expect(phone.getConnectionState()).toBe('reconnecting');
  });

  it('leaves one socket open after rapid lock cycles', async () => {
    const { phone, relay, clock } = await startPairedPhone();

    for (const isLocked of [true, false, true, false]) phone.controls.state.setState({ isLocked });
    await clock.advance();

    expect(relay.getOpenSockets()).toHaveLength(1);
  });
});

describe('a half-open socket', () => {
  it('unlights the lamps within 20 s', async () => {
    const { phone, relay, clock } = await startPairedPhone('free');
    relay.latestSocket.isHalfOpen = true;
    relay.isReachable = false;

    await clock.advance(20 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('free-outline');
  });

  it('is replaced without any user action', async () => {
    const { phone, share, relay, clock } = await startPairedPhone('free');
    relay.latestSocket.isHalfOpen = true;
    share.reportStatus('video');

    await clock.advance(20 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('video-lit');
  });
});

describe('a relay outage', () => {
  async function startOutage() {
    const fixture = await startPairedPhone('free');
    fixture.relay.isReachable = false;
    fixture.relay.latestSocket.closeFromRelay();
    await fixture.clock.advance(MINUTE);
    const times = fixture.relay.getRequests('openSocket').map(request => request.timeMs);
    return { ...fixture, delays: times.slice(1).map((timeMs, index) => timeMs - times[index]) };
  }

  it('backs off from at most 0.5 s to between 2 s and 4 s', async () => {
    const { delays } = await startOutage();

    expect(delays[0]).toBeLessThanOrEqual(500);
    expect(Math.min(...delays.slice(3))).toBeGreaterThanOrEqual(2 * SECOND);
    expect(Math.max(...delays)).toBeLessThanOrEqual(4 * SECOND);
  });

  it('jitters the delay', async () => {
    const { delays } = await startOutage();

    expect(new Set(delays.slice(3)).size).toBeGreaterThan(5);
  });

  it('is live within 4 s of the recovery', async () => {
    const { phone, relay, clock } = await startOutage();

    relay.isReachable = true;
    await clock.advance(4 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });

  it('abandons a handshake that gets no response', async () => {
    const { phone, relay, clock } = await startPairedPhone('free');
    const stalledSocket = { subscribe: jest.fn(), close: jest.fn() };
    jest.spyOn(relay, 'openSocket').mockReturnValueOnce(stalledSocket);
    relay.latestSocket.closeFromRelay();

    await clock.advance(10 * SECOND);

    expect(stalledSocket.close).toHaveBeenCalled();
    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });
});

describe('no network', () => {
  it('shows the cached status with its age', async () => {
    const { phone, clock } = await startPairedPhone('video');

    await phone.setSystemState({ hasNetwork: false });
    await clock.advance(6 * MINUTE);

    expect(phone.getSentence('Kitchen')).toBe(
      'Kitchen, Last known: On video call, updated 6 min ago',
    );
  });

  it('makes no connection attempt', async () => {
    const { phone, relay, clock } = await startPairedPhone();

    await phone.setSystemState({ hasNetwork: false });
    await phone.restartApp();
    await clock.advance(MINUTE);

    expect(relay.getRequests('openSocket')).toHaveLength(1);
  });

  it('reconnects as soon as the network returns', async () => {
    const { phone } = await startPairedPhone('free');
    await phone.setSystemState({ hasNetwork: false });

    await phone.setSystemState({ hasNetwork: true });

    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });
});

it('opens no socket without a follow', async () => {
  const phone = await startTestPhone();

  await phone.clock.advance(MINUTE);

  expect(phone.relay.getRequests('openSocket')).toEqual([]);
});
