import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { clearSecret, readSecret, writeSecret } from '../src/device/secureStore';

test('holds the last secret until it is cleared', async () => {
  expect(await readSecret()).toBeNull();
  await writeSecret('first');
  await writeSecret('second');
  expect(await readSecret()).toBe('second');
  await clearSecret();
  expect(await readSecret()).toBeNull();
});

test('keeps the secret on this device, readable while locked and without a fingerprint', async () => {
  await writeSecret('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith(expect.any(String), 'secret', {
    service: expect.any(String),
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a failed read is not taken for an empty keychain', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(readSecret()).rejects.toThrow('User interaction is not allowed');
});

test('a refused write or removal throws', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  jest.mocked(resetGenericPassword).mockResolvedValueOnce(false);

  await expect(writeSecret('secret')).rejects.toThrow('did not store');
  await expect(clearSecret()).rejects.toThrow('did not remove');
});
