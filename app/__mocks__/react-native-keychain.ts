import type * as Keychain from 'react-native-keychain';

const enums = jest.requireActual<typeof Keychain>('../../node_modules/react-native-keychain/src/enums');
export const { ACCESSIBLE, STORAGE_TYPE } = enums;

const items = new Map<string, Keychain.UserCredentials>();

/** For tests: a phone that has never had the app. */
export function emptyKeychain(): void {
  items.clear();
}

export const setGenericPassword: typeof Keychain.setGenericPassword = jest.fn(async (username, password, options) => {
  const result = { service: options?.service ?? '', storage: options?.storage ?? STORAGE_TYPE.AES_GCM_NO_AUTH };
  items.set(result.service, { ...result, username, password });
  return result;
});

export const getGenericPassword: typeof Keychain.getGenericPassword = jest.fn(
  async (options) => items.get(options?.service ?? '') ?? false,
);

export const resetGenericPassword: typeof Keychain.resetGenericPassword = jest.fn(async (options) => {
  items.delete(options?.service ?? '');
  return true;
});
