import { formatPairingUrl } from '@doorlight/protocol';
import { MINUTE, SECOND } from '../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../test/support/testPhone';

describe.each([10 * MINUTE, -10 * MINUTE])('with a clock skew of %i ms', clockSkewMs => {
  const validateCode = (phone, ttlSeconds) =>
    phone.runtime.pairing.validateCode(
      formatPairingUrl(phone.relay.createShare().createCode(ttlSeconds)),
    );

  it('accepts a fresh code', async () => {
    const phone = await startTestPhone({ clockSkewMs });

    expect(await validateCode(phone, 300)).toMatchObject({ ok: true });
  });

  it('rejects an expired code', async () => {
    const phone = await startTestPhone({ clockSkewMs });

    expect(await validateCode(phone, -1)).toEqual({ ok: false, error: 'expired' });
  });

  it('uses the stored clock offset without a network', async () => {
    const { phone } = await startPairedPhone('free', { clockSkewMs });
    await phone.setSystemState({ hasNetwork: false });
    await phone.restartApp();

    expect([await validateCode(phone, 300), await validateCode(phone, -1)]).toMatchObject([
      { ok: true },
      { ok: false },
    ]);
  });
});

describe('claimFollow', () => {
  it('stores nothing if the response is lost', async () => {
    const phone = await startTestPhone();
    phone.relay.dropsResponses = true;

    expect(await phone.claimShare(phone.relay.createShare(), 'Kitchen')).toBe('unreachable');
    expect(phone.getPeople()).toEqual([]);
  });

  it('stores no follow if the token cannot be written', async () => {
    const phone = await startTestPhone();
    phone.isSecretStorageLocked = true;

    expect(await phone.claimShare(phone.relay.createShare(), 'Kitchen')).toBe('storage');
    expect(phone.getPeople()).toEqual([]);
  });

  it('repeats a request that was cancelled by a lock', async () => {
    const phone = await startTestPhone();
    Object.assign(phone.relay, { responseDelayMs: SECOND, dropsResponses: true });
    const outcome = phone.claimShare(phone.relay.createShare(), 'Kitchen');
    await phone.clock.advance();
    await phone.setSystemState({ isLocked: true });
    await phone.clock.advance(MINUTE);

    phone.relay.dropsResponses = false;
    await phone.setSystemState({ isLocked: false });
    await phone.clock.advance(2 * SECOND);

    expect(await outcome).toBe('paired');
  });
});

describe('an interrupted claim', () => {
  async function startPendingClaim(signal) {
    const phone = await startTestPhone();
    phone.relay.claimResult = { ok: true, value: { code: 'pending', check: '0412' } };
    void phone.claimShare(phone.relay.createShare(), 'Kitchen', signal);
    await phone.clock.advance();
    return phone;
  }

  it('is not resumed after the repeat window', async () => {
    const phone = await startPendingClaim();
    await phone.restartApp();

    await phone.clock.advance(5 * MINUTE);

    expect(phone.runtime.pairing.getInterruptedClaim()).toBeUndefined();
  });

  it('is not resumed after the user aborted it', async () => {
    const controller = new AbortController();
    const phone = await startPendingClaim(controller.signal);

    controller.abort();
    await phone.restartApp();

    expect(phone.runtime.pairing.getInterruptedClaim()).toBeUndefined();
  });
});
