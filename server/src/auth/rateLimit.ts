import { HOUR_MS, MINUTE_MS } from '@protocol/core/calendar';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/httpError';
import type { Services } from '../services';
import { callerOf } from './caller';

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

// A whole waiting room may share one caller address.
const SIGN_INS_PER_CALLER: RateLimit = { name: 'sign-ins per caller', most: 300, windowMs: 10 * MINUTE_MS };

const inWords = (ms: number): string => {
  const [unit, unitMs] = ms > HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
  return new Intl.NumberFormat('en', { style: 'unit', unit, unitDisplay: 'long' }).format(Math.ceil(ms / unitMs));
};

/** Counts one request against a limit, in the database so that every instance shares it. Throws 429 past the limit. */
export const countRequest = async (services: Services, limit: RateLimit, subject: string): Promise<void> => {
  const { db, secret } = services;
  const now = services.now();
  const freshEnd = now + limit.windowMs;
  const { count, expires_at } = await db
    .insertInto('rate_limits')
    .values({ key: secret.sign(limit.name, subject), count: 1, expires_at: freshEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const isOver = eb('rate_limits.expires_at', '<=', now);
        return {
          count: eb
            .case()
            .when(isOver)
            .then(1)
            .else(eb('rate_limits.count', '+', 1))
            .end(),
          expires_at: eb
            .case()
            .when(isOver)
            .then(eb.ref('excluded.expires_at'))
            .else(eb.ref('rate_limits.expires_at'))
            .end(),
        };
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (count > limit.most) {
    const wait = expires_at - now;
    throw new HttpError(429, `Too many tries. Try again in ${inWords(wait)}`, {
      headers: { 'retry-after': String(Math.ceil(wait / 1000)) },
    });
  }
};

/** Takes back a request that was counted but came to nothing. */
export const uncountRequest = async ({ db, secret }: Services, limit: RateLimit, subject: string): Promise<void> => {
  await db
    .updateTable('rate_limits')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', secret.sign(limit.name, subject))
    .where('count', '>', 0)
    .execute();
};

export const countSignInCall = (services: Services, { ip }: FastifyRequest): Promise<void> =>
  countRequest(services, SIGN_INS_PER_CALLER, callerOf(ip));
