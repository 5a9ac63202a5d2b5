import { MINUTE } from '../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../test/support/testPhone';

it('sorts by video, audio, free, offline and revoked, then by name', async () => {
  const phone = await startTestPhone();
  (await phone.followNewShare('Annex', 'video')).revokeViewer();
  await phone.followNewShare('Attic', 'offline');
  await phone.followNewShare('Porch', 'free');
  await phone.followNewShare('kitchen', 'free');
  await phone.followNewShare('Studio', 'audio');
  await phone.followNewShare('Workshop', 'video');

  expect(phone.getNames()).toEqual(['Workshop', 'Studio', 'kitchen', 'Porch', 'Attic', 'Annex']);
});

it.each([
  ['de-DE', ['Ärmel', 'Raum 2', 'Raum 10']],
  ['sv-SE', ['Raum 2', 'Raum 10', 'Ärmel']],
])('sorts names by the rules of %s', async (languageTag, expectedNames) => {
  const phone = await startTestPhone({ languageTags: [languageTag] });

  for (const name of ['Raum 10', 'Ärmel', 'Raum 2']) await phone.followNewShare(name);

  expect(phone.getNames()).toEqual(expectedNames);
});

it('does not notify its subscribers of a heartbeat', async () => {
  const { phone, clock } = await startPairedPhone();
  const listener = jest.fn();
  phone.runtime.presence.people.subscribe(listener);

  await clock.advance(5 * MINUTE);

  expect(listener).not.toHaveBeenCalled();
});
