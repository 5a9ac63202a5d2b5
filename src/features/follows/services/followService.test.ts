import { DAY, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone } from '../../../../test/support/testPhone';

describe('revocation of one of 15 follows', () => {
  async function followFifteenShares() {
    const fixture = await startPairedPhone('free');
    for (let index = 1; index <= 14; index += 1)
      await fixture.phone.followNewShare(`Room ${index}`);
    return fixture;
  }
  const getLamps = phone => phone.getNames().map(name => phone.getLamp(name));
  const expectedLamps = [...Array(14).fill('free-lit'), 'revoked-off'];

  it('leaves the others live while the app is open', async () => {
    const { phone, share } = await followFifteenShares();

    share.revokeViewer();

    expect(getLamps(phone)).toEqual(expectedLamps);
  });

  it('is found on the next connection if the app was closed', async () => {
    const { phone, share } = await followFifteenShares();
    await phone.setSystemState({ isLocked: true });
    share.revokeViewer();

    await phone.restartApp();
    await phone.setSystemState({ isLocked: false });

    expect(getLamps(phone)).toEqual(expectedLamps);
  });
});

describe('removal', () => {
  async function removeOffline() {
    const fixture = await startPairedPhone('free');
    await fixture.phone.setSystemState({ hasNetwork: false });
    fixture.phone.runtime.follows.removeFollow(fixture.phone.getFollowId('Kitchen'));
    await fixture.phone.restartApp();
    return fixture;
  }

  it('leaves no token, name or shareId on the device', async () => {
    const { phone, share, clock } = await startPairedPhone();

    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await clock.advance();

    expect(phone.storedSecrets.size).toBe(0);
    expect([...phone.storedValues.values()].join()).not.toMatch(
      new RegExp(`Kitchen|${share.shareId}`),
    );
  });

  it('sends a queued unsubscribe when the network returns after a restart', async () => {
    const { phone, share } = await removeOffline();
    expect(share.validTokens.size).toBe(1);

    await phone.setSystemState({ hasNetwork: true });

    expect(share.validTokens.size).toBe(0);
  });

  it('sends a queued unsubscribe on the next foreground', async () => {
    const { phone, share, relay } = await startPairedPhone();
    relay.isReachable = false;
    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await phone.setSystemState({ isLocked: true });
    relay.isReachable = true;

    await phone.setSystemState({ isLocked: false });

    expect(share.validTokens.size).toBe(0);
  });

  it('leaves a new follow of the same share alone when the unsubscribe is sent late', async () => {
    const { phone, share, relay } = await removeOffline();
    const [oldToken] = share.validTokens;
    const failingDelete = jest
      .spyOn(relay, 'deleteFollow')
      .mockResolvedValue({ ok: false, code: 'unreachable' });
    await phone.setSystemState({ hasNetwork: true });
    await phone.followShare(share, 'Kitchen');
    failingDelete.mockRestore();

    await phone.restartApp();

    expect(relay.getRequests('deleteFollow').at(-1).body.channelToken).toBe(oldToken);
    expect([...phone.storedSecrets.values()]).not.toContain(oldToken);
    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });

  it('ignores a late revoked event of the previous pairing', async () => {
    const { phone, share, relay, clock } = await startPairedPhone('free');
    await phone.followNewShare('Office');
    relay.latestSocket.isBuffering = true;
    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await phone.followShare(share, 'Kitchen');

    await clock.advance(15 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });
});

describe('token refresh', () => {
  async function restartDaysLater(phone, dayCount) {
    phone.options.clockSkewMs = dayCount * DAY;
    await phone.restartApp();
  }

  it('does not run before a week has passed', async () => {
    const { phone, relay } = await startPairedPhone();

    await restartDaysLater(phone, 6);

    expect(relay.getRequests('refreshToken')).toEqual([]);
  });

  it('stores the new token after a week', async () => {
    const { phone } = await startPairedPhone();

    await restartDaysLater(phone, 7);

    expect([...phone.storedSecrets.values()]).toEqual(['channel-token-2']);
  });

  it('keeps the old token if the response is lost', async () => {
    const { phone, relay } = await startPairedPhone();
    relay.dropsResponses = true;

    await restartDaysLater(phone, 7);

    expect(relay.getRequests('refreshToken')).toHaveLength(1);
    expect([...phone.storedSecrets.values()]).toEqual(['channel-token-1']);
  });

  it('marks the follow as revoked on the 403 of the relay', async () => {
    const { phone, share, clock } = await startPairedPhone();
    share.validTokens.clear();
    phone.options.clockSkewMs = 7 * DAY;

    await clock.advance(15 * SECOND);

    expect(phone.getLamp('Kitchen')).toBe('revoked-off');
  });
});

describe('secure storage', () => {
  it('is read again after it was locked', async () => {
    const { phone, clock } = await startPairedPhone('free');
    phone.isSecretStorageLocked = true;
    await phone.restartApp();
    expect(phone.getLamp('Kitchen')).toBe('free-outline');

    phone.isSecretStorageLocked = false;
    await clock.advance(SECOND);

    expect(phone.getLamp('Kitchen')).toBe('free-lit');
  });

  it('keeps the name of a follow whose token is gone', async () => {
    const { phone } = await startPairedPhone();
    phone.storedSecrets.clear();

    await phone.restartApp();

    expect(phone.getSentence('Kitchen')).toBe('Kitchen, Needs pairing again');
  });

  it('is the only storage that holds a channel token', async () => {
    const { phone } = await startPairedPhone();

    expect([...phone.storedValues.values()].join()).not.toContain('channel-token');
  });
});

it('is live at once, under the same id, when a revoked follow is paired again', async () => {
  const { phone, share } = await startPairedPhone('free');
  const followId = phone.getFollowId('Kitchen');
  share.revokeViewer();

  await phone.followShare(share, 'Kitchen');

  expect(phone.getPeople()).toMatchObject([{ followId, status: 'free', isConfirmed: true }]);
});
