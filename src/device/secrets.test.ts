import { NativeModules } from 'react-native';

const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { secrets } = jest.requireActual('./secrets');

function rejectReads(code, message) {
  const error = Object.assign(new Error(message), { code });
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(error);
}

test('reads the item whose service is the key', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(async ({ service }) => ({
    password: `token of ${service}`,
  }));
  expect(await secrets.readSecret('key')).toBe('token of key');
});

test('a missing item reads as null', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await secrets.readSecret('key')).toBeNull();
});

test.each([
  ['E_AUTH_INVALIDATED', 'Key permanently invalidated'],
  ['E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed. This usually'],
])('an item that can never be decrypted (%s) reads as null', async (code, message) => {
  rejectReads(code, message);
  expect(await secrets.readSecret('key')).toBeNull();
});

test.each([
  'E_AUTH_CANCELED',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
  'E_STORAGE_ACCESS_ERROR',
  'E_INTERNAL_ERROR',
])('a temporary failure (%s) rejects', async code => {
  rejectReads(code, 'Unavailable');
  await expect(secrets.readSecret('key')).rejects.toMatchObject({ code });
});

test('writes an item that is readable while locked and bound to the device', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'key' });
  await secrets.writeSecret('key', 'token');

  const [{ authenticationPrompt, ...options }, , password] =
    nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(password).toBe('token');
  expect(options).toEqual({
    service: 'key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a replacement that is interrupted after its deletion loses no value', async () => {
  const items = new Map([['key', 'old token']]);
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.has(service) && { password: items.get(service) },
  );
  nativeKeychain.setGenericPasswordForOptions.mockImplementation(async ({ service }, _, value) => {
    items.delete(service);
    if (service === 'key') throw new Error('Interrupted');
    return items.set(service, value);
  });

  await expect(secrets.writeSecret('key', 'new token')).rejects.toThrow('Interrupted');
  expect(await secrets.readSecret('key')).toBe('new token');
});

test('a write that stores nothing rejects', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secrets.writeSecret('key', 'token')).rejects.toThrow('did not store');
});

test('deletes the item whose service is the key', async () => {
  await secrets.deleteSecret('key');
  expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'key' });
});
