import { MINUTE, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../test/support/testPhone';

describe('event order', () => {
  async function bufferReports(...statuses) {
    const fixture = await startPairedPhone('audio');
    const socket = fixture.relay.latestSocket;
    socket.isBuffering = true;
    for (const status of statuses) fixture.share.reportStatus(status);
    return { ...fixture, socket, events: socket.bufferedEvents.splice(0) };
  }

  it('ignores a status that a higher seq has overtaken', async () => {
    const { phone, socket, events } = await bufferReports('free', 'video');

    for (const event of events.reverse()) socket.deliverEvent(event);

    expect(phone.getLamp('Kitchen')).toBe('video-lit');
  });

  it('ignores a repeated status after the heartbeat timeout', async () => {
    const { phone, share, socket, events, clock } = await bufferReports('free');
    socket.deliverEvent(events[0]);
    share.stopHeartbeats();
    await clock.advance(2 * MINUTE);

    socket.deliverEvent(events[0]);

    expect(phone.getLamp('Kitchen')).toBe('offline-off');
  });

  it('unlights the lamp when a heartbeat reveals a lost status', async () => {
    const { phone, socket, events } = await bufferReports('video', 'video');

    socket.deliverEvent(events[1]);

    expect(phone.getLamp('Kitchen')).toBe('audio-outline');
  });

  it('subscribes again after such a heartbeat', async () => {
    const { phone, socket, events, clock } = await bufferReports('video', 'video');
    socket.isBuffering = false;

    socket.deliverEvent(events[1]);
    await clock.advance();

    expect(phone.getLamp('Kitchen')).toBe('video-lit');
  });

  it('does not confirm a late status that is below the seq of a heartbeat', async () => {
    const { phone, socket, events, clock } = await bufferReports('free', 'video', 'video');
    const [freeStatus, , videoHeartbeat] = events;

    socket.deliverEvent(videoHeartbeat);
    socket.deliverEvent(freeStatus);
    await clock.advance();

    expect(phone.getLamp('Kitchen')).toBe('free-outline');
  });

  it('repeats a subscription whose response is lost', async () => {
    const { phone, socket, events, clock } = await bufferReports('video', 'video');
    socket.deliverEvent(events[1]);
    await clock.advance();
    socket.bufferedEvents.length = 0;
    socket.isBuffering = false;

    await clock.advance(3 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('video-lit');
  });

  it('ignores a fetched status that a socket event has overtaken', async () => {
    const { phone, share, relay, clock } = await startPairedPhone('free');
    relay.responseDelayMs = SECOND;
    void phone.runtime.presence.fetchStatuses();
    await clock.advance();

    share.reportStatus('video');
    await clock.advance(SECOND);

    expect(phone.getLamp('Kitchen')).toBe('video-lit');
  });

  it('does not light a fetched status without a socket', async () => {
    const { phone, share } = await startPairedPhone('video');
    await phone.setSystemState({ isLocked: true });
    share.reportStatus('free');

    await phone.runtime.presence.fetchStatuses();

    expect(phone.getLamp('Kitchen')).toBe('free-outline');
  });
});

it.each([
  ['a call', share => share.reportStatus('video'), 'video-lit'],
  ['a revocation', share => share.revokeViewer(), 'free-outline'],
])(
  'does not stay green after %s that cannot be stored',
  async (_event, sendEvent, expectedLamp) => {
    const { phone, share } = await startPairedPhone('free');
    jest.spyOn(phone.storedValues, 'set').mockImplementation(() => {
      throw new Error('The disk is full.');
    });

    expect(() => sendEvent(share)).toThrow('The disk is full.');

    expect(phone.getLamp('Kitchen')).toBe(expectedLamp);
  },
);

describe.each([0, 10 * MINUTE, -10 * MINUTE])('with a clock skew of %i ms', clockSkewMs => {
  it('shows the true duration', async () => {
    const phone = await startTestPhone({ clockSkewMs });
    const share = phone.relay.createShare('video');
    await phone.clock.advance(12 * MINUTE);

    await phone.followShare(share, 'Office');

    expect(phone.getSentence('Office')).toBe('Office, On video call, 12 min');
  });

  it('turns offline 90 s after the last heartbeat', async () => {
    const { phone, share, clock } = await startPairedPhone('free', { clockSkewMs });
    share.stopHeartbeats();

    await clock.advance(90 * SECOND);
    expect(phone.getLamp('Kitchen')).toBe('free-lit');
    await clock.advance(1);
    expect(phone.getLamp('Kitchen')).toBe('offline-off');
  });
});

describe('heartbeat timeout', () => {
  it('counts from the last report, not from the start of the app', async () => {
    const { phone, share, clock } = await startPairedPhone('free');
    share.stopHeartbeats();
    await clock.advance(80 * SECOND);
    await phone.restartApp();

    await clock.advance(10 * SECOND + 1);

    expect(phone.getSentence('Kitchen')).toBe('Kitchen, Offline, last seen 12:00');
  });

  it('is not delayed when the wall clock is set back', async () => {
    const { phone, share, clock } = await startPairedPhone('free');
    share.stopHeartbeats();
    phone.options.clockSkewMs = -10 * MINUTE;

    await clock.advance(91 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('offline-off');
  });

  it('stays the last known status after a restart', async () => {
    const { phone, share, clock } = await startPairedPhone('free');
    share.stopHeartbeats();
    await clock.advance(2 * MINUTE);

    await phone.setSystemState({ hasNetwork: false });
    await phone.restartApp();

    expect(phone.getLamp('Kitchen')).toBe('offline-outline');
  });

  it('has no "last seen" for a share that never reported', async () => {
    const { phone } = await startPairedPhone('offline');

    expect(phone.getSentence('Kitchen')).toBe('Kitchen, Offline');
  });
});
