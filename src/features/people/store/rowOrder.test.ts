import { SECOND } from '../../../../test/support/testClock';
import { startPairedPhone } from '../../../../test/support/testPhone';
import { createRowOrder } from './rowOrder';

async function startRowOrder() {
  const { phone, clock } = await startPairedPhone('free');
  const studio = await phone.followNewShare('Studio', 'free');
  const order = createRowOrder(phone.runtime.presence.people, clock);
  order.startUpdates();

  const getName = id => phone.getPeople().find(person => person.followId === id)?.displayName;
  const getRowNames = () => order.state.getState().followIds.map(getName);
  return { phone, clock, studio, order, getRowNames };
}

it('moves a row 400 ms after its status changes', async () => {
  const { clock, studio, getRowNames } = await startRowOrder();
  studio.reportStatus('video');

  await clock.advance(399);
  expect(getRowNames()).toEqual(['Kitchen', 'Studio']);
  await clock.advance(1);
  expect(getRowNames()).toEqual(['Studio', 'Kitchen']);
});

it('moves no row until every interaction has ended', async () => {
  const { clock, studio, order, getRowNames } = await startRowOrder();
  studio.reportStatus('video');
  order.setInteraction('touch', true);
  order.setInteraction('scroll', true);

  order.setInteraction('touch', false);
  await clock.advance(SECOND);
  expect(getRowNames()).toEqual(['Kitchen', 'Studio']);
  order.setInteraction('scroll', false);
  await clock.advance(SECOND);
  expect(getRowNames()).toEqual(['Studio', 'Kitchen']);
});

it('appends a new person during an interaction', async () => {
  const { phone, order, getRowNames } = await startRowOrder();
  order.setInteraction('touch', true);

  await phone.followNewShare('Attic', 'video');

  expect(getRowNames()).toEqual(['Kitchen', 'Studio', 'Attic']);
});

it('drops a removed person during an interaction', async () => {
  const { phone, order, getRowNames } = await startRowOrder();
  order.setInteraction('touch', true);

  phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));

  expect(getRowNames()).toEqual(['Studio']);
});
