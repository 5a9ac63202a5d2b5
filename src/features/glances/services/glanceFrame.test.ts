import { getFrame, listLamps, startPublishedPhone } from '../../../../test/glances/glanceHelpers';
import { MINUTE } from '../../../../test/support/testClock';
import { startTestPhone } from '../../../../test/support/testPhone';

const listNames = items => items.map(item => item.person.name);

describe.each([-10 * MINUTE, 0, 10 * MINUTE])('with the clock off by %i ms', clockSkewMs => {
  test.each([
    ['free', 5 * MINUTE - 1, 'lit', false],
    ['free', 5 * MINUTE, 'outline', false],
    ['video', 30 * MINUTE - 1, 'lit', false],
    ['video', 30 * MINUTE, 'outline', true],
    ['audio', 30 * MINUTE, 'outline', true],
    ['offline', 30 * MINUTE - 1, 'off', false],
    ['offline', 30 * MINUTE, 'outline', true],
  ])('%s after %i ms is %s (stale: %s)', async (status, elapsedMs, variant, isStale) => {
    const { phone } = await startPublishedPhone(status, { clockSkewMs });
    const frame = getFrame(phone, { elapsedMs });
    expect(listLamps(frame)).toEqual([`Kitchen ${status}-${variant}`]);
    expect(frame.age.isStale).toBe(isStale);
  });
});

test('a screen reader hears that an unlit status is only the last known', async () => {
  const { phone } = await startPublishedPhone();
  const [item] = getFrame(phone, { elapsedMs: 5 * MINUTE }).items;
  expect(item.sentence).toBe('Kitchen, Last known: Not on a call');
});

test('with nobody followed, the prompt leads to Scan', async () => {
  const expected = { items: [], age: null, prompt: 'Add a person', url: 'doorlight://scan' };
  expect(getFrame(await startTestPhone())).toMatchObject(expected);
});

describe('with five people', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await startPublishedPhone());
    await phone.followNewShare('Attic', 'offline');
    await phone.followNewShare('Den', 'free');
    await phone.followNewShare('Office', 'audio');
    await phone.followNewShare('Studio', 'video');
    await phone.runtime.glances.publishDocument();
  });

  test('no choice shows the busiest people', () => {
    const { grid } = getFrame(phone, { capacity: 4 });
    expect(grid.map(listNames)).toEqual([
      ['Studio', 'Office'],
      ['Den', 'Kitchen'],
    ]);
  });

  test("chosen people are in Home's order, in one column if they fit", () => {
    const followIds = ['Attic', 'Office'].map(phone.getFollowId);
    const { grid } = getFrame(phone, { followIds, capacity: 8 });
    expect(grid.map(listNames)).toEqual([['Office'], ['Attic'], [], []]);
  });

  test('a removed choice is not replaced by someone else', () => {
    const frame = getFrame(phone, { followIds: ['removed-follow-id'], capacity: 1 });
    expect(frame).toMatchObject({ items: [], prompt: 'Touch and hold to choose someone' });
  });

  test('a surface for one person opens Person detail', () => {
    const expected = `doorlight://person/${phone.getFollowId('Studio')}`;
    expect(getFrame(phone, { capacity: 1 }).url).toBe(expected);
  });

  test('a larger surface opens Home, even with one chosen person', () => {
    const followIds = [phone.getFollowId('Studio')];
    expect(getFrame(phone, { followIds, capacity: 4 }).url).toBe('doorlight://home');
  });
});
