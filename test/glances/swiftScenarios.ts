import { DAY, MINUTE, SECOND } from '../support/testClock';
import { TestPhone } from '../support/testPhone';
import { revealMissedChange } from './glanceHelpers';

export const START_TIME_MS = Date.UTC(2027, 0, 11, 12);

/** Starts a phone whose ids and times are the same on every machine, and follows "Kitchen". */
async function startDeterministicPhone(options = {}) {
  let uuidCount = 0;
  const random = { createUuid: () => `test-uuid-${(uuidCount += 1)}` };
  const phone = new TestPhone({ ...options, services: { random } });
  phone.clock.getWallTime = () => START_TIME_MS + phone.clock.getMonotonicTime();
  await phone.restartApp();
  return { phone, share: await phone.followNewShare('Kitchen') };
}

function defineScenario(prepare = async (_phone, _share) => {}, options = {}) {
  return async () => {
    const { phone, share } = await startDeterministicPhone(options);
    await prepare(phone, share);
    await phone.setSystemState({ isLocked: true });
    return phone;
  };
}

async function followEveryStatus(phone) {
  for (const [name, status] of [
    ['Room 10', 'free'],
    ['Room 9', 'free'],
    ['Studio', 'audio'],
    ['Étage', 'video'],
    ['Attic', 'offline'],
  ]) {
    await phone.clock.advance(SECOND);
    await phone.followNewShare(name, status);
  }
  (await phone.followNewShare('Garage')).revokeViewer();
}

/** Each scenario resolves a locked phone that has published the document of that name. */
export const SCENARIOS = {
  free: defineScenario(),
  empty: defineScenario(phone => phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'))),
  everyStatus: defineScenario(followEveryStatus, { languageTags: ['fr-FR'] }),
  outdated: defineScenario(revealMissedChange),
  timedOut: defineScenario(async (phone, share) => {
    share.stopHeartbeats();
    await phone.clock.advance(91 * SECOND);
  }),
  refreshedToken: defineScenario(async phone => {
    phone.options.clockSkewMs = 7 * DAY;
    await phone.clock.advance(MINUTE);
  }),
  clockAhead: defineScenario(undefined, { clockSkewMs: 10 * MINUTE }),
  clockBehind: defineScenario(undefined, { clockSkewMs: -10 * MINUTE }),
};
