import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'org.patientprotocol.app.session';
const account = 'session';

/** Null means that nothing is stored. A keychain that cannot be read throws. */
export async function readSecret(): Promise<string | null> {
  const stored = await getGenericPassword({ service });
  return stored === false ? null : stored.password;
}

export async function writeSecret(value: string): Promise<void> {
  const result = await setGenericPassword(account, value, {
    service,
    // Sync goes on while the phone is locked, and a backup must not carry the session to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (result === false) {
    throw new Error('The keychain did not store the session');
  }
}

export async function clearSecret(): Promise<void> {
  if (!(await resetGenericPassword({ service }))) {
    throw new Error('The keychain did not remove the session');
  }
}
