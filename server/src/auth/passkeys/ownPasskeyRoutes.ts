import { HOUR_MS } from '@protocol/core/calendar';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject } from '@simplewebauthn/server/helpers';
import { z } from 'zod';
import type { Tables } from '../../db/tables';
import { HttpError, notFound } from '../../http/httpError';
import type { Routes } from '../../http/routes';
import { noteEnded } from '../../operations/ledger';
import { randomToken } from '../../secret';
import type { Services } from '../../services';
import { readUser } from '../accounts';
import { countRequest, type RateLimit } from '../rateLimit';
import { CHALLENGE_LIFE_MS, encodedField, openChallenge, takeChallenge } from './challenges';
import { relyingPartyOf, type RelyingParty } from './relyingParty';

const MOST_PASSKEYS = 20;
const TRIES_PER_USER: RateLimit = { name: 'new passkeys per hour', most: 30, windowMs: HOUR_MS };
// ES256, which every phone has, and RS256 for Windows Hello.
const ALGORITHMS = [-7, -257];

const platformField = z.enum(['ios', 'android', 'web']);

const passkeySchema = z.object({
  id: z.string(),
  platform: platformField,
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

const attestationSchema = z.object({
  id: encodedField(1400),
  response: z.object({ clientDataJSON: encodedField(4000), attestationObject: encodedField(16_000) }),
});

const present = (row: Tables['passkeys']): z.output<typeof passkeySchema> => ({
  id: row.id,
  platform: row.platform,
  createdAt: new Date(row.created_at).toISOString(),
  lastUsedAt: row.last_used_at === null ? null : new Date(row.last_used_at).toISOString(),
});

const passkeysOf = ({ db }: Services, userId: string): Promise<Tables['passkeys'][]> =>
  db.selectFrom('passkeys').selectAll().where('user_id', '=', userId).orderBy('created_at', 'desc').execute();

const requireRoom = (held: unknown[]): void => {
  if (held.length >= MOST_PASSKEYS) {
    throw new HttpError(409, `An account can have ${MOST_PASSKEYS} passkeys. Remove one first`);
  }
};

const credentialIn = async (
  { id, response }: z.output<typeof attestationSchema>,
  party: RelyingParty,
  expectedChallenge: string,
): Promise<WebAuthnCredential | undefined> => {
  // No attestation is asked for. Checking the makers' formats would fetch addresses named in the caller's certificates.
  const format = decodeAttestationObject(Uint8Array.from(Buffer.from(response.attestationObject, 'base64url'))).get(
    'fmt',
  );
  if (format !== 'none' && format !== 'packed') {
    return undefined;
  }
  const { registrationInfo } = await verifyRegistrationResponse({
    ...party,
    expectedChallenge,
    supportedAlgorithmIDs: ALGORITHMS,
    response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
  });
  return registrationInfo?.credential.id === id ? registrationInfo.credential : undefined;
};

export const ownPasskeyRoutes: Routes = (api, services) => {
  const { db, settings, now } = services;

  api.get(
    '/me/passkeys',
    {
      schema: {
        summary: "The user's passkeys, newest first",
        response: { 200: z.object({ items: z.array(passkeySchema) }) },
      },
    },
    async ({ patient }) => ({ items: (await passkeysOf(services, patient.id)).map(present) }),
  );

  api.post(
    '/me/passkeys/options',
    { schema: { summary: "Begin adding a passkey. The reply is WebAuthn's creation options, as JSON" } },
    async (request) => {
      await countRequest(services, TRIES_PER_USER, request.patient.id);
      const { id, email, displayName } = await readUser(services, request.patient.id);
      const held = await passkeysOf(services, id);
      requireRoom(held);
      const options = await generateRegistrationOptions({
        rpName: 'Patient Protocol',
        rpID: relyingPartyOf(settings, request).expectedRPID,
        userID: new TextEncoder().encode(id),
        userName: email,
        userDisplayName: displayName || email,
        excludeCredentials: held.map(({ credential_id }) => ({ id: credential_id })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
        supportedAlgorithmIDs: ALGORITHMS,
        timeout: CHALLENGE_LIFE_MS,
      });
      return openChallenge(services, options, id);
    },
  );

  api.post(
    '/me/passkeys',
    {
      schema: {
        summary: "Add a passkey, from WebAuthn's credential as JSON",
        body: z.object({ credential: attestationSchema, platform: platformField }),
        response: { 200: passkeySchema },
      },
    },
    async (request) => {
      const { patient, body } = request;
      const party = relyingPartyOf(settings, request);
      requireRoom(await passkeysOf(services, patient.id));
      const challenge = await takeChallenge(services, body.credential.response.clientDataJSON, patient.id);
      const credential = challenge && (await credentialIn(body.credential, party, challenge).catch(() => undefined));
      if (!credential) {
        throw new HttpError(400, 'credential: It was not accepted. Ask for new options and try again');
      }
      const added = await db
        .insertInto('passkeys')
        .values({
          id: randomToken(12),
          user_id: patient.id,
          credential_id: credential.id,
          public_key: Buffer.from(credential.publicKey).toString('base64url'),
          counter: credential.counter,
          platform: body.platform,
          created_at: now(),
        })
        .onConflict((conflict) => conflict.column('credential_id').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!added) {
        throw new HttpError(409, 'This passkey was already added');
      }
      return present(added);
    },
  );

  api.delete(
    '/me/passkeys/:id',
    { schema: { summary: 'Remove a passkey', params: z.object({ id: z.string() }) } },
    async ({ patient, params: { id } }, reply) => {
      if (!(await passkeysOf(services, patient.id)).some((passkey) => passkey.id === id)) {
        throw notFound();
      }
      await noteEnded(settings, 'passkey', id);
      await db.deleteFrom('passkeys').where('id', '=', id).execute();
      return reply.code(204).send();
    },
  );
};
