import { grantSchema } from '@protocol/core/records';
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';
import type { Routes } from '../../http/routes';
import type { Services } from '../../services';
import { countSignInCall } from '../rateLimit';
import { grantFor } from '../sessions';
import { CHALLENGE_LIFE_MS, encodedField, openChallenge, takeChallenge } from './challenges';
import { relyingPartyOf, type RelyingParty } from './relyingParty';

const assertionSchema = z.object({
  id: encodedField(1400),
  response: z.object({
    clientDataJSON: encodedField(4000),
    authenticatorData: encodedField(4000),
    signature: encodedField(4000),
    userHandle: z.string().max(100).nullish(),
  }),
});

/** The id of the user whose passkey made this answer, if it holds. */
const signerOf = async (
  services: Services,
  party: RelyingParty,
  { id, response: { userHandle, ...response } }: z.output<typeof assertionSchema>,
): Promise<string | undefined> => {
  const { db, now } = services;
  const expectedChallenge = await takeChallenge(services, response.clientDataJSON, null);
  const passkey = await db.selectFrom('passkeys').selectAll().where('credential_id', '=', id).executeTakeFirst();
  if (!expectedChallenge || !passkey) {
    return undefined;
  }
  if (userHandle && Buffer.from(userHandle, 'base64url').toString() !== passkey.user_id) {
    return undefined;
  }
  const result = await verifyAuthenticationResponse({
    ...party,
    expectedChallenge,
    response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
    credential: { id, publicKey: Buffer.from(passkey.public_key, 'base64url'), counter: passkey.counter },
  }).catch(() => undefined);
  if (!result?.verified) {
    return undefined;
  }
  const used = await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter, last_used_at: now() })
    .where('id', '=', passkey.id)
    .returning('user_id')
    .executeTakeFirst();
  return used?.user_id;
};

export const passkeySignInRoutes: Routes = (api, services) => {
  api.post(
    '/auth/passkey/options',
    { schema: { summary: "Begin a sign-in with a passkey. The reply is WebAuthn's request options, as JSON" } },
    async (request) => {
      await countSignInCall(services, request);
      // No passkeys are listed: the device offers its own, and the reply says nothing of who has an account.
      const options = await generateAuthenticationOptions({
        rpID: relyingPartyOf(services.settings, request).expectedRPID,
        userVerification: 'required',
        timeout: CHALLENGE_LIFE_MS,
      });
      return openChallenge(services, options, null);
    },
  );

  api.post(
    '/auth/passkey/verify',
    {
      schema: {
        summary: "Sign in with a passkey. The body is WebAuthn's credential, as JSON",
        body: assertionSchema,
        response: { 200: grantSchema },
      },
    },
    async (request) => {
      await countSignInCall(services, request);
      const userId = await signerOf(services, relyingPartyOf(services.settings, request), request.body);
      if (!userId) {
        throw new HttpError(401, 'This passkey was not accepted');
      }
      return grantFor(services, userId);
    },
  );
};
