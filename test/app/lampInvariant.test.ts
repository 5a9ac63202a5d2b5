import { createFollowService } from '@features/follows';
import { getStatusAppearance, startPresenceService } from '@features/presence';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { SECOND } from '../support/testClock';
import { TestDevice } from '../support/testDevice';

const HISTORY_COUNT = 10_000;
const SHARE_COUNT = 2;
const MAX_SILENCE_MS = 20 * SECOND;

/** Long enough for a dead socket to be replaced and for a heartbeat timeout to elapse. */
const CONVERGENCE_TIME_MS = 120 * SECOND;

/** A phone and its shares. Each public method except `start` is a step of a random history. */
class Simulation {
  device = new TestDevice();
  relay = this.device.relay;
  shares = Array.from({ length: SHARE_COUNT }, () => this.relay.createShare('free'));
  /** The sockets that have delayed, lost or repeated an event. */
  faultySockets = new Set();

  async start(clockSkewMs) {
    this.device.options.clockSkewMs = clockSkewMs;
    this.restartApp();
    for (const [index, { shareId }] of this.shares.entries()) {
      const { channelToken } = (await this.relay.claimCode({ shareId })).value;
      await this.follows.savePairing({
        pairingId: shareId,
        shareId,
        channelToken,
        displayName: `${index}`,
      });
    }
  }

  reportStatus = (index, status) => this.shares[index].reportStatus(status);
  stopHeartbeats = index => this.shares[index].stopHeartbeats();
  revokeViewer = index => this.shares[index].revokeViewer();
  setLocked = isLocked => this.device.setSystemState({ isLocked });
  setNetwork = hasNetwork => this.device.setSystemState({ hasNetwork });
  advanceTime = seconds => this.device.clock.advance(seconds * SECOND);
  closeSocket = () => this.relay.latestSocket?.closeFromRelay();

  setRelayReachable(isReachable) {
    this.relay.isReachable = isReachable;
  }

  restartApp() {
    const dependencies = this.device.startProcess();
    this.follows = createFollowService(dependencies);
    this.presence = startPresenceService(dependencies, this.follows);
  }

  fetchStatuses(responseDelaySeconds) {
    this.relay.responseDelayMs = responseDelaySeconds * SECOND;
    void this.presence.fetchStatuses();
  }

  makeSocketHalfOpen() {
    for (const socket of this.relay.getOpenSockets()) {
      this.faultySockets.add(socket);
      socket.isHalfOpen = true;
    }
  }

  /** Reports `statuses`, then delivers the events at `eventIndexes`; the others are lost. */
  async reportOverFaultyLink(index, statuses, eventIndexes) {
    for (const socket of this.relay.getOpenSockets()) {
      this.faultySockets.add(socket);
      socket.isBuffering = true;
      for (const status of statuses) this.reportStatus(index, status);

      const events = socket.bufferedEvents.splice(0);
      for (const event of eventIndexes.flatMap(eventIndex => events[eventIndex] ?? [])) {
        socket.deliverEvent(event);
        await this.advanceTime(0);
        assertLitLampsAreConfirmed(this);
      }

      // The responses to any new subscriptions arrive last.
      socket.isBuffering = false;
      for (const event of socket.bufferedEvents.splice(0)) socket.deliverEvent(event);
    }
  }
}

function assertLitLampsAreConfirmed({ device, relay, shares, presence, faultySockets }) {
  for (const person of presence.people.getState().people) {
    if (getStatusAppearance(person).variant !== 'lit') continue;
    const share = shares[Number(person.displayName)];
    const { isLocked, hasNetwork } = device.getSystemState();
    const [socket] = relay.getOpenSockets();

    assert.ok(!isLocked && hasNetwork && socket, 'lit without an open socket');
    assert.ok(
      device.clock.getMonotonicTime() - socket.lastPingMs <= MAX_SILENCE_MS,
      'lit on a dead socket',
    );

    const events = socket.deliveredEvents.filter(event => event.payload.shareId === share.shareId);
    const { seq, lastSeen } = presence.getKnownStatus({
      state: 'active',
      pairingId: share.shareId,
    });
    assert.ok(
      events.some(event => event.name === 'status'),
      'lit before a status event',
    );
    assert.ok(
      events.every(event => event.name !== 'revoked'),
      'lit after a revoked event',
    );
    assert.ok(
      events.every(event => event.payload.seq <= seq),
      'lit after a missed change',
    );
    assert.ok(
      device.clock.getWallTime() - Date.parse(lastSeen) <= 90 * SECOND,
      'lit after the heartbeat timeout',
    );
    if (!faultySockets.has(socket)) assert.equal(person.status, share.getStatus().status);
  }
}

