import { migrateStorage } from '@shared/storage/migrateStorage';
import { TestPhone } from '../support/testPhone';
import version1 from './storageVersion1.json';

/** Opens data as format version 1 wrote it. The fixture must never change. */
async function openVersion1(replacedValues = {}) {
  const phone = new TestPhone({ initialState: { hasNetwork: false } });
  phone.options.clockSkewMs = Date.parse(version1.writtenAt) - phone.clock.getWallTime();
  for (const [key, value] of Object.entries(version1.storage)) {
    phone.storedValues.set(key, replacedValues[key] ?? JSON.stringify(value));
  }
  phone.storedSecrets = new Map(Object.entries(version1.secrets));
  await phone.restartApp();
  return phone;
}

describe('format version 1', () => {
  it('opens its follows and snapshots', async () => {
    const phone = await openVersion1();

    expect(phone.getNames().map(name => phone.getSentence(name))).toEqual([
      'Office, Last known: On video call, updated 6 min ago',
      'Garage, Stopped sharing with you',
    ]);
  });

  it('opens its device identity and tokens', async () => {
    const { follows } = (await openVersion1()).runtime;

    expect(follows.deviceId).toBe('device-id-1');
    expect(await follows.readCredentials()).toMatchObject([
      { credentials: { shareId: 'office-share', channelToken: 'office-token' } },
    ]);
  });

  it("opens the user's choices", async () => {
    const { preferences, follows, doorSign, glances, alerts } = (await openVersion1()).runtime;

    expect(preferences.getState()).toEqual({ diagnostics: false, notifyAll: true });
    expect(follows.findByPairingId('office-pairing').notify).toBe(true);
    expect(doorSign.getState()).toEqual({ isActive: true, followIds: ['office'] });
    expect(glances.getWidgetFollowIds('7')).toEqual(['office']);
    expect(alerts.waits.isWaiting('office')).toBe(true);
  });

  it('sends its queued unsubscribe', async () => {
    const phone = await openVersion1();

    await phone.setSystemState({ hasNetwork: true });

    expect(phone.relay.getRequests('deleteFollow')).toMatchObject([
      { body: { shareId: 'attic-share', channelToken: 'attic-token' } },
    ]);
  });
});

describe.each(['{"truncated', '{"id":7}'])('the corrupt value %s', corruptValue => {
  const otherKeys = Object.keys(version1.storage).filter(key => key !== 'follow.office');

  it.each(otherKeys)('in %s does not affect another follow', async key => {
    const phone = await openVersion1({ [key]: corruptValue });

    expect(phone.getNames()).toContain('Office');
    expect(phone.runtime.follows.deviceId).toBe('device-id-1');
  });

  it('in the settings does not turn crash reports back on', async () => {
    const phone = await openVersion1({ settings: corruptValue });

    expect(phone.runtime.preferences.getState().diagnostics).toBe(false);
  });
});

describe('migrateStorage', () => {
  const createStorage = () => new TestPhone().startProcess().device.storage;

  it('records format version 1 on a fresh install', () => {
    const storage = createStorage();

    migrateStorage(storage);

    expect(storage.getString('formatVersion')).toBe('1');
  });

  it('runs each pending migration once, in order', () => {
    const storage = createStorage();
    storage.setString('formatVersion', '2');
    const reachedVersions = [];
    const migrations = [2, 3, 4].map(version => () => reachedVersions.push(version));

    migrateStorage(storage, migrations);
    migrateStorage(storage, migrations);

    expect(reachedVersions).toEqual([3, 4]);
  });
});
