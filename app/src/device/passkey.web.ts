import type { PasskeyDevice, PasskeyPrompt, PasskeyRefusal } from './passkey.types';

const REFUSALS: Record<string, PasskeyRefusal> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'alreadyHere',
  ConstraintError: 'notSetUp',
};

const answerOf = async (prompt: () => Promise<Credential | null>): ReturnType<PasskeyPrompt> => {
  try {
    return ((await prompt()) as PublicKeyCredential).toJSON() as object;
  } catch (error) {
    return REFUSALS[(error as Error).name] ?? 'failed';
  }
};

const { hostname, origin } = window.location;

export const passkeyDevice: PasskeyDevice = {
  platform: 'web',
  isSupported: () => typeof window.PublicKeyCredential?.parseRequestOptionsFromJSON === 'function',
  // WebAuthn needs a host name, and this machine has one.
  betterAddress: ['127.0.0.1', '[::1]'].includes(hostname) ? origin.replace(hostname, 'localhost') : undefined,
  create: (options) =>
    answerOf(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options as PublicKeyCredentialCreationOptionsJSON),
      }),
    ),
  get: (options) =>
    answerOf(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options as PublicKeyCredentialRequestOptionsJSON),
      }),
    ),
};
