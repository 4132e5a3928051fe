import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

const sha256 = (data) => createHash('sha256').update(data).digest();
const bytesOf = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** One passkey in software, which answers as a device at `origin` would. `quirks` make an answer wrong in one way. */
export const newAuthenticator = (origin) => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  let userHandle;

  const common = (type, challenge, rpId, flags, { isVerified = true, counter = 0, ...quirks }) => {
    const state = Buffer.from([flags | PRESENT | (isVerified ? VERIFIED : 0), 0, 0, 0, counter]);
    const clientData = JSON.stringify({ type, challenge, origin: quirks.origin ?? origin });
    return [Buffer.from(clientData), Buffer.concat([sha256(quirks.rpId ?? rpId), state])];
  };

  return {
    create: ({ challenge, rp, user }, quirks = {}) => {
      userHandle = user.id;
      const [clientData, head] = common('webauthn.create', challenge, rp.id, HAS_KEY, quirks);
      const { x, y } = publicKey.export({ format: 'jwk' });
      const key = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, bytesOf(x)],
        [-3, bytesOf(y)],
      ]);
      const authData = Buffer.concat([head, Buffer.alloc(16), Buffer.from([0, id.length]), id, isoCBOR.encode(key)]);
      const attestation = { fmt: quirks.format ?? 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
      const attestationObject = encoded(isoCBOR.encode(new Map(Object.entries(attestation))));
      return { id: encoded(id), response: { clientDataJSON: encoded(clientData), attestationObject } };
    },
    get: ({ challenge, rpId }, quirks = {}) => {
      const [clientData, authData] = common('webauthn.get', challenge, rpId, 0, quirks);
      const signed = Buffer.concat([authData, sha256(quirks.signed ?? clientData)]);
      return {
        id: encoded(id),
        response: {
          clientDataJSON: encoded(clientData),
          authenticatorData: encoded(authData),
          signature: encoded(sign('sha256', signed, privateKey)),
          userHandle: quirks.userHandle ?? userHandle,
        },
      };
    },
  };
};

/** Adds the authenticator's passkey to a signed-in patient's account, and gives the reply. */
export const addPasskey = async (patient, authenticator, quirks = {}) => {
  const { body: options } = await patient.call('POST', '/me/passkeys/options');
  return patient.call('POST', '/me/passkeys', { credential: authenticator.create(options, quirks), platform: 'web' });
};

export const signInWithPasskey = async (server, authenticator, quirks = {}) => {
  const { body: options } = await server.call('POST', '/auth/passkey/options');
  return server.call('POST', '/auth/passkey/verify', authenticator.get(options, quirks));
};