function assertAgreementWithRelay({ shares, presence }) {
  const { people } = presence.people.getState();
  assert.equal(people.length, SHARE_COUNT);
  for (const { displayName, status, isConfirmed } of people) {
    const share = shares[Number(displayName)];
    const isRevoked = share.validTokens.size === 0;
    assert.equal(status, isRevoked ? 'revoked' : share.getStatus().status);
    assert.equal(isConfirmed, !isRevoked);
  }
}

function createStep(weight, methodName, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...parameters) };
}

const shareIndex = fc.nat(SHARE_COUNT - 1);
const callStatus = fc.constantFrom('free', 'video', 'audio', 'offline');
const mostlyTrue = fc.constantFrom(true, true, false);
const step = fc.oneof(
  createStep(8, 'reportStatus', shareIndex, callStatus),
  createStep(
    8,
    'reportOverFaultyLink',
    shareIndex,
    fc.array(callStatus, { minLength: 1, maxLength: 4 }),
    fc.array(fc.nat(3), { maxLength: 5 }),
  ),
  createStep(8, 'advanceTime', fc.constantFrom(1, 5, 11, 21, 31, 80, 91)),
  createStep(
    4,
    'setLocked',
    mostlyTrue.map(isUnlocked => !isUnlocked),
  ),
  createStep(4, 'setNetwork', mostlyTrue),
  createStep(2, 'setRelayReachable', mostlyTrue),
  createStep(2, 'fetchStatuses', fc.nat(9)),
  createStep(2, 'stopHeartbeats', shareIndex),
  createStep(2, 'closeSocket'),
  createStep(2, 'makeSocketHalfOpen'),
  createStep(2, 'restartApp'),
  createStep(1, 'revokeViewer', shareIndex),
);

const history = fc.record({
  steps: fc.array(step, { minLength: 5, maxLength: 25 }),
  clockSkewMs: fc.constantFrom(0, 600 * SECOND, -600 * SECOND),
  jitter: fc.constantFrom(0, 0.5, 0.99),
});

const originalRandom = Math.random;
afterEach(() => {
  Math.random = originalRandom;
});

it(`lights only confirmed lamps, and converges, in ${HISTORY_COUNT} random histories`, async () => {
  let litStepCount = 0;

  await fc.assert(
    fc.asyncProperty(history, async ({ steps, clockSkewMs, jitter }) => {
      Math.random = () => jitter;
      const simulation = new Simulation();
      await simulation.start(clockSkewMs);
      await simulation.advanceTime(0);

      for (const [methodName, ...parameters] of steps) {
        await simulation[methodName](...parameters);
        await simulation.advanceTime(0);
        assertLitLampsAreConfirmed(simulation);
        const { people } = simulation.presence.people.getState();
        if (people.some(person => getStatusAppearance(person).variant === 'lit')) litStepCount += 1;
      }

      await simulation.device.setSystemState({ isLocked: false, hasNetwork: true });
      await simulation.device.clock.advance(CONVERGENCE_TIME_MS);
      assertAgreementWithRelay(simulation);
    }),
    { seed: 20270111, numRuns: HISTORY_COUNT },
  );

  // The invariant would hold trivially if the histories rarely lit a lamp.
  expect(litStepCount).toBeGreaterThan(3 * HISTORY_COUNT);
}, 300_000);
