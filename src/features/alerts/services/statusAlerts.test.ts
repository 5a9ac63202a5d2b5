import { HOUR, MINUTE, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../test/support/testPhone';

async function startNotifyingPhone(status, options) {
  const fixture = await startPairedPhone(status, options);
  fixture.phone.runtime.preferences.setState({ notifyAll: true });
  await fixture.clock.advance(5 * MINUTE);
  return fixture;
}

async function postIsFree(options) {
  const fixture = await startNotifyingPhone('video', options);
  fixture.share.reportStatus('free');
  await fixture.clock.advance(16 * SECOND);
  expect(fixture.phone.getAlerts()).toEqual({ titles: ['Kitchen is free'], soundCount: 1 });
  return fixture;
}

it.each([
  [false, false, []],
  [true, false, ['Kitchen is free']],
  [false, true, ['Kitchen is free']],
])('with notify=%s and notifyAll=%s posts %j', async (notify, notifyAll, expectedTitles) => {
  const { phone, share, clock } = await startPairedPhone('video');
  phone.runtime.follows.updateFollow(phone.getFollowId('Kitchen'), { notify });
  phone.runtime.preferences.setState({ notifyAll });

  share.reportStatus('free');
  await clock.advance(MINUTE);

  expect(phone.getAlerts().titles).toEqual(expectedTitles);
});

it.each([0, 10 * MINUTE, -10 * MINUTE])(
  'announces after 15 s with a clock skew of %i ms',
  async clockSkewMs => {
    const { phone, share, clock } = await startNotifyingPhone('video', { clockSkewMs });
    share.reportStatus('free');

    await clock.advance(15 * SECOND - 1);
    expect(phone.getAlerts().titles).toEqual([]);
    await clock.advance(SECOND);
    expect(phone.getAlerts().titles).toEqual(['Kitchen is free']);
  },
);

it('does not announce 6 s of free between two calls', async () => {
  const { phone, share, clock } = await startNotifyingPhone('video');

  share.reportStatus('free');
  await clock.advance(6 * SECOND);
  share.reportStatus('video');
  await clock.advance(5 * MINUTE);

  expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 0 });
});

it('does not announce free when a half-open socket hides the next call', async () => {
  const { phone, share, relay, clock } = await startNotifyingPhone('video');
  share.reportStatus('free');
  relay.latestSocket.isHalfOpen = true;

  await clock.advance(6 * SECOND);
  share.reportStatus('video');
  await clock.advance(MINUTE);

  expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 0 });
});

it('announces a heartbeat timeout as offline', async () => {
  const { phone, share, clock } = await startNotifyingPhone('free');

  share.stopHeartbeats();
  await clock.advance(91 * SECOND);

  expect(phone.getAlerts().titles).toEqual(['Kitchen went offline']);
});

describe('after "is free" was posted', () => {
  it('withdraws it as soon as a call starts', async () => {
    const { phone, share, clock } = await postIsFree();
    await clock.advance(20 * SECOND);

    share.reportStatus('audio');
    await clock.advance();

    expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 1 });
  });

  it('withdraws it when a heartbeat reveals a missed change', async () => {
    const { phone, share, relay, clock } = await postIsFree();
    relay.latestSocket.isBuffering = true;
    share.reportStatus('audio');
    share.reportStatus('audio');

    relay.latestSocket.deliverEvent(relay.latestSocket.bufferedEvents[1]);
    await clock.advance();

    expect(phone.getAlerts().titles).toEqual([]);
  });

  it('posts the next change within 60 s without sound, also after a restart', async () => {
    const { phone, share, clock } = await postIsFree();
    await phone.restartApp();

    share.reportStatus('audio');
    await clock.advance(5 * MINUTE);

    expect(phone.getAlerts()).toEqual({ titles: ['Kitchen is on an audio call'], soundCount: 1 });
  });

  it('sounds again after 60 s', async () => {
    const { phone, share, clock } = await postIsFree();
    await clock.advance(MINUTE);

    share.reportStatus('audio');
    await clock.advance(16 * SECOND);

    expect(phone.getAlerts()).toEqual({ titles: ['Kitchen is on an audio call'], soundCount: 2 });
  });

  it('does not post it again when a fetch and a push deliver the same change', async () => {
    const { phone } = await postIsFree();
    await phone.setSystemState({ isLocked: true, notifications: [] });

    await Promise.all([phone.controls.runBackgroundFetch(), phone.controls.sendSilentPush()]);

    expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 1 });
  });

  it('withdraws it when the follow is revoked', async () => {
    const { phone, share, clock } = await postIsFree();

    share.revokeViewer();
    await clock.advance();

    expect(phone.getAlerts().titles).toEqual([]);
  });

  it('withdraws it when the person is removed', async () => {
    const { phone, clock } = await postIsFree();

    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await clock.advance();

    expect(phone.getAlerts().titles).toEqual([]);
  });
});

describe('no sound', () => {
  it('for the first status after pairing', async () => {
    const phone = await startTestPhone();
    phone.runtime.preferences.setState({ notifyAll: true });

    await phone.followNewShare('Kitchen', 'video');
    await phone.clock.advance(MINUTE);

    expect(phone.getAlerts()).toEqual({ titles: [], soundCount: 0 });
  });

  it('for a change that is found on a reconnect', async () => {
    const { phone, share, clock } = await startNotifyingPhone('video');
    await phone.setSystemState({ isLocked: true });
    share.reportStatus('free');

    await phone.setSystemState({ isLocked: false });
    await clock.advance(MINUTE);

    expect(phone.getAlerts()).toEqual({ titles: ['Kitchen is free'], soundCount: 0 });
  });

  it('for a change that is fetched after an overnight outage', async () => {
    const { phone, share, clock } = await startNotifyingPhone('video');
    await phone.setSystemState({ isLocked: true });
    share.reportStatus('free');
    await clock.advance(8 * HOUR);

    await phone.controls.runBackgroundFetch();

    expect(phone.getAlerts()).toEqual({ titles: ['Kitchen is free'], soundCount: 0 });
  });
});

it.each(['<b>Al</b> & {{x}}', '{{name}}', '$t(appName)', '$& $1'])(
  'shows the name %s as typed',
  async displayName => {
    const { phone, share, clock } = await startNotifyingPhone('video');
    phone.runtime.follows.updateFollow(phone.getFollowId('Kitchen'), { displayName });

    share.reportStatus('free');
    await clock.advance(MINUTE);

    expect(phone.getAlerts().titles).toEqual([`${displayName} is free`]);
  },
);

it('uses the language of the device', async () => {
  const { phone, share, clock } = await startNotifyingPhone('video', { languageTags: ['fr-CA'] });

  share.reportStatus('free');
  await clock.advance(MINUTE);

  expect(phone.getSystemState().notifications).toMatchObject([
    { title: 'Kitchen est libre', body: 'Depuis 12:05' },
  ]);
});
