import { Platform } from 'react-native';
import { Passkey, type PasskeyCreateRequest, type PasskeyError, type PasskeyGetRequest } from 'react-native-passkey';
import type { PasskeyDevice, PasskeyRefusal } from './passkey.types';

const REFUSALS: Record<string, PasskeyRefusal> = {
  UserCancelled: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  NoCredentials: 'noneHere',
  CredentialAlreadyExists: 'alreadyHere',
  NoCreateOption: 'notSetUp',
};

const refusalOf = ({ error }: PasskeyError): PasskeyRefusal => REFUSALS[error] ?? 'failed';

// The platform calls keep iOS from offering a USB security key, which would only puzzle most patients.
export const passkeyDevice: PasskeyDevice = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  isSupported: () => Passkey.isSupported(),
  create: (options) => Passkey.createPlatformKey(options as PasskeyCreateRequest).catch(refusalOf),
  get: (options) => Passkey.getPlatformKey(options as PasskeyGetRequest).catch(refusalOf),
};
