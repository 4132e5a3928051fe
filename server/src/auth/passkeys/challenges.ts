import { MINUTE_MS } from '@protocol/core/calendar';
import { z } from 'zod';
import { hashToken } from '../../secret';
import type { Services } from '../../services';

/** The longest that WebAuthn recommends, for patients who need time with the system's prompt. */
export const CHALLENGE_LIFE_MS = 10 * MINUTE_MS;

export const encodedField = (most: number): z.ZodString =>
  z
    .string()
    .max(most)
    .regex(/^[\w-]+$/, 'Use base64url');

/** Stores the challenge of `options`, and gives them back. `userId` is who is adding a passkey, or null for a sign-in. */
export const openChallenge = async <T extends { challenge: string }>(
  { db, now }: Services,
  options: T,
  userId: string | null,
): Promise<T> => {
  await db
    .insertInto('passkey_challenges')
    .values({ challenge_hash: hashToken(options.challenge), user_id: userId, expires_at: now() + CHALLENGE_LIFE_MS })
    .execute();
  return options;
};

const clientDataSchema = z.object({ challenge: z.string() });

const challengeIn = (clientDataJSON: string): string | undefined => {
  try {
    return clientDataSchema.parse(JSON.parse(Buffer.from(clientDataJSON, 'base64url').toString())).challenge;
  } catch {
    return undefined;
  }
};

/** The challenge that an authenticator answered, if it was open for `userId`. Taking deletes it, so it works once. */
export const takeChallenge = async (
  { db, now }: Services,
  clientDataJSON: string,
  userId: string | null,
): Promise<string | undefined> => {
  const challenge = challengeIn(clientDataJSON);
  if (!challenge) {
    return undefined;
  }
  const taken = await db
    .deleteFrom('passkey_challenges')
    .where('challenge_hash', '=', hashToken(challenge))
    .returning(['user_id', 'expires_at'])
    .executeTakeFirst();
  return taken?.user_id === userId && taken.expires_at > now() ? challenge : undefined;
};
