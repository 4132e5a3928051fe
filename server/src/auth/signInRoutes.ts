import { emailField, grantSchema, timeZoneField } from '@protocol/core/records';
import { z } from 'zod';
import { everyHour } from '../http/housekeeping';
import { HttpError } from '../http/httpError';
import type { Routes } from '../http/routes';
import { findOrCreateAccount } from './accounts';
import { redeemCode, sendCode } from './codes';
import { dropExpiredSignIns } from './expiry';
import { countSignInCall } from './rateLimit';
import { bearerToken } from './requirePatient';
import { endSession, grantFor, refreshSession } from './sessions';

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
    async (request) => {
      await countSignInCall(services, request);
      await sendCode(services, request.body.email, request.log);
      return { sent: true };
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Sign in with a code. With open sign-up, the first time makes the account',
        body: z.object({ email: emailField, code: z.string().max(40), timezone: timeZoneField.optional() }),
        response: { 200: grantSchema },
      },
    },
    async (request) => {
      const { email, code, timezone } = request.body;
      await countSignInCall(services, request);
      if (!(await redeemCode(services, email, code.replace(/[\s-]/g, '')))) {
        throw new HttpError(401, 'Code invalid or expired');
      }
      return grantFor(services, await findOrCreateAccount(services, { email, timezone }));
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
