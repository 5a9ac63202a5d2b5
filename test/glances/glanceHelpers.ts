import { createFrame } from '@features/glances';
import { startPairedPhone } from '../support/testPhone';

export const getDocument = phone => phone.getSystemState().glanceDocument;
export const getWallTime = phone => phone.runtime.dependencies.clock.getWallTime();

/** Returns each item's name, status and lamp variant, such as "Kitchen free-lit". */
export function listLamps(frame) {
  return frame.items.map(({ person, lamp }) => `${person.name} ${person.status}-${lamp.variant}`);
}

/** Returns what the last published document shows after `elapsedMs` with no further publication. */
export function getFrame(phone, { elapsedMs = 0, followIds = [], capacity = 8 } = {}) {
  return createFrame(getDocument(phone), { followIds, capacity }, getWallTime(phone) + elapsedMs);
}

/** Sends a heartbeat that reveals a change, and withholds the status that would follow it. */
export async function revealMissedChange(phone, share) {
  const { shareId, seq, now } = share.getStatus();
  const socket = phone.relay.latestSocket;
  share.stopHeartbeats();
  socket.sendEvent({ name: 'heartbeat', payload: { shareId, seq: seq + 1, now, lastSeen: now } });
  socket.sendEvent = () => {};
  await phone.clock.advance();
}

/** Like startPairedPhone, and publishes without waiting for the batch delay. */
export async function startPublishedPhone(status?, options?) {
  const fixture = await startPairedPhone(status, options);
  await fixture.phone.runtime.glances.publishDocument();
  return fixture;
}
