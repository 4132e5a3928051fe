import { DAY_MS, HOUR_MS, MINUTE_MS } from '@protocol/core/calendar';
import { emailField, grantSchema, timeZoneField } from '@protocol/core/records';
import { z } from 'zod';
import { everyHour } from '../http/housekeeping';
import { HttpError } from '../http/httpError';
import type { Routes } from '../http/routes';
import { findOrCreateAccount, readUser } from './accounts';
import { redeemCode, sendCode } from './codes';
import { dropExpiredSignIns } from './expiry';
import { countRequest, type RateLimit } from './rateLimit';
import { bearerToken } from './requirePatient';
import { endSession, refreshSession, startSession } from './sessions';

// A whole waiting room may share one caller address.
export const SIGN_INS_PER_CALLER: RateLimit = { name: 'sign-ins per caller', most: 300, windowMs: 10 * MINUTE_MS };
const CODES_PER_ADDRESS: RateLimit[] = [
  { name: 'codes per hour', most: 10, windowMs: HOUR_MS },
  { name: 'codes per day', most: 30, windowMs: DAY_MS },
];

export const signInRoutes: Routes = (api, services) => {
  everyHour(api, 'expired sign-ins', () => dropExpiredSignIns(services));

  api.post(
    '/auth/code',
    {
      schema: {
        summary: 'Mail a one-time code',
        body: z.object({ email: emailField }),
        response: { 200: z.object({ sent: z.boolean() }) },
      },
    },
    async ({ body, ip }) => {
      await countRequest(services, SIGN_INS_PER_CALLER, ip);
      for (const limit of CODES_PER_ADDRESS) {
        await countRequest(services, limit, body.email);
      }
      await sendCode(services, body.email);
      return { sent: true };
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Sign in with a code. The first time makes the account',
        body: z.object({ email: emailField, code: z.string().max(40), timezone: timeZoneField.optional() }),
        response: { 200: grantSchema },
      },
    },
    async ({ body: { email, code, timezone }, ip }) => {
      await countRequest(services, SIGN_INS_PER_CALLER, ip);
      if (!(await redeemCode(services, email, code.replace(/[\s-]/g, '')))) {
        throw new HttpError(401, 'Code invalid or expired');
      }
      const userId = await findOrCreateAccount(services, { email, timezone });
      return { ...(await startSession(services, userId)), user: await readUser(services, userId) };
    },
  );

  api.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for a new pair',
        body: z.object({ refreshToken: z.string().max(200) }),
        response: { 200: grantSchema.omit({ user: true }) },
      },
    },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: "End this device's session", security: [{ bearer: [] }] } },
    async (request, reply) => {
      await endSession(services, bearerToken(request));
      return reply.code(204).send();
    },
  );
};
