import type { Passkey as Library } from 'react-native-passkey';

// The library rejects with plain objects, not with errors.
const cancelled = () => Promise.reject({ error: 'UserCancelled', message: 'The user cancelled the request.' });

export const Passkey: Pick<typeof Library, 'isSupported' | 'createPlatformKey' | 'getPlatformKey'> = {
  isSupported: jest.fn(() => true),
  createPlatformKey: jest.fn(cancelled),
  getPlatformKey: jest.fn(cancelled),
};
