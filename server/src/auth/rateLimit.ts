import { MINUTE_MS } from '@protocol/core/calendar';
import { HttpError } from '../http/httpError';
import type { Services } from '../services';

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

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
    throw new HttpError(429, `Too many tries. Try again in ${Math.ceil(wait / MINUTE_MS)} minutes`, {
      'retry-after': String(Math.ceil(wait / 1000)),
    });
  }
};
