import { SECOND } from '../../../../test/support/testClock';
import { startPairedPhone } from '../../../../test/support/testPhone';

/** Unlocks a phone that follows Kitchen and Office, and returns the undelivered responses. */
async function startHandshake(changeOffice = _office => {}) {
  const { phone, share: kitchen, relay, clock } = await startPairedPhone('free');
  const office = await phone.followNewShare('Office', 'video');
  await phone.setSystemState({ isLocked: true });
  changeOffice(office);

  relay.buffersNewSockets = true;
  await phone.setSystemState({ isLocked: false });
  const socket = relay.latestSocket;
  const [kitchenResponse, officeResponse] = socket.bufferedEvents.splice(0);
  socket.isBuffering = false;
  return { phone, kitchen, clock, socket, kitchenResponse, officeResponse };
}

it('confirms the statuses of a handshake in one update', async () => {
  const { phone, socket, kitchenResponse, officeResponse } = await startHandshake();
  const updates = [];
  phone.runtime.presence.people.subscribe(({ people }) =>
    updates.push(people.map(person => person.isConfirmed)),
  );

  socket.deliverEvent(kitchenResponse);
  socket.deliverEvent(officeResponse);

  expect(updates).toEqual([[true, true]]);
});

it('counts a revocation as a response', async () => {
  const { phone, socket, kitchenResponse, officeResponse } = await startHandshake(office =>
    office.revokeViewer(),
  );

  socket.deliverEvent(kitchenResponse);
  socket.deliverEvent(officeResponse);

  expect(phone.getLamp('Kitchen')).toBe('free-lit');
});

it('stops waiting for a missing response after 200 ms', async () => {
  const { phone, clock, socket, kitchenResponse } = await startHandshake();
  socket.deliverEvent(kitchenResponse);

  await clock.advance(200);

  expect(phone.getLamp('Kitchen')).toBe('free-lit');
});

it('applies a change to a lit lamp at once, while a response is still missing', async () => {
  const { phone, kitchen, clock, socket, kitchenResponse } = await startHandshake();
  socket.deliverEvent(kitchenResponse);
  await clock.advance(SECOND);

  kitchen.reportStatus('video');

  expect(phone.getLamp('Kitchen')).toBe('video-lit');
});

it('lights the newer of two held statuses of one share', async () => {
  const { phone, kitchen, socket, kitchenResponse, officeResponse } = await startHandshake();

  kitchen.reportStatus('video');
  socket.deliverEvent(kitchenResponse);
  socket.deliverEvent(officeResponse);

  expect(phone.getLamp('Kitchen')).toBe('video-lit');
});

it('does not light a held status after the socket has closed', async () => {
  const { phone, clock, socket, kitchenResponse } = await startHandshake();
  socket.deliverEvent(kitchenResponse);

  await phone.setSystemState({ isLocked: true });
  await clock.advance(SECOND);

  expect(phone.getLamp('Kitchen')).toBe('free-outline');
});
