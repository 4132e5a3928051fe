export type PasskeyPlatform = 'ios' | 'android' | 'web';

/** Why the device gave no credential. A browser says `cancelled` also when it has no passkey, on purpose. */
export type PasskeyRefusal = 'cancelled' | 'noneHere' | 'alreadyHere' | 'notSetUp' | 'failed';

/** Options and credentials are WebAuthn's JSON forms, which pass between the server and the device unread. */
export type PasskeyPrompt = (options: unknown) => Promise<object | PasskeyRefusal>;

export interface PasskeyDevice {
  platform: PasskeyPlatform;
  isSupported: () => boolean;
  /** Set if passkeys cannot work at the address that the app was opened at, and would at this one. */
  betterAddress?: string;
  create: PasskeyPrompt;
  get: PasskeyPrompt;
}
